import fc from 'fast-check';
import { rowsOf, type Shape } from '../../bench/graph/shapes';
import { type Atlas, chart, toSaved } from '../../src/graph/atlas';
import { distanceBetween, type Points } from '../../src/graph/geometry';
import { type GraphRows, readRows } from '../../src/graph/noteGraph';
import { finish } from '../../src/utils/work';

export const anyShape: fc.Arbitrary<Shape> = fc
  .integer({ min: 1, max: 40 })
  .chain(n =>
    fc.record({
      n: fc.constant(n),
      edges: fc.array(fc.tuple(fc.nat(n - 1), fc.nat(n - 1)), {
        maxLength: 80,
        size: 'max',
      }),
    }),
  );

/** The map of a graph, carried on from an earlier map if one is given. */
export function atlasOf(source: Shape | GraphRows, before?: Atlas) {
  const graph = finish(readRows('n' in source ? rowsOf(source) : source));
  return finish(chart(graph, before && toSaved(before)));
}

/** How many pairs of nodes overlap. */
export function overlaps(points: Points, radii: Float64Array) {
  let count = 0;
  for (let a = 0; a < radii.length; a++) {
    for (let b = 0; b < a; b++) {
      if (distanceBetween(points, a, b) < radii[a] + radii[b]) count++;
    }
  }
  return count;
}
