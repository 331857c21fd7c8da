/** Each distinct value with the number of times that it occurs, the commonest first. */
export function tally<Value>(values: Iterable<Value>): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]);
}

/** The nodes under each key, in their order, the largest group first. */
export function groupNodes<Key>(
  nodes: Int32Array,
  keyOf: (node: number) => Key,
): [Key, number[]][] {
  const groups = new Map<Key, number[]>();
  nodes.forEach(node => {
    const key = keyOf(node);
    const group = groups.get(key);
    if (group) group.push(node);
    else groups.set(key, [node]);
  });
  return [...groups].sort((a, b) => b[1].length - a[1].length);
}
