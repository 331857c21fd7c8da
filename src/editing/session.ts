import { parseNote } from '../notes/parse';
import type { SurfaceHandle } from '../platform/ports/editorSurface';
import { markOpened, readNote } from '../store/notes';
import type { Note, StoreChange, WorkspaceStore } from '../store/types';
import { observable } from '../utils/observable';
import { alarm } from './alarm';
import { answersFrom } from './answers';
import { openChannel, type Envelope, type Handlers } from './channel';
import { HeldNote } from './heldNote';
import type {
  Command,
  HostCalls,
  PageCalls,
  Spot,
  ToolbarState,
} from './protocol';

export type Opening =
  | { status: 'closed' | 'loading' | 'missing' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; note: Note; readOnly: boolean };

export type SaveState = 'saved' | 'unsaved' | 'failed';

export interface SaveFailure {
  noteId: string;
  title: string;
  error: unknown;
}

/** What the page asks of the screens, rather than of the store. */
export type PageRequests = Pick<
  HostCalls,
  | 'shortcut'
  | 'leftTop'
  | 'follow'
  | 'followUrl'
  | 'followTag'
  | 'create'
  | 'showImage'
  | 'offerFiles'
>;

type PageSettings = Parameters<PageCalls['configure']>[0];

/** The note being left stays in view for this long, so that a quick switch does not flicker. */
const LINGER_MS = 250;

const NO_MARKS: ToolbarState = {
  active: [],
  href: null,
  canUndo: false,
  canRedo: false,
};

const ignore = () => {};

const isReadOnly = (note: Note) =>
  note.deletedAt !== null ||
  (note.format === 'rich' && parseNote(note).readOnly);

/** The host's side of the one warm editor page: which note it shows, and every note with typing still to save. */
export class EditorSession {
  readonly opening = observable<Opening>({ status: 'closed' });
  readonly saveState = observable<SaveState>('saved');
  /** Of the open note, or of one that was left. */
  readonly failure = observable<SaveFailure | null>(null);
  readonly marks = observable(NO_MARKS);
  readonly focused = observable(false);
  readonly scrolledAway = observable(false);
  /** The index of the heading being read, or -1. */
  readonly heading = observable(-1);
  readonly surface: { current: SurfaceHandle | null } = { current: null };
  readonly page = openChannel<HostCalls, PageCalls>(
    envelope => this.surface.current?.send(envelope),
    this.handlers(),
  );

  private readonly held = new Map<string, HeldNote>();
  private readonly unwatch = new Map<HeldNote, (() => void)[]>();
  private readonly servers = new Set<Partial<PageRequests>>();
  /** The note that is on the page, or will be as soon as there is a page, and how it was opened. */
  private shown: { held: HeldNote; format: string; readOnly: boolean } | null =
    null;
  private settings: PageSettings | null = null;
  private ready = false;
  private saveTitle: (() => void) | null = null;
  private arrival: { spot?: Spot; focus?: boolean } = {};
  /** Rises with each `open` and `close`, so that a slow one can tell that it was overtaken. */
  private turn = 0;
  private inbox = Promise.resolve();
  private readonly linger = alarm(LINGER_MS, () =>
    this.opening.set({ status: 'loading' }),
  );

  /** A phone may deliver several messages in one go: a reply must take effect before the change that follows it. */
  readonly receive = (envelope: Envelope): void => {
    this.inbox = this.inbox.then(() => this.page.receive(envelope));
  };

  readonly pageDied = (): void => {
    this.ready = false;
    this.shown?.held.leavePage();
    this.page.abandon();
    this.focused.set(false);
  };

  configure(settings: PageSettings): void {
    this.settings = settings;
    if (this.ready) this.page.tell('configure', settings);
  }

  /** Returns the function that withdraws them. */
  serve(requests: Partial<PageRequests>): () => void {
    this.servers.add(requests);
    return () => void this.servers.delete(requests);
  }

  async open(ws: WorkspaceStore, noteId: string, spot?: Spot): Promise<void> {
    const turn = ++this.turn;
    if (this.opening.get().status === 'open') this.linger.start();
    else this.opening.set({ status: 'loading' });
    const settle = (opening: Opening) => {
      if (turn !== this.turn) return;
      this.linger.stop();
      this.opening.set(opening);
    };

    try {
      await this.leave(noteId);
      const stored = await readNote(ws, noteId);
      if (turn !== this.turn) return;
      if (!stored) return settle({ status: 'missing' });
      const held = this.held.get(noteId) ?? this.hold(ws, stored);
      this.arrival = { spot };
      settle({ status: 'open', note: held.note, readOnly: this.show(held) });
      this.publish();
      markOpened(ws, noteId).catch(ignore);
    } catch (error) {
      settle({ status: 'failed', error });
    }
  }

  async close(): Promise<void> {
    this.turn++;
    this.linger.stop();
    this.opening.set({ status: 'closed' });
    await this.leave();
    await this.flush();
  }

  /** Saves all typing. A failure is not thrown, but shown in `failure`. */
  async flush(): Promise<void> {
    await Promise.all(Array.from(this.held.values(), held => held.save()));
  }

  /** The app may be about to end. The draft goes first, since it needs no parsing. */
  suspend(): Promise<void> {
    for (const held of this.held.values()) void held.keepDraft();
    this.saveTitle?.();
    return this.flush();
  }

  unsavedTexts = () =>
    [...this.held.values()].flatMap(held => held.unsavedText() ?? []);

  /** Call it before changing the open note's header, so that History treats that like typing. */
  touch(): void {
    this.shown?.held.touch();
  }

