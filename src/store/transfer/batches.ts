import { MEGABYTE } from '../../notes/limits';

/** About as much text as is in memory at once, where the notes are large. */
export const BATCH_BYTES = 4 * MEGABYTE;

/** The first of these, up to the one that fills a batch. */
export function withinBytes<Item>(
  items: readonly Item[],
  sizeOf: (item: Item) => number,
): Item[] {
  let bytes = 0;
  const last = items.findIndex(item => (bytes += sizeOf(item)) >= BATCH_BYTES);
  return items.slice(0, last < 0 ? undefined : last + 1);
}
