import { expect } from 'expect';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { appUnderTest } from '../support/app';
import {
  docxOf,
  filesOfDocx,
  OVERSIZED,
  pngOf,
  SCRIPTS,
} from '../support/documents';
import { chooseExport, exportSheet } from '../support/exportSteps';
import { importNotes, pick, type FileTree } from '../support/importing';
import {
  button,
  noteBody,
  phoneAndDesktop,
  tile,
  writeNote,
  type Device,
} from '../support/steps';

const app = appUnderTest();

async function openNote(
  device: Device,
  files: FileTree,
  visit?: Parameters<typeof app.open>[1],
) {
  const page = await app.open(device, visit);
  await importNotes(page, files);
  await tile(page, 'Cords').click();
  await noteBody(page).waitFor();
  return page;
}

async function download(page: Page, way: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    chooseExport(page, way),
  ]);
  await exportSheet(page).waitFor({ state: 'hidden' });
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

/** Exports a PDF, and gives a tab with what the browser was asked to print. */
async function printed(page: Page) {
  const asked = await page.evaluateHandle(() => ({
    html: new Promise<string>(resolve => {
      document.addEventListener(
        'load',
        ({ target }) => {
          const frame = (target as HTMLIFrameElement).contentWindow;
          frame?.addEventListener('beforeprint', () =>
            resolve(frame.document.documentElement.outerHTML),
          );
        },
        true,
      );
    }),
  }));
  await chooseExport(page, 'PDF');
  const html = await asked.evaluate(job => job.html);
  const paper = await page.context().newPage();
  await paper.setContent(`<!doctype html>${html}`);
  await paper.emulateMedia({ media: 'print' });
  return paper;
}

for (const device of phoneAndDesktop) {
  test(`acceptance 10: Export, PDF gives a PDF that shows the note's image, on a ${device}`, async () => {
    const page = await openNote(device, {
      'Cords.md': 'Knots\n\n![A cord](cord.png)',
      'cord.png': pngOf(321, 123),
    });
    const pdf = await (await printed(page)).pdf();
    expect(pdf.toString('latin1')).toMatch(
      /\/Subtype \/Image\s+\/Width 321\s+\/Height 123/,
    );
  });
}

test('a wide table, a long code line and a tall image fit the page, and each script runs its own way', async () => {
  const sum = `$$${'x_1 + '.repeat(80)}1$$`;
  const deep = Array.from(
    { length: 40 },
    (_, level) => `${'  '.repeat(level)}- deep`,
  ).join('\n');
  const page = await openNote('desktop', {
    'Cords.md': [OVERSIZED, sum, deep, ...SCRIPTS].join('\n\n'),
    'tall.png': pngOf(400, 4000),
  });
  const paper = await printed(page);
  const insideMargins = { width: 644, height: 906 };
  await paper.setViewportSize(insideMargins);
  const rightmost = await paper
    .locator('main *')
    .evaluateAll(all =>
      Math.max(...all.map(one => one.getBoundingClientRect().right)),
    );
  expect(rightmost).toBeLessThanOrEqual(insideMargins.width + 1);
  const picture = (await paper.getByRole('img').boundingBox())!;
  expect(picture.height).toBeLessThan(insideMargins.height);
  expect(picture.height / picture.width).toBeCloseTo(10, 1);

  const directions = SCRIPTS.map(text =>
    paper.getByText(text).evaluate(line => getComputedStyle(line).direction),
  );
  expect(await Promise.all(directions)).toEqual([
    'ltr',
    'ltr',
    'rtl',
    'rtl',
    'ltr',
  ]);
});

test('an export right after typing, or after another export, holds the chosen note as it is now', async () => {
  const page = await app.open('desktop');
  for (const format of ['Markdown', 'Rich', 'Plain'] as const) {
    await writeNote(page, format, `${format}: notes`, `Words of ${format}`);
    await page.keyboard.type(' and more');
    const html = await download(page, 'HTML');
    expect(html.name).toBe(`${format} - notes.html`);
    expect(String(html.bytes).match(/Words of[^<]*/g)).toEqual([
      `Words of ${format} and more`,
    ]);

    await noteBody(page).press('End');
    await page.keyboard.type(' still');
    const docx = await download(page, 'DOCX');
    expect(
      filesOfDocx(docx.bytes)['word/document.xml'].match(/Words of[^<]*/g),
    ).toEqual([`Words of ${format} and more still`]);
  }
});

