// The index is FTS5 with the `ascii` tokenizer, which splits at ASCII signs, folds ASCII case and takes every other
// character as part of a word. All that it does not know about Unicode is done here, alike for notes and queries.
import { IDEOGRAPHS, UNSPACED_LETTERS } from '../words';

const NOT_ASCII = /[\x80-\uffff]+/g;
// Latin, Greek and Cyrillic accents; Hebrew and Arabic vowel points; the soft hyphen, joiners and variation selectors.
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u0670|\u0640|\xad|\u200c|\u200d/g;
const STROKED = /[ßæœøłđðþıς]/g;
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SEPARATOR = /[^\p{L}\p{M}\p{N}\p{Extended_Pictographic}]/gu;

/** For a character class: what is a token by itself, so that a word in a script without spaces is a phrase. */
export const SINGLES = `${IDEOGRAPHS}${UNSPACED_LETTERS}\\p{Extended_Pictographic}`;
const SINGLE = new RegExp(`[${SINGLES}]`, 'gu');

/** The signs that belong to a name such as C++, C# or Notepad++. */
const NAME_SIGNS = /\+\+(?<=[a-z]\+\+)|#(?<=(?<![a-z\d])[a-z]#)(?![a-z])/gi;

const foldRun = (run: string) =>
  run
    // These would come apart into letters and join the word before them.
    .replace(/[™℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .normalize('NFC')
    .replace(STROKED, letter => PLAIN_LETTERS[letter])
    .replace(SEPARATOR, ' ')
    .replace(SINGLE, ' $& ');

// Most runs in a Latin text are one accented letter, quote or dash, and the same few come again and again.
const foldedCharacters = new Map<string, string>();

function fold(run: string): string {
  if (run.length > 1) return foldRun(run);
  const folded = foldedCharacters.get(run) ?? foldRun(run);
  foldedCharacters.set(run, folded);
  return folded;
}

/** A title or a note's `searchText` as it goes into the index. */
export const indexText = (text: string) =>
  text
    .replace(NOT_ASCII, fold)
    .replace(NAME_SIGNS, signs => (signs === '#' ? '♯ ' : '⁺⁺ '));

/** The tokens that the index holds for a text. */
export const searchTokens = (text: string): string[] =>
  indexText(text)
    .toLowerCase()
    .match(/[a-z\d\x80-\uffff]+/g) ?? [];
