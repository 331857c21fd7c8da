import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, cameraBetween } from '../../../graph/scene/camera';

/** The picture is redrawn once the camera has been still for this long. */
const REST_MS = 90;
/** While it moves, redrawing may take one part in this many of the time, so a small map keeps up and a slow device drops few frames. */
const MOVING_SHARE = 40;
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

  const pace = useRef({ asked: 0, due: Infinity });
  const redraw = useCallback(() => {
    pace.current = { asked: Date.now(), due: Infinity };
    setCamera(lens.current());
  }, [lens]);

  const cost = useRef(20);
  useEffect(() => {
    const { asked } = pace.current;
    if (asked) cost.current = Math.max(3, Date.now() - asked);
    pace.current.asked = 0;
  }, [camera]);

  const resting = useRef<ReturnType<typeof setTimeout>>(undefined);
  const moved = useCallback(() => {
    const now = Date.now();
    if (now >= pace.current.due) redraw();
    else
      pace.current.due = Math.min(
        pace.current.due,
        now + MOVING_SHARE * cost.current,
      );
    clearTimeout(resting.current);
    resting.current = setTimeout(() => {
      redraw();
      onRest?.(lens.current());
    }, REST_MS);
  }, [lens, onRest, redraw]);

  useAnimatedReaction(
    () => cameraBetween(trip.value.from, trip.value.to, progress.value),
    (now, before) => {
      if (!before) return;
      if (
        now.x !== before.x ||
        now.y !== before.y ||
        now.zoom !== before.zoom
      ) {
        scheduleOnRN(moved);
      }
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
