import { searchTokens } from '../../notes/search/tokens';
import { IDEOGRAPHS, UNSPACED_LETTERS } from '../../notes/words';
import { smallWord, type Language } from './languages';

/** A word's stem or a pair of characters, hashed so that the index needs no dictionary. */
export type Term = number;

export const TERM_COUNT = 1 << 20;
/** How much of a note is read. */
export const READ_LENGTH = 20_000;
// Cutting words short stems any language about as well as rules written for it.
const STEM_LENGTH = 6;

/** For a character class: scripts whose words can't be found without a dictionary, and Korean, which joins particles on. */
export const PAIRED = `${IDEOGRAPHS}${UNSPACED_LETTERS}\\uac00-\\ud7a3`;
export const HAS_PAIRED = new RegExp(`[${PAIRED}]`, 'u');
export const LETTER = `(?:(?![${PAIRED}])[\\p{L}\\p{N}\\p{M}])`;
export const ADDRESS = `https?://[^\\s${PAIRED}]{1,2000}`;
export const HASHTAG = '(?<!\\S)#[\\p{L}_][\\p{L}\\p{M}\\p{N}_/-]{0,255}';

// A #tag is the answer that the index is asked for, so it is no evidence.
const PIECE = new RegExp(
  `${ADDRESS}|${HASHTAG}|([${PAIRED}]{1,500})|((?:[a-zA-Z\\d]{1,100}|${LETTER}){1,100}(?:\\+\\+|#(?!\\w))?)`,
  'gu',
);
const HIRAGANA_ONLY = /^[\u3041-\u3096]+$/;

function hashed(text: string): Term {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x5bd1e995);
    hash ^= hash >>> 15;
  }
  return hash & (TERM_COUNT - 1);
}

const NOT_PLURAL =
  /^(?:news|windows|rails|https|canvas|atlas|lens|pandas|macos|ops|cors|sales|goods)$|(?:ss|[^np]us|sis|js|[^p]ics)$/;

/** The same for a word and its regular plural. It need not be a word: "cookie" and "cookies" both give "cooky". */
function singular(word: string): string {
  if (word.length < 4 || NOT_PLURAL.test(word)) return word;
  return word
    .replace(/s$/, '')
    .replace(/(?<=..)ie$/, 'y')
    .replace(/(?<=.(?:ch|sh|ss|x)|...o)e$/, '');
}

const stem = (word: string) =>
  word
    .replace(/(?<=..)ied$/, 'y')
    .replace(/(?<=...)(?:ing|ed|e)$/, '')
    .replace(/(?<=..)([b-df-hj-np-tv-z])\1$/, '$1')
    .slice(0, STEM_LENGTH);

interface Word {
  lowerCase: string;
  key: string;
  term: Term | null;
}

const REMEMBERED_WORDS = 20_000;
const known = new Map<string, Word>();

function wordFor(written: string): Word {
  let word = known.get(written);
  if (!word) {
    if (known.size >= REMEMBERED_WORDS) known.clear();
    // A copy, since an engine may keep a whole note alive for a slice of it.
    const own = Array.from(written).join('');
    const key = singular(searchTokens(own).join(''));
    const term = /^\d*$/.test(key) ? null : hashed(stem(key));
    known.set(own, (word = { lowerCase: own.toLowerCase(), key, term }));
  }
  return word;
}

/** The terms of a text in order, without small words, numbers and addresses. */
export function termsOf(text: string, language: Language): Term[] {
  const terms: Term[] = [];
  PIECE.lastIndex = 0;
  for (let match; (match = PIECE.exec(text));) {
    if (match[2]) {
      const { lowerCase, term } = wordFor(match[2]);
      if (term !== null && !smallWord(lowerCase, language)) terms.push(term);
    } else if (match[1]) {
      const run = match[1].normalize('NFKC');
      for (let at = 0; at < Math.max(1, run.length - 1); at++) {
        const pair = run.slice(at, at + 2);
        if (!HIRAGANA_ONLY.test(pair)) terms.push(hashed(pair));
      }
    }
  }
  return terms;
}

/** Every word of a text, without case, accents or plural ending. A run in a script without spaces stays whole. */
export function wordKeys(text: string): string[] {
  const keys: string[] = [];
  PIECE.lastIndex = 0;
  for (let match; (match = PIECE.exec(text));) {
    if (match[2]) keys.push(wordFor(match[2]).key);
    else if (match[1]) keys.push(match[1].normalize('NFKC'));
  }
  return keys;
}
