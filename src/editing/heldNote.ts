import { emptyText } from '../notes/parts';
import { putDraft, putDraftSplices } from '../store/drafts';
import { addNote, readNote, saveNote } from '../store/notes';
import { takeSnapshot } from '../store/snapshots';
import type { Note, WorkspaceStore } from '../store/types';
import { alarm } from './alarm';
import { BodyCopy } from './bodyCopy';
import type { Channel } from './channel';
import { contentOf, mergeContent, sameContent, withContent } from './content';
import type { Change, Content, PageCalls } from './protocol';

export const IDLE_MS = 1000;
/** Short of two seconds by the time that writing a draft may take. */
const DRAFT_MS = 1700;
const RETRY_MS = 3000;
const SNAPSHOT_MS = 10 * 60_000;
const OFFER_AGAIN_MS = 200;

const ignore = () => {};

export interface UnsavedText extends Pick<Note, 'format' | 'text'> {
  workspace: Pick<WorkspaceStore, 'id' | 'key'>;
  noteId: string;
}

/**
 * A note that the editor shows, or has left with typing still to save. It keeps the host's copy of the body in step
 * with the page on one side and the store on the other. No write waits on the page.
 */
export class HeldNote {
  readonly ws: WorkspaceStore;
  /** As the store last had it. */
  note: Note;
  /** The note has been removed from the store. */
  gone = false;
  failure: { error: unknown } | null = null;

  private readonly onChange: () => void;
  private page: Channel<PageCalls> | null = null;
  private copy: BodyCopy;
  /** What both the copy and the stored body have grown from. */
  private base: Content;
  /** A file whose body is `base`, if one is known. While the store holds it, there is nothing to merge. */
  private baseText: string | null;
  private number = 0;
  private savedNumber = 0;
  /** What `base` becomes when the save under way succeeds. */
  private saving: { base: Content } | null = null;
  private asking: 'read' | 'replace' | null = null;
  private changedSinceOpening = false;
  /** The text from before the first change, until History has it. */
  private earlierText: string | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  private readonly idle = alarm(IDLE_MS, () => this.save());
  private readonly retry = alarm(RETRY_MS, () => this.save());
  private readonly drafting = alarm(DRAFT_MS, () => this.keepDraft());
  private readonly snapshots = alarm(SNAPSHOT_MS, () => this.snapshot());
  private readonly offering = alarm(OFFER_AGAIN_MS, () => this.catchUp());

  constructor(ws: WorkspaceStore, note: Note, onChange: () => void) {
    this.ws = ws;
    this.note = note;
    this.onChange = onChange;
    this.base = contentOf(note);
    this.baseText = note.text;
    this.copy = new BodyCopy(this.base);
  }

  get unsaved(): boolean {
    return this.number !== this.savedNumber;
  }

  unsavedText(): UnsavedText | null {
    if (!this.unsaved || this.gone) return null;
    const { id, key } = this.ws;
    const { id: noteId, format } = this.note;
    return { workspace: { id, key }, noteId, format, text: this.text() };
  }

  /** The file as it would be saved now. */
  private text(): string {
    return this.unsaved
      ? this.textOver(this.note, this.base, this.copy.read())
      : this.note.text;
  }

  /** Gives what the page is to open, and keeps that page up to date from then on. */
  showOn(page: Channel<PageCalls>): Content & { number: number } {
    this.leavePage();
    this.catchUp();
    this.page = page;
    return { ...this.copy.read(), number: this.number };
  }

  leavePage(): void {
    this.page = null;
    this.asking = null;
  }

  receive({ number, splices }: Change): void {
    if (number <= this.number || this.asking === 'read') return;
    if (number > this.number + 1) return this.readWhole();
    for (const splice of splices) this.copy.apply(splice);
    this.typed(number);
  }

  /** The user is about to change the note through its header. */
  touch(): void {
    this.beginChanging();
    this.inTurn(() => this.keepEarlierText()).catch(ignore);
  }

  /** After typing, History gets the earlier text with the save, so that nothing stands in the way of a draft. */
  private beginChanging() {
    this.snapshots.start();
    if (this.changedSinceOpening) return;
    this.changedSinceOpening = true;
    if (this.note.text === emptyText(this.note.format)) return;
    this.earlierText ??= this.note.text;
  }

