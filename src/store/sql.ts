import type { SqlValue } from '../platform/ports/database';
import type { Cursor, Page, Reader, Transaction } from './types';

/** `x IN ${LIST}` takes any number of values as one parameter, made by `list`. */
export const LIST = '(SELECT value FROM json_each(?))';

export const list = (values: Iterable<string | number>) =>
  JSON.stringify(Array.from(values));

// Few sizes, so that prepared statements are used again.
const ROWS_AT_ONCE = [128, 16, 4, 1];

/** Queues `${head} VALUES (...), (...) ${tail}` for all the rows, in few statements. */
export function insertRows(
  tx: Transaction,
  head: string,
  rows: readonly (readonly SqlValue[])[],
  tail = '',
): void {
  if (rows.length === 0) return;
  const slots = `(${rows[0].map(() => '?').join()})`;
  let done = 0;
  for (const size of ROWS_AT_ONCE) {
    for (; rows.length - done >= size; done += size) {
      tx.run(
        `${head} VALUES ${slots}${`,${slots}`.repeat(size - 1)} ${tail}`,
        ([] as SqlValue[]).concat(...rows.slice(done, done + size)),
      );
    }
  }
}

/** Version 4 uuids. Phones have no random source of their own that JavaScript can reach. */
export async function newIds(db: Reader, count: number): Promise<string[]> {
  if (count === 0) return [];
  const [{ hex }] = await db.all<{ hex: string }>(
    'SELECT lower(hex(randomblob(?))) AS hex',
    [count * 16],
  );
  return Array.from({ length: count }, (_, n) => {
    const part = (from: number, to: number) =>
      hex.slice(n * 32 + from, n * 32 + to);
    const variant = '89ab'[parseInt(part(16, 17), 16) % 4];
    return `${part(0, 8)}-${part(8, 12)}-4${part(13, 16)}-${variant}${part(17, 20)}-${part(20, 32)}`;
  });
}

/** Makes a page of the rows of a query that asked for one more than `limit`. */
export function pageOf<Item>(
  rows: Item[],
  limit: number,
  cursorOf: (last: Item) => Cursor,
): Page<Item> {
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? cursorOf(rows[limit - 1]) : null,
  };
}

/** True of the paths inside a folder. Takes the folder's path twice; "0" is the character after "/". */
export const inside = (column: string) =>
  `(${column} > ? || '/' AND ${column} < ? || '0')`;

/** Works through many notes a part at a time, so that their texts are never all in memory. */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[], shareDone: number) => Promise<Result[]>,
  size = 500,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += size) {
    const batch = items.slice(start, start + size);
    results.push(await work(batch, start / items.length));
  }
  return results.flat();
}

/** Input and drawing get their turn only between two steps. */
const NOTES_A_STEP = 100;

/** The same for a change that the user waits for, and may cancel. This work is the part of it `from` one share `to` another. */
export const inSteps = <Item, Result>(
  tx: Transaction,
  items: readonly Item[],
  work: (batch: Item[]) => Promise<Result[]>,
  { from = 0, to = 1 } = {},
) =>
  inBatches(
    items,
    (batch, done) => {
      if (done > 0) tx.progress(from + done * (to - from));
      return work(batch);
    },
    NOTES_A_STEP,
  );
