import fc from 'fast-check';
import {
  chain,
  clustered,
  rowsOf,
  type Shape,
  star,
} from '../../bench/graph/shapes';
import {
  type Atlas,
  changeSince,
  tidied,
  toSaved,
  withPins,
} from '../../src/graph/atlas';
import {
  distanceBetween,
  pointOf,
  type Points,
} from '../../src/graph/geometry';
import { dropped, towOf } from '../../src/graph/layout/tow';
import { finish } from '../../src/utils/work';
import { anyShape, atlasOf, overlaps } from '../support/graphs';

const grown = (
  { n, edges }: Shape,
  notes: number,
  links: Shape['edges'],
): Shape => ({
  n: n + notes,
  edges: [...edges, ...links],
});

const moved = ({ points }: Atlas, { x, y }: Points) =>
  [...points.x.keys()].filter(
    node => points.x[node] !== x[node] || points.y[node] !== y[node],
  );

const library = clustered(300, 1);
const map = atlasOf(library);

test('adding a note moves no note that it does not link to', () => {
  fc.assert(
    fc.property(
      anyShape,
      fc.array(fc.nat(), { maxLength: 4 }),
      (shape, picks) => {
        const targets = picks.map(pick => pick % shape.n);
        const before = atlasOf(shape);
        const after = atlasOf(
          grown(
            shape,
            1,
            targets.map(target => [shape.n, target]),
          ),
          before,
        );
        expect(targets).toEqual(
          expect.arrayContaining(moved(before, after.points)),
        );
      },
    ),
    { seed: 1 },
  );
});

test('a new note lands beside its link, in its colour, and is all that has to be saved', () => {
  const after = atlasOf(grown(library, 1, [[300, 200]]), map);
  expect(distanceBetween(after.points, 300, 200)).toBeLessThan(120);
  expect([...after.clusters]).toEqual([...map.clusters, map.clusters[200]]);
  expect(
    finish(changeSince(toSaved(map), after)).places.map(([key]) => key),
  ).toEqual([300]);
});

test('an orphan that gains a link leaves the rim, unless it is pinned', () => {
  const linked = grown(library, 0, [[299, 200]]);
  const { points } = atlasOf(linked, map);
  expect(moved(map, points)).toEqual([299]);
  expect(distanceBetween(points, 299, 200)).toBeLessThan(120);
  expect(
    moved(map, atlasOf(linked, withPins(map, [299], true)).points),
  ).toEqual([]);
});

test('a new island and new orphans find room, and the old clusters keep their colours', () => {
  const after = atlasOf(
    grown(library, 6, [
      [300, 301],
      [301, 302],
    ]),
    map,
  );
  expect(moved(map, after.points)).toEqual([]);
  expect(overlaps(after.points, after.graph.radii)).toBe(0);
  expect([...map.clusters]).not.toContain(after.clusters[300]);
  const kept = map.clusters.filter(
    (cluster, node) => cluster === after.clusters[node],
  );
  expect(kept.length).toBeGreaterThan(280);
});

test('an import that outnumbers the old notes is laid out afresh', () => {
  expect(atlasOf(library, atlasOf(chain(3))).points).toEqual(map.points);
});

test('a note that is written takes the place of its hollow node', () => {
  const before = atlasOf({
    ...rowsOf(chain(2)),
    ends: [0, 1, 1, 'note 2'],
    unwritten: [['note 2', 'Note 2']],
  });
  expect(atlasOf(chain(3), before).points).toEqual(before.points);
});

test('a drag draws neighbours along, but not pinned or distant notes', () => {
  const { graph, points, pinned } = withPins(atlasOf(chain(9)), [3], true);
  const after = finish(
    dropped(graph, towOf(graph, pinned, 4), points, { x: 0, y: 300 }),
  );
  expect(Array.from(after.y, (y, node) => y - points.y[node] + 0)).toEqual([
    0, 0, 0, 0, 300, 152, 0, 0, 0,
  ]);
});

test('a hub dropped on the crowd overlaps nothing, and Tidy leaves it where it is pinned', () => {
  const { graph, points, pinned } = map;
  const [hub, other] = graph.ranked;
  const offset = {
    x: points.x[other] - points.x[hub],
    y: points.y[other] - points.y[hub],
  };
  const after = finish(
    dropped(graph, towOf(graph, pinned, hub), points, offset),
  );
  const tidy = finish(tidied(withPins({ ...map, points: after }, [hub], true)));
  expect(pointOf(tidy.points, hub)).toEqual(pointOf(after, hub));
  expect([after, tidy.points].map(each => overlaps(each, graph.radii))).toEqual(
    [0, 0],
  );
});

test('5,000 unresolved links of one note each get a place around it', () => {
  const names = Array.from({ length: 5000 }, (_, at) => `missing ${at}`);
  const { points } = atlasOf({
    ...rowsOf(star(1)),
    ends: names.flatMap(name => [0, name]),
    unwritten: names.map(name => [name, name]),
  });
  expect(
    new Set(Array.from(points.x, (x, node) => `${x} ${points.y[node]}`)).size,
  ).toBe(5001);
  expect(Math.max(...points.x)).toBeLessThan(2000);
});
