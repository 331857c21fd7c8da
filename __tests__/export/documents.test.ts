import fc from 'fast-check';
import { existsSync, readdirSync } from 'node:fs';
import { designOf } from '../../src/export/design';
import {
  childAt,
  descendants,
  parseXml,
  textIn,
  valueAt,
} from '../../src/export/docx/xml';
import { writeHtml } from '../../src/export/html/page';
import { convertNote } from '../../src/notes/convert';
import { MEGABYTE } from '../../src/notes/limits';
import { createFileAt } from '../../src/platform/node/files';
import { redrawWithSharp } from '../../src/platform/node/redraw';
import { readDocument } from '../../src/store/documents';
import { addNote, saveNote } from '../../src/store/notes';
import {
  exportDocument,
  exportEveryNote,
} from '../../src/store/transfer/exportDocument';
import { filesOfDocx, pngOf } from '../../test/support/documents';
import { exported, exportedPieces } from '../../test/support/exporting';
import { workspaceOf } from '../support/imported';
import { freshWorkspace, noteTitled, scratchPath } from '../support/store';

async function wordBody(text: string, files = {}) {
  const parts = filesOfDocx(
    await exported(await workspaceOf({ 'A.md': text, ...files }), 'A', 'docx'),
  );
  return { parts, body: parseXml(parts['word/document.xml']) };
}

test.each(['markdown', 'rich', 'plain'] as const)(
  'signs and control characters in the title and text of a %s note stay text',
  async format => {
    const ws = await freshWorkspace();
    const title = `</title> & "Q" <3 'x'`;
    const { text } = convertNote(
      {
        format: 'plain',
        text: `1 < 2 & "3" ]]> \u0001\u000b\uffff src="file:0"`,
      },
      format,
    );
    await addNote(ws, { format, title, text });
    const shown = `1 < 2 & "3" ]]> ␁␋\ufffd src="file:0"`;

    const html = String(await exported(ws, title, 'html'));
    expect(textIn(parseXml(/<title>.*<\/title>/.exec(html)![0]))).toBe(title);
    expect(textIn(parseXml(/<main[^]*<\/main>/.exec(html)![0]))).toBe(
      `\n${title}\n${shown}\n`,
    );
    const docx = filesOfDocx(await exported(ws, title, 'docx'));
    expect(textIn(parseXml(docx['word/document.xml']))).toBe(title + shown);
    expect(textIn(parseXml(docx['docProps/core.xml']))).toBe(title);
  },
);

