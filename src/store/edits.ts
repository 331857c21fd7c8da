import { mergeText } from '../editing/merge';
import { checkNoteSize } from '../notes/encoding';
import { withoutNoteExtension } from '../notes/formats';
import { removeProperty, setProperty, withTitle } from '../notes/header/edit';
import { cleanTitle, noteFileName, noteTitle } from '../notes/names';
import { parseNote } from '../notes/parse';
import { fileNameOf, folderOf, joinPath } from '../notes/paths';
import type { NoteFormat } from '../notes/types';
import { Refusal } from '../utils/refusal';
import { folderPathOf } from './folderRows';
import { loadNotes, requireNote } from './noteRows';
import { extensionFor, placeAgain } from './placing';
import { type RelinkOptions, withLinksKept } from './relink';
import { keepSnapshots, readSnapshot } from './snapshots';
import { inSteps } from './sql';
import type { Note, Transaction, Undoable, WorkspaceStore } from './types';
import { type NoteWrite, rewriteOf, writeNotes } from './write';

export interface NoteEdit {
  /** The whole file. */
  text?: string;
  /** One that is in use gets a number. */
  title?: string;
  /** A folder's path, or '' for none. A missing folder is made. */
  folder?: string;
  /** Of `text`, where the note was converted. */
  format?: NoteFormat;
}

interface EditOptions {
  /** Keeps each changed note's text in its history first. A note whose links are rewritten always does. */
  snapshot?: boolean;
  /** False leaves links to a renamed note as they are. */
  rewriteLinks?: boolean;
  /** For a change that should not bring a note to the top of the list. */
  keepTime?: boolean;
}

export interface Edited extends Undoable {
  /** Those of the given notes that changed, as they are now. */
  notes: Note[];
}

interface Change {
  before: Note;
  after: Note;
}

/** The share of a change's time that goes to reading the notes and making their new texts. */
const PLANNING = 0.3;

function writeFor(note: Note, edit: NoteEdit, keepTime: boolean): NoteWrite[] {
  const { format = note.format, folder = folderOf(note.path) } = edit;
  const title =
    edit.title === undefined || edit.title === note.title
      ? note.title
      : cleanTitle(edit.title);
  const extension = extensionFor(note, format);
  let text = edit.text ?? note.text;
  let fileName = withoutNoteExtension(fileNameOf(note.path)) + extension;
  if (title !== note.title) {
    fileName = noteFileName(title, extension);
    text = withTitle({ format, text }, title, fileName, note.title);
  }
  const path = joinPath(folder, fileName);
  const reworded = text !== note.text || title !== note.title;
  if (!reworded && path === note.path) return [];
  checkNoteSize(text);
  const updatedAt = reworded && !keepTime ? Date.now() : note.updatedAt;
  return [rewriteOf(note, { title, path, format, text, updatedAt })];
}

/** Writes notes that exist already. A write that has `keepOld` set first puts the earlier text in the note's history. */
const rewrite = (
  tx: Transaction,
  ws: WorkspaceStore,
  writes: readonly (NoteWrite & { keepOld?: boolean })[],
): Promise<Change[]> =>
  inSteps(
    tx,
    writes,
    async batch => {
      // The database writes the last step's notes while these are parsed.
      const written = tx.batch([]);
      const parsed = batch.map(write => ({
        ...write,
        parsed: write.parsed ?? parseNote(write),
      }));
      await written;
      await keepSnapshots(
        tx,
        ws,
        batch.flatMap(({ before, keepOld }) => (keepOld ? before! : [])),
      );
      const notes = await writeNotes(tx, ws, parsed);
      return notes.map((after, n) => ({ before: batch[n].before!, after }));
    },
    { from: PLANNING },
  );

/** Places the notes, keeps their links working and writes them. */
export async function applyWrites(
  tx: Transaction,
  ws: WorkspaceStore,
  wanted: readonly NoteWrite[],
  { snapshot = false, ...options }: RelinkOptions & { snapshot?: boolean },
): Promise<Change[]> {
  const planned = await withLinksKept(
    tx,
    ws,
    await placeAgain(tx, ws, wanted),
    options,
  );
  const rewords = ({ before, text, format }: NoteWrite) =>
    text !== before?.text || format !== before.format;
  return rewrite(
    tx,
    ws,
    planned.map(({ write, relinked }) => ({
      ...write,
      keepOld: relinked || (snapshot && rewords(write)),
    })),
  );
}

/** The text with one change taken back, and whatever was typed since then kept. */
function textWithout({ before, after }: Change, now: Note): string {
  if (now.text === after.text && now.format === after.format)
    return before.text;
  const text = mergeText(after.text, now.text, before.text);
  const formats = new Set([before.format, after.format, now.format]);
  if (formats.size > 1 || parseNote({ format: now.format, text }).readOnly) {
    throw new Refusal('store.refused.changedSince');
  }
  return text;
}

