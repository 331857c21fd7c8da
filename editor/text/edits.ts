import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

export const ownStep = isolateHistory.of('full');

/** Makes an edit that is one undo step, and shows the cursor. */
export function edit(view: EditorView, spec: TransactionSpec) {
  view.dispatch(spec, { annotations: ownStep, scrollIntoView: true });
  return true;
}

/** Puts text in place of the selection, parted from its neighbours by so many line ends. `cursor` counts within it. */
export function onOwnLines(
  state: EditorState,
  text: string,
  lineEnds: 1 | 2,
  cursor?: number,
): TransactionSpec {
  const { from, to } = state.selection.main;
  const before = state.sliceDoc(Math.max(0, from - lineEnds), from);
  const after = state.sliceDoc(to, to + lineEnds);
  const missing = (found: RegExpExecArray | null) =>
    '\n'.repeat(lineEnds - found![0].length);
  const lead = from === 0 ? '' : missing(/\n*$/.exec(before));
  const insert = lead + text + missing(/^\n*/.exec(after));
  const anchor = from + lead.length + (cursor ?? text.length + lineEnds);
  return { changes: { from, to, insert }, selection: { anchor } };
}
