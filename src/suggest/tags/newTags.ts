import { logit, type Signals } from '../logistic';
import type { NewTagSignal } from '../priors';
import { highest, sumOf } from '../../utils/tally';
import { HAS_PAIRED } from '../text/terms';
import type { Chances, Material } from '../titles/drafts';
import { textOf, type Phrase } from '../titles/phrases';
import type { Evidence } from './evidence';
import { foldTag } from './fold';
import { taggedAround } from './votes';

const CANDIDATES = 12;
const HABIT_SAMPLE = 50;

const isName = ({ kind, words, whole }: Phrase) =>
  kind !== 'fragment' &&
  words.length <= 2 &&
  whole >= 0.5 &&
  words.every(({ role, text }) => role === 'content' && text.length > 1);

/** The note's own key words that are not tags yet. */
export function newTagCandidates(
  material: Material,
  chances: Chances,
  { used, names }: Evidence,
): Map<string, Signals<NewTagSignal>> {
  const { subject, phrases, signals, keywords } = material;
  const latest = taggedAround(subject, HABIT_SAMPLE);
  const coined = sumOf(
    latest,
    ({ tags }) => tags.filter(tag => used.get(tag) === 1).length,
  );
  const meanOf = ({ words }: Phrase, amount: (key: string) => number) =>
    sumOf(words, ({ key }) => amount(key)) / words.length;
  const importanceOf = (phrase: Phrase) =>
    meanOf(phrase, key => logit(0.001 + 0.99 * chances.get(key)!));

  const standsOut = ({ words, uses, marked, kind }: Phrase) =>
    uses > 1 ||
    marked ||
    kind === 'opening' ||
    kind === 'heading' ||
    (words.length === 1 && keywords.get(words[0].key)!.uses > 1);

  const candidates = new Map<string, Signals<NewTagSignal>>();
  const ranked = highest(
    phrases
      .filter(isName)
      .filter(standsOut)
      .map(phrase => [
        phrase,
        importanceOf(phrase) + Math.log(1 + phrase.uses),
      ]),
    CANDIDATES,
  );
  for (const phrase of ranked) {
    const tag = foldTag(textOf(phrase.words), names);
    if (
      !tag ||
      used.has(tag) ||
      candidates.has(tag) ||
      subject.asked.tags?.includes(tag)
    )
      continue;
    candidates.set(tag, {
      always: 1,
      importance: importanceOf(phrase),
      habit: Math.log((coined + 1) / (latest.length + 1)),
      repeated: Math.log(1 + phrase.uses),
      rarity: meanOf(phrase, key => signals.get(key)!.rarity),
      early: 1 / (1 + phrase.sentence),
      words: phrase.words.length - 1,
      whole: phrase.whole,
      marked: Number(phrase.marked),
      name: meanOf(phrase, key => signals.get(key)!.capitalised),
      unspaced: Number(HAS_PAIRED.test(tag)),
    });
  }
  return candidates;
}
