import { wordDifferences, type Difference } from '../utils/difference';
import { MARKER, unshield, unwrapped, type Shielded } from './shield';

const INLINE_MARKS = String.raw`${MARKER.source}|\*+|\b_+|_+\b|==|~~|</?[a-z]+>|[\[\]|]`;
const LINE_MARKS = String.raw`^[ \t]{0,40}(?:#{1,6}|[-*+](?: \[[ xX]\])?|\d{1,9}[.)]|>) `;

const FIRST_ATOM = 0xf0000;
const ATOM = /[\u{f0000}-\u{ffffd}]/gu;

/** How many changes apart a link or a mark may be taken out and put back. */
const FARTHEST_MOVE = 40;

/** Turns each marker and each Markdown mark into one private character, which a comparison can't split, and back. */
function atomsFor(shielded: Shielded, pattern: RegExp) {
  const marks: string[] = [];
  const atoms = new Map<string, string>();
  return {
    pack: (text: string) =>
      text.replace(ATOM, '').replace(pattern, mark => {
        if (!atoms.has(mark)) {
          atoms.set(mark, String.fromCodePoint(FIRST_ATOM + marks.length));
          marks.push(unshield(mark, shielded));
        }
        return atoms.get(mark)!;
      }),
    unpack: (text: string) =>
      text.replace(ATOM, atom => marks[atom.codePointAt(0)! - FIRST_ATOM]),
  };
}

/** The shortest run of changes from `start` that puts back every atom it takes out, as one change, with where it ends. */
function balancedRun(
  before: string,
  changes: Difference[],
  start: number,
  mayAddPair: (atom: string) => boolean,
) {
  const owed = new Map<string, number>();
  function count(text: string, step: number) {
    for (const atom of text.match(ATOM) ?? []) {
      const total = (owed.get(atom) ?? 0) + step;
      if (total === 0) owed.delete(atom);
      else owed.set(atom, total);
    }
  }

  const { from } = changes[start];
  const run = { from, to: from, insert: '' };
  const last = Math.min(changes.length - 1, start + FARTHEST_MOVE);
  for (let end = start; end <= last; end++) {
    const change = changes[end];
    count(before.slice(change.from, change.to), 1);
    count(change.insert, -1);
    run.insert += before.slice(run.to, change.from) + change.insert;
    run.to = change.to;
    if (
      [...owed].every(([atom, n]) => n < 0 && n % 2 === 0 && mayAddPair(atom))
    )
      return { run, end };
  }
  return null;
}

/**
 * The model's answer as changes to the original text. Any of them can be left out and the links, code, media and
 * formatting still all stand, once each. A change that would lose or double one is `withheld`.
 */
export function revisionOf(
  shielded: Shielded,
  answer: string,
  { keepsLines }: { keepsLines: boolean },
) {
  const pattern = new RegExp(
    keepsLines ? `${LINE_MARKS}|${INLINE_MARKS}` : INLINE_MARKS,
    'gm',
  );
  const { pack, unpack } = atomsFor(shielded, pattern);
  const { text } = shielded;
  const lead = text.slice(0, text.length - text.trimStart().length);
  const tail = text.slice(text.trimEnd().length);
  const before = pack(text);
  const found = wordDifferences(
    before,
    pack(lead + unwrapped(answer, shielded) + tail),
  );

  const changes: Difference[] = [];
  let withheld = 0;
  let packedAt = 0;
  let at = 0;
  const advance = (to: number) => {
    at += unpack(before.slice(packedAt, to)).length;
    packedAt = to;
    return at;
  };
  for (let index = 0; index < found.length; index++) {
    const balanced = balancedRun(
      before,
      found,
      index,
      atom => !keepsLines && /^[*_=~]+$/.test(unpack(atom)),
    );
    if (!balanced) {
      withheld++;
      continue;
    }
    const { from, to, insert } = balanced.run;
    changes.push({
      from: advance(from),
      to: advance(to),
      insert: unpack(insert),
    });
    index = balanced.end;
  }
  return { changes, withheld };
}

/** Typing that begins or ends in a letter may have joined the word beside it. */
const reach = ({ from, to, insert }: Difference) => ({
  from: from - Number(/^[\p{L}\p{N}]/u.test(insert)),
  to: to + Number(/[\p{L}\p{N}]$/u.test(insert)),
});

/** Moves changes that were made for one text onto what it has become since. Where the user has typed, the typing wins. */
export function carriedOver(
  changes: readonly Difference[],
  then: string,
  now: string,
): Difference[] {
  const typed = wordDifferences(then, now);
  let next = 0;
  let shift = 0;
  return changes.flatMap(({ from, to, insert }) => {
    for (; next < typed.length && reach(typed[next]).to <= from; next++) {
      shift += typed[next].insert.length - (typed[next].to - typed[next].from);
    }
    const touched = next < typed.length && reach(typed[next]).from < to;
    return touched ? [] : { from: from + shift, to: to + shift, insert };
  });
}
