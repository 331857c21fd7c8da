import type { Work } from '../../utils/work';
import type { Projection, Subject } from './projection';

/** Dots of one colour and size, as strokes of almost no length with round ends: far less to parse and paint than arcs. */
export interface DotPath {
  tint: number;
  radius: number;
  path: string;
}

/** A number in [0, 1) that is always the same for a key, so that a thinned picture holds still from one redraw to the next. */
export const lotOf = (key: number) =>
  (Math.imul(key, 0x9e3779b1) >>> 22) / 1024;

/**
 * The nodes within the frame. Where they are too many, it keeps the most important, overall and in each cell of a
 * grid, so that no part of the map goes missing, and an even share of the rest, so that dense parts look dense.
 */
export function* chooseDots(
  nodes: ArrayLike<number>,
  { frame, xs, ys }: Projection,
  most: number,
): Work<number[]> {
  const chosen: number[] = [];
  for (let at = 0; at < nodes.length; at++) {
    const x = xs[nodes[at]];
    const y = ys[nodes[at]];
    if (
      x >= frame.left &&
      x < frame.right &&
      y >= frame.top &&
      y < frame.bottom
    ) {
      chosen.push(nodes[at]);
    }
  }
  if (chosen.length <= most) return chosen;
  yield;

  const { left, top, right, bottom } = frame;
  const cell = Math.sqrt(((right - left) * (bottom - top)) / (0.7 * most));
  const columns = Math.ceil((right - left) / cell);
  const taken = new Uint8Array(columns * Math.ceil((bottom - top) / cell));
  const firsts = Uint8Array.from(chosen, (node, rank) => {
    const at =
      Math.floor((ys[node] - top) / cell) * columns +
      Math.floor((xs[node] - left) / cell);
    const first = !taken[at] || rank < most / 8;
    taken[at] = 1;
    return Number(first);
  });
  const kept = firsts.reduce((sum, first) => sum + first, 0);
  const share = (most - kept) / (chosen.length - kept);
  return chosen
    .filter((node, rank) => firsts[rank] || lotOf(node) < share)
    .slice(0, most);
}

const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const RING_GAP = 4;
const SMALLEST_MARKED = 3;

export function traceDots(
  { graph, tints, pinned, ringed = [] }: Subject,
  nodes: readonly number[],
  { xs, ys, radii }: Projection,
) {
  const paths = new Map<number, DotPath>();
  let hollows = '';
  let loops = '';
  let pins = '';
  for (const node of nodes) {
    const x = Math.round(xs[node]);
    const y = Math.round(ys[node]);
    const radius = radii[node];
    if (radius >= SMALLEST_MARKED) {
      if (pinned?.[node]) pins += circle(x, y, Math.ceil(radius / 3));
      if (graph.selfLinked.has(node))
        loops += circle(x + radius, y - radius, radius);
    }
    if (node >= graph.notes.length) {
      hollows += circle(x, y, radius);
      continue;
    }
    const key = radius * 512 + tints[node];
    let dots = paths.get(key);
    if (!dots) paths.set(key, (dots = { tint: tints[node], radius, path: '' }));
    dots.path += `M${x} ${y}h.1`;
  }
  const rings = ringed.map(node =>
    circle(Math.round(xs[node]), Math.round(ys[node]), radii[node] + RING_GAP),
  );
  return {
    dots: [...paths.values()].sort((a, b) => a.radius - b.radius),
    hollows,
    loops,
    pins,
    rings: rings.join(''),
  };
}
