import type { Work } from '../../utils/work';
import { lengthOf, type Point, type Points, pointOf } from '../geometry';
import { degreeOf, neighboursOf, type Network, partOf } from '../network';
import { isOrphan, isWritten, type NoteGraph } from '../noteGraph';
import { GOLDEN_ANGLE, Ground } from './ground';
import { layOut, ORPHAN_ROOM, rimAround } from './layOut';
import { ovalAround } from './packing';

const LINK_LENGTH = 44;
const ELBOW_ROOM = 12;

const around = (
  { x, y }: Point,
  reach: number,
  turn: number,
  aspect = 1,
): Point => ({
  x: x + aspect * reach * Math.cos(turn * GOLDEN_ANGLE),
  y: y + reach * Math.sin(turn * GOLDEN_ANGLE),
});

/** Of the places of a node's links, the one nearest their middle. The middle itself may be far from all of them. */
function mostCentral(places: Point[]) {
  const x = places.reduce((sum, place) => sum + place.x, 0) / places.length;
  const y = places.reduce((sum, place) => sum + place.y, 0) / places.length;
  const offset = (place: Point) => lengthOf(place.x - x, place.y - y);
  return places.reduce((a, b) => (offset(b) < offset(a) ? b : a));
}

/** Finds a place for each node that has none, beside its links. No placed node moves. */
export function* placeNewcomers(
  graph: NoteGraph,
  points: Points,
  placed: Uint8Array,
  aspect: number,
): Work {
  const waiting = () => graph.ranked.filter(node => !placed[node]);
  const ground = new Ground(points, graph.radii);
  yield* ground.takeAll(placed);
  const put = (node: number, { x, y }: Point, gap?: number) => {
    ground.putNear(node, x, y, gap);
    placed[node] = 1;
  };

  function* spread(network: Network): Work {
    const queue = [...waiting().filter(node => node < network.size)];
    for (let head = 0; head < queue.length; head++) {
      const node = queue[head];
      if (placed[node]) continue;
      const others = [...neighboursOf(network, node)];
      const anchors = others.filter(other => placed[other]);
      if (anchors.length === 0) continue;
      const anchor = mostCentral(anchors.map(other => pointOf(points, other)));
      put(node, around(anchor, LINK_LENGTH, node), ELBOW_ROOM);
      for (const other of others) if (!placed[other]) queue.push(other);
      yield;
    }
  }
  const land = () =>
    graph.ranked.filter(
      node => placed[node] && isWritten(graph, node) && !isOrphan(graph, node),
    );

  yield* spread(graph.written);

  const islanders = waiting().filter(
    node => isWritten(graph, node) && degreeOf(graph.written, node) > 0,
  );
  if (islanders.length > 0) {
    const shape = yield* layOut(partOf(graph.written, islanders));
    const { radius } = ovalAround(
      shape,
      islanders.map((_, at) => at),
    );
    const old = ovalAround(points, land());
    const reach = old.radius && old.radius + radius + LINK_LENGTH;
    const { x, y } = around(old, reach, islanders[0]);
    for (const [at, node] of islanders.entries()) {
      put(node, { x: x + shape.x[at], y: y + shape.y[at] });
      yield;
    }
  }

  const centre = ovalAround(points, land(), aspect);
  const rim = rimAround(land().length, centre.radius) + ORPHAN_ROOM;
  for (const node of waiting().filter(other => isWritten(graph, other))) {
    put(node, around(centre, rim, node, aspect), ELBOW_ROOM);
    yield;
  }

  yield* spread(graph.all);
}
