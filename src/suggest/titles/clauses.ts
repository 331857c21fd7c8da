import { isLeadIn, isTurn, looksLikeAdjective } from '../text/english';
import { ENGLISH, type Language } from '../text/languages';
import { isSmall, type Word } from './words';

const SHORTEST = 3;

/** The sentences of a line, each with its question mark. `after` is what follows the line's last word. */
export function sentencesOf(words: readonly Word[], after: string) {
  const starts = words.flatMap(({ edge }, at) => (edge === 'stop' ? at : []));
  return starts.map((from, at) => {
    const to = starts.at(at + 1);
    const signs = to === undefined ? after : words[to].gap;
    return {
      words: words.slice(from, to),
      ending: /^\s?[?？]/.exec(signs)?.[0],
    };
  });
}

/** A sentence without its lead-in, such as "Today I learned that", and up to where it first takes a turn. Empty if little is left. */
export function mainClause(sentence: Word[], language: Language): Word[] {
  const isEnglish = (word: Word, test: (lowerCase: string) => boolean) =>
    language === ENGLISH && test(word.text.toLowerCase());
  const start = sentence.findIndex(word => !isEnglish(word, isLeadIn));
  const words = sentence.slice(Math.max(0, start));
  const breaks = (word: Word) =>
    word.edge === 'pause' || isEnglish(word, isTurn);
  const turn = words.findIndex((word, at) => at > 1 && breaks(word));
  const clause = turn < 0 ? words : words.slice(0, turn);
  // An "and" near either end joins two nouns, not two clauses.
  const and = clause.findIndex(
    ({ role }, at) =>
      role === 'and' &&
      at > SHORTEST &&
      at < clause.length - SHORTEST &&
      !looksLikeAdjective(clause[at - 1].text),
  );
  const kept = and < 0 ? clause : clause.slice(0, and);
  while (kept.length && isEnglish(kept[kept.length - 1], isLeadIn)) kept.pop();
  const standsAlone =
    kept.length >= SHORTEST &&
    (!isSmall(kept[0]) || kept[0].role === 'article') &&
    !isSmall(kept[kept.length - 1]);
  return standsAlone ? kept : [];
}
