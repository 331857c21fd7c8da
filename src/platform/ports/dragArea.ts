import type { ComponentType, ReactNode } from 'react';
import type { Point } from '../../graph/geometry';

/** How long a finger rests before it drags instead of scrolling. */
export const HOLD_MS = 280;

/** Points are in the window. */
export interface DragAreaProps {
  /** A finger has rested here, or a mouse has begun to pull. Returns whether something is now held. */
  onLift: (point: Point) => boolean;
  onMove: (point: Point) => void;
  /** With false, the drag was called off. */
  onEnd: (dropped: boolean) => void;
  children: ReactNode;
}

/** Fills its parent. What is inside scrolls and can be pressed as ever, until something is lifted. */
export type DragArea = ComponentType<DragAreaProps>;
