import type { RichNode } from '../notes/rich/types';
import {
  tokenDifferences,
  trimCommonEnds,
  wordDifferences,
  type Difference,
} from '../utils/difference';

/** Narrower than whole words, so that a letter added to a word does not collide with a correction of that word. */
function letterDifferences(before: string, after: string): Difference[] {
  return wordDifferences(before, after).map(words => {
    const removed = Array.from(before.slice(words.from, words.to));
    const { from, to, insert } = trimCommonEnds(
      removed,
      Array.from(words.insert),
    );
    return {
      from: words.from + removed.slice(0, from).join('').length,
      to: words.to - removed.slice(to).join('').length,
      insert: insert.join(''),
    };
  });
}

const inOrder = (a: Difference<unknown>, b: Difference<unknown>) =>
  a.from - b.from || a.to - b.to;

/** Both sides' changes to `base`. Where they meet, all that either added is kept. */
export function mergeText(base: string, mine: string, theirs: string): string {
  if (mine === base || mine === theirs) return theirs;
  if (theirs === base) return mine;
  const edits = [
    ...letterDifferences(base, mine),
    ...letterDifferences(base, theirs),
  ].sort(inOrder);
  let merged = '';
  let at = 0;
  edits.forEach((edit, index) => {
    const last = edits[index - 1];
    if (last && !inOrder(last, edit) && last.insert === edit.insert) return;
    merged += base.slice(at, edit.from) + edit.insert;
    at = Math.max(at, edit.to);
  });
  return merged + base.slice(at);
}

const keyOf = (value: unknown) => JSON.stringify(value);

const pick = <Value>(base: Value, mine: Value, theirs: Value) =>
  keyOf(theirs) === keyOf(base) ? mine : theirs;

/** One node that both sides changed, or null if they made different kinds of thing of it. */
function mergeNode(base: RichNode, mine: RichNode, theirs: RichNode) {
  if (mine.type !== base.type || theirs.type !== base.type) return null;
  const merged: RichNode = {
    ...mine,
    attrs: pick(base.attrs, mine.attrs, theirs.attrs),
    marks: pick(base.marks, mine.marks, theirs.marks),
  };
  if (base.text !== undefined) {
    const text = mergeText(base.text, mine.text ?? '', theirs.text ?? '');
    return text ? [{ ...merged, text }] : [];
  }
  const content = mergeBlocks(
    base.content ?? [],
    mine.content ?? [],
    theirs.content ?? [],
  );
  return [{ ...merged, content: content.length ? content : undefined }];
}

/** A stretch of nodes that both sides changed. Whatever cannot be paired with a node of `base` is kept from both. */
function mergeStretch(base: RichNode[], mine: RichNode[], theirs: RichNode[]) {
  const merged: RichNode[] = [];
  let paired = 0;
  while (base[paired] && mine[paired] && theirs[paired]) {
    const nodes = mergeNode(base[paired], mine[paired], theirs[paired]);
    if (!nodes) break;
    merged.push(...nodes);
    paired++;
  }
  const old = new Set(base.slice(paired).map(keyOf));
  const isNew = (node: RichNode) => !old.has(keyOf(node));
  return merged.concat(
    mine.slice(paired).filter(isNew),
    theirs.slice(paired).filter(isNew),
  );
}

/** The same for the blocks of a rich note. */
export function mergeBlocks(
  base: RichNode[],
  mine: RichNode[],
  theirs: RichNode[],
): RichNode[] {
  const sides = [mine, theirs];
  const keys = base.map(keyOf);
  const edits = sides
    .flatMap((nodes, side) =>
      tokenDifferences(keys, nodes.map(keyOf)).map(edit => ({ ...edit, side })),
    )
    .sort(inOrder);

  const parts: RichNode[][] = [];
  const shifts = [0, 0];
  let at = 0;
  for (let next = 0; next < edits.length;) {
    const { from } = edits[next];
    const starts = shifts.map(shift => from + shift);
    parts.push(base.slice(at, from));
    do {
      const edit = edits[next++];
      at = Math.max(at, edit.to);
      shifts[edit.side] += edit.insert.length - (edit.to - edit.from);
    } while (next < edits.length && edits[next].from < at);

    const old = base.slice(from, at);
    const [own, other] = sides.map((nodes, side) =>
      nodes.slice(starts[side], at + shifts[side]),
    );
    const versions = new Set([old, own, other].map(keyOf));
    parts.push(
      versions.size < 3 ? pick(old, own, other) : mergeStretch(old, own, other),
    );
  }
  return [...parts, base.slice(at)].flat();
}
