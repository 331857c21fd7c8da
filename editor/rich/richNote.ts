import { Editor, Extension } from '@tiptap/core';
import { isHistoryTransaction, redoDepth, undoDepth } from '@tiptap/pm/history';
import type { Node } from '@tiptap/pm/model';
import {
  EditorState,
  Plugin,
  Selection,
  TextSelection,
  type Transaction,
} from '@tiptap/pm/state';
import { mediaSource } from '../../src/editing/mediaSource';
import type { Command, MediaLink, Spot } from '../../src/editing/protocol';
import { textAttr } from '../../src/notes/rich/nodes';
import type { RichNode } from '../../src/notes/rich/types';
import type { Span } from '../../src/notes/types';
import { afterPause, make } from '../dom';
import { NoteEditor, REACH, READING_LINE, type Body } from '../noteEditor';
import { updateCompletion } from '../links/completion';
import { onAnswers } from '../links/lookups';
import { textboxAttributes } from '../settings';
import { alignmentOf, spanOfSpot } from '../spots';
import { activeStyles, runInRich } from './commands';
import { decorating, followWindow } from './decorations';
import { flash, flashing } from './flash';
import { readDocument, writeNode } from './json';
import { fromMarkdown, sourceIn } from './markdown';
import { nodeViews } from './nodeViews';
import { blockSplice, cutAt, headingBefore, positionOf } from './reading';
import {
  joining,
  rewriteDocument,
  rewriteSpan,
  textBetween,
  wholeOf,
} from './rewrite';
import { contentExtensions } from './schema';
import {
  inputProps,
  isTyping,
  joinedStep,
  leaveCursorInText,
  ownStep,
  RichTyping,
} from './typing';

/** One editor shows all rich notes in turn. Each keeps its own state, and with it its undo steps. */
let shown: RichNote | undefined;
const shownId = () => shown?.id ?? '';

const scroller = make('div', { class: 'rich scroller' });

const editor = new Editor({
  element: scroller,
  injectCSS: false,
  // Pasted `__init__` and `a * b * c` are not emphasis.
  enablePasteRules: ['link'],
  enableCoreExtensions: { delete: false },
  extensions: [
    ...contentExtensions,
    RichTyping,
    Extension.create({
      name: 'drawing',
      addProseMirrorPlugins: () => [
        decorating(shownId),
        flashing,
        new Plugin({ props: { nodeViews: nodeViews(shownId) } }),
      ],
    }),
  ],
  editorProps: {
    ...inputProps(shownId),
    attributes: () => ({
      ...textboxAttributes(shown?.readOnly ?? false),
      class: 'note column',
    }),
    scrollThreshold: 32,
    scrollMargin: 32,
  },
  onTransaction: ({ transaction, appendedTransactions }) =>
    shown?.updated(transaction, appendedTransactions),
});

const { view, schema, state: blank } = editor;

const scrolled = afterPause(
  () => 200,
  () => shown?.scrolled(),
);
scroller.onscroll = () => shown?.scrolled();
onAnswers(() => shown && view.updateState(view.state));

export class RichNote extends NoteEditor {
  private state: EditorState;
  /** The blocks as the host has them. It has none where the editor needs an empty paragraph. */
  private synced: readonly Node[];
  private scrollTop = 0;

  constructor(id: string, blocks: RichNode[]) {
    super(id, 'rich');
    const doc = readDocument(schema, blocks);
    const selection = Selection.findFrom(doc.resolve(0), 1, true) ?? undefined;
    this.state = EditorState.create({ doc, selection, plugins: blank.plugins });
    this.synced = blocks.length ? doc.children : [];
  }

  show() {
    showNote(this);
    view.updateState(this.state);
    document.body.append(scroller);
    scroller.scrollTop = this.scrollTop;
    scrolled();
  }

  hide() {
    this.state = view.state;
    this.scrollTop = scroller.scrollTop;
    showNote(undefined);
    scroller.remove();
    view.updateState(blank);
  }

  configure = () => editor.setEditable(!this.readOnly, false);

  body = () => this.synced.map(writeNode);

  replace(body: Body) {
    const edit = view.state.tr.setMeta('preventAutolink', true);
    rewriteDocument(edit, readDocument(schema, body as RichNode[]));
    this.synced = body.length ? edit.doc.children : [];
    if (edit.docChanged) view.dispatch(ownStep(edit));
  }

  toolbar = () => ({
    active: activeStyles(editor),
    href: textAttr({ attrs: editor.getAttributes('link') }, 'href') || null,
    canUndo: undoDepth(view.state) > 0,
    canRedo: redoDepth(view.state) > 0,
  });

  focus = () => view.focus();

  placeCursor(at: 'start' | 'end') {
    const { doc, tr } = view.state;
    const edge = doc.resolve(at === 'end' ? doc.content.size : 0);
    const selection = Selection.findFrom(edge, at === 'end' ? -1 : 1, true);
    if (selection) view.dispatch(tr.setSelection(selection).scrollIntoView());
  }

