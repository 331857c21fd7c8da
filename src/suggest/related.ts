import { termIn, weightOf } from './library/entries';
import type { Library } from './library/Library';
import { rarity } from './library/postings';
import { subjectOf, type Asked } from './subject';
import { isSimilar } from './tags/reasons';
import { highest } from '../utils/tally';
import { keywordsOf } from './titles/keywords';
import { linesOf, wordSplitter } from './titles/words';

export interface RelatedNote {
  id: string;
  title: string;
  /** The words that most make the two notes alike. */
  shared: string[];
}

const MOST_NOTES = 5;
const MOST_WORDS = 3;

/** The notes most like this one that no link ties to it yet. */
export function relatedTo(library: Library, asked: Asked): RelatedNote[] {
  const subject = subjectOf(library, asked);
  const linked = new Set([
    ...(asked.linksTo ?? []),
    ...(asked.linkedFrom ?? []),
  ]);
  const keywords = keywordsOf(linesOf(subject, wordSplitter(subject)));
  const words = Array.from(keywords.values(), ({ word }) => word).filter(
    ({ role, text }) => role === 'content' && text.length > 1,
  );
  const closest = subject.likenesses.reduce(
    (best, likeness) => Math.max(best, likeness),
    0,
  );
  return library
    .nearest(subject.likenesses, MOST_NOTES, ({ id }) => !linked.has(id))
    .filter(({ likeness }) => isSimilar(likeness, closest))
    .map(({ note: { id, title, entries } }) => {
      const theirs = new Map(
        Array.from(entries, entry => [termIn(entry), weightOf(entry)]),
      );
      const share = (term: number) =>
        (subject.vector.get(term) ?? 0) *
        (theirs.get(term) ?? 0) *
        rarity(library.postings, term);
      const weighed = words.map(({ text, terms }): [string, number] => [
        text,
        Math.min(...terms.map(share)),
      ]);
      return {
        id,
        title,
        shared: highest(
          weighed.filter(([, weight]) => weight > 0),
          MOST_WORDS,
        ),
      };
    });
}
