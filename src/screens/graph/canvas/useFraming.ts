import { useCallback, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import {
  type Box,
  boxAround,
  middleOf,
  type Point,
  pointOf,
  type Points,
} from '../../../graph/geometry';
import {
  aimed,
  type Camera,
  type Extent,
  fitted,
  toMap,
  toView,
  zoomWithin,
} from '../../../graph/scene/camera';
import { useStretch } from '../../../theme/size';
import { useLens } from './useLens';

/** `whole` says that the camera was showing the whole map, and should go on doing so as the map or the window changes. */
export type SavedCamera = Camera & { whole: boolean };

export interface Framed {
  points: Points;
  nodes: Int32Array;
  view: Extent;
  /** The map is fitted anew whenever this changes. */
  topic: string;
  /** Parts along the view's top that controls lie over. */
  covered?: readonly Box[];
  savedCamera?: SavedCamera | null;
  onCamera?: (camera: SavedCamera) => void;
}

const VISITING_ZOOM = 2.2;
/** The height that a note's card takes at the foot of the view. */
const CARD_ROOM = 136;

/** The part of the view that nodes are kept in, which leaves room for their labels. */
function windowOf(
  { width, height }: Extent,
  covered: readonly Box[],
  foot = 0,
): Box {
  const side = Math.min(80, 0.06 * width);
  const inset = Math.min(56, 0.1 * height);
  const controls = Math.max(0, ...covered.map(box => box.bottom + 8));
  const top = Math.max(inset, Math.min(controls, height / 4));
  const bottom =
    height - Math.max(inset * 0.4 + 20, Math.min(foot, height / 2));
  return { left: side, right: width - side, top, bottom };
}

const holds = (box: Box, { x, y }: Point) =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

/** Decides where the camera goes when the user is not steering it. */
export function useFraming({
  points,
  nodes,
  view,
  topic,
  covered = [],
  savedCamera,
  onCamera,
}: Framed) {
  const bounds = useMemo(() => boxAround(points, nodes), [points, nodes]);
  const open = windowOf(view, covered);
  const whole = fitted(bounds, view, open);
  const leastZoom = whole.zoom / 3;
  const edges = { left: 0, top: 0, right: view.width, bottom: view.height };
  const showsAll = (camera: Camera) =>
    camera.zoom > 0.7 * whole.zoom &&
    holds(edges, toView(camera, view, { x: bounds.left, y: bounds.top })) &&
    holds(edges, toView(camera, view, { x: bounds.right, y: bounds.bottom }));

  const framing = useRef<'whole' | Box | null>(
    savedCamera?.whole === false ? null : 'whole',
  );
  const onRest = useCallback(
    (camera: Camera) =>
      onCamera?.({ ...camera, whole: framing.current === 'whole' }),
    [onCamera],
  );
  const resumes = savedCamera && (!savedCamera.whole || showsAll(savedCamera));
  const { lens, ...drawn } = useLens(resumes ? savedCamera : whole, onRest);

  function fit(positions = points, duration?: number) {
    framing.current = 'whole';
    lens.fly(fitted(boxAround(positions, nodes), view, open), duration);
  }

  const seen = useRef({ topic, view });
  const keepUp = useEffectEvent(() => {
    const before = seen.current;
    seen.current = { topic, view };
    if (!savedCamera) onRest(lens.current());
    if (topic !== before.topic) fit();
    else if (framing.current === 'whole') {
      if (view !== before.view || !showsAll(lens.current())) fit();
    } else if (framing.current && view !== before.view) {
      lens.fly(fitted(framing.current, view, open));
    }
  });
  useEffect(() => keepUp(), [topic, view, nodes]);

  const steer = () => {
    framing.current = null;
  };
  const aboveCard = windowOf(view, covered, CARD_ROOM * useStretch());
  const flyTo = (node: number, zoom: number) => {
    steer();
    lens.fly(aimed(view, pointOf(points, node), middleOf(aboveCard), zoom));
  };

  return {
    ...drawn,
    lens,
    leastZoom,
    steer,
    fit,
    frame: (some: readonly number[], withCard = false) => {
      framing.current = boxAround(points, some);
      lens.fly(fitted(framing.current, view, withCard ? aboveCard : open));
    },
    visit: (node: number) =>
      flyTo(node, Math.max(VISITING_ZOOM, lens.current().zoom)),
    /** Moves only if the node is out of sight. */
    reveal: (node: number) => {
      const camera = lens.current();
      const clear = { ...edges, bottom: aboveCard.bottom };
      if (!holds(clear, toView(camera, view, pointOf(points, node))))
        flyTo(node, camera.zoom);
    },
    zoomBy: (factor: number, at = middleOf(edges), move = lens.fly) => {
      steer();
      const camera = lens.current();
      const zoom = zoomWithin(camera.zoom, factor, leastZoom);
      move(aimed(view, toMap(camera, view, at), at, zoom));
    },
  };
}

export type Framing = ReturnType<typeof useFraming>;
