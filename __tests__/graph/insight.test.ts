import { chain, rowsOf, type Shape } from '../../bench/graph/shapes';
import { landmarksOf } from '../../src/graph/landmarks';
import { type ColorBy, legendOf, NEUTRAL } from '../../src/graph/legend';
import { buildNetwork, shortestPath } from '../../src/graph/network';
import { countShown, narrowed, shownNodes } from '../../src/graph/shown';
import { commonestFirst } from '../../src/utils/tally';
import { stepToward } from '../../src/graph/walk';
import { seededRandom } from '../../src/utils/random';
import { atlasOf } from '../support/graphs';

const wheel = (hub: number): Shape['edges'] =>
  [1, 2, 3, 4, 5].flatMap((spoke): Shape['edges'] => [
    [hub, hub + spoke],
    [hub + spoke, hub + (spoke % 5) + 1],
  ]);

/** Two wheels of six notes, joined through note 12, and the orphan 13. */
const rows = rowsOf({
  n: 14,
  edges: [...wheel(0), ...wheel(6), [12, 0], [12, 6]],
});
rows.notes.slice(0, 5).forEach(note => (note.tags = ['bread']));
rows.notes[0].tags = ['rare', 'bread'];
rows.notes[6].folderId = 'a';
rows.notes[7].folderId = 'b';
const atlas = atlasOf({
  ...rows,
  ends: [...rows.ends, 1, 'rye'],
  unwritten: [['rye', 'Rye']],
});
const folders = [
  { id: 'a', path: 'Trips/Lisbon' },
  { id: 'b', path: 'Trips/Oslo' },
];
const namesBy = (by: ColorBy, colors = 12) =>
  legendOf(atlas, by, colors, folders).groups.map(group => group.name);

test('a cluster is named after its own tag, or else after its central note', () => {
  expect(namesBy('cluster').sort()).toEqual(['', '#bread', 'Note 6']);
  expect(legendOf(atlas, 'cluster', 12).tints[13]).toBe(NEUTRAL);
});

test('a note is coloured by its most used tag, or by its folder as deep as the colours allow', () => {
  expect(namesBy('tag')).toEqual(['bread', '']);
  expect(namesBy('folder')).toEqual(['Trips/Lisbon', 'Trips/Oslo', '']);
  expect(namesBy('folder', 1)).toEqual(['Trips', '']);
});

test('the topics of a large library are found', () => {
  const random = seededRandom(3);
  const edges: Shape['edges'] = [];
  for (let node = 8; node < 3000; node++) {
    for (let link = 0; link < 3; link++) {
      const topic = random() < 0.08 ? Math.floor(random() * 8) : node % 8;
      edges.push([
        node,
        8 * Math.floor(random() ** 2 * Math.floor(node / 8)) + topic,
      ]);
    }
  }
  const { groups } = legendOf(atlasOf({ n: 3000, edges }), 'cluster', 12);
  const right = groups.map(
    ({ nodes }) => commonestFirst(nodes.map(node => node % 8))[0][1],
  );
  expect(groups).toHaveLength(8);
  expect(right.reduce((a, b) => a + b)).toBeGreaterThan(0.95 * 3000);
});

test('hubs, bridges and orphans are listed', () => {
  const { hubs, bridges, orphans } = landmarksOf(atlas, atlas.graph.ranked);
  expect(hubs.slice(0, 2)).toEqual([0, 6]);
  expect(bridges.map(bridge => bridge.node)).toEqual([12]);
  expect(orphans).toEqual([13]);
});

test('a hollow node shows only with a note that links to it', () => {
  const shown = (matching: number[]) =>
    shownNodes(
      atlas.graph,
      narrowed(atlas.graph, legendOf(atlas, 'tag', 12), matching),
      { picked: [], hideOrphans: true, showUnresolved: true },
    );
  expect([...shown([0, 1, 13])]).toEqual([0, 1, 14]);
  expect([...shown([0, 2])]).toEqual([0, 2]);
  expect(countShown(atlas.graph, shown([0, 1, 6]))).toEqual({
    notes: 3,
    links: 1,
  });
});

test('a path is the shortest either way along links, and avoids an index where it can', () => {
  const network = buildNetwork(7, [0, 1, 1, 3, 1, 4, 1, 5, 2, 0, 2, 3]);
  expect(shortestPath(network, 0, 3)).toEqual([0, 2, 3]);
  expect(shortestPath(network, 0, 0)).toEqual([0]);
  expect(shortestPath(network, 0, 6)).toBeNull();
  const ring = buildNetwork(9, [...chain(9).edges.flat(), 0, 8]);
  expect(shortestPath(ring, 1, 7)).toEqual([1, 0, 8, 7]);
});

test('an arrow key leads to the link that lies most nearly its way', () => {
  const points = {
    x: Float64Array.of(0, 60, 30, -40),
    y: Float64Array.of(0, 5, 30, 0),
  };
  const step = (x: number, y: number) =>
    stepToward(points, 0, [1, 2, 3], { x, y });
  expect([step(1, 0), step(0, 1), step(-1, 0), step(0, -1)]).toEqual([
    1,
    2,
    3,
    null,
  ]);
});
