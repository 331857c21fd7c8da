import { type Box, middleOf, type Point } from '../geometry';

/** The point of the map at the middle of the view, and how many pixels a unit of the map takes. */
export interface Camera extends Point {
  zoom: number;
}

export interface Extent {
  width: number;
  height: number;
}

/** Close enough that two touching nodes each have room for a label. */
const MOST_ZOOM = 14;
const MOST_FITTED_ZOOM = 3.4;
/** In the map's units, so that a map of a few notes keeps clear of the view's edges. */
const AIR = 30;
/** From here on links have arrows, and every note that has room has a label. */
export const READING_ZOOM = 1.8;

export function toMap(camera: Camera, view: Extent, { x, y }: Point): Point {
  'worklet';
  return {
    x: camera.x + (x - view.width / 2) / camera.zoom,
    y: camera.y + (y - view.height / 2) / camera.zoom,
  };
}

export const toView = (
  camera: Camera,
  view: Extent,
  { x, y }: Point,
): Point => ({
  x: (x - camera.x) * camera.zoom + view.width / 2,
  y: (y - camera.y) * camera.zoom + view.height / 2,
});

/** The camera that shows a point of the map at a point of the view. */
export function aimed(
  view: Extent,
  spot: Point,
  at: Point,
  zoom: number,
): Camera {
  'worklet';
  return {
    x: spot.x - (at.x - view.width / 2) / zoom,
    y: spot.y - (at.y - view.height / 2) / zoom,
    zoom,
  };
}

/** A zoom times a factor, as far as the limits allow. */
export function zoomWithin(zoom: number, factor: number, least: number) {
  'worklet';
  return Math.max(Math.min(least, zoom), Math.min(MOST_ZOOM, zoom * factor));
}

/** The camera that shows a box of the map within a `window` of the view. */
export function fitted(box: Box, view: Extent, window: Box): Camera {
  const zoom = Math.min(
    MOST_FITTED_ZOOM,
    Math.max(1, window.right - window.left) / (box.right - box.left + AIR),
    Math.max(1, window.bottom - window.top) / (box.bottom - box.top + AIR),
  );
  return aimed(view, middleOf(box), middleOf(window), zoom);
}

/** A share of the way from one camera to another, such that each point of the map crosses the view in a straight line. */
export function cameraBetween(from: Camera, to: Camera, share: number): Camera {
  'worklet';
  const zoom = from.zoom * (to.zoom / from.zoom) ** share;
  const gone =
    Math.abs(to.zoom / from.zoom - 1) < 0.001
      ? share
      : (1 / zoom - 1 / from.zoom) / (1 / to.zoom - 1 / from.zoom);
  return {
    x: from.x + (to.x - from.x) * gone,
    y: from.y + (to.y - from.y) * gone,
    zoom,
  };
}

export function sameCamera(a: Camera, b: Camera) {
  'worklet';
  return a.x === b.x && a.y === b.y && a.zoom === b.zoom;
}
