import { EXTENSIONS, formatOf, withoutNoteExtension } from '../notes/formats';
import { withTitle } from '../notes/header/edit';
import { cleanTitle, nameKey, safeName } from '../notes/names';
import { emptyText } from '../notes/parts';
import { fileNameOf, folderOf, resolvePath } from '../notes/paths';
import { addTag } from '../notes/tags';
import type { LinkTarget, NoteFormat } from '../notes/types';
import { Refusal } from '../utils/refusal';
import { recoverDraft } from './drafts';
import { folderPathOf } from './folderRows';
import {
  loadNotes,
  requireNote,
  SUMMARY,
  type SummaryRow,
  toSummary,
} from './noteRows';
import { placesIn } from './places';
import { candidatesFor, resolverOver } from './resolver';
import type { Note, NoteSummary, Transaction, WorkspaceStore } from './types';
import { rewriteOf, writeNotes } from './write';

interface NewNote {
  format: NoteFormat;
  /** One that is in use gets a number. */
  title: string;
  /** The whole file. */
  text?: string;
  tags?: readonly string[];
}

export const readNotes = (ws: WorkspaceStore, ids: readonly string[]) =>
  loadNotes(ws.store, ws, ids);

/** A note in the Trash is read too: see its `deletedAt`. */
export const readNote = async (
  ws: WorkspaceStore,
  id: string,
): Promise<Note | null> => (await readNotes(ws, [id]))[0] ?? null;

export async function findByTitle(
  ws: WorkspaceStore,
  title: string,
): Promise<NoteSummary | null> {
  const row = await ws.store.first<SummaryRow>(
    `SELECT ${SUMMARY} FROM notes n WHERE n.workspace = ? AND n.deleted_at IS NULL AND n.title_key = ?`,
    [ws.key, nameKey(title)],
  );
  return row && toSummary(row);
}

async function insertNote(
  tx: Transaction,
  ws: WorkspaceStore,
  { format, tags = [], ...wanted }: NewNote,
  folder: string,
  { keepName = false } = {},
): Promise<Note> {
  const places = placesIn(tx, ws);
  const asked = cleanTitle(wanted.title);
  const title = await places.takeTitle(asked);
  const name = keepName ? asked : title;
  const path = await places.takePathFor(folder, name, EXTENSIONS[format]);
  let text = withTitle(
    { format, text: wanted.text ?? emptyText(format) },
    name,
    fileNameOf(path),
  );
  for (const tag of tags) text = addTag({ format, text }, tag);
  const now = Date.now();
  const [note] = await writeNotes(tx, ws, [
    {
      before: null,
      path,
      title,
      format,
      text,
      createdAt: now,
      updatedAt: now,
      deletedAt: null,
    },
  ]);
  return note;
}

export function addNote(
  ws: WorkspaceStore,
  note: NewNote & { folderId?: string | null },
): Promise<Note> {
  return ws.store.transaction(async tx =>
    insertNote(tx, ws, note, await folderPathOf(tx, ws, note.folderId)),
  );
}

/** Where a note must be, and what it must be called, for the link to lead to it. */
export function placeFor({ kind, target }: LinkTarget, here: string) {
  const name = withoutNoteExtension(target);
  const fromRoot =
    kind === 'wiki' && name.includes('/') && !/^\.\.?\//.test(name);
  const folder = folderOf(resolvePath(fromRoot ? '' : here, name) ?? '');
  const isPath = name
    .split('/')
    .slice(0, -1)
    .every(
      part =>
        /^\.{0,2}$/.test(part) || safeName(part) === part.normalize('NFC'),
    );
  return isPath && fileNameOf(name)
    ? { folder, title: fileNameOf(name) }
    : { folder: here, title: name };
}

/** The note that a link leads to. A missing one is created, in the format of the note that links to it. */
export function followLink(
  ws: WorkspaceStore,
  fromId: string,
  link: LinkTarget,
): Promise<{ id: string; created: boolean }> {
  return ws.store.transaction(async tx => {
    const from = await requireNote(tx, ws, fromId);
    const resolve = async () =>
      resolverOver(await candidatesFor(tx, ws, [link]))(link, from.path);
    const found = await resolve();
    if (found) return { id: found.id, created: false };
    const { folder, title } = placeFor(link, folderOf(from.path));
    const format = formatOf(link.target) ?? from.format;
    const { id } = await insertNote(tx, ws, { format, title }, folder, {
      keepName: true,
    });
    if (!(await resolve()))
      throw new Refusal('store.refused.unreachable', { target: link.target });
    return { id, created: true };
  });
}

/**
 * Saves the open editor's typing and drops its draft. `typed` is given the note as it is stored at that moment, so
 * that an outside change cannot be overwritten unseen. Text that is unchanged writes nothing.
 */
export function saveNote(
  ws: WorkspaceStore,
  id: string,
  typed: (stored: Note) => string,
): Promise<Note> {
  return ws.store.transaction(async tx => {
    await recoverDraft(tx, ws, id);
    const stored = await requireNote(tx, ws, id);
    const text = typed(stored);
    tx.run('DELETE FROM drafts WHERE note = ?', [stored.key]);
    if (text === stored.text) return stored;
    const write = rewriteOf(stored, { text, updatedAt: Date.now() });
    return (await writeNotes(tx, ws, [write], { typed: true }))[0];
  });
}

/** Puts a note first among the recent ones. */
export function markOpened(ws: WorkspaceStore, id: string): Promise<void> {
  return ws.store.transaction(
    tx =>
      tx.run('UPDATE notes SET touched_at = ? WHERE id = ? AND workspace = ?', [
        Date.now(),
        id,
        ws.key,
      ]),
    { durable: false },
  );
}
