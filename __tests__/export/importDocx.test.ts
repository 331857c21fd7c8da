import fc from 'fast-check';
import { zipSync } from 'fflate';
import { blocksOf } from '../../src/notes/rich/file';
import {
  openAttachment,
  resolveAttachments,
} from '../../src/store/attachments';
import { importFiles } from '../../src/store/transfer/importFiles';
import {
  asMarkdown,
  docxOf,
  filesOfDocx,
  pickedFiles,
  pngOf,
} from '../../test/support/documents';
import { exported } from '../../test/support/exporting';
import { freshWorkspace, noteTitled } from '../support/store';

const set = (name: string, value: string | number) =>
  `<w:${name} w:val="${value}"/>`;
const run = (text: string, look = '') =>
  `<w:r><w:rPr>${look}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
const p = (inner: string, layout = '') =>
  `<w:p><w:pPr>${layout}</w:pPr>${inner.startsWith('<') ? inner : run(inner)}</w:p>`;
const listed = (list: number, level = 0) =>
  `<w:numPr>${set('ilvl', level)}${set('numId', list)}</w:numPr>`;
const style = (id: string, name: string, inner = '') =>
  `<w:style w:styleId="${id}">${set('name', name)}${inner}</w:style>`;
const field = (kind: string) =>
  `<w:r><w:fldChar w:fldCharType="${kind}"/></w:r>`;
const cell = (text: string, layout = '') =>
  `<w:tc><w:tcPr>${layout}</w:tcPr>${p(text)}</w:tc>`;

function list(id: number, format: string, sign: string, indent = 720) {
  const levels = [0, 1].map(
    level =>
      `<w:lvl w:ilvl="${level}">${set('start', 1)}${set('numFmt', format)}${set('lvlText', sign)}<w:pPr><w:ind w:left="${indent * (level + 1)}"/></w:pPr></w:lvl>`,
  );
  return `<w:abstractNum w:abstractNumId="${id}">${levels.join('')}</w:abstractNum><w:num w:numId="${id}">${set('abstractNumId', id)}</w:num>`;
}

const AROUND = {
  parts: {
    styles:
      style('berschrift2', 'heading 2', '<w:rPr><w:b/></w:rPr>') +
      style(
        'Kapitel',
        'Kapitel',
        `<w:pPr>${set('outlineLvl', 0)}${listed(1)}</w:pPr>`,
      ) +
      style('Fett', 'Strong', '<w:rPr><w:b/></w:rPr>') +
      style('Zitat', 'Quote') +
      style('Vor', 'HTML Preformatted') +
      style('Loop', 'Loop', set('basedOn', 'Loop')) +
      style('LB', 'List Bullet', `<w:pPr>${listed(3)}</w:pPr>`) +
      style('LB2', 'List Bullet 2', `<w:pPr>${listed(2)}</w:pPr>`),
    numbering:
      list(1, 'decimal', '%1.') +
      list(2, 'bullet', '\uf0b7') +
      list(3, 'bullet', '●', 360),
    footnotes: `<w:footnote w:id="7">${p(' Aside')}</w:footnote>`,
  },
  targets: {
    web: 'https://example.com/?a=1&amp;b=2',
    script: 'javascript:go()',
    picture: 'media/image1.png',
  },
  files: { 'media/image1.png': pngOf(4, 3) },
};

async function imported(docx: Uint8Array) {
  const ws = await freshWorkspace();
  const report = await importFiles(ws, pickedFiles({ 'My report.docx': docx }));
  expect(report).toMatchObject({ notes: 1, skipped: [] });
  return { ws, note: await noteTitled(ws, 'My report') };
}

test.each([
  [
    'headings of a German Word',
    p('One', set('pStyle', 'Kapitel')) + p('Two', set('pStyle', 'berschrift2')),
    '# One\n\n## Two',
  ],
  ['a style based on itself', p('a', set('pStyle', 'Loop')), 'a'],
  [
    'a word that the spelling check split',
    p(
      `${run('wo', '<w:b/>')}<w:proofErr/>${run('rd', set('rStyle', 'Fett'))}${run(' 007 &amp;&#x1F389;')}`,
    ),
    '**word** 007 &🎉',
  ],
  [
    'the switched-off styles and the shading of Google Docs',
    p(
      run('a ', `${set('b', 0)}${set('u', 'none')}<w:shd w:fill="ffffff"/>`) +
        run('b', set('i', 1)) +
        run(' ') +
        run('c', '<w:shd w:fill="ffff00"/>'),
      `<w:pBdr>${set('bottom', 'nil')}</w:pBdr>`,
    ) + p('', `<w:pBdr>${set('bottom', 'nil')}</w:pBdr>`),
    'a *b* ==c==',
  ],
  [
    'tracked changes and hidden text',
    p(
      `<w:del><w:r><w:delText>old</w:delText></w:r></w:del><w:ins>${run('new')}</w:ins>${run('hidden', '<w:vanish/>')}`,
    ),
    'new',
  ],
  [
    'links',
    p(
      `<w:hyperlink r:id="web">${run('a', set('u', 'single'))}</w:hyperlink><w:hyperlink r:id="script">${run(' b ')}</w:hyperlink>${field('begin')}<w:r><w:instrText> HYPERLINK "https://example.org" </w:instrText></w:r>${field('separate')}${run('c')}${field('end')}`,
    ),
    '[a](https://example.com/?a=1&b=2) b [c](https://example.org)',
  ],
  [
    'a table of contents',
    `<w:sdt><w:sdtContent>${p(`<w:hyperlink w:anchor="_Toc1">${run('Go')}</w:hyperlink>`)}</w:sdtContent></w:sdt>${p(`<w:bookmarkStart w:name="_Toc1"/>${run('The end')}`, set('pStyle', 'Kapitel'))}`,
    '[Go](#the-end)\n\n# The end',
  ],
  [
    'a list that goes on after a paragraph',
    p('a', listed(1)) + p('b', listed(2, 1)) + p('c') + p('d', listed(1)),
    '1. a\n   - b\n\nc\n\n2. d',
  ],
  [
    'an indented paragraph under an item',
    p('a', listed(2)) + p('b', '<w:ind w:left="720"/>'),
    '- a\n\n  b',
  ],
  [
    'lists made by styles',
    p('a', set('pStyle', 'LB')) +
      p('b', set('pStyle', 'LB2')) +
      p('c', set('pStyle', 'LB')),
    '- a\n  - b\n- c',
  ],
  ['checkboxes', p('☒ a') + p('☐ b'), '- [x] a\n- [ ] b'],
  [
    'quotes and lines of code',
    p('q', set('pStyle', 'Zitat')) +
      ['a', '', '  b'].map(line => p(line, set('pStyle', 'Vor'))).join(''),
    '> q\n\n```\na\n\n  b\n```',
  ],
  [
    'a text box, which Word writes twice',
    p(
      `<w:r><mc:AlternateContent><mc:Choice><w:drawing><w:txbxContent>${p('box')}</w:txbxContent></w:drawing></mc:Choice><mc:Fallback><w:pict><w:txbxContent>${p('box')}</w:txbxContent></w:pict></mc:Fallback></mc:AlternateContent></w:r>`,
    ),
    'box',
  ],
  [
    'raised text, symbols and equations',
    p(
      `${run('m')}${run('2', set('vertAlign', 'superscript'))}<w:r><w:sym w:font="Symbol" w:char="F070"/></w:r>${run(' ')}<m:oMath><m:f><m:num><m:r><m:t>a+b</m:t></m:r></m:num><m:den><m:r><m:t>2</m:t></m:r></m:den></m:f></m:oMath>`,
    ),
    'm²π (a+b)/2',
  ],
  [
    'a footnote',
    p(`${run('a')}<w:r><w:footnoteReference w:id="7"/></w:r>`),
    'a\\[1\\]\n\n***\n\n1. Aside',
  ],
  ['an empty document', '', ''],
])('reads %s', async (_name, body, expected) => {
  expect(asMarkdown((await imported(docxOf(body, AROUND))).note)).toBe(
    expected,
  );
});

test('merged cells keep their spans', async () => {
  const rows = [
    cell('a', set('vMerge', 'restart')) + cell('b', set('gridSpan', 2)),
    cell('', '<w:vMerge/>') + cell('c') + cell('d'),
  ];
  const { note } = await imported(
    docxOf(`<w:tbl><w:tr>${rows.join('</w:tr><w:tr>')}</w:tr></w:tbl>`),
  );
  expect(
    blocksOf(note.text)[0].content?.map(row =>
      row.content?.map(one => one.attrs),
    ),
  ).toEqual([
    [{ rowspan: 2 }, { colspan: 2 }],
    [undefined, undefined],
  ]);
});

test('a picture becomes an attachment of the rich note', async () => {
  const drawing =
    '<w:r><w:drawing><wp:inline><wp:docPr descr="A cord"/><a:blip r:embed="picture"/></wp:inline></w:drawing></w:r>';
  const { ws, note } = await imported(
    docxOf(p(run('a ') + drawing + run(' b')), AROUND),
  );
  expect(note).toMatchObject({ format: 'rich', path: 'My report.qnote' });
  expect(asMarkdown(note)).toBe(
    'a\n\n![A cord](attachments/My%20report.png)\n\nb',
  );
  const [attachment] = await resolveAttachments(ws, note.id, [
    { kind: 'path', target: 'attachments/My report.png' },
  ]);
  const stored = await openAttachment(ws, attachment!);
  expect(Buffer.from(await stored!.read(0, 1000))).toEqual(pngOf(4, 3));
});

test('a document that a note links to stays a file', async () => {
  const files = pickedFiles({ 'A.md': '[[B.docx]]', 'B.docx': docxOf(p('b')) });
  expect(await importFiles(await freshWorkspace(), files)).toMatchObject({
    notes: 1,
    attachments: 1,
  });
});

const EVERYTHING = [
  '# Plan',
  '**a** *b* ~~c~~ ==d== `e` [f](https://example.com) [up](#plan)',
  '> quoted',
  '2. two\n   - inner\n3. three',
  '- [x] done\n  - [ ] open',
  '```\none\n\ttwo\n```',
  '***',
  '| g | h |\n| --- | --: |\n| 中文 | שלום |',
].join('\n\n');

const ownDocx = async () =>
  exported(await freshWorkspace({ 'Plan.md': EVERYTHING }), 'Plan', 'docx');

test('what Quipu exports comes back the same', async () => {
  expect(asMarkdown((await imported(await ownDocx())).note)).toBe(EVERYTHING);
});

test('a document with changed bytes is refused or read rightly, never garbled', async () => {
  const [ws, docx] = [await freshWorkspace(), await ownDocx()];
  let n = 0;
  await fc.assert(
    fc.asyncProperty(fc.nat(docx.length - 1), fc.nat(255), async (at, byte) => {
      const report = await importFiles(
        ws,
        pickedFiles({
          [`${++n}.docx`]: Buffer.from(docx).fill(byte, at, at + 1),
        }),
      );
      if (report.notes)
        expect(asMarkdown(await noteTitled(ws, `${n}`))).toBe(EVERYTHING);
      else expect(report.skipped).toMatchObject([{ kind: 'brokenDocument' }]);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('a document with senseless values is still read, with all its words', async () => {
  const [ws, parts] = [await freshWorkspace(), filesOfDocx(await ownDocx())];
  const value = fc.constantFrom(
    '',
    '-1',
    '0',
    '9',
    '1e9',
    '1.5',
    'x',
    '__proto__',
    null,
    null,
    null,
  );
  let n = 0;
  await fc.assert(
    fc.asyncProperty(fc.infiniteStream(value), async values => {
      const changed = Object.entries(parts).map(([path, xml]) => [
        path,
        Buffer.from(
          xml.replace(/(?<= w:\w+=")[^"]*/g, old => values.next().value ?? old),
        ),
      ]);
      await importFiles(
        ws,
        pickedFiles({ [`${++n}.docx`]: zipSync(Object.fromEntries(changed)) }),
      );
      expect((await noteTitled(ws, `${n}`)).text).toMatch(
        /Plan[^]*quoted[^]*inner[^]*open[^]*one[^]*שלום/,
      );
    }),
    { seed: 5, numRuns: 100 },
  );
});
