import { blankPoints, type Points } from '../geometry';
import { inBatches, type Work } from '../../utils/work';

/** Two cells push as wholes once the square of their summed radii is under this share of their squared distance. */
const FAR_APART = 0.6;
/** Past this depth cells are halved by count, which bounds the tree however the points lie. */
const DEEPEST = 48;
const SPLIT_AT_ONCE = 1024;

/**
 * The push of every node on every other, in about linear time: a binary tree of cells, in which distant
 * cells push each other as wholes. Entries 0 to size - 1 of each array are the nodes; the cells follow,
 * each after its two children.
 */
export class Repulsion {
  readonly centres: Points;
  readonly masses: Float64Array;
  /** The push on a unit of mass. */
  readonly pushes: Points;
  private readonly lows: Int32Array;
  private readonly highs: Int32Array;
  private readonly size: number;
  private readonly radii: Float64Array;
  private readonly turned: Points;
  private readonly order: Int32Array;
  private readonly pairs: number[] = [];
  private nextCell = 0;

  constructor(size: number) {
    const entries = 2 * size - 1;
    this.size = size;
    this.centres = blankPoints(entries);
    this.pushes = blankPoints(entries);
    this.masses = new Float64Array(entries);
    this.radii = new Float64Array(entries);
    this.lows = new Int32Array(entries);
    this.highs = new Int32Array(entries);
    this.turned = blankPoints(size);
    this.order = new Int32Array(size).map((_, node) => node);
  }

  /**
   * The push falls off as 1/d, and as 1/d² within `near`; `soft` keeps it finite.
   * Cells are cut along `angle`, so that a new angle each time leaves no seams.
   */
  *measure(angle: number, near: number, soft: number): Work {
    this.turn(Math.cos(angle), Math.sin(angle));
    this.nextCell = this.size;
    const root = yield* this.splitInSteps(0, this.size, 0);
    this.pushes.x.fill(0);
    this.pushes.y.fill(0);
    yield* inBatches(this.size - 1, (from, to) => {
      for (let at = from; at < to; at++) {
        this.pushWithin(root - at, near, soft * soft);
      }
    });
  }

  /** The nodes of each cell that holds just two. */
  closestPairs() {
    const { size, lows, highs } = this;
    const found: [number, number][] = [];
    for (let cell = size; cell < lows.length; cell++) {
      if (lows[cell] < size && highs[cell] < size)
        found.push([lows[cell], highs[cell]]);
    }
    return found;
  }

  private turn(cos: number, sin: number) {
    const { x, y } = this.centres;
    const { x: along, y: across } = this.turned;
    for (let node = 0; node < along.length; node++) {
      along[node] = x[node] * cos + y[node] * sin;
      across[node] = y[node] * cos - x[node] * sin;
    }
  }

  private *splitInSteps(from: number, to: number, depth: number): Work<number> {
    if (to - from <= SPLIT_AT_ONCE) return this.split(from, to, depth);
    const cut = this.cut(from, to, depth);
    const low = yield* this.splitInSteps(from, cut, depth + 1);
    yield;
    return this.join(low, yield* this.splitInSteps(cut, to, depth + 1));
  }

  private split(from: number, to: number, depth: number): number {
    if (to - from === 1) return this.order[from];
    const cut = to - from === 2 ? from + 1 : this.cut(from, to, depth);
    const low = this.split(from, cut, depth + 1);
    return this.join(low, this.split(cut, to, depth + 1));
  }

  /** Parts a range of nodes across the middle of its longer side, and returns where the second part starts. */
  private cut(from: number, to: number, depth: number) {
    const { order } = this;
    const { x, y } = this.turned;
    let left = x[order[from]];
    let right = left;
    let top = y[order[from]];
    let bottom = top;
    for (let at = from + 1; at < to; at++) {
      const nodeX = x[order[at]];
      const nodeY = y[order[at]];
      if (nodeX < left) left = nodeX;
      else if (nodeX > right) right = nodeX;
      if (nodeY < top) top = nodeY;
      else if (nodeY > bottom) bottom = nodeY;
    }
    const wide = right - left > bottom - top;
    const side = wide ? x : y;
    const middle = wide ? (left + right) / 2 : (top + bottom) / 2;
    let cut = from;
    for (let at = from; at < to; at++) {
      const node = order[at];
      if (side[node] >= middle) continue;
      order[at] = order[cut];
      order[cut++] = node;
    }
    const parted = cut > from && cut < to && depth < DEEPEST;
    return parted ? cut : (from + to) >> 1;
  }

  private join(low: number, high: number) {
    const { masses, radii } = this;
    const { x, y } = this.centres;
    const cell = this.nextCell++;
    const dx = x[high] - x[low];
    const dy = y[high] - y[low];
    this.lows[cell] = low;
    this.highs[cell] = high;
    masses[cell] = masses[low] + masses[high];
    const share = masses[high] / masses[cell];
    x[cell] = x[low] + dx * share;
    y[cell] = y[low] + dy * share;
    // The radius of an even disc whose mass is as spread out as the cell's.
    radii[cell] = Math.sqrt(
      (1 - share) * radii[low] * radii[low] +
        share * radii[high] * radii[high] +
        2 * share * (1 - share) * (dx * dx + dy * dy),
    );
    return cell;
  }

  /** Adds the push between a cell's two halves, and hands the cell's own push down to them. */
  private pushWithin(cell: number, near: number, soft: number) {
    const { masses, radii, lows, highs, pairs } = this;
    const { x, y } = this.centres;
    const { x: pushX, y: pushY } = this.pushes;
    pushX[lows[cell]] += pushX[cell];
    pushY[lows[cell]] += pushY[cell];
    pushX[highs[cell]] += pushX[cell];
    pushY[highs[cell]] += pushY[cell];
    pairs[0] = lows[cell];
    pairs[1] = highs[cell];
    for (let top = 2; top > 0;) {
      const b = pairs[--top];
      const a = pairs[--top];
      const dx = x[a] - x[b];
      const dy = y[a] - y[b];
      const squared = dx * dx + dy * dy;
      const reach = radii[a] + radii[b];
      if (reach * reach > FAR_APART * squared) {
        const larger = radii[a] > radii[b] ? a : b;
        pairs[top++] = lows[larger];
        pairs[top++] = a + b - larger;
        pairs[top++] = highs[larger];
        pairs[top++] = a + b - larger;
      } else {
        const inverse = 1 / (squared + soft);
        const push = inverse * (1 + near * Math.sqrt(inverse));
        pushX[a] += dx * push * masses[b];
        pushY[a] += dy * push * masses[b];
        pushX[b] -= dx * push * masses[a];
        pushY[b] -= dy * push * masses[a];
      }
    }
  }
}
