import type { Neighbour } from '../library/Library';
import { chanceOf, logit, type Signals } from '../logistic';
import type { TitleSignal, WordSignal } from '../priors';
import type { Subject } from '../subject';
import { highest, sumOf } from '../../utils/tally';
import { framed, framesOf, suits } from './frames';
import { keywordSignals, keywordsOf, type Keyword } from './keywords';
import { phrasesOf, type Phrase } from './phrases';
import { saysSomething, styleFor, type Style } from './style';
import { isSmall, linesOf, wordSplitter, type Word } from './words';

/** What titles are made from. It does not depend on any learned weight. */
export interface Material {
  subject: Subject;
  wordsIn: (text: string) => Word[];
  neighbours: Neighbour[];
  style: Style;
  keywords: Map<string, Keyword>;
  signals: Map<string, Signals<WordSignal>>;
  phrases: Phrase[];
}

export interface Draft {
  phrase: Phrase;
  signals: Signals<TitleSignal>;
}

/** By a word's key, the chance that the writer would put it in the title. */
export type Chances = Map<string, number>;

const NEIGHBOURS = 20;
const SHORTLIST = 40;
const COMBINED = 8;
const CENTRAL = 0.3;
const SMALL_WORD_CHANCE = 0.15;

export function materialOf(subject: Subject): Material {
  const wordsIn = wordSplitter(subject);
  const lines = linesOf(subject, wordsIn);
  const keywords = keywordsOf(lines);
  const neighbours = subject.library.nearest(
    subject.likenesses,
    NEIGHBOURS,
    ({ title }) => saysSomething(title),
  );
  return {
    subject,
    wordsIn,
    neighbours,
    keywords,
    style: styleFor(subject, neighbours),
    signals: keywordSignals(subject, keywords, neighbours),
    phrases: phrasesOf(lines, keywords, subject.prose.language),
  };
}

export const chancesOf = (
  { signals }: Material,
  weights: Signals<WordSignal>,
): Chances =>
  new Map(
    Array.from(signals, ([key, known]) => [key, chanceOf(weights, known)]),
  );

/** The overlap, from 0 to 1, to expect between these words and the title that the writer would choose. */
export function promiseOf(
  words: readonly Word[],
  chances: Chances,
  style: Style,
): number {
  let shared = 0;
  let size = 0;
  words.forEach((word, at) => {
    size += word.size;
    if (words.findIndex(({ key }) => key === word.key) < at) return;
    shared +=
      word.size *
      (isSmall(word) ? SMALL_WORD_CHANCE : (chances.get(word.key) ?? 0));
  });
  return Math.min(0.95, (2 * shared) / (size + style.size)) || 0;
}

export function draftsOf(material: Material, chances: Chances): Draft[] {
  const { phrases, style } = material;
  const promised = highest(
    phrases.map(phrase => [phrase, promiseOf(phrase.words, chances, style)]),
    Infinity,
  );
  const nouns = promised.filter(
    ({ kind, whole, words }) =>
      kind !== 'sentence' &&
      kind !== 'fragment' &&
      whole >= 0.6 &&
      words.every(({ role }) => role !== 'other'),
  );
  const topChance = Math.max(0.01, ...chances.values());

  function drafted(phrase: Phrase, frameShare = 0): Draft {
    const { kind, words } = phrase;
    const named = words
      .filter(word => !isSmall(word))
      .map(({ key }) => (chances.get(key) ?? 0) / topChance);
    const length = Math.log(sumOf(words, ({ size }) => size) / style.size);
    const signals = {
      always: 1,
      promise: logit(promiseOf(words, chances, style) + 0.01),
      longer: Math.max(0, length),
      shorter: Math.max(0, -length),
      weakestWord: Math.min(1, ...named),
      strongestWord: Math.max(0, ...named),
      smallWords: 1 - named.length / words.length,
      repeated: Math.log(Math.max(1, phrase.uses)) * Number(words.length > 1),
      early: 1 / (1 + phrase.sentence),
      marked: Number(phrase.marked),
      whole: phrase.whole,
      opening: Number(kind === 'opening'),
      heading: Number(kind === 'heading'),
      sentence: Number(kind === 'sentence'),
      framed: Number(kind === 'framed'),
      frameShare,
    };
    return { phrase, signals };
  }

  return [
    ...promised
      .filter(({ kind }, rank) => rank < SHORTLIST || kind === 'opening')
      .map(phrase => drafted(phrase)),
    ...framesOf(
      material.neighbours,
      material.wordsIn,
      key => (chances.get(key) ?? 0) >= topChance * CENTRAL,
    ).flatMap(frame =>
      nouns
        .slice(0, SHORTLIST * 3)
        .filter(phrase => suits(phrase, frame))
        .slice(0, COMBINED)
        .map(phrase => drafted(framed(phrase, frame), frame.share)),
    ),
  ];
}
