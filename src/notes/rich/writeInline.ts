import { lexMarkdown } from '../markdownTokens';
import { encodePath } from '../paths';
import { merged } from '../splice';
import { scanInline } from '../syntax';
import type { Span } from '../types';
import type { Loss } from './losses';
import { isMedia, textAttr } from './nodes';
import { readInline, WORD_JOINER } from './readInline';
import type { RichMark, RichNode } from './types';

/**
 * `usual` is Markdown as people write it. It cannot say everything: `**"so"**far` is not bold. `exact` can, with
 * HTML tags and more backslashes. `plain` leaves out styles and escapes.
 */
type Spelling = 'usual' | 'exact' | 'plain';

/** Text with its marks, each as a key that is equal for equal marks. */
interface Run {
  text: string;
  marks: string[];
  /** Markdown already. */
  isWritten?: boolean;
}

const STYLES = new Map([
  ['bold', { sign: '**', tag: 'strong' }],
  ['italic', { sign: '*', tag: 'em' }],
  ['strike', { sign: '~~', tag: 'del' }],
  ['highlight', { sign: '==', tag: 'mark' }],
  ['underline', { sign: '', tag: 'u' }],
]);

const USUAL_SIGNS =
  /[*`[\]]|\\(?![\p{L}\p{N} ])|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])|<(?=\S)|&(?=#?\w{1,32};)|~(?=~)|=(?==)|%(?=%)/gu;
const ALL_SIGNS = /[\\*`[\]_<&~=%$^@]|:(?=\/\/)|(?<=www)\./gi;
// Backslashes would spoil an address, a formula, a footnote's mark or a callout's.
const UNESCAPED =
  /\bhttps?:\/\/[^\s<]+|\$[^\s$][^$\n]{0,2000}\$|\[[!^][\w-]{1,40}\]/g;
