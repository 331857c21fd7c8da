import { countIn, termIn, titleEntries } from '../library/entries';
import type { Neighbour } from '../library/Library';
import { holderCount, rarity } from '../library/postings';
import type { Signals } from '../logistic';
import type { WordSignal } from '../priors';
import type { Subject } from '../subject';
import { sumOf, tally } from '../../utils/tally';
import { isHeading } from '../text/prose';
import { HAS_PAIRED, type Term } from '../text/terms';
import { isApart, isSmall, type Line, type Word } from './words';

/** All the uses of one word in a note. */
export interface Keyword {
  word: Word;
  uses: number;
  /** How many words came before its first use. */
  first: number;
  inFirstSentence: boolean;
  inFirstHeading: boolean;
  inHeadings: number;
  inParagraphs: number;
  marked: number;
  /** In the middle of a sentence. */
  capitalised: number;
  lowerCase: number;
  /** How often it is the first or the last word of a phrase. */
  opens: number;
  closes: number;
  /** How often an article follows it, which makes it a verb. */
  takesObject: number;
  /** How often it follows an article or a preposition, which makes it a noun. */
  afterLink: number;
}

export const closesPhrase = (next: Word | undefined) =>
  isApart(next) || (isSmall(next!) && next!.role !== 'article');

const introducesNoun = ({ role, key }: Word) =>
  role === 'article' ||
  key === 'this' ||
  (role === 'preposition' && key !== 'to');

export function keywordsOf(lines: readonly Line[]): Map<string, Keyword> {
  const keywords = new Map<string, Keyword>();
  let position = 0;
  let sentences = 0;
  let headings = 0;
  for (const { passage, words } of lines) {
    const heading = isHeading(passage);
    if (heading) headings++;
    words.forEach((word, at) => {
      if (word.edge === 'stop' && passage.kind === 'paragraph') sentences++;
      if (isSmall(word)) return;
      const keyword = keywords.get(word.key) ?? {
        word,
        uses: 0,
        first: position,
        inFirstSentence: false,
        inFirstHeading: false,
        inHeadings: 0,
        inParagraphs: 0,
        marked: 0,
        capitalised: 0,
        lowerCase: 0,
        opens: 0,
        closes: 0,
        takesObject: 0,
        afterLink: 0,
      };
      keywords.set(word.key, keyword);
      const before = isApart(word) ? undefined : words[at - 1];
      const next = words.at(at + 1);
      position++;
      keyword.uses++;
      keyword.inFirstSentence ||=
        sentences === 1 && passage.kind === 'paragraph' && position < 40;
      keyword.inFirstHeading ||= heading && headings === 1;
      if (heading) keyword.inHeadings++;
      if (passage.kind === 'paragraph') keyword.inParagraphs++;
      if (word.marked) keyword.marked++;
      if (word.text === word.text.toLowerCase()) keyword.lowerCase++;
      else if (before && !heading) keyword.capitalised++;
      if (!before || isSmall(before)) keyword.opens++;
      if (before && introducesNoun(before)) keyword.afterLink++;
      if (closesPhrase(next)) keyword.closes++;
      else if (next?.role === 'article') keyword.takesObject++;
    });
  }
  return keywords;
}

/** For each keyword, what tells whether this writer would put it in the title. */
export function keywordSignals(
  { library, self, counts }: Subject,
  keywords: Map<string, Keyword>,
  neighbours: readonly Neighbour[],
): Map<string, Signals<WordSignal>> {
  const { postings } = library;
  const own = new Set(
    self && titleEntries(self.entries).filter(countIn).map(termIn),
  );
  const nearTitles = new Map<Term, number>();
  const nearWeight = 0.02 + sumOf(neighbours, ({ likeness }) => likeness ** 2);
  for (const { note, likeness } of neighbours) {
    for (const entry of titleEntries(note.entries))
      tally(nearTitles, termIn(entry), likeness ** 2 / nearWeight);
  }

  const overTerms = ({ word }: Keyword, amount: (term: Term) => number) =>
    sumOf(word.terms, amount) / (word.terms.length || 1);
  const countOf = ({ word, uses }: Keyword) =>
    word.terms.length
      ? Math.min(...word.terms.map(term => counts.get(term) ?? 1))
      : uses;
  const rarityOf = (keyword: Keyword) =>
    overTerms(keyword, term => rarity(postings, term)) /
    (1 + Math.log(postings.noteCount + 2));
  const weightOf = (keyword: Keyword) =>
    Math.sqrt(countOf(keyword)) * rarityOf(keyword);
  /** Against the usual rate of one in twenty. */
  const titleRate = (term: Term) =>
    Math.log(
      ((library.titleTerms.get(term) ?? 0) - Number(own.has(term)) + 0.25) /
        (Math.max(0, holderCount(postings, term) - Number(!!self)) / 20 + 0.25),
    );
  const topWeight = Math.max(0.01, ...Array.from(keywords.values(), weightOf));

  const signals = new Map<string, Signals<WordSignal>>();
  keywords.forEach((keyword, key) => {
    const { word, uses } = keyword;
    signals.set(key, {
      always: 1,
      vocabulary: Math.log(keywords.size / 100),
      count: Math.log(countOf(keyword)),
      inParagraphs: Math.log(1 + keyword.inParagraphs),
      weight: weightOf(keyword) / topWeight,
      rarity: rarityOf(keyword),
      position: Math.log(2 + keyword.first) - 3,
      inFirstSentence: Number(keyword.inFirstSentence),
      inFirstHeading: Number(keyword.inFirstHeading),
      inHeadings: Math.log(1 + keyword.inHeadings),
      marked: keyword.marked / (uses + 1),
      capitalised: keyword.capitalised / (uses + 1),
      closes: keyword.closes / (uses + 1),
      afterLink: keyword.afterLink / (uses + 1),
      takesObject: keyword.takesObject / (uses + 1),
      titleRate: overTerms(keyword, titleRate),
      inNearTitles: Math.sqrt(
        overTerms(keyword, term => nearTitles.get(term) ?? 0),
      ),
      isTag: Number(
        (library.tagged.get(word.text.toLowerCase())?.size ?? 0) >
          Number(!!self?.tags.includes(word.text.toLowerCase())),
      ),
      isNumber: Number(word.role === 'number'),
      unspaced: Number(HAS_PAIRED.test(word.text)),
    });
  });
  return signals;
}
