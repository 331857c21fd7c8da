import fc from 'fast-check';
import { type Positions, quality } from '../../bench/graph/quality';
import {
  chain,
  clustered,
  islands,
  type Shape,
  star,
  tree,
} from '../../bench/graph/shapes';
import { lengthOf, radiusFor } from '../../src/graph/geometry';
import { layOut } from '../../src/graph/layout/layOut';
import { buildNetwork, degreesOf } from '../../src/graph/network';
import { finish, finishInSlices } from '../../src/utils/work';
import { anyShape, overlaps } from '../support/graphs';

const networkOf = ({ n, edges }: Shape) => buildNetwork(n, edges.flat());

function positionsOf(shape: Shape, aspect?: number): Positions {
  const { x, y } = finish(layOut(networkOf(shape), aspect));
  return Array.from(x, (left, node) => [left, y[node]]);
}

test('any graph, with self-links, repeats and cycles, gets whole positions that do not overlap', () => {
  fc.assert(
    fc.property(anyShape, fc.constantFrom(0.66, 1.1), (shape, aspect) => {
      const network = networkOf(shape);
      const points = finish(layOut(network, aspect));
      expect([...points.x, ...points.y].every(Number.isInteger)).toBe(true);
      expect(overlaps(points, degreesOf(network).map(radiusFor))).toBe(0);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('no notes make an empty map, and the same notes the same map', () => {
  expect(positionsOf({ n: 0, edges: [] })).toEqual([]);
  expect(positionsOf(clustered(100, 1))).toEqual(
    positionsOf(clustered(100, 1)),
  );
});

// The bounds are what ForceAtlas2 reaches on each graph in 300 ticks.
test.each([
  ['clusters', clustered(1000, 1), 0.4, 0.161],
  ['a tree', tree(1000, 1), 0.447, 0.194],
  ['a chain', chain(1000), 0.238, 0.778],
  ['islands', islands(1000, 1), 0.78, 0.067],
  ['ten notes', clustered(10, 1), 1.0, 0.018],
  ['a small tree', tree(10, 1), 1.0, 0.044],
  ['a few islands', islands(25, 1), 1.0, 0.025],
])(
  '%s: linked notes lie together, and far notes apart',
  (_, shape, neighbourhood, stress) => {
    const found = quality(shape, positionsOf(shape));
    expect(found.neighbourhood).toBeGreaterThanOrEqual(neighbourhood);
    expect(found.stress).toBeLessThan(stress);
  },
);

test('a note with 5,000 links is the middle of a compact disc', () => {
  const [[hubX, hubY], ...leaves] = positionsOf(star(5001));
  const reach = Math.max(...leaves.map(([x, y]) => lengthOf(x, y)));
  expect(lengthOf(hubX, hubY)).toBeLessThan(reach / 10);
  expect(reach).toBeLessThan(5 * radiusFor(1) * Math.sqrt(5000));
});

test('orphans lie on a ring outside every linked note', () => {
  const reaches = positionsOf({ ...tree(60, 2), n: 80 }, 1).map(([x, y]) =>
    lengthOf(x, y),
  );
  const orphans = reaches.slice(60);
  expect(Math.min(...orphans)).toBeGreaterThan(
    Math.max(...reaches.slice(0, 60)),
  );
  expect(Math.max(...orphans) - Math.min(...orphans)).toBeLessThan(2);
});

test('a layout in slices tells its progress, and stops when cancelled', async () => {
  const shares: number[] = [];
  const result = await finishInSlices(layOut(networkOf(tree(200, 1))), {
    sliceMs: 0,
    onProgress: share => shares.push(share),
    cancelled: () => shares.length === 2,
  });
  expect(result).toBeNull();
  expect(shares[1]).toBeGreaterThan(shares[0]);
});
