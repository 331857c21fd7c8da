import { randomUUID } from 'node:crypto';
import { nameKey } from '../../src/notes/names';
import { conflictPath, sameVersion } from '../../src/sync/plan';
import type { KnownFile } from '../connectors/connector';
import {
  changeOf,
  headsBy,
  saveItems,
  type ItemChange,
  type ItemHead,
} from '../db/items';
import { NO_FILE, saveMirrors, type Mirror } from '../db/mirrors';
import { holding } from '../db/workspaces';
import type { Pass } from './context';
import { planFor, versionOf } from './matching';

export interface ReadFile {
  kind: ItemHead['kind'];
  file: KnownFile;
  /** Of a note. An attachment's bytes are in media storage by now. */
  text: Buffer | null;
  title?: string;
  /** Its time is long past by the remote's own clock, so an edit would show in the listing. */
  atRest?: boolean;
}

/** An item's file, a file that is no item yet, or an item whose file has gone. */
export type Sighting =
  { id: string; read: ReadFile | null } | { id: null; read: ReadFile };

const contentIn = ({ file, text }: ReadFile) => ({
  text,
  sha256: file.sha256,
  bytes: text?.length ?? file.size,
  updated_at: file.modifiedAt ?? Date.now(),
});

export function newItem(read: ReadFile, path = read.file.path): ItemChange {
  const content = contentIn(read);
  return {
    ...content,
    before: undefined,
    id: randomUUID(),
    kind: read.kind,
    path,
    title: read.title ?? null,
    trashed: false,
    created_at: content.updated_at,
  };
}

export const conflictCopyOf = (read: ReadFile, beside: string) =>
  newItem(
    read,
    conflictPath(beside, read.file.path, new Date().toISOString().slice(0, 10)),
  );

/**
 * Takes what was seen on the remote into the items, in one transaction. It writes nothing to the remote. `listedAt`
 * has, by an item's id, where the listing shows its file, if anywhere, for those whose rows may not know yet.
 */
export const absorb = (
  pass: Pass,
  sightings: Sighting[],
  listedAt?: Map<string, string | null>,
) =>
  holding(pass.db, pass.workspace, async (tx, workspace) => {
    const ids = sightings.flatMap(({ id }) => id ?? []);
    const keys = sightings.flatMap(({ read }) =>
      read ? nameKey(read.file.path) : [],
    );
    const rows = new Map(
      (await headsBy(tx, workspace.id, 'id', ids)).map(row => [row.id, row]),
    );
    const holders = await headsBy(tx, workspace.id, 'path_key', keys);
    // A new file is the item at its path that has its bytes and no file: one brought by a device, else one in the Trash.
    const unfiled = new Map(
      holders
        .filter(row => !row.remote && !rows.has(row.id))
        .sort((a, b) => Number(b.trashed) - Number(a.trashed))
        .map(row => [`${row.kind} ${row.sha256} ${row.path_key}`, row]),
    );

    /** Those that the remote has at the path that they ask for come first. */
    const there: ItemChange[] = [];
    const others: ItemChange[] = [];
    const mirrors = new Map<string, Mirror>();
    const fileAs = (
      id: string,
      { file, kind, atRest }: ReadFile,
      path: string,
    ) =>
      mirrors.set(id, {
        id,
        remote: file,
        mirrored_path: path,
        sending: null,
        recheck:
          !pass.connector.exactVersions &&
          kind === 'note' &&
          !atRest &&
          file.sha256 !== rows.get(id)?.remote?.sha256,
      });

    function takeNew(read: ReadFile) {
      const { path, sha256 } = read.file;
      const key = `${read.kind} ${sha256} ${nameKey(path)}`;
      const same = unfiled.get(key);
      unfiled.delete(key);
      const change = same
        ? changeOf(same, { path, trashed: false })
        : newItem(read);
      if (!same || same.trashed || same.path !== path) there.push(change);
      fileAs(change.id, read, path);
    }

    function takeKnown(row: ItemHead, read: ReadFile | null) {
      const { result, from, copy, theirs } = planFor(row, read?.file ?? null);
      if (read) fileAs(row.id, read, theirs.path);
      else mirrors.set(row.id, { id: row.id, ...NO_FILE });
      if (!sameVersion(result, versionOf(row))) {
        const { path, trashed } = result;
        const content = read && from === 'theirs' && contentIn(read);
        (path === read?.file.path ? there : others).push(
          changeOf(row, { ...content, path, trashed }),
        );
      }
      if (read && copy) others.push(conflictCopyOf(read, result.path));
    }

    for (const { id, read } of sightings) {
      if (id === null) takeNew(read);
      else takeKnown(rows.get(id)!, read);
    }

    // An item that has yet to get its file at a path gives way to the file that is there.
    const claimed = new Set(
      there.flatMap(({ path, trashed }) => (trashed ? [] : nameKey(path))),
    );
    const changes = new Map([...there, ...others].map(one => [one.id, one]));
    const numberedOnly = there.map(({ id }) => id);
    for (const row of holders) {
      if (row.trashed || !claimed.has(row.path_key)) continue;
      const filePath =
        mirrors.get(row.id)?.remote?.path ??
        (listedAt?.has(row.id) ? listedAt.get(row.id) : row.remote?.path);
      if (filePath && nameKey(filePath) === row.path_key) continue;
      // Its file has moved or gone, which is yet to be taken in. It was not renamed here.
      if (!mirrors.has(row.id) && row.path === row.mirrored_path) {
        mirrors.set(row.id, row);
        numberedOnly.push(row.id);
      }
      const change = changes.get(row.id) ?? changeOf(row);
      changes.set(row.id, { ...change, givesWay: true });
    }

    const paths = await saveItems(tx, workspace, [...changes.values()]);
    // Of two files with one name, the second's item is numbered, and its file is left as it is.
    for (const id of numberedOnly)
      mirrors.get(id)!.mirrored_path = paths.get(id)!;
    await saveMirrors(tx, workspace.id, [...mirrors.values()]);
    for (const id of mirrors.keys()) listedAt?.delete(id);
  });
