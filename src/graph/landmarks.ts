import type { Clustered } from './atlas';
import { degreeOf, neighboursOf } from './network';
import { isOrphan, isWritten } from './noteGraph';
import { commonestFirst } from '../utils/tally';

const LISTED = 5;
const LEAST_HUB_LINKS = 3;
/** A bridge needs links on both sides, so only the most linked notes are weighed. */
const BRIDGE_CANDIDATES = 600;

export interface Bridge {
  node: number;
  clusters: [number, number];
}

/** The notes with the most links into a second cluster, and the most evenly split: one for each pair of clusters. */
function bridgesAmong(
  { graph, clusters }: Clustered,
  nodes: Int32Array,
): Bridge[] {
  const weighed = [...nodes].flatMap(node => {
    const around = neighboursOf(graph.written, node);
    const [main, second] = commonestFirst(around.map(other => clusters[other]));
    if (!second) return [];
    const weight = second[1] ** 2 / around.length;
    return [{ node, weight, a: main[0], b: second[0] }];
  });
  const best = new Map<string, Bridge>();
  for (const { node, a, b } of weighed.sort((p, q) => q.weight - p.weight)) {
    const pair = `${Math.min(a, b)} ${Math.max(a, b)}`;
    if (!best.has(pair)) best.set(pair, { node, clusters: [a, b] });
  }
  return [...best.values()].slice(0, LISTED);
}

/** The hubs, bridges and orphans among the shown nodes, which come the most linked first. */
export function landmarksOf(atlas: Clustered, shown: Int32Array) {
  const { graph } = atlas;
  const notes = shown.filter(node => isWritten(graph, node));
  const hubs = [...notes.subarray(0, LISTED)].filter(
    node => degreeOf(graph.written, node) >= LEAST_HUB_LINKS,
  );
  return {
    hubs,
    bridges: bridgesAmong(
      atlas,
      notes.subarray(hubs.length, BRIDGE_CANDIDATES),
    ),
    orphans: [...notes.filter(node => isOrphan(graph, node))],
  };
}
