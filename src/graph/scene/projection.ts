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
  xOf: (node: number) => number;
  yOf: (node: number) => number;
  radiusOf: (node: number) => number;
}

/** Dots come in few sizes, since each size of each colour is one path to draw. */
const RADII = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 15, 19, 24];
const RADIUS_BY_HALVES = Array.from({ length: 49 }, (_, halves) =>
  RADII.reduce((a, b) => (b <= halves / 2 ? b : a)),
);

export function project(
  { graph: { radii }, points: { x, y } }: Subject,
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
  return {
    frame: {
      left: -margin,
      top: -margin,
      right: view.width + margin,
      bottom: view.height + margin,
    },
    zoom,
    xOf: node => x[node] * zoom + left,
    yOf: node => y[node] * zoom + top,
    radiusOf(node) {
      const radius = Math.min(
        radii[node] * scale,
        Math.max(
          (radii[node] + 1.5) * zoom + 0.5,
          (radii[node] - 5) * hubScale,
        ),
      );
      return RADIUS_BY_HALVES[Math.min(48, Math.round(2 * radius))];
    },
  };
}