const UNSAFE_IN_ADDRESS = /(\([\w%.,-]*\))|[\s()<>\\`"]/g;
// The time that marked takes grows with the square of the marks in a paragraph.
const MOST_MARKS = 400;
const BLOCK_START =
  /^(?:(?=#{1,6}(?:\s|$)|>|[-+](?:\s|$)|[-=|:][-=|: \t]*$)|\d{1,9}(?=[.)](?:\s|$)))/gm;

function destination(owner: RichNode | RichMark, key: string): string {
  const address = textAttr(owner, key).replace(
    UNSAFE_IN_ADDRESS,
    (sign, pair?: string) => pair ?? encodePath(sign),
  );
  const title = textAttr(owner, 'title')
    .replace(/\s+/g, ' ')
    .replace(/["\\]/g, '\\$&');
  return title ? `(${address} "${title}")` : `(${address})`;
}

export const writeMedia = (node: RichNode) =>
  `![${textAttr(node, 'alt').replace(/\s+/g, ' ').replace(USUAL_SIGNS, '\\$&')}]${destination(node, 'src')}`;

const isLink = (mark: string) => mark.startsWith('(');

function runsOf(nodes: readonly RichNode[], losses: Set<Loss>): Run[] {
  const runs: Run[] = [];
  const take = (node: RichNode) => {
    const text = node.type === 'hardBreak' ? '\n' : node.text;
    if (text === undefined) {
      if (isMedia(node))
        runs.push({ text: writeMedia(node), marks: [], isWritten: true });
      else losses.add('unknownBlocks');
      return node.content?.forEach(take);
    }
    const marks = (node.text === undefined ? [] : (node.marks ?? [])).flatMap(
      mark => {
        if (mark.type === 'link') return destination(mark, 'href');
        if (mark.type === 'code' || STYLES.has(mark.type)) return mark.type;
        losses.add('unknownBlocks');
        return [];
      },
    );
    marks.sort();
    const last = runs.at(-1);
    if (last && !last.isWritten && last.marks.join() === marks.join())
      last.text += text;
    else if (text) runs.push({ text, marks });
  };
  nodes.forEach(take);
  return runs;
}

function escaped(text: string, spelling: Spelling): string {
  const { links, tags } = scanInline(text);
  const kept: Span[] = [...links, ...tags];
  for (const found of spelling === 'usual' ? text.matchAll(UNESCAPED) : []) {
    kept.push({ from: found.index, to: found.index + found[0].length });
  }
  const signs = spelling === 'usual' ? USUAL_SIGNS : ALL_SIGNS;
  let at = 0;
  let written = '';
  for (const { from, to } of [
    ...merged(kept),
    { from: text.length, to: text.length },
  ]) {
    const words = text.slice(at, from);
    written += spelling === 'plain' ? words : words.replace(signs, '\\$&');
    written += text.slice(from, to);
    at = to;
  }
  return written.replace(new RegExp(`\\\\?([#[])${WORD_JOINER}`, 'g'), '\\$1');
}

/** More backticks than any run of them in the code, and at least `least`. */
export function fenceFor(code: string, least: number): string {
  const runs: string[] = code.match(/`+/g) ?? [];
  return '`'.repeat(
    runs.reduce((most, run) => Math.max(most, run.length + 1), least),
  );
}

function leaf({ text, marks, isWritten }: Run, spelling: Spelling): string {
  if (isWritten) return text;
  if (!marks.includes('code')) return escaped(text, spelling);
  const fence = fenceFor(text, 1);
  const pad = text.trim() && /^[` ]|[` ]$/.test(text) ? ' ' : '';
  return fence + pad + text + pad + fence;
}

function wrapped(inner: string, mark: string, spelling: Spelling): string {
  const style = STYLES.get(mark);
  if (!style) return `[${inner}]${mark}`;
  const words = inner.trim();
  if (!words || spelling === 'plain') return inner;
  const { sign, tag } = style;
  const start = inner.length - inner.trimStart().length;
  const styled =
    sign && spelling === 'usual'
      ? sign + words + sign
      : `<${tag}>${words}</${tag}>`;
  return inner.slice(0, start) + styled + inner.slice(start + words.length);
}

/** A link that shows its own address is written once: bare where it stands apart, and else in angle brackets. */
function webAddress(
  runs: Run[],
  start: number,
  mark: string,
  end: number,
  spelling: Spelling,
): string | null {
  const { text, marks } = runs[start];
  const isAddress =
    end === start + 1 &&
    marks.length === 1 &&
    mark === `(${text})` &&
    /^https?:/.test(text);
  if (!isAddress) return null;
  const before = start ? runs[start - 1].text.slice(-1) : ' ';
  const standsApart =
    /[\s(]/.test(before) && /^[.,;!?)]?(?:\s|$)/.test(runs.at(end)?.text ?? '');
  return spelling === 'plain' || (spelling === 'usual' && standsApart)
    ? text
    : `<${text}>`;
}

/** The mark that reaches furthest goes outermost. `open` are those that are written already. */
function spell(runs: Run[], spelling: Spelling, open = ['code']): string {
  const parts: string[] = [];
  for (let start = 0; start < runs.length;) {
    let outer = '';
    let end = start;
    for (const mark of runs[start].marks) {
      if (open.includes(mark)) continue;
      let reach = start;
      while (runs.at(reach)?.marks.includes(mark)) reach++;
      if (reach > end) [outer, end] = [mark, reach];
    }
    const part = outer
      ? (webAddress(runs, start, outer, end, spelling) ??
        wrapped(
          spell(runs.slice(start, end), spelling, [...open, outer]),
          outer,
          spelling,
        ))
      : leaf(runs[start], spelling);
    // After "!" a link would be a picture.
    if (part.startsWith('[') && parts.at(-1)?.endsWith('!')) {
      parts.push(`${parts.pop()?.slice(0, -1)}\\!`);
    }
    parts.push(part);
    start = Math.max(end, start + 1);
  }
  return parts.join('');
}

/** Keeps each line from being read as the start of a block, its indent from being dropped, and a blank one from ending the paragraph. */
const asLines = (markdown: string) =>
  markdown
    .trimEnd()
    .replace(BLOCK_START, '$&\\')
    .replace(/^[ \t]/gm, space => `&#${space.charCodeAt(0)};`)
    .replace(/^\n/gm, '\\\n');

/** What a reader sees, to compare by: the words and their marks, but for the links that bare addresses get. */
const appearance = (runs: Run[]) =>
  runs
    .map(({ text, marks }) => {
      const own = marks
        .filter(mark => !isLink(mark) || !mark.endsWith(`${text})`))
        .join();
      return own ? text.replace(/\S+/g, word => `${own}\0${word}\0`) : text;
    })
    .join('')
    .replace(/\s+/g, ' ')
    .trim();

function readsAs(markdown: string, runs: Run[]): boolean {
  const marks = markdown.match(/(?<![\\*_~])[*_~]/g)?.length ?? 0;
  if (marks > MOST_MARKS) return false;
  const [block, ...others] = lexMarkdown(markdown);
  if (block.type === 'footnote') return true;
  if (block.type !== 'paragraph' || others.length) return false;
  const ignored = new Set<Loss>();
  return (
    appearance(runsOf(readInline(block.tokens, ignored), ignored)) ===
    appearance(runs)
  );
}

export interface Writing {
  isPlain: boolean;
  /** In a heading or a table's cell. */
  isOneLine?: boolean;
  losses: Set<Loss>;
}

export const oneLine = (text: string, { isPlain }: Writing) =>
  text.replace(/^\\\n|\n/gm, isPlain ? ' ' : '<br>');

/** The text and breaks of one block as Markdown, or as plain text. */
export function writeInline(
  nodes: readonly RichNode[],
  writing: Writing,
): string {
  const runs = runsOf(nodes, writing.losses);
  const fitted = (text: string) =>
    writing.isOneLine ? oneLine(text, writing) : text;
  if (writing.isPlain) return fitted(spell(runs, 'plain'));
  const usual = fitted(asLines(spell(runs, 'usual')));
  const isSafe = !/[*_~=$[<&`\\]/.test(usual) || readsAs(usual, runs);
  return isSafe ? usual : fitted(asLines(spell(runs, 'exact')));
}
