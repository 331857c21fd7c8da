import { expect } from 'expect';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { scratchWorkspace } from '../../scripts/scratchWorkspace';
import { convertNote } from '../../src/notes/convert';
import { findByTitle, readNote } from '../../src/store/notes';
import { importFiles } from '../../src/store/transfer/importFiles';
import { launchChromium } from '../support/chromium';
import {
  asMarkdown,
  OVERSIZED,
  pickedFiles,
  pngOf,
  SCRIPTS,
} from '../support/documents';
import { exported } from '../support/exporting';

const folder = mkdtempSync(join(tmpdir(), 'quipu-documents-'));
after(() => rmSync(folder, { recursive: true, force: true }));

const read = (name: string) => readFileSync(join(folder, name));
const write = (name: string, content: string | Uint8Array) =>
  writeFileSync(join(folder, name), content);

function run(program: string, ...args: string[]): string {
  try {
    return execFileSync(program, args, {
      cwd: folder,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  } catch (cause) {
    throw new Error(
      `${program} failed. These tests need LibreOffice Writer, pandoc and poppler-utils.`,
      { cause },
    );
  }
}

const libreOffice = (format: string, ...files: string[]) =>
  run(
    'soffice',
    `-env:UserInstallation=${pathToFileURL(folder)}/profile`,
    '--headless',
    '--convert-to',
    format,
    '--outdir',
    'office',
    ...files,
  );

const REPORT = [
  '# Results',
  'Some **bold**, *slanted*, ~~struck~~ and `typed` words, and a [link](https://example.com/page).',
  '## Steps',
  '1. First\n   - inner\n   - other\n2. Second',
  '> Quoted words',
  '```\nlet knots = 3;\n  tie(knots);\n```',
  '| Cord | Knots |\n| --- | --- |\n| Red | 12 |',
  ...SCRIPTS,
].join('\n\n');
const SIGNS = '1 < 2 & "three"';
const FULL = `${REPORT}\n\n- [x] Ticked[^1]\n\n${SIGNS}\n\n${OVERSIZED}\n\n[^1]: Aside\n`;

describe('exports', () => {
  before(async () => {
    const ws = await scratchWorkspace();
    await importFiles(
      ws,
      pickedFiles({
        'Markdown.md': `${FULL}\n$\\frac{a}{b^2}$`,
        'Rich.qnote': convertNote({ format: 'markdown', text: FULL }, 'rich')
          .text,
        'Plain.txt': FULL,
        'tall.png': pngOf(400, 4000),
      }),
    );
    for (const title of ['Markdown', 'Rich', 'Plain'])
      write(`${title}.docx`, await exported(ws, title, 'docx'));
    write('Markdown.html', await exported(ws, 'Markdown', 'html'));
    libreOffice('pdf', 'Markdown.docx', 'Rich.docx', 'Plain.docx');
  });

  /** Only what lies on the paper is in this text, and only letters for which a font was found. */
  function expectAllTextIn(pdf: string) {
    const text = run('pdftotext', pdf, '-').replace(/[\s\u202a-\u202e]/g, '');
    const words = FULL.replace(/!\[.*|\]\(.*?\)/g, '').match(
      /unbroken|\w{3,}/g,
    )!;
    const wanted = [...words, ...SCRIPTS, SIGNS.replaceAll(' ', '')];
    expect(wanted.filter(word => !text.includes(word))).toEqual([]);
  }

  function expectWholePictureIn(pdf: string) {
    const [, , listed] = run('pdfimages', '-list', pdf).split('\n');
    const columns = listed.trim().split(/ +/).map(Number);
    const inches = {
      across: columns[3] / columns[12],
      down: columns[4] / columns[13],
    };
    expect(inches.down / inches.across).toBeCloseTo(10, 0);
    expect(inches.down).toBeLessThan(9);
  }

  for (const title of ['Markdown', 'Rich', 'Plain']) {
    test(`LibreOffice opens the DOCX of a ${title} note, and all its text is on the page`, () => {
      expectAllTextIn(`office/${title}.pdf`);
      if (title !== 'Plain') expectWholePictureIn(`office/${title}.pdf`);
    });
  }

  test('pandoc finds the structure in the DOCX', () => {
    const html = run(
      'pandoc',
      'Markdown.docx',
      '--to=html',
      '--mathjax',
      '--wrap=none',
    ).replaceAll('\n', '');
    for (const shape of [
      /<h1[^>]*>Results/,
      /<strong>bold<\/strong>, <em>slanted<\/em>, <del>struck<\/del> and <code>typed/,
      /<a href="https:\/\/example.com\/page">link/,
      /<ol[^>]*><li><p>First<\/p><ul><li><p>inner/,
      /<blockquote><p>Quoted/,
      /<pre><code>let knots/,
      /<th>Cord/,
      /(?:☒.|checked="" \/>)Ticked<a href="#fn1"/,
      /\\frac\{a\}\{b\^\{2\}\}/,
      /<img /,
    ]) {
      expect(html).toMatch(shape);
    }
  });

  test('the PDF from the HTML has all its text, selectable, and the whole picture', async () => {
    const browser = await launchChromium();
    try {
      const page = await browser.newPage();
      await page.setContent(String(read('Markdown.html')));
      write('printed.pdf', await page.pdf());
    } finally {
      await browser.close();
    }
    expectAllTextIn('printed.pdf');
    expectWholePictureIn('printed.pdf');
  });
});

describe('imports', () => {
  before(() => {
    write('cord.png', pngOf(40, 30));
    write('Report.md', `${REPORT}\n\n![](cord.png)`);
    for (const file of ['Report.docx', 'Report.odt'])
      run('pandoc', '--from=gfm', 'Report.md', '-o', file);
    libreOffice('docx', 'Report.odt');
  });

  for (const [program, file] of [
    ['pandoc', 'Report.docx'],
    ['LibreOffice', 'office/Report.docx'],
  ]) {
    test(`a document that ${program} wrote keeps its structure and its picture`, async () => {
      const ws = await scratchWorkspace();
      expect(
        await importFiles(ws, pickedFiles({ 'Report.docx': read(file) })),
      ).toMatchObject({ notes: 1, attachments: 1, skipped: [] });
      const note = await readNote(ws, (await findByTitle(ws, 'Report'))!.id);
      expect(asMarkdown(note!)).toBe(
        `${REPORT}\n\n![](attachments/Report.png)`,
      );
    });
  }
});
