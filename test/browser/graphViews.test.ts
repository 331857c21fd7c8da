import { test } from 'node:test';
import { expect } from 'expect';
import type { Locator, Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { atRest, dotsOn, mapOf, titlesOn } from '../support/graphMap';
import { openGraph, TITLES } from '../support/graphNotes';
import {
  button,
  eventually,
  noteBody,
  noteTitle,
  openView,
  phoneAndDesktop,
  writeNote,
} from '../support/steps';

const app = appUnderTest();

const shows = (map: Locator, titles: string[]) =>
  eventually(async () => expect(await titlesOn(map)).toEqual(titles));

async function pressLabel(map: Locator, title: string) {
  const { left, top } = (await atRest(map)).labels.find(
    label => label.title === title,
  )!;
  await map.page().mouse.click(left + 10, top + 8);
}

async function choose(page: Page, title: string) {
  await page.getByLabel('Search titles').fill(title.slice(0, 4));
  await button(page.getByRole('dialog'), title).click();
}

for (const device of phoneAndDesktop) {
  const press = (control: Locator) =>
    device === 'phone' ? control.tap() : control.click();

  test(`${device}: each filter narrows the map, and a saved view brings its filters back`, async () => {
    const { page, map } = await openGraph(app, device);
    const dialog = page.getByRole('dialog').last();
    await shows(map, TITLES);

    await press(button(page, 'Hide orphans'));
    await shows(map, TITLES.slice(1));
    await press(button(page, '#baking, 2 notes'));
    await shows(map, ['Bread', 'Starter']);
    await press(button(page, 'Color by: Clusters'));
    await press(page.getByRole('menu').getByText('Folders'));
    await press(button(page, 'No folder, 4 notes'));
    await shows(map, ['Bread', 'Coffee', 'Starter']);

    await press(button(page, 'Filters and views'));
    await press(button(dialog, 'Reset'));
    await press(dialog.getByRole('radio', { name: 'Plain' }));
    const behind = page.locator('[role=application]');
    await shows(behind, ['Coffee']);
    await press(button(dialog, 'Reset'));
    await dialog.getByLabel('To', { exact: true }).fill('2020-12-31');
    await shows(behind, ['Recall']);
    await press(button(dialog, 'Reset'));
    await press(button(dialog, 'All folders'));
    await press(button(dialog, 'Mind'));
    await shows(behind, ['Memory', 'Recall', 'Sleep']);
    await press(button(dialog, 'All tags'));
    await press(button(dialog, 'mind'));
    await shows(behind, ['Memory', 'Recall']);

    await press(button(dialog, 'Save as a view'));
    await page.getByRole('textbox', { name: 'View name' }).fill('Study');
    await press(button(dialog, 'Save'));
    await press(dialog.getByRole('radio', { name: 'Rich' }));
    await press(button(dialog, 'Close'));
    await press(button(page, 'Show all notes'));
    await shows(map, TITLES);
    await page.reload();
    await press(button(page, 'Study'));
    await shows(map, ['Memory', 'Recall']);
  });

  test(`${device}: Nearby reaches one to three steps, follows a save, and leads to the graph`, async () => {
    const { page, map } = await openGraph(app, device);
    const showNearby = () =>
      device === 'phone' && button(page, 'Nearby').click();
    const nearby = mapOf(page, 'Map of nearby notes');
    await pressLabel(map, 'Coffee');
    await showNearby();
    await shows(nearby, ['Coffee', 'Sleep']);
    await page.getByRole('radio', { name: '3' }).click();
    await shows(nearby, ['Coffee', 'Memory', 'Recall', 'Sleep']);

    if (device === 'phone')
      await button(page.getByRole('dialog'), 'Close').click();
    await noteBody(page).fill('With [[Alone]].');
    await showNearby();
    await shows(nearby, ['Alone', 'Coffee', 'Memory', 'Recall', 'Sleep']);
    await button(page, 'Show in the graph').click();
    await page
      .getByRole('group', { name: 'Coffee' })
      .getByText('1 link out · 1 in')
      .waitFor();
  });
}

test('an unresolved link is a hollow node that creates its note', async () => {
  const { page, map } = await openGraph(app, 'desktop');
  await button(page, 'Unresolved links').click();
  await shows(map, [...TITLES, 'Dreams'].sort());
  expect((await atRest(map)).dots).toHaveLength(TITLES.length);
  await pressLabel(map, 'Dreams');
  await eventually(async () =>
    expect(await noteTitle(page).inputValue()).toBe('Dreams'),
  );
  await page.goBack();
  await page.getByText('8 notes · 5 links').waitFor();
});

test('search flies to a note, and a path quotes the sentence behind each step', async () => {
  const { page, map } = await openGraph(app, 'phone');
  await button(page, 'Find a note').click();
  await choose(page, 'Starter');
  await page.getByRole('group', { name: 'Starter' }).waitFor();
  expect((await dotsOn(map)).Starter.x).toBeCloseTo(390 / 2, -1);
  await map.and(page.locator(':focus')).waitFor();

  await button(page, 'Path').click();
  const path = page.getByRole('region', { name: 'Path' });
  await button(path, 'Start').click();
  await choose(page, 'Recall');
  await pressLabel(map, 'Starter');
  await path.getByText('No chain of links joins these two notes.').waitFor();
  await button(path, 'End: Starter').click();
  await choose(page, 'Coffee');
  await shows(map, ['Coffee', 'Memory', 'Recall', 'Sleep']);
  await eventually(async () =>
    expect(await path.getByRole('link').allInnerTexts()).toEqual([
      'Recall',
      'It grows with Recall.\nIn Memory',
      'Memory',
      'It needs Sleep and Dreams.\nIn Memory',
      'Sleep',
      'Avoid Coffee after noon.\nIn Sleep',
      'Coffee',
    ]),
  );
});

test('the map can be read and followed as a list', async () => {
  const { page } = await openGraph(app, 'phone');
  await button(page, 'Explore').click();
  await button(
    page.getByRole('group', { name: 'Orphans · 1' }),
    'Alone',
  ).waitFor();
  await page.getByRole('radio', { name: 'All notes' }).click();
  await button(page, 'Links of Sleep').click();
  await page.getByRole('link', { name: 'Memory Links to Sleep' }).waitFor();
  await page.getByRole('link', { name: 'Coffee Linked from Sleep' }).click();
  await eventually(async () =>
    expect(await noteTitle(page).inputValue()).toBe('Coffee'),
  );
});

test('with no notes, or no links, the graph says how to make the first link', async () => {
  const page = await app.open('desktop');
  await openView(page, 'Graph');
  await page
    .getByText(/type \[\[ and the title of another\. Each note/)
    .waitFor();
  await writeNote(page, 'Markdown', 'First', 'Words');
  await openView(page, 'Graph');
  await page.getByText(/No links yet\. In any note, type \[\[/).waitFor();
  await shows(mapOf(page), ['First']);
});
