import { highest } from '../../utils/tally';
import { type Box, boxesMeet } from '../geometry';
import { neighboursOf } from '../network';
import { type Extent, READING_ZOOM } from './camera';
import { RING_GAP } from './dots';
import { titleWidth } from './labelText';
import type { Projection, Subject } from './projection';

export interface Label extends Box {
  node: number;
  title: string;
  /** The side of its box that the text keeps to, which is the side of its dot. */
  align: 'center' | 'flex-start' | 'flex-end';
  strong: boolean;
}

export interface LabelRules {
  labels: number;
  fontSize: number;
  /** Parts of the view that controls lie over. */
  covered: readonly Box[];
}

export const LABEL_PADDING = 3;
const LINE_HEIGHT = 4 / 3;
const WIDEST_EMS = 13;
/** In a crowded view there is a label for every so many square ems. */
const EMS_EACH = 105;
const FEWEST = 8;
const CELL = 4;
const MOST_TRIED = 400;
/** A lesser node is labelled once its dot has this radius. */
const SMALLEST_LABELLED = 3;
/** Not even a named node's label may cover a dot of this radius, if it can go elsewhere. */
const LARGE = 6;

/** The radius of the largest dot in each cell of the view. */
class DotGrid {
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: Extent) {
    this.columns = Math.ceil(width / CELL);
    this.rows = Math.ceil(height / CELL);
    this.cells = new Uint8Array(this.columns * this.rows);
  }

  /** Raises the box's cells to `radius`, and returns the largest that they held. */
  stamp(left: number, top: number, right: number, bottom: number, radius = 0) {
    const { cells, columns, rows } = this;
    const first = Math.max(0, Math.round(left / CELL));
    const last = Math.min(
      columns,
      Math.max(first + 1, Math.round(right / CELL)),
    );
    let largest = 0;
    let row = Math.max(0, Math.round(top / CELL));
    const lastRow = Math.min(
      rows,
      Math.max(row + 1, Math.round(bottom / CELL)),
    );
    for (; row < lastRow; row++) {
      for (let at = row * columns + first; at < row * columns + last; at++) {
        if (cells[at] > largest) largest = cells[at];
        if (cells[at] < radius) cells[at] = radius;
      }
    }
    return largest;
  }
}

const grown = ({ left, top, right, bottom }: Box, by: number): Box => ({
  left: left - by,
  top: top - by,
  right: right + by,
  bottom: bottom + by,
});

/** Below, above, right and left of a dot. The first two slide sideways to stay in view. */
function spotsAround(
  x: number,
  y: number,
  reach: number,
  { width, height }: Extent,
  view: Extent,
) {
  const centred = Math.max(0, Math.min(view.width - width, x - width / 2));
  const spot = (left: number, top: number, align: Label['align']) => ({
    left: Math.floor(left),
    top: Math.round(top),
    right: Math.floor(left) + width,
    bottom: Math.round(top) + height,
    align,
  });
  return [
    spot(centred, y + reach, 'center'),
    spot(centred, y - reach - height, 'center'),
    spot(x + reach, y - height / 2, 'flex-start'),
    spot(x - reach - width, y - height / 2, 'flex-end'),
  ];
}

/** How many of a node's first links a label would lie over, at each of `spotsAround`. */
function linksUnder({ graph, points: { x, y } }: Subject, node: number) {
  const counts = [0, 0, 0, 0];
  for (const other of neighboursOf(graph.all, node).subarray(0, 12)) {
    const dx = x[other] - x[node];
    const dy = y[other] - y[node];
    if (Math.abs(dy) > Math.abs(dx) / 4) counts[dy > 0 ? 0 : 1]++;
    if (Math.abs(dy) < Math.abs(dx) * 0.7) counts[dx > 0 ? 2 : 3]++;
  }
  return counts;
}

/** Labels for as many of the drawn nodes as have room, the most important first. No two overlap. */
export function placeLabels(
  subject: Subject,
  drawn: readonly number[],
  { xs, ys, radii, zoom }: Projection,
  view: Extent,
  { labels: limit, fontSize, covered }: LabelRules,
): Label[] {
  const { graph, named, ringed = [] } = subject;
  const labels: Label[] = [];
  if (limit === 0) return labels;
  const inView = (node: number) =>
    xs[node] >= 0 &&
    xs[node] <= view.width &&
    ys[node] >= 0 &&
    ys[node] <= view.height;
  const visible = drawn.filter(inView);
  const dots = new DotGrid(view);
  for (const node of visible) {
    const x = xs[node];
    const y = ys[node];
    const r = radii[node];
    dots.stamp(x - r, y - r, x + r, y + r, r);
  }

  const taken = [...covered];
  const isOpen = (box: Box) =>
    box.left >= 0 &&
    box.top >= 0 &&
    box.right <= view.width &&
    box.bottom <= view.height &&
    !taken.some(other => boxesMeet(box, other));
  const covers = (box: Box) =>
    dots.stamp(box.left, box.top, box.right, box.bottom);
  // Where not every node can have a label, those that do keep apart, so that they spread over the view.
  const room = Math.max(
    FEWEST,
    (view.width * view.height) / (EMS_EACH * fontSize ** 2),
  );
  const crowded = visible.length > 2 * room && zoom < READING_ZOOM;
  const most = crowded ? Math.min(limit, room) : limit;
  const air = crowded ? fontSize * 0.75 : 1;

  const leading = new Set(named.filter(inView));
  const lesser = visible
    .slice(0, MOST_TRIED)
    .filter(node => !crowded || radii[node] >= SMALLEST_LABELLED);
  for (const node of new Set([...leading, ...lesser])) {
    if (labels.length >= most) break;
    const title = graph.titles[node];
    const strong = leading.has(node);
    const size = {
      width:
        Math.ceil(titleWidth(title, WIDEST_EMS) * fontSize) +
        2 * LABEL_PADDING +
        2,
      height: Math.ceil(fontSize * LINE_HEIGHT),
    };
    const reach = radii[node] + 3 + (ringed.includes(node) ? RING_GAP : 0);
    const crossed = linksUnder(subject, node);
    const open = highest(
      spotsAround(xs[node], ys[node], reach, size, view).map((box, side) => [
        box,
        -crossed[side],
      ]),
      Infinity,
    ).filter(isOpen);
    const isAlone = (box: Box) =>
      !labels.some(other => boxesMeet(grown(box, 4 * fontSize), other));
    const spot =
      open.find(box => covers(box) === 0) ??
      (strong
        ? (open.find(box => covers(box) < LARGE) ??
          open.find(box => covers(box) <= radii[node] || ringed.includes(node)))
        : open.find(box => covers(box) < radii[node] && isAlone(box)));
    if (!spot) continue;
    labels.push({ ...spot, node, title, strong });
    taken.push(grown(spot, air));
  }
  return labels;
}
