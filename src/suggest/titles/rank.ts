import { LIMITS } from '../../notes/limits';
import { chanceOf, type Signals } from '../logistic';
import type { TitleSignal } from '../priors';
import { highest, sumOf } from '../../utils/tally';
import { draftsOf, type Chances, type Material } from './drafts';
import { textOf, type Phrase } from './phrases';
import { inStyle, saysSomething } from './style';
import { isSmall } from './words';

export const TITLE_COUNT = 3;

/** Overlap with the writer's own titles is learned. How well a draft reads can't be, so it is set here. */
function readability(
  { kind, whole, words }: Phrase,
  { style }: Material,
): number {
  if (kind === 'opening') return 3;
  if (kind === 'heading') return 1.15;
  if (kind !== 'sentence')
    return (
      (0.4 + 0.6 * whole) * (words.length === 1 && style.size > 2 ? 0.85 : 1)
    );
  const isChatty = words.some(({ role }) => role === 'other');
  return (
    (isChatty ? 0.6 : 0.85) *
    Math.min(1, (style.size * 1.5) / sumOf(words, ({ size }) => size))
  );
}

function written(
  { subject, style, keywords }: Material,
  phrase: Phrase,
): string {
  const words = phrase.words.map((word, at) => {
    const keyword = keywords.get(word.key);
    const openedSentence =
      at > 0 && phrase.kind === 'framed' && word.edge === 'stop';
    return openedSentence && keyword && keyword.lowerCase > keyword.capitalised
      ? { ...word, text: word.text.toLowerCase() }
      : word;
  });
  return inStyle(textOf(words) + phrase.ending, style, subject.prose.language);
}

/** The first few that no note has and that differ from each other: in more than a word, if there are enough of those. */
export function distinctTitles(
  { subject, wordsIn }: Material,
  titles: readonly string[],
): string[] {
  const kept = new Map<string, Set<string>>();
  for (const mostShared of [0.6, 0.99]) {
    for (const title of titles) {
      if (kept.size === TITLE_COUNT) break;
      if (
        !saysSomething(title) ||
        title.length > LIMITS.titleLength ||
        subject.library.hasTitle(title)
      )
        continue;
      const keys = new Set(
        wordsIn(title.replaceAll('-', ' '))
          .filter(word => !isSmall(word))
          .map(({ key }) => key),
      );
      const isNear = (other: Set<string>) => {
        const either = new Set([...keys, ...other]).size;
        return keys.size + other.size - either >= mostShared * either;
      };
      if (!Array.from(kept.values()).some(isNear)) kept.set(title, keys);
    }
  }
  return Array.from(kept.keys());
}

export function rankTitles(
  material: Material,
  chances: Chances,
  weights: Signals<TitleSignal>,
): string[] {
  const scored = draftsOf(material, chances).map(
    ({ phrase, signals }): [Phrase, number] => [
      phrase,
      chanceOf(weights, signals) * readability(phrase, material),
    ],
  );
  return distinctTitles(
    material,
    highest(scored, Infinity).map(phrase => written(material, phrase)),
  );
}
