import { seededRandom } from '../../utils/random';
import { inBatches, type Work } from '../../utils/work';
import { blankPoints, type Points, radiusFor, TURN } from '../geometry';
import {
  busiestFirst,
  degreesOf,
  islandsOf,
  type Network,
  partOf,
} from '../network';
import { relax } from './forces';
import { Ground } from './ground';
import {
  centre,
  type Island,
  marginFor,
  onRings,
  packIslands,
} from './packing';
import { fitPairs, SMALL } from './pairs';
import { sketch } from './sketch';
import { turnLengthwise } from './turn';

export const ORPHAN_ROOM = 11;

/** The width over the height of the map's pane on a wide screen. */
export const WIDE = 1.1;

/** Where the ring of orphans begins, around so many linked notes that reach this far. */
export const rimAround = (count: number, radius: number) =>
  radius * 1.02 + 2 * marginFor(count);

/** Lays out each island around the origin. */
function* shapeIslands(network: Network, points: Points): Work<Island[]> {
  const random = seededRandom(1);
  const numbering = new Int32Array(network.size).fill(-1);
  const islands = [];
  let done = 0;
  for (const nodes of islandsOf(network)) {
    const part = partOf(network, nodes, numbering);
    const settle = part.size <= SMALL ? fitPairs : relax;
    const work = settle(part, yield* sketch(part, random), random);
    let step = work.next();
    for (; !step.done; step = work.next()) {
      yield step.value
        ? (done + step.value * part.size) / network.size
        : undefined;
    }
    const { x, y } = step.value;
    if (done === 0) turnLengthwise(step.value);
    nodes.forEach((node, at) => {
      points.x[node] = x[at];
      points.y[node] = y[at];
    });
    islands.push({ nodes, room: centre(points, nodes) + marginFor(part.size) });
    done += part.size;
  }
  return islands;
}

function ringOrphans(
  points: Points,
  orphans: Int32Array,
  linked: Int32Array,
  aspect: number,
) {
  const inner = linked.length
    ? rimAround(linked.length, centre(points, linked, aspect))
    : (Math.min(orphans.length, 12) * 2 * ORPHAN_ROOM) / TURN;
  const radii = new Array<number>(orphans.length).fill(ORPHAN_ROOM);
  onRings(inner, radii, aspect).forEach((spot, at) => {
    points.x[orphans[at]] = spot.x;
    points.y[orphans[at]] = spot.y;
  });
}

/**
 * A fresh map for a pane of this `aspect`: the widest island in the middle, the others around it, and the
 * orphans on the rim. No two nodes overlap, and the same network always gives the same map.
 */
export function* layOut(network: Network, aspect = WIDE): Work<Points> {
  if (aspect < 1) {
    const { x, y } = yield* layOut(network, 1 / aspect);
    return { x: y, y: x };
  }
  const points = blankPoints(network.size);
  const islands = yield* shapeIslands(network, points);
  const order = busiestFirst(network);
  const linked = islands.reduce((sum, { nodes }) => sum + nodes.length, 0);
  const orphans = order.subarray(linked);
  // A lone orphan would make no ring, and only shrink the map.
  if (orphans.length === 1)
    islands.push({ nodes: orphans, room: marginFor(1) });
  packIslands(points, islands, aspect);
  yield;
  if (orphans.length > 1)
    ringOrphans(points, orphans, order.subarray(0, linked), aspect);
  yield;

  const ground = new Ground(points, degreesOf(network).map(radiusFor));
  const setDown = (node: number) =>
    ground.putNear(node, points.x[node], points.y[node]);
  yield* inBatches(
    network.size,
    (from, to) => order.subarray(from, to).forEach(setDown),
    128,
  );
  return points;
}
