import { shortcutOf } from '../src/utils/shortcuts';
import { consume } from './dom';
import { host } from './host';
import { hostShortcuts } from './settings';

const usesCommandKey = /Mac|iPhone|iPad/.test(navigator.userAgent);

/** The page has the keyboard while a note is written, so the app's shortcuts start here. */
export function forwardShortcut(event: KeyboardEvent) {
  const chord = shortcutOf(event, usesCommandKey);
  const shortcut = chord ?? event.key;
  if (event.isComposing || !hostShortcuts().includes(shortcut)) return;
  // A bare key goes on to the editor: after Escape, CodeMirror lets Tab leave the text.
  if (chord) consume(event);
  if (!event.repeat) host.tell('shortcut', shortcut);
}
