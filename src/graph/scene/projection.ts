import type { Box, Points } from '../geometry';
import type { NoteGraph } from '../noteGraph';
import type { Camera, Extent } from './camera';

/** What to draw. */
export interface Subject {
  graph: NoteGraph;
  points: Points;
  tints: Int8Array;
  /** The most important first. */
  nodes: ArrayLike<number>;
  /** The two nodes of each link in turn. Without it, every link among the nodes. */
  ends?: readonly number[];
  /** Labelled first, in this order, even where the label must cover lesser dots. */
  named: readonly number[];
  ringed?: readonly number[];
  pinned?: Uint8Array;
}

/** Where the nodes of a subject fall in the view, in pixels. */
export interface Projection {
  /** The view and its margin. */
  frame: Box;
  zoom: number;
  xs: Float32Array;
  ys: Float32Array;
  radii: Float32Array;
}

/** Dots come in few sizes, since each size of each colour is one path to draw. */
const RADII = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 15, 19, 24];
const RADIUS_BY_HALVES = Array.from({ length: 49 }, (_, halves) =>
  RADII.reduce((a, b) => (b <= halves / 2 ? b : a)),
);

export function project(
  { graph, nodes, points: { x, y } }: Subject,
  camera: Camera,
  view: Extent,
  margin: number,
): Projection {
  const { zoom } = camera;
  const left = view.width / 2 - camera.x * zoom;
  const top = view.height / 2 - camera.y * zoom;
  // Up close dots grow slower than the gaps, which makes room for labels. From afar hubs shrink slower than the rest.
  const scale = 0.88 * zoom ** 0.3;
  const hubScale = 0.95 * Math.min(1, zoom) ** 0.45;
  const xs = new Float32Array(graph.size);
  const ys = new Float32Array(graph.size);
  const radii = new Float32Array(graph.size);
  for (let at = 0; at < nodes.length; at++) {
    const node = nodes[at];
    const onMap = graph.radii[node];
    const radius = Math.min(
      onMap * scale,
      Math.max((onMap + 1.5) * zoom + 0.5, (onMap - 5) * hubScale),
    );
    xs[node] = x[node] * zoom + left;
    ys[node] = y[node] * zoom + top;
    radii[node] = RADIUS_BY_HALVES[Math.min(48, Math.round(2 * radius))];
  }
  return {
    frame: {
      left: -margin,
      top: -margin,
      right: view.width + margin,
      bottom: view.height + margin,
    },
    zoom,
    xs,
    ys,
    radii,
  };
}
