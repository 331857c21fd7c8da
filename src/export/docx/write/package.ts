import JSZip from 'jszip';
import { encodeText } from '../../../notes/encoding';
import type { DocumentDesign } from '../../design';
import type { NoteDocument, Sink } from '../../document';
import { escapeMarkup, tag } from '../../escape';
import {
  element,
  visitParts,
  type NoteTree,
  type Part,
} from '../../tree/parts';
import { BlockWriter } from './blocks';
import { Numbering } from './numbering';
import { Relationships, SCHEMAS, setting, twips, wrapped } from './ooxml';
import { readPictures } from './pictures';
import { FOOTNOTE_NUMBER, type Shared } from './runs';
import { FONT_TABLE, stylesXml } from './styles';

const WORD_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml';
const NAMESPACES = {
  'xmlns:w': `${SCHEMAS}/wordprocessingml/2006/main`,
  'xmlns:r': `${SCHEMAS}/officeDocument/2006/relationships`,
  'xmlns:m': `${SCHEMAS}/officeDocument/2006/math`,
  'xmlns:wp': `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
  'xmlns:a': `${SCHEMAS}/drawingml/2006/main`,
  'xmlns:pic': `${SCHEMAS}/drawingml/2006/picture`,
  'xmlns:mc': `${SCHEMAS}/markup-compatibility/2006`,
  'xmlns:w14': 'http://schemas.microsoft.com/office/word/2010/wordml',
  'mc:Ignorable': 'w14',
};
const SEPARATORS = ['separator', 'continuationSeparator'].map(
  (type, index) =>
    `<w:footnote w:type="${type}" w:id="${index - 1}"><w:p><w:r><w:${type}/></w:r></w:p></w:footnote>`,
);
const SETTINGS =
  '<w:footnotePr><w:footnote w:id="-1"/><w:footnote w:id="0"/></w:footnotePr>' +
  '<w:compat><w:compatSetting w:name="compatibilityMode" w:uri="http://schemas.microsoft.com/office/word" w:val="15"/></w:compat>';
const PAGE_NUMBER = `<w:p><w:pPr>${setting('pStyle', 'Footer')}</w:pPr><w:fldSimple w:instr="PAGE"><w:r><w:t>1</w:t></w:r></w:fldSimple></w:p>`;

/** Word shows a footnote only where the body refers to it, so the marks of any others go at the end. */
function withEveryMark({ parts, footnotes }: NoteTree): Part[] {
  const unmarked = new Map(
    footnotes.map((content, index) => [content, index + 1]),
  );
  visitParts(
    parts,
    part => part.kind === 'footnote' && unmarked.delete(part.content),
  );
  const marks = [...unmarked].flatMap<Part>(([content, number]) => [
    { kind: 'footnote', content, number },
    ' ',
  ]);
  return marks.length > 0 ? [...parts, element('p', marks)] : parts;
}

class Package {
  readonly zip = new JSZip();
  private types =
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
    '<Default Extension="xml" ContentType="application/xml"/>';

  constructor() {
    // Programs that tell a file's kind by its first bytes look for this entry first.
    this.add('[Content_Types].xml', '');
  }

  add(path: string, content: string | Uint8Array, type?: string) {
    const isXml = typeof content === 'string';
    this.zip.file(
      path,
      isXml
        ? encodeText(
            `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${content}`,
          )
        : content,
      {
        compression: isXml ? 'DEFLATE' : 'STORE',
        compressionOptions: { level: 3 },
        createFolders: false,
      },
    );
    if (type)
      this.types += tag('Override', {
        PartName: `/${path}`,
        ContentType: type,
      });
  }

  pour(sink: Sink<Uint8Array>): Promise<void> {
    const xmlns = `${SCHEMAS}/package/2006/content-types`;
    this.add('[Content_Types].xml', tag('Types', { xmlns }, this.types));
    return new Promise((resolve, reject) => {
      const stream = this.zip.generateInternalStream({ type: 'uint8array' });
      // A few pieces may still come after a pause.
      let written = Promise.resolve();
      stream.on('data', (piece, { percent }) => {
        stream.pause();
        written = written.then(() => sink(piece, percent / 100));
        written.then(() => stream.resume(), reject);
      });
      stream.on('error', reject);
      stream.on('end', () => resolve(written));
      stream.resume();
    });
  }
}

/** Writes a note as a Word document. */
export async function writeDocx(
  document: NoteDocument,
  { light: colors, paper }: DocumentDesign,
  sink: Sink<Uint8Array>,
): Promise<void> {
  const [width, height, margin] = [paper.width, paper.height, paper.margin].map(
    twips,
  );
  const pictures = await readPictures(document);
  const ids = new Map<string | number, number>();
  const shared: Shared = {
    colors,
    height: height - 2 * margin,
    pictureOf: pictures.find,
    placed: new Set(),
    idOf: key =>
      ids.get(key ?? -1) ?? ids.set(key ?? ids.size, ids.size + 1).size,
  };
  const numbering = new Numbering();
  const [top, inBody, inFootnotes] = [1, 2, 3].map(() => new Relationships());
  const frame = { width: width - 2 * margin, indent: 0, depth: 0 };

  const body = new BlockWriter(shared, numbering, inBody).flow(
    withEveryMark(document.tree),
    frame,
  );
  const footnoteWriter = new BlockWriter(shared, numbering, inFootnotes);
  const footnotes = document.tree.footnotes.map((content, index) =>
    tag(
      'w:footnote',
      { 'w:id': index + 1 },
      footnoteWriter.flow(
        content,
        { ...frame, style: 'FootnoteText' },
        { runs: FOOTNOTE_NUMBER },
      ),
    ),
  );

  const files = new Package();
  top.add('officeDocument', 'word/document.xml');
  top.add('metadata/core-properties', 'docProps/core.xml');
  files.add('_rels/.rels', top.toXml());

  const addPart = (name: string, root: string, inner: string) => {
    files.add(
      `word/${name}.xml`,
      tag(`w:${root}`, NAMESPACES, inner),
      `${WORD_TYPE}.${name}+xml`,
    );
    return inBody.add(name, `${name}.xml`);
  };
  addPart('styles', 'styles', stylesXml(colors));
  addPart('numbering', 'numbering', numbering.toXml());
  addPart('settings', 'settings', SETTINGS);
  addPart('fontTable', 'fonts', FONT_TABLE);
  addPart('footnotes', 'footnotes', [...SEPARATORS, ...footnotes].join(''));
  const page =
    `<w:footerReference w:type="default" r:id="${addPart('footer', 'ftr', PAGE_NUMBER)}"/>` +
    `<w:pgSz w:w="${width}" w:h="${height}"/>` +
    `<w:pgMar w:top="${margin}" w:right="${margin}" w:bottom="${margin}" w:left="${margin}" w:header="560" w:footer="560" w:gutter="0"/>`;
  files.add(
    'word/document.xml',
    tag(
      'w:document',
      NAMESPACES,
      wrapped('body', body + wrapped('sectPr', page)),
    ),
    `${WORD_TYPE}.document.main+xml`,
  );
  files.add('word/_rels/document.xml.rels', inBody.toXml());
  files.add('word/_rels/footnotes.xml.rels', inFootnotes.toXml());
  for (const { path, bytes, mime } of pictures.all)
    files.add(`word/${path}`, bytes, mime);
  files.add(
    'docProps/core.xml',
    `<cp:coreProperties xmlns:cp="${SCHEMAS}/package/2006/metadata/core-properties" xmlns:dc="http://purl.org/dc/elements/1.1/">` +
      `<dc:title>${escapeMarkup(document.title)}</dc:title></cp:coreProperties>`,
    'application/vnd.openxmlformats-package.core-properties+xml',
  );
  await files.pour(sink);
}
