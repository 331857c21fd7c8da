import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useOverlay } from '../../context/OverlayContext';

interface Props {
  /** The dialog's accessible name. */
  label: string;
  /** Back, Escape, or a press outside. */
  onClose: () => void;
  dim?: boolean;
  children: ReactNode;
}

/**
 * Shows its children over the whole app, for as long as it is mounted. `OverlayHost` draws them, so they see the
 * providers of App.tsx and none below. They are not native modals, of which iOS shows only one at a time, and which
 * would block a picker or the share sheet.
 */
export default function Layer({ label, onClose, dim = true, children }: Props) {
  const { layers } = useOverlay().shown;
  const id = useId();

  // A browser's modal takes the focus. On a phone a field under the layer would keep it, and the keyboard.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    const entry = { id, label, dim, onClose, content: children };
    const open = layers.get();
    layers.set(
      open.some(layer => layer.id === id)
        ? open.map(layer => (layer.id === id ? entry : layer))
        : [...open, entry],
    );
  });

  useLayoutEffect(
    () => () => layers.set(layers.get().filter(layer => layer.id !== id)),
    [layers, id],
  );

  return null;
}
