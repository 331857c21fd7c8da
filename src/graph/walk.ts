import { lengthOf, type Point, type Points } from './geometry';

/** Of these nodes, the one that an arrow key leads to: near, and as straight ahead as may be. */
export function stepToward(
  { x, y }: Points,
  from: number,
  candidates: Iterable<number>,
  heading: Point,
): number | null {
  let best = null;
  let least = Infinity;
  for (const node of candidates) {
    const dx = x[node] - x[from];
    const dy = y[node] - y[from];
    const distance = lengthOf(dx, dy);
    const ahead = (dx * heading.x + dy * heading.y) / distance;
    const cost = distance / ahead ** 4;
    if (ahead > 0.2 && cost < least) {
      best = node;
      least = cost;
    }
  }
  return best;
}
