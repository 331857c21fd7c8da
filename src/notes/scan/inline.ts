import { decodeHTMLStrict } from 'entities/decode';
import { LIMITS } from '../limits';
import { matchAt } from '../splice';
import { tagAt } from '../syntax';
import type { Span } from '../types';
import { LinkScanner } from './links';
import type { BodyScan } from './types';

const SIGN = /[\\`[\]<#&*_|]|%%|~~|==|\$\$|:\/\//g;
const BACKTICKS = /`+/g;
const PUNCTUATION = /[!-/:-@[-`{-~\n]/;
const ENTITY = /&#?\w{1,32};/y;
const REST_OF_URL = /[^\s<>[\]`|"，。、]*/y;
const AUTOLINK = /<(?:[a-z][a-z\d+.-]{1,31}:|[\w.+-]{1,64}@)[^\s<>]*>/iy;
export const HTML_TAG =
  /<(\/?[a-z][a-z\d-]{0,40})(?:\s+[a-z_:@][\w.:-]*(?:\s{0,9}=\s{0,9}(?:"[^"<]*"|'[^'<]*'|[^\s"'=<>`]+))?){0,60}\s*\/?>/iy;
const BREAKING_TAG = /^\/?(?:br|p|div|li|t[dhr]|h\d|summary)$/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const CLOSERS = new Map([
  ['%%', /%%/g],
  ['<!--', /-->/g],
  ['code', /<\/code>/gi],
  ['pre', /<\/pre>/gi],
  ['script', /<\/script>/gi],
  ['style', /<\/style>/gi],
]);

const isBlank = (character: string) => character.trim() === '';

/** Reads the inside of paragraphs, headings and table rows. No character is looked at more than a few times. */
export class InlineScanner {
  /** Where reading stopped. Past the paragraph's end if a comment that began in it runs on. */
  end = 0;
  readonly links: LinkScanner;
  private readonly body: string;
  private readonly scan: BodyScan;
  private readonly neverClosed = new Set<string>();
  private text = '';
  private offset = 0;
  private lastBackticks: Map<number, number> | null = null;
  private openMarks: Record<string, Span[] | undefined> | null = null;

  constructor(body: string, scan: BodyScan) {
    this.body = body;
    this.scan = scan;
    this.links = new LinkScanner(body, scan);
  }

  /** `text` is the part of the body that starts at `offset`. */
  read(text: string, offset: number, isTableRow: boolean): void {
    this.text = text;
    this.offset = offset;
    this.lastBackticks = null;
    this.openMarks = null;
    this.links.begin(text, offset);
    let at = 0;
    for (let sign; (sign = matchAt(SIGN, text, at));) {
      if (sign[0] === '|' && isTableRow) {
        this.cut(sign.index, sign.index + 1, ' ');
      }
      at = this.readSign(sign[0], sign.index);
    }
    this.end = offset + Math.max(at, text.length);
  }

  private readSign(sign: string, at: number): number {
    switch (sign) {
      case '[':
        return this.links.open(at);
      case ']':
        return this.links.close(at);
      case '#':
        return this.tag(at);
      case '`':
        return this.codeSpan(at);
      case '<':
        return this.angle(at);
      case '%%':
        return this.comment(at, sign);
      case '://':
        return this.url(at);
      case '$$':
        return this.maths(at);
      case '&':
        return this.entity(at);
      case '|':
        return at + 1;
      case '\\':
        if (!PUNCTUATION.test(this.text.charAt(at + 1))) return at + 1;
        this.cut(at, at + 1);
        return at + 2;
      default:
        return this.emphasis(at);
    }
  }

  private span(from: number, to: number): Span {
    return { from: this.offset + from, to: this.offset + to };
  }

  private cut(from: number, to: number, insert = ''): void {
    const { offset } = this;
    this.scan.markup.push({ from: offset + from, to: offset + to, insert });
  }

  private tag(at: number): number {
    const use = tagAt(this.text, at);
    if (!use) return at + 1;
    const { offset } = this;
    this.scan.tags.push({
      from: offset + at,
      to: offset + use.to,
      tag: use.tag,
    });
    return use.to;
  }

  private entity(at: number): number {
    const entity = matchAt(ENTITY, this.text, at)?.[0];
    if (!entity) return at + 1;
    this.cut(at, at + entity.length, decodeHTMLStrict(entity));
    return at + entity.length;
  }

  private endOfRun(at: number): number {
    let end = at + 1;
    while (this.text[end] === this.text[at]) end++;
    return end;
  }

  private codeSpan(at: number): number {
    const { text } = this;
    const start = this.endOfRun(at);
    const length = start - at;
    // Knowing the last run of each length saves searching for a closing run that is not there.
    if (!this.lastBackticks) {
      this.lastBackticks = new Map();
      BACKTICKS.lastIndex = start;
      for (let run; (run = BACKTICKS.exec(text));) {
        this.lastBackticks.set(run[0].length, run.index);
      }
    }
    if ((this.lastBackticks.get(length) ?? -1) < start) return start;
    let close = text.indexOf('`', start);
    while (this.endOfRun(close) - close !== length) {
      close = text.indexOf('`', this.endOfRun(close));
    }
    this.cut(at, start);
    this.cut(close, close + length);
    this.scan.code.push(this.span(at, close + length));
    return close + length;
  }

  private maths(at: number): number {
    const startsLine = at === 0 || this.text[at - 1] === '\n';
    const close = startsLine ? this.text.indexOf('$$', at + 2) : -1;
    if (close < 0) return at + 2;
    this.scan.code.push(this.span(at, close + 2));
    return close + 2;
  }

  private url(at: number): number {
    const scheme = /[a-z]*$/i.exec(this.text.slice(Math.max(0, at - 12), at));
    if (!scheme?.[0]) return at + 3;
    let end = at + (matchAt(REST_OF_URL, this.text, at)?.[0].length ?? 0);
    while ('*_~=.,;!?)%'.includes(this.text[end - 1])) end--;
    this.scan.addresses.push(this.span(at - scheme[0].length, end));
    return end;
  }

  /** The next closer of a comment or an element anywhere in the body, relative to this paragraph. */
  private closerOf(opener: string, from: number): Span | null {
    const pattern = CLOSERS.get(opener);
    if (!pattern || this.neverClosed.has(opener)) return null;
    const closer = matchAt(pattern, this.body, this.offset + from);
    if (!closer) {
      this.neverClosed.add(opener);
      return null;
    }
    const start = closer.index - this.offset;
    return { from: start, to: start + closer[0].length };
  }

  private comment(at: number, opener: string): number {
    const start = at + opener.length;
    const closer = this.closerOf(opener, start);
    if (!closer) return start;
    const words = this.span(start, closer.from);
    this.scan.comments.push(this.span(at, closer.to));
    this.scan.hidden.push(this.body.slice(words.from, words.to));
    this.cut(at, closer.to);
    return closer.to;
  }

  private angle(at: number): number {
    const { text } = this;
    if (text.startsWith('<!--', at)) return this.comment(at, '<!--');
    const autolink = matchAt(AUTOLINK, text, at);
    if (autolink) {
      const end = at + autolink[0].length;
      this.cut(at, at + 1);
      this.cut(end - 1, end);
      this.scan.addresses.push(this.span(at, end));
      return end;
    }
    const tag = matchAt(HTML_TAG, text, at);
    if (!tag) return at + 1;
    const end = at + tag[0].length;
    const name = tag[1].toLowerCase();
    this.cut(at, end, BREAKING_TAG.test(name) ? ' ' : '');
    // What looks like a tag may be words, as in List<String>.
    this.scan.hidden.push(tag[0]);
    this.links.element(name, tag[0], at);
    const closer = this.closerOf(name, end);
    if (!closer) return end;
    const isShown = name === 'code' || name === 'pre';
    this.cut(isShown ? closer.from : end, closer.to);
    this.scan.code.push(this.span(at, closer.to));
    return closer.to;
  }

  private emphasis(at: number): number {
    const { text } = this;
    const sign = text[at];
    const end = this.endOfRun(at);
    const before = text.charAt(at - 1);
    const after = text.charAt(end);
    const open = ((this.openMarks ??= {})[sign] ??= []);
    const closes =
      !isBlank(before) && (sign !== '_' || !WORD_CHARACTER.test(after));
    let from = at;
    while (closes && from < end && open.length) {
      const opener = open[open.length - 1];
      const length = Math.min(opener.to - opener.from, end - from);
      this.cut(opener.to - length, opener.to);
      this.cut(from, from + length);
      this.scan.emphasis.push({
        opening: this.span(opener.to - length, opener.to),
        closing: this.span(from, from + length),
      });
      opener.to -= length;
      from += length;
      if (opener.to === opener.from) open.pop();
    }
    const opens =
      !isBlank(after) && (sign !== '_' || !WORD_CHARACTER.test(before));
    if (opens && from < end && open.push({ from, to: end }) > LIMITS.nesting) {
      open.shift();
    }
    return end;
  }
}
