import { LIMITS } from '../../notes/limits';
import { chanceOf, type Signals } from '../logistic';
import type { TitleSignal } from '../priors';
import { highest, sumOf } from '../../utils/tally';
import { draftsOf, type Chances, type Material } from './drafts';
import { UNLIKELY } from './nounPhrases';
import { textOf, type Phrase } from './phrases';
import { inStyle, saysSomething } from './style';
import { isSmall } from './words';

export const TITLE_COUNT = 3;

/** Overlap with the writer's own titles is learned. How well a draft reads can't be, so it is set here. */
function readability(
  { kind, whole, words, sentence }: Phrase,
  { style }: Material,
  dwells: boolean,
): number {
  if (kind === 'opening') return 3;
  // "Step 2: …" names only a part.
  if (kind === 'heading')
    return /^(?:step|part|chapter|day) \d/i.test(textOf(words)) ? 0.5 : 1.15;
  if (kind === 'fragment') return 0.01;
  if (kind !== 'sentence')
    return (
      (0.3 + 0.7 * whole) * (words.length === 1 && style.size > 2 ? 0.8 : 1)
    );
  const isChatty = words.some(({ role }) => role === 'other');
  // A jotting that dwells on no word is best told by how it starts.
  const worth = dwells ? 0.85 : sentence <= 1 ? 2 : 1;
  return (
    worth *
    (isChatty ? 0.7 : 1) *
    Math.min(1, (style.size * 1.5) / sumOf(words, ({ size }) => size))
  );
}

function written(
  { subject, style, keywords }: Material,
  phrase: Phrase,
): string {
  const words = phrase.words.map((word, at) => {
    const keyword = keywords.get(word.key);
    if (!keyword) return word;
    const usual = keyword.word.text;
    // As in GitHub or SSH.
    if (
      /.\p{Lu}/u.test(usual) &&
      usual.toLowerCase() === word.text &&
      keyword.lowerCase * 2 <= keyword.uses
    )
      return { ...word, text: usual };
    const openedSentence =
      at > 0 && phrase.kind === 'framed' && word.edge === 'stop';
    return openedSentence && keyword.lowerCase > keyword.capitalised
      ? { ...word, text: word.text.toLowerCase() }
      : word;
  });
  return inStyle(textOf(words) + phrase.ending, style, subject.prose.language);
}

/** The first few that no note has and that differ from each other: if there are enough, in more than a word, and by more than leaving words out. */
export function distinctTitles(
  { subject, wordsIn }: Material,
  titles: readonly string[],
  spares: readonly string[] = [],
): string[] {
  const kept = new Map<string, Set<string>>();
  for (const choosy of [true, false]) {
    for (const title of choosy ? titles : titles.concat(spares)) {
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
        const shared = keys.size + other.size - either;
        return choosy
          ? shared === keys.size || shared >= 0.6 * either
          : shared === either;
      };
      if (!Array.from(kept.values()).some(isNear)) kept.set(title, keys);
    }
  }
  return Array.from(kept.keys());
}

/** A lone word or a later heading, which says little unless the note dwells on it. */
const isSlight = ({ kind, words, marked, sentence }: Phrase) =>
  kind === 'heading'
    ? sentence > 1
    : kind === 'phrase' && words.length === 1 && !marked;

export function rankTitles(
  material: Material,
  chances: Chances,
  weights: Signals<TitleSignal>,
): string[] {
  const { keywords } = material;
  const dwells = Array.from(keywords.values()).some(({ uses }) => uses > 1);
  const scored = draftsOf(material, chances).map(
    ({ phrase, signals }): [Phrase, number] => [
      phrase,
      chanceOf(weights, signals) * readability(phrase, material, dwells),
    ],
  );
  const ranked = highest(scored, Infinity);
  // Three with the same frame would be no choice.
  const framed = ranked.find(({ kind }) => kind === 'framed');
  const isMakeshift = (phrase: Phrase) =>
    phrase.kind === 'fragment' ||
    phrase.whole <= UNLIKELY ||
    (phrase.kind === 'framed' && phrase !== framed) ||
    (isSlight(phrase) &&
      phrase.words.every(({ key }) => (keywords.get(key)?.uses ?? 1) === 1));
  const [titles, spares] = [false, true].map(makeshift =>
    ranked
      .filter(phrase => isMakeshift(phrase) === makeshift)
      .map(phrase => written(material, phrase)),
  );
  return distinctTitles(material, titles, spares);
}
