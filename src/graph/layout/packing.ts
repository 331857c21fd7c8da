import {
  type Box,
  boxAround,
  lengthOf,
  middleOf,
  type Point,
  type Points,
  TURN,
} from '../geometry';

const BEARINGS = 36;
/** Up to this many islands are tucked into the bays of the widest. More go on rings. */
const MOST_TUCKED = 16;

/** The space around an island of so many nodes. A small one is nearly all coast, and needs more if its own notes are to be each other's nearest. */
export const marginFor = (size: number) =>
  16 + Math.min(16 * size, 90 / Math.sqrt(size));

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
    // They keep away from the ends of the long axis, where the middle island comes closest.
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

interface Cape extends Point {
  room: number;
}

/** An island's outermost node in each direction. */
function coastOf({ x, y }: Points, { nodes, room }: Island): Cape[] {
  const capes = new Map<number, Cape>();
  const margin = marginFor(nodes.length) + room / 16;
  nodes.forEach(node => {
    const bearing = Math.round(
      (Math.atan2(y[node], x[node]) / TURN) * BEARINGS,
    );
    const cape = capes.get(bearing);
    if (!cape || lengthOf(x[node], y[node]) > lengthOf(cape.x, cape.y))
      capes.set(bearing, { x: x[node], y: y[node], room: margin });
  });
  return [...capes.values()];
}

/** Where a coast comes to rest that slides in from afar until it touches the land. */
function mooring(coast: Cape[], land: Cape[], angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let reach = 0;
  for (const own of coast) {
    for (const { x, y, room } of land) {
      const aside = (x - own.x) * sin - (y - own.y) * cos;
      const overlap = (room + own.room) ** 2 - aside ** 2;
      if (overlap <= 0) continue;
      const along = (x - own.x) * cos + (y - own.y) * sin;
      reach = Math.max(reach, along + Math.sqrt(overlap));
    }
  }
  return { x: cos * reach, y: sin * reach };
}

/** Moves each island to where it makes the map least larger. */
function tuckIn(
  points: Points,
  mainland: Island,
  others: Island[],
  aspect: number,
) {
  const land = coastOf(points, mainland);
  let bounds = boxAround(points, mainland.nodes);
  for (const island of others) {
    const coast = coastOf(points, island);
    const own = boxAround(points, island.nodes);
    const boundsWith = ({ x, y }: Point): Box => ({
      left: Math.min(bounds.left, own.left + x),
      top: Math.min(bounds.top, own.top + y),
      right: Math.max(bounds.right, own.right + x),
      bottom: Math.max(bounds.bottom, own.bottom + y),
    });
    const cost = (spot: Point) => {
      const { left, top, right, bottom } = boundsWith(spot);
      return (
        Math.max((right - left) / aspect, bottom - top) +
        lengthOf(spot.x / aspect, spot.y) / 2
      );
    };
    const best = Array.from({ length: BEARINGS }, (_, at) =>
      mooring(coast, land, (at * TURN) / BEARINGS),
    ).reduce((a, b) => (cost(b) < cost(a) ? b : a));
    bounds = boundsWith(best);
    shift(points, island.nodes, best);
    for (const { x, y, room } of coast)
      land.push({ x: x + best.x, y: y + best.y, room });
  }
}

/** Leaves the widest island at the origin, and moves the others to around it. */
export function packIslands(points: Points, islands: Island[], aspect: number) {
  if (islands.length < 2) return;
  const [widest, ...others] = islands.sort((a, b) => b.room - a.room);
  if (others.length <= MOST_TUCKED)
    return tuckIn(points, widest, others, aspect);
  const radii = others.map(island => island.room);
  onRings(widest.room, radii, aspect).forEach((spot, at) =>
    shift(points, others[at].nodes, spot),
  );
}
