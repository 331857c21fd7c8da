import type { Node } from '@tiptap/pm/model';
import type { Splice } from '../../src/editing/protocol';
import { flatten } from '../../src/notes/rich/flatten';
import type { Span } from '../../src/notes/types';
import { keptLength } from '../passages';
import { writeNode } from './json';
import { sourceIn } from './markdown';
import { textBetween } from './rewrite';

/** The top-level blocks that an edit replaced. The others are still the same objects. */
export function blockSplice(
  before: readonly Node[],
  after: readonly Node[],
): Splice | null {
  if (before === after) return null;
  const shorter = Math.min(before.length, after.length);
  let from = 0;
  let tail = 0;
  while (from < shorter && before[from] === after[from]) from++;
  while (from + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail))
    tail++;
  const to = before.length - tail;
  const insert = after.slice(from, after.length - tail).map(writeNode);
  return from < to || insert.length ? { from, to, insert } : null;
}

/** The position of an offset in the note's flat body, which has a line for each block. */
export function positionOf(doc: Node, offset: number) {
  let found: number | undefined;
  doc.descendants((node, at) => {
    if (found !== undefined) return false;
    if (!node.isTextblock && !node.isLeaf) return true;
    const { length } = flatten([writeNode(node)]).body;
    if (offset <= length)
      found = node.isLeaf ? at : at + 1 + Math.min(offset, node.content.size);
    offset -= length + 1;
    return false;
  });
  return found ?? doc.content.size;
}

/** The index of the last heading that starts before a position, or -1. */
export function headingBefore(doc: Node, position: number) {
  let index = -1;
  doc.nodesBetween(0, position, node => {
    if (node.type.name === 'heading') index++;
    return !node.isTextblock;
  });
  return index;
}

export function cutAt(doc: Node, span: Span, limit: number) {
  const { from } = span;
  // No structure takes four positions for each character of its Markdown, so more than this never fits.
  let to = Math.min(span.to, from + 4 * limit);
  for (let length; (length = sourceIn(doc, { from, to }).length) > limit;) {
    const $end = doc.resolve(from + Math.floor(((to - from) * limit) / length));
    const block = $end.depth ? $end.before(1) : $end.pos;
    const start = Math.max(from, $end.start());
    if (block - from > ($end.pos - from) * 0.75) to = block;
    else if (!$end.parent.isTextblock) to = $end.pos;
    else
      to = start + keptLength(textBetween(doc, { from: start, to: $end.pos }));
  }
  return to;
}
