import {
  defaultKeymap,
  history,
  historyKeymap,
  redo,
} from '@codemirror/commands';
import { Annotation, EditorState, type Extension } from '@codemirror/state';
import { dropCursor, EditorView, keymap } from '@codemirror/view';
import { UNDO_STEPS } from '../noteEditor';
import { flashing } from './flash';
import { revealing } from './revealed';

/** Marks an outside change, which is not reported back. */
export const fromHost = Annotation.define<true>();

export const basics: Extension = [
  history({
    minDepth: UNDO_STEPS,
    joinToEvent: (change, adjacent) =>
      adjacent && (change.isUserEvent('input') || change.isUserEvent('delete')),
  }),
  keymap.of([
    ...defaultKeymap,
    ...historyKeymap,
    { key: 'Mod-Shift-z', run: redo, preventDefault: true },
  ]),
  // Not every one of CodeMirror's commands asks first.
  EditorState.changeFilter.of(
    change =>
      !change.startState.readOnly || change.annotation(fromHost) === true,
  ),
  EditorView.perLineTextDirection.of(true),
  EditorView.scrollMargins.of(() => ({ top: 8, bottom: 32 })),
  dropCursor(),
  revealing,
  flashing,
];
