import { isolateHistory } from '@codemirror/commands';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';

export const ownStep = isolateHistory.of('full');

/** Makes an edit that is one undo step, and shows the cursor. */
export function edit(view: EditorView, spec: TransactionSpec) {
  view.dispatch(spec, { annotations: ownStep, scrollIntoView: true });
  return true;
}

/** The line ends that a place lacks, to be parted by so many from the text before it. */
export function leadAt(state: EditorState, at: number, lineEnds: number) {
  const [before] = /\n*$/.exec(state.sliceDoc(Math.max(0, at - lineEnds), at))!;
  return at === 0 ? '' : '\n'.repeat(lineEnds - before.length);
}

/** Puts text in place of the selection, parted from its neighbours by so many line ends. `cursor` counts within it. */
export function onOwnLines(
  state: EditorState,
  text: string,
  lineEnds: 1 | 2,
  cursor?: number,
): TransactionSpec {
  const { from, to } = state.selection.main;
  const [after] = /^\n*/.exec(state.sliceDoc(to, to + lineEnds))!;
  const lead = leadAt(state, from, lineEnds);
  const insert = lead + text + '\n'.repeat(lineEnds - after.length);
  const anchor = from + lead.length + (cursor ?? text.length + lineEnds);
  return { changes: { from, to, insert }, selection: { anchor } };
}