  focus(at?: 'start' | 'end'): void {
    this.surface.current?.focus();
    if (this.ready) this.page.tell('focus', { at });
    else this.arrival.focus = true;
  }

  /** Ends the word being composed, puts the keyboard away, and so saves. */
  async blur(why?: 'leaving'): Promise<void> {
    if (this.ready) await this.page.ask('blur', why).catch(ignore);
  }

  run(command: Command): void {
    const needsKeyboard = command !== 'undo' && command !== 'redo';
    if (needsKeyboard && !this.focused.get()) this.surface.current?.focus();
    this.page.tell('run', command);
  }

  /** The title is typed outside the page. While it is unsaved, the session is given what saves it. */
  setUnsavedTitle(save: (() => void) | null): void {
    this.saveTitle = save;
    this.publish();
  }

  /** Saves at once, and again when the page has ended the word being composed and sent all that it had. */
  private async leave(nextId?: string) {
    const held = this.shown?.held;
    if (!held) return;
    void held.save();
    await this.blur('leaving');
    if (held.note.id !== nextId) void held.close();
  }

  private hold(ws: WorkspaceStore, note: Note) {
    const held: HeldNote = new HeldNote(ws, note, () => this.noteChanged(held));
    this.held.set(note.id, held);
    this.unwatch.set(held, [
      ws.store.onFlush(() => held.save()),
      ws.store.subscribe(change => this.storeChanged(held, change)),
    ]);
    return held;
  }

  private release(held: HeldNote) {
    if (held === this.shown?.held || (held.unsaved && !held.gone)) return;
    if (this.held.get(held.note.id) !== held) return;
    this.held.delete(held.note.id);
    this.unwatch.get(held)?.forEach(stop => stop());
    this.unwatch.delete(held);
    void held.close();
  }

  /** Returns whether the note is shown read-only. */
  private show(held: HeldNote) {
    const left = this.shown?.held;
    const { id: noteId, format } = held.note;
    const readOnly = isReadOnly(held.note);
    left?.leavePage();
    this.shown = { held, format, readOnly };
    if (left !== held) {
      this.marks.set(NO_MARKS);
      this.scrolledAway.set(false);
      this.heading.set(-1);
    }
    let opened = Promise.resolve();
    if (this.ready) {
      const content = held.showOn(this.page);
      this.shown.format = content.format;
      opened = this.page
        .ask('open', { noteId, readOnly, ...content, ...this.arrival })
        .catch(ignore);
      this.arrival = {};
    }
    if (left) void opened.then(() => this.release(left));
    return readOnly;
  }

  private storeChanged(held: HeldNote, change: StoreChange) {
    const { workspaceId, subject, noteIds, typed, namesChanged } = change;
    if (workspaceId !== held.ws.id) return;
    const aboutNotes = subject === 'notes' || subject === 'folders';
    const own = aboutNotes && noteIds.includes(held.note.id);
    if (own && !typed) void held.reload();
    const others = aboutNotes && noteIds.length > Number(own);
    const stale = namesChanged || others || subject === 'attachments';
    if (stale && this.ready && held === this.shown?.held) {
      this.page.tell('refresh');
    }
  }

  private noteChanged(held: HeldNote) {
    this.release(held);
    this.publish();
    const { shown } = this;
    const now = this.opening.get();
    if (held !== shown?.held || now.status !== 'open') return;
    const { note } = held;
    if (held.gone) return this.opening.set({ status: 'missing' });
    if (note === now.note) return;
    const readOnly = isReadOnly(note);
    this.opening.set({ status: 'open', note, readOnly });
    if (note.format !== shown.format || readOnly !== shown.readOnly) {
      void this.leave(note.id).then(() => {
        if (this.shown === shown) this.show(held);
      });
    }
  }

  private publish() {
    const open = this.shown?.held;
    const unsaved = open?.unsaved || this.saveTitle !== null;
    this.saveState.set(
      open?.failure ? 'failed' : unsaved ? 'unsaved' : 'saved',
    );
    const failed = [open, ...this.held.values()].find(
      held => held?.failure && !held.gone,
    );
    this.failure.set(
      failed?.failure
        ? {
            noteId: failed.note.id,
            title: failed.note.title,
            ...failed.failure,
          }
        : null,
    );
  }

  private handlers(): Handlers<HostCalls> {
    const isShown = (noteId: string) => noteId === this.shown?.held.note.id;
    const pass = (request: keyof PageRequests) => (value: unknown) =>
      this.servers.forEach(server => server[request]?.(value as never));
    return {
      ...answersFrom(() => {
        if (!this.shown) throw new Error('No note is open.');
        return this.shown.held.ws;
      }),
      ready: () => {
        this.pageDied();
        this.ready = true;
        if (this.settings) this.page.tell('configure', this.settings);
        if (this.shown) this.show(this.shown.held);
      },
      changed: change => this.held.get(change.noteId)?.receive(change),
      toolbar: ({ noteId, ...marks }) => {
        if (isShown(noteId)) this.marks.set(marks);
      },
      focused: ({ noteId, focused }) => {
        this.focused.set(focused);
        if (!focused) void this.held.get(noteId)?.save();
      },
      scrolled: ({ noteId, away, heading }) => {
        if (!isShown(noteId)) return;
        this.scrolledAway.set(away);
        this.heading.set(heading);
      },
      shortcut: pass('shortcut'),
      leftTop: pass('leftTop'),
      follow: pass('follow'),
      followUrl: pass('followUrl'),
      followTag: pass('followTag'),
      create: pass('create'),
      showImage: pass('showImage'),
      offerFiles: pass('offerFiles'),
    };
  }
}
