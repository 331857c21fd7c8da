// Markdown as marked reads it, with the syntax that note apps add to CommonMark and GFM.
import {
  Marked,
  type MarkedToken,
  type Token,
  type TokenizerExtension,
  type TokenizerThis,
} from 'marked';
import { LIMITS } from './limits';
import { wikiLinkAt, type WikiLink } from './syntax';

type AddedToken = { raw: string } & (
  | { type: 'wikiLink'; link: WikiLink }
  | { type: 'highlight' | 'inlineFootnote'; tokens: Token[] }
  | { type: 'math' | 'mathBlock'; text: string; display: boolean }
  | { type: 'footnoteMark'; label: string }
  | { type: 'footnote'; label: string; tokens: Token[] }
);

export type MarkdownToken = MarkedToken | AddedToken;

function byPattern(
  name: AddedToken['type'],
  level: 'block' | 'inline',
  pattern: RegExp,
  fields: (match: RegExpExecArray, lexer: TokenizerThis['lexer']) => object,
): TokenizerExtension {
  return {
    name,
    level,
    tokenizer(source) {
      const match = pattern.exec(source);
      if (!match) return undefined;
      return { type: name, raw: match[0], ...fields(match, this.lexer) };
    },
  };
}

const LOOKAHEAD = 400;

/** Where a run of text must stop. Marked asks once for each run, so looking to the paragraph's end would be quadratic. */
function nextInlineMark(source: string): number | undefined {
  const near = source.slice(0, LOOKAHEAD);
  const found = near.search(/==|\$|\^\[/);
  if (found >= 0) return found;
  if (source.length <= LOOKAHEAD) return undefined;
  // A stop between two words cuts no address in two.
  return /^[^]*\S (?=\S)/.exec(near)?.[0].length ?? LOOKAHEAD - 1;
}

/** Lets a footnote or a block of maths stand right under a paragraph. */
function nextBlockMark(source: string): number | undefined {
  const found = /\n\n|\n(\[\^[^\s[\]]{1,200}\]:|\$\$\n)/.exec(
    source.slice(0, 10 * LOOKAHEAD),
  );
  return found?.[1] ? found.index + 1 : undefined;
}

const wikiLink: TokenizerExtension = {
  name: 'wikiLink',
  level: 'inline',
  start: nextInlineMark,
  tokenizer(source) {
    const link = /^!?\[\[/.test(source) ? wikiLinkAt(source, 0) : null;
    if (!link) return undefined;
    return { type: 'wikiLink', raw: source.slice(0, link.to), link };
  },
};

// As in pandoc, "$5 and $10" is not maths: no space just inside either sign, and no digit after the last.
export const MATH =
  /\$\$((?:\\[^]|[^\\$]){1,10000})\$\$|\$(?!\s)((?:\\.|[^\\$\n`]){1,2000})(?<!\s)\$(?!\d)/;
const FOOTNOTE =
  /^ {0,3}\[\^([^\s[\]]{1,200})\]:[ \t]*(.*(?:\n(?![-*+] |\d+[.)] |\[\^|[#>`~]|---) {0,3}\S.*|\n+(?: {4}|\t).*)*)/;

const extensions = [
  wikiLink,
  byPattern('math', 'inline', new RegExp(`^(?:${MATH.source})`), match => ({
    text: (match[1] ?? match[2]).trim(),
    display: match[1] !== undefined,
  })),
  byPattern(
    'highlight',
    'inline',
    /^==(?![\s=])((?:`[^`]{1,2000}`|[^=`]|=(?!=)){1,5000})(?<!\s)==/,
    (match, lexer) => ({ tokens: lexer.inlineTokens(match[1]) }),
  ),
  byPattern('footnoteMark', 'inline', /^\[\^([^\s[\]]{1,200})\]/, match => ({
    label: match[1].toLowerCase(),
  })),
  byPattern(
    'inlineFootnote',
    'inline',
    /^\^\[(?!\[)((?:[^[\]]|\[\[[^[\]]*\]\]|\[[^[\]]*\]){1,2000})\](?!\()/,
    (match, lexer) => ({ tokens: lexer.inlineTokens(match[1]) }),
  ),
  byPattern(
    'mathBlock',
    'block',
    /^ {0,3}\$\$((?:\\[^]|[^\\$]){1,10000})\$\$[ \t]*(?=\n|$)/,
    match => ({ text: match[1].trim(), display: true }),
  ),
  {
    start: nextBlockMark,
    ...byPattern('footnote', 'block', FOOTNOTE, (match, lexer) => ({
      label: match[1].toLowerCase(),
      tokens: lexer.blockTokens(match[2].replace(/^(?: {4}|\t)/gm, '')),
    })),
  },
];

const NO_EMPHASIS = new RegExp(`\\[\\[[^[\\]\\n]+\\]\\]|${MATH.source}`, 'g');

// CommonMark lets HTML run on to the next blank line. These tags hold nothing, so a heading or a list under one is Markdown.
const LONE_TAG =
  /^ {0,3}<(?:br|hr|img)(?=[ />])[^<>\n]*>[ \t]*\n(?=#{1,6} |[-+*] |\d{1,9}[.)] |>|```|~~~)/i;

const marked = new Marked({
  gfm: true,
  // A line that the writer ended stays ended, as in other note apps.
  breaks: true,
  extensions,
  tokenizer: {
    html(source) {
      const raw = LONE_TAG.exec(source)?.[0];
      if (!raw) return false;
      return { type: 'html', block: true, pre: false, raw, text: raw };
    },
  },
  hooks: {
    emStrongMask: source =>
      source.replace(NO_EMPHASIS, span => span.replace(/[*_~]/g, 'a')),
  },
});

// Marked would read such a line once for each of its levels.
const TOO_DEEP = new RegExp(
  `^(?:[ \\t]{0,4}(?:>|[-+*] |\\d{1,9}[.)] )){${LIMITS.nesting + 1}}(?![-* ]*$)`,
  'm',
);

/** Throws a RangeError where quotes or lists nest far too deeply. */
export function lexMarkdown(body: string): MarkdownToken[] {
  if (TOO_DEEP.test(body)) throw new RangeError('Nested too deeply');
  return marked.lexer(body) as MarkdownToken[];
}
