import { holderCount } from '../library/postings';
import type { Subject } from '../subject';
import { chineseWords, hiraganaRole, isJapanese } from '../text/eastAsian';
import { isAside } from '../text/english';
import { ENGLISH, smallWord, type SmallWord } from '../text/languages';
import {
  isHeading,
  MARK_END,
  MARK_START,
  unmarked,
  type Passage,
} from '../text/prose';
import {
  ADDRESS,
  HASHTAG,
  LETTER,
  PAIRED,
  termsOf,
  type Term,
} from '../text/terms';

export interface Word {
  text: string;
  /** What stands between it and the word before. */
  gap: string;
  role: SmallWord | 'content' | 'number';
  /** The same for every form of the word. */
  key: string;
  terms: Term[];
  /** Towards a title's length: see `sizeOf`. */
  size: number;
  /** `mark`: bold, code or a link starts or ends here. `pause`: a comma, bracket or the like. `stop`: a sentence starts. */
  edge: 'none' | 'mark' | 'pause' | 'stop';
  marked: boolean;
}

export interface Line {
  passage: Passage;
  words: Word[];
}

const HAN = '\\u3005\\u3400-\\u4dbf\\u4e00-\\u9fff';
const SPACED = `(?:[a-zA-Z\\d]{1,100}|${LETTER}){1,100}`;
const WORD = new RegExp(
  [
    `(${ADDRESS}|${HASHTAG})`,
    `([\\u3041-\\u3096]{1,100})`,
    `([${HAN}]{1,500})`,
    '[\\u30a1-\\u30fc]{1,100}',
    `[${PAIRED}]{1,200}`,
    '\\b(?:Dr|Mrs?|Ms|Prof|St|vs|e\\.g|i\\.e)\\.',
    '\\d{1,3}(?:[:,]\\d{2,3}){1,4}\\b',
    // An article or preposition that lost its vowel, as in l'eau.
    "[ldLD]['’](?=\\p{L})",
    `(?:(?<!\\S)\\.)?${SPACED}(?:['’./_&@-]${SPACED}){0,8}(?:\\+\\+|[#%](?!\\w))?`,
  ].join('|'),
  'gu',
);
const STOP = /[.!?]['"’”)]?\s|[。！？।|\t]/;
const SIZED = new RegExp(
  `[${HAN}\\u3041-\\u30fc\\uac00-\\ud7a3]|[${PAIRED}]{1,5}|${SPACED}`,
  'gu',
);
/** How much running text is searched for a title. Headings count wherever they are. */
const PROSE_LENGTH = 5000;
const MOST_HEADINGS = 60;

/** A text's length in words, or in characters where those are the syllables of Chinese, Japanese or Korean. */
export const sizeOf = (text: string) => text.match(SIZED)?.length ?? 0;

export const isSmall = ({ role }: Word) =>
  role !== 'content' && role !== 'number';

export const isApart = (word: Word | undefined) =>
  !word || word.edge === 'pause' || word.edge === 'stop';

function edgeOf(signedGap: string, gap: string): Word['edge'] {
  if (STOP.test(gap)) return 'stop';
  if (/^['’] $/.test(gap)) return 'mark';
  if (gap.trim() || gap.length > 1) return 'pause';
  return signedGap === gap ? 'none' : 'mark';
}

/** Gives a function that splits text in a note's language into words. */
export function wordSplitter({
  prose,
  counts,
  library,
}: Subject): (text: string) => Word[] {
  const { language } = prose;
  const japanese = isJapanese(prose.text);
  const forms = new Map<
    string,
    Pick<Word, 'role' | 'key' | 'terms' | 'size'>
  >();

  function formOf(text: string) {
    let form = forms.get(text);
    if (!form) {
      const terms = termsOf(text, language);
      const lowerCase = text.toLowerCase().replace(/['’.]$/, '');
      const termless = /^\d/.test(text) ? 'number' : 'other';
      const isAdverb = language === ENGLISH && isAside(text);
      const role =
        smallWord(lowerCase, language) ??
        (terms.length && !isAdverb ? 'content' : termless);
      form = {
        role,
        key: terms.join() || lowerCase,
        terms,
        size: sizeOf(text),
      };
      forms.set(text, form);
    }
    return form;
  }

  function timesSeen(pair: string): number {
    const [term] = formOf(pair).terms;
    return (counts.get(term) ?? 0) ** 2 + holderCount(library.postings, term);
  }

  return line => {
    const words: Word[] = [];
    let end = 0;
    let marked = false;
    for (const match of line.matchAll(WORD)) {
      const signedGap = line.slice(end, match.index);
      let gap = signedGap === ' ' ? signedGap : unmarked(signedGap);
      let edge = end ? edgeOf(signedGap, gap) : 'stop';
      if (signedGap !== gap)
        marked =
          signedGap.lastIndexOf(MARK_START) > signedGap.lastIndexOf(MARK_END);
      end = match.index + match[0].length;
      if (match[1]) {
        words.push({
          text: match[1],
          gap,
          edge: 'stop',
          marked,
          role: 'other',
          key: '',
          terms: [],
          size: Infinity,
        });
        continue;
      }
      const parts =
        match[3] && !japanese
          ? chineseWords(match[3], timesSeen)
          : [
              {
                text: match[0],
                role: match[2] ? hiraganaRole(match[2]) : undefined,
              },
            ];
      for (const { text, role } of parts) {
        const { key, terms, size, role: usual } = formOf(text);
        words.push({
          text,
          gap,
          edge,
          marked,
          role: role ?? usual,
          key,
          terms,
          size,
        });
        gap = '';
        edge = 'none';
      }
    }
    return words;
  };
}

export function linesOf(
  { prose }: Subject,
  wordsIn: (text: string) => Word[],
): Line[] {
  const lines: Line[] = [];
  let room = PROSE_LENGTH;
  let headings = 0;
  for (const passage of prose.passages) {
    if (isHeading(passage) ? ++headings > MOST_HEADINGS : room <= 0) continue;
    const words = wordsIn(passage.text.slice(0, PROSE_LENGTH));
    if (words.length) lines.push({ passage, words });
    room -= Math.max(passage.text.length, words.length * 5);
  }
  return lines;
}