  /** Never fails: a failure is kept in `failure`, and tried again. */
  save(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.unsaved || this.gone) return;
      for (const timer of [this.idle, this.retry, this.drafting]) timer.stop();
      try {
        await this.keepEarlierText().catch(ignore);
        await this.write();
        this.failure = null;
      } catch (error) {
        this.failure = { error };
        this.retry.start();
        void this.keepDraft();
      }
      this.saving = null;
      this.catchUp();
      this.onChange();
    });
  }

  /** Stores the text unparsed, for the next launch to find. If that fails so will the save, which says so. */
  keepDraft(): Promise<void> {
    return this.inTurn(async () => {
      if (!this.unsaved) return;
      const splices =
        this.note.text === this.baseText && this.copy.since(this.base);
      if (splices && (await putDraftSplices(this.ws, this.note, splices)))
        return;
      await putDraft(this.ws, this.note.id, this.text());
    }).catch(() => (this.failure ? undefined : this.save()));
  }

  /** Something else has written the note. */
  reload(): Promise<void> {
    return this.inTurn(async () => {
      const note = await readNote(this.ws, this.note.id);
      if (!note && !this.gone) await this.rescue().catch(ignore);
      this.gone = !note;
      this.note = note ?? this.note;
      this.catchUp();
      this.onChange();
    }).catch(ignore);
  }

  /** The user has left the note. */
  close(): Promise<void> {
    this.snapshots.stop();
    this.changedSinceOpening = false;
    return this.save();
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.queue.then(work);
    this.queue = done.catch(ignore);
    return done;
  }

  private typed(number: number) {
    const wasSaved = !this.unsaved;
    this.number = number;
    this.beginChanging();
    this.idle.restart();
    this.drafting.start();
    if (wasSaved) this.onChange();
  }

  private textOver(stored: Note, base: Content, typed: Content) {
    const untouched = base === this.base && stored.text === this.baseText;
    return withContent(
      stored,
      untouched ? typed : mergeContent(base, typed, contentOf(stored)),
    );
  }

  private async write() {
    const { base, number } = this;
    const typed = this.copy.read();
    const saving = (this.saving = { base: typed });
    let alone = false;
    this.note = await saveNote(this.ws, this.note.id, stored => {
      alone = stored.text === this.baseText;
      return this.textOver(stored, base, typed);
    });
    this.savedNumber = number;
    this.base = saving.base;
    this.baseText = alone && saving.base === typed ? this.note.text : null;
  }

  /** A note that is removed under the user's fingers comes back as a new one. */
  private async rescue() {
    const { format, title, deletedAt } = this.note;
    if (!this.unsaved || deletedAt !== null) return;
    await addNote(this.ws, { format, title, text: this.text() });
  }

  private async keepEarlierText() {
    if (this.earlierText === null) return;
    await takeSnapshot(this.ws, this.note.id, {
      text: this.earlierText,
      unlessWithin: SNAPSHOT_MS,
    });
    this.earlierText = null;
  }

  private async snapshot() {
    await this.save();
    await takeSnapshot(this.ws, this.note.id).catch(ignore);
  }

  private readWhole() {
    if (!this.page) return;
    this.asking = 'read';
    this.page.ask('read', { noteId: this.note.id }).then(whole => {
      this.asking = null;
      if (!whole) return;
      const { format } = this.base;
      this.copy = new BodyCopy({ format, body: whole.body } as Content);
      this.typed(whole.number);
    }, ignore);
  }

  /** Brings an outside change into the copy, once the page has taken it. A change of format waits for `showOn`. */
  private catchUp() {
    const { page, number } = this;
    const { id: noteId, text, format } = this.note;
    if (text === this.baseText || this.saving || this.asking) return;
    if (page && format !== this.base.format) return;

    const stored = contentOf(this.note);
    const typed = this.copy.read();
    const merged = mergeContent(this.base, typed, stored);
    const wasUnsaved = this.unsaved;
    const adopt = () => {
      const savedMeanwhile = wasUnsaved && this.savedNumber === number;
      this.copy = new BodyCopy(merged);
      this.base = savedMeanwhile ? merged : stored;
      this.baseText = savedMeanwhile ? null : text;
      if (this.saving) this.saving.base = merged;
    };
    if (!page || sameContent(merged, typed)) return adopt();

    this.asking = 'replace';
    page.ask('replace', { noteId, number, body: merged.body }).then(taken => {
      if (this.asking === 'replace') this.asking = null;
      if (!taken) return this.offering.start();
      adopt();
      this.catchUp();
    }, ignore);
  }
}
