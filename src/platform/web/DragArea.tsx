import { useEffect, useEffectEvent, useRef } from 'react';
import { HOLD_MS, type DragAreaProps } from '../ports/dragArea';

const MOUSE_SLOP = 5;
const FINGER_SLOP = 10;

const pointOf = ({ clientX, clientY }: PointerEvent) => ({
  x: clientX,
  y: clientY,
});

function swallow(event: Event) {
  if (event.cancelable) event.preventDefault();
  event.stopPropagation();
}

/** Follows one press to its end. Returns what calls it off. */
function follow(
  down: PointerEvent,
  { onLift, onMove, onEnd }: Omit<DragAreaProps, 'children'>,
) {
  const start = pointOf(down);
  const byMouse = down.pointerType === 'mouse';
  const stop = new AbortController();
  const options = { capture: true, passive: false, signal: stop.signal };
  const timer = byMouse ? undefined : setTimeout(lift, HOLD_MS);
  let holding = false;

  function end(dropped: boolean) {
    clearTimeout(timer);
    if (holding) onEnd(dropped);
    holding = false;
  }

  function finish(dropped = false) {
    end(dropped);
    // The click that follows a drag must not open what was dragged.
    setTimeout(() => stop.abort());
  }

  function lift() {
    holding = onLift(start);
    if (!holding) return stop.abort();
    window.addEventListener('click', swallow, options);
    window.addEventListener('contextmenu', swallow, options);
    window.addEventListener(
      'keydown',
      event => event.key === 'Escape' && end(false),
      options,
    );
    // A touch stays with its first target, even once a list has unmounted that.
    for (const name of ['touchmove', 'touchend']) {
      down.target?.addEventListener(
        name,
        event => event.cancelable && event.preventDefault(),
        options,
      );
    }
    moved = point => holding && onMove(point);
  }

  let moved = (point: typeof start): unknown => {
    const distance = Math.hypot(point.x - start.x, point.y - start.y);
    if (distance < (byMouse ? MOUSE_SLOP : FINGER_SLOP)) return;
    if (!byMouse) return finish();
    lift();
    if (holding) onMove(point);
  };

  const on = (
    name: 'pointermove' | 'pointerup' | 'pointercancel',
    listener: (event: PointerEvent) => void,
  ) =>
    window.addEventListener(
      name,
      event => event.pointerId === down.pointerId && listener(event),
      options,
    );
  on('pointermove', event => moved(pointOf(event)));
  on('pointerup', () => finish(true));
  on('pointercancel', () => finish());
  return finish;
}

/** Gesture Handler can't serve here: in a browser it must choose between scrolling and dragging before the touch begins. */
export default function DragArea({ children, ...listeners }: DragAreaProps) {
  const area = useRef<HTMLDivElement>(null);
  const latest = useEffectEvent(() => listeners);

  useEffect(() => {
    const stop = new AbortController();
    const options = { capture: true, passive: false, signal: stop.signal };
    let callOff: (() => void) | undefined;
    area.current?.addEventListener(
      'pointerdown',
      down => {
        if (!down.isPrimary || down.button !== 0) return;
        callOff?.();
        callOff = follow(down, {
          onLift: point => latest().onLift(point),
          onMove: point => latest().onMove(point),
          onEnd: dropped => latest().onEnd(dropped),
        });
      },
      options,
    );
    // Scrolling can be prevented only where a listener was there before the finger.
    area.current?.addEventListener('touchmove', () => {}, options);
    return () => {
      stop.abort();
      callOff?.();
    };
  }, []);

  return (
    <div
      ref={area}
      style={{
        display: 'flex',
        flexDirection: 'column',
        flex: 1,
        minHeight: 0,
      }}
    >
      {children}
    </div>
  );
}
