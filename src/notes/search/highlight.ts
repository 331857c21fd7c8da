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
  `([a-zA-Z\\d]{1,500}(?![a-zA-Z\\d+#]|[^\\0-\\x7f]))|[${SINGLES}][\\u3099\\u309a\\uff9e\\uff9f]?|(?:(?![${SINGLES}])[\\p{L}\\p{M}\\p{N}\\xad]|\\u200c|\\u200d){1,500}(?:\\+\\+|#(?![a-zA-Z\\xc0-\\u024f]))?`,
  'gu',
);
const LEAD = 40;
const LENGTH = 180;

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
  const longest = Math.max(...terms.map(term => term.tokens.length));
  const recent: Token[] = [];
  const found: Span[] = [];
  WORD.lastIndex = 0;
  for (let word; found.length < limit && (word = WORD.exec(text));) {
    const to = word.index + word[0].length;
    for (const token of word[1]
      ? [word[1].toLowerCase()]
      : searchTokens(word[0])) {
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

/** Most matches are spelled just as their tokens are, and one pattern finds those without reading word by word. */
function placeOfMatch(text: string, terms: readonly SearchTerm[]): number {
  const spellings = terms.map(
    ({ tokens, prefix }) =>
      tokens.join('[ -/:-@]?') + (prefix ? '' : '(?![a-z])'),
  );
  const at = text.search(
    new RegExp(`(?<![a-z\\d])(?:${spellings.join('|')})`, 'i'),
  );
  const isMatch =
    at >= 0 &&
    findTerms(text.slice(Math.max(0, at - 1), at + LENGTH - LEAD), terms, 1)
      .length > 0;
  return isMatch ? at : (findTerms(text, terms, 1).at(0)?.from ?? 0);
}

/** One line of a text from just before a match, or from its start if there is none. */
export function searchExcerpt(
  text: string,
  terms: readonly SearchTerm[],
): SearchExcerpt {
  const first = placeOfMatch(text, terms);
  let from = wholeCharacter(text, Math.max(0, first - LEAD));
  if (from > 0) from += text.slice(from, first).search(/\s/) + 1;
  const to = wholeCharacter(text, from + LENGTH);
  const words = text.slice(from, to).replace(/\s+/g, ' ').trim();
  const line = `${from > 0 ? '…' : ''}${words}${to < text.length ? '…' : ''}`;
  return { text: line, marks: findTerms(line, terms) };
}
