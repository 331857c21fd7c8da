import type { Style } from '../src/editing/protocol';
import { shortcutOf } from '../src/utils/shortcuts';
import { consume } from './dom';
import { host } from './host';
import { hostShortcuts } from './settings';

const usesCommandKey = /Mac|iPhone|iPad/.test(navigator.userAgent);

/** For Markdown and rich text alike. No shortcut of the app may be among them. */
export const STYLE_KEYS: Record<string, Style> = {
  'Mod-b': 'bold',
  'Mod-i': 'italic',
  'Mod-Shift-s': 'strike',
  'Mod-Shift-h': 'highlight',
  'Mod-Shift-c': 'code',
  'Mod-Shift-b': 'blockquote',
  'Mod-Shift-7': 'orderedList',
  'Mod-Shift-8': 'bulletList',
  'Mod-Shift-9': 'taskList',
  'Mod-Alt-1': 'heading1',
  'Mod-Alt-2': 'heading2',
  'Mod-Alt-3': 'heading3',
  'Mod-Alt-c': 'codeBlock',
};

/** The page has the keyboard while a note is written, so the app's shortcuts start here. */
export function forwardShortcut(event: KeyboardEvent) {
  const shortcut = !event.isComposing && shortcutOf(event, usesCommandKey);
  if (!shortcut || !hostShortcuts().includes(shortcut)) return;
  consume(event);
  if (!event.repeat) host.tell('shortcut', shortcut);
}
