import { UndirectedGraph } from 'graphology';
import louvain from 'graphology-communities-louvain';
import { seededRandom } from '../utils/random';
import { inBatches, type Work } from '../utils/work';
import { distanceBetween, type Points } from './geometry';
import {
  busiestFirst,
  degreeOf,
  groupNodes,
  islandsOf,
  neighboursOf,
  type Network,
} from './network';
import { commonestFirst } from '../utils/tally';

export const NO_CLUSTER = -1;

/** Louvain cannot be paused, so it is given about this many patches of the map at most, which it sorts in a few milliseconds. */
const PATCHES = 800;
/** An island up to this size is one cluster. */
const SMALL_ISLAND = 8;

/** Grows a patch from each of some seeds, hubs above all: a node joins the patch of its nearest linked neighbour. */
function* patchesOf(network: Network, points: Points, nodes: number[]) {
  const random = seededRandom(1);
  const patches = new Int32Array(network.size).fill(-1);
  const queued = new Uint8Array(network.size);
  const share = PATCHES / network.neighbours.length;
  const queue = nodes.filter(
    node => random() < share * degreeOf(network, node),
  );
  for (const seed of queue) {
    patches[seed] = seed;
    queued[seed] = 1;
  }
  const join = (node: number) => {
    let nearest = patches[node] === node ? -1 : Infinity;
    neighboursOf(network, node).forEach(other => {
      if (!queued[other]) queue.push(other);
      queued[other] = 1;
      const distance = distanceBetween(points, node, other);
      if (patches[other] === -1 || distance >= nearest) return;
      nearest = distance;
      patches[node] = patches[other];
    });
  };
  for (let head = 0; head < queue.length; head++) {
    join(queue[head]);
    if (head % 256 === 0) yield;
  }
  return patches;
}

function* linksBetween(network: Network, patches: Int32Array) {
  const { size, starts, neighbours } = network;
  const weights = new Map<number, number>();
  yield* inBatches(size, (from, to) => {
    for (let node = from; node < to; node++) {
      for (let at = starts[node]; at < starts[node + 1]; at++) {
        const a = patches[node];
        const b = patches[neighbours[at]];
        if (a === -1 || neighbours[at] < node) continue;
        const pair = Math.min(a, b) * size + Math.max(a, b);
        weights.set(pair, (weights.get(pair) ?? 0) + 1);
      }
    }
  });
  const graph = new UndirectedGraph();
  for (const [pair, weight] of weights) {
    graph.mergeEdge(Math.floor(pair / size), pair % size, { weight });
    if (graph.size % 256 === 0) yield;
  }
  return graph;
}

/** A cluster keeps the number, and so the colour, that most of its notes had. The others take the lowest free ones. */
function* numbered(network: Network, found: Int32Array, before?: Int32Array) {
  const linked = busiestFirst(network).filter(node => degreeOf(network, node));
  const groups = groupNodes(linked, node => found[node]);
  const taken = new Set([NO_CLUSTER]);
  const kept = [];
  for (const [, nodes] of groups) {
    const had = commonestFirst(before ? nodes.map(node => before[node]) : []);
    const number = had.find(([old]) => !taken.has(old))?.[0] ?? NO_CLUSTER;
    taken.add(number);
    kept.push(number);
    yield;
  }
  const clusters = new Int32Array(network.size).fill(NO_CLUSTER);
  let free = 0;
  kept.forEach((number, at) => {
    while (taken.has(free)) free++;
    const cluster = number === NO_CLUSTER ? free++ : number;
    for (const node of groups[at][1]) clusters[node] = cluster;
  });
  return clusters;
}

/** The number of each node's cluster: a group of notes that link mostly to each other. An orphan has none. */
export function* findClusters(
  network: Network,
  points: Points,
  before?: Int32Array,
): Work<Int32Array> {
  const found = new Int32Array(network.size);
  const mainland: number[] = [];
  islandsOf(network).forEach((island, at) =>
    island.forEach(node => {
      found[node] = -1 - at;
      if (island.length > SMALL_ISLAND) mainland.push(node);
    }),
  );
  yield;
  const patches = yield* patchesOf(network, points, mainland);
  const graph = yield* linksBetween(network, patches);
  const communities = louvain(graph, { rng: seededRandom(1) });
  yield;
  patches.forEach((patch, node) => {
    if (patch !== -1) found[node] = communities[patch];
  });
  return yield* numbered(network, found, before);
}
