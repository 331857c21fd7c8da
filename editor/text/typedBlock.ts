import type { EditorState, Transaction } from '@codemirror/state';
import type { Span } from '../../src/notes/types';

/** Whole lines whose look depends on nothing else, for as long as they stay a block of this kind. */
export type BlockAt = (
  state: EditorState,
  at: number,
) => (Span & { kind?: string }) | null;

/** The one block that a key has changed, if the cursor stayed in it and it kept its kind and its ends. */
export function blockTypedIn(change: Transaction, blockAt: BlockAt) {
  const { startState, state, changes, effects } = change;
  if (!change.isUserEvent('input.type') || effects.length) return null;
  const [before, after] = [startState, state].map(each =>
    each.selection.main.empty ? blockAt(each, each.selection.main.head) : null,
  );
  if (!before || !after || before.kind !== after.kind) return null;
  let inside =
    after.from === before.from &&
    after.to - before.to === changes.newLength - changes.length;
  changes.iterChangedRanges((from, to) => {
    inside &&= before.from < from && to <= before.to;
  });
  return inside ? after : null;
}
