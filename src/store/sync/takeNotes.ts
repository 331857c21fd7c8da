import type { Item } from '../../../contract/items';
import { nameKey } from '../../notes/names';
import { conflictPath, reconcile, type Version } from '../../sync/plan';
import { localDay } from '../calendar';
import { loadNotes } from '../noteRows';
import { LIST, list } from '../sql';
import type { Note, Transaction, WorkspaceStore } from '../types';
import {
  agreedBy,
  agreedVersion,
  settle,
  type Agreed,
  type Settled,
} from './agreed';
import { placeArrivals, versionOfNote, type Arrival } from './placeNotes';

/** The notes that the items are, and those that are at the items' paths. */
async function notesAround(tx: Transaction, ws: WorkspaceStore, all: Item[]) {
  const byItem = await agreedBy(
    tx,
    ws,
    'id',
    all.map(item => item.id),
  );
  const items = all.filter(item => item.etag !== byItem.get(item.id)?.etag);
  const own = new Set(items.flatMap(({ id }) => byItem.get(id)?.localId ?? []));
  const atPaths = await tx.all<{ id: string }>(
    `SELECT id FROM notes WHERE workspace = ? AND deleted_at IS NULL AND path_key IN ${LIST}`,
    [ws.key, list(items.map(item => nameKey(item.path)))],
  );
  const otherIds = atPaths.map(({ id }) => id).filter(id => !own.has(id));
  const byNote = await agreedBy(tx, ws, 'local_id', otherIds);
  const notes = await loadNotes(tx, ws, [...own, ...otherIds]);
  const noteWith = new Map(notes.map(note => [note.id, note]));
  const others = new Set(notes.filter(note => !own.has(note.id)));
  const unconfirmedAt = new Map(
    [...others]
      .filter(note => !byNote.get(note.id)?.etag)
      .map(note => [nameKey(note.path), note]),
  );

  const pairs = items.map(item => {
    const agreed = byItem.get(item.id);
    if (agreed) return { item, agreed, note: noteWith.get(agreed.localId!) };
    // The same file on both sides is one note, as when a workspace moves into the folder that it was imported from.
    const note = item.trashed
      ? undefined
      : unconfirmedAt.get(nameKey(item.path));
    const earlier = note && byNote.get(note.id);
    const isSame = note && [note.text, earlier?.content].includes(item.content);
    return isSame && others.delete(note)
      ? { item, agreed: earlier, note }
      : { item };
  });
  return { pairs, others, byNote };
}

/** After a void cursor the server may be behind what was agreed, so its text counts as unedited only if it is that. */
function baseFor(
  agreed: Agreed | undefined,
  note: Note | undefined,
  item: Item,
) {
  const base = agreed && agreedVersion(agreed, note?.text);
  if (base && agreed.etag) return base;
  const { path, content, trashed } = item;
  return content !== null && content === (base?.content ?? note?.text)
    ? { path, content, trashed }
    : null;
}

/** Takes notes from the feed. Doing so twice changes nothing. */
export async function takeNotes(
  tx: Transaction,
  ws: WorkspaceStore,
  items: Item[],
): Promise<void> {
  if (items.length === 0) return;
  const { pairs, others, byNote } = await notesAround(tx, ws, items);
  const arrivals: Arrival[] = [];
  const outcomes: (Omit<Settled, 'ours'> & { arrival?: Arrival })[] = [];

  for (const { item, agreed, note } of pairs) {
    const { id, kind, etag, title, createdAt, updatedAt, content } = item;
    const base = baseFor(agreed, note, item);
    const ours: Version | null = note
      ? versionOfNote(note)
      : base && { ...base, trashed: true };
    const told = content === null ? (base ?? ours) : { ...item, content };
    if (!told) continue;
    const theirs = { ...told, trashed: item.trashed };
    const { result, copy } = reconcile(base, ours ?? theirs, theirs);
    if (agreed && !note && result.trashed) {
      outcomes.push({ id, kind, etag, theirs });
      continue;
    }
    const arrival = {
      ...{ id, title, createdAt, updatedAt },
      before: note ?? null,
      version: result,
      entitled: !item.trashed && !result.trashed && result.path === item.path,
    };
    arrivals.push(arrival);
    outcomes.push({ id, kind, etag, theirs, arrival });
    if (!copy) continue;
    const day = localDay(Date.now());
    const path = conflictPath(result.path, theirs.path, day);
    arrivals.push({
      before: null,
      version: { ...theirs, path },
      entitled: false,
      createdAt,
      updatedAt,
    });
  }

  const bystanders = Array.from(others, before => ({
    before,
    version: versionOfNote(before),
    entitled: false,
  }));
  const noteOf = await placeArrivals(tx, ws, [...arrivals, ...bystanders]);

  const settled: Settled[] = outcomes.map(({ arrival, ...outcome }) => ({
    ...outcome,
    ours: arrival && versionOfNote(noteOf(arrival)),
  }));
  // One that gave way at its agreed path has moved on the server, which a later page tells. It was not renamed here.
  for (const bystander of bystanders) {
    const { before } = bystander;
    const agreed = byNote.get(before.id);
    const ours = versionOfNote(noteOf(bystander));
    if (!agreed?.etag || agreed.trashed || agreed.path !== before.path)
      continue;
    if (ours.path === before.path) continue;
    const theirs = { ...agreedVersion(agreed, before.text), path: ours.path };
    settled.push({ ...agreed, theirs, ours });
  }
  settle(tx, ws, settled);
}
