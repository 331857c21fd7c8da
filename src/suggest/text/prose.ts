import { scanNote } from '../../notes/parse';
import { bodyOf } from '../../notes/parts';
import { scanText } from '../../notes/scan/blocks';
import type { BodyScan } from '../../notes/scan/types';
import {
  byPosition,
  overlapTest,
  splice,
  wholeCharacter,
} from '../../notes/splice';
import type { NoteText, Span, TextEdit } from '../../notes/types';
import { languageOf, smallWord, type Language } from './languages';
import { READ_LENGTH } from './terms';

/** In a passage's text, these stand around what the writer set off: bold, italic, code or a link. */
export const MARK_START = '\ue000';
export const MARK_END = '\ue001';
const KINDS = {
  '\ue002': 'top',
  '\ue003': 'heading',
  '\ue004': 'item',
  '\ue005': 'code',
} as const;
const [TOP, HEADING, ITEM, CODE] = Object.keys(KINDS);
const SIGNS = /[\ue000-\ue005]/g;

const BULLET = /^[\s>]{0,40}(?:[-*+•]|\d{1,3}[.)])\s/;
const WIKI_LINK = /!?\[\[(?:[^[\]|\n]{0,400}\|)?([^[\]\n]{1,400})\]\]/g;
// A shorter line was ended by the writer, not by wrapping, unless its sentence plainly goes on.
const WRAPPED_LENGTH = 55;
const GOES_ON = /^[(\ue000]?\p{Ll}/u;
const CODE_LANGUAGE = /^[\s>]{0,40}[`~]{3,20} ?([\w+#-]{1,20})/;

export interface Passage {
  /** `top` is a heading of the first level. */
  kind: 'top' | 'heading' | 'item' | 'paragraph';
  text: string;
}

/** The start of a note, read as writing. */
export interface Prose {
  language: Language;
  /** All its words, code too, without markup. */
  text: string;
  /** Its headings, list items and paragraphs, each on one line. Code and tables are left out. */
  passages: Passage[];
  /** What its code blocks say they are written in. */
  codeLanguages: string;
}

export const unmarked = (text: string) => text.replace(SIGNS, '');

export const isHeading = ({ kind }: Passage) =>
  kind === 'top' || kind === 'heading';

const sign = (at: number, insert: string): TextEdit => ({
  from: at,
  to: at,
  insert,
});

function opening(note: NoteText): { body: string; scan: BodyScan } {
  if (note.format === 'rich') return scanNote(note);
  const whole = bodyOf(note);
  const body = whole.slice(0, wholeCharacter(whole, READ_LENGTH));
  return { body, scan: scanText(body, note.format) };
}

function signsFor(body: string, scan: BodyScan): TextEdit[] {
  const isBlock = ({ from, to }: Span) => body.slice(from, to).includes('\n');
  const inBlock = overlapTest(scan.code.filter(isBlock));
  const inTop = overlapTest(scan.headings.filter(({ level }) => level === 1));
  const inHeading = overlapTest(scan.headings);
  const signs: TextEdit[] = [];
  let from = 0;
  for (const text of body.slice(0, READ_LENGTH).split('\n')) {
    const line = { from, to: from + text.length };
    if (inBlock(line) || text[0] === '|') signs.push(sign(from, CODE));
    else if (inHeading(line))
      signs.push(sign(from, inTop(line) ? TOP : HEADING));
    else if (BULLET.test(text)) signs.push(sign(from, ITEM));
    from = line.to + 1;
  }
  const marked = [
    ...scan.emphasis.map(pair => ({
      from: pair.opening.from,
      to: pair.closing.to,
    })),
    ...scan.references,
    ...scan.code.filter(span => !isBlock(span)),
  ];
  return signs.concat(
    marked.flatMap(span => [
      sign(span.from, MARK_START),
      sign(span.to, MARK_END),
    ]),
  );
}

function goesOn(before: string, line: string, language: Language): boolean {
  if (before.length >= WRAPPED_LENGTH) return true;
  const words = before.split(' ');
  const last = smallWord(words[words.length - 1], language) ?? 'other';
  return last !== 'other' || (words.length > 3 && GOES_ON.test(line));
}

function passagesOf(signed: string, language: Language): Passage[] {
  const passages: Passage[] = [];
  let before = '';
  for (const line of signed.split('\n')) {
    const kind =
      line[0] in KINDS ? KINDS[line[0] as keyof typeof KINDS] : 'paragraph';
    const text = (kind === 'paragraph' ? line : line.slice(1))
      .replace(BULLET, '')
      .trim();
    if (kind === 'code' || !text) {
      before = '';
      continue;
    }
    if (kind === 'paragraph' && goesOn(before, text, language))
      passages[passages.length - 1].text += ` ${text}`;
    else passages.push({ kind, text });
    before = isHeading(passages[passages.length - 1]) ? '' : text;
  }
  return passages;
}

export function readProse(note: NoteText): Prose {
  const { body, scan } = opening(note);
  const edits = signsFor(body, scan).concat(
    note.format === 'markdown' ? scan.markup : [],
  );
  const signed = splice(body.replace(SIGNS, ' '), edits.sort(byPosition))
    .slice(0, READ_LENGTH)
    .replace(WIKI_LINK, '$1')
    .normalize('NFC');
  const text = unmarked(signed);
  const language = languageOf(text);
  return {
    language,
    text,
    passages: passagesOf(signed, language),
    codeLanguages: scan.code
      .map(({ from }) => CODE_LANGUAGE.exec(body.slice(from, from + 80))?.[1])
      .join(' '),
  };
}
