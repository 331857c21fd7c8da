import { diffArrays } from 'diff';
import { lastPassing } from './lastPassing';

/** Replaces `from`..`to` of the earlier sequence with `insert`. */
export interface Difference<Run = string> {
  from: number;
  to: number;
  insert: Run;
}

/** Myers' method is quadratic in the number of edits, so past this many the input is cut into parts first. */
const MAX_EDITS = 160;

const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const EMOJI_TAIL = String.raw`(?:\p{M}|\p{Emoji_Modifier}|\u200d[^])*`;
const TOKEN = new RegExp(
  String.raw`(?:(?![${UNSPACED}])[\p{L}\p{N}\p{M}'’]){1,200}|[^\S\n]+|[^]${EMOJI_TAIL}`,
  'gu',
);
const LINE = /[^\n]*\n|[^\n]+/g;

/** Where each token stands, or -1 for one that stands in several places. */
function solePlaces(tokens: readonly string[]) {
  const places = new Map<string, number>();
  tokens.forEach((token, at) => places.set(token, places.has(token) ? -1 : at));
  return places;
}

interface Anchor {
  before: number;
  after: number;
  previous?: Anchor;
}

/** The longest run of tokens that stand once on each side and in the same order, as in patience diff. */
function anchorsOf(before: readonly string[], after: readonly string[]) {
  const later = solePlaces(after);
  const piles: Anchor[] = [];
  for (const [token, at] of solePlaces(before)) {
    const there = later.get(token) ?? -1;
    if (at < 0 || there < 0) continue;
    const under = lastPassing(piles.length, pile => piles[pile].after < there);
    piles[under + 1] = { before: at, after: there, previous: piles[under] };
  }
  const anchors: Anchor[] = [];
  for (let anchor = piles.at(-1); anchor; anchor = anchor.previous) {
    anchors.push(anchor);
  }
  return anchors.reverse();
}

/** Shrinks a replacement of `before` by `after` to the part between their common start and end. */
export function trimCommonEnds<Run extends string | readonly string[]>(
  before: Run,
  after: Run,
): Difference<Run> {
  let from = 0;
  let to = before.length;
  let end = after.length;
  while (from < to && from < end && before[from] === after[from]) from++;
  while (to > from && end > from && before[to - 1] === after[end - 1]) {
    to--;
    end--;
  }
  return { from, to, insert: after.slice(from, end) as Run };
}

/** What turns one list of tokens into another, in order. Near linear in time, and minimal when the edits are few. */
export function tokenDifferences(
  before: readonly string[],
  after: readonly string[],
): Difference<readonly string[]>[] {
  const found: Difference<string[]>[] = [];

  function add(from: number, to: number, insert: readonly string[]) {
    const last = found.at(-1);
    if (last?.to !== from) {
      found.push({ from, to, insert: insert.slice() });
      return;
    }
    last.to = to;
    for (const token of insert) last.insert.push(token);
  }

  function compare(
    start: number,
    end: number,
    part: readonly string[],
    cuts: number,
  ) {
    const { from, to, insert } = trimCommonEnds(before.slice(start, end), part);
    const removed = before.slice(start + from, start + to);
    let at = start + from;
    if (!removed.length || !insert.length) {
      if (removed.length || insert.length) add(at, start + to, insert);
      return;
    }
    const steps = diffArrays(removed, insert.slice(), {
      maxEditLength: MAX_EDITS,
    });
    if (steps) {
      for (const step of steps) {
        if (step.added) add(at, at, step.value);
        else if (step.removed) add(at, (at += step.count), []);
        else at += step.count;
      }
      return;
    }
    const anchors = cuts > 0 ? anchorsOf(removed, insert) : [];
    if (anchors.length) {
      anchors.push({ before: removed.length, after: insert.length });
      let last = { before: -1, after: -1 };
      for (const anchor of anchors) {
        const between = insert.slice(last.after + 1, anchor.after);
        compare(at + last.before + 1, at + anchor.before, between, cuts - 1);
        last = anchor;
      }
    } else if (removed.length === insert.length) {
      insert.forEach((token, i) => {
        if (token !== removed[i]) add(at + i, at + i + 1, [token]);
      });
    } else {
      add(at, start + to, insert);
    }
  }

  compare(0, before.length, after, 4);
  return found;
}

function piecewise(before: string, after: string, piece: RegExp): Difference[] {
  const pieces = before.match(piece) ?? [];
  let index = 0;
  let offset = 0;
  const offsetOf = (wanted: number) => {
    while (index < wanted) offset += pieces[index++].length;
    return offset;
  };
  return tokenDifferences(pieces, after.match(piece) ?? []).map(found => ({
    from: offsetOf(found.from),
    to: offsetOf(found.to),
    insert: found.insert.join(''),
  }));
}

/** What turns one text into another, word by word and in order. Changed words with only spaces between them are one change. */
export function wordDifferences(before: string, after: string): Difference[] {
  const found: Difference[] = [];
  for (const lines of piecewise(before, after, LINE)) {
    const removed = before.slice(lines.from, lines.to);
    for (const words of piecewise(removed, lines.insert, TOKEN)) {
      const from = lines.from + words.from;
      const to = lines.from + words.to;
      const last = found.at(-1);
      if (last && from - last.to === 1 && before[last.to] === ' ') {
        last.to = to;
        last.insert += ` ${words.insert}`;
      } else {
        found.push({ from, to, insert: words.insert });
      }
    }
  }
  return found;
}
