// The stretches of a note that could stand alone as a title.
import { sumOf } from '../../utils/tally';
import type { Language } from '../text/languages';
import { isHeading, unmarked } from '../text/prose';
import type { Keyword } from './keywords';
import {
  LONGEST_TITLE,
  MOST_WORDS,
  nounPhrasesFrom,
  sureOfEnd,
} from './nounPhrases';
import { isApart, isSmall, type Line, type Word } from './words';

export interface Phrase {
  /** `opening` is a first line that was written as a title. `framed` is a phrase with the words of a `Frame`. */
  kind: 'opening' | 'heading' | 'sentence' | 'phrase' | 'framed';
  words: Word[];
  /** A closing bracket or question mark. */
  ending: string;
  /** How often it stands in the note, and in which sentence first. */
  uses: number;
  sentence: number;
  marked: boolean;
  /** From 0 to 1: how sure it is that a phrase starts and ends there. */
  whole: number;
}

const LONGEST_LINE = 14;
const NUMBERING =
  /^(?:\d{1,2}(?:\.\d{1,2})*|[ivx]{1,4}|[一二三四五六七八九十])$/i;

export const phraseKey = (words: readonly Word[]) =>
  words.map(({ key }) => key).join(' ');

export const textOf = (words: readonly Word[]) =>
  words
    .map(({ gap, text }, at) => (at ? gap + text : text))
    .join('')
    .replace(/[\s\p{Cc}]+/gu, ' ');

const BRACKETS = [
  '()',
  '[]',
  '{}',
  '<>',
  '“”',
  '«»',
  '（）',
  '「」',
  '《》',
  '【】',
];
const timesIn = (text: string, sign: string) => text.split(sign).length - 1;
const isBalanced = (text: string) =>
  timesIn(text, '"') % 2 === 0 &&
  timesIn(text, '‘') <= timesIn(text, '’') &&
  !text.includes('][') &&
  BRACKETS.every(
    ([open, close]) => timesIn(text, open) === timesIn(text, close),
  );

function kindOfLine(
  { passage, words }: Line,
  lines: readonly Line[],
): Phrase['kind'] | null {
  const isFirst = passage === lines[0].passage;
  if (isHeading(passage)) {
    const isOnlyTop =
      passage.kind === 'top' &&
      lines.every(
        line => line.passage === passage || line.passage.kind !== 'top',
      );
    return isFirst && isOnlyTop ? 'opening' : 'heading';
  }
  const isBare =
    passage.kind === 'paragraph' &&
    /[\p{L}\p{N}]$/u.test(passage.text) &&
    !words.slice(1).some(({ edge }) => edge === 'stop');
  return isFirst && isBare && words.length <= MOST_WORDS ? 'opening' : null;
}

const SHORTEST_CLAUSE = 4;

/** A sentence up to the first noun after which it takes a turn. Empty if it takes none. */
function firstClause(
  words: Word[],
  keywords: Map<string, Keyword>,
  language: Language,
): Word[] {
  const end = words.findIndex((next, at) => {
    const last = words[at - 1];
    if (at < SHORTEST_CLAUSE || isSmall(last) || !next.gap) return false;
    return (
      next.role !== 'other' &&
      next.role !== 'preposition' &&
      sureOfEnd(last, next, keywords.get(last.key)!, language) >= 0.6
    );
  });
  return words.slice(0, Math.max(0, end));
}

export function phrasesOf(
  lines: readonly Line[],
  keywords: Map<string, Keyword>,
  language: Language,
): Phrase[] {
  const phrases = new Map<string, Phrase>();
  let sentence = 0;

  function add(
    kind: Phrase['kind'],
    words: Word[],
    whole: number,
    ending = '',
  ) {
    const key = phraseKey(words);
    const marked = words.every(word => word.marked);
    const known = phrases.get(key);
    if (!known) {
      phrases.set(key, {
        kind,
        words,
        ending,
        whole,
        marked,
        sentence,
        uses: Number(kind === 'phrase'),
      });
      return;
    }
    if (kind === 'phrase') known.uses++;
    else if (kind === 'heading' && known.kind === 'phrase') known.kind = kind;
    if (whole > known.whole) known.words = words;
    known.marked ||= marked;
    known.whole = Math.max(known.whole, whole);
  }

  function addWhole(kind: Phrase['kind'], words: Word[], ending = '') {
    if (
      words.length > LONGEST_LINE ||
      !words.some(({ role }) => role === 'content')
    )
      return;
    const text = textOf(words) + ending;
    if (
      text.length <= LONGEST_TITLE &&
      isBalanced(text) &&
      Number.isFinite(sumOf(words, ({ size }) => size))
    )
      add(kind, words, 1, ending);
  }

  for (const line of lines) {
    const { passage, words } = line;
    const kind = kindOfLine(line, lines);
    if (kind) {
      const numbered =
        words.length > 1 && NUMBERING.test(words[0].text) && isApart(words[1]);
      addWhole(
        kind,
        words.slice(Number(numbered)),
        /[)\]"”»）」》】?？]{0,3}$/.exec(unmarked(passage.text).slice(-3))?.[0],
      );
    }
    words.forEach((word, from) => {
      if (word.edge === 'stop') sentence++;
      if (word.edge === 'stop' && !kind && sentence <= 3) {
        const rest = words.slice(from, from + LONGEST_LINE + 1);
        const length = rest.findIndex(
          (next, at) => at > 0 && next.edge === 'stop',
        );
        const whole = length < 0 ? rest : rest.slice(0, length);
        if (passage.kind === 'paragraph' || sentence === 1)
          addWhole('sentence', whole);
        if (
          sentence === 1 &&
          word.role !== 'other' &&
          word.role !== 'preposition'
        )
          addWhole('sentence', firstClause(whole, keywords, language));
      }
      for (const { to, whole } of nounPhrasesFrom(
        words,
        from,
        keywords,
        language,
      ))
        add('phrase', words.slice(from, to), whole);
    });
  }
  return Array.from(phrases.values());
}
