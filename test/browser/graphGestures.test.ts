import { test } from 'node:test';
import { expect } from 'expect';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { apart, dotsOn } from '../support/graphMap';
import { openGraph, TITLES } from '../support/graphNotes';
import { offset, pointers } from '../support/pointers';
import {
  button,
  eventually,
  menuItem,
  noteTitle,
  openView,
  phoneAndDesktop,
  writeNote,
} from '../support/steps';

const app = appUnderTest();

type Dots = Awaited<ReturnType<typeof dotsOn>>;

const opens = (page: Page, title: string) =>
  eventually(async () =>
    expect(await noteTitle(page).inputValue()).toBe(title),
  );
const card = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });
const moved = (before: Dots, after: Dots) =>
  TITLES.filter(title => apart(before[title], after[title]) > 2);
const scale = (before: Dots, after: Dots) =>
  apart(after.Memory, after.Sleep) / apart(before.Memory, before.Sleep);

for (const device of phoneAndDesktop) {
  const kind = device === 'phone' ? 'touch' : 'mouse';

  test(`${kind}: a pan and a zoom keep the map under the pointer, a tap near a dot opens it, and the view is kept`, async () => {
    const { page, map } = await openGraph(app, device);
    const hand = await pointers(page, kind);
    const start = await dotsOn(map);
    const box = (await map.boundingBox())!;
    const corner = { x: box.x + 12, y: box.y + box.height - 30 };

    await hand.down(corner);
    await hand.move([offset(corner, 14, -30)]);
    await hand.up();
    const panned = await dotsOn(map);
    expect(apart(panned.Memory, offset(start.Memory, 14, -30))).toBeLessThan(2);

    const { Memory } = panned;
    if (kind === 'touch') {
      await hand.down(offset(Memory, 0, -40), offset(Memory, 0, 40));
      await hand.move([offset(Memory, 0, -52), offset(Memory, 0, 52)]);
      await hand.up();
    } else {
      await page.mouse.move(Memory.x, Memory.y);
      await page.mouse.wheel(0, -105);
      await page.mouse.move(corner.x, corner.y);
    }
    const zoomed = await dotsOn(map);
    expect(apart(zoomed.Memory, Memory)).toBeLessThan(2);
    expect(scale(panned, zoomed)).toBeCloseTo(1.3, 1);

    if (kind === 'touch') await page.touchscreen.tap(Memory.x + 24, Memory.y);
    else await page.mouse.click(Memory.x + 12, Memory.y);
    await opens(page, 'Memory');
    await page.mouse.move(0, 0);
    await page.goBack();
    expect(apart((await dotsOn(map)).Sleep, zoomed.Sleep)).toBeLessThan(1);
    await page.reload();
    expect(apart((await dotsOn(map)).Sleep, zoomed.Sleep)).toBeLessThan(1);

    await button(page, 'Fit').click();
    expect(moved(start, await dotsOn(map))).toEqual([]);
  });

  test(`${kind}: a dragged note draws its neighbours along, and Tidy leaves it until its pin is released`, async () => {
    const { page, map } = await openGraph(app, device);
    const hand = await pointers(page, kind);
    const start = await dotsOn(map);
    const box = (await map.boundingBox())!;
    const target = offset(
      start.Memory,
      start.Memory.x > box.x + box.width / 2 ? -40 : 40,
      20,
    );

    await hand.down(start.Memory);
    await hand.move([target]);
    await hand.up();
    await page.mouse.move(0, 0);
    const dragged = await dotsOn(map);
    expect(apart(dragged.Memory, target)).toBeLessThan(4);
    expect(moved(start, dragged)).toEqual([
      'Coffee',
      'Memory',
      'Recall',
      'Sleep',
    ]);
    await page.reload();
    expect(moved(dragged, await dotsOn(map))).toEqual([]);

    await button(page, 'Tidy').click();
    await button(page, 'Hide message').click();
    const tidied = await dotsOn(map);
    expect(moved(start, tidied)).toContain('Memory');

    await hand.down(tidied.Memory);
    await button(card(page, 'Memory'), 'Open').waitFor();
    await hand.up();
    await card(page, 'Memory')
      .getByText('3 links out · 0 in · Pinned')
      .waitFor();
    expect(Object.keys(await dotsOn(map)).sort()).toEqual([
      'Memory',
      'Recall',
      'Sleep',
    ]);
    await button(card(page, 'Memory'), 'More').click();
    await menuItem(page, 'Release pin').click();
    await map.press('Escape');
    await button(page, 'Tidy').click();
    await page.getByText('Map tidied').waitFor();
    expect(moved(start, await dotsOn(map))).toEqual([]);
  });
}

test('a flung map coasts, a double tap zooms in, and Tidy glides back to the whole map', async () => {
  const { page, map } = await openGraph(app, 'tablet', {
    reducedMotion: 'no-preference',
  });
  const hand = await pointers(page, 'touch');
  const start = await dotsOn(map);
  const box = (await map.boundingBox())!;
  const blank = { x: box.x + box.width / 2, y: box.y + 30 };
  const inward = Math.sign(blank.x - start.Memory.x);
  await hand.fling(blank, 60 * inward);
  expect(
    ((await dotsOn(map)).Memory.x - start.Memory.x) * inward,
  ).toBeGreaterThan(90);
  // A busy machine may deliver two taps too slowly to count as a double one.
  await eventually(async () => {
    await button(page, 'Fit').click();
    await dotsOn(map);
    const { x, y } = offset(start.Memory, 50, -50);
    await page.touchscreen.tap(x, y);
    await page.touchscreen.tap(x, y);
    expect(scale(start, await dotsOn(map))).toBeCloseTo(2.2, 1);
  }, 40_000);
  await button(page, 'Tidy').click();
  await eventually(async () =>
    expect(moved(start, await dotsOn(map))).toEqual([]),
  );
});

test('a hover shows a card, arrow keys walk along links, and Enter opens', async () => {
  const { page, map } = await openGraph(app, 'desktop');
  const dots = await dotsOn(map);
  await page.mouse.move(dots.Sleep.x, dots.Sleep.y);
  await card(page, 'Sleep').getByText('1 link out · 1 in').waitFor();
  await page.mouse.click(dots.Sleep.x, dots.Sleep.y, { button: 'right' });
  await button(card(page, 'Sleep'), 'Open').waitFor();

  await map.press(dots.Coffee.x > dots.Sleep.x ? 'ArrowRight' : 'ArrowLeft');
  await card(page, 'Coffee').waitFor();
  await map.press('Enter');
  await opens(page, 'Coffee');
});

test('a new note appears beside its link, and no other note moves', async () => {
  const { page, map } = await openGraph(app, 'desktop');
  await button(page, 'Zoom out').click();
  const before = await dotsOn(map);
  await writeNote(page, 'Plain', 'Oven', 'For [[Bread]] ');
  await openView(page, 'Graph');
  await page.getByText('8 notes · 5 links').waitFor();
  const after = await dotsOn(map);
  expect(moved(before, after)).toEqual([]);
  expect(apart(after.Oven, after.Bread)).toBeLessThan(
    2 * apart(after.Starter, after.Bread),
  );
});
