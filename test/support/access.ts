import { readFileSync } from 'node:fs';
import type { AxeResults } from 'axe-core';
import type { Page } from 'playwright-core';

const AXE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');

/** What axe finds serious or critical on the page and in the editor. */
export async function seriousFaults(page: Page) {
  // Contrast is judged once a dialog has faded in.
  await page.waitForFunction(
    () => !document.querySelector('[aria-modal] [style*="opacity: 0."]'),
  );
  const faults: string[] = [];
  for (const frame of page.frames()) {
    if (!(await frame.evaluate('Boolean(window.axe)')))
      await frame.evaluate(AXE);
    const { violations } = await frame.evaluate<AxeResults>(
      `axe.run({ iframes: false, preload: false, resultTypes: ['violations'] })`,
    );
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical') {
        faults.push(
          `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
        );
      }
    }
  }
  return faults;
}

/** Sets the browser's font size, as its settings do. Call it before the app loads. */
export async function setTextScale(page: Page, scale: number) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * scale },
  });
}

/** Words that an edge cuts off, with neither an ellipsis nor a way to scroll to the rest. */
export const wordsCutOff = (page: Page) =>
  page.evaluate(() => {
    const root = [...document.querySelectorAll('#root, [aria-modal]')].pop()!;
    return [...root.querySelectorAll<HTMLElement>('[dir=auto]')].flatMap(
      text => {
        const seen = text.checkVisibility({ visibilityProperty: true });
        if (!seen || !text.innerText || text.closest('[role=application]'))
          return [];
        const box = text.getBoundingClientRect();
        let [across, down] = [true, true];
        for (let up = text.parentElement; up; up = up.parentElement) {
          const { overflowX, overflowY, flexWrap } = getComputedStyle(up);
          across &&= !/auto|scroll/.test(overflowX);
          down &&= !/auto|scroll/.test(overflowY) && !('resting' in up.dataset);
          if (overflowX === 'visible') continue;
          const edge = up.getBoundingClientRect();
          // A line of facts leaves out, whole, those that wrap.
          if (flexWrap === 'wrap' && box.top >= edge.bottom - 1) return [];
          const over = Math.max(
            across ? Math.max(edge.left - box.left, box.right - edge.right) : 0,
            down ? Math.max(edge.top - box.top, box.bottom - edge.bottom) : 0,
          );
          if (over > 3) return [`cut off: ${text.innerText.slice(0, 60)}`];
        }
        return [];
      },
    );
  });
