// Markdown as marked reads it, with the syntax that note apps add to CommonMark and GFM.
import {
  Marked,
  type MarkedToken,
  type Token,
  type TokenizerExtension,
  type TokenizerThis,
} from 'marked';
import { LIMITS } from './limits';
import { scanText } from './scan/blocks';
import { matchAt } from './splice';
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

/**
 * Gives the function that finds, before the next blank line, the start of a line that `opening` matches.
 * What `passed` matches may hold such lines, and they do not count.
 */
function lineStarting(opening: RegExp, passed: RegExp) {
  const pattern = new RegExp(
    `${passed.source}|\\n\\n|\\n(?= {0,3}(?:${opening.source}))`,
    'gi',
  );
  return (source: string): number | undefined => {
    const near = source.slice(0, 10 * LOOKAHEAD);
    let found = matchAt(pattern, near, 0);
    while (found && found[0][0] !== '\n') found = pattern.exec(near);
    return found?.[0] === '\n' ? found.index + 1 : undefined;
  };
}

/** Lets a footnote or a block of maths stand right under a paragraph. */
const nextBlockMark = lineStarting(
  /\[\^[^\s[\]]{1,200}\]:|\$\$/,
  /`[^`\n]+`|\$\$(?:\n?.)*?\n?\$\$/,
);

/** CommonMark lets HTML run on to the next blank line. Here, as for the scanner, a heading, list, quote or fence ends it. */
const endOfHtml = lineStarting(
  /#{1,6} |[-+*] |1[.)] |>|```|~~~/,
  /<(pre|code|script|style|textarea)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)|<[^<>]*>/,
);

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
];

const NO_EMPHASIS = new RegExp(`\\[\\[[^[\\]\\n]+\\]\\]|${MATH.source}`, 'g');

// The first line of a callout, and lines over an empty list item.
const NO_HEADING = /^(?:\[!\w|(?:[^-=\n].*\n){1,20}-[ \t]*(?:\n|$))/;

const WIDE = /^.*\n(?:[ :-]*\|){32}/;

/** Marked fills up short rows, so that a few kilobytes could ask for millions of cells. */
const isMostlyMissing = ([whole, , rule, rows = '']: RegExpExecArray) =>
  rule.split('|').length * rows.split('\n').length > 10 * whole.length;

const marked = new Marked({
  gfm: true,
  // A line that the writer ended stays ended, as in other note apps.
  breaks: true,
  extensions,
  // False leaves the source to marked, and undefined says that it is no such block.
  tokenizer: {
    html(source) {
      const end = /^ {0,3}</.test(source) && endOfHtml(source);
      const raw = end && this.rules.block.html.exec(source.slice(0, end))?.[0];
      if (!raw) return false;
      return { type: 'html', block: true, pre: false, raw, text: raw };
    },
    table(source) {
      const table = WIDE.test(source) && this.rules.block.table.exec(source);
      return table && isMostlyMissing(table) ? undefined : false;
    },
    lheading: source => (NO_HEADING.test(source) ? undefined : false),
  },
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
  return marked.lexer(body) as MarkdownToken[];
}
