import type { Work } from '../../utils/work';
import { type Box, lengthOf, type Point } from '../geometry';
import type { NoteGraph } from '../noteGraph';
import { type Camera, type Extent, READING_ZOOM } from './camera';
import { chooseDots, traceDots } from './dots';
import { type Label, type LabelRules, placeLabels } from './labels';
import { chooseLinks, type LinkBudget, traceLinks } from './links';
import { project, type Projection, type Subject } from './projection';

export interface Detail extends LinkBudget, LabelRules {
  dots: number;
  /** How far past the view's edges to draw, so that a pan has something to bring in. */
  margin: number;
}

/** On Android a drawing is a bitmap of its own size, so it stays near the screen's. */
export const MARGIN = 140;

/** As much as a slow device draws between two frames. */
export const detailFor = (
  view: Extent,
  fontSize: number,
  covered: Detail['covered'] = [],
): Detail => ({
  dots: Math.min(3000, 1500 + (view.width * view.height) / 400),
  links: 1400,
  ink: 20_000 + (view.width * view.height) / 10,
  labels: 60,
  margin: MARGIN,
  fontSize,
  covered,
});

export interface Picture extends ReturnType<typeof traceDots> {
  frame: Box;
  links: ReturnType<typeof traceLinks>;
  linkCount: number;
}

export interface Scene extends Picture {
  graph: NoteGraph;
  camera: Camera;
  view: Extent;
  projection: Projection;
  /** Those that have a dot. */
  nodes: number[];
  labels: Label[];
}

/** A picture of the map from one camera, as a few paths and labels, whose size does not grow with the graph's. */
export function* drawScene(
  subject: Subject,
  camera: Camera,
  view: Extent,
  detail: Detail,
): Work<Scene> {
  const projection = project(subject, camera, view, detail.margin);
  const nodes = yield* chooseDots(subject.nodes, projection, detail.dots);
  const dots = traceDots(subject, nodes, projection);
  yield;
  const ends = yield* chooseLinks(subject, projection, detail);
  const links = traceLinks(
    subject,
    ends,
    projection,
    camera.zoom >= READING_ZOOM,
  );
  yield;
  const labels = placeLabels(subject, nodes, projection, view, detail);
  yield;
  return {
    graph: subject.graph,
    camera,
    view,
    projection,
    frame: projection.frame,
    nodes,
    ...dots,
    links,
    linkCount: ends.length / 2,
    labels,
  };
}

export interface Hit {
  node: number;
  /** Pixels from the edge of its dot; 0 on the dot or its label. */
  miss: number;
  radius: number;
  onLabel: boolean;
}

/** The node meant by a point of the scene's view: the label under it, else the nearest dot within reach. */
export function hitTest(
  { nodes, labels, projection }: Scene,
  { x, y }: Point,
  reach: number,
): Hit | null {
  const { xs, ys, radii } = projection;
  let nearest = null;
  let miss = reach;
  for (const node of nodes) {
    const gap = lengthOf(xs[node] - x, ys[node] - y) - radii[node];
    if (gap >= miss) continue;
    nearest = node;
    miss = gap;
  }
  const label = labels.find(
    box => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom,
  );
  const node = label ? label.node : nearest;
  if (node === null) return null;
  return {
    node,
    miss: label ? 0 : Math.max(0, miss),
    radius: radii[node],
    onLabel: Boolean(label),
  };
}
