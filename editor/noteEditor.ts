import type {
  Command,
  Content,
  MediaLink,
  Splice,
  Spot,
  ToolbarState,
} from '../src/editing/protocol';
import type { Span } from '../src/notes/types';
import { host } from './host';

export type Body = Content['body'];

export const UNDO_STEPS = 500;

/** How far into the window the line being read is taken to be, in pixels. */
export const READING_LINE = 48;

/** How much of a line is looked at on each side of a place: more than the longest link. */
export const REACH = 2100;

/** The line around the cursor, where each character counts as one position. */
export interface Caret {
  at: number;
  before: string;
  after: string;
}

/**
 * A note that the page holds, with its undo steps, whether or not it is on show.
 * Completion, dictation and the assistant work on this, so they are the same in all three formats.
 * Positions are the editor's own.
 */
export abstract class NoteEditor {
  number = 0;
  readOnly = false;
  wasFocused = false;
  /** Still on show, but only until the next note has loaded. */
  leaving = false;
  /** Ranges that follow the edits. Text typed at either end stays outside. */
  readonly tracked = new Map<object, Span>();
  private readonly reported = new Map<string, string>();

  constructor(
    readonly id: string,
    readonly format: Content['format'],
  ) {}

  abstract show(): void;
  abstract hide(): void;
  /** Takes up a change of the appearance or of `readOnly`. */
  abstract configure(): void;
  abstract body(): Body;
  /** One undo step, which the host is not told about. */
  abstract replace(body: Body): void;
  abstract toolbar(): ToolbarState;
  abstract focus(): void;
  abstract placeCursor(at: 'start' | 'end'): void;
  abstract revealCursor(): void;
  abstract run(command: Command): void;
  abstract setWebLink(href: string | null): void;
  abstract jump(spot: Spot): void;
  abstract insertMedia(links: MediaLink[]): void;

  abstract selection(): Span;
  abstract whole(): Span;
  /** Null in code, and while text is selected. */
  abstract caret(): Caret | null;
  abstract boxAt(at: number): Pick<DOMRect, 'left' | 'top' | 'bottom'> | null;
  /** One character for each position inside a line. */
  abstract textIn(span: Span): string;
  /** Puts literal text in place of a range, as its own undo step or as part of the last. Gives the text's range. */
  abstract type(
    span: Span,
    text: string,
    how: { joined?: boolean; moveCursor: boolean },
  ): Span;
  /** Takes text out as if it had never been written: no undo brings it back. */
  abstract erase(span: Span): void;

  /** A range as the assistant reads and writes it: with its formatting, as Markdown. */
  abstract sourceIn(span: Span): string;
  abstract writeSource(span: Span, source: string): void;
  abstract writeSourceAfter(span: Span, source: string): void;
  /** The end of as much of a range as has a source of at most `limit` characters. */
  abstract cutAt(span: Span, limit: number): number;

  cursorIsAtStart() {
    const { to } = this.selection();
    return to < 10 && !this.textIn({ from: 0, to });
  }

  /** Makes the next reports go out even if they are the same as the last. */
  forgetReports() {
    this.reported.clear();
  }

  reportToolbar() {
    const state = this.toolbar();
    if (this.isNews('toolbar', state)) {
      host.tell('toolbar', { noteId: this.id, ...state });
    }
  }

  protected reportScroll(scroller: Element, heading: number) {
    // The host folds its title away, which makes room. A note that would then fit must not flicker.
    const spare = scroller.scrollHeight - scroller.clientHeight;
    const wasAway = this.reported.get('away') === 'true';
    const away = wasAway
      ? scroller.scrollTop > 0
      : scroller.scrollTop > 24 && spare > 240;
    const turned = this.isNews('away', away);
    if (this.isNews('heading', heading) || turned) {
      host.tell('scrolled', { noteId: this.id, away, heading });
    }
  }

  protected reportChange(splices: Splice[]) {
    host.tell('changed', { noteId: this.id, number: ++this.number, splices });
  }

  protected moveTracked(map: (at: number, side: -1 | 1) => number) {
    for (const span of this.tracked.values()) {
      span.to = map(span.to, -1);
      span.from = Math.min(map(span.from, 1), span.to);
    }
  }

  private isNews(subject: string, state: unknown) {
    const json = JSON.stringify(state);
    const news = this.reported.get(subject) !== json;
    this.reported.set(subject, json);
    return news;
  }
}
