import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import {
  backToLibrary,
  button,
  createWorkspace,
  eventually,
  fromSidebar,
  menuItem,
  noteBody,
  noteTitle,
  phoneAndDesktop,
  tile,
  writeNote,
} from '../support/steps';
import { answer, inOrder } from '../support/views';

const app = appUnderTest();

/** Waits until the list reads so, from the top. */
const listed = (page: Page, titles: string[]) =>
  inOrder(page.getByTestId('note-tile'), titles);

const sidebar = (page: Page) =>
  page.getByRole('navigation', { name: 'Library' });

async function fromMenuOf(target: ReturnType<typeof button>, item: string) {
  await target.click({ button: 'right' });
  await menuItem(target.page(), item).click();
}

for (const device of phoneAndDesktop) {
  test(`acceptance 1: create a first note (${device})`, async () => {
    const page = await app.install(device);
    await page.getByRole('textbox', { name: 'Workspace name' }).fill('Home');
    await button(page, 'Create workspace').click();
    await page.getByText('No notes yet').waitFor();

    await writeNote(page, 'Markdown', 'Ideas');
    await backToLibrary(page);
    await listed(page, ['Ideas']);
    expect(await page.getByText('No notes yet').count()).toBe(0);

    await page.goto('/');
    await listed(page, ['Ideas']);
  });
}

test('a workspace needs a name, and keeps its own notes', async () => {
  const page = await app.install('desktop');
  await answer(page, 'Workspace name', '  ');
  await page.getByRole('alert').waitFor();
  await answer(page, 'Workspace name', 'Home');
  await writeNote(page, 'Plain', 'Shopping');

  await button(page, /Switch workspace/).click();
  await menuItem(page, 'New workspace').click();
  await createWorkspace(page, 'Work');

  await page.reload();
  await button(page, 'Work: Switch workspace').click();
  await menuItem(page, 'Home').click();
  await listed(page, ['Shopping']);
});

test('each note has an address, and Back and Forward follow it', async () => {
  const page = await app.open('desktop');
  await writeNote(page, 'Markdown', 'First');
  const first = page.url();
  expect(first).toMatch(/\/note\/[\da-f-]{36}$/);
  await writeNote(page, 'Rich', 'Second');
  const showing = (title: string) =>
    eventually(async () =>
      expect(await noteTitle(page).inputValue()).toBe(title),
    );

  await page.goBack();
  await showing('First');
  await page.goForward();
  await showing('Second');
  await page.goto(first);
  await showing('First');
});

test('folders are made, filled, renamed and moved', async () => {
  const page = await app.open('desktop');
  const folder = (name: string) => button(sidebar(page), name);
  await writeNote(page, 'Markdown', 'Loose');
  for (const name of ['Kitchen', 'Bread']) {
    await button(page, 'New folder').click();
    await answer(page, 'Folder name', name);
    await folder(name).waitFor();
  }
  await folder('Bread').click();
  await writeNote(page, 'Markdown', 'Rye');
  await listed(page, ['Rye']);

  await fromMenuOf(folder('Bread'), 'Rename folder');
  await answer(page, 'Folder name', 'kitchen');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await answer(page, 'Folder name', 'Baking');

  await fromMenuOf(folder('Baking'), 'Move folder');
  await button(page.getByRole('dialog'), 'Kitchen').click();
  await button(page, 'Expand Kitchen').click();
  await folder('Baking').waitFor();
  await folder('Kitchen').click();
  await listed(page, ['Rye']);
  await button(page, 'All').click();
  await listed(page, ['Rye', 'Loose']);
});

test('deleting a folder says how many notes it holds, and all can be restored from Trash', async () => {
  const page = await app.open('phone');
  await button(page, 'Folders and tags').click();
  await button(page, 'New folder').click();
  await answer(page, 'Folder name', 'Travel');
  await button(sidebar(page), 'Travel').click();
  await writeNote(page, 'Markdown', 'Lisbon', 'Night train');
  await writeNote(page, 'Plain', 'Porto');

  await fromSidebar(page, 'Options for Travel');
  await menuItem(page, 'Delete folder').click();
  await page.getByText('It holds 2 notes').waitFor();
  await button(page, 'Delete').click();
  await page.getByText('Folder deleted').waitFor();
  await button(sidebar(page), 'Trash').click();
  await button(page, 'More').click();
  await menuItem(page, 'Restore all').click();
  await page.getByText('Trash is empty').waitFor();

  await fromSidebar(page, 'Travel');
  await listed(page, ['Porto', 'Lisbon']);
  await tile(page, 'Lisbon').click();
  await noteBody(page).getByText('Night train').waitFor();
});

test('notes are sorted, selected, tagged, starred and deleted with Undo', async () => {
  const page = await app.open('desktop');
  for (const title of ['Week 2', 'Week 10', 'Week 1']) {
    await writeNote(page, 'Markdown', title);
  }
  await listed(page, ['Week 1', 'Week 10', 'Week 2']);
  await button(page, 'Library options').click();
  await menuItem(page, 'Sort by title').click();
  await listed(page, ['Week 1', 'Week 2', 'Week 10']);

  await fromMenuOf(tile(page, 'Week 2'), 'Select');
  await page.getByRole('checkbox', { name: 'Week 10' }).click();
  await button(page, 'Actions for the selection').click();
  await menuItem(page, 'Add a tag').click();
  await answer(page, 'Find or name a tag', 'Even Weeks');
  await button(sidebar(page), 'even-weeks').click();
  await listed(page, ['Week 2', 'Week 10']);

  await fromMenuOf(tile(page, 'Week 10'), 'Add to favorites');
  await button(sidebar(page), 'Favorites').click();
  await listed(page, ['Week 10']);

  await page.goto('/');
  await fromMenuOf(tile(page, 'Week 1'), 'Select');
  await button(page, 'Select all').click();
  await page.getByText('3 selected').waitFor();
  await button(page, 'Actions for the selection').click();
  await menuItem(page, 'Move to Trash').click();
  await page.getByText('No notes yet').waitFor();
  await button(page.getByRole('status'), 'Undo').click();
  await listed(page, ['Week 1', 'Week 2', 'Week 10']);
});

