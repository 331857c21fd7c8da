import type { ComponentType } from 'react';
import type { Look } from '../../theme/look';

/** Fills its parent, from the top left corner to the bottom right. */
export type Gradient = ComponentType<{ from: string; to: string }>;

/** Keys such as `Mod-k` or `Mod-Shift-f`, where Mod is Command on Apple's devices and Control elsewhere. */
export type Shortcut = `Mod-${string}`;

export interface HardwareKeys {
  usesCommandKey: boolean;
  /** Reports these shortcuts, wherever the focus is outside the editor page, until the result is called. */
  listen(
    shortcuts: readonly Shortcut[],
    onPress: (shortcut: Shortcut) => void,
  ): () => void;
}

/** Colours what the system or the browser draws around the app. */
export type PaintFrame = (look: Look, followsSystem: boolean) => void;

/** What free users see under the Library's list. It is told nothing of the user or their notes. */
export type AdSlot = ComponentType;
