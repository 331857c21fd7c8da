import { closestTo } from './dom';
import { host } from './host';
import type { NoteEditor } from './noteEditor';

/** Where the app around the page has no use for the keys: on nothing, or on a button that was reached by keyboard. */
const IDLE = 'body, main, :focus-visible:not(input, textarea, [aria-modal] *)';

let openNote: () => NoteEditor | undefined;

/** Also ends a composition, so that its word is reported. */
export function dropFocus() {
  if (document.activeElement instanceof HTMLElement)
    document.activeElement.blur();
}

/** Gives the note the keys if nothing else is using them. Not under a finger, where that would raise a keyboard. */
export function takeIdleFocus() {
  const frame = frameElement;
  if (!frame || !matchMedia('(pointer: fine)').matches) return;
  setTimeout(() => {
    const outside = frame.ownerDocument.activeElement;
    const idle =
      outside === frame
        ? document.activeElement === document.body
        : outside?.matches(IDLE);
    const covered = frame.closest('[aria-hidden=true]');
    if (idle && !covered && !openNote()?.leaving) openNote()?.focus();
  });
}

export const noteTypedIn = (event: Event) =>
  closestTo(event, '[role=textbox]') ? openNote() : undefined;

function reportFocus(event: FocusEvent) {
  const note = noteTypedIn(event);
  if (!note) return;
  note.wasFocused = true;
  host.tell('focused', { noteId: note.id, focused: event.type === 'focusin' });
}

function reportLeavingTop(event: KeyboardEvent) {
  const note = !event.isComposing && noteTypedIn(event);
  if (!note || event.shiftKey || event.metaKey || event.altKey) return;
  if (note.cursorIsAtStart()) host.tell('leftTop', { noteId: note.id });
}

export function watchFocus(noteOnShow: typeof openNote) {
  openNote = noteOnShow;
  let escaped = false;
  addEventListener('focusin', reportFocus);
  addEventListener('focusout', reportFocus);
  addEventListener('focus', takeIdleFocus);
  addEventListener(
    'keydown',
    event => {
      const { key } = event;
      if (key === 'ArrowUp') reportLeavingTop(event);
      // After Escape, Tab leaves the text even where it would indent.
      if (key === 'Tab' && escaped) event.stopPropagation();
      if (key !== 'Shift') escaped = key === 'Escape';
    },
    { capture: true },
  );
}
