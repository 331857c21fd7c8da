import { useCallback, useEffect, useRef, useState } from 'react';
import { Animated, type FlatList, type View } from 'react-native';
import type { Point } from '../../graph/geometry';
import type { NoteSummary } from '../../store/types';
import { space } from '../../theme/tokens';
import { LANE_GAP, type Lane } from './arrangement';

/** A card or, without a note, a whole column. */
export interface Held {
  lane: Lane;
  note?: NoteSummary;
}

/** Says what a press has begun on, in case it becomes a drag. */
export type Grab = (held: Held, view: View | null) => false;

interface Drag extends Held {
  /** The index of the column under the pointer, or -1. */
  over: number;
  /** Of what is held, and where on it. */
  box?: Point & { width: number; height: number };
}

interface Options {
  lanes: readonly Lane[];
  laneWidth: number;
  onDrop: (held: Held, on: Lane) => void;
  /** It was lifted and put back without being moved: a long press. */
  onRest: (held: Held) => void;
}

const EDGE = 56;
/** In pixels a millisecond, at the very edge. */
const FASTEST_SCROLL = 0.7;
const SLOP = 5;

const clamped = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** Follows a drag over a row of columns of one width, which scrolls while the pointer is near either edge. */
export function useDragging({ lanes, laneWidth, onDrop, onRest }: Options) {
  const frame = useRef<View>(null);
  const scroller = useRef<FlatList<Lane>>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const [pointer] = useState(() => new Animated.ValueXY());
  const { current: now } = useRef({
    pressed: null as { held: Held; view: View | null } | null,
    frame: { x: 0, y: 0, width: 0, height: 0 },
    start: { x: 0, y: 0 },
    point: { x: 0, y: 0 },
    moved: false,
    scrolled: 0,
  });
  const step = laneWidth + LANE_GAP;

  const laneUnderPointer = useCallback(() => {
    const { point, frame: box, scrolled } = now;
    if (!now.moved || point.y < box.y - EDGE || point.x < box.x - EDGE)
      return -1;
    const x = point.x - box.x + scrolled - space.md + LANE_GAP / 2;
    return x < lanes.length * step + EDGE
      ? clamped(Math.floor(x / step), 0, lanes.length - 1)
      : -1;
  }, [lanes.length, now, step]);

  const dragging = drag !== null;
  useEffect(() => {
    if (!dragging) return;
    let last: number | undefined;
    let next = requestAnimationFrame(function tick(time) {
      const x = now.point.x - now.frame.x;
      const depth =
        Math.min(0, x - EDGE) + Math.max(0, x - now.frame.width + EDGE);
      if (depth !== 0 && now.moved) {
        const pace = clamped(depth / EDGE, -1, 1) * FASTEST_SCROLL;
        const end = lanes.length * step + 2 * space.md - now.frame.width;
        now.scrolled = clamped(
          now.scrolled + pace * Math.min(50, time - (last ?? time)),
          0,
          Math.max(end, now.scrolled),
        );
        scroller.current?.scrollToOffset({
          offset: now.scrolled,
          animated: false,
        });
      }
      const over = laneUnderPointer();
      setDrag(held => (held && held.over !== over ? { ...held, over } : held));
      last = time;
      next = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(next);
  }, [dragging, laneUnderPointer, lanes.length, now, step]);

  const grab: Grab = useCallback(
    (held, view) => {
      now.pressed = { held, view };
      frame.current?.measureInWindow((x, y, width, height) => {
        now.frame = { x, y, width, height };
      });
      return false;
    },
    [now],
  );

  function onMove(point: Point) {
    now.point = point;
    now.moved ||=
      Math.hypot(point.x - now.start.x, point.y - now.start.y) >= SLOP;
    pointer.setValue({ x: point.x - now.start.x, y: point.y - now.start.y });
  }

  function onLift(point: Point) {
    if (!now.pressed) return false;
    const { held, view } = now.pressed;
    Object.assign(now, { start: point, moved: false });
    onMove(point);
    setDrag({ ...held, over: -1 });
    view?.measureInWindow((x, y, width, height) => {
      const box = { x: x - now.frame.x, y: y - now.frame.y, width, height };
      setDrag(lifted => lifted && { ...lifted, box });
    });
    return true;
  }

  function onEnd(dropped: boolean) {
    const held = now.pressed?.held;
    setDrag(null);
    if (!held || !dropped) return;
    if (!now.moved) return onRest(held);
    const index = laneUnderPointer();
    if (index < 0) return;
    // Brings the whole column into sight.
    const offset = clamped(
      now.scrolled,
      (index + 1) * step + 2 * space.md - now.frame.width,
      index * step,
    );
    scroller.current?.scrollToOffset({ offset });
    if (lanes[index].key !== held.lane.key) onDrop(held, lanes[index]);
  }

  return {
    drag,
    grab,
    /** How far the pointer is from where it lifted. */
    pointer,
    scroller,
    listeners: { onLift, onMove, onEnd },
    frameProps: {
      ref: frame,
      onStartShouldSetResponderCapture: () => {
        if (!dragging) now.pressed = null;
        return false;
      },
    },
    onScrolled: (offset: number) => {
      // Reports trail the drag's own scrolling, and would hold it back.
      if (!dragging || Math.abs(offset - now.scrolled) > EDGE)
        now.scrolled = offset;
    },
  };
}
