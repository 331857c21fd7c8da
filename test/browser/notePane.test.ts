import { expect } from 'expect';
import { test } from 'node:test';
import { appUnderTest } from '../support/app';
import { savedPaths, watchStorage } from '../support/deviceStorage';
import { importNotes } from '../support/importing';
import { bodyIs, fileIs, fromNoteMenu, openNote } from '../support/openNote';
import {
  button,
  eventually,
  menuItem,
  noteBody,
  noteTitle,
  tile,
  type Device,
} from '../support/steps';

const app = appUnderTest();

/** Imports one note, titled Note, and opens it. */
async function reading(device: Device, extension: string, text: string) {
  const page = await app.open(device, { prepare: watchStorage });
  await importNotes(page, { [`Note.${extension}`]: text });
  await openNote(page, 'Note');
  return page;
}

test('a tag or a property changes only its value: comments, order, quotes, line ends and the mark stay', async () => {
  const file = (...lines: string[]) =>
    ['\ufeff---', '# mine', "author: 'Me'", ...lines, '---', 'body', ''].join(
      '\r\n',
    );
  const page = await reading(
    'phone',
    'md',
    file('tags: [one]', 'date: 03/04/2026', 'pages: 12', 'old: x'),
  );

  await button(page, 'Add tag').click();
  await page.getByRole('dialog').locator('input').fill('Two');
  await page.keyboard.press('Enter');
  await fileIs(
    page,
    'Note',
    file('tags: [one, two]', 'date: 03/04/2026', 'pages: 12', 'old: x'),
  );
  await button(page, 'Tag one').click();
  await menuItem(page, 'Remove from this note').click();

  await button(page, /^Properties/).click();
  await page.getByText('“03/04/2026” could be either of two days.').waitFor();
  await button(page, 'April 3, 2026').click();
  const date = page.getByLabel('Date', { exact: true });
  await eventually(async () =>
    expect(await date.inputValue()).toBe('2026-04-03'),
  );
  await date.fill('2026-05-06');
  await button(page, /^pages/).click();
  await page
    .getByRole('dialog', { name: 'pages' })
    .getByLabel('Value')
    .fill('14');
  await button(page, 'Save').click();
  await button(page, 'Remove old').click();
  await button(page, 'Doing').click();
  await page.getByLabel('Property name').fill('aliases');
  await page.getByLabel('Value').fill('Memo');
  await button(page, 'Close').click();
  await fileIs(
    page,
    'Note',
    file(
      'tags: [two]',
      'date: 2026-05-06',
      'pages: 14',
      'status: doing',
      'aliases: [Memo]',
    ),
  );
});

test('a malformed header is neither replaced nor doubled: the user is told why, and mends it in place', async () => {
  const broken = '---\ntags: [one\n---\nbody';
  const page = await reading('desktop', 'txt', broken);
  await bodyIs(page, 'body');
  await fromNoteMenu(page, 'Add to favorites');
  await page.getByText('Mend it first').waitFor();
  await fileIs(page, 'Note', broken);

  await button(page, 'Mend').click();
  const yaml = page.getByRole('textbox', { name: 'YAML header' });
  expect(await yaml.inputValue()).toBe('tags: [one\n');
  await yaml.fill('tags: [one]\n');
  await button(page, 'Save').click();
  await button(page, 'Tag one').waitFor();
  await fileIs(page, 'Note', '---\ntags: [one]\n---\nbody');
  expect(await button(page, 'Mend').count()).toBe(0);
});

test('a rich note from a newer version opens read-only and says why', async () => {
  const blocks = [
    { type: 'paragraph', content: [{ type: 'text', text: 'ahead' }] },
  ];
  const page = await reading(
    'phone',
    'qnote',
    JSON.stringify({ version: 9, blocks }),
  );
  await page.getByText('saved by a newer version of Quipu').waitFor();
  await noteBody(page).click({ force: true });
  await page.keyboard.type('no');
  await bodyIs(page, 'ahead');
  expect(await noteTitle(page).isEditable()).toBe(false);
  expect(await page.getByRole('toolbar').count()).toBe(0);
});

