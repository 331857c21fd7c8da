import { seededRandom } from '../../utils/random';
import {
  blankPoints,
  circleAround,
  type Points,
  radiusFor,
  TURN,
} from '../geometry';
import {
  busiestFirst,
  degreesOf,
  islandsOf,
  type Network,
  partOf,
} from '../network';
import { inBatches, type Work } from '../../utils/work';
import { relax } from './forces';
import { Ground } from './ground';
import { onRings } from './rings';
import { sketch } from './sketch';

const ISLAND_MARGIN = 20;
export const ORPHAN_ROOM = 11;

/** Where the ring of orphans begins, around linked notes that reach this far. */
export const rimAround = (radius: number) => radius * 1.04 + ISLAND_MARGIN;

/** Lays out each island around the origin, and returns the room that each takes. */
function* shapeIslands(
  network: Network,
  islands: Int32Array[],
  points: Points,
): Work<number[]> {
  const random = seededRandom(1);
  const numbering = new Int32Array(network.size).fill(-1);
  const rooms = [];
  let done = 0;
  for (const island of islands) {
    const part = partOf(network, island, numbering);
    const work = relax(part, yield* sketch(part, random), random);
    let step = work.next();
    for (; !step.done; step = work.next()) {
      yield step.value
        ? (done + step.value * part.size) / network.size
        : undefined;
    }
    const { x, y } = step.value;
    island.forEach((node, at) => {
      points.x[node] = x[at];
      points.y[node] = y[at];
    });
    const circle = circleAround(points, island);
    shift(points, island, -circle.x, -circle.y);
    rooms.push(circle.radius + ISLAND_MARGIN);
    done += part.size;
  }
  return rooms;
}

function shift({ x, y }: Points, nodes: Int32Array, dx: number, dy: number) {
  for (const node of nodes) {
    x[node] += dx;
    y[node] += dy;
  }
}

function packIslands(islands: Int32Array[], rooms: number[], points: Points) {
  const [widest, ...others] = [...rooms.keys()].sort(
    (a, b) => rooms[b] - rooms[a],
  );
  const radii = others.map(at => rooms[at]);
  onRings(rooms[widest], radii).forEach(({ x, y }, at) =>
    shift(points, islands[others[at]], x, y),
  );
}

function ringOrphans(orphans: Int32Array, linked: Int32Array, points: Points) {
  const { x, y, radius } = circleAround(points, linked);
  shift(points, linked, -x, -y);
  const inner = linked.length
    ? rimAround(radius)
    : (Math.min(orphans.length, 12) * 2 * ORPHAN_ROOM) / TURN;
  const radii = new Array<number>(orphans.length).fill(ORPHAN_ROOM);
  onRings(inner, radii).forEach((centre, at) => {
    points.x[orphans[at]] = centre.x;
    points.y[orphans[at]] = centre.y;
  });
}

/**
 * A fresh map: the widest island in the middle, the others around it, and the orphans on the rim.
 * No two nodes overlap, and the same network always gives the same map.
 */
export function* layOut(network: Network): Work<Points> {
  const points = blankPoints(network.size);
  const islands = islandsOf(network);
  yield;
  packIslands(islands, yield* shapeIslands(network, islands, points), points);
  yield;

  const order = busiestFirst(network);
  const linked = islands.reduce((sum, island) => sum + island.length, 0);
  ringOrphans(order.subarray(linked), order.subarray(0, linked), points);
  yield;

  const ground = new Ground(points, degreesOf(network).map(radiusFor));
  yield* inBatches(
    network.size,
    (from, to) => {
      for (const node of order.subarray(from, to)) {
        ground.putNear(node, points.x[node], points.y[node]);
      }
    },
    128,
  );
  return points;
}