describe('HTML', () => {
  test('holds the media of a note and of those it embeds, and names nothing else to load', async () => {
    const [top, inner] = [pngOf(2, 1), pngOf(3, 1)];
    const ws = await workspaceOf({
      'A.md': '![](p.png) ![](https://example.com/far.png)\n\n![[B]]',
      'p.png': top,
      'in/B.md': '![[C]]',
      'in/C.md': '![](p.png)',
      'in/p.png': inner,
    });
    const html = String(await exported(ws, 'A', 'html'));
    expect([...html.matchAll(/src="([^"]*)"/g)].map(match => match[1])).toEqual(
      [top, inner].map(
        png => `data:image/png;base64,${png.toString('base64')}`,
      ),
    );
    expect(html).not.toMatch(/<script|<link|@import|url\((?!"?data:)/);
  });

  test('a large video is written in small pieces, and arrives whole', async () => {
    const film = Buffer.alloc(9 * MEGABYTE + 1, 'frames!');
    const pieces = await exportedPieces(
      await workspaceOf({ 'A.md': '![[f.mp4]]', 'f.mp4': film }),
      'A',
      'html',
    );
    expect(Math.max(...pieces.map(piece => piece.length))).toBeLessThan(
      2 * MEGABYTE,
    );
    const base64 = String(Buffer.concat(pieces))
      .split('data:video/mp4;base64,')[1]
      .split('"')[0];
    expect(base64 === film.toString('base64')).toBe(true);
  });

  test('the title is said once, and the header only where it is wanted', async () => {
    const ws = await workspaceOf({
      'my-plan.md':
        '---\ntags: x\nby: "[[B]]"\nempty:\nfavorite: true\n---\n# My Plan\nText',
    });
    const html = String(await exported(ws, 'my-plan', 'html'));
    expect(
      textIn(parseXml(/<main[^]*<\/main>/.exec(html)![0]))
        .trim()
        .split(/\s+/),
    ).toEqual(['My', 'Plan', '#x', 'by', 'B', 'Text']);
    const bare = await readDocument(ws, await noteTitled(ws, 'my-plan'), {
      withProperties: false,
    });
    expect(bare.tree.parts).toHaveLength(2);
  });

  test('a printer is refused more pictures than it can hold, before any is read', async () => {
    const ws = await workspaceOf({
      'A.md': '![](p.png)',
      'p.png': Buffer.alloc(2 * MEGABYTE),
    });
    const document = await readDocument(ws, await noteTitled(ws, 'A'));
    const sink = jest.fn();
    await expect(
      writeHtml(document, designOf(), sink, {
        mostPictureBytes: MEGABYTE,
        setsMargins: false,
      }),
    ).rejects.toMatchObject({
      reason: 'export.refused.pictures',
      values: { size: 2, limit: 1 },
    });
    expect(sink).not.toHaveBeenCalled();
  });
});

describe('DOCX', () => {
  test('has real styles, and lists that Word numbers', async () => {
    const { body, parts } = await wordBody(
      '## H\n\n> q\n\n    c\n\n3. a\n   - b\n\ntext\n\n1. d\n\n- [x] e',
    );
    expect(
      descendants(body, 'p').map(one =>
        [
          textIn(one),
          valueAt(one, 'pPr', 'pStyle'),
          valueAt(one, 'pPr', 'numPr', 'ilvl'),
          valueAt(one, 'pPr', 'numPr', 'numId'),
        ]
          .join(' ')
          .trim(),
      ),
    ).toEqual([
      'A Title',
      'H Heading2',
      'q Quote',
      'c SourceCode',
      'a ListParagraph 0 3',
      'b ListParagraph 1 1',
      'text',
      'd ListParagraph 0 4',
      '☒e ListParagraph 0 2',
    ]);
    const starts = descendants(
      parseXml(parts['word/numbering.xml']),
      'startOverride',
    );
    expect(starts.map(start => start.attributes.val)).toEqual(['3', '1']);
  });

  test('pictures keep their proportions, fit the page, and are stored once', async () => {
    const { body, parts } = await wordBody(
      '![](w.png) ![](t.png) ![[w.png|100]] ![](not.png)',
      {
        'w.png': pngOf(3000, 1000),
        't.png': pngOf(500, 4000),
        'not.png': 'no picture',
      },
    );
    const points = descendants(body, 'extent').map(({ attributes }) =>
      [attributes.cx, attributes.cy].map(emu =>
        Math.round(Number(emu) / 12_700),
      ),
    );
    expect(points).toEqual([
      [483, 161],
      [78, 620],
      [75, 25],
    ]);
    expect(
      Object.keys(parts).filter(path => path.includes('media')),
    ).toHaveLength(2);
    expect(textIn(body)).toContain('[not.png: not available]');
  });

  test('a photo that its camera stored sideways is turned, and only once', async () => {
    const photo = Buffer.from(
      'ffd8 ffe1 0022 457869660000 4d4d002a00000008 0001 011200030000000100060000 00000000 ffc0 000b 08 0064 00c8 01011100 ffda 0002 ffd9'.replaceAll(
        ' ',
        '',
      ),
      'hex',
    );
    const { body, parts } = await wordBody('![](p.jpg)', { 'p.jpg': photo });
    expect(descendants(body, 'xfrm')[0].attributes).toEqual({ rot: '5400000' });
    expect(parts['word/media/image1.jpg']).not.toContain('Exif');
  });

  test('right-to-left and Thai text are marked as Word needs them', async () => {
    const { body } = await wordBody('שלום, עולם Quipu ภาษา');
    const [, paragraph] = descendants(body, 'p');
    expect(childAt(paragraph, 'pPr', 'bidi')).toBeDefined();
    expect(
      descendants(paragraph, 'r').map(run => [
        textIn(run),
        childAt(run, 'rPr')?.children[0].name,
      ]),
    ).toEqual([
      ['שלום, עולם', 'rtl'],
      [' Quipu ', undefined],
      ['ภาษา', 'cs'],
    ]);
  });

  test('aligned equations have the same number of cells in each row', async () => {
    const { body } = await wordBody(
      String.raw`$$\begin{aligned}a&=b\\&=c&d\end{aligned}$$ $\begin{matrix}\end{matrix}$`,
    );
    expect(descendants(body, 'm')).toHaveLength(1);
    expect(descendants(body, 'mr').map(row => row.children.length)).toEqual([
      3, 3,
    ]);
    expect(descendants(body, 'mcJc').map(side => side.attributes.val)).toEqual([
      'right',
      'left',
      'right',
    ]);
  });

  test('a sign that stands alone in a formula is text, and a struck one is one character', async () => {
    const { body } = await wordBody(String.raw`$(a+b)^+\not=c$`);
    const runs = descendants(descendants(body, 'oMath')[0], 'r');
    expect(runs.map(textIn).join('')).toBe('(a+b)+≠c');
    expect(runs.filter(run => childAt(run, 'rPr', 'nor')).map(textIn)).toEqual([
      '(',
      ')',
      '+',
    ]);
  });

  test('a table of more columns than Word allows goes on in another', async () => {
    const { body } = await wordBody(`${'|x'.repeat(70)}|\n${'|-'.repeat(70)}|`);
    expect(descendants(body, 'tr').map(row => textIn(row).length)).toEqual([
      63, 7,
    ]);
  });

  test('any note gives well-formed parts that hold all its words and point at nothing missing', async () => {
    const ws = await workspaceOf({
      'A.md': '![](p.png)',
      'p.png': pngOf(4, 3),
    });
    const { id } = await noteTitled(ws, 'A');
    const piece = fc.constantFrom(
      ...'@ ;\n;\n\n;- ;  - [ ] ;1. ;> ;> [!tip] ;## ;**;`;==;\n```\n;\n|@|@|\n|-|-|\n;[^a];\n[^a]: ;^[@];![](p.png);[@](https://example.com/a b&c);[@](https://example.com/%);<table>;<tr>;<td rowspan=2>;<th colspan=2>;</table>;<ul>;<li>;<p>;<b>;<details>;<hr>; $x^2$ ;\u0007;א '.split(
        ';',
      ),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 16 }), async pieces => {
        await saveNote(ws, id, () => pieces.join('').replaceAll('@', 'word'));
        const parts = filesOfDocx(await exported(ws, 'A', 'docx'));
        const [body, footnotes] = ['document', 'footnotes'].map(name => {
          for (const [, used] of parts[`word/${name}.xml`].matchAll(
            / r:\w+="(\w+)"/g,
          )) {
            expect(parts[`word/_rels/${name}.xml.rels`]).toContain(
              `Id="${used}"`,
            );
          }
          return parseXml(parts[`word/${name}.xml`]);
        });
        for (const cell of descendants(body, 'tc'))
          expect(cell.children.at(-1)?.name).toBe('p');
        expect(descendants(footnotes, 'footnoteReference')).toEqual([]);
        expect(descendants(body, 'footnoteReference')).toHaveLength(
          footnotes.children.length - 2,
        );
        const html = String(await exported(ws, 'A', 'html'))
          .split('<main')[1]
          .replace(/<[^>]*>/g, '');
        expect((textIn(body) + textIn(footnotes)).match(/word/g)).toEqual(
          html.match(/word/g),
        );
      }),
      { seed: 3, numRuns: 150 },
    );
  });
});