test('a note deleted for good is asked about first, and is gone', async () => {
  const page = await app.open('desktop');
  await writeNote(page, 'Markdown', 'Draft');
  await fromMenuOf(tile(page, 'Draft'), 'Move to Trash');
  await fromSidebar(page, 'Trash');
  await page.getByText('30 days left').waitFor();
  await button(page, 'Delete Draft for good').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete Draft for good').click();
  await button(page, 'Delete for good').click();
  await page.getByText('Trash is empty').waitFor();
});

test('the theme follows the system until one is chosen, and is remembered', async () => {
  const page = await app.open('phone', { colorScheme: 'light' });
  const scheme = (wanted: string) =>
    page.waitForFunction(
      name => document.documentElement.style.colorScheme === name,
      wanted,
    );
  const radio = (name: string, checked?: boolean) =>
    page.getByRole('radio', { name, checked, exact: true });

  await page.emulateMedia({ colorScheme: 'dark' });
  await scheme('dark');
  await fromSidebar(page, 'Settings');
  for (const name of ['Light', 'Violet', 'Vivid']) await radio(name).click();
  const colors = page.getByRole('radiogroup', { name: 'Theme color' });
  expect(await colors.getByRole('radio').count()).toBe(22);

  await page.reload();
  for (const name of ['Light', 'Violet', 'Vivid'])
    await radio(name, true).waitFor();
  await scheme('light');
});

test('the palette opens from the editor, finds titles loosely and runs commands', async () => {
  const page = await app.open('desktop', { colorScheme: 'light' });
  const run = async (typed: string) => {
    await page.keyboard.press('ControlOrMeta+k');
    await page.getByRole('combobox').fill(typed);
    await page.keyboard.press('Enter');
    await page.getByRole('combobox').waitFor({ state: 'detached' });
  };
  const showing = (title: RegExp) =>
    eventually(async () =>
      expect(await noteTitle(page).inputValue()).toMatch(title),
    );
  await writeNote(page, 'Markdown', 'Forgetting curve');
  await writeNote(page, 'Rich', 'Sourdough', 'Flour');

  await run('fgt crv');
  await showing(/^Forgetting curve$/);
  await run('toggle th');
  await page.waitForFunction(
    () => document.documentElement.style.colorScheme === 'dark',
  );
  await run('today');
  await showing(/^\d{4}-\d\d-\d\d$/);

  await button(page, 'Command palette').click();
  await eventually(async () => {
    const rows = await page
      .getByRole('option')
      .evaluateAll(all => all.map(row => row.ariaLabel!.split(';')[0]));
    expect(rows.slice(1, 5)).toEqual([
      'Forgetting curve',
      'Sourdough',
      "Today's note",
      'Toggle theme',
    ]);
  });
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await showing(/^Sourdough$/);
});

test('a menu is worked by keys alone, and gives the focus back', async () => {
  const page = await app.open('desktop');
  const focusIsOn = (name: string) =>
    page.waitForFunction(
      label => document.activeElement?.ariaLabel?.startsWith(label),
      name,
    );
  await button(page, 'Library options').press('Enter');
  await menuItem(page, 'Sort by last change').press('ArrowDown');
  await focusIsOn('Sort by date created');
  await page.keyboard.press('Escape');
  await focusIsOn('Library options');
});

test('keys walk a long list in its order, select a run of notes, and undo', async () => {
  const page = await app.open('desktop');
  const titles = Array.from({ length: 40 }, (_, n) => `Note ${n + 10}`);
  await importNotes(page, Object.fromEntries(titles.map(t => [`${t}.md`, t])));
  await button(page, 'Library options').click();
  await menuItem(page, 'Sort by title').click();
  const focused = page.locator(':focus');
  const ticked = page.getByRole('checkbox', { checked: true });

  await tile(page, titles[0]).focus();
  for (const title of titles.slice(1, 25)) {
    await tile(page, title).waitFor();
    await page.keyboard.press('ArrowDown');
    await tile(page, title).and(focused).waitFor();
  }
  await page.keyboard.press('Shift+Enter');
  await ticked.and(focused).waitFor();
  for (const key of ['Shift+Tab', 'Shift+Tab', 'Shift+Enter'])
    await page.keyboard.press(key);
  await page.getByText('3 selected').waitFor();
  await page.keyboard.press('Escape');

  await fromMenuOf(tile(page, titles[22]).and(focused), 'Move to Trash');
  await button(page, 'Undo').waitFor();
  await button(page, 'Search 39 notes').waitFor();
  await page.keyboard.press('ControlOrMeta+z');
  await button(page, 'Search 40 notes').waitFor();
});

test('the list’s dates turn over at midnight', async () => {
  const page = await app.open('desktop', {
    timezoneId: 'UTC',
    prepare: fresh => fresh.clock.install({ time: '2026-03-04T23:00Z' }),
  });
  await writeNote(page, 'Plain', 'Late');
  await page.getByRole('heading', { name: 'Today' }).waitFor();
  await page.clock.fastForward('01:30:00');
  await page.getByRole('heading', { name: 'Yesterday' }).waitFor();
  await tile(page, 'Late').getByText('Mar 4').waitFor();
});
