import { decodeHTMLStrict } from 'entities/decode';
import type { Token, Tokens } from 'marked';
import { LIMITS } from '../../notes/limits';
import { lexMarkdown, type MarkdownToken } from '../../notes/markdownTokens';
import { calloutOf } from './callouts';
import { withoutComments } from './comments';
import { nameBlock, textParts } from './fromText';
import { lineFinder } from './lines';
import {
  element,
  isElement,
  visitParts,
  wordsOf,
  type ElementPart,
  type Part,
  type NoteTree,
} from './parts';
import { PartCollector } from './rawHtml';
import { addressLink, addressMedia, wikiPart } from './references';

const decoded = (text: string) =>
  text.includes('&') ? decodeHTMLStrict(text) : text;

class MarkdownReader {
  private readonly footnotes = new Map<
    string,
    { tokens: Token[]; content: Part[] }
  >();
  private readonly from: string;
  private depth = 0;
  private inLink = false;

  constructor(noteId: string) {
    this.from = noteId;
  }

  read(body: string): NoteTree {
    const tokens = lexMarkdown(body);
    this.findDefinitions(tokens);
    return {
      parts: this.blocks(tokens, body, 0),
      footnotes: [...this.footnotes.values()].map(footnote =>
        Object.assign(footnote.content, this.blocks(footnote.tokens, '', 0)),
      ),
    };
  }

  private findDefinitions(tokens: Token[]) {
    for (const token of tokens as MarkdownToken[]) {
      if (token.type === 'footnote') {
        const earlier = this.footnotes.get(token.label);
        if (earlier) earlier.tokens.push(...token.tokens);
        else
          this.footnotes.set(token.label, {
            tokens: token.tokens,
            content: [],
          });
      } else if (token.type === 'list') {
        this.findDefinitions(token.items);
      } else if (token.type === 'list_item' || token.type === 'blockquote') {
        this.findDefinitions(token.tokens);
      }
    }
  }

  /** `source` is the text that the tokens were read from, and `line` the line of the body on which it starts. */
  private blocks(tokens: Token[], source: string, line: number): Part[] {
    if (++this.depth > LIMITS.nesting + 1) throw new RangeError('Too deep');
    const collector = new PartCollector(this.from);
    const lineOf = lineFinder(source, line);
    for (const token of tokens as MarkdownToken[]) {
      if (token.type === 'html') {
        collector.addHtml(
          token.text,
          text => this.text(text, ''),
          lineOf(token.raw),
        );
      } else if (token.type === 'list') {
        collector.add(this.list(token, lineOf));
      } else if (token.type !== 'checkbox') {
        const part = this.block(token, lineOf(token.raw));
        const named =
          isElement(part) && nameBlock(part, collector.parts.at(-1));
        if (part && named !== 'previous') collector.add(part);
      }
    }
    this.depth--;
    return collector.parts;
  }

