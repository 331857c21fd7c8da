import { strFromU8, unzipSync, zipSync } from 'fflate';
import { crc32, deflateSync } from 'node:zlib';
import { sourceFile, type FileTree } from '../../__tests__/support/sourceFiles';
import { blocksOf } from '../../src/notes/rich/file';
import { blocksToMarkdown } from '../../src/notes/rich/toMarkdown';

/** A picture of one colour. */
export function pngOf(width: number, height: number): Buffer {
  const number = (value: number) =>
    Buffer.from(new Uint32Array([value]).buffer).swap32();
  const chunk = (type: string, ...data: Buffer[]) => {
    const body = Buffer.concat([Buffer.from(type), ...data]);
    return Buffer.concat([number(body.length - 4), body, number(crc32(body))]);
  };
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    chunk('IHDR', number(width), number(height), Buffer.of(8, 3, 0, 0, 0)),
    chunk('PLTE', Buffer.of(30, 110, 140)),
    chunk('IDAT', deflateSync(Buffer.alloc((width + 1) * height))),
    chunk('IEND'),
  ]);
}

export const SCRIPTS = ['中文笔记', 'ภาษาไทย', 'مرحبا', 'שלום', '🎉'];

const months =
  'January February March April May June July August September October November LASTCELL'.split(
    ' ',
  );

/** All that is wider or taller than a page. It shows tall.png. */
export const OVERSIZED = [
  `|${months.map((_, at) => `Month ${at}`).join('|')}|\n${'|-'.repeat(12)}|\n|${months.join('|')}|`,
  `\`\`\`\n${'unbroken'.repeat(40)} LASTWORD\n\`\`\``,
  '![Tall](tall.png)',
].join('\n\n');

/** The text of each file in a ZIP. */
export const filesOfDocx = (docx: Uint8Array) =>
  Object.fromEntries(
    Object.entries(unzipSync(docx)).map(([path, bytes]) => [
      path,
      strFromU8(bytes),
    ]),
  );

/**
 * A Word document with this body. `parts` holds the inside of other parts, such as `styles`; `targets` what the
 * body's relationship ids stand for; and `files` further files of the folder "word".
 */
export function docxOf(
  body: string,
  {
    parts = {},
    targets = {},
    files = {},
  }: {
    parts?: Record<string, string>;
    targets?: Record<string, string>;
    files?: Record<string, Uint8Array>;
  } = {},
): Uint8Array {
  const xml = (root: string, inner: string) =>
    Buffer.from(
      `<?xml version="1.0" encoding="UTF-8"?>\r\n<${root}>${inner}</${root}>`,
    );
  const pointers = (all: Record<string, string>) =>
    xml(
      'Relationships',
      Object.entries(all)
        .map(
          ([id, to]) =>
            `<Relationship Id="${id}" Type="relationships/${id}" Target="${to}"${to.includes(':') ? ' TargetMode="External"' : ''}/>`,
        )
        .join(''),
    );
  const names = Object.keys(parts);
  return zipSync({
    '_rels/.rels': pointers({ officeDocument: '/word/document.xml' }),
    word: {
      'document.xml': xml('w:document', `<w:body>${body}</w:body>`),
      '_rels/document.xml.rels': pointers({
        ...targets,
        ...Object.fromEntries(names.map(name => [name, `${name}.xml`])),
      }),
      ...Object.fromEntries(
        names.map(name => [`${name}.xml`, xml(`w:${name}`, parts[name])]),
      ),
      ...files,
    },
  });
}

export const pickedFiles = (files: FileTree) =>
  Object.entries(files).map(file => sourceFile(...file));

/** A rich note in a form that is short to compare. */
export const asMarkdown = (note: { text: string }) =>
  blocksToMarkdown(blocksOf(note.text)).trim();