test.each(['html', 'docx'] as const)(
  'a cancelled %s export leaves no file',
  async format => {
    const ws = await workspaceOf({ 'A.md': 'Text' });
    const path = scratchPath();
    const document = await readDocument(ws, await noteTitled(ws, 'A'));
    const cancel = () => {
      throw new Error('Cancelled');
    };
    await expect(
      exportDocument(
        document,
        format,
        designOf(),
        await createFileAt(path),
        cancel,
      ),
    ).rejects.toThrow('Cancelled');
    expect(existsSync(path)).toBe(false);
  },
);

test('notes whose names differ only by extension, or leave no room for another, each get a file', async () => {
  const folder = scratchPath();
  await exportEveryNote(
    await workspaceOf({
      'A.md': '',
      'a.txt': '',
      [`${'书'.repeat(84)}.md`]: '',
    }),
    'html',
    path => createFileAt(`${folder}/${path}`),
    redrawWithSharp,
  );
  expect(readdirSync(folder)).toEqual([
    'A.html',
    'a (2).html',
    `${'书'.repeat(63)}.html`,
  ]);
});

test('a paragraph runs the way of most of its words, whichever comes first', async () => {
  const text = 'Quipu שומר הערות\n\nHello is שלום there\n\n- PDF הוא קובץ';
  const html = String(
    await exported(await workspaceOf({ 'A.md': text }), 'A', 'html'),
  );
  expect(html.match(/<(?:p|li) dir="\w+/g)).toEqual([
    '<p dir="rtl',
    '<p dir="auto',
  ]);
  expect(html).toContain('<ul dir="rtl"><li><p>PDF');
  const { body } = await wordBody(text);
  expect(
    descendants(body, 'p').map(one => !!childAt(one, 'pPr', 'bidi')),
  ).toEqual([false, true, false, true]);
});

test('the paper is Letter where that is sold, and otherwise A4', () => {
  const widths = ['en-US', 'es-MX', 'ca-ES', 'de'].map(
    locale => designOf('rose', 'chic', locale).paper.width,
  );
  expect(widths).toEqual([612, 612, 595.3, 595.3]);
});
