import {
  indentLess,
  indentMore,
  isolateHistory,
  redo,
  redoDepth,
  undo,
  undoDepth,
} from '@codemirror/commands';
import {
  Compartment,
  EditorState,
  Transaction,
  type Extension,
  type StateEffect,
} from '@codemirror/state';
import { EditorView, placeholder, type ViewUpdate } from '@codemirror/view';
import { mediaSource } from '../../src/editing/mediaSource';
import type {
  Command,
  MediaLink,
  Splice,
  Spot,
  ToolbarState,
} from '../../src/editing/protocol';
import { toLf } from '../../src/notes/lineEnds';
import type { Span } from '../../src/notes/types';
import { trimCommonEnds, wordDifferences } from '../../src/utils/difference';
import { NoteEditor, REACH, READING_LINE, type Body } from '../noteEditor';
import { updateCompletion } from '../links/completion';
import { keptLength } from '../passages';
import { offerFiles } from '../paste/files';
import { say, textboxAttributes } from '../settings';
import { alignmentOf, spanOfSpot } from '../spots';
import { basics, fromHost } from './basics';
import { edit, leadAt, onOwnLines, ownStep } from './edits';
import { flash } from './flash';
import { unfocused } from './revealed';
import { headingBefore, surveying } from './survey';

const configurable = new Compartment();

/** What Markdown and plain notes share: a CodeMirror state, and a view of it while the note is on show. */
export abstract class TextNote extends NoteEditor {
  protected view!: EditorView;
  private state?: EditorState;
  protected scrolledTo?: StateEffect<unknown>;
  // Pictures and tables get their height after they are placed.
  private readonly resizes = new ResizeObserver(() =>
    this.view.requestMeasure(),
  );

  constructor(
    id: string,
    readonly format: 'markdown' | 'plain',
    private firstText: string,
  ) {
    super(id, format);
  }

  protected abstract extensions(): Extension;
  /** The extensions that follow the appearance. */
  protected abstract options(): Extension;
  /** Whether a cursor at this place is in code or in a comment. */
  protected abstract isLiteral(at: number): boolean;

  show() {
    const state =
      this.state?.update({ effects: unfocused }).state ??
      EditorState.create({
        doc: this.firstText,
        extensions: [
          this.listeners(),
          surveying(this.format, () => this.scrolled()),
          this.extensions(),
          basics,
          configurable.of(this.configuration()),
        ],
      });
    this.firstText = '';
    const { body: parent } = document;
    this.view = new EditorView({ state, parent, scrollTo: this.scrolledTo });
    this.resizes.observe(this.view.contentDOM);
    requestAnimationFrame(() => this.view.dom.isConnected && this.scrolled());
  }

  hide() {
    this.state = this.view.state;
    this.scrolledTo = this.view.scrollSnapshot();
    this.resizes.disconnect();
    this.view.destroy();
  }

  configure() {
    this.view.dispatch({
      effects: configurable.reconfigure(this.configuration()),
    });
  }

  body = () => this.view.state.doc.toString();

  replace(body: Body) {
    const changes = wordDifferences(this.body(), body as string);
    if (changes.length === 0) return;
    this.view.dispatch({ changes, annotations: [fromHost.of(true), ownStep] });
  }

  toolbar(): ToolbarState {
    const { state } = this.view;
    const [canUndo, canRedo] = [undoDepth(state) > 0, redoDepth(state) > 0];
    return { active: [], href: null, canUndo, canRedo };
  }

  focus() {
    this.view.focus();
  }

  placeCursor(at: 'start' | 'end') {
    const anchor = at === 'start' ? 0 : this.view.state.doc.length;
    this.view.dispatch({ selection: { anchor }, scrollIntoView: true });
  }

  revealCursor() {
    if (this.view.hasFocus) this.view.dispatch({ scrollIntoView: true });
  }

  run(command: Command) {
    const { view } = this;
    if (command === 'undo') undo(view);
    else if (command === 'redo') redo(view);
    else if (command === 'indent') indentMore(view);
    else if (command === 'outdent') indentLess(view);
    else if (command === 'wikiLink') this.surround('[[', ']]', 'inside');
  }

  setWebLink(href: string | null) {
    if (!href) return;
    const address = href.replace(
      /[ ()]/g,
      sign => `%${sign.charCodeAt(0).toString(16)}`,
    );
    if (this.view.state.selection.main.empty)
      this.surround(address, '', 'after');
    else this.surround('[', `](${address})`, 'after');
  }

  jump(spot: Spot) {
    const span = spanOfSpot({ format: this.format, body: this.body() }, spot);
    if (span) this.showSpan(span, alignmentOf(spot));
  }

  insertMedia(links: MediaLink[]) {
    const source = links.map(mediaSource).join('\n');
    edit(this.view, onOwnLines(this.view.state, source, 1));
  }

  selection = (): Span => this.view.state.selection.main;

  whole = () => ({ from: 0, to: this.view.state.doc.length });

