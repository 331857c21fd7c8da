import { readFileSync } from 'node:fs';
import { unzipSync } from 'fflate';
import type { Page } from 'playwright-core';

/** The workspace's files by path, as its export holds them. The open note stays open. */
export async function workspaceFiles(page: Page) {
  const download = page.waitForEvent('download');
  await page.keyboard.press('ControlOrMeta+k');
  await page.getByRole('option', { name: 'Export workspace' }).click();
  const files = unzipSync(readFileSync(await (await download).path()));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  return Object.fromEntries(
    Object.entries(files).map(([path, bytes]) => [
      path,
      Buffer.from(bytes).toString(),
    ]),
  );
}
