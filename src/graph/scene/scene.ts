import { lengthOf, type Point } from '../geometry';
import type { Camera, Extent } from './camera';
import { chooseDots, traceDots } from './dots';
import { type LabelRules, placeLabels } from './labels';
import { chooseLinks, type LinkBudget, traceLinks } from './links';
import { project, type Subject } from './projection';

export interface Detail extends LinkBudget, LabelRules {
  dots: number;
  /** How far past the view's edges to draw, so that a pan has something to bring in. */
  margin: number;
}

const ARROW_ZOOM = 1.4;

/** A picture of the map from one camera, as a few paths and labels, whose size does not grow with the graph's. */
export function drawScene(
  subject: Subject,
  camera: Camera,
  view: Extent,
  detail: Detail,
) {
  const projection = project(subject, camera, view, detail.margin);
  const nodes = chooseDots(subject.nodes, projection, detail.dots);
  const ends = chooseLinks(subject, projection, camera.zoom, detail);
  return {
    camera,
    view,
    projection,
    nodes,
    linkCount: ends.length / 2,
    links: traceLinks(subject, ends, projection, camera.zoom >= ARROW_ZOOM),
    ...traceDots(subject, nodes, projection),
    labels: placeLabels(subject, nodes, projection, view, detail),
  };
}

export type Scene = ReturnType<typeof drawScene>;

export interface Hit {
  node: number;
  /** Pixels from the edge of its dot; 0 on the dot or its label. */
  miss: number;
  radius: number;
  onLabel: boolean;
}

/** The node meant by a point of the scene's view: the dot under it, else the label under it, else the nearest dot within reach. */
export function hitTest(
  { nodes, labels, projection }: Scene,
  { x, y }: Point,
  reach: number,
): Hit | null {
  const { xOf, yOf, radiusOf } = projection;
  let nearest = null;
  let miss = reach;
  for (const node of nodes) {
    const gap = lengthOf(xOf(node) - x, yOf(node) - y) - radiusOf(node);
    if (gap >= miss) continue;
    nearest = node;
    miss = gap;
  }
  const label =
    miss > 0 &&
    labels.find(
      box => x >= box.left && x <= box.right && y >= box.top && y <= box.bottom,
    );
  const node = label ? label.node : nearest;
  if (node === null) return null;
  return {
    node,
    miss: label ? 0 : Math.max(0, miss),
    radius: radiusOf(node),
    onLabel: Boolean(label),
  };
}
