import type { ChangeSpec, EditorState } from '@codemirror/state';
import type { Command } from '@codemirror/view';
import type { SyntaxNode } from '@lezer/common';
import { edit } from '../text/edits';
import { nodesAt } from './language';

const isItem = ({ name }: SyntaxNode) => name === 'ListItem';

const itemOnLine = (state: EditorState, at: number) =>
  nodesAt(state, state.doc.lineAt(at).to, -1).find(isItem);

/** An item's mark, what stands before it on its line, and the same for its words. */
function shapeOf(state: EditorState, item: SyntaxNode) {
  const { from, to } = item.firstChild!;
  const lead = state
    .sliceDoc(state.doc.lineAt(from).from, from)
    .replace(/[^\s>]/g, ' ');
  const number = parseInt(state.sliceDoc(from, to), 10);
  return { from, to, number, lead, inner: lead + ' '.repeat(to - from + 1) };
}

function renumbered(state: EditorState, items: SyntaxNode[], first: number) {
  return items.flatMap((item, index) => {
    const { from, to, number } = shapeOf(state, item);
    return Number.isNaN(number + first)
      ? []
      : [{ from, to: to - 1, insert: String(first + index) }];
  });
}

/** Gives items, with all that is under them, another indent. */
function shifted(state: EditorState, items: SyntaxNode[], insert: string) {
  const changes: ChangeSpec[] = [];
  const { lead } = shapeOf(state, items[0]);
  const last = state.doc.lineAt(items.at(-1)!.to).number;
  for (let n = state.doc.lineAt(items[0].from).number; n <= last; n++) {
    const { from, text } = state.doc.line(n);
    if (text && text.startsWith(lead)) {
      changes.push({ from, to: from + lead.length, insert });
    }
  }
  return changes;
}

type Siblings = Record<'before' | 'chosen' | 'after', SyntaxNode[]>;

function nested(state: EditorState, { before, chosen, after }: Siblings) {
  const parent = before.at(-1);
  if (!parent) return [];
  const { inner, number } = shapeOf(state, parent);
  const elder = parent.lastChild?.getChildren('ListItem').at(-1);
  const beside = elder && shapeOf(state, elder);
  return [
    shifted(state, chosen, beside?.lead ?? inner),
    renumbered(state, chosen, (beside?.number || 0) + 1),
    renumbered(state, after, number + 1),
  ];
}

function lifted(state: EditorState, { chosen, after }: Siblings) {
  const parent = chosen[0].parent!.parent!;
  if (!isItem(parent)) return [];
  const { lead, number } = shapeOf(state, parent);
  const later = parent
    .parent!.getChildren('ListItem')
    .filter(({ from }) => from > parent.from);
  return [
    shifted(state, chosen, lead),
    renumbered(state, [...chosen, ...later], number + 1),
    renumbered(state, after, 1),
  ];
}

const moveItems =
  (changesFor: (state: EditorState, items: Siblings) => ChangeSpec): Command =>
  view => {
    const { state } = view;
    const { from, to } = state.selection.main;
    const first = itemOnLine(state, from);
    if (!first || state.readOnly) return false;
    const items = first.parent!.getChildren('ListItem');
    const end = Math.max(to, first.to);
    const changes = state.changes(
      changesFor(state, {
        before: items.filter(item => item.from < first.from),
        chosen: items.filter(
          item => item.from >= first.from && item.from < end,
        ),
        after: items.filter(item => item.from >= end),
      }),
    );
    return edit(view, { changes, selection: state.selection.map(changes, 1) });
  };

export const nestItems = moveItems(nested);
export const liftItems = moveItems(lifted);
