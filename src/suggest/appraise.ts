import { isWithinTag } from '../notes/syntax';
import type { Library, Neighbour } from './library/Library';
import { chanceOf } from './logistic';
import type { Weights } from './priors';
import { subjectOf, type Asked, type Subject } from './subject';
import { evidenceFor, type Evidence } from './tags/evidence';
import { tagKey } from './tags/fold';
import { newTagCandidates } from './tags/newTags';
import { reasonFor, type Reason } from './tags/reasons';
import { highest, sumOf } from '../utils/tally';
import {
  chancesOf,
  materialOf,
  type Chances,
  type Material,
} from './titles/drafts';
import { rankTitles } from './titles/rank';

/** `both`: the device found it, and the model chose it too. */
export type Source = 'device' | 'model' | 'both';

export interface SuggestedTag {
  tag: string;
  /** That the writer would choose it. */
  chance: number;
  isNew: boolean;
  reason: Reason;
  source: Source;
}

export interface SuggestedTitle {
  title: string;
  source: Source;
}

/** Best first. */
export interface Suggestions {
  tags: SuggestedTag[];
  titles: SuggestedTitle[];
}

/** All that the device makes of a note by itself. */
export interface Appraisal {
  subject: Subject;
  evidence: Evidence;
  material: Material;
  wordChances: Chances;
  tagChances: Map<string, number>;
  titles: string[];
}

const AROUND = 10;
const UNSUITED = 0.7;
const FEWEST_TAGS = 3;
const MOST_TAGS = 6;
export const MOST_NEW = 2;
export const WORTH_SHOWING = 0.1;

/**
 * The weights are learned from tagged notes alone. Where most notes like this one have no tag, they may be a backlog,
 * or none of the writer's tags may suit them.
 */
function chanceOfAnyTag({ library, likenesses }: Subject): number {
  const around = library.nearest(likenesses, AROUND, () => true);
  const untagged = around.filter(({ note }) => note.tags.length === 0);
  const weightOf = (neighbours: Neighbour[]) =>
    sumOf(neighbours, ({ likeness }) => likeness);
  return 1 - (UNSUITED * weightOf(untagged)) / (weightOf(around) || 1);
}

export function appraise(
  library: Library,
  weights: Weights,
  asked: Asked,
): Appraisal {
  const subject = subjectOf(library, asked);
  const evidence = evidenceFor(subject);
  const material = materialOf(subject);
  const wordChances = chancesOf(material, weights.words);
  const tagChances = new Map<string, number>();
  evidence.candidates.forEach((signals, tag) =>
    tagChances.set(tag, chanceOf(weights.tags, signals)),
  );
  newTagCandidates(material, wordChances, evidence).forEach((signals, tag) =>
    tagChances.set(tag, chanceOf(weights.newTags, signals)),
  );
  const titles = rankTitles(material, wordChances, weights.titles);
  return { subject, evidence, material, wordChances, tagChances, titles };
}

/** Gives a test that leaves out the note's own tags, their parents, and those dismissed for it, in any spelling. */
export function offerTest({
  tags = [],
  dismissed = [],
}: Asked): (tag: string) => boolean {
  const barred = new Set([...tags, ...dismissed].map(tagKey));
  return tag =>
    !barred.has(tagKey(tag)) && !tags.some(own => isWithinTag(own, tag));
}

/** Those that may be offered, the likeliest first, each in one spelling. */
export function rankedTags(
  { subject }: Appraisal,
  chances: Map<string, number>,
): string[] {
  const keys = new Set<string>();
  return highest(chances, Infinity)
    .filter(offerTest(subject.asked))
    .filter(tag => keys.size < keys.add(tagKey(tag)).size);
}

/** The best tags, at least three if there are as many. New ones come last: where one is likelier than an existing tag past the second, that tag is left out. */
export function chooseTags(
  appraisal: Appraisal,
  chances: Map<string, number>,
  sourceOf: (tag: string) => Source,
): SuggestedTag[] {
  const { subject, evidence } = appraisal;
  const isNew = (tag: string) => !evidence.used.has(tag);
  const chanceFor = (tag: string | undefined) => chances.get(tag ?? '') ?? 0;
  const ranked = rankedTags(appraisal, chances);
  const known = ranked.filter(tag => !isNew(tag));
  const coined = ranked
    .filter(
      tag =>
        isNew(tag) &&
        chanceFor(tag) >= Math.min(WORTH_SHOWING, chanceFor(known.at(1))),
    )
    .slice(0, MOST_NEW);
  const kept = known
    .filter(
      (tag, rank) => rank < FEWEST_TAGS || chanceFor(tag) >= WORTH_SHOWING,
    )
    .filter(
      (tag, rank) =>
        rank < FEWEST_TAGS - 1 || chanceFor(tag) >= chanceFor(coined.at(0)),
    )
    .slice(0, MOST_TAGS - coined.length);
  const wouldTag = chanceOfAnyTag(subject);
  const { notes, taggedCount } = subject.library;
  // Where few notes have tags, a tag that most of those have seems likely for any note.
  const unlessUbiquitous = (tag: string) =>
    1 -
    (evidence.used.get(tag)! / taggedCount) * (1 - taggedCount / notes.size);
  return [...kept, ...coined].map(tag => ({
    tag,
    chance:
      chanceFor(tag) *
      (isNew(tag) || sourceOf(tag) !== 'device'
        ? 1
        : wouldTag * unlessUbiquitous(tag)),
    isNew: isNew(tag),
    reason: reasonFor(subject, evidence, tag),
    source: sourceOf(tag),
  }));
}

export const onDevice = (appraisal: Appraisal): Suggestions => ({
  tags: chooseTags(appraisal, appraisal.tagChances, () => 'device'),
  titles: appraisal.titles.map(title => ({ title, source: 'device' })),
});

/** Without the tags that only make up the three. */
export const plausible = ({ tags, titles }: Suggestions): Suggestions => ({
  titles,
  tags: tags.filter(
    ({ chance, reason, source }) =>
      source !== 'device' ||
      chance >= WORTH_SHOWING * (reason.kind === 'used' ? 2 : 0.5),
  ),
});