test('exporting asks for nothing but the app’s own code, not even for a remote image', async () => {
  const page = await openNote('desktop', {
    'Cords.md': `![Far](${app.url}/far.png) $\\sqrt{2}$ ![[dot.svg]]`,
    'dot.svg': `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 2"><image href="${app.url}/far.png"/></svg>`,
  });
  const asked: string[] = [];
  page.context().on('request', request => asked.push(request.url()));

  expect(String((await download(page, 'HTML')).bytes)).toMatch(
    /data:font\/woff2[^]*<msqrt>/,
  );
  await page.getByText('Exported without 1 media file').waitFor();
  const docx = filesOfDocx((await download(page, 'DOCX')).bytes);
  expect(Object.keys(docx)).toContain('word/media/image1.png');
  await printed(page);
  expect(asked.filter(url => !/^(?:data|blob):|\/assets\//.test(url))).toEqual(
    [],
  );
});

test('a note is copied as Markdown or as plain text, and its file is given byte for byte', async () => {
  const file = '\ufeff---\r\ntags: a\r\n---\r\n- **Knots** in [[Cotton|wool]]';
  const page = await openNote(
    'desktop',
    { 'Cords.md': file },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  for (const [way, expected] of [
    ['Copy as Markdown', '- **Knots** in [[Cotton|wool]]'],
    ['Copy as plain text', '• Knots in wool'],
  ]) {
    await chooseExport(page, way);
    await exportSheet(page).waitFor({ state: 'hidden' });
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
      expected,
    );
  }
  const way = (await page.evaluate(() => 'share' in navigator))
    ? 'Share'
    : 'Download';
  expect(await download(page, `${way} the note’s file`)).toEqual({
    name: 'Cords.md',
    bytes: Buffer.from(file),
  });
});

test('a browser with a share sheet is handed the text or the file, and backing out keeps the sheet', async () => {
  // Chromium has no share sheet on Linux. The user of this one backs out the first time.
  const shareSheet = `window.shared = []; navigator.canShare = () => true;
    navigator.share = async ({ text, files }) => {
      if (shared.push(text ?? files[0].name) === 1) throw new DOMException('', 'AbortError');
    }`;
  const page = await openNote(
    'phone',
    { 'Cords.md': '**Knots**' },
    { prepare: tab => tab.addInitScript(shareSheet) },
  );
  await chooseExport(page, 'Share as text');
  await page.waitForFunction(() => Reflect.get(window, 'shared').length === 1);
  await button(exportSheet(page), 'HTML').click();
  await page.getByText('Exported as HTML').waitFor();
  expect(await page.evaluate('shared')).toEqual([
    'Cords\n\nKnots',
    'Cords.html',
  ]);
});

test('a Word document opens as a rich note with its picture, and a damaged one is named', async () => {
  const page = await app.open('desktop');
  const docx = docxOf(
    '<w:p><w:pPr><w:pStyle w:val="Heading2"/></w:pPr><w:r><w:t>Findings</w:t></w:r></w:p><w:p><w:r><w:drawing><wp:docPr descr="A cord"/><a:blip r:embed="image"/></w:drawing></w:r></w:p>',
    { targets: { image: 'cord.png' }, files: { 'cord.png': pngOf(40, 30) } },
  );
  await button(page, 'Import notes').click();
  await pick(page, 'Choose files or a ZIP', [
    { name: 'Report.docx', mimeType: '', buffer: Buffer.from(docx) },
    {
      name: 'Torn.docx',
      mimeType: '',
      buffer: Buffer.from(docx.subarray(0, 200)),
    },
  ]);
  await page.getByText('Torn.docx').waitFor();
  await page.getByText('The file is damaged').waitFor();
  await button(page, 'Open Library').click();
  await tile(page, 'Report').click();
  await noteBody(page)
    .getByRole('heading', { level: 2, name: 'Findings' })
    .waitFor();
  await noteBody(page).locator('img[alt="A cord"][src^="blob:"]').waitFor();
});
