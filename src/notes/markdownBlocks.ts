// Where blocks start and end as note apps and their users see it, rather than as CommonMark does.
import {
  Tokenizer,
  type TokenizerExtension,
  type TokenizerObject,
} from 'marked';
import { matchAt } from './splice';

/** Marked asks once for each block, so looking to the end of the text would be quadratic. */
const LOOKAHEAD = 4000;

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
    const near = source.slice(0, LOOKAHEAD);
    let found = matchAt(pattern, near, 0);
    while (found && found[0][0] !== '\n') found = pattern.exec(near);
    return found?.[0] === '\n' ? found.index + 1 : undefined;
  };
}

/** Lets a footnote or a block of maths stand right under a paragraph. */
export const nextBlockMark = lineStarting(
  /\[\^[^\s[\]]{1,200}\]:|\$\$/,
  /`[^`\n]+`|\$\$(?:\n?.)*?\n?\$\$/,
);

/** CommonMark lets HTML run on to the next blank line. Here, as for the scanner, a heading, list, quote or fence ends it. */
const endOfHtml = lineStarting(
  /#{1,6} |[-+*] |1[.)] |>|```|~~~/,
  /<(pre|code|script|style|textarea)\b[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)|<[^<>]*>/,
);

// Not the first line of a callout, a formula, or the lines over an empty list item.
const UNDERLINED =
  /^(?!\[!\w)(?:(?![^\n]*\$\$)[^\n]+\n){1,40}? {0,3}(?:=+|-{2,})[ \t]*(?:\n|$)/;

const TABLE_START = /^.*\n[ :-]*\|/;
const WIKI_LINK = /\[\[(?! )[^[\]`\n]+\]\]/g;
const EMPTY_TASK = /^\[([ xX])\]\s*$/;

/** Marked fills up short rows, so that a few kilobytes could ask for millions of cells. */
const isMostlyMissing = ([whole, , rule, rows = '']: RegExpExecArray) =>
  rule.split('|').length * rows.split('\n').length > 10 * whole.length;

/** False leaves the source to marked, and undefined says that it is no such block. */
export const blockRules: TokenizerObject = {
  html(source) {
    const end = /^ {0,3}</.test(source) && endOfHtml(source);
    const raw = end && this.rules.block.html.exec(source.slice(0, end))?.[0];
    if (!raw) return false;
    return { type: 'html', block: true, pre: false, raw, text: raw };
  },

  lheading: source => (UNDERLINED.test(source) ? false : undefined),

  /** A task that has no words yet, as in a template, is still a task. */
  list(source) {
    const list = Tokenizer.prototype.list.call(this, source);
    for (const item of list?.items ?? []) {
      const box = !item.task && EMPTY_TASK.exec(item.tokens[0]?.raw ?? '');
      if (!box) continue;
      item.tokens.shift();
      Object.assign(item, { task: true, checked: box[1] !== ' ' });
    }
    return list;
  },

  /** The pipe of a wiki-link ends no cell, even without its backslash. */
  table(source) {
    const found =
      TABLE_START.test(source) && this.rules.block.table.exec(source);
    if (!found) return false;
    if (isMostlyMissing(found)) return undefined;
    const [whole] = found;
    const escaped = whole.replace(WIKI_LINK, link =>
      link.replace(/\\?\|/g, '\\|'),
    );
    const table =
      escaped !== whole && Tokenizer.prototype.table.call(this, escaped);
    return table ? { ...table, raw: whole.trimEnd() } : false;
  },
};

const INDENTED_ITEMS = /^(?:\t| {4})[-+*] .*(?:\n+(?:\t| {4}).*)*/;

/** Outliners such as Logseq indent the items right under a heading. They are a list, not code. */
export const outline: TokenizerExtension = {
  name: 'outline',
  level: 'block',
  tokenizer(source, earlier) {
    const items =
      earlier.at(-1)?.type === 'heading' && INDENTED_ITEMS.exec(source)?.[0];
    if (!items) return undefined;
    const [list] = this.lexer.blockTokens(items.replace(/^(?:\t| {4})/gm, ''));
    const lines = list.raw.trimEnd().split('\n').length;
    return { ...list, raw: items.split('\n', lines).join('\n') };
  },
};
