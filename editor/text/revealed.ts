import {
  Facet,
  StateEffect,
  StateField,
  type EditorState,
  type Extension,
} from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { Span } from '../../src/notes/types';

const DOUBLE_CLICK = 260;

const setFocused = StateEffect.define<boolean>();
const setPointing = StateEffect.define<boolean>();

/** The lines whose marks show. They stay put while the mouse selects, or the text would move under it. */
const revealed = StateField.define({
  create: () => ({ focused: false, pointing: false, lines: [] as Span[] }),
  update(before, change) {
    let { focused, pointing } = before;
    for (const effect of change.effects) {
      if (effect.is(setFocused)) focused = effect.value;
      if (effect.is(setPointing)) pointing = effect.value;
    }
    if (change.docChanged) pointing = false;
    if (pointing) return { ...before, focused, pointing };
    const lines = (focused ? change.newSelection.ranges : []).map(range => ({
      from: change.newDoc.lineAt(range.from).from,
      to: change.newDoc.lineAt(range.to).to,
    }));
    return { focused, pointing, lines };
  },
});

/** Beside the preview, the editor is the source. */
export const showsAllMarks = Facet.define<boolean, boolean>({
  combine: values => values.includes(true),
});

export const isRevealed = (state: EditorState, { from, to }: Span) =>
  state.facet(showsAllMarks) ||
  state.field(revealed).lines.some(line => line.from <= to && line.to >= from);

/** For a state that is shown again, in a view that never saw it lose the focus. */
export const unfocused = setFocused.of(false);

let release = 0;

export const revealing: Extension = [
  revealed,
  EditorView.focusChangeEffect.of((_, focused) => setFocused.of(focused)),
  EditorView.domEventObservers({
    mousedown(_, view) {
      clearTimeout(release);
      view.dispatch({ effects: setPointing.of(true) });
      const stop = () => view.dispatch({ effects: setPointing.of(false) });
      addEventListener(
        'mouseup',
        () => (release = window.setTimeout(stop, DOUBLE_CLICK)),
        { once: true },
      );
    },
    keydown(_, view) {
      if (view.state.field(revealed).pointing) {
        view.dispatch({ effects: setPointing.of(false) });
      }
    },
  }),
];
