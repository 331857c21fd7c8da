import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import { indentLess, indentMore } from '@codemirror/commands';
import {
  deleteMarkupBackward,
  insertNewlineContinueMarkupCommand,
  pasteURLAsLink,
} from '@codemirror/lang-markdown';
import { EditorState, type Extension } from '@codemirror/state';
import { EditorView, keymap, type Command } from '@codemirror/view';
import type { Command as NoteCommand } from '../../src/editing/protocol';
import { STYLE_KEYS } from '../shortcuts';
import { edit } from '../text/edits';
import { finishParsing, nodesAt } from './language';
import { liftItems, nestItems } from './lists';
import { styleEdit } from './styles';
import { continueTable, stepCell } from './tables';
import { tickLine } from './widgets';

/** False where Markdown has no way of its own to do it. */
export function runInMarkdown(view: EditorView, command: NoteCommand) {
  finishParsing(view);
  if (command === 'indent') return nestItems(view);
  if (command === 'outdent') return liftItems(view);
  const change = !view.state.readOnly && styleEdit(view.state, command);
  return change ? edit(view, change) : false;
}

const fenceAtCursor = ({ state }: EditorView) =>
  nodesAt(state, state.selection.main.head, -1).find(
    ({ name }) => name === 'FencedCode',
  );

const inFence =
  (command: Command): Command =>
  view =>
    fenceAtCursor(view) ? command(view) : false;

/** Enter after an opening fence also writes the closing one, or the rest of the note would be code. */
const closeFence: Command = view => {
  const { state } = view;
  const { head, empty } = state.selection.main;
  const line = state.doc.lineAt(head);
  const block = fenceAtCursor(view);
  if (!block || block.from < line.from || head < line.to || !empty)
    return false;
  const [open, close] = block.getChildren('CodeMark');
  const fence = state.sliceDoc(open.from, open.to);
  const borrowsAnEnd = state.sliceDoc(head, close?.from).includes(`\n${fence}`);
  if ((close && !borrowsAnEnd) || state.readOnly) return false;
  const lead = state.sliceDoc(line.from, open.from).replace(/[^\s>]/g, ' ');
  return edit(view, {
    changes: { from: head, insert: `\n${lead}\n${lead}${fence}` },
    selection: { anchor: head + 1 + lead.length },
  });
};

/** A closing fence that is typed out of habit takes the place of the one that Enter wrote. */
const typeOverFence = EditorView.inputHandler.of((view, from, to, sign) => {
  const line = view.state.doc.lineAt(from);
  const next = `\n${line.text}\``;
  if (sign !== '`' || to < line.to || line.text.trim() !== '``') return false;
  if (
    !fenceAtCursor(view) ||
    view.state.sliceDoc(to, to + next.length) !== next
  )
    return false;
  return edit(view, {
    changes: { from: line.from, to: to + 1 },
    selection: { anchor: to + 1 },
  });
});

/** Enter on an empty item or quote leaves it, and a blank line, without which Markdown joins the next line to it. */
const leaveBlock: Command = view => {
  const { doc, selection } = view.state;
  const { from, to, text } = doc.lineAt(selection.main.from);
  const isEmpty = /^(?:(?:[-*+]|\d+[.)])(?: \[.\])?|>) +$/.test(text);
  if (!isEmpty || selection.main.from < to || fenceAtCursor(view)) return false;
  const insert = from > 0 && doc.lineAt(from - 1).text ? '\n' : '';
  return edit(view, {
    changes: { from, to, insert },
    selection: { anchor: from + insert.length },
  });
};

const wrapSelection = EditorView.inputHandler.of((view, from, to, sign) => {
  const { main } = view.state.selection;
  const replaces = !main.empty && main.from === from && main.to === to;
  if (!replaces || view.composing || !/^[*_~=`$]$/.test(sign)) return false;
  return edit(view, {
    changes: [from, to].map(at => ({ from: at, insert: sign })),
    selection: { anchor: from + 1, head: to + 1 },
  });
});

const PAIRS = [
  { closeBrackets: { brackets: ['(', '[', '{'], before: ')]}:;>.,!?|*' } },
];

export const markdownTyping: Extension = [
  EditorState.languageData.of(() => PAIRS),
  closeBrackets(),
  wrapSelection,
  typeOverFence,
  pasteURLAsLink,
  EditorView.domEventObservers({
    keydown({ key }, view) {
      if (key === 'Enter' || key === 'Tab') finishParsing(view);
    },
  }),
  keymap.of([
    { key: 'Enter', run: closeFence },
    { key: 'Enter', run: continueTable },
    { key: 'Enter', run: leaveBlock },
    {
      key: 'Enter',
      run: insertNewlineContinueMarkupCommand({ nonTightLists: false }),
    },
    { key: 'Backspace', run: deleteMarkupBackward },
    ...closeBracketsKeymap,
    { key: 'Tab', run: inFence(indentMore), shift: inFence(indentLess) },
    { key: 'Tab', run: stepCell(1), shift: stepCell(-1) },
    { key: 'Tab', run: nestItems, shift: liftItems },
    {
      key: 'Mod-Enter',
      run: view =>
        tickLine(view, view.state.doc.lineAt(view.state.selection.main.head)) ||
        runInMarkdown(view, 'taskList'),
    },
    ...Object.entries(STYLE_KEYS).map(([key, command]) => ({
      key,
      run: (view: EditorView) => runInMarkdown(view, command),
    })),
  ]),
];
