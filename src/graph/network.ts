/**
 * A graph of the nodes 0 to size - 1. The neighbours of a node are
 * `neighbours[starts[node]]` up to `neighbours[starts[node + 1]]`, each once and never the node itself.
 */
export interface Network {
  size: number;
  starts: Int32Array;
  neighbours: Int32Array;
}

/**
 * `ends` holds the source and the target of each link in turn. Repeats and self-links are dropped.
 * With a `way`, a node's neighbours are only those that it links out to, or only those that link in.
 */
export function buildNetwork(
  size: number,
  ends: ArrayLike<number>,
  way?: 'out' | 'in',
): Network {
  const side = way === 'in' ? 1 : 0;
  const stride = way ? 2 : 1;
  const starts = new Int32Array(size + 1);
  for (let at = side; at < ends.length; at += stride) starts[ends[at] + 1]++;
  for (let node = 0; node < size; node++) starts[node + 1] += starts[node];

  const neighbours = new Int32Array(starts[size]);
  const filled = starts.slice(0, size);
  for (let at = side; at < ends.length; at += stride) {
    neighbours[filled[ends[at]]++] = ends[at ^ 1];
  }

  const seenFrom = new Int32Array(size).fill(-1);
  let kept = 0;
  for (let node = 0; node < size; node++) {
    const first = starts[node];
    starts[node] = kept;
    seenFrom[node] = node;
    for (let at = first; at < filled[node]; at++) {
      const other = neighbours[at];
      if (seenFrom[other] === node) continue;
      seenFrom[other] = node;
      neighbours[kept++] = other;
    }
  }
  starts[size] = kept;
  return { size, starts, neighbours: neighbours.subarray(0, kept) };
}

export const degreeOf = ({ starts }: Network, node: number) =>
  starts[node + 1] - starts[node];

export const neighboursOf = ({ starts, neighbours }: Network, node: number) =>
  neighbours.subarray(starts[node], starts[node + 1]);

/**
 * Walks breadth first from `source` through the nodes whose `hops` is -1, filling in their distance.
 * Writes the nodes reached to `order`, nearest first, and returns how many they are.
 */
export function walkFrom(
  { starts, neighbours }: Network,
  source: number,
  hops: Int32Array,
  order: Int32Array,
): number {
  hops[source] = 0;
  order[0] = source;
  let reached = 1;
  for (let head = 0; head < reached; head++) {
    const node = order[head];
    const next = hops[node] + 1;
    for (let at = starts[node], end = starts[node + 1]; at < end; at++) {
      const other = neighbours[at];
      if (hops[other] !== -1) continue;
      hops[other] = next;
      order[reached++] = other;
    }
  }
  return reached;
}

/** The number of links from `source` to each node (-1 where none leads), and the nodes reached, nearest first. */
export function hopsFrom(network: Network, source: number) {
  const hops = new Int32Array(network.size).fill(-1);
  const order = new Int32Array(network.size);
  const reached = walkFrom(network, source, hops, order);
  return { hops, order: order.subarray(0, reached) };
}

/** The connected parts of two nodes or more, largest first. */
export function islandsOf(network: Network): Int32Array[] {
  const hops = new Int32Array(network.size).fill(-1);
  let unused = new Int32Array(network.size);
  const islands = [];
  for (let node = 0; node < network.size; node++) {
    if (hops[node] !== -1 || degreeOf(network, node) === 0) continue;
    const reached = walkFrom(network, node, hops, unused);
    islands.push(unused.subarray(0, reached));
    unused = unused.subarray(reached);
  }
  return islands.sort((a, b) => b.length - a.length);
}

export function degreesOf({ size, starts }: Network) {
  const degrees = new Float64Array(size);
  for (let node = 0; node < size; node++)
    degrees[node] = starts[node + 1] - starts[node];
  return degrees;
}

/** Every node, those with the most neighbours first. A counting sort, since it runs whenever the graph is read. */
export function busiestFirst({ size, starts }: Network): Int32Array {
  const ends = new Int32Array(size + 1);
  for (let node = 0; node < size; node++)
    ends[starts[node + 1] - starts[node]]++;
  for (let degree = size - 1; degree >= 0; degree--)
    ends[degree] += ends[degree + 1];
  const order = new Int32Array(size);
  for (let node = size - 1; node >= 0; node--)
    order[--ends[starts[node + 1] - starts[node]]] = node;
  return order;
}

/**
 * The links among `nodes`, which are numbered anew in the order given.
 * Many calls can share one `numbering`: it holds -1 for every node, before and after.
 */
export function partOf(
  { size, starts, neighbours }: Network,
  nodes: Int32Array,
  numbering = new Int32Array(size).fill(-1),
): Network {
  let most = 0;
  nodes.forEach((node, at) => {
    numbering[node] = at;
    most += starts[node + 1] - starts[node];
  });
  const keptStarts = new Int32Array(nodes.length + 1);
  const kept = new Int32Array(most);
  let count = 0;
  nodes.forEach((node, rank) => {
    for (let at = starts[node]; at < starts[node + 1]; at++) {
      const other = numbering[neighbours[at]];
      if (other !== -1) kept[count++] = other;
    }
    keptStarts[rank + 1] = count;
  });
  for (const node of nodes) numbering[node] = -1;
  return {
    size: nodes.length,
    starts: keptStarts,
    neighbours: kept.subarray(0, count),
  };
}

/** A 1 for each of these nodes, and a 0 for the others. */
export function maskOf(size: number, nodes: ArrayLike<number>): Uint8Array {
  const mask = new Uint8Array(size);
  for (let at = 0; at < nodes.length; at++) mask[nodes[at]] = 1;
  return mask;
}

/** The nodes under each key, in their order, the largest group first. */
export function groupNodes<Key>(
  nodes: Int32Array,
  keyOf: (node: number) => Key,
): [Key, number[]][] {
  const groups = new Map<Key, number[]>();
  nodes.forEach(node => {
    const key = keyOf(node);
    if (!groups.get(key)?.push(node)) groups.set(key, [node]);
  });
  return [...groups].sort((a, b) => b[1].length - a[1].length);
}

/** A shortest chain of nodes from one to the other, or null. Of equal chains it takes that through quieter notes, which says more than one through an index. */
export function shortestPath(network: Network, from: number, to: number) {
  const { hops } = hopsFrom(network, to);
  if (hops[from] === -1) return null;
  const path = [from];
  for (let node = from; node !== to; path.push(node)) {
    const nearer = hops[node] - 1;
    node = neighboursOf(network, node)
      .filter(other => hops[other] === nearer)
      .reduce((a, b) => (degreeOf(network, b) < degreeOf(network, a) ? b : a));
  }
  return path;
}
