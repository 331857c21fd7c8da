// Markdown as marked reads it, with the syntax that note apps add to CommonMark and GFM.
import {
  Lexer,
  Marked,
  type MarkedToken,
  type Token,
  type TokenizerExtension,
  type TokenizerThis,
} from 'marked';
import { LIMITS } from './limits';
import { toLf } from './lineEnds';
import { blockRules, nextBlockMark, outline } from './markdownBlocks';
import { lexWindows, unread } from './markdownWindows';
import { scanText } from './scan/blocks';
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

// Logseq puts a wiki-link under other words as [words]([[Note]]).
const BEFORE_WIKI_LINK = /^(?=!?\[\[)|^\[([^[\]\n]{1,500})\]\((?=\[\[)/;

const wikiLink: TokenizerExtension = {
  name: 'wikiLink',
  level: 'inline',
  start: nextInlineMark,
  tokenizer(source) {
    const [lead, label] = BEFORE_WIKI_LINK.exec(source) ?? [];
    const link = lead !== undefined && wikiLinkAt(source, lead.length);
    if (!link || (label && source[link.to] !== ')')) return undefined;
    const raw = source.slice(0, link.to + (label ? 1 : 0));
    return { type: 'wikiLink', raw, link: label ? { ...link, label } : link };
  },
};

const BOLD =
  /^\*\*(?!\s)((?:`[^`\n]{1,200}`|[^*`\\\n]){1,500})(?<!\s)\*\*(?!\*)/;

/** CommonMark wants a space outside bold words that start or end with a sign. Chinese, Japanese or Hebrew have none there. */
const unspacedBold: TokenizerExtension = {
  name: 'unspacedBold',
  level: 'inline',
  tokenizer(source, earlier) {
    const match = BOLD.exec(source);
    if (!match) return undefined;
    const [raw, text] = match;
    const beside =
      (earlier.at(-1)?.raw.at(-1) ?? '') + source.charAt(raw.length);
    if (!/\p{Lo}/u.test(beside)) return undefined;
    return { type: 'strong', raw, text, tokens: this.lexer.inlineTokens(text) };
  },
};

// As in pandoc, "$5 and $10" is not maths: no space just inside either sign, and no digit after the last.
export const MATH =
  /\$\$((?:\\[^]|[^\\$]){1,10000})\$\$|\$(?!\s)((?:\\.|[^\\$\n`]){1,2000})(?<!\s)\$(?!\d)/;
const FOOTNOTE =
  /^ {0,3}\[\^([^\s[\]]{1,200})\]:[ \t]*(.*(?:\n(?![-*+] |\d+[.)] |\[\^|[#>`~]|---) {0,3}\S.*|\n+(?: {4}|\t).*)*)/;

const extensions = [
  wikiLink,
  unspacedBold,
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
    /^ {0,3}\$\$((?:\\[^]|[^\\$]|\$(?!\$)){1,10000})\$\$[ \t]*(?=\n|$)/,
    match => ({ text: match[1].trim(), display: true }),
  ),
  {
    start: nextBlockMark,
    ...byPattern('footnote', 'block', FOOTNOTE, (match, lexer) => ({
      label: match[1].toLowerCase(),
      tokens: lexer.blockTokens(match[2].replace(/^(?: {4}|\t)/gm, '')),
    })),
  },
  outline,
  unread,
];

const NO_EMPHASIS = new RegExp(`\\[\\[[^[\\]\\n]+\\]\\]|${MATH.source}`, 'g');

const marked = new Marked({
  gfm: true,
  // A line that the writer ended stays ended, as in other note apps.
  breaks: true,
  extensions,
  tokenizer: blockRules,
  hooks: {
    emStrongMask: source =>
      source.replace(NO_EMPHASIS, span => span.replace(/[*_~]/g, 'a')),
  },
});

// Marked would copy the text once for each of its levels.
const MAY_BE_TOO_DEEP = new RegExp(`^[ \\t>*+\\d.)-]{${LIMITS.nesting}}`, 'm');

/** Throws a RangeError where quotes or lists nest too deeply. */
export function lexMarkdown(body: string): MarkdownToken[] {
  if (MAY_BE_TOO_DEEP.test(body) && scanText(body, 'markdown').isTooDeep)
    throw new RangeError('Nested too deeply');
  const lexer = new Lexer(marked.defaults);
  return lexer.lex(lexWindows(lexer, toLf(body))) as MarkdownToken[];
}
