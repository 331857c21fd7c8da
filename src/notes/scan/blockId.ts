import type { Span } from '../types';
import type { BodyScan } from './types';

export const BLOCK_ID = /(?:^|\s)\^([a-z\d-]{1,60})[ \t]{0,8}$/i;

/** Records the `^id` that ends a paragraph, and returns how long it is. Alone, it names the block before it. */
export function takeBlockId(
  scan: BodyScan,
  text: string,
  paragraph: Span,
  previous: Span | null,
): number {
  const match = text.includes('^') && BLOCK_ID.exec(text.slice(-72));
  if (!match) return 0;
  const { from, to } = (match[0] === text && previous) || paragraph;
  scan.blockIds.push({ from, to, id: match[1] });
  return match[0].length;
}
