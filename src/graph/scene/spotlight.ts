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

/** Some of the other links of the nodes that follow a drag, which must be drawn anew as they move. */
export function trailingLinks(
  graph: NoteGraph,
  shown: Uint8Array,
  [dragged, ...followers]: number[],
  most: number,
): Spotlight {
  const ends = [];
  for (const node of followers) {
    for (const other of neighboursOf(graph.all, node)) {
      if (ends.length >= 2 * most) break;
      if (shown[other] && other !== dragged) ends.push(node, other);
    }
  }
  return {
    nodes: [...new Set([...followers, ...ends])],
    ends,
    named: [],
    ringed: [],
  };
}
