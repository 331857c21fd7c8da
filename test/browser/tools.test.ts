import { test } from 'node:test';
import { expect } from 'expect';
import type { Locator, Page } from 'playwright-core';
import { seriousFaults } from '../support/access';
import { appUnderTest } from '../support/app';
import {
  savedPaths,
  snapshotTexts,
  stallStorage,
  watchStorage,
} from '../support/deviceStorage';
import { importNotes, type FileTree } from '../support/importing';
import { bodyIs, fileIs, openNote, typeAtEnd } from '../support/openNote';
import {
  button,
  fromSidebar,
  menuItem,
  phoneAndDesktop,
  type Device,
} from '../support/steps';
import { answer, headed, inOrder } from '../support/views';

const app = appUnderTest();

const findings = (page: Page) => page.getByTestId('finding');
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const tick = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name });

async function libraryOf(device: Device, files: FileTree) {
  const page = await app.open(device, { prepare: watchStorage });
  await importNotes(page, files);
  return page;
}

async function lookFor(page: Page, query: string, replacement: string) {
  await page.getByRole('textbox', { name: 'Find' }).fill(query);
  await page.getByRole('textbox', { name: 'Replace with' }).fill(replacement);
}

for (const device of phoneAndDesktop) {
  const press = (control: Locator) =>
    device === 'phone' ? control.tap() : control.click();

  test(`acceptance 5: Audit lists exactly the note with no tags (${device})`, async () => {
    const page = await libraryOf(device, {
      'A.md': headed('tags: [one]'),
      'B.txt': '#two',
      'Bare.md': 'Text',
    });
    await fromSidebar(page, 'Audit');
    await press(tab(page, 'No tags'));
    await inOrder(findings(page), ['Bare']);

    await press(button(page, 'Add a tag to Bare'));
    await press(button(page.getByRole('dialog'), 'two'));
    await page.getByText('Every note has a tag').waitFor();
    await fileIs(page, 'Bare', expect.stringContaining('two'));
  });

  test(`acceptance 11: replace-all changes two notes, and each has a new snapshot (${device})`, async () => {
    const page = await libraryOf(device, {
      'A.md': 'In teh end',
      'B.txt': 'teh, teh',
      'C.md': 'the',
    });
    await press(button(page, 'Library options'));
    await press(menuItem(page, 'Find & Replace in all notes'));
    await lookFor(page, 'teh', 'the');
    await page.getByText('3 matches in 2 notes').waitFor();
    await press(button(page, 'Replace all'));
    await page.getByText('Replaced 3 matches in 2 notes.').waitFor();
    await fileIs(page, 'A', 'In the end');
    await fileIs(page, 'B', 'the, the');
    expect(
      await Promise.all(
        ['A', 'B', 'C'].map(title => snapshotTexts(page, title)),
      ),
    ).toEqual([['In teh end'], ['teh, teh'], []]);

    await press(button(page, 'Undo'));
    await fileIs(page, 'A', 'In teh end');
    await fileIs(page, 'B', 'teh, teh');
  });
}

test('matches are replaced one at a time, by case, without a note, and in a link that is ticked', async () => {
  const page = await libraryOf('desktop', {
    'A.md': 'teh one\nTeh two\nteh three\n[[teh x]]\n[[teh y]]',
    'B.md': 'teh',
  });
  await page.goto('/replace');
  await lookFor(page, 'teh', '$&');
  await page.getByText('6 matches in 2 notes').waitFor();
  await button(page, 'Match case').click();
  await tick(page, 'Replace in A').getByText('4 matches').waitFor();
  await button(button(page, /three$/).locator('..'), 'Replace').click();
  await fileIs(page, 'A', 'teh one\nTeh two\n$& three\n[[teh x]]\n[[teh y]]');

  await tick(page, 'Replace in B').click();
  await tick(page, /teh y/).click();
  await button(page, 'Replace all').getByText('(2)').click();
  await fileIs(page, 'A', '$& one\nTeh two\n$& three\n[[teh x]]\n[[$& y]]');
  await fileIs(page, 'B', 'teh');
});