  private block(token: MarkdownToken, line: number): Part | undefined {
    const at = (part: ElementPart) => Object.assign(part, { line });
    switch (token.type) {
      case 'heading':
        return at(element(`h${token.depth}`, this.inline(token.tokens)));
      case 'paragraph':
      case 'text':
        return at(element('p', this.inline(token.tokens ?? [token])));
      case 'code': {
        const language = /^[\w+#.-]*/.exec(token.lang ?? '')?.[0] ?? '';
        const { text } = token;
        return language === 'math'
          ? at(element('p', [{ kind: 'math', text, display: true }]))
          : { kind: 'code', language: language.toLowerCase(), text, line };
      }
      case 'mathBlock':
        return at(element('p', this.inline([token])));
      case 'hr':
        return at(element('hr'));
      case 'blockquote': {
        // `text` repeats lines where a quote inside this one goes on without its marks.
        const inside = token.raw.replace(/^[ \t]*>/gm, '');
        const children = this.blocks(token.tokens, inside, line);
        return {
          ...(calloutOf(children) ?? element('blockquote', children)),
          line,
        };
      }
      case 'table':
        return at(this.table(token));
      default:
        return undefined;
    }
  }

  private list(
    list: Tokens.List,
    lineOf: (raw: string) => number,
  ): ElementPart {
    const items = list.items.map(({ raw, tokens, task, checked }) => {
      const line = lineOf(raw);
      const afterMarker = raw.replace(/^\s*\S+/, '');
      const part = element('li', this.blocks(tokens, afterMarker, line));
      return Object.assign(part, { line, checked: task ? checked : undefined });
    });
    const part = element(list.ordered ? 'ol' : 'ul', items, {
      ...(list.loose && { class: 'loose' }),
      ...(list.ordered && list.start !== 1 && { start: String(list.start) }),
    });
    return { ...part, line: items[0].line };
  }

  private table({ header, rows }: Tokens.Table): ElementPart {
    const row = (cells: Tokens.TableCell[]) =>
      element(
        'tr',
        cells.map(({ header: heads, tokens, align }) =>
          element(
            heads ? 'th' : 'td',
            this.inline(tokens),
            align ? { align } : undefined,
          ),
        ),
      );
    return element('table', [
      element('thead', [row(header)]),
      element('tbody', rows.map(row)),
    ]);
  }

  private text(text: string, before: string): Part[] {
    return this.inLink ? [text] : textParts(text, this.from, before);
  }

  private inline(tokens: Token[]): Part[] {
    const collector = new PartCollector(this.from);
    let before = '';
    for (const token of tokens as MarkdownToken[]) {
      if (token.type === 'text') {
        // Marked has decoded only some of the character references in `text`.
        const text = token.raw.includes('&') ? decoded(token.raw) : token.text;
        for (const part of this.text(text, before)) collector.add(part);
      } else if (token.type === 'html') {
        collector.addHtml(token.text, text => [text]);
      } else if (token.type !== 'checkbox') {
        collector.add(this.span(token));
      }
      before = token.raw.slice(-4);
    }
    // A copy has no spare room, which would double what a large table takes.
    return collector.parts.slice();
  }

  private span(token: MarkdownToken): Part {
    const { from } = this;
    switch (token.type) {
      case 'strong':
      case 'em':
      case 'del':
        return element(token.type, this.inline(token.tokens));
      case 'highlight':
        return element('mark', this.inline(token.tokens));
      case 'codespan':
        return element('code', [token.text]);
      case 'br':
        return element('br');
      case 'escape':
        return token.text;
      case 'link':
        return token.autolink
          ? addressLink(token.href, [token.text], from)
          : addressLink(decoded(token.href), this.label(token.tokens), from);
      case 'image': {
        const label = wordsOf(this.label(token.tokens));
        return addressMedia(decoded(token.href), label, from);
      }
      case 'wikiLink':
        return this.inLink && !token.link.embed
          ? token.raw
          : wikiPart(token.link, from);
      case 'math':
      case 'mathBlock':
        return { kind: 'math', text: token.text, display: token.display };
      case 'inlineFootnote':
        return {
          kind: 'footnote',
          content: [element('p', this.inline(token.tokens))],
        };
      case 'footnoteMark': {
        const content = this.footnotes.get(token.label)?.content;
        return content ? { kind: 'footnote', content } : token.raw;
      }
      default:
        return token.raw;
    }
  }

  private label(tokens: Token[]): Part[] {
    const outer = this.inLink;
    this.inLink = true;
    const parts = this.inline(tokens);
    this.inLink = outer;
    return parts;
  }
}

/** Throws a RangeError where the note nests deeper than the limit. */
export function markdownTree(body: string, noteId: string): NoteTree {
  const { text, sourceLines } = withoutComments(body);
  const tree = new MarkdownReader(noteId).read(text);
  if (sourceLines) {
    visitParts(tree.parts, part => {
      if ('line' in part && part.line !== undefined) {
        part.line = sourceLines[part.line];
      }
    });
  }
  return tree;
}
