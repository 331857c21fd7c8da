import fc from 'fast-check';
import { clustered, rowsOf, star } from '../../bench/graph/shapes';
import type { Atlas } from '../../src/graph/atlas';
import {
  boxAround,
  boxesMeet,
  middleOf,
  pointOf,
} from '../../src/graph/geometry';
import { leadersOf, legendOf } from '../../src/graph/legend';
import {
  type Camera,
  cameraBetween,
  fitted,
  toView,
  zoomWithin,
} from '../../src/graph/scene/camera';
import { detailFor, drawScene, hitTest } from '../../src/graph/scene/scene';
import { finish } from '../../src/utils/work';
import { atlasOf } from '../support/graphs';

const view = { width: 390, height: 560 };
const detail = detailFor(view, 12);

const wholeOf = ({ graph, points }: Atlas) =>
  fitted(boxAround(points, graph.ranked), view, {
    left: 30,
    top: 30,
    right: 360,
    bottom: 530,
  });

function painter(atlas: Atlas) {
  const legend = legendOf(atlas, 'cluster', 12);
  const nodes = atlas.graph.ranked;
  const subject = {
    ...atlas,
    ...legend,
    nodes,
    named: leadersOf(legend, nodes),
  };
  return (camera = wholeOf(atlas)) =>
    finish(drawScene(subject, camera, view, detail));
}

const count = (paths: string[]) => paths.join('').split('M').length - 1;

const rows = rowsOf(clustered(600, 2));
const TITLES = [
  'Tea',
  'W'.repeat(200),
  '读书笔记与思考',
  'ملاحظات القراءة',
  'Spaced repetition',
];
rows.notes.forEach((note, at) => (note.title = TITLES[at % TITLES.length]));
const library = atlasOf(rows);
const paint = painter(library);
const over = (node: number, zoom: number): Camera => ({
  ...pointOf(library.points, node),
  zoom,
});

test('labels never overlap or leave the view, from any camera', () => {
  fc.assert(
    fc.property(
      fc.nat(599),
      fc.integer({ min: -30, max: 25 }),
      (node, level) => {
        const { labels } = paint(over(node, Math.exp(level / 10)));
        expect(
          labels.filter(a => labels.some(b => a !== b && boxesMeet(a, b))),
        ).toEqual([]);
        expect(
          labels.filter(({ left, right }) => left < 0 || right > view.width),
        ).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test('zooming in labels more of what is in view, and reaches every note', () => {
  const labelled = (camera: Camera) =>
    paint(camera).labels.length / paint(camera).nodes.length;
  expect(labelled(over(0, 3))).toBeGreaterThan(3 * labelled(wholeOf(library)));
  const closest = zoomWithin(1, Infinity, 0);
  const missed = library.graph.ranked.filter(
    node =>
      !paint(over(node, closest)).labels.some(label => label.node === node),
  );
  expect([...missed]).toEqual([]);
});

test('a cycle has a line for each pair and, up close, an arrow for each link; a self-link is a loop', () => {
  const ring = atlasOf({
    n: 3,
    edges: [
      [0, 1],
      [1, 2],
      [2, 0],
      [1, 0],
      [2, 2],
    ],
  });
  const near = painter(ring)();
  expect(count(near.links.map(link => link.path))).toBe(3);
  expect(count(near.links.map(link => link.arrows))).toBe(4);
  expect(count([near.loops])).toBe(1);
  const far = painter(ring)({ ...wholeOf(ring), zoom: 1 });
  expect(count(far.links.map(link => link.arrows))).toBe(0);
});

test('a note with 5,000 links is drawn within the budget, largest and named', () => {
  const scene = painter(atlasOf(star(5001)))();
  expect(scene.nodes.length).toBeGreaterThan(detail.dots / 2);
  expect(count(scene.dots.map(dots => dots.path))).toBeLessThanOrEqual(
    detail.dots,
  );
  expect(scene.linkCount).toBeGreaterThan(200);
  expect(scene.linkCount).toBeLessThanOrEqual(detail.links);
  expect(count([scene.dots.at(-1)!.path])).toBe(1);
  expect(scene.labels[0].node).toBe(0);
});

test('a press means the dot or the label under it, or else the nearest dot within reach', () => {
  const pair = atlasOf(star(2));
  const scene = painter(pair)();
  const { x, y } = toView(scene.camera, view, pointOf(pair.points, 1));
  expect(hitTest(scene, { x, y }, 22)).toMatchObject({ node: 1, miss: 0 });
  expect(hitTest(scene, { x, y: y - 25 }, 22)).toMatchObject({
    node: 1,
    onLabel: false,
  });
  expect(hitTest(scene, { x, y: y - 40 }, 22)).toBeNull();
  expect(hitTest(scene, middleOf(scene.labels[1]), 1)).toMatchObject({
    node: 1,
    onLabel: true,
  });
});

test('a flight that zooms about a spot keeps that spot still', () => {
  const spot = { x: 100, y: 0 };
  const from = { x: 0, y: 0, zoom: 1 };
  const halfway = cameraBetween(from, { x: 75, y: 0, zoom: 4 }, 0.5);
  expect(halfway.zoom).toBeCloseTo(2);
  expect(toView(halfway, view, spot).x).toBeCloseTo(toView(from, view, spot).x);
});
