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

const BATCH = 500;

/** Works through many notes a part at a time, so that their texts are never all in memory. */
export async function inBatches<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[]) => Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[][] = [];
  for (let start = 0; start < items.length; start += BATCH) {
    results.push(await work(items.slice(start, start + BATCH)));
  }
  return results.flat();
}