  caret() {
    const { state } = this.view;
    const { empty, head: at } = state.selection.main;
    if (!empty || this.isLiteral(at)) return null;
    const line = state.doc.lineAt(at);
    return {
      at,
      before: state.sliceDoc(Math.max(line.from, at - REACH), at),
      after: state.sliceDoc(at, Math.min(line.to, at + REACH)),
    };
  }

  boxAt = (at: number) => this.view.coordsAtPos(at);

  textIn = ({ from, to }: Span) => this.view.state.sliceDoc(from, to);

  sourceIn = this.textIn;

  type(
    span: Span,
    text: string,
    how: { joined?: boolean; moveCursor: boolean },
  ) {
    const { from, to, insert } = trimCommonEnds(this.textIn(span), text);
    const end = span.from + text.length;
    this.view.dispatch({
      changes: { from: span.from + from, to: span.from + to, insert },
      selection: how.moveCursor ? { anchor: end } : undefined,
      scrollIntoView: how.moveCursor,
      // The history joins a composition to the step before it, however long ago that was.
      ...(how.joined
        ? {
            userEvent: 'input.type.compose',
            annotations: isolateHistory.of('after'),
          }
        : { annotations: ownStep }),
    });
    return { from: span.from, to: end };
  }

  erase({ from, to }: Span) {
    this.view.dispatch({
      changes: { from, to },
      annotations: Transaction.addToHistory.of(false),
    });
  }

  writeSource(span: Span, source: string) {
    const changes = wordDifferences(this.textIn(span), toLf(source)).map(
      ({ from, to, insert }) => ({
        from: span.from + from,
        to: span.from + to,
        insert,
      }),
    );
    this.view.dispatch({ changes, annotations: ownStep });
  }

  writeSourceAfter(span: Span, source: string) {
    const { state } = this.view;
    const last = span.from + this.textIn(span).trimEnd().length;
    const from = state.doc.lineAt(last).to;
    const crowded = /^\n[^\n]/.test(state.sliceDoc(from, from + 2));
    const insert =
      leadAt(state, from, 2) + toLf(source) + (crowded ? '\n' : '');
    const selection = { anchor: from + insert.length };
    edit(this.view, { changes: { from, insert }, selection });
  }

  cutAt({ from, to }: Span, limit: number) {
    if (to - from <= limit) return to;
    return from + keptLength(this.textIn({ from, to: from + limit }));
  }

  protected showSpan({ from, to }: Span, y: 'start' | 'center') {
    this.view.dispatch({
      selection: { anchor: to },
      effects: [flash.of({ from, to }), EditorView.scrollIntoView(from, { y })],
    });
  }

  protected scrolled() {
    const { view } = this;
    const reading = view.lineBlockAtHeight(READING_LINE - view.documentTop).to;
    this.reportReading(view.scrollDOM, reading);
  }

  protected reportReading(scroller: Element, at: number) {
    this.reportScroll(scroller, headingBefore(this.view.state, at));
  }

  protected updated({ transactions, docChanged, selectionSet }: ViewUpdate) {
    for (const change of transactions) {
      if (!change.docChanged || change.annotation(fromHost)) continue;
      const splices: Splice[] = [];
      change.changes.iterChanges((start, end, from, _, text) =>
        splices.push({ from, to: from + end - start, insert: text.toString() }),
      );
      this.reportChange(splices);
    }
    if (!docChanged && !selectionSet) return;
    this.reportToolbar();
    updateCompletion(
      this,
      transactions.some(
        change =>
          change.isUserEvent('input.type') || change.isUserEvent('delete'),
      ),
    );
  }

  private surround(open: string, close: string, cursor: 'inside' | 'after') {
    const { from, to } = this.selection();
    const anchor = to + open.length + (cursor === 'after' ? close.length : 0);
    const changes = [
      { from, insert: open },
      { from: to, insert: close },
    ];
    edit(this.view, {
      changes,
      selection: { anchor },
      userEvent: 'input.type',
    });
  }

  private configuration(): Extension {
    return [
      this.options(),
      this.readOnly ? [] : placeholder(say('placeholder')),
      EditorState.readOnly.of(this.readOnly),
      EditorView.editable.of(!this.readOnly),
      EditorView.contentAttributes.of({
        ...textboxAttributes(this.readOnly),
        class: 'note',
      }),
    ];
  }

  private listeners(): Extension {
    return [
      EditorView.updateListener.of(update => {
        this.moveTracked((at, side) => update.changes.mapPos(at, side));
        this.updated(update);
      }),
      EditorView.domEventObservers({ scroll: () => this.scrolled() }),
      EditorView.domEventHandlers({
        paste: event =>
          !this.readOnly && offerFiles(this.id, event.clipboardData),
        drop: (event, view) => {
          if (this.readOnly || !offerFiles(this.id, event.dataTransfer))
            return false;
          view.dispatch({
            selection: { anchor: view.posAtCoords(event, false) },
          });
          return true;
        },
      }),
    ];
  }
}
