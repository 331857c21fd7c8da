import { decodeXML } from 'entities/decode';
import words from '../../../locales/en/export';
import { fileNameOf } from '../../../notes/paths';
import type { Palette } from '../../../theme/palette';
import { escapeMarkup, tag, writable } from '../../escape';
import { colourCode } from '../../highlight';
import { CODE_COLORS } from '../../styles';
import { HAS_RTL, RTL } from '../../tree/direction';
import type { CodePart, ElementPart, MediaPart, Part } from '../../tree/parts';
import { equationXml } from './equations';
import { ink, setting, wrapped, type Relationships } from './ooxml';
import { drawingXml, type Picture } from './pictures';
import { BOLD, fontSize } from './styles';

export interface Font {
  style?: string;
  bold?: boolean;
  italic?: boolean;
  strike?: boolean;
  underline?: boolean;
  marked?: boolean;
  shift?: 'superscript' | 'subscript';
  color?: string;
  points?: number;
  linked?: boolean;
  /** The width left for a picture, in twips. */
  room: number;
}

/** What the body and the footnotes of one document share. */
export interface Shared {
  colors: Palette;
  /** Of the text on a page, in twips. */
  height: number;
  pictureOf: (part: MediaPart) => Picture | undefined;
  /** A number for a drawing or a bookmark: a new one, or the same for the same key. */
  idOf: (key?: string) => number;
  /** The footnotes that have their one real mark. Any further mark is a cross-reference. */
  placed: Set<string>;
}

const FONTS: Partial<Record<string, Partial<Font>>> = {
  strong: { bold: true },
  em: { italic: true },
  cite: { italic: true },
  del: { strike: true },
  u: { underline: true },
  mark: { marked: true },
  sup: { shift: 'superscript' },
  sub: { shift: 'subscript' },
  code: { style: 'VerbatimChar' },
  kbd: { style: 'VerbatimChar' },
};

const SHAPED = '\\u0900-\\u109f\\u1780-\\u17ff';
// Word orders and shapes these scripts only in runs that say so. The spaces and signs among their words belong to them.
const COMPLEX_RUN = new RegExp(
  `([${RTL}](?:[${RTL}]|[^\\p{L}\\n]{1,40}(?=[${RTL}]|$))*|[${SHAPED}](?:[${SHAPED}]|\\u200c|\\u200d)*)`,
  'u',
);
const HAS_COMPLEX = new RegExp(`[${RTL}]|[${SHAPED}]`);

/** A program chooses a font for these scripts by the run's language. With the wrong one, LibreOffice draws nothing. */
const LANGUAGES = Object.entries({
  'he-IL': /[\u0590-\u05ff]/,
  'ar-SA': /[\u0600-\u06ff]/,
  'hi-IN': /[\u0904-\u097f]/,
  'bn-IN': /[\u0980-\u09ff]/,
  'pa-IN': /[\u0a00-\u0a7f]/,
  'gu-IN': /[\u0a80-\u0aff]/,
  'ta-IN': /[\u0b80-\u0bff]/,
  'te-IN': /[\u0c05-\u0c7f]/,
  'kn-IN': /[\u0c80-\u0cff]/,
  'ml-IN': /[\u0d05-\u0d7f]/,
  'si-LK': /[\u0d80-\u0dff]/,
  'th-TH': /[\u0e00-\u0e7f]/,
  'lo-LA': /[\u0e80-\u0eff]/,
  'my-MM': /[\u1000-\u109f]/,
  'km-KH': /[\u1780-\u17ff]/,
});

function run(inner: string, font: Partial<Font>, script = ''): string {
  const look =
    (font.style ? setting('rStyle', font.style) : '') +
    (font.bold ? BOLD : '') +
    (font.italic ? '<w:i/><w:iCs/>' : '') +
    (font.strike ? '<w:strike/>' : '') +
    (font.color ? ink(font.color) : '') +
    (font.points ? fontSize(font.points) : '') +
    (font.marked ? setting('highlight', 'yellow') : '') +
    (font.underline ? setting('u', 'single') : '') +
    (font.shift ? setting('vertAlign', font.shift) : '');
  return `<w:r>${wrapped('rPr', look + script)}${inner}</w:r>`;
}

const OPEN_TEXT = '<w:t xml:space="preserve">';

const textXml = (text: string) =>
  `${OPEN_TEXT}${escapeMarkup(text).replace(
    /\t|\r?\n|\r/g,
    sign => `</w:t><w:${sign === '\t' ? 'tab' : 'br'}/>${OPEN_TEXT}`,
  )}</w:t>`;

function scriptOf(text: string): string {
  const language = LANGUAGES.find(([, letters]) => letters.test(text))?.[0];
  return (
    (HAS_RTL.test(text) ? '<w:rtl/>' : '<w:cs/>') +
    (language ? `<w:lang w:bidi="${language}"/>` : '')
  );
}

function textRuns(text: string, font: Partial<Font>): string {
  if (!HAS_COMPLEX.test(text)) return text && run(textXml(text), font);
  const pieces = text.split(COMPLEX_RUN).map((piece, index) => {
    return piece && run(textXml(piece), font, index % 2 ? scriptOf(piece) : '');
  });
  return pieces.join('');
}

