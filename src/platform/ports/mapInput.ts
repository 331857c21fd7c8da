import type { View, ViewStyle } from 'react-native';
import type { Point } from '../../graph/geometry';

export interface MapListeners {
  /** `pinched` is a pinch on a trackpad, or the wheel with Control held. Returns whether it zoomed. */
  onWheel(at: Point, factor: number, pinched: boolean): boolean;
  /** Null when the pointer has left. Returns whether it is over something that can be pressed. */
  onHover(at: Point | null): boolean;
  /** A right click. */
  onMenu(at: Point): void;
  /** Returns whether the key was used. */
  onKey(key: string, shift: boolean): boolean;
}

/** What a mouse and a keyboard do to a map, beyond the gestures that they share with touch. */
export interface MapInput {
  /** For a drawing that is moved and scaled often: it is painted once, and not again for each frame. */
  layerStyle: ViewStyle;
  /** Listens until the result is called. */
  attach(view: View, listeners: MapListeners): () => void;
}