  revealCursor() {
    if (view.hasFocus()) view.dispatch(view.state.tr.scrollIntoView());
  }

  run = (command: Command) => void runInRich(editor, command);

  setWebLink(href: string | null) {
    const chain = editor.chain().extendMarkRange('link');
    if (!href) chain.unsetLink();
    else if (!view.state.selection.empty || editor.isActive('link'))
      chain.setLink({ href });
    else
      chain.insertContent({
        type: 'text',
        text: href,
        marks: [{ type: 'link', attrs: { href } }],
      });
    chain.run();
  }

  jump(spot: Spot) {
    const span = spanOfSpot({ format: 'rich', body: this.body() }, spot);
    if (!span) return;
    const { doc, tr } = view.state;
    const [from, to] = [positionOf(doc, span.from), positionOf(doc, span.to)];
    view.dispatch(
      flash(tr.setSelection(Selection.near(doc.resolve(to))), { from, to }),
    );
    const y = alignmentOf(spot) === 'start' ? 12 : innerHeight / 2;
    scroller.scrollTop += view.coordsAtPos(from).top - y;
  }

  insertMedia(links: MediaLink[]) {
    const source = links.map(mediaSource).join('\n\n');
    const blocks = joining(fromMarkdown(schema, source).content);
    const edit = leaveCursorInText(view.state.tr).replaceSelection(blocks);
    view.dispatch(ownStep(leaveCursorInText(edit)).scrollIntoView());
  }

  selection = (): Span => view.state.selection;

  whole = () => wholeOf(view.state.doc);

  caret() {
    const { empty, $head } = view.state.selection;
    const { parent, parentOffset: at } = $head;
    const inCode =
      parent.type.spec.code || schema.marks.code.isInSet($head.marks());
    if (!empty || !parent.isTextblock || inCode) return null;
    return {
      at: $head.pos,
      before: textBetween(parent, { from: Math.max(0, at - REACH), to: at }),
      after: textBetween(parent, {
        from: at,
        to: Math.min(parent.content.size, at + REACH),
      }),
    };
  }

  boxAt = (at: number) => view.coordsAtPos(at);

  textIn = (span: Span) => textBetween(view.state.doc, span);

  type(
    { from, to }: Span,
    text: string,
    how: { joined?: boolean; moveCursor: boolean },
  ) {
    const edit = view.state.tr.insertText(text, from, to);
    // Between two blocks, the text gets a paragraph around it.
    const start =
      from + Number(!view.state.doc.resolve(from).parent.isTextblock);
    const end = start + text.length;
    const inCode = edit.doc.resolve(start).parent.type.spec.code;
    for (const { index } of inCode ? [] : text.matchAll(/\n/g)) {
      edit.replaceWith(
        start + index,
        start + index + 1,
        schema.node('hardBreak'),
      );
    }
    edit.setSelection(
      how.moveCursor
        ? TextSelection.create(edit.doc, end)
        : view.state.selection.map(edit.doc, edit.mapping),
    );
    if (how.moveCursor) edit.scrollIntoView();
    view.dispatch(how.joined ? joinedStep(edit) : ownStep(edit));
    return { from: start, to: end };
  }

  erase({ from, to }: Span) {
    view.dispatch(
      ownStep(view.state.tr.delete(from, to)).setMeta('addToHistory', false),
    );
  }

  sourceIn = (span: Span) => sourceIn(view.state.doc, span);

  cutAt = (span: Span, limit: number) => cutAt(view.state.doc, span, limit);

  writeSource(span: Span, source: string) {
    const edit = view.state.tr;
    rewriteSpan(edit, span, fromMarkdown(schema, source));
    view.dispatch(ownStep(edit));
  }

  writeSourceAfter({ to }: Span, source: string) {
    const { doc, tr } = view.state;
    const $to = doc.resolve(to);
    const onBlankLine = $to.depth === 1 && $to.parent.content.size === 0;
    const at = onBlankLine ? $to.before(1) : $to.after(1);
    const { content } = fromMarkdown(schema, source);
    tr.replaceWith(at, $to.after(1), content).setSelection(
      Selection.near(tr.doc.resolve(at + content.size), -1),
    );
    view.dispatch(ownStep(tr).scrollIntoView());
  }

  updated(change: Transaction, appended: Transaction[]) {
    for (const { mapping } of [change, ...appended]) {
      this.moveTracked((at, side) => mapping.map(at, side));
    }
    const { children } = view.state.doc;
    const splice =
      (this.synced.length || change.docChanged) &&
      blockSplice(this.synced, children);
    if (splice) {
      this.synced = children;
      this.reportChange([splice]);
    }
    if (change.docChanged) scrolled();
    this.reportToolbar();
    updateCompletion(
      this,
      change.docChanged && isTyping(change) && !isHistoryTransaction(change),
    );
  }

  scrolled() {
    const reading = followWindow(view, READING_LINE);
    this.reportScroll(scroller, headingBefore(view.state.doc, reading));
  }
}

function showNote(note: RichNote | undefined) {
  shown = note;
}
