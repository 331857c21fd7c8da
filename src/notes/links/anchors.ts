import { nameKey } from '../names';
import type { ParsedNote, Span } from '../types';

/** A heading as it stands in an address, the way GitHub writes it: "Step 1: Mix" is `step-1-mix`. */
export const headingSlug = (heading: string) =>
  nameKey(heading.trim())
    .replace(/[^\p{L}\p{M}\p{N}\s_-]/gu, '')
    .replace(/\s/g, '-');

/** Equal for a heading and each way of naming it in a link: its words, its slug, or its words without signs. */
export const anchorKey = (anchor: string) =>
  headingSlug(anchor).replace(/[-_]/g, '') || anchor.trim();

/**
 * The part of a note's body that an anchor names: a block, or a heading with all that is under it.
 * "Soups#Method" is the heading Method that follows the heading Soups.
 */
export function findAnchor(
  {
    body,
    headings,
    blockIds,
  }: Pick<ParsedNote, 'body' | 'headings' | 'blockIds'>,
  anchor: string,
): Span | null {
  if (anchor.startsWith('^')) {
    const id = nameKey(anchor.slice(1));
    return blockIds.find(block => nameKey(block.id) === id) ?? null;
  }
  const find = (name: string, after: number) => {
    for (const keyOf of [nameKey, anchorKey]) {
      const key = keyOf(name);
      const index = headings.findIndex(
        ({ text }, at) => at > after && keyOf(text) === key,
      );
      if (index >= 0) return index;
    }
    return -1;
  };
  let index = find(anchor, -1);
  if (index < 0) {
    index = anchor.split('#').reduce((at, name) => find(name, at), -1);
  }
  if (index < 0) return null;
  const { from, level } = headings[index];
  const next = headings.find((other, at) => at > index && other.level <= level);
  return { from, to: next?.from ?? body.length };
}
