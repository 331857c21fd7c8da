import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { importNotes } from '../support/importing';
import {
  button,
  type Device,
  eventually,
  noteBody,
  noteTitle,
  phoneAndDesktop,
  tile,
} from '../support/steps';

const app = appUnderTest();

const field = (page: Page) =>
  page.getByRole('textbox', { name: 'Search notes' });

async function atSearch(device: Device) {
  const page = await app.open(device);
  await importNotes(page, {
    'Journal.md': `${'Another quiet day.\n\n'.repeat(300)}We bought marmalade at the café. #trip`,
    'kitchen/Marmalade.txt':
      '---\ndate: 2020-02-10\nfavorite: true\n---\nBitter oranges.',
    'Bread.md': 'Rye.',
  });
  await page.goto('/search');
  return page;
}

const shows = (page: Page, titles: string[]) =>
  eventually(async () =>
    expect(
      await page
        .getByTestId('note-tile')
        .filter({ visible: true })
        .evaluateAll(tiles =>
          tiles
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(card => card.ariaLabel!.split(';')[0]),
        ),
    ).toEqual(titles),
  );

const choose = (page: Page, label: string) =>
  page.getByRole('menu').getByText(label, { exact: true }).click();

for (const device of phoneAndDesktop) {
  test(`results come while typing, titles first, and one opens at its match (${device})`, async () => {
    const page = await atSearch(device);
    await field(page).pressSequentially('marma');
    await shows(page, ['Marmalade', 'Journal']);
    await tile(page, 'Journal').getByText('marmalade', { exact: true }).click();
    await eventually(async () => {
      const line = await noteBody(page).getByText('We bought').boundingBox();
      expect(line!.y).toBeGreaterThan(0);
      expect(line!.y).toBeLessThan(page.viewportSize()!.height);
    });

    await page.goBack();
    expect(await field(page).inputValue()).toBe('marma');
    await page.reload();
    await shows(page, ['Marmalade', 'Journal']);
  });
}

test('typed filters and chips narrow a search', async () => {
  const page = await atSearch('desktop');
  await field(page).fill('marmalade tag:trip');
  await shows(page, ['Journal']);
  await field(page).fill('marmalade -cafe');
  await shows(page, ['Marmalade']);

  await field(page).fill('marmalade');
  await button(page, 'Any format').click();
  await choose(page, 'Markdown');
  await shows(page, ['Journal']);
  await button(page, 'Favorites').last().click();
  await button(page, 'Clear filters').click();
  await shows(page, ['Marmalade', 'Journal']);

  await button(page, 'Any time').click();
  await choose(page, 'Choose dates…');
  await page.getByLabel('To', { exact: true }).fill('2020-12-31');
  await button(page, 'Apply').click();
  await shows(page, ['Marmalade']);
});

test('a result is opened by keyboard, and a note that is not found can be made', async () => {
  const page = await atSearch('desktop');
  const opens = (title: string) =>
    eventually(async () =>
      expect(await noteTitle(page).inputValue()).toBe(title),
    );
  await field(page).fill('marmalade');
  await shows(page, ['Marmalade', 'Journal']);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter'])
    await field(page).press(key);
  await opens('Journal');

  await page.goBack();
  await field(page).fill('Quince jelly');
  await button(page, 'Create “Quince jelly”').click();
  await opens('Quince jelly');
});
