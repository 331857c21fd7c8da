/** Adds to a count, and forgets one that comes to nothing. */
export function tally<Key>(counts: Map<Key, number>, key: Key, by = 1): void {
  const count = (counts.get(key) ?? 0) + by;
  if (count === 0) counts.delete(key);
  else counts.set(key, count);
}

/** How often each key occurs, in order of first occurrence. */
export function countsOf<Key>(keys: Iterable<Key>): Map<Key, number> {
  const counts = new Map<Key, number>();
  for (const key of keys) tally(counts, key);
  return counts;
}

/** Each distinct key with the number of times that it occurs, the commonest first. */
export const commonestFirst = <Key>(keys: Iterable<Key>) =>
  Array.from(countsOf(keys)).sort((a, b) => b[1] - a[1]);

/** The keys with the highest counts, highest first. */
export const highest = <Key>(counts: Iterable<[Key, number]>, most: number) =>
  Array.from(counts)
    .sort((a, b) => b[1] - a[1])
    .slice(0, most)
    .map(([key]) => key);

export const sumOf = <Item>(
  items: readonly Item[],
  amount: (item: Item) => number,
) => items.reduce((sum, item) => sum + amount(item), 0);
