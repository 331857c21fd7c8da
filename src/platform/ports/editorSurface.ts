import type { ComponentType, Ref } from 'react';
import type { Envelope } from '../../editing/channel';

export interface SurfaceHandle {
  send(envelope: Envelope): void;
  /** Gives the surface the keyboard. Call it before telling the page to focus. */
  focus(): void;
}

export interface EditorSurfaceProps {
  ref: Ref<SurfaceHandle>;
  /** The frame's accessible name. */
  label: string;
  onMessage: (envelope: Envelope) => void;
  /** The system ended the page. The surface starts a new one by itself, which says `ready`. */
  onDied: () => void;
}

/** Shows the editor page, filling its parent. */
export type EditorSurface = ComponentType<EditorSurfaceProps>;
