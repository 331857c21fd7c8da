import { inBatches, type Work } from '../../utils/work';
import { type Box, lengthOf } from '../geometry';
import { NEUTRAL } from '../legend';
import { linksTo } from '../noteGraph';
import { lotOf } from './dots';
import type { Projection, Subject } from './projection';

export interface LinkBudget {
  links: number;
  /** The most pixels of line in all. Long lines are what make a picture slow to paint, and grey. */
  ink: number;
}

const GRADES = 96;
const INSIDE = 16;
const ARROW = 6;
const MOST_ARROWS = 400;

/** For each node, INSIDE plus a bit for each side of the frame that it lies beyond; 0 if it is not shown. */
function sidesOf({ graph, nodes }: Subject, { frame, xs, ys }: Projection) {
  const sides = new Uint8Array(graph.size);
  for (let at = 0; at < nodes.length; at++) {
    const x = xs[nodes[at]];
    const y = ys[nodes[at]];
    sides[nodes[at]] =
      INSIDE |
      (x < frame.left ? 1 : x > frame.right ? 2 : 0) |
      (y < frame.top ? 4 : y > frame.bottom ? 8 : 0);
  }
  return sides;
}

/** The two nodes of each link to draw, in turn. Over budget, a link's chance falls with its length. */
export function* chooseLinks(
  subject: Subject,
  projection: Projection,
  budget: LinkBudget,
): Work<number[]> {
  const { x, y } = subject.points;
  const { frame, zoom } = projection;
  const sides = sidesOf(subject, projection);
  const longest =
    lengthOf(frame.right - frame.left, frame.bottom - frame.top) / 2;
  const counts = new Int32Array(GRADES);
  const inks = new Float64Array(GRADES);
  const graded: number[] = [];
  const grade = (a: number, b: number) => {
    if ((sides[a] & sides[b]) !== INSIDE) return;
    const length = zoom * lengthOf(x[a] - x[b], y[a] - y[b]);
    const lot = lotOf(a + Math.imul(b, 0x85ebca6b));
    const passing = sides[a] !== INSIDE && sides[b] !== INSIDE;
    const cost = (length + 20) * (passing ? 2 + lot : 0.004 + lot);
    const rank = Math.min(
      GRADES - 1,
      Math.floor(8 * Math.sqrt(Math.sqrt(cost))),
    );
    counts[rank]++;
    inks[rank] += Math.min(length, longest);
    graded.push(a, b, rank);
  };
  const { ends } = subject;
  if (ends) {
    for (let at = 0; at < ends.length; at += 2) grade(ends[at], ends[at + 1]);
  } else {
    const { size, starts, neighbours } = subject.graph.all;
    yield* inBatches(size, (from, to) => {
      for (let node = from; node < to; node++) {
        for (let at = starts[node]; at < starts[node + 1]; at++) {
          if (neighbours[at] > node) grade(node, neighbours[at]);
        }
      }
    });
  }

  // Whole grades are taken while they fit, then an even share of the next.
  let last = 0;
  let { links, ink } = budget;
  for (; last < GRADES && counts[last] <= links && inks[last] <= ink; last++) {
    links -= counts[last];
    ink -= inks[last];
  }
  const share = Math.min(links / counts[last], ink / inks[last]);
  const chosen = [];
  for (let at = 0, owed = 0; at < graded.length; at += 3) {
    if (graded[at + 2] > last) continue;
    if (graded[at + 2] === last) {
      owed += share;
      if (owed < 1) continue;
      owed--;
    }
    chosen.push(graded[at], graded[at + 1]);
  }
  return chosen;
}

/** The part of a line that lies in the frame (Liang and Barsky), as a path. */
function clipped(x: number, y: number, dx: number, dy: number, frame: Box) {
  const left = (frame.left - x) / dx;
  const right = (frame.right - x) / dx;
  const top = (frame.top - y) / dy;
  const bottom = (frame.bottom - y) / dy;
  const from = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const to = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return from < to
    ? `M${Math.round(x + from * dx)} ${Math.round(y + from * dy)}L${Math.round(x + to * dx)} ${Math.round(y + to * dy)}`
    : '';
}

function arrowhead(
  source: number,
  target: number,
  { xs, ys, radii, frame }: Projection,
) {
  const dx = xs[target] - xs[source];
  const dy = ys[target] - ys[source];
  const length = lengthOf(dx, dy);
  const clear = length - radii[source] - radii[target];
  // Set back from the dot by a share of the line, so that the heads around a hub do not merge.
  const back = (radii[target] + Math.min(28, 2 + clear / 8)) / length;
  const x = xs[target] - dx * back;
  const y = ys[target] - dy * back;
  const inside =
    x > frame.left && x < frame.right && y > frame.top && y < frame.bottom;
  if (clear < 3 * ARROW || !inside) return '';
  const corner = (behind: number, aside: number) =>
    `${(x - (ARROW * (dx * behind + dy * aside)) / length).toFixed(1)} ${(y - (ARROW * (dy * behind - dx * aside)) / length).toFixed(1)}`;
  return `M${corner(0, 0)}L${corner(1, 0.45)}L${corner(1, -0.45)}z`;
}

/** One path for the links within each colour, and a neutral one for those between two and for lit ones. */
export function traceLinks(
  { graph, tints, ends: lit }: Subject,
  ends: readonly number[],
  projection: Projection,
  withArrows: boolean,
) {
  const { frame, xs, ys } = projection;
  const paths = new Map<
    number,
    { tint: number; path: string; arrows: string }
  >();
  for (let at = 0; at < ends.length; at += 2) {
    const a = ends[at];
    const b = ends[at + 1];
    const tint = !lit && tints[a] === tints[b] ? tints[a] : NEUTRAL;
    let lines = paths.get(tint);
    if (!lines) paths.set(tint, (lines = { tint, path: '', arrows: '' }));
    const x = xs[a];
    const y = ys[a];
    lines.path += clipped(x, y, xs[b] - x, ys[b] - y, frame);
    if (!withArrows || ends.length > 2 * MOST_ARROWS) continue;
    if (linksTo(graph, a, b)) lines.arrows += arrowhead(a, b, projection);
    if (linksTo(graph, b, a)) lines.arrows += arrowhead(b, a, projection);
  }
  return [...paths.values()].sort((a, b) => a.tint - b.tint);
}
