import type { EditorView } from '@codemirror/view';
import { lastPassing } from '../../src/utils/lastPassing';
import { afterPause, childAt, closestTo, make } from '../dom';
import { tickLine } from '../markdown/widgets';
import { say } from '../settings';
import { Rendered } from './rendered';

const GESTURES = ['pointerenter', 'pointerdown', 'wheel', 'keydown'];

/** The rendered note, beside its editor or in its place. Lines count from 0, and may have a fraction. */
export class Preview {
  private readonly rendered = new Rendered('column');
  readonly scroller = make(
    'div',
    {
      class: 'preview scroller',
      role: 'region',
      tabindex: '0',
      'aria-label': say('preview'),
    },
    this.rendered,
  );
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
    this.rendered.dataset.empty = say('emptyPreview');
    this.scroller.onclick = event => this.tick(event);
    document.body.append(this.scroller);
    this.draw();
  }

  /** A long note waits for a longer pause, so that drawing it never holds up the typing. */
  private readonly drawSoon = afterPause(
    () => 30 + 8 * Math.min(this.lastCost, 200),
    () => this.scroller.isConnected && this.draw(),
  );

  edited() {
    this.stale = true;
    this.drawSoon();
  }

  remove() {
    this.closing.abort();
    this.scroller.remove();
  }

  lineAt(y: number) {
    if (this.rendered.blocks.length === 0) return 0;
    const { line, lines, top, height } = this.extentOf(
      childAt(this.rendered, y),
    );
    return line + lines * Math.min(Math.max((y - top) / height, 0), 0.999);
  }

  /** Scrolls a line to a height in the window, and gives the element that holds it. */
  showLine(wanted: number, y = 0) {
    const { blocks, children } = this.rendered;
    if (blocks.length === 0) return;
    const index = Math.max(
      0,
      lastPassing(blocks.length, at => blocks[at].line <= wanted),
    );
    const { line, lines, top, height } = this.extentOf(index);
    const distance = top + (height * (wanted - line)) / lines - y;
    this.scroller.scrollTop =
      wanted > 0 ? this.scroller.scrollTop + distance : 0;
    return children[index];
  }

  followEditor(line = this.editorLine()) {
    const { scrollTop, scrollHeight, clientHeight } = this.view.scrollDOM;
    const atEnd = scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1;
    if (atEnd) this.scroller.scrollTop = this.scroller.scrollHeight;
    else this.showLine(line);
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
    const { blocks, children } = this.rendered;
    const { line } = blocks[index];
    const { top, bottom } = children[index].getBoundingClientRect();
    const end = children.item(index + 1)?.getBoundingClientRect().top ?? bottom;
    const nextLine = blocks.at(index + 1)?.line ?? this.view.state.doc.lines;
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
    this.rendered.show(this.noteId, this.view.state.doc.toString());
    this.lastCost = performance.now() - start;
  }

  private tick(event: MouseEvent) {
    const box = closestTo(event, 'input[data-line]');
    if (!box) return;
    const { blocks, children } = this.rendered;
    const index = [...children].findIndex(child => child.contains(box));
    const number = blocks[index].line + Number(box.dataset.line) + 1;
    // Until the last edit is drawn, a box may name the wrong line.
    if (this.stale || !tickLine(this.view, this.view.state.doc.line(number))) {
      event.preventDefault();
    }
    this.draw();
    children
      .item(index)
      ?.querySelector<HTMLElement>(`input[data-line="${box.dataset.line}"]`)
      ?.focus({ preventScroll: true });
  }
}
