import { withoutNoteExtension } from '../../notes/formats';
import { nameKey } from '../../notes/names';
import { extensionOf, fileNameOf, folderOf } from '../../notes/paths';
import { sameVersion, type Version } from '../../sync/plan';
import { placesIn } from '../places';
import { keepSnapshots } from '../snapshots';
import { LIST, list } from '../sql';
import { writeForFile } from '../takeFiles';
import type { Note, Transaction, WorkspaceStore } from '../types';
import { writeNotes, type NoteWrite } from '../write';

export const versionOfNote = ({ id, path, text, deletedAt }: Note) => ({
  id,
  path,
  content: text,
  trashed: deletedAt !== null,
});

/** A note as sync wants it to be. */
export interface Arrival {
  before: Note | null;
  version: Version;
  /** The server has it at that path, so whichever note is there gives way. */
  entitled: boolean;
  /** The server's word on it, where its text is from there. */
  id?: string;
  title?: string | null;
  createdAt?: number;
  updatedAt?: number;
}

const isNumbered = (title: string | null | undefined, plain: string) =>
  title?.startsWith(plain) && /^(?: \(\d+\))*$/.test(title.slice(plain.length));

function writeFor({ before, version, ...told }: Arrival): NoteWrite {
  const { path, content: text, trashed } = version;
  const fresh = writeForFile({ path, text, modifiedAt: told.createdAt });
  const title = before?.path === path ? before.title : told.title;
  const createdAt =
    // A file that the server took in has one time, and its name or header may know better.
    told.createdAt === told.updatedAt ? fresh.createdAt : told.createdAt!;
  return {
    ...fresh,
    before,
    id: before?.id ?? told.id,
    title: isNumbered(title, fresh.title) ? title! : fresh.title,
    createdAt,
    updatedAt:
      before?.text === text ? before.updatedAt : (told.updatedAt ?? Date.now()),
    deletedAt: trashed ? (before?.deletedAt ?? Date.now()) : null,
  };
}

/**
 * Writes the arrivals that differ from what is stored, and gives each one's note. A text is never changed to suit a
 * name, and one that is replaced is kept in its note's history first.
 */
export async function placeArrivals(
  tx: Transaction,
  ws: WorkspaceStore,
  arrivals: readonly Arrival[],
): Promise<(arrival: Arrival) => Note> {
  const claimed = new Set(
    arrivals.flatMap(one => (one.entitled ? nameKey(one.version.path) : [])),
  );
  const givesWay = ({ entitled, version }: Arrival) =>
    !entitled && !version.trashed && claimed.has(nameKey(version.path));
  const changed = arrivals
    .filter(
      one =>
        !one.before ||
        givesWay(one) ||
        !sameVersion(versionOfNote(one.before), one.version),
    )
    .sort((a, b) => Number(b.entitled) - Number(a.entitled));
  const writes = changed.map(writeFor);
  const stays = (one: Arrival) =>
    one.before?.deletedAt === null &&
    one.before.path === one.version.path &&
    !one.version.trashed &&
    !givesWay(one);

  // Names are given up before any is taken, so that two notes can swap theirs.
  tx.run(
    `UPDATE notes SET title_key = '/' || id, path_key = '/' || id WHERE deleted_at IS NULL AND id IN ${LIST}`,
    [list(changed.flatMap(one => (stays(one) ? [] : (one.before?.id ?? []))))],
  );
  const places = placesIn(tx, ws);
  await places.expect(writes);
  for (const [n, write] of writes.entries()) {
    if (write.deletedAt !== null) continue;
    const { path, before } = write;
    if (!stays(changed[n]) && !(await places.takePath(path))) {
      const free = await places.takePathFor(
        folderOf(path),
        withoutNoteExtension(fileNameOf(path)),
        extensionOf(path),
      );
      write.path = free;
      write.title = writeForFile(write).title;
    }
    write.title = await places.takeTitle(write.title, before?.id);
  }

  // An id is unique on the device, and another workspace may have grown from the same notes.
  const inUse = await tx.all<{ id: string }>(
    `SELECT id FROM notes WHERE id IN ${LIST}`,
    [list(writes.flatMap(({ before, id }) => (before || !id ? [] : id)))],
  );
  const taken = new Set(inUse.map(({ id }) => id));
  for (const write of writes) if (taken.has(write.id!)) delete write.id;

  await keepSnapshots(
    tx,
    ws,
    writes.flatMap(({ before, text }) =>
      before && before.text !== text ? before : [],
    ),
  );
  const notes = await writeNotes(tx, ws, writes);
  const written = new Map(changed.map((one, n) => [one, notes[n]]));
  return arrival => written.get(arrival) ?? arrival.before!;
}
