import { neighboursOf } from '../network';
import type { NoteGraph } from '../noteGraph';

/** The nodes and links that are lit over the rest of the map. */
export interface Spotlight {
  nodes: number[];
  ends: number[];
  named: number[];
  ringed: number[];
}

/** A node, its shown neighbours and the links to them. */
export function lightAround(
  graph: NoteGraph,
  shown: Uint8Array,
  node: number,
): Spotlight {
  const others = [...neighboursOf(graph.all, node)]
    .filter(other => shown[other])
    .sort((a, b) => graph.radii[b] - graph.radii[a]);
  return {
    nodes: [node, ...others],
    ends: others.flatMap(other => [node, other]),
    named: [node],
    ringed: [node],
  };
}

export const lightPath = (path: number[]): Spotlight => ({
  nodes: path,
  ends: path.slice(1).flatMap((node, at) => [path[at], node]),
  named: [path[0], ...path.slice(1).reverse()],
  ringed: [path[0], path[path.length - 1]],
});

export const lightApart = (nodes: number[]): Spotlight => ({
  nodes,
  ends: [],
  named: nodes,
  ringed: nodes,
});
