import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { unzipSync } from 'fflate';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import { pick, zipOf } from '../support/importing';
import {
  button,
  eventually,
  fromSidebar,
  noteBody,
  phoneAndDesktop,
  tile,
} from '../support/steps';

const app = appUnderTest();

const kept = {
  'Coast.md':
    '\ufeff---\r\ntags: [trip]\r\n---\r\nSee [[Ferry]].\r\n\r\n![[map.svg]]\r\n',
  'days/Ferry.txt': 'At nine.',
  'img/map.svg':
    '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>',
};

for (const device of phoneAndDesktop) {
  test(`a folder arrives with its images, outlasts a restart and exports byte for byte (${device})`, async t => {
    const folder = await mkdtemp(join(tmpdir(), 'quipu-vault-'));
    t.after(() => rm(folder, { recursive: true }));
    for (const [path, content] of Object.entries({
      ...kept,
      'Old.txt': Buffer.from('café', 'latin1'),
    })) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), content);
    }

    const page = await app.open(device);
    await button(page, 'Import notes').click();
    await pick(page, 'Choose a folder', folder);
    for (const text of ['2 notes imported', 'Old.txt', 'not UTF-8'])
      await page.getByText(text).waitFor();

    await page.goto('/');
    await tile(page, 'Coast').click();
    await eventually(async () =>
      expect(
        await noteBody(page)
          .locator('img[src]')
          .first()
          .evaluate(image => (image as HTMLImageElement).naturalWidth),
      ).toBe(40),
    );

    await fromSidebar(page, 'Settings');
    const download = page.waitForEvent('download');
    await button(page, /^Export workspace/).click();
    expect((await download).suggestedFilename()).toMatch(
      /^Home \d{4}-\d\d-\d\d\.zip$/,
    );
    const files = Object.entries(
      unzipSync(await readFile(await (await download).path())),
    );
    expect(
      Object.fromEntries(
        files.map(([path, bytes]) => [path, Buffer.from(bytes).toString()]),
      ),
    ).toEqual(kept);
    await page.getByText('Exported 2 notes').waitFor();
  });
}

test('files that are dropped on the Import screen arrive', async () => {
  const page = await app.open('desktop');
  await button(page, 'Import notes').click();
  const dataTransfer = await page.evaluateHandle(() => {
    const held = new DataTransfer();
    held.items.add(new File(['Text'], 'Dropped.md'));
    return held;
  });
  await page
    .getByText('Drop a folder')
    .dispatchEvent('dragover', { dataTransfer });
  await page
    .getByText('Let go to import')
    .dispatchEvent('drop', { dataTransfer });
  await button(page, 'Open Library').click();
  await tile(page, 'Dropped').waitFor();
});

const COUNT = 6000;
const big = zipOf(
  Object.fromEntries(
    Array.from({ length: COUNT }, (_, n) => [
      `${n}.md`,
      `[[${n + 1}]] word${n} `.repeat(20),
    ]),
  ),
);

async function importBig(page: Page) {
  await page.goto('/import');
  await pick(page, 'Choose files or a ZIP', {
    name: 'Big.zip',
    mimeType: 'application/zip',
    buffer: big,
  });
}

test('an import that is cancelled, or cut off by a closed page, is completed by the next', async () => {
  const page = await app.open('phone');
  await importBig(page);
  await page.getByText(/^[1-9][\d,]* of 6,000/).waitFor();
  await button(page, 'Cancel').dispatchEvent('click');
  await page.getByText(/Stopped with [\d,]+ notes to go/).waitFor();

  await importBig(page);
  await page.getByText(/^\d,\d+ of 6,000/).waitFor();
  await importBig(page);
  await page.getByText(/were already here/).waitFor({ timeout: 90_000 });
  await button(page, 'Open Library').click();
  await page.getByText('Search 6,000 notes').waitFor();
});

test('an import that fills the disk says so', async () => {
  const page = await app.open('phone');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: app.url,
    quotaSize: 4_000_000,
  });
  await importBig(page);
  await page.getByText('This device is out of space').waitFor();
  await page.goto('/');
  await page.getByTestId('note-tile').first().waitFor();
});
