import type { CDPSession, Page } from 'playwright-core';
import type { Point } from '../../src/graph/geometry';

const nextFrame = (page: Page) =>
  page.evaluate('new Promise(resolve => requestAnimationFrame(resolve))');

/** Real fingers on a touch screen, or the mouse as one finger. Each step waits for a frame, as a device's events do. */
export async function pointers(page: Page, kind: 'touch' | 'mouse') {
  const session: CDPSession = await page.context().newCDPSession(page);
  let at: Point[] = [];
  const touch = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    timestamp?: number,
  ) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      timestamp,
      touchPoints: at.map(({ x, y }, id) => ({ x, y, id })),
    });

  return {
    async down(...points: Point[]) {
      at = points;
      if (kind === 'touch') return void (await touch('touchStart'));
      await page.mouse.move(at[0].x, at[0].y);
      await page.mouse.down();
    },
    async move(to: Point[], steps = 12) {
      const from = at;
      await nextFrame(page);
      for (let step = 1; step <= steps; step++) {
        at = from.map(({ x, y }, n) => ({
          x: x + ((to[n].x - x) * step) / steps,
          y: y + ((to[n].y - y) * step) / steps,
        }));
        if (kind === 'touch') await touch('touchMove');
        else await page.mouse.move(at[0].x, at[0].y);
      }
    },
    /** A swipe whose events say that they came a frame apart, however slowly a busy machine delivers them. */
    async fling(from: Point, dx: number, steps = 8) {
      const start = Date.now() / 1000;
      for (let step = 0; step <= steps; step++) {
        at = [offset(from, (dx * step) / steps)];
        await touch(step ? 'touchMove' : 'touchStart', start + step / 60);
      }
      at = [];
      await touch('touchEnd', start + steps / 60);
    },
    async up() {
      at = [];
      if (kind === 'touch') await touch('touchEnd');
      else await page.mouse.up();
    },
  };
}

export const offset = ({ x, y }: Point, dx: number, dy = 0) => ({
  x: x + dx,
  y: y + dy,
});
