import { runScopeHandlers, type EditorView } from '@codemirror/view';
import { noteTree } from '../../src/export/tree/noteTree';
import { lastPassing } from '../../src/utils/lastPassing';
import { afterPause, closestTo, make } from '../dom';
import { onAnswers, UsedAnswers } from '../links/lookups';
import { tickLine } from '../markdown/widgets';
import { say } from '../settings';
import { Column } from './column';

const GESTURES = ['pointerenter', 'pointerdown', 'wheel', 'keydown'];

/** The rendered note, beside its editor or in its place. Lines count from 0, and may have a fraction. */
export class Preview {
  readonly scroller = make('div', {
    class: 'preview scroller',
    role: 'region',
    tabindex: '0',
    'aria-label': say('preview'),
  });
  private readonly column = new Column(this.scroller);
  private used = new UsedAnswers();
  /** Whether the user is scrolling this side. The other side follows, and must not answer back. */
  leads = false;
  private stale = true;
  private lastCost = 0;
  private readonly closing = new AbortController();

  constructor(
    private readonly noteId: string,
    private readonly view: EditorView,
  ) {
    const options = { passive: true, signal: this.closing.signal };
    for (const gesture of GESTURES) {
      this.scroller.addEventListener(
        gesture,
        () => (this.leads = true),
        options,
      );
      view.dom.addEventListener(gesture, () => (this.leads = false), options);
    }
    addEventListener('copy', () => this.column.drawSelected(), options);
    options.signal.onabort = onAnswers(() => {
      if (this.used.haveChanged()) this.draw();
    });
    this.column.element.dataset.empty = say('emptyPreview');
    this.scroller.onclick = event => this.tick(event);
    // A tick or an accepted result can be undone from here too.
    this.scroller.onkeydown = event =>
      !(/^[yz]$/i.test(event.key) && runScopeHandlers(view, event, 'editor'));
    document.body.append(this.scroller);
    this.draw();
  }

  /** A long note waits for a longer pause, so that drawing it never holds up the typing. */
  private readonly drawSoon = afterPause(
    () => 30 + 8 * Math.min(this.lastCost, 200),
    () => this.stale && this.scroller.isConnected && this.draw(),
  );

  edited() {
    this.stale = true;
    this.drawSoon();
  }

  remove() {
    this.closing.abort();
    this.column.close();
    this.scroller.remove();
  }

  lineAt(y: number) {
    if (this.column.lines.length === 0) return 0;
    const { line, lines, top, height } = this.extentOf(this.column.indexAt(y));
    return line + lines * Math.min(Math.max((y - top) / height, 0), 0.999);
  }

  /** Scrolls a line to a height in the window, and gives the element that holds it. */
  showLine(wanted: number, y = 0) {
    const starts = this.column.lines;
    if (starts.length === 0) return;
    const index = Math.max(
      0,
      lastPassing(starts.length, at => starts[at] <= wanted),
    );
    const { line, lines, top, height } = this.extentOf(index);
    const distance = top + (height * (wanted - line)) / lines - y;
    this.scroller.scrollTop =
      wanted > 0 ? this.scroller.scrollTop + distance : 0;
    return this.column.block(index);
  }

  /** Goes from a footnote's mark to its text, or back. False for any other anchor. */
  showFootnote(anchor: string) {
    const number = /^(?:footnote|mark):(\d+)$/.exec(anchor)?.[1];
    if (!number) return false;
    this.column.drawFootnote(Number(number));
    this.scroller
      .querySelector(`[id="${anchor}"]`)
      ?.scrollIntoView({ block: 'center' });
    return true;
  }

  followEditor() {
    const { scrollTop, scrollHeight, clientHeight } = this.view.scrollDOM;
    const atEnd = scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1;
    if (atEnd) this.scroller.scrollTop = this.scroller.scrollHeight;
    else this.showLine(this.editorLine());
  }

  leadEditor() {
    const { view } = this;
    const line = this.lineAt(0);
    const { top, height } = view.lineBlockAt(this.positionOf(line));
    const distance = view.documentTop + top + height * (line % 1);
    view.scrollDOM.scrollTop =
      line > 0 ? view.scrollDOM.scrollTop + distance : 0;
  }

  positionOf(line: number) {
    const { doc } = this.view.state;
    return doc.line(Math.min(Math.floor(line) + 1, doc.lines)).from;
  }

  editorLine() {
    const y = Math.max(0, -this.view.documentTop);
    const { from, top, height } = this.view.lineBlockAtHeight(y);
    return this.view.state.doc.lineAt(from).number - 1 + (y - top) / height;
  }

  private extentOf(index: number) {
    const { column } = this;
    const line = column.lines[index];
    const next = index + 1 < column.lines.length && column.block(index + 1);
    const { top, bottom } = column.block(index).getBoundingClientRect();
    const end = next ? next.getBoundingClientRect().top : bottom;
    const nextLine = next ? column.lines[index + 1] : this.view.state.doc.lines;
    return {
      line,
      top,
      lines: Math.max(1, nextLine - line),
      height: Math.max(1, end - top),
    };
  }

  private draw() {
    const start = performance.now();
    this.stale = false;
    this.used = new UsedAnswers();
    const body = this.view.state.doc.toString();
    const note = { id: this.noteId, format: 'markdown', body } as const;
    this.column.show(noteTree(note, this.used.neighbours));
    this.lastCost = performance.now() - start;
  }

  private tick(event: MouseEvent) {
    const box = closestTo(event, 'input[data-line]');
    if (!box) return;
    const index = this.column.indexOf(box);
    const number = this.column.lines[index] + Number(box.dataset.line) + 1;
    // Until the last edit is drawn, a box may name the wrong line.
    if (this.stale || !tickLine(this.view, this.view.state.doc.line(number))) {
      return event.preventDefault();
    }
    this.draw();
    this.column
      .block(index)
      .querySelector<HTMLElement>(`input[data-line="${box.dataset.line}"]`)
      ?.focus({ preventScroll: true });
  }
}
