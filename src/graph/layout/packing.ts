import {
  boxAround,
  lengthOf,
  middleOf,
  type Point,
  type Points,
  TURN,
} from '../geometry';

const BEARINGS = 72;
/** Up to this many islands are tucked into the bays of the widest. More go on rings. */
const MOST_TUCKED = 16;

/** The space around an island of so many nodes. A small one is nearly all coast, and needs more if its own notes are to be each other's nearest. */
export const marginFor = (size: number) =>
  16 + Math.min(12 * size, 90 / Math.sqrt(size));

export interface Island {
  nodes: Int32Array;
  /** The radius that it takes, around the origin. */
  room: number;
}

function shift({ x, y }: Points, nodes: Int32Array, by: Point) {
  nodes.forEach(node => {
    x[node] += by.x;
    y[node] += by.y;
  });
}

/** The middle and the half-height of an oval around these nodes, which is `aspect` times as wide as high. */
export function ovalAround(points: Points, nodes: Int32Array, aspect = 1) {
  const { x, y } = middleOf(boxAround(points, nodes));
  const radius = nodes.reduce(
    (most, node) =>
      Math.max(
        most,
        lengthOf((points.x[node] - x) / aspect, points.y[node] - y),
      ),
    0,
  );
  return { x, y, radius };
}

/** Moves the nodes' middle to the origin, and returns the half-height of their oval. */
export function centre(points: Points, nodes: Int32Array, aspect = 1) {
  const { x, y, radius } = ovalAround(points, nodes, aspect);
  shift(points, nodes, { x: -x, y: -y });
  return radius;
}

/** Centres for circles, given largest first, spread evenly on oval rings around the origin. */
export function onRings(
  inner: number,
  radii: readonly number[],
  aspect: number,
): Point[] {
  const centres: Point[] = [];
  while (centres.length < radii.length) {
    const first = centres.length;
    const arcs = [];
    let used = 0;
    for (let at = first; at < radii.length; at++) {
      const arc = 2 * Math.asin(radii[at] / (inner + radii[at]));
      if (used + arc > TURN) break;
      arcs.push(arc);
      used += arc;
    }
    const spare = (TURN - used) / arcs.length;
    // None stands at either end of the long axis, where the middle island comes closest.
    let angle = TURN / arcs.length / (arcs.length % 2 ? 4 : 2) - arcs[0] / 2;
    for (const arc of arcs) {
      const reach = inner + radii[centres.length];
      centres.push({
        x: reach * Math.cos(angle + arc / 2) * aspect,
        y: reach * Math.sin(angle + arc / 2),
      });
      angle += arc + spare;
    }
    inner += 2 * radii[first];
  }
  return centres;
}

/** Centres for circles around an island, each where it reaches least far out of an oval. */
function inBays(
  { x, y }: Points,
  mainland: Island,
  radii: number[],
  aspect: number,
) {
  const headings = Array.from({ length: BEARINGS }, (_, at) => ({
    x: Math.cos((at * TURN) / BEARINGS),
    y: Math.sin((at * TURN) / BEARINGS),
  }));
  const coast = headings.map(() => ({
    x: 0,
    y: 0,
    room: marginFor(mainland.nodes.length) + mainland.room / 12,
  }));
  mainland.nodes.forEach(node => {
    const turn = Math.atan2(y[node], x[node]) / TURN + 1;
    const cape = coast[Math.round(turn * BEARINGS) % BEARINGS];
    if (lengthOf(x[node], y[node]) < lengthOf(cape.x, cape.y)) return;
    cape.x = x[node];
    cape.y = y[node];
  });

  return radii.map(room => {
    const spots = headings.map(heading => {
      // The circle slides in from afar until it touches something.
      let reach = 0;
      for (const cape of coast) {
        const along = cape.x * heading.x + cape.y * heading.y;
        const aside = cape.x * heading.y - cape.y * heading.x;
        const overlap = (room + cape.room) ** 2 - aside ** 2;
        if (overlap > 0) reach = Math.max(reach, along + Math.sqrt(overlap));
      }
      return { x: heading.x * reach, y: heading.y * reach, room };
    });
    const excess = (spot: Point) =>
      lengthOf(spot.x / aspect, spot.y) * (1 + room / lengthOf(spot.x, spot.y));
    const best = spots.reduce((a, b) => (excess(b) < excess(a) ? b : a));
    coast.push(best);
    return best;
  });
}

/** Leaves the widest island at the origin, and moves the others to around it. */
export function packIslands(points: Points, islands: Island[], aspect: number) {
  if (islands.length < 2) return;
  const [widest, ...others] = islands.sort((a, b) => b.room - a.room);
  const radii = others.map(island => island.room);
  const centres =
    others.length > MOST_TUCKED
      ? onRings(widest.room, radii, aspect)
      : inBays(points, widest, radii, aspect);
  centres.forEach((spot, at) => shift(points, others[at].nodes, spot));
}
