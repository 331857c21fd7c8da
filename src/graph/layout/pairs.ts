// A small island is laid out from every pair of its nodes, which a large one could not afford.
import type { Work } from '../../utils/work';
import { distanceBetween, type Points, scaled } from '../geometry';
import { hopsFrom, type Network } from '../network';
import { roomyScale } from './scale';
import { meanLinkLength } from './sketch';

export const SMALL = 48;
const PASSES = 60;
const FIRST_STEP = 8;
const LAST_STEP = 0.001;
/** Past this many links apart, distance grows more slowly, which curls a chain. */
const STRAIGHT = 8;
const KIN_PULL = 20;
/** In links: how far inside a node's circle its kin are wanted and how far outside the strangers, and how far off is past mending. */
const BORDER = 0.2;
const HOPELESS = 0.7;
/** No two nodes should be nearer, or their labels would have no room. */
const ELBOW_ROOM = 0.45;

const distanceFor = (hops: number) =>
  Math.min(hops, STRAIGHT * (hops / STRAIGHT) ** 0.7);

/** Gives a function that moves a node and each other one towards their due distance. */
function fitterFor(node: number, hops: Int32Array, { x, y }: Points) {
  const size = hops.length;
  const due = Float64Array.from(hops, distanceFor);
  const kin = hops.filter(count => count <= 2).length;

  return (step: number, squares: Float64Array) => {
    // The circle that would just hold its kin, the nodes within two links.
    let reach = Infinity;
    if (kin < size) {
      for (let other = 0; other < size; other++) {
        const dx = x[other] - x[node];
        const dy = y[other] - y[node];
        squares[other] = dx * dx + dy * dy;
      }
      squares.sort();
      reach = (Math.sqrt(squares[kin - 1]) + Math.sqrt(squares[kin])) / 2;
    }
    const say = Math.min(1, (step * KIN_PULL) / Math.sqrt(kin));
    for (let other = 0; other < size; other++) {
      const dx = x[other] - x[node];
      const dy = y[other] - y[node];
      const distance = Math.sqrt(dx * dx + dy * dy);
      if (distance === 0) continue;
      const wanted = due[other];
      const weight = step / (wanted * wanted);
      let excess = (weight < 1 ? weight : 1) * (distance - wanted);
      const side = wanted <= 2 ? 1 : -1;
      const astray = side * (distance - reach) + BORDER;
      if (astray > 0 && astray < HOPELESS)
        excess += side * say * astray * (1 - astray / HOPELESS);
      if (distance < ELBOW_ROOM) excess -= say * (ELBOW_ROOM - distance);
      const pull = excess / distance / 2;
      x[node] += pull * dx;
      y[node] += pull * dy;
      x[other] -= pull * dx;
      y[other] -= pull * dy;
    }
  };
}

/** Settles the sketch of a small connected network by stochastic descent on its stress, and returns it in the map's units. */
export function* fitPairs(
  network: Network,
  start: Points,
  random: () => number,
): Work<Points> {
  const points = scaled(start, 1 / meanLinkLength(network, start));
  const nodes = Array.from(start.x.keys());
  const fitters = nodes.map(node =>
    fitterFor(node, hopsFrom(network, node).hops, points),
  );
  const squares = new Float64Array(network.size);
  for (let pass = 0; pass <= PASSES; pass++) {
    const step = FIRST_STEP * (LAST_STEP / FIRST_STEP) ** (pass / PASSES);
    for (let left = fitters.length; left > 0; left--) {
      const drawn = Math.floor(random() * left);
      const fit = fitters[drawn];
      fitters[drawn] = fitters[left - 1];
      fitters[left - 1] = fit;
      fit(step, squares);
    }
    yield pass / PASSES;
  }
  const nearestTo = (node: number) => {
    const gap = (other: number) =>
      other === node ? Infinity : distanceBetween(points, node, other);
    return [node, nodes.reduce((a, b) => (gap(b) < gap(a) ? b : a))] as const;
  };
  return scaled(points, roomyScale(network, points, nodes.map(nearestTo)));
}
