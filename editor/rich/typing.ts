import { Extension, InputRule, type Editor } from '@tiptap/core';
import {
  closeHistory,
  isHistoryTransaction,
  undoDepth,
} from '@tiptap/pm/history';
import { Fragment, Slice, type Schema } from '@tiptap/pm/model';
import { Selection, type Transaction } from '@tiptap/pm/state';
import type { EditorProps, EditorView } from '@tiptap/pm/view';
import { offerFiles } from '../paste/files';
import { cleanHtml, clipboardKind } from '../paste/html';
import { STYLE_KEYS } from '../shortcuts';
import { runInRich } from './commands';

const LONG_AGO = 1;

/** The history joins neighbouring edits that are close in time. Dated alike, these join each other but never the typing. */
export const joinedStep = (edit: Transaction) => edit.setTime(LONG_AGO);

export const ownStep = (edit: Transaction) => closeHistory(joinedStep(edit));

export const isTyping = (edit: Transaction) => edit.time !== LONG_AGO;

const LINE_END = /\r\n?|\n/;

/** ProseMirror's own reading drops blank lines. */
const paragraphsOf = (schema: Schema, text: string) =>
  Fragment.from(
    text
      .split(LINE_END)
      .map(line =>
        schema.node('paragraph', null, line ? schema.text(line) : []),
      ),
  );

function pasteCode(view: EditorView, data: DataTransfer) {
  const { schema, tr, selection } = view.state;
  const lines = data.getData('text/plain').split(LINE_END);
  const code = lines.join('\n');
  if (!code || selection.$from.parent.type.spec.code) return false;
  if (lines.length === 1) tr.insertText(code);
  else
    tr.replaceSelectionWith(schema.node('codeBlock', null, schema.text(code)));
  view.dispatch(ownStep(tr).scrollIntoView());
  return true;
}

/** Makes sure that there is a line to go on writing in, after a picture or a table. */
export function leaveCursorInText(edit: Transaction) {
  const { $to, to } = edit.selection;
  if ($to.parent.isTextblock) return edit;
  edit.insert(to, edit.doc.type.schema.node('paragraph'));
  return edit.setSelection(Selection.near(edit.doc.resolve(to)));
}

export const inputProps = (noteId: () => string): EditorProps => ({
  transformPastedHTML: cleanHtml,
  clipboardTextParser: (text, $at) =>
    new Slice(paragraphsOf($at.doc.type.schema, text), 1, 1),
  handlePaste: (view, { clipboardData: data }) =>
    data !== null &&
    (offerFiles(noteId(), data) ||
      (clipboardKind(data) === 'code' && pasteCode(view, data))),
  handleDrop(view, { dataTransfer, clientX, clientY }) {
    if (view.dragging || !offerFiles(noteId(), dataTransfer)) return false;
    const { doc, tr } = view.state;
    const at =
      view.posAtCoords({ left: clientX, top: clientY })?.pos ??
      doc.content.size;
    view.dispatch(
      tr.setSelection(
        Selection.findFrom(doc.resolve(at), -1, true) ?? tr.selection,
      ),
    );
    return true;
  },
  // A click under a last block that is no paragraph starts one.
  handleClick(view, _, { clientY }) {
    const { doc, tr, schema } = view.state;
    const below =
      clientY > view.dom.lastElementChild!.getBoundingClientRect().bottom;
    if (!below || !view.editable || doc.lastChild!.type.name === 'paragraph')
      return false;
    tr.insert(doc.content.size, schema.node('paragraph'));
    view.dispatch(tr.setSelection(Selection.atEnd(tr.doc)));
    return true;
  },
});

export const RichTyping = Extension.create({
  name: 'richTyping',
  priority: 200,

  addInputRules: () => [
    // Tiptap links an address only if no sign follows it.
    new InputRule({
      find: /\b(https?:\/\/\S*[\w/])[.,;:!?] $/,
      handler({ state: { tr, schema }, range: { from }, match: [, href] }) {
        const link = schema.mark('link', { href });
        tr.addMark(from, from + href.length, link);
      },
    }),
    // "- " has made a bullet by the time that "[ ] " follows it.
    new InputRule({
      find: /^\[([ x]?)\] $/,
      handler({ state, range, match, chain }) {
        if (state.selection.$from.node(-1).type.name !== 'listItem')
          return null;
        chain()
          .deleteRange(range)
          .toggleTaskList()
          .updateAttributes('taskItem', { checked: match[1] === 'x' })
          .run();
      },
    }),
  ],

  addKeyboardShortcuts: () => ({
    ...Object.fromEntries(
      Object.entries(STYLE_KEYS).map(([key, style]) => [
        key,
        ({ editor }: { editor: Editor }) => runInRich(editor, style),
      ]),
    ),
    'Mod-Enter': ({ editor: { state, view } }) => {
      const { $from } = state.selection;
      const item = $from.depth > 1 && $from.node(-1);
      if (!item || item.type.name !== 'taskItem') return false;
      view.dispatch(
        ownStep(
          state.tr.setNodeAttribute(
            $from.before(-1),
            'checked',
            !item.attrs.checked,
          ),
        ),
      );
      return true;
    },
  }),

  dispatchTransaction({ transaction: edit, next }) {
    const { editor } = this;
    const steps = () => undoDepth(editor.state) as number;
    const before = steps();
    // Each paste, cut and drop is an undo step of its own.
    const alone = /paste|cut|drop/.test(String(edit.getMeta('uiEvent')));
    next(alone ? ownStep(edit) : edit);
    // A step whose text was erased stays in the history, where it would take a press to no effect.
    if (isHistoryTransaction(edit) && edit.doc.eq(edit.before)) {
      runInRich(editor, steps() < before ? 'undo' : 'redo');
    }
  },
});
