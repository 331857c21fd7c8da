import { inBatches, type Work } from '../../utils/work';
import { blankPoints, type Points } from '../geometry';
import type { Network } from '../network';

/** The table of kin grows with the square of this. In a larger graph a note's kin are too few for a sample to find. */
const LARGEST = 2500;
const PASSES = 12;
const SAMPLE = 160;
const STEP = 0.65;

/** Kin are wanted this share of the radius inside the circle, and strangers as far outside. */
const BORDER = 0.2;

/** For each node, a row of bits: one for each node within two links of it. */
function* kinTable(
  { size, starts, neighbours }: Network,
  words: number,
): Work<Int32Array> {
  const linked = new Int32Array(size * words);
  for (let node = 0; node < size; node++) {
    for (let at = starts[node]; at < starts[node + 1]; at++) {
      linked[node * words + (neighbours[at] >> 5)] |= 1 << neighbours[at];
    }
  }
  const kin = linked.slice();
  yield* inBatches(
    size,
    (from, to) => {
      for (let node = from; node < to; node++) {
        for (let at = starts[node]; at < starts[node + 1]; at++) {
          const row = neighbours[at] * words;
          for (let word = 0; word < words; word++)
            kin[node * words + word] |= linked[row + word];
        }
      }
    },
    64,
  );
  return kin;
}

/**
 * Sharpens the borders between topics. Each node has a circle that would just hold its kin, the nodes within
 * two links. Kin about its edge are drawn in, and strangers are pushed out.
 */
export function* gatherKin(
  network: Network,
  { x, y }: Points,
  random: () => number,
): Work {
  const { size } = network;
  if (size > LARGEST) return;
  const words = Math.ceil(size / 32);
  const kin = yield* kinTable(network, words);
  const reaches = new Float64Array(size);
  const moves = blankPoints(size);
  const weights = new Float64Array(size);
  const widest = Math.max(1.15, 10 / Math.sqrt(size));
  const stride = Math.ceil(size / SAMPLE);

  function weigh(node: number) {
    const reach = reaches[node];
    // A circle that holds much of the map would only draw the hubs into a heap and fling the rest out.
    const say = reach / (1 + (reach / widest) ** 4);
    let relatives = 0;
    let distances = 0;
    let inside = 0;
    for (
      let other = Math.floor(random() * stride);
      other < size;
      other += stride
    ) {
      if (other === node) continue;
      const related = (kin[node * words + (other >> 5)] >>> other) & 1;
      const dx = x[other] - x[node];
      const dy = y[other] - y[node];
      const distance = Math.sqrt(dx * dx + dy * dy);
      relatives += related;
      distances += related * distance;
      if (distance < reach) inside++;
      if (distance >= 2 * reach || distance === 0) continue;
      const beyond = distance / reach - 1;
      const weight = (1 - beyond * beyond) ** 2;

      const wrong = related
        ? Math.max(0, beyond + BORDER) * 1.5
        : Math.min(0, beyond - BORDER);
      const pull = (weight * wrong * say) / distance;
      moves.x[node] += pull * dx;
      moves.y[node] += pull * dy;
      moves.x[other] -= pull * dx;
      moves.y[other] -= pull * dy;
      weights[node] += weight;
      weights[other] += weight;
    }
    reaches[node] = reach
      ? reach * ((relatives + stride) / (inside + stride)) ** 0.4
      : (1.3 * distances) / (relatives || 1);
  }

  for (let pass = 0; pass < PASSES; pass++) {
    yield* inBatches(
      size,
      (from, to) => {
        for (let node = from; node < to; node++) weigh(node);
      },
      64,
    );
    // The first passes only find the circles.
    const step = pass < 2 ? 0 : STEP * (1 - pass / PASSES / 2);
    for (let node = 0; node < size; node++) {
      x[node] += (step * moves.x[node]) / (weights[node] + stride);
      y[node] += (step * moves.y[node]) / (weights[node] + stride);
      moves.x[node] = moves.y[node] = weights[node] = 0;
    }
  }
}
