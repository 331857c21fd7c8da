import {
  type GestureTouchEvent,
  PointerType,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../graph/geometry';
import {
  aimed,
  type Extent,
  toMap,
  zoomWithin,
} from '../../../graph/scene/camera';
import type { Lens } from './useLens';

export interface Touch extends Point {
  mouse: boolean;
}

interface Touches {
  /** Calls `hold`, now or later, if moving is to drag a node instead of the map. */
  onDown: (touch: Touch, hold: () => void) => void;
  /** The press has become a pan, a pinch or a drag. */
  onMoving: () => void;
  /** In pixels from where the node was taken. */
  onDrag: (offset: Point) => void;
  onEnd: (how: 'tap' | 'drop' | 'other') => void;
}

const { MOUSE } = PointerType;
const SLOP = 8;
const COAST_MS = 900;
const SLOWEST_FLING = 150;

/** The middle of the first two fingers, and how far apart they are. */
function handOf({ allTouches }: GestureTouchEvent) {
  'worklet';
  const a = allTouches[0];
  const b = allTouches[1] ?? a;
  return {
    fingers: allTouches.length,
    at: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 },
    span: Math.max(1, Math.hypot(a.x - b.x, a.y - b.y)),
  };
}

/**
 * One recogniser serves tap, pan, pinch and drag: the spot of the map that the fingers took stays between them.
 * In a browser each further recogniser would measure the page again for every move of every finger.
 */
export function useMapGestures(
  { current, jump, fly }: Lens,
  view: Extent,
  leastZoom: number,
  { onDown, onMoving, onDrag, onEnd }: Touches,
) {
  const coasts = !useReducedMotion();
  const held = useSharedValue(false);
  const mode = useSharedValue<'idle' | 'press' | 'pan' | 'pinch' | 'drag'>(
    'idle',
  );
  const grip = useSharedValue<
    (ReturnType<typeof handOf> & { spot: Point; zoom: number }) | null
  >(null);
  const down = (touch: Touch) => onDown(touch, () => held.set(true));

  const takeHold = (event: GestureTouchEvent) => {
    'worklet';
    const hand = handOf(event);
    const camera = current();
    jump(camera);
    grip.value = {
      ...hand,
      spot: toMap(camera, view, hand.at),
      zoom: camera.zoom,
    };
  };

  return usePanGesture({
    minDistance: SLOP,
    onTouchesDown: event => {
      'worklet';
      const { fingers, at } = handOf(event);
      if (fingers === 1) {
        mode.value = 'press';
        held.value = false;
        scheduleOnRN(down, { ...at, mouse: event.pointerType === MOUSE });
      } else if (mode.value === 'drag') {
        return;
      } else {
        mode.value = 'pinch';
        scheduleOnRN(onMoving);
      }
      takeHold(event);
    },
    onTouchesMove: event => {
      'worklet';
      const taken = grip.value;
      if (!taken) return;
      const { fingers, at, span } = handOf(event);
      const offset = { x: at.x - taken.at.x, y: at.y - taken.at.y };
      if (mode.value === 'press') {
        if (Math.hypot(offset.x, offset.y) < SLOP) return;
        mode.value = held.value ? 'drag' : 'pan';
        scheduleOnRN(onMoving);
      }
      if (mode.value === 'drag') {
        if (fingers === 1) scheduleOnRN(onDrag, offset);
      } else if (fingers === taken.fingers) {
        jump(
          aimed(
            view,
            taken.spot,
            at,
            zoomWithin(taken.zoom, span / taken.span, leastZoom),
          ),
        );
      } else {
        takeHold(event);
      }
    },
    onTouchesUp: () => {
      'worklet';
      if (mode.value !== 'press') return;
      mode.value = 'idle';
      scheduleOnRN(onEnd, 'tap');
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const flung = Math.hypot(velocityX, velocityY) > SLOWEST_FLING;
      if (!coasts || !flung || mode.value !== 'pan') return;
      const { x, y, zoom } = current();
      // A cubic ease starts at three times its mean speed, so the map leaves the finger at the finger's speed.
      const carry = COAST_MS / 3000 / zoom;
      fly(
        { x: x - velocityX * carry, y: y - velocityY * carry, zoom },
        COAST_MS,
      );
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onEnd, mode.value === 'drag' ? 'drop' : 'other');
      grip.value = null;
    },
  });
}
