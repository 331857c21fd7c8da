import { shortcutOf } from '../../utils/shortcuts';
import type { HardwareKeys } from '../ports/shell';

const usesCommandKey = /Mac|iPhone|iPad/.test(navigator.userAgent);

export const keys: HardwareKeys = {
  usesCommandKey,
  listen(shortcuts, onPress) {
    const onKeyDown = (event: KeyboardEvent) => {
      const shortcut = shortcutOf(event, usesCommandKey);
      if (!shortcut || !shortcuts.includes(shortcut)) return;
      event.preventDefault();
      if (!event.repeat) onPress(shortcut);
    };
    // Text fields stop their key events from bubbling.
    window.addEventListener('keydown', onKeyDown, true);
    return () => window.removeEventListener('keydown', onKeyDown, true);
  },
};