export const checkboxXml = (checked: boolean) =>
  `<w:sdt><w:sdtPr><w14:checkbox><w14:checked w14:val="${Number(checked)}"/>` +
  '<w14:checkedState w14:val="2612" w14:font="MS Gothic"/><w14:uncheckedState w14:val="2610" w14:font="MS Gothic"/>' +
  `</w14:checkbox></w:sdtPr><w:sdtContent>${textRuns(checked ? '☒' : '☐', {})}</w:sdtContent></w:sdt>` +
  run('<w:tab/>', {});

export const FOOTNOTE_NUMBER =
  run('<w:footnoteRef/>', { style: 'FootnoteReference' }) + textRuns(' ', {});

/** Writes what stands inside a paragraph. */
export class RunWriter {
  private readonly shared: Shared;
  private readonly relationships: Relationships;

  constructor(shared: Shared, relationships: Relationships) {
    this.shared = shared;
    this.relationships = relationships;
  }

  runs(parts: Part[], font: Font): string {
    let xml = '';
    for (const part of parts) xml += this.part(part, font);
    return xml;
  }

  bookmark(key: string, inner: string): string {
    const id = this.shared.idOf();
    return `<w:bookmarkStart w:id="${id}" w:name="${this.nameOf(key)}"/>${inner}<w:bookmarkEnd w:id="${id}"/>`;
  }

  code({ text, language }: CodePart): string {
    const html = language && colourCode(writable(text), language);
    if (!html) return textRuns(text, {});
    const colors: (string | undefined)[] = [];
    let xml = '';
    for (const [piece] of html.matchAll(/<[^>]*>|[^<]+/g)) {
      if (piece === '</span>') {
        colors.pop();
      } else if (piece.startsWith('<')) {
        const kind = /hljs-([\w-]+)/.exec(piece)?.[1] ?? '';
        const role = CODE_COLORS.find(([, kinds]) => kinds.includes(kind))?.[0];
        colors.push(role ? this.shared.colors[role] : colors.at(-1));
      } else {
        xml += textRuns(decodeXML(piece), { color: colors.at(-1) });
      }
    }
    return xml;
  }

  /** A bookmark's name may have only 40 letters and digits, and one that starts with `_` is hidden. */
  private nameOf(key: string) {
    return `_Ref${this.shared.idOf(key)}`;
  }

  private part(part: Part, font: Font): string {
    if (typeof part === 'string') return textRuns(part, font);
    switch (part.kind) {
      case 'element':
        return this.element(part, font);
      case 'link':
        return part.jump
          ? this.hyperlink(
              { 'w:anchor': this.nameOf(part.jump) },
              part.children,
              font,
            )
          : this.runs(part.children, { ...font, style: 'NoteLink' });
      case 'tag':
        return textRuns(part.text, { ...font, style: 'Tag' });
      case 'media':
        return this.media(part, font);
      case 'math':
      case 'code':
        return (
          (part.kind === 'math' && equationXml(part)) ||
          textRuns(part.text, { ...font, style: 'VerbatimChar' })
        );
      case 'footnote': {
        const key = `footnote:${part.number}`;
        const raised = { style: 'FootnoteReference' };
        const repeated = this.shared.placed.has(key);
        this.shared.placed.add(key);
        return repeated
          ? `<w:fldSimple w:instr="NOTEREF ${this.nameOf(key)} \\f \\h">${textRuns(`${part.number}`, raised)}</w:fldSimple>`
          : this.bookmark(
              key,
              run(`<w:footnoteReference w:id="${part.number}"/>`, raised),
            );
      }
      case 'callout':
        return this.runs([...part.title, '\n', ...part.children], font);
      case 'embed':
        return this.runs(part.children, font);
    }
  }

  private element(
    { tag: name, attributes, children }: ElementPart,
    font: Font,
  ) {
    if (name === 'br') return run('<w:br/>', font);
    if (attributes?.href) return this.webLink(attributes.href, children, font);
    const own = FONTS[name];
    // A run has only one style, so code in a link takes the link's look by itself.
    const asLink =
      font.linked && own?.style
        ? { color: this.shared.colors.accent, underline: true }
        : {};
    return this.runs(children, { ...font, ...own, ...asLink });
  }

  private hyperlink(target: Record<string, string>, parts: Part[], font: Font) {
    const inner = this.runs(parts, {
      ...font,
      style: 'Hyperlink',
      linked: true,
    });
    return font.linked ? inner : tag('w:hyperlink', target, inner);
  }

  private webLink(href: string, parts: Part[], font: Font): string {
    // Word calls a document damaged if an address in it is not a valid URI.
    const address = writable(href).replace(
      /[\s"<>\\^`{|}]|%(?![\da-f]{2})/gi,
      encodeURIComponent,
    );
    return this.hyperlink(
      { 'r:id': this.relationships.add('hyperlink', address) },
      parts,
      font,
    );
  }

  private media(part: MediaPart, font: Font): string {
    const { type, place, to, alt } = part;
    const picture = this.shared.pictureOf(part);
    if (picture) {
      // Some room is left for a heading, which keeps with the picture under it.
      const room = { width: font.room, height: this.shared.height * 0.85 };
      const relationship = this.relationships.add('image', picture.path);
      const ids = { drawing: this.shared.idOf(), relationship };
      return run(drawingXml(picture, part, room, ids), {});
    }
    if (place === 'remote')
      return this.webLink(to.target, [alt || to.target], font);
    const name = alt || (place === 'inline' ? '' : fileNameOf(to.target));
    const state = type === 'image' ? `: ${words.inDocument.missingFile}` : '';
    return textRuns(`[${name}${state}]`, {
      ...font,
      color: this.shared.colors.muted,
    });
  }
}
