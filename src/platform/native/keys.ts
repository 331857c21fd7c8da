import { Platform } from 'react-native';
import type { HardwareKeys, Shortcut } from '../ports/shell';
import NativeShortcuts from './specs/NativeShortcuts';

export const keys: HardwareKeys = {
  usesCommandKey: Platform.OS === 'ios',
  listen(shortcuts, onPress) {
    NativeShortcuts.setShortcuts(shortcuts);
    const pressed = NativeShortcuts.onShortcut(shortcut =>
      onPress(shortcut as Shortcut),
    );
    return () => pressed.remove();
  },
};
