import { inBatches, type Work } from '../../utils/work';
import type { Points } from '../geometry';

const CELL = 32;
export const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** The least space between two nodes. */
const GAP = 2;

/** Which parts of the map are taken. A node that is put down through it overlaps no other. */
export class Ground {
  private readonly points: Points;
  private readonly radii: ArrayLike<number>;
  /** A hash table of grid cells, each the head of a chain through `entries`. */
  private readonly heads: Int32Array;
  /** A node, then where the next entry of its chain is. */
  private readonly entries: number[] = [];

  constructor(points: Points, radii: ArrayLike<number>) {
    this.points = points;
    this.radii = radii;
    const slots = 2 ** Math.ceil(Math.log2(4 * radii.length + 1));
    this.heads = new Int32Array(slots).fill(-1);
  }

  /** Marks the spots where the nodes of the mask already are. */
  takeAll(mask: Uint8Array): Work {
    return inBatches(mask.length, (from, to) => {
      for (let node = from; node < to; node++) if (mask[node]) this.take(node);
    });
  }

  private take(node: number) {
    const { heads, entries } = this;
    const { x, y } = this.points;
    this.everySlot(x[node], y[node], this.radii[node], slot => {
      heads[slot] = entries.push(node, heads[slot]) - 2;
      return true;
    });
  }

  /** Puts the node on the first free spot of a spiral around (x, y), at whole coordinates. */
  putNear(node: number, x: number, y: number, gap = GAP) {
    const room = this.radii[node] + gap;
    // Ever longer strides bring a node out of a crowd of any size in a few hundred tries.
    for (let turn = node, reach = 0; ; turn++, reach += 0.75 + reach / 64) {
      const spotX = Math.round(x + reach * Math.cos(turn * GOLDEN_ANGLE));
      const spotY = Math.round(y + reach * Math.sin(turn * GOLDEN_ANGLE));
      if (!this.isFree(spotX, spotY, room)) continue;
      this.points.x[node] = spotX;
      this.points.y[node] = spotY;
      this.take(node);
      return;
    }
  }

  private isFree(x: number, y: number, room: number) {
    const { heads, entries, points, radii } = this;
    return this.everySlot(x, y, room, slot => {
      for (let at = heads[slot]; at !== -1; at = entries[at + 1]) {
        const dx = points.x[entries[at]] - x;
        const dy = points.y[entries[at]] - y;
        const least = room + radii[entries[at]];
        if (dx * dx + dy * dy < least * least) return false;
      }
      return true;
    });
  }

  private everySlot(
    x: number,
    y: number,
    reach: number,
    holds: (slot: number) => boolean,
  ) {
    const mask = this.heads.length - 1;
    const left = Math.floor((x - reach) / CELL);
    const top = Math.floor((y - reach) / CELL);
    for (let column = left; column * CELL <= x + reach; column++) {
      for (let row = top; row * CELL <= y + reach; row++) {
        if (!holds((column * 7919 + row) & mask)) return false;
      }
    }
    return true;
  }
}
