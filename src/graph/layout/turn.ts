import type { Points } from '../geometry';

const sumOfProducts = (
  a: Float64Array,
  b: Float64Array,
  weights?: Float64Array,
) =>
  a.reduce(
    (sum, value, node) => sum + value * b[node] * (weights?.[node] ?? 1),
    0,
  );

/** Turns a layout about its middle so that its longer axis is x. */
export function turnLengthwise({ x, y }: Points) {
  for (const axis of [x, y]) {
    const middle = axis.reduce((sum, value) => sum + value) / axis.length;
    axis.forEach((value, node) => (axis[node] = value - middle));
  }
  const spread = sumOfProducts(x, x) - sumOfProducts(y, y);
  const angle = Math.atan2(2 * sumOfProducts(x, y), spread) / 2;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  x.forEach((along, node) => {
    x[node] = along * cos + y[node] * sin;
    y[node] = y[node] * cos - along * sin;
  });
}

/** Mirrors a layout on either axis, where that puts its weightiest nodes on the side that they have in `model`. */
export function mirrorToMatch(
  points: Points,
  model: Points,
  weights: Float64Array,
) {
  for (const axis of ['x', 'y'] as const) {
    if (sumOfProducts(points[axis], model[axis], weights) >= 0) continue;
    points[axis] = points[axis].map(value => -value);
  }
}
