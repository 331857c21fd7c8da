import { useEffect, useState } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';
import type { Points } from '../../../graph/geometry';

export const MORPH_MS = 800;

const ease = Easing.inOut(Easing.cubic);

/** Moves every node from one set of positions to the current one. `passing` is null when they have arrived. */
export function useMorph(points: Points, onFrame: () => void) {
  const still = useReducedMotion();
  const [trip, setTrip] = useState<{ from: Points; to: Points } | null>(null);
  const [passing, setPassing] = useState<Points | null>(null);

  useEffect(() => {
    if (!trip) return;
    const { from, to } = trip;
    const start = Date.now();
    let frame = requestAnimationFrame(function step() {
      const time = (Date.now() - start) / MORPH_MS;
      onFrame();
      if (time >= 1) return setTrip(null);
      const share = ease(time);
      setPassing({
        x: from.x.map((x, node) => x + (to.x[node] - x) * share),
        y: from.y.map((y, node) => y + (to.y[node] - y) * share),
      });
      frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [onFrame, trip]);

  return {
    passing:
      trip && (trip.from === points || trip.to === points) ? passing : null,
    morph: (to: Points) => {
      if (still) return;
      setPassing(points);
      setTrip({ from: points, to });
    },
  };
}