test('the toolbar shows the active marks and leaves the cursor in the text', async () => {
  const page = await reading('phone', 'md', 'plain ');
  await noteBody(page).press('End');
  await button(page, 'Bold').tap();
  await bodyIs(page, 'plain ****');
  await page.keyboard.type('strong');
  await page.getByRole('button', { name: 'Bold', pressed: true }).waitFor();
  await button(page, 'Checklist').tap();
  await fileIs(page, 'Note', '- [ ] plain **strong**');
});

test('by keyboard alone, the text keeps the keys through modes, sheets and links, and Tab goes out and in', async () => {
  const page = await app.open('desktop');
  await importNotes(page, { 'One.md': '[[Two]]', 'Two.md': 'second' });
  const frame = page.frameLocator('iframe');
  const body = noteBody(page);
  await tile(page, 'One').focus();
  for (const [key, focused] of [
    ['Enter', body],
    ['ControlOrMeta+e', frame.getByRole('region', { name: 'Preview' })],
    ['ControlOrMeta+e', body],
    ['ControlOrMeta+Shift+Y', button(page, 'Close')],
    ['Escape', body],
    ['Tab', button(page, 'Link to a note')],
    ['Shift+Tab', body],
    ['ArrowUp', noteTitle(page)],
    ['End', noteTitle(page)],
    ['ArrowDown', body],
    ['ControlOrMeta+Enter', body.filter({ hasText: 'second' })],
    ['Escape', page.getByRole('main').locator('button:focus')],
  ] as const) {
    await page.keyboard.press(key);
    await eventually(async () => {
      const has = await focused.evaluate(part => part.matches(':focus'));
      expect({ key, has }).toEqual({ key, has: true });
    });
  }
});

test('Contents jumps to a heading, and the title gives way until the note is back at its top', async () => {
  const sections = Array.from(
    { length: 30 },
    (_, n) => `## Part ${n}\n\n${'words '.repeat(80)}\n`,
  );
  const page = await reading('phone', 'md', sections.join('\n'));
  const frameTop = async () =>
    (await page.locator('iframe[src*="editor"]').boundingBox())?.y;
  await button(page, 'Contents').click();
  await button(page, 'Part 9').click();
  await eventually(async () => {
    const heading = await noteBody(page).getByText('Part 9').boundingBox();
    expect(heading?.y).toBeGreaterThan(0);
    expect(heading?.y).toBeLessThan(450);
    expect(await frameTop()).toBeLessThan(70);
  });
  await noteBody(page).press('ControlOrMeta+Home');
  await eventually(async () => expect(await frameTop()).toBeGreaterThan(120));
});

test('a trashed note comes back with Undo, and an address of no note says so', async () => {
  const page = await reading('phone', 'md', 'body');
  const address = page.url();
  await fromNoteMenu(page, 'Move to Trash');
  await page.getByText('No notes yet').waitFor();
  await button(page, 'Undo').click();
  await eventually(async () =>
    expect(await savedPaths(page)).toEqual(['Note.md']),
  );
  await page.goto(`${address}0`);
  await page.getByText('This note isn’t here').waitFor();
});

test('a remote image is fetched only when the user asks for it', async () => {
  const page = await app.open('desktop');
  const url = 'https://pictures.example/dot.svg';
  let requests = 0;
  await page.route(url, route => {
    requests++;
    return route.fulfill({
      contentType: 'image/svg+xml',
      headers: { 'access-control-allow-origin': '*' },
      body: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    });
  });
  await importNotes(page, { 'Note.md': `Look\n\n![dot](${url})\n` });
  await openNote(page, 'Note');
  const offer = noteBody(page).locator('[data-remote]');
  await offer.waitFor();
  expect(requests).toBe(0);
  await offer.click();
  await noteBody(page).locator('img[src^="data:image/svg"]').waitFor();
  expect(requests).toBe(1);
});
