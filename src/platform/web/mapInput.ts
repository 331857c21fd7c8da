import type { ViewStyle } from 'react-native';
import type { MapInput } from '../ports/mapInput';

const LINE_PIXELS = 32;
const MOST_PER_TURN = 0.3;

export const mapInput: MapInput = {
  layerStyle: { willChange: 'transform' } as ViewStyle,

  attach(view, listeners) {
    const element = view as unknown as HTMLElement;
    const stop = new AbortController();
    const on = <Name extends keyof HTMLElementEventMap>(
      name: Name,
      listener: (event: HTMLElementEventMap[Name]) => void,
    ) =>
      element.addEventListener(name, listener, {
        passive: false,
        signal: stop.signal,
      });
    const pointOf = ({ clientX, clientY }: MouseEvent) => {
      const { left, top } = element.getBoundingClientRect();
      return { x: clientX - left, y: clientY - top };
    };

    on('wheel', event => {
      const pixels = event.deltaY * (event.deltaMode ? LINE_PIXELS : 1);
      const turn = -pixels / (event.ctrlKey ? 100 : 400);
      const factor = Math.exp(
        Math.max(-MOST_PER_TURN, Math.min(MOST_PER_TURN, turn)),
      );
      if (listeners.onWheel(pointOf(event), factor, event.ctrlKey))
        event.preventDefault();
    });
    on('pointermove', event => {
      if (event.pointerType === 'touch') return;
      if (event.buttons) element.style.cursor = 'grabbing';
      else
        element.style.cursor = listeners.onHover(pointOf(event))
          ? 'pointer'
          : 'grab';
    });
    on('pointerleave', () => listeners.onHover(null));
    on('contextmenu', event => {
      event.preventDefault();
      if (event.button === 2) listeners.onMenu(pointOf(event));
    });
    on('keydown', event => {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (listeners.onKey(event.key, event.shiftKey)) event.preventDefault();
    });
    // A tap opens a note at once, and the click that follows it would land on the editor.
    on('touchend', event => event.cancelable && event.preventDefault());
    return () => stop.abort();
  },
};
