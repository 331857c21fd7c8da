import { useCallback, useMemo, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { lengthOf } from '../../../graph/geometry';
import {
  type Camera,
  cameraBetween,
  sameCamera,
} from '../../../graph/scene/camera';
import { MARGIN } from '../../../graph/scene/scene';

/** The picture is redrawn once the camera has been still for this long. */
const REST_MS = 90;
/** While it moves, it is redrawn once it shows a blank edge or has grown coarse, but no more often than this. */
const MOVING_MS = 500;
const COARSE = 2.5;
const FLIGHT_MS = 450;

/**
 * The camera. Gestures and flights change it on the UI thread, where it only transforms the picture that is
 * already drawn; `camera` is the one to draw the next picture from.
 */
export function useLens(initial: Camera, onRest?: (camera: Camera) => void) {
  const [camera, setCamera] = useState(initial);
  const trip = useSharedValue({ from: initial, to: initial });
  const progress = useSharedValue(1);

  const lens = useMemo(() => {
    const current = () => {
      'worklet';
      return cameraBetween(trip.value.from, trip.value.to, progress.value);
    };
    const jump = (to: Camera) => {
      'worklet';
      trip.value = { from: to, to };
      progress.value = 1;
    };
    const fly = (to: Camera, duration?: number) => {
      'worklet';
      trip.value = { from: current(), to };
      progress.value = 0;
      progress.value = withTiming(1, {
        duration: duration ?? FLIGHT_MS,
        easing: Easing.out(Easing.cubic),
      });
    };
    return { current, jump, fly };
  }, [trip, progress]);

  const drawn = useRef({ camera: initial, time: 0 });
  const redraw = useCallback(() => {
    const now = lens.current();
    if (sameCamera(now, drawn.current.camera)) return;
    drawn.current = { camera: now, time: Date.now() };
    setCamera(now);
  }, [lens]);

  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const moved = useCallback(
    (now: Camera) => {
      const {
        camera: { x, y, zoom },
        time,
      } = drawn.current;
      const drift = lengthOf(now.x - x, now.y - y) * now.zoom;
      const scale = now.zoom / zoom;
      const outgrown =
        drift > 1.5 * MARGIN * scale || scale > COARSE || scale < 0.6;
      if (outgrown && Date.now() - time > MOVING_MS) redraw();
      clearTimeout(resting.current);
      resting.current = setTimeout(() => {
        redraw();
        onRest?.(lens.current());
      }, REST_MS);
    },
    [lens, onRest, redraw],
  );

  useAnimatedReaction(
    () => cameraBetween(trip.value.from, trip.value.to, progress.value),
    (now, before) => {
      if (before && !sameCamera(now, before)) scheduleOnRN(moved, now);
    },
  );

  const style = useAnimatedStyle(() => {
    const { x, y, zoom } = cameraBetween(
      trip.value.from,
      trip.value.to,
      progress.value,
    );
    return {
      transform: [{ scale: zoom }, { translateX: -x }, { translateY: -y }],
    };
  });

  return { lens, camera, style, redraw };
}

export type Lens = ReturnType<typeof useLens>['lens'];
