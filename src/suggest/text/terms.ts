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

// The guards keep spaces and stops from being looked up among all the letters.
const PIECE = new RegExp(
  `(?![ .,])(?:${ADDRESS}|${HASHTAG}|[${PAIRED}]{1,500}|(?:[a-z\\d]{1,100}|(?![ .,])${LETTER}){1,100}(?:\\+\\+|#(?!\\w))?)`,
  'gu',
);
const NUMBER = /^\d+$/;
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
  /^(?:news|windows|rails|https|canvas|atlas|lens|pandas|macos|ops|cors|sales|goods)$|(?:\ds|ss|[^np]us|sis|js|[^p]ics)$/;

const SILENT_E = /(?:.ch|.sh|.ss|.x|...o)e$/;

/** The same for a word and its regular plural. It need not be a word: "cookie" and "cookies" both give "cooky". */
function singular(written: string): string {
  if (written.length < 4) return written;
  const word =
    written.endsWith('s') && !NOT_PLURAL.test(written)
      ? written.slice(0, -1)
      : written;
  if (word.length < 4 || !word.endsWith('e')) return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  return SILENT_E.test(word) ? word.slice(0, -1) : word;
}

function stem(word: string): string {
  let end = word.length;
  if (end > 4 && word.endsWith('ied')) return stem(`${word.slice(0, -3)}y`);
  if (end > 5 && word.endsWith('ing')) end -= 3;
  else if (end > 4 && word.endsWith('ed')) end -= 2;
  else if (end > 3 && word.endsWith('e')) end -= 1;
  if (end > 3 && word[end - 1] === word[end - 2] && word[end - 1] > '9')
    end -= 1;
  return word.slice(0, Math.min(end, STEM_LENGTH));
}

const PLAIN = /^[a-z\d]+$/;
const REMEMBERED_WORDS = 20_000;
const folded = new Map<string, string>();

function keyOf(lowerCase: string): string {
  if (PLAIN.test(lowerCase)) return singular(lowerCase);
  let key = folded.get(lowerCase);
  if (key === undefined) {
    if (folded.size >= REMEMBERED_WORDS) folded.clear();
    key = singular(searchTokens(lowerCase).join(''));
    // A copy, since an engine may keep a whole note alive for a slice of it.
    folded.set(Array.from(lowerCase).join(''), key);
  }
  return key;
}

const piecesOf = (text: string) => text.toLowerCase().match(PIECE) ?? [];

const isRun = (piece: string) =>
  piece.charCodeAt(0) > 0xe00 && HAS_PAIRED.test(piece);

// A #tag is the answer that the index is asked for, so it is no evidence.
const isLeftOut = (piece: string) =>
  piece[0] === '#' || (piece[0] === 'h' && piece.includes('://'));

/** The terms of a text in order, without small words, numbers and addresses. */
export function termsOf(text: string, language: Language): Term[] {
  const terms: Term[] = [];
  for (const piece of piecesOf(text)) {
    if (isRun(piece)) {
      const run = piece.normalize('NFKC');
      for (let at = 0; at < Math.max(1, run.length - 1); at++) {
        const pair = run.slice(at, at + 2);
        if (!HIRAGANA_ONLY.test(pair)) terms.push(hashed(pair));
      }
    } else if (
      !smallWord(piece, language) &&
      !isLeftOut(piece) &&
      !(piece[0] <= '9' && NUMBER.test(piece))
    ) {
      terms.push(hashed(stem(keyOf(piece))));
    }
  }
  return terms;
}

/** Every word of a text, without case, accents or plural ending. A run in a script without spaces stays whole. */
export const wordKeys = (text: string) =>
  piecesOf(text)
    .filter(piece => !isLeftOut(piece))
    .map(piece => (isRun(piece) ? piece.normalize('NFKC') : keyOf(piece)));
