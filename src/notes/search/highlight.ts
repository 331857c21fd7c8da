import { merged, wholeCharacter } from '../splice';
import type { Span } from '../types';
import type { SearchTerm } from './query';
import { searchTokens, SINGLES } from './tokens';

export interface SearchExcerpt {
  text: string;
  marks: Span[];
}

interface Token extends Span {
  text: string;
}

const WORD = new RegExp(
  `([a-zA-Z\\d]{1,500}(?![a-zA-Z\\d+#]|[^\\0-\\x7f]))|[${SINGLES}][\\u3099\\u309a\\uff9e\\uff9f]?|(?:(?![${SINGLES}])[\\p{L}\\p{M}\\p{N}\\xad]|\\u200c|\\u200d){1,500}(?:\\+\\+|#(?![a-zA-Z\\xc0-\\u024f]))?|\\p{So}`,
  'gu',
);
const LEAD = 40;
const LENGTH = 120;
/** Of a note's characters, word by word, for an excerpt. */
const MOST_READ = 20_000;

function makePatterns(terms: readonly SearchTerm[]) {
  const spelled = terms.map(
    ({ tokens, prefix }) =>
      tokens.join('[ -/:-@]?') + (prefix ? '' : '(?![a-z])'),
  );
  const starts = terms.flatMap(
    ({ tokens }) => /^[a-z\d]+/.exec(tokens[0]) ?? [],
  );
  return {
    terms,
    longest: Math.max(...terms.map(term => term.tokens.length)),
    /** Most matches are spelled just as their tokens are. */
    asSpelled: new RegExp(`(?<![a-z\\d])(?:${spelled.join('|')})`, 'i'),
    /** A word that starts as a term does, or that folding may change. */
    mayStart: new RegExp(
      `(?<![a-z\\d])(?:${[...starts, '[a-z\\d]{1,500}[^\\0-\\x7f]'].join('|')})|[^\\0-\\x7f]`,
      'gi',
    ),
  };
}

// Every title and excerpt of a page is asked about the same terms.
let latest: ReturnType<typeof makePatterns> | undefined;

const patternsOf = (terms: readonly SearchTerm[]) =>
  latest?.terms === terms ? latest : (latest = makePatterns(terms));

function endsWithTerm(recent: Token[], { tokens, prefix }: SearchTerm) {
  const start = recent.length - tokens.length;
  return (
    start >= 0 &&
    tokens.every((token, index) => {
      const { text } = recent[start + index];
      const isOpen = prefix && index === tokens.length - 1;
      return isOpen ? text.startsWith(token) : text === token;
    })
  );
}

/** Where the terms stand in a text, by the rules of the index. In order, and none overlapping. */
export function findTerms(
  text: string,
  terms: readonly SearchTerm[],
  limit = Infinity,
): Span[] {
  if (!terms.length) return [];
  const { longest, mayStart } = patternsOf(terms);
  const recent: Token[] = [];
  const found: Span[] = [];
  // Reading word by word is slow, so it is done only for as long as a term may go on from where one may start.
  let start = -1;
  let tokensToRead = 0;
  WORD.lastIndex = 0;
  while (found.length < limit) {
    if (start < WORD.lastIndex) {
      mayStart.lastIndex = WORD.lastIndex;
      start = mayStart.exec(text)?.index ?? text.length;
    }
    if (tokensToRead <= 0) {
      WORD.lastIndex = start;
      recent.length = 0;
    }
    const word = WORD.exec(text);
    if (!word) break;
    const to = word.index + word[0].length;
    for (const token of word[1]
      ? [word[1].toLowerCase()]
      : searchTokens(word[0])) {
      tokensToRead = (start < to ? longest : tokensToRead) - 1;
      if (recent.push({ from: word.index, to, text: token }) > longest) {
        recent.shift();
      }
      for (const term of terms) {
        if (!endsWithTerm(recent, term)) continue;
        found.push({
          from: recent[recent.length - term.tokens.length].from,
          to,
        });
      }
    }
  }
  return merged(found);
}

/** In a text to quote from, it parts two things that one excerpt should not run together. */
export const BREAK = '\f';

function lineAt(
  whole: string,
  at: number,
  terms: readonly SearchTerm[],
): SearchExcerpt {
  const start = whole.lastIndexOf(BREAK, at) + 1;
  const [text] = whole.slice(start, at + LENGTH + 2).split(BREAK, 1);
  const first = at - start;
  let from = wholeCharacter(text, Math.max(0, first - LEAD));
  if (from > 0) from += text.slice(from, first).search(/\s/) + 1;
  const to = wholeCharacter(text, from + LENGTH);
  const words = text.slice(from, to).replace(/\s+/g, ' ').trim();
  const line = `${from > 0 ? '…' : ''}${words}${to < text.length ? '…' : ''}`;
  return { text: line, marks: findTerms(line, terms) };
}

const withoutAccents = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

/** One line of a text from just before a match, or null if none is found. */
export function searchExcerpt(
  text: string,
  terms: readonly SearchTerm[],
): SearchExcerpt | null {
  if (!terms.length) return null;
  const { asSpelled } = patternsOf(terms);
  // From the quickest way to the surest. The line's own marks tell whether a way was right.
  for (const placeOfMatch of [
    () => text.search(asSpelled),
    () => withoutAccents(text).search(asSpelled),
    () => findTerms(text.slice(0, MOST_READ), terms, 1).at(0)?.from ?? -1,
  ]) {
    const at = placeOfMatch();
    const line = at >= 0 && lineAt(text, at, terms);
    if (line && line.marks.length > 0) return line;
  }
  return null;
}
