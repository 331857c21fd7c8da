import type { Work } from '../../utils/work';
import { copyPoints, type Point, type Points } from '../geometry';
import { degreeOf, neighboursOf } from '../network';
import type { NoteGraph } from '../noteGraph';
import { Ground } from './ground';

/** The share of a drag by which each node moves, the dragged one first. */
export type Tow = Map<number, number>;

/** Neighbours follow, the less the more other links hold them. So do the notes that hang on a neighbour alone. */
export function towOf({ all }: NoteGraph, pinned: Uint8Array, dragged: number) {
  const tow: Tow = new Map([[dragged, 1]]);
  const followers = neighboursOf(all, dragged).filter(node => !pinned[node]);
  const shareOf = (node: number) => 0.85 / degreeOf(all, node) ** 0.75;
  followers.forEach(node => tow.set(node, shareOf(node)));
  followers.forEach(node =>
    neighboursOf(all, node).forEach(leaf => {
      if (degreeOf(all, leaf) > 1 || pinned[leaf] || leaf === dragged) return;
      tow.set(leaf, shareOf(node));
    }),
  );
  return tow;
}

/** Writes into `points` where a drag by `offset` takes each towed node from its `home`. */
export function pullAlong(
  tow: Tow,
  home: Points,
  offset: Point,
  points: Points,
) {
  tow.forEach((share, node) => {
    points.x[node] = home.x[node] + offset.x * share;
    points.y[node] = home.y[node] + offset.y * share;
  });
}

/** Sets each of these nodes down on the free spot nearest to where it is. The rest stay. */
export function* setDown(
  graph: NoteGraph,
  points: Points,
  nodes: number[],
): Work {
  const ground = new Ground(points, graph.radii);
  const still = new Uint8Array(graph.size).fill(1);
  for (const node of nodes) still[node] = 0;
  yield* ground.takeAll(still);
  for (const node of nodes) {
    ground.putNear(node, points.x[node], points.y[node]);
    yield;
  }
}

/** Every node's position after a drag. */
export function* dropped(
  graph: NoteGraph,
  tow: Tow,
  home: Points,
  offset: Point,
): Work<Points> {
  const points = copyPoints(home);
  pullAlong(tow, home, offset, points);
  yield* setDown(graph, points, [...tow.keys()]);
  return points;
}
