import type { KnownNote } from '../library/Library';
import type { Subject } from '../subject';
import { highest } from '../../utils/tally';
import type { Evidence } from './evidence';
import { sampleOf } from './votes';

/** A fact that the user can check. `other` is the title of the closest similar note, or the tag that this one goes with. */
export interface Reason {
  kind:
    | 'title'
    | 'named'
    | 'similar'
    | 'linksTo'
    | 'linkedFrom'
    | 'folder'
    | 'together'
    | 'used'
    | 'new';
  count: number;
  other?: string;
}

/** Below this cosine, two notes share no more than any two in one language. */
const BY_CHANCE = 0.07;
const PLAINLY_ALIKE = 0.15;
const NEAREST = 10;

export const isSimilar = (likeness: number, closest: number) =>
  likeness >= Math.max(BY_CHANCE, Math.min(PLAINLY_ALIKE, closest / 3));

/** The most telling of the things that are true of a tag and a note. */
export function reasonFor(
  subject: Subject,
  evidence: Evidence,
  tag: string,
): Reason {
  const { asked } = subject;
  const holders = sampleOf(subject, tag, Infinity);
  if (holders.length === 0) return { kind: 'new', count: 0 };
  const withTag = (notes: readonly KnownNote[]) =>
    notes.filter(({ tags }) => tags.includes(tag));
  const nearest = evidence.neighbours.slice(0, NEAREST);
  const similar = withTag(
    nearest
      .filter(({ likeness }) => isSimilar(likeness, nearest[0].likeness))
      .map(({ note }) => note),
  );
  const signals = evidence.candidates.get(tag);
  const named = evidence.inText.get(tag)?.count ?? 0;
  const linksTo = withTag(evidence.linksTo).length;
  const linkedFrom = withTag(evidence.linkedFrom).length;
  const inFolder = holders.filter(
    ({ folderId }) => folderId && folderId === asked.folderId,
  ).length;
  const weighed: [Reason, number][] = [
    [{ kind: 'title', count: Number(evidence.inTitle.has(tag)) }, 6],
    [{ kind: 'linksTo', count: linksTo }, linksTo * 2],
    [{ kind: 'linkedFrom', count: linkedFrom }, linkedFrom * 1.5],
    [{ kind: 'named', count: named }, 1.5 + Math.log2(named)],
    [
      { kind: 'similar', count: similar.length, other: similar.at(0)?.title },
      similar.length,
    ],
    [{ kind: 'folder', count: inFolder }, (signals?.folder ?? 0) * 2.5],
    ...(asked.tags ?? []).map((other): [Reason, number] => {
      const count = holders.filter(({ tags }) => tags.includes(other)).length;
      return [
        { kind: 'together', count, other },
        (count / ((evidence.used.get(other) ?? 0) + 2)) * 5,
      ];
    }),
    [{ kind: 'used', count: holders.length }, 0.5],
  ];
  return highest(
    weighed.filter(([{ count }]) => count > 0),
    1,
  )[0];
}
