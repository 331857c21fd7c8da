import { setTimeout as sleep } from 'node:timers/promises';
import type { Locator, Page } from 'playwright-core';
import { lengthOf, type Point } from '../../src/graph/geometry';
import { eventually } from './steps';

export const mapOf = (page: Page, name = 'Map of your notes') =>
  page.getByRole('application', { name });

export const apart = (a: Point, b: Point) => lengthOf(a.x - b.x, a.y - b.y);

/** What a map shows, read from its drawing, in the page's pixels. */
const look = (map: Locator) =>
  map.evaluate(element => ({
    labels: [...element.querySelectorAll('[dir=auto]')].map(label => {
      const { left, right, top, bottom } = label.getBoundingClientRect();
      return { title: label.textContent, left, right, top, bottom };
    }),
    dots: [
      ...element
        .querySelector('svg')!
        .querySelectorAll<SVGPathElement>('[stroke-linecap=round]'),
    ].flatMap(path =>
      [...path.getAttribute('d')!.matchAll(/M(-?\d+) (-?\d+)/g)].map(
        ([, left, top]) => {
          const { x, y } = new DOMPoint(+left, +top).matrixTransform(
            path.getScreenCTM()!,
          );
          return { x, y };
        },
      ),
    ),
  }));

/** The same, once the map has stopped moving and has been redrawn. */
export async function atRest(map: Locator) {
  await map.locator('svg').first().waitFor();
  let seen = await look(map);
  await eventually(async () => {
    const before = JSON.stringify(seen);
    await sleep(150);
    await map.evaluate(() => new Promise(requestAnimationFrame));
    seen = await look(map);
    if (JSON.stringify(seen) !== before) throw new Error('The map is moving.');
  });
  return seen;
}

export const titlesOn = async (map: Locator) =>
  (await look(map)).labels.map(label => label.title).sort();

/** The dot beside each label, by title. */
export async function dotsOn(map: Locator): Promise<Record<string, Point>> {
  const { labels, dots } = await atRest(map);
  return Object.fromEntries(
    labels.map(({ title, left, right, top, bottom }) => {
      const gap = ({ x, y }: Point) =>
        lengthOf(
          Math.max(left - x, 0, x - right),
          Math.max(top - y, 0, y - bottom),
        );
      return [title, dots.reduce((a, b) => (gap(b) < gap(a) ? b : a))];
    }),
  );
}