function takenBack(change: Change, now: Note): NoteWrite {
  const { before, after } = change;
  const { path, title } =
    now.path === after.path && now.title === after.title ? before : now;
  return rewriteOf(now, {
    text: textWithout(change, now),
    format: before.format,
    title,
    path: withoutNoteExtension(path) + extensionFor(before, before.format),
    updatedAt: now.revision === after.revision ? before.updatedAt : Date.now(),
  });
}

/** Reads the notes, and gives the writes that `plan` makes for them. Among several notes, a refusal names its own. */
export const planWrites = (
  tx: Transaction,
  ws: WorkspaceStore,
  ids: readonly string[],
  plan: (note: Note) => NoteWrite | NoteWrite[],
) =>
  inSteps(
    tx,
    [...new Set(ids)],
    async batch =>
      (await loadNotes(tx, ws, batch)).flatMap(note => {
        try {
          return plan(note);
        } catch (error) {
          if (error instanceof Refusal && ids.length > 1)
            error.values.inNote = note.title;
          throw error;
        }
      }),
    { to: PLANNING },
  );

async function revert(ws: WorkspaceStore, changes: readonly Change[]) {
  await ws.store.flush();
  await ws.store.transaction(async tx => {
    const changeOf = new Map(changes.map(change => [change.after.id, change]));
    const writes = await planWrites(tx, ws, [...changeOf.keys()], now =>
      takenBack(changeOf.get(now.id)!, now),
    );
    await rewrite(tx, ws, await placeAgain(tx, ws, writes));
  });
}

/** Changes notes, all or none, after saving what is typed in the editor. Notes in the Trash are left out. */
export async function editNotes(
  ws: WorkspaceStore,
  ids: readonly string[],
  edit: (note: Note) => string | NoteEdit,
  { keepTime = false, ...options }: EditOptions = {},
): Promise<Edited> {
  await ws.store.flush();
  return ws.store.transaction(async tx => {
    const writes = await planWrites(tx, ws, ids, note => {
      if (note.deletedAt !== null) return [];
      const edited = edit(note);
      return writeFor(
        note,
        typeof edited === 'string' ? { text: edited } : edited,
        keepTime,
      );
    });
    const changes = await applyWrites(tx, ws, writes, options);
    return {
      notes: changes.slice(0, writes.length).map(({ after }) => after),
      undo: () => revert(ws, changes),
    };
  });
}

export async function renameNote(
  ws: WorkspaceStore,
  id: string,
  title: string,
  options: Pick<EditOptions, 'rewriteLinks'> = {},
): Promise<Undoable & { note: Note }> {
  const { notes, undo } = await editNotes(ws, [id], () => ({ title }), options);
  return { note: notes[0] ?? (await requireNote(ws.store, ws, id)), undo };
}

export async function moveNotes(
  ws: WorkspaceStore,
  ids: readonly string[],
  folderId: string | null,
): Promise<Edited> {
  const folder = await folderPathOf(ws.store, ws, folderId);
  return editNotes(ws, ids, note =>
    note.folderId === folderId ? {} : { folder },
  );
}

export const setFavorite = (
  ws: WorkspaceStore,
  ids: readonly string[],
  favorite: boolean,
) =>
  editNotes(
    ws,
    ids,
    note => {
      if (note.favorite === favorite) return note.text;
      return favorite
        ? setProperty(note, 'favorite', true)
        : removeProperty(note, 'favorite');
    },
    { keepTime: true },
  );

/** An earlier text of a note, with the header that its renames since then would have left. */
function titledAs(now: Note, then: Note): string {
  const { headerTitle, warning, readOnly } = parseNote(then);
  const oldTitle = noteTitle(then.path, headerTitle);
  if (warning || readOnly || oldTitle === now.title) return then.text;
  // `now.title` may end in a namesake's number, which no file holds.
  const title = noteTitle(now.path, parseNote(now).headerTitle);
  return withTitle(then, title, fileNameOf(now.path), oldTitle);
}

/** Brings back a snapshot's text and format, after keeping the current text as a snapshot. */
export async function restoreSnapshot(
  ws: WorkspaceStore,
  snapshotId: string,
): Promise<Edited> {
  const snapshot = await readSnapshot(ws, snapshotId);
  if (!snapshot) throw new Refusal('store.refused.snapshotGone');
  const { noteId, format } = snapshot;
  const now = await requireNote(ws.store, ws, noteId);
  // Its relative links start from where the note was then.
  const then = { ...now, format, text: snapshot.text, path: snapshot.path };
  const [{ write }] = await withLinksKept(
    ws.store,
    ws,
    [rewriteOf(then, { path: now.path })],
    { leaveUnresolved: true },
  );
  return editNotes(
    ws,
    [noteId],
    note => ({ format, text: titledAs(note, { ...then, text: write.text }) }),
    { snapshot: true },
  );
}
