// The stretches of a note that could stand alone as a title.
import { sumOf } from '../../utils/tally';
import type { Language } from '../text/languages';
import { isHeading, unmarked } from '../text/prose';
import { mainClause, sentencesOf } from './clauses';
import type { Keyword } from './keywords';
import { LONGEST_TITLE, MOST_WORDS, nounPhrasesFrom } from './nounPhrases';
import { isApart, isSmall, type Line, type Word } from './words';

export interface Phrase {
  /** `opening` is a first line that was written as a title. `framed` is a phrase with the words of a `Frame`. `fragment` is the note's first few words, cut anywhere. */
  kind: 'opening' | 'heading' | 'sentence' | 'phrase' | 'framed' | 'fragment';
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
const LONGEST_ENTRY = 4;
const SENTENCES = 3;
const OPENER = /[("'“‘«「《【¿]$/;
const CLOSERS = /^[)\]"'”’»）」》】?？]{0,3}/;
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

const isBare = ({ passage, words }: Line) =>
  /[\p{L}\p{N}]$/u.test(passage.text) &&
  !words.slice(1).some(({ edge }) => edge === 'stop');

/** The first few entries of a note that starts with a list of short ones, in a row. */
function listedFirst(lines: readonly Line[]): Word[] {
  const entries = lines.slice(0, 3);
  const isEntry = (line: Line) =>
    line.passage.kind === lines[0].passage.kind &&
    line.words.length <= LONGEST_ENTRY &&
    isBare(line);
  if (entries.length < 2 || !entries.every(isEntry)) return [];
  if (sumOf(entries, ({ words }) => words.length) > MOST_WORDS) entries.pop();
  return entries.flatMap(({ words: [first, ...rest] }) => [
    { ...first, gap: ', ' },
    ...rest,
  ]);
}

/** The signs after a line's last word. */
const signsAfter = ({ passage }: Line) =>
  /[^\p{L}\p{N}]*$/u.exec(unmarked(passage.text).slice(-4))![0];

function kindOfLine(line: Line, lines: readonly Line[]): Phrase['kind'] | null {
  const { passage, words } = line;
  const isFirst = passage === lines[0].passage;
  if (isHeading(passage)) {
    const isOnlyTop =
      passage.kind === 'top' &&
      lines.every(other => other === line || other.passage.kind !== 'top');
    return isFirst && isOnlyTop ? 'opening' : 'heading';
  }
  const isLabel =
    passage.kind === 'paragraph' &&
    isBare(line) &&
    words.length <= MOST_WORDS &&
    !(/^\p{Ll}/u.test(passage.text) && listedFirst(lines).length);
  return isFirst && isLabel ? 'opening' : null;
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

  function addWhole(kind: Phrase['kind'], bare: Word[], ending = '') {
    if (
      bare.length > LONGEST_LINE ||
      !bare.some(({ role }) => role === 'content') ||
      bare.some(({ size }) => size === Infinity)
    )
      return;
    const [first, ...rest] = bare;
    const opener = (kind !== 'sentence' && OPENER.exec(first.gap)?.[0]) || '';
    const words = [{ ...first, text: opener + first.text }, ...rest];
    const text = textOf(words) + ending;
    if (text.length <= LONGEST_TITLE && isBalanced(text))
      add(kind, words, 1, ending);
  }

  addWhole('sentence', listedFirst(lines));
  for (const line of lines) {
    const kind = kindOfLine(line, lines);
    if (kind) {
      const [first, second] = line.words;
      const numbered = second && NUMBERING.test(first.text) && isApart(second);
      addWhole(
        kind,
        line.words.slice(numbered ? 1 : 0),
        CLOSERS.exec(signsAfter(line))?.[0],
      );
    }
    for (const { words, ending } of sentencesOf(line.words, signsAfter(line))) {
      sentence++;
      const most = line.passage.kind === 'paragraph' ? SENTENCES : 1;
      if (kind !== 'heading' && sentence <= most) {
        if (!kind) addWhole('sentence', words, ending);
        if (!ending) addWhole('sentence', mainClause(words, language));
      }
      for (let from = 0; from < words.length; from++) {
        for (const { to, whole } of nounPhrasesFrom(
          words,
          from,
          keywords,
          language,
        ))
          add('phrase', words.slice(from, to), whole);
      }
    }
  }
  const start = lines.at(0)?.words.slice(0, LONGEST_ENTRY) ?? [];
  for (let to = 2; to <= start.length && !isApart(start[to - 1]); to++) {
    if (
      !isSmall(start[0]) &&
      !isSmall(start[to - 1]) &&
      !phrases.has(phraseKey(start.slice(0, to)))
    )
      addWhole('fragment', start.slice(0, to));
  }
  return Array.from(phrases.values());
}
