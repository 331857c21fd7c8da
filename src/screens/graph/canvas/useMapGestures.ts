import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../graph/geometry';
import { type Extent, zoomedAbout } from '../../../graph/scene/camera';
import type { Lens } from './useLens';

export interface Touch extends Point {
  mouse: boolean;
}

export interface Touches {
  /** Each of these two returns whether a node is now held, so that moving drags it instead of the map. */
  onDown: (touch: Touch) => boolean;
  onHold: (touch: Touch) => boolean;
  onTap: (touch: Touch) => void;
  /** In pixels from where the node was taken. */
  onDrag: (offset: Point) => void;
  onDrop: () => void;
  /** The user has begun to move the camera. */
  onSteer: () => void;
}

const { MOUSE } = PointerType;
const SLOP = 8;
const HOLD_MS = 450;
const COAST_MS = 900;
const SLOWEST_FLING = 150;

function touchOf(event: Point & { pointerType: PointerType }): Touch {
  'worklet';
  return { x: event.x, y: event.y, mouse: event.pointerType === MOUSE };
}

export function useMapGestures(
  { current, jump, fly }: Lens,
  view: Extent,
  leastZoom: number,
  { onDown, onHold, onTap, onDrag, onDrop, onSteer }: Touches,
) {
  const coasts = !useReducedMotion();
  const held = useSharedValue(false);
  const dragging = useSharedValue(false);
  const pinched = useSharedValue(false);
  const start = useSharedValue({ x: 0, y: 0 });
  const down = (touch: Touch) => held.set(onDown(touch));
  const hold = (touch: Touch) => held.set(onHold(touch));

  const pan = usePanGesture({
    minDistance: SLOP,
    averageTouches: true,
    onBegin: event => {
      'worklet';
      jump(current());
      held.value = pinched.value = false;
      start.value = { x: event.x, y: event.y };
      scheduleOnRN(down, touchOf(event));
    },
    onActivate: event => {
      'worklet';
      dragging.value = held.value && event.numberOfPointers === 1;
      scheduleOnRN(onSteer);
    },
    onUpdate: event => {
      'worklet';
      if (!dragging.value) {
        const { x, y, zoom } = current();
        jump({
          x: x - event.changeX / zoom,
          y: y - event.changeY / zoom,
          zoom,
        });
      } else if (event.numberOfPointers === 1) {
        scheduleOnRN(onDrag, {
          x: event.x - start.value.x,
          y: event.y - start.value.y,
        });
      }
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      if (dragging.value) scheduleOnRN(onDrop);
      else if (
        coasts &&
        !pinched.value &&
        Math.hypot(velocityX, velocityY) > SLOWEST_FLING
      ) {
        const { x, y, zoom } = current();
        // A cubic ease starts at three times its mean speed, so this leaves the finger at the finger's speed.
        const carry = COAST_MS / 3000 / zoom;
        fly(
          { x: x - velocityX * carry, y: y - velocityY * carry, zoom },
          COAST_MS,
        );
      }
      dragging.value = false;
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      'worklet';
      pinched.value = true;
      scheduleOnRN(onSteer);
    },
    onUpdate: ({ focalX, focalY, scaleChange }) => {
      'worklet';
      if (dragging.value) return;
      jump(
        zoomedAbout(
          current(),
          view,
          { x: focalX, y: focalY },
          scaleChange,
          leastZoom,
        ),
      );
    },
  });

  const tap = useTapGesture({
    maxDistance: SLOP,
    maxDuration: HOLD_MS,
    onActivate: event => {
      'worklet';
      if (!pinched.value) scheduleOnRN(onTap, touchOf(event));
    },
  });

  const press = useLongPressGesture({
    maxDistance: SLOP,
    minDuration: HOLD_MS,
    onActivate: event => {
      'worklet';
      if (!pinched.value) scheduleOnRN(hold, touchOf(event));
    },
  });

  return useSimultaneousGestures(pan, pinch, tap, press);
}
