// CommonMark's block structure, as far as it decides what is code, a heading or a task. A full parser gives no
// positions or takes ten times as long, and this runs on every save and for every imported file.
import { LIMITS } from '../limits';
import { byPosition, matchAt, shifted, splice } from '../splice';
import type { Span } from '../types';
import { takeBlockId } from './blockId';
import { HTML_TAG, InlineScanner } from './inline';
import { emptyScan, type BodyScan } from './types';

const FENCE = /`{3,}(?=[^`\n]*(?:\n|$))|~{3,}/y;
const HEADING = /#{1,6}(?=[ \t\n]|$)/y;
const LIST_MARK = /(?:[-+*]|\d{1,9}[.)])(?=[ \t\n]|$)/y;
const RULE = /(?:-[- \t]*|\*[* \t]*|_[_ \t]*)(?=\n|$)/y;
const UNDERLINE = /(?:=+|-{2,})[ \t]*(?=\n|$)/y;
const TABLE_RULE = /[-|:][-|: \t]*(?=\n|$)/y;
const TASK = /\[[ xX]\](?=[ \t\n]|$)/y;
const CALLOUT = /\[![\w-]{1,40}\][+-]?/y;
const FOOTNOTE = /\[\^[^\s[\]]{1,200}\]:/y;
const BLOCK_SIGNS = '>#`~-+*_0123456789';
/** In `containers`, where a list item has the width of its mark. */
const QUOTE = 0;

class BlockScanner {
  private readonly scan = emptyScan();
  private readonly body: string;
  private readonly codeIndent: number;
  private readonly inline: InlineScanner;
  private readonly containers: number[] = [];
  private paragraph: (Span & { lineStart: number }) | null = null;
  private previous: Span | null = null;
  private fence: { mark: string; span: Span } | null = null;
  private inTable = false;
  private lineStart = 0;
  private lineEnd = 0;
  private at = 0;
  private column = 0;
  /** The column at which the innermost container's content starts. */
  private margin = 0;

  constructor(body: string, codeIndent: number) {
    this.body = body;
    this.codeIndent = codeIndent;
    this.inline = new InlineScanner(body, this.scan);
  }

  run(): BodyScan {
    const { body, scan } = this;
    for (let start = 0; start < body.length; start = this.lineEnd + 1) {
      // Further empty lines change nothing.
      while (body[start] === '\n' && body[start + 1] === '\n') start++;
      this.startLine(start);
      this.readLine();
    }
    while (this.paragraph) this.endParagraph();
    this.inline.links.finish();
    scan.markup.sort(byPosition);
    scan.references.sort(byPosition);
    return scan;
  }

  private startLine(start: number): void {
    const end = this.body.indexOf('\n', start);
    this.lineEnd = end < 0 ? this.body.length : end;
    this.lineStart = this.at = start;
    this.column = this.margin = 0;
    this.pass(0);
  }

  /** Moves over a mark of this length and the space after it. */
  private pass(length: number): void {
    this.column += length;
    for (this.at += length; ; this.at++) {
      const character = this.body[this.at];
      if (character === ' ') this.column++;
      else if (character === '\t') this.column += 4 - (this.column % 4);
      else return;
    }
  }

  private sees(pattern: RegExp): string {
    return matchAt(pattern, this.body, this.at)?.[0] ?? '';
  }

  private seesRule(): boolean {
    return /^\S\s*\S\s*\S/.test(this.sees(RULE));
  }

  private isIndented(): boolean {
    if (this.column - this.margin < this.codeIndent) return false;
    // Outliners indent the items under a heading.
    const followsHeading = this.scan.headings.at(-1)?.to === this.lineStart - 1;
    return !(followsHeading && this.sees(LIST_MARK));
  }

  private cut(from: number, to: number): void {
    if (to > from) this.scan.markup.push({ from, to, insert: '' });
  }

  private passQuote(): boolean {
    if (this.body[this.at] !== '>' || this.isIndented()) return false;
    const { column } = this;
    this.pass(1);
    this.margin = Math.min(this.column, column + 2);
    return true;
  }

  /** Moves into the containers that go on in this line, and says how many do. */
  private passContainers(): number {
    let depth = 0;
    for (const width of this.containers) {
      if (width === QUOTE) {
        if (!this.passQuote()) break;
      } else if (this.at < this.lineEnd) {
        if (this.column - this.margin < width) break;
        this.margin += width;
      }
      depth++;
    }
    return depth;
  }

  private readLine(): void {
    const depth = this.passContainers();
    const isInside = depth === this.containers.length;
    if (this.fence && isInside) return this.readFenced(this.fence);
    this.fence = null;

    if (this.paragraph) {
      const sign = isInside && !this.isIndented() ? this.body[this.at] : '';
      if (
        (sign === '=' || sign === '-') &&
        !this.inTable &&
        this.sees(UNDERLINE) &&
        !this.body
          .slice(this.paragraph.from, this.paragraph.to)
          .trimEnd()
          .endsWith('$$')
      ) {
        if (this.endParagraph(sign === '=' ? 1 : 2)) {
          this.cut(this.lineStart, this.lineEnd);
        }
        return;
      }
      const rule = sign ? this.sees(TABLE_RULE) : '';
      const startsTable = rule.includes('|') && rule.includes('-');
      if (startsTable || !this.startsBlock(isInside)) {
        this.inTable ||= startsTable;
        this.cut(this.lineStart, startsTable ? this.lineEnd : this.at);
        this.paragraph.to = this.lineEnd;
        return;
      }
      if (!this.endParagraph()) return;
    }
    if (!isInside) this.containers.length = depth;
    this.readNewBlock();
  }

