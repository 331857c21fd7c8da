import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { watchStorage } from '../support/deviceStorage';
import { importNotes } from '../support/importing';
import { fileIs, titleIs } from '../support/openNote';
import { offset, pointers } from '../support/pointers';
import {
  backToLibrary,
  button,
  eventually,
  openView,
  phoneAndDesktop,
  writeNote,
} from '../support/steps';
import { centreOf, headed, inOrder } from '../support/views';

const app = appUnderTest();

/** Such as "8 March 2026, 1 note". */
const day = (page: Page, name: string) =>
  button(page, new RegExp(`^\\w+,? ${name}(;|$)`));
const cards = (page: Page) => page.getByTestId(/^(note-tile|card)$/);
const titles = (page: Page) => page.getByRole('rowheader');

const at = (time: string, timezoneId = 'UTC') => ({
  locale: 'en-GB',
  timezoneId,
  prepare: (page: Page) =>
    Promise.all([watchStorage(page), page.clock.setSystemTime(time)]),
});

const zones = [
  [
    'in UTC-11',
    'Pacific/Pago_Pago',
    '2026-03-08',
    '8 March',
    '-11:00',
    '-11:00',
  ],
  [
    'in UTC+14',
    'Pacific/Kiritimati',
    '2026-03-08',
    '8 March',
    '+14:00',
    '+14:00',
  ],
  [
    'on a day of 23 hours',
    'America/New_York',
    '2026-03-08',
    '8 March',
    '-05:00',
    '-04:00',
  ],
  [
    'on a day of 25 hours',
    'Europe/Berlin',
    '2026-10-25',
    '25 October',
    '+02:00',
    '+01:00',
  ],
];

for (const [where, zone, date, spelled, morning, night] of zones) {
  test(`notes written just after and just before midnight are on the user's own day ${where}`, async () => {
    const page = await app.open(
      'desktop',
      at(`${date}T00:00:30${morning}`, zone),
    );
    await importNotes(page, { 'Dated.md': headed(`date: ${date}`) });
    await writeNote(page, 'Plain', 'Early');
    await page.clock.setSystemTime(`${date}T23:57:00${night}`);
    await writeNote(page, 'Plain', 'Late');
    await openView(page, 'Calendar');
    await day(page, `${spelled} 2026, 3 notes`)
      .and(page.locator('[aria-current]'))
      .waitFor();

    await page.clock.fastForward('04:00');
    await page.getByText('No notes on this day').waitFor();
    await writeNote(page, 'Plain', 'Next');
    await openView(page, 'Calendar');
    await inOrder(cards(page), ['Next']);
    await day(page, `${spelled} 2026, 3 notes`).click();
    await eventually(async () =>
      expect(await cards(page).filter({ visible: true }).count()).toBe(3),
    );
  });
}

for (const device of phoneAndDesktop) {
  test(`the calendar turns by a swipe, adds a note to a day and returns to today (${device})`, async () => {
    const page = await app.open(device, at('2026-03-10T12:00Z'));
    await openView(page, 'Calendar');
    const hand = await pointers(page, device === 'phone' ? 'touch' : 'mouse');
    const start = await centreOf(day(page, '21 March 2026'));
    await hand.down(start);
    await hand.move([offset(start, -200)]);
    await hand.up();
    await day(page, '10 April 2026')
      .and(page.locator('[aria-pressed=true]'))
      .waitFor();

    await day(page, '14 April 2026').click();
    await button(page, 'New note for this day').click();
    await titleIs(page, 'Untitled');
    await fileIs(page, 'Untitled', headed('date: 2026-04-14', ''));
    await openView(page, 'Calendar');
    await day(page, '14 April 2026, 1 note').waitFor();
    await inOrder(cards(page), ['Untitled']);

    await button(page, 'Today').click();
    await day(page, '10 March 2026, 1 note').press('ArrowUp');
    await day(page, '3 March 2026')
      .and(page.locator(':focus'))
      .press('ArrowUp');
    await day(page, '24 February 2026').and(page.locator(':focus')).waitFor();
    await button(page, 'February 2026').click();
    await button(page, 'Previous year').click();
    await button(page, 'Jun').click();
    await day(page, '30 June 2025').waitFor();
  });

  test(`the table sorts by a column and remembers it, and the filter carries across the views (${device})`, async () => {
    const page = await app.open(device, {
      locale: 'sv-SE',
      prepare: watchStorage,
    });
    await importNotes(page, {
      'Work/Del 10.md': 'a b c',
      'Work/Älg.md': 'a',
      'Del 2.md': 'a b',
      'Zon.md': '',
    });
    await openView(page, 'Table');
    await inOrder(page.getByRole('columnheader'), [
      'Title',
      'Folder',
      'Tags',
      'Created',
      'Updated',
      'Words',
    ]);
    await button(page, 'Title').click();
    await inOrder(titles(page), ['Del 2', 'Del 10', 'Zon', 'Älg']);
    await button(page, 'Words').click();
    await inOrder(titles(page), ['Del 10', 'Del 2', 'Älg', 'Zon']);
    await button(page, 'Words').click();
    await inOrder(titles(page), ['Zon', 'Älg', 'Del 2', 'Del 10']);
    await eventually(async () =>
      expect((await titles(page).first().boundingBox())!.x).toBeGreaterThan(0),
    );
    await page.reload();
    await inOrder(titles(page), ['Zon', 'Älg', 'Del 2', 'Del 10']);

    await button(page, 'All folders').click();
    await button(page.getByRole('dialog'), 'Work').click();
    await inOrder(titles(page), ['Älg', 'Del 10']);
    await titles(page).getByText('Älg').click();
    await titleIs(page, 'Älg');
    await backToLibrary(page);
    for (const view of ['Calendar', 'Board', 'List']) {
      await openView(page, view);
      await inOrder(cards(page), ['Älg', 'Del 10']);
    }
  });
}

test("the table's header stays while all its rows scroll by", async () => {
  const page = await app.open('desktop');
  await importNotes(
    page,
    Object.fromEntries(
      Array.from({ length: 150 }, (_, n) => [`Note ${n + 1}.md`, '']),
    ),
  );
  await openView(page, 'Table');
  await button(page, 'Title').click();
  const place = await centreOf(button(page, 'Title'));
  await titles(page).getByText('Note 9', { exact: true }).hover();
  await eventually(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await titles(page).getByText('Note 150').count()).toBe(1);
  });
  expect(await centreOf(button(page, 'Title'))).toEqual(place);
  expect(await titles(page).count()).toBeLessThan(80);
});
