import { expect } from 'expect';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  fillDisk,
  savedText,
  stallStorage,
  watchStorage,
} from '../support/deviceStorage';
import { importNotes } from '../support/importing';
import { bodyIs, fileIs, openNote, typeAtEnd } from '../support/openNote';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  noteTitle,
  saved,
  tile,
  writeNote,
  type Device,
} from '../support/steps';

const app = appUnderTest();

const start = (device: Device) =>
  app.open(device, {
    prepare: async page => {
      await watchStorage(page);
      await page.clock.install();
    },
  });

/** From here on no timer runs unless the test lets time pass, so nothing is saved for being idle. */
const stopTime = async (page: Page) =>
  page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);

test('a new note takes its title and its first words with no further tap', async () => {
  const page = await start('phone');
  for (const format of ['Markdown', 'Rich', 'Plain']) {
    await button(page, 'New note').click();
    await button(page, format).click();
    await noteTitle(page).and(page.locator(':focus')).waitFor();
    await noteBody(page).waitFor();
    await page.keyboard.type(`${format} idea\nFirst words`);
    await bodyIs(page, 'First words');
    await button(page, 'Back').click();
    await fileIs(
      page,
      `${format} idea`,
      expect.stringContaining('First words'),
    );
  }
});

test('the user types and at once goes back or leaves the app: every character is saved, the word being composed too', async () => {
  const page = await start('phone');
  await writeNote(page, 'Markdown', 'Diary', 'one');
  await stopTime(page);
  await page.keyboard.type(' two');
  await page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    delete document.visibilityState;`);
  await fileIs(page, 'Diary', 'one two');

  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: '한글',
    selectionStart: 2,
    selectionEnd: 2,
  });
  await button(page, 'Back').click();
  await fileIs(page, 'Diary', 'one two한글');
});

test('the page is closed in unbroken typing: the note reopens short of two seconds at most', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Rich', 'Flow', '>');
  await stopTime(page);
  const sentence = 'no pause in this';
  for (const key of sentence) {
    await page.keyboard.type(key);
    await page.clock.runFor(500);
  }
  await savedText(page, 'Flow');
  const address = page.url();
  const next = await page.context().newPage();
  await page.close();
  await next.clock.resume();
  await next.goto(address);
  expect(await noteBody(next).innerText()).toContain(
    sentence.slice(0, -4).trim(),
  );
});

test('a reload straight after a key asks first, and keeps that key', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Plain', 'Hasty', 'last');
  await stopTime(page);
  await page.keyboard.type('!');
  await page.getByText('Saving…').waitFor();
  // As long as a person takes to answer.
  page.once(
    'dialog',
    question => void sleep(1500).then(() => question.accept()),
  );
  await page.reload();
  await page.clock.resume();
  await bodyIs(page, 'last!');
});

test('a page that closes while its database is busy keeps every key, and one that stays keeps the later ones', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Markdown', 'Hasty', 'one');
  await stallStorage(page);
  await page.keyboard.type(' two');
  page.once('dialog', question => void question.accept());
  await page.reload();
  await bodyIs(page, 'one two');

  const resume = await stallStorage(page);
  await typeAtEnd(page, ' three');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await resume();
  await typeAtEnd(page, ' four');
  await saved(page);
  await page.reload();
  await bodyIs(page, 'one two three four');
});

test('a killed editor comes back with all that was typed', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Markdown', 'Sturdy', 'saved');
  const resume = await stallStorage(page);
  await page.keyboard.type(' and not yet');
  const [editor] = page.mainFrame().childFrames();
  await editor.goto(editor.url());
  await bodyIs(page, 'saved and not yet');
  await resume();
  await typeAtEnd(page, '!');
  await fileIs(page, 'Sturdy', 'saved and not yet!');
});

test('the disk is full at a save: the saved text is intact, the new text stays, the user is told, and saving resumes', async () => {
  const page = await start('phone');
  await writeNote(page, 'Plain', 'Ledger', 'safe');
  const makeRoom = await fillDisk(page);
  const more = ' and another sum'.repeat(4000);
  await page.keyboard.insertText(more);
  await page
    .getByRole('alert')
    .getByText('“Ledger” isn’t saved yet.')
    .waitFor();
  await page.getByText('Not saved').waitFor();
  await fileIs(page, 'Ledger', 'safe');
  await makeRoom();
  await saved(page);
  await fileIs(page, 'Ledger', `safe${more}`);
});

test('a note that loads slowly is never saved over, and one emptied on purpose is saved empty', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Markdown', 'Slow', 'precious');
  await writeNote(page, 'Markdown', 'Other', 'other');
  await tile(page, 'Other').waitFor();
  const resume = await stallStorage(page);
  await tile(page, 'Slow').click();
  await page.getByRole('progressbar').first().waitFor();
  await page.keyboard.type('stray');
  await page.clock.runFor(5000);
  await resume();
  await bodyIs(page, 'precious');
  await fileIs(page, 'Slow', 'precious');
  await fileIs(page, 'Other', 'other');

  await noteBody(page).press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await fileIs(page, 'Slow', '');
});

test('a switch while a save is pending sends the text to the note it was typed in, which keeps its undo steps', async () => {
  const page = await start('desktop');
  await importNotes(page, { 'One.md': 'one', 'Two.md': 'two' });
  await openNote(page, 'Two');
  const resume = await stallStorage(page);
  await typeAtEnd(page, '!');
  await tile(page, 'One').click();
  await resume();
  await bodyIs(page, 'one');
  await typeAtEnd(page, '?');
  await openNote(page, 'Two');
  await fileIs(page, 'One', 'one?');
  await fileIs(page, 'Two', 'two!');
  await button(page, 'Undo').click();
  await fileIs(page, 'Two', 'two');
});

test('rotating, resizing and a change of theme keep the text, the selection and the undo steps', async () => {
  const page = await start('desktop');
  await writeNote(page, 'Rich', 'Steady', 'keep this');
  for (let letter = 0; letter < 4; letter++)
    await page.keyboard.press('Shift+ArrowLeft');
  await page.setViewportSize({ width: 844, height: 390 });
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 390, height: 420 });
  await button(page, 'New note').waitFor({ state: 'hidden' });
  await page.keyboard.type('X');
  await bodyIs(page, 'keep X');
  await page.keyboard.press('ControlOrMeta+z');
  await bodyIs(page, 'keep this');
  // With so little room, the title has given way to the text.
  await eventually(async () =>
    expect((await noteBody(page).boundingBox())?.y).toBeLessThan(80),
  );
});

test('a link rewrite and a header change reach a note with unsaved typing: all are kept', async () => {
  const page = await start('desktop');
  await importNotes(page, {
    'Box/Lid.md': '',
    'Old.md': '',
    'Source.md': 'See [it](Old.md) now',
  });
  await openNote(page, 'Source');
  await tile(page, 'Old').click({ button: 'right' });
  await menuItem(page, 'Move to folder').click();
  const box = button(page.getByRole('dialog'), 'Box');
  await box.waitFor();

  const resume = await stallStorage(page);
  await box.click();
  await tile(page, 'Source').click({ button: 'right' });
  await menuItem(page, 'Add to favorites').click();
  await typeAtEnd(page, ' and then');
  await resume();
  await noteBody(page).locator('[data-href="Box/Old.md"]').first().waitFor();
  await page.keyboard.type('!');
  await fileIs(
    page,
    'Source',
    '---\nfavorite: true\n---\nSee [it](Box/Old.md) now and then!',
  );
});