  private readFenced(fence: { mark: string; span: Span }): void {
    const mark = this.isIndented() ? '' : this.sees(FENCE);
    fence.span.to = this.lineEnd;
    const closes =
      mark.startsWith(fence.mark) &&
      !this.body.slice(this.at + mark.length, this.lineEnd).trim();
    this.cut(this.lineStart, closes ? this.lineEnd : this.at);
    if (closes) this.fence = null;
  }

  /** Whether this line ends the open paragraph. */
  private startsBlock(isInside: boolean): boolean {
    if (this.at === this.lineEnd) return true;
    const sign = this.body[this.at];
    if (this.isIndented() || !BLOCK_SIGNS.includes(sign)) return false;
    const mark = this.sees(LIST_MARK);
    // A wrapped sentence may well go on with "1984. It was".
    if (mark) return !isInside || mark.length === 1 || parseInt(mark, 10) === 1;
    if (sign === '>') return !this.endsTag();
    return !!(this.sees(HEADING) || this.sees(FENCE)) || this.seesRule();
  }

  /** Whether the `>` here closes an HTML tag that has each attribute on a line of its own, as formatters write it. */
  private endsTag(): boolean {
    const { body } = this;
    const from = this.paragraph?.from ?? 0;
    if (body[from] !== '<') return false;
    let at = this.at - 1;
    while (body[at] !== '<' && body[at] !== '>') at--;
    return matchAt(HTML_TAG, body, at)?.[0].length === this.at + 1 - at;
  }

  /** Enters the quotes and list items that begin here, and says whether text must follow. */
  private openContainers(): boolean {
    while (this.containers.length < LIMITS.nesting && !this.isIndented()) {
      const { column, margin } = this;
      let label;
      if (this.passQuote()) {
        this.containers.push(QUOTE);
        label = this.sees(CALLOUT);
      } else {
        const { length } = this.sees(LIST_MARK);
        if (!length || this.seesRule()) break;
        this.pass(length);
        const isFar =
          this.at === this.lineEnd || this.column - column - length > 4;
        this.margin = isFar ? column + length + 1 : this.column;
        this.containers.push(this.margin - margin);
        label = this.sees(TASK);
        if (label) this.scan.tasks.push({ done: label !== '[ ]' });
      }
      if (label) {
        this.pass(label.length);
        return true;
      }
    }
    if (this.containers.length >= LIMITS.nesting) {
      this.scan.isTooDeep ||=
        this.body[this.at] === '>' || !!this.sees(LIST_MARK);
    }
    return false;
  }

  private readNewBlock(): void {
    const { lineStart, lineEnd: to } = this;
    const hasSign = BLOCK_SIGNS.includes(this.body[this.at]);
    const isText = hasSign && this.openContainers();
    this.cut(lineStart, this.at);
    if (this.at === to) return;
    if (isText || !this.readLeaf(hasSign)) {
      this.paragraph = { lineStart, from: this.at, to };
    }
  }

  /** Reads the rest of the line if it is anything but a paragraph. */
  private readLeaf(hasSign: boolean): boolean {
    const { lineStart, lineEnd: to, at: from } = this;
    if (this.isIndented()) {
      this.scan.code.push({ from, to });
      return true;
    }
    if (this.body[from] === '[' && this.inline.links.define({ from, to })) {
      this.cut(from, to);
      return true;
    }
    // The further paragraphs of a footnote are indented like those of a list item.
    if (this.body[from] === '[' && this.sees(FOOTNOTE)) this.containers.push(4);
    if (!hasSign) return false;
    const level = this.sees(HEADING).length;
    if (level) {
      this.pass(level);
      const words = this.body.slice(this.at, to).trimEnd();
      const end = this.at + words.replace(/(?:^|[ \t])#+$/, '').length;
      this.cut(from, this.at);
      this.cut(end, to);
      this.paragraph = { lineStart, from: this.at, to: end };
      this.endParagraph(level);
      return true;
    }
    const mark = this.sees(FENCE);
    if (mark) {
      this.previous = { from: lineStart, to };
      this.fence = { mark, span: this.previous };
      this.scan.code.push(this.previous);
    } else if (!this.seesRule()) {
      return false;
    }
    this.cut(from, to);
    return true;
  }

  /**
   * Reads the open paragraph, as a heading if it has a level. Returns false if a comment in it runs on over the
   * current line, in which case what follows the comment is now the open paragraph.
   */
  private endParagraph(level = 0): boolean {
    const { paragraph, scan, inline } = this;
    if (!paragraph) return true;
    const { from, to } = paragraph;
    const block = { from: paragraph.lineStart, to };
    const text = this.body.slice(from, to);
    const firstCut = scan.markup.length;
    inline.read(text, from, this.inTable);
    this.cut(to - takeBlockId(scan, text, block, this.previous), to);
    if (level) {
      const cuts = scan.markup.slice(firstCut).map(cut => shifted(cut, -from));
      const words = splice(text, cuts.sort(byPosition)).replace(/\s+/g, ' ');
      scan.headings.push({ from: block.from, to, level, text: words.trim() });
    }
    if (this.inTable) scan.tables.push(block);
    this.previous = block;
    this.paragraph = null;
    this.inTable = false;
    if (inline.end <= to) return true;
    this.startLine(inline.end);
    if (this.at < this.lineEnd) {
      this.paragraph = { lineStart: this.at, from: this.at, to: this.lineEnd };
    }
    return false;
  }
}

/** Scans a Markdown or plain body. They differ in one rule: in plain text an indent never makes code. */
export const scanText = (body: string, format: 'markdown' | 'plain') =>
  new BlockScanner(body, format === 'plain' ? Infinity : 4).run();