test('a long replace-all shows its progress, and Cancel takes back what it has written', async () => {
  const page = await libraryOf(
    'phone',
    Object.fromEntries(
      Array.from({ length: 120 }, (_, n) => [`N${n}.md`, 'teh']),
    ),
  );
  await button(page, 'Library options').tap();
  await menuItem(page, 'Find & Replace in all notes').tap();
  await lookFor(page, 'teh', 'the');
  const resume = await stallStorage(page, 'REPLACE INTO note_texts');
  await button(page, 'Replace all').tap();
  await page
    .getByRole('progressbar', { name: 'Changing your notes' })
    .waitFor();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Cancel').tap();
  await resume();
  await page.getByText('Cancelled. Nothing was changed.').waitFor();
  await fileIs(page, 'N0', 'teh');
  expect(await snapshotTexts(page, 'N0')).toEqual([]);
});

test('replace-all in the open note reaches its unsaved typing, and both changes are kept', async () => {
  const page = await libraryOf('desktop', {
    'A.md': 'teh start',
    'B.md': 'teh',
  });
  await openNote(page, 'A');
  await typeAtEnd(page, ', teh end');
  await page.keyboard.press('ControlOrMeta+f');
  await lookFor(page, 'teh ', 'teh very ');
  await page.getByText('2 matches in 1 note').waitFor();
  await button(page, 'Replace all').click();
  await fileIs(page, 'A', 'teh very start, teh very end');

  await lookFor(page, 'teh', '');
  await page.getByRole('radio', { name: 'Workspace' }).click();
  await page.getByText('3 matches in 2 notes').waitFor();
  await button(page, 'Back').click();
  await bodyIs(page, 'teh very start, teh very end');
});

test('Audit moves several notes, links a related one, and mends unresolved links', async () => {
  const page = await libraryOf('desktop', {
    'Rye.md': 'Feed the sourdough starter with rye flour and water.',
    'Loaf.md': 'A sourdough starter needs flour and water.',
    'Trips/Lisbon.md': 'By night train. [[Porto]] [[Packing lst]]',
    'Trips/Packing list.md': 'Boots and maps. [[Lisbon]]',
  });
  await fromSidebar(page, 'Audit');
  await tab(page, 'No folder').click();
  await tick(page, 'Select all').click();
  await button(page, 'Move to folder').click();
  await answer(page, 'Find or name a folder', 'Kitchen');
  await page.getByText('Every note is in a folder').waitFor();
  expect(await savedPaths(page)).toEqual(
    expect.arrayContaining(['Kitchen/Rye.md', 'Kitchen/Loaf.md']),
  );

  await tab(page, 'No links').click();
  await button(page, 'Link Rye to a note').click();
  await button(page.getByRole('dialog'), 'Loaf')
    .getByText(/^Related/)
    .click();
  await page.getByText('Every note is linked').waitFor();

  await tab(page, 'Unresolved links').click();
  await inOrder(findings(page), ['Packing lst', 'Porto']);
  await button(page, 'Create Porto').click();
  await inOrder(findings(page), ['Packing lst']);
  await button(page, 'Point “Packing lst” at a note').click();
  await button(page, 'Packing list').click();
  await page.getByText('Every link leads to a note').waitFor();
  await fileIs(page, 'Lisbon', 'By night train. [[Porto]] [[Packing list]]');
});

test('a tag is renamed, merged and removed across the workspace, with Undo', async () => {
  const page = await libraryOf('phone', {
    'A.md': headed('tags: [trip, plans] # mine'),
    'B.txt': 'Go\n#Trip/rail',
  });
  async function choose(tag: string, item: string) {
    await button(page, `Options for ${tag}`).tap();
    await menuItem(page, item).tap();
  }
  await fromSidebar(page, 'Manage tags');
  await choose('trip', 'Rename');
  await answer(page, 'Tag name', 'Travel');
  await fileIs(page, 'A', headed('tags: [travel, plans] # mine'));
  await fileIs(page, 'B', 'Go\n#travel/rail');

  await choose('plans', 'Merge into another tag');
  await button(page, 'travel').tap();
  await fileIs(page, 'A', headed('tags: [travel] # mine'));

  await choose('travel', 'Remove from all notes');
  await page.getByText('No tags yet').waitFor();
  await button(page, 'Undo').tap();
  await fileIs(page, 'A', headed('tags: [travel] # mine'));
  await fileIs(page, 'B', 'Go\n#travel/rail');
});
