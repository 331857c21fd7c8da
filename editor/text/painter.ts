import { StateEffect, type EditorState, type Range } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  ViewPlugin,
  type DecorationSet,
  type ViewUpdate,
  type WidgetType,
} from '@codemirror/view';
import type { Span } from '../../src/notes/types';
import { onAnswers } from '../links/lookups';
import { isRevealed } from './revealed';
import { blockTypedIn, type BlockAt } from './typedBlock';

const hidden = Decoration.replace({});

/** Collects the decorations of some whole lines. */
export class Painter {
  readonly ranges: Range<Decoration>[] = [];

  constructor(
    readonly noteId: string,
    readonly state: EditorState,
    private readonly area: Span,
  ) {}

  text = ({ from, to }: Span) => this.state.sliceDoc(from, to);

  shows = (span: Span) => isRevealed(this.state, span);

  /** Whether a cursor stands in a range, not counting its end. */
  holdsCursor = (span: Span) =>
    this.shows(span) &&
    this.state.selection.ranges.some(
      ({ empty, head }) => empty && head >= span.from && head < span.to,
    );

  /** With the element that the preview would use, a range looks as it does there. */
  wrap(
    { from, to }: Span,
    tagName: string,
    attributes?: Record<string, string>,
  ) {
    if (from >= to) return;
    this.ranges.push(Decoration.mark({ tagName, attributes }).range(from, to));
  }

  style(span: Span, name: string) {
    this.wrap(span, 'span', { class: name });
  }

  /** Only part of one line can be hidden from here. */
  hide({ from, to }: Span, widget?: WidgetType) {
    if (from >= to || to > this.state.doc.lineAt(from).to) return;
    const decoration = widget ? Decoration.replace({ widget }) : hidden;
    this.ranges.push(decoration.range(from, to));
  }

  /** Syntax: dimmed while the cursor is on the lines of `owner`, and else hidden. */
  markup(span: Span, owner: Span = span) {
    if (this.shows(owner)) this.style(span, 'markup');
    else this.hide(span);
  }

  attach(at: number, widget: WidgetType) {
    this.ranges.push(Decoration.widget({ widget, side: 1 }).range(at));
  }

  /** The lines of a range that are being painted. */
  *linesOf({ from, to }: Span) {
    const { area } = this;
    for (let at = Math.max(from, area.from); at <= Math.min(to, area.to);) {
      const line = this.state.doc.lineAt(at);
      yield line;
      at = line.to + 1;
    }
  }

  styleLines(span: Span, attributes: Record<string, string>) {
    const decoration = Decoration.line({ attributes });
    for (const line of this.linesOf(span)) {
      this.ranges.push(decoration.range(line.from));
    }
  }

  styleLine(at: number, attributes: Record<string, string>) {
    this.styleLines({ from: at, to: at }, attributes);
  }

  /** Lines that together look like one rounded box. */
  box(span: Span, attributes: Record<string, string>) {
    this.styleLines(span, attributes);
    this.styleLine(span.from, { class: 'box-top' });
    this.styleLine(span.to, { class: 'box-bottom' });
  }
}

/** A click past the end of a line means after the marks that are hidden there, not inside the link or the bold words. */
function passHiddenEnd(view: EditorView, decorations: DecorationSet) {
  const { head, empty } = view.state.selection.main;
  const { to: anchor } = view.state.doc.lineAt(head);
  if (!empty || head === anchor) return;
  let reached = head;
  for (
    const mark = decorations.iter(head);
    mark.value && mark.from <= reached;
    mark.next()
  ) {
    if (mark.value === hidden) reached = Math.max(reached, mark.to);
  }
  if (reached === anchor) view.dispatch({ selection: { anchor } });
}

const answered = StateEffect.define<null>();

/** Decorates only what is in view, and after a key only its block, so that a key costs the same in a note of any length. */
export function painting(
  noteId: string,
  paint: (painter: Painter, visible: readonly Span[]) => void,
  blockAt: BlockAt,
) {
  function paintIn({ state }: EditorView, area: Span, visible = [area]) {
    const painter = new Painter(noteId, state, area);
    painter.styleLines(area, { dir: 'auto' });
    paint(painter, visible);
    return painter.ranges;
  }
  const decorate = (view: EditorView) =>
    Decoration.set(paintIn(view, view.viewport, [...view.visibleRanges]), true);
  const plugin = ViewPlugin.fromClass(
    class {
      decorations: DecorationSet;
      destroy: () => void;

      constructor(view: EditorView) {
        this.decorations = decorate(view);
        this.destroy = onAnswers(() =>
          view.dispatch({ effects: answered.of(null) }),
        );
      }

      update({ view, transactions, changes, viewportMoved }: ViewUpdate) {
        const block =
          transactions.length === 1 &&
          !viewportMoved &&
          blockTypedIn(transactions[0], blockAt);
        const holds = ({ from, to }: Span) =>
          block && from <= block.from && block.to <= to;
        if (block && view.visibleRanges.some(holds)) {
          this.decorations = this.decorations.map(changes).update({
            filterFrom: block.from,
            filterTo: block.to,
            filter: () => false,
            add: paintIn(view, block),
            sort: true,
          });
        } else if (transactions.length || viewportMoved) {
          this.decorations = decorate(view);
        }
      }
    },
    { decorations: ({ decorations }) => decorations },
  );
  const settle = (view: EditorView) =>
    passHiddenEnd(view, view.plugin(plugin)!.decorations);
  return [
    plugin,
    EditorView.domEventObservers({ click: (_, view) => settle(view) }),
    EditorView.updateListener.of(({ view, transactions }) => {
      if (transactions.some(change => change.isUserEvent('select')))
        settle(view);
    }),
  ];
}
