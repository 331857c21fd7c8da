import { expect } from 'expect';
import type { Locator, Page } from 'playwright-core';
import { eventually } from './steps';

export const headed = (header: string, body = 'Text\n') =>
  `---\n${header}\n---\n${body}`;

export async function centreOf(target: Locator) {
  await target.waitFor();
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits until the rows have these names, from the top or from the left. A list recycles its rows, so their order in the page says nothing. */
export const inOrder = (rows: Locator, names: string[]) =>
  eventually(async () => {
    const shown = await rows.filter({ visible: true }).evaluateAll(all =>
      all.map(row => ({
        ...row.getBoundingClientRect().toJSON(),
        name: row.ariaLabel?.split(';')[0] ?? row.textContent,
      })),
    );
    expect(
      shown.sort((a, b) => a.y - b.y || a.x - b.x).map(row => row.name),
    ).toEqual(names);
  });

export async function answer(page: Page, field: string, text: string) {
  const input = page.getByRole('textbox', { name: field });
  await input.fill(text);
  await input.press('Enter');
}
