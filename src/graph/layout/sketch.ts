import { blankPoints, distanceBetween, type Points, TURN } from '../geometry';
import { degreeOf, hopsFrom, type Network, walkFrom } from '../network';
import { inBatches, type Work } from '../../utils/work';

const PIVOTS = 36;
const POWER_STEPS = 30;
const JITTER = 0.25;
const FARTHEST = 3;
/** A shape whose width is under this share of its length is a chain. */
const THIN = 0.02;

function dot(a: Float64Array, b: Float64Array) {
  let sum = 0;
  for (let at = 0; at < a.length; at++) sum += a[at] * b[at];
  return sum;
}

function addScaled(to: Float64Array, from: Float64Array, factor: number) {
  for (let at = 0; at < to.length; at++) to[at] += from[at] * factor;
}

function setLength(vector: Float64Array, length: number) {
  const factor = length / (Math.sqrt(dot(vector, vector)) || 1);
  for (let at = 0; at < vector.length; at++) vector[at] *= factor;
}

function centredSquares(hops: Int32Array) {
  const squares = new Float64Array(hops);
  const mean = dot(squares, squares) / hops.length;
  for (let at = 0; at < hops.length; at++) {
    squares[at] = squares[at] * squares[at] - mean;
  }
  return squares;
}

/** The two leading eigenvectors of a symmetric matrix. */
function leadingAxes(matrix: Float64Array[], random: () => number) {
  const axes: Float64Array[] = [];
  const product = new Float64Array(matrix.length);
  while (axes.length < 2) {
    const axis = product.map(() => random() - 0.5);
    for (let step = 0; step < POWER_STEPS; step++) {
      for (let row = 0; row < matrix.length; row++) {
        product[row] = dot(matrix[row], axis);
      }
      axis.set(product);
      if (axes.length) addScaled(axis, axes[0], -dot(axes[0], axis));
      setLength(axis, 1);
    }
    axes.push(axis);
  }
  return axes;
}

export function meanLinkLength(network: Network, points: Points) {
  const { size, starts, neighbours } = network;
  let sum = 0;
  for (let node = 0; node < size; node++) {
    for (let at = starts[node]; at < starts[node + 1]; at++) {
      sum += distanceBetween(points, node, neighbours[at]);
    }
  }
  return sum / neighbours.length;
}

/** Branches with no pivot in them land on one spot. A nudge that each node hands down to the next parts them whole, untangled. */
function* partBranches(
  network: Network,
  points: Points,
  root: number,
  random: () => number,
): Work {
  const { size, starts, neighbours } = network;
  const { hops, order } = hopsFrom(network, root);
  yield;
  const reach =
    JITTER *
    Math.max(meanLinkLength(network, points), 2 / hops[order[size - 1]] ** 2);
  const nudges = blankPoints(size);
  yield* inBatches(size, (from, to) => {
    for (let rank = from; rank < to; rank++) {
      const node = order[rank];
      let x = 0;
      let y = 0;
      let parents = 0;
      for (let at = starts[node]; at < starts[node + 1]; at++) {
        if (hops[neighbours[at]] >= hops[node]) continue;
        x += nudges.x[neighbours[at]];
        y += nudges.y[neighbours[at]];
        parents++;
      }
      const angle = random() * TURN;
      const weight = Math.sqrt(Math.min(4, degreeOf(network, node)));
      const length = reach * weight * (0.5 + random());
      nudges.x[node] = x / (parents || 1) + length * Math.cos(angle);
      nudges.y[node] = y / (parents || 1) + length * Math.sin(angle);
      points.x[node] += nudges.x[node];
      points.y[node] += nudges.y[node];
    }
  });
}

/** In a star the pivots alone stand out, and would land too far away for the forces to bring back. */
function reinIn(spread: Float64Array) {
  for (let at = 0; at < spread.length; at++) {
    spread[at] = Math.max(-FARTHEST, Math.min(FARTHEST, spread[at]));
  }
}

/** Curls a chain, such as daily notes make, into a horseshoe: the longer, the tighter. */
function bend({ x, y }: Points) {
  const curl = Math.min(1.5, x.length / 100);
  x.forEach((along, node) => {
    x[node] = Math.sin(along * curl) / curl;
    y[node] = Math.cos(along * curl) / curl;
  });
}

/** The rough shape of a connected network, from each node's distance to a few pivots (PivotMDS). Its longer axis is x. */
export function* sketch(network: Network, random: () => number): Work<Points> {
  const { size } = network;
  const pivots = Math.min(size, PIVOTS);
  const hops = new Int32Array(size);
  const order = new Int32Array(size);
  const columns: Float64Array[] = [];
  const remoteness = new Float64Array(size);
  for (let at = 0; at < pivots; at++) {
    const pivot = Math.floor(((at + random()) * size) / pivots);
    walkFrom(network, pivot, hops.fill(-1), order);
    columns.push(centredSquares(hops));
    addScaled(remoteness, columns[at], 1 / pivots);
    yield;
  }

  const products = columns.map(() => new Float64Array(pivots));
  for (let a = 0; a < pivots; a++) {
    addScaled(columns[a], remoteness, -1);
    for (let b = 0; b <= a; b++) {
      products[a][b] = products[b][a] = dot(columns[a], columns[b]);
    }
    yield;
  }

  const spreads = [];
  for (const axis of leadingAxes(products, random)) {
    const spread = new Float64Array(size);
    columns.forEach((column, at) => addScaled(spread, column, axis[at]));
    spreads.push(spread);
    yield;
  }

  const [x, y] = spreads;
  addScaled(y, x, -dot(x, y) / dot(x, x));
  const thin = dot(y, y) < THIN ** 2 * dot(x, x);
  for (const spread of spreads) setLength(spread, Math.sqrt(size));
  const points = { x, y };
  if (thin) bend(points);
  else spreads.forEach(reinIn);
  const centre = remoteness.indexOf(
    remoteness.reduce((a, b) => Math.min(a, b)),
  );
  yield* partBranches(network, points, centre, random);
  return points;
}
