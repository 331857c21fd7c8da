import type { Work } from '../../utils/work';
import type { Projection, Subject } from './projection';

/** Dots of one colour and size, as strokes of almost no length with round ends: far less to parse and paint than arcs. */
export interface DotPath {
  tint: number;
  radius: number;
  path: string;
}

/** The nodes within the frame. Where they are too many, the most important of each cell of a grid stands for the rest. */
export function* chooseDots(
  nodes: ArrayLike<number>,
  { frame, xs, ys }: Projection,
  most: number,
): Work<number[]> {
  let chosen: number[] = [];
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
  for (
    let cell = 3;
    chosen.length > most;
    cell *= 1.1 * Math.sqrt(chosen.length / most)
  ) {
    yield;
    const columns = Math.ceil((frame.right - frame.left) / cell);
    const rows = Math.ceil((frame.bottom - frame.top) / cell);
    const taken = new Uint8Array(columns * rows);
    chosen = chosen.filter(node => {
      const at =
        Math.floor((ys[node] - frame.top) / cell) * columns +
        Math.floor((xs[node] - frame.left) / cell);
      const free = !taken[at];
      taken[at] = 1;
      return free;
    });
  }
  return chosen;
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
