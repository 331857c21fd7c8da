import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useAdapters } from '../../../context/AdaptersContext';
import { lengthOf, type Point } from '../../../graph/geometry';
import { type Extent, toMap, toView } from '../../../graph/scene/camera';
import { type Hit, hitTest, type Scene } from '../../../graph/scene/scene';
import type { Framing } from './useFraming';
import { type Touch, useMapGestures } from './useMapGestures';
import type { useNodeDrag } from './useNodeDrag';

export interface Intents {
  onOpen: (node: number) => void;
  onSelect: (node: number | null) => void;
  onHover: (node: number | null) => void;
}

interface Options extends Intents {
  surface: RefObject<View | null>;
  /** What can be pressed. */
  scenes: Scene[];
  view: Extent;
  framing: Framing;
  dragging: ReturnType<typeof useNodeDrag> | null;
  /** Inside a page that scrolls, the plain wheel is left to the page. */
  inline?: boolean;
  onKey: (key: string, shift: boolean) => boolean;
}

const FINGER_REACH = 22;
const MOUSE_REACH = 8;
const HOLD_MS = 450;
const DOUBLE_TAP_MS = 280;
const DOUBLE_TAP_REACH = 32;
/** A pointer that only crosses a dot does not light it. */
const HOVER_MS = 80;

/** Squarely on a dot that is large enough to aim at. Anything less must leave a crowded map free to pan and zoom. */
const isSure = ({ miss, radius }: Hit, { mouse }: Touch) =>
  mouse ? radius >= 3 && miss <= 2 : radius >= 5 && miss <= 8;

/** Turns touches, the mouse and the wheel into what the user means by them. */
export function usePointing({
  surface,
  scenes,
  view,
  framing,
  dragging,
  inline,
  ...intents
}: Options) {
  const { mapInput } = useAdapters();
  const { lens } = framing;
  const held = useRef<number | null>(null);
  const pressed = useRef<Touch | null>(null);
  const holding = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastTap = useRef<(Point & { time: number }) | null>(null);
  const opening = useRef<ReturnType<typeof setTimeout>>(undefined);
  const hovering = useRef<ReturnType<typeof setTimeout>>(undefined);
  const under = useRef<number | null>(null);

  function hitAt(touch: Touch): Hit | undefined {
    const spot = toMap(lens.current(), view, touch);
    const reach = touch.mouse ? MOUSE_REACH : FINGER_REACH;
    return scenes
      .flatMap(
        scene =>
          hitTest(scene, toView(scene.camera, scene.view, spot), reach) ?? [],
      )
      .sort((a, b) => a.miss - b.miss)[0];
  }

  function hover(at: Point | null) {
    const node = at && (hitAt({ ...at, mouse: true })?.node ?? null);
    if (node !== under.current) {
      under.current = node;
      clearTimeout(hovering.current);
      hovering.current = setTimeout(() => intents.onHover(node), HOVER_MS);
    }
    return node !== null;
  }

  function tap(touch: Touch) {
    const before = lastTap.current;
    lastTap.current = before ? null : { ...touch, time: Date.now() };
    if (before) return framing.zoomBy(2.2, touch);
    const hit = hitAt(touch);
    if (!hit) intents.onSelect(null);
    else if (hit.onLabel || isSure(hit, touch)) {
      lastTap.current = null;
      intents.onOpen(hit.node);
    } else {
      opening.current = setTimeout(
        () => intents.onOpen(hit.node),
        DOUBLE_TAP_MS,
      );
    }
  }

  const listeners = useEffectEvent(() => ({ hover, hitAt, framing, intents }));
  useEffect(() => {
    const detach =
      surface.current &&
      mapInput?.attach(surface.current, {
        onHover: at => listeners().hover(at),
        onKey: (key, shift) => listeners().intents.onKey(key, shift),
        onMenu: at =>
          listeners().intents.onSelect(
            listeners().hitAt({ ...at, mouse: true })?.node ?? null,
          ),
        onWheel(at, factor, pinched) {
          if (inline && !pinched) return false;
          listeners().hover(null);
          listeners().framing.zoomBy(factor, at, lens.jump);
          return true;
        },
      });
    return () => {
      detach?.();
      clearTimeout(opening.current);
      listeners().hover(null);
    };
  }, [inline, lens, mapInput, surface]);

  return useMapGestures(lens, view, framing.leastZoom, {
    onDown(touch, hold) {
      const before = lastTap.current;
      const again =
        before &&
        Date.now() - before.time < DOUBLE_TAP_MS &&
        lengthOf(touch.x - before.x, touch.y - before.y) < DOUBLE_TAP_REACH;
      if (again) clearTimeout(opening.current);
      else lastTap.current = null;
      const take = (node: number | null) => {
        held.current = node;
        if (dragging && node !== null) hold();
      };
      const hit = hitAt(touch);
      take(hit && !hit.onLabel && isSure(hit, touch) ? hit.node : null);
      pressed.current = touch;
      holding.current = setTimeout(() => {
        pressed.current = null;
        take(hit?.node ?? null);
        intents.onSelect(held.current);
      }, HOLD_MS);
    },
    onDrag({ x, y }) {
      const { zoom } = lens.current();
      if (held.current !== null)
        dragging?.dragTo(held.current, { x: x / zoom, y: y / zoom });
    },
    onEnd(how) {
      clearTimeout(holding.current);
      if (how === 'tap' && pressed.current) tap(pressed.current);
      if (how === 'drop') void dragging?.drop();
    },
    onMoving() {
      clearTimeout(holding.current);
      framing.steer();
      hover(null);
    },
  });
}
