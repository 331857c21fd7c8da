import { syntaxTree } from '@codemirror/language';
import type { Extension } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';
import type { Command, Spot, ViewMode } from '../../src/editing/protocol';
import { LIMITS } from '../../src/notes/limits';
import type { Span } from '../../src/notes/types';
import { dropFocus, takeIdleFocus } from '../focus';
import { READING_LINE } from '../noteEditor';
import { clipboardKind } from '../paste/html';
import { Preview } from '../preview/preview';
import { appearance } from '../settings';
import { painting, type Painter } from '../text/painter';
import { paintLinks, widened } from '../text/paintLinks';
import { showsAllMarks } from '../text/revealed';
import { TextNote } from '../text/textNote';
import { drawnBlocks } from './drawnBlocks';
import { blockAt, finishParsing, isLiteralAt, noteLanguage } from './language';
import { blockPainters } from './paintBlocks';
import { inlinePainters } from './paintInline';
import { activeStyles } from './styles';
import { markdownTyping, runInMarkdown } from './typing';

const painters = { ...blockPainters, ...inlinePainters };

function paintMarkdown(painter: Painter, visible: readonly Span[]) {
  const { state } = painter;
  let painted = -1;
  let depth = 0;
  for (const range of visible) {
    syntaxTree(state).iterate({
      ...range,
      enter(node) {
        // Each level of a list is two nodes.
        if (depth > 2 * LIMITS.nesting) return false;
        depth++;
        // A node that reaches back into the last range was painted with it.
        if (node.from > painted) painters[node.name]?.(painter, node.node);
      },
      leave: () => depth--,
    });
    painted = range.to;
  }
  const isLiteral = (at: number) => isLiteralAt(state, at, 1);
  for (const range of widened(painter, visible)) {
    paintLinks(painter, range, { isLiteral, hidesMarks: true });
  }
}

export class MarkdownNote extends TextNote {
  private mode: ViewMode = 'write';
  private preview?: Preview;
  /** The top line of a note that was put away with its preview, until it is on show again. */
  private leftAt?: number;

  constructor(id: string, text: string) {
    super(id, 'markdown', text);
  }

  protected extensions(): Extension {
    return [
      noteLanguage,
      EditorView.lineWrapping,
      painting(this.id, paintMarkdown, blockAt),
      drawnBlocks(this.id),
      markdownTyping,
      EditorView.domEventHandlers({
        paste: ({ clipboardData }) => this.pasteFormatted(clipboardData),
      }),
    ];
  }

  protected options(): Extension {
    return showsAllMarks.of(appearance().mode === 'split');
  }

  show() {
    super.show();
    finishParsing(this.view);
  }

  hide() {
    const { preview } = this;
    this.leftAt = preview && this.topLine(preview);
    super.hide();
    if (preview) {
      const top = preview.positionOf(this.leftAt!);
      this.scrolledTo = EditorView.scrollIntoView(top, { y: 'start' });
    }
    this.closePreview();
  }

  configure() {
    this.switchTo(appearance().mode);
    this.leftAt = undefined;
    super.configure();
  }

  toolbar() {
    return { ...super.toolbar(), active: activeStyles(this.view.state) };
  }

  focus() {
    if (this.mode === 'read') this.preview!.scroller.focus();
    else super.focus();
  }

  jump(spot: Spot) {
    if ('anchor' in spot && this.preview?.showFootnote(spot.anchor)) return;
    super.jump(spot);
  }

  run(command: Command) {
    if (!runInMarkdown(this.view, command)) super.run(command);
  }

  protected isLiteral(at: number) {
    return isLiteralAt(this.view.state, at, -1);
  }

  protected showSpan(span: Span, y: 'start' | 'center') {
    super.showSpan(span, y);
    if (!this.preview) return;
    this.preview.leads = false;
    const line = this.view.state.doc.lineAt(span.from).number - 1;
    const block = this.preview.showLine(
      line,
      y === 'start' ? 8 : innerHeight / 3,
    );
    block?.animate({ background: ['var(--marker)', 'transparent'] }, 1600);
  }

  protected updated(update: ViewUpdate) {
    super.updated(update);
    if (update.docChanged) this.preview?.edited();
  }

  protected scrolled() {
    const { mode, preview } = this;
    if (mode === 'split' && !preview!.leads) preview!.followEditor();
    if (mode !== 'read') return super.scrolled();
    const reading = preview!.positionOf(preview!.lineAt(READING_LINE));
    this.reportReading(preview!.scroller, reading);
  }

  private topLine(preview: Preview) {
    return this.mode === 'read' ? preview.lineAt(0) : preview.editorLine();
  }

  /** Keeps the line at the top where it is. */
  private switchTo(mode: ViewMode) {
    if (mode === this.mode) return;
    const preview = (this.preview ??= this.openPreview());
    const line = this.leftAt ?? this.topLine(preview);
    const leaving = mode === 'read' ? this.view.dom : preview.scroller;
    if (leaving.matches(':focus-within')) {
      dropFocus();
      takeIdleFocus();
    }
    this.mode = document.body.dataset.mode = mode;
    preview.showLine(line);
    const top = preview.positionOf(line);
    if (mode === 'write') this.closePreview();
    if (mode !== 'read') {
      this.view.dispatch({
        effects: EditorView.scrollIntoView(top, { y: 'start' }),
      });
    }
  }

  private openPreview() {
    const preview = new Preview(this.id, this.view);
    preview.scroller.onscroll = () => {
      if (this.mode === 'read') this.scrolled();
      else if (preview.leads) preview.leadEditor();
    };
    return preview;
  }

  private closePreview() {
    this.preview?.remove();
    this.preview = undefined;
    this.mode = document.body.dataset.mode = 'write';
  }

  /** A web page or a document arrives as Markdown, read by the rich editor's rules. */
  private pasteFormatted(data: DataTransfer | null) {
    const { from, to } = this.selection();
    if (!data || this.readOnly || this.isLiteral(from)) return false;
    const [html, text] = [
      data.getData('text/html'),
      data.getData('text/plain'),
    ];
    if (clipboardKind(data) !== 'formatted' && (text || !html)) return false;

    const place = { from, to };
    this.tracked.set(place, place);
    void import('../paste/markdown')
      .then(({ pastedMarkdown }) =>
        pastedMarkdown(this.view.state, place, { html, text }),
      )
      .catch(() => text)
      .then(markdown => {
        this.tracked.delete(place);
        const moveCursor = this.selection().to === place.to;
        if (this.view.dom.isConnected)
          this.type(place, markdown, { moveCursor });
      });
    return true;
  }
}
