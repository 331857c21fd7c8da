import { distanceBetween, type Points, radiusFor } from '../geometry';
import { degreeOf, type Network } from '../network';

/** The share of nodes that have room where the layout leaves them. The rest are nudged aside. */
const ROOMY = 0.7;

/** The scale at which most of these pairs, each a node and its nearest fellow, have room. */
export function roomyScale(
  network: Network,
  points: Points,
  closest: readonly (readonly [number, number])[],
): number {
  const { size } = network;
  const gap = 6 + 40 / Math.sqrt(size);
  const scales = Float64Array.from(
    closest,
    ([a, b]) =>
      (radiusFor(degreeOf(network, a)) +
        radiusFor(degreeOf(network, b)) +
        gap) /
      Math.max(distanceBetween(points, a, b), 1 / size),
  );
  return scales.sort()[Math.floor(scales.length * ROOMY)];
}
