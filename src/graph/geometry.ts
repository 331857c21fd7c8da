export interface Point {
  x: number;
  y: number;
}

/** The position of each node. */
export interface Points {
  x: Float64Array;
  y: Float64Array;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const TURN = 2 * Math.PI;

export const blankPoints = (size: number): Points => ({
  x: new Float64Array(size),
  y: new Float64Array(size),
});

export const copyPoints = ({ x, y }: Points): Points => ({
  x: x.slice(),
  y: y.slice(),
});

export const scaled = ({ x, y }: Points, by: number): Points => ({
  x: x.map(value => value * by),
  y: y.map(value => value * by),
});

export const pointOf = ({ x, y }: Points, node: number): Point => ({
  x: x[node],
  y: y[node],
});

/** Several times faster than Math.hypot, which guards against an overflow that a map never nears. */
export const lengthOf = (dx: number, dy: number) =>
  Math.sqrt(dx * dx + dy * dy);

export const distanceBetween = ({ x, y }: Points, a: number, b: number) =>
  lengthOf(x[a] - x[b], y[a] - y[b]);

/** A box of no size at the origin when there are no nodes. */
export function boxAround({ x, y }: Points, nodes: ArrayLike<number>): Box {
  const [left, top] = nodes.length ? [x[nodes[0]], y[nodes[0]]] : [0, 0];
  const box = { left, top, right: left, bottom: top };
  for (let at = 1; at < nodes.length; at++) {
    box.left = Math.min(box.left, x[nodes[at]]);
    box.right = Math.max(box.right, x[nodes[at]]);
    box.top = Math.min(box.top, y[nodes[at]]);
    box.bottom = Math.max(box.bottom, y[nodes[at]]);
  }
  return box;
}

export const middleOf = (box: Box): Point => ({
  x: (box.left + box.right) / 2,
  y: (box.top + box.bottom) / 2,
});

export const boxesMeet = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** A node's radius on the map, which grows with its links. */
export const radiusFor = (links: number) =>
  Math.min(26, 4 + 1.5 * Math.sqrt(links));
