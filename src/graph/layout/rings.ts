import { type Point, TURN } from '../geometry';

/** Centres for circles, given largest first, spread evenly on rings around a circle at the origin. */
export function onRings(inner: number, radii: readonly number[]): Point[] {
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
    let angle = -arcs[0] / 2;
    for (const arc of arcs) {
      const reach = inner + radii[centres.length];
      centres.push({
        x: reach * Math.cos(angle + arc / 2),
        y: reach * Math.sin(angle + arc / 2),
      });
      angle += arc + spare;
    }
    inner += 2 * radii[first];
  }
  return centres;
}
