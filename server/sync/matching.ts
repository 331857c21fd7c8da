import { nameKey } from '../../src/notes/names';
import { fileNameOf } from '../../src/notes/paths';
import { reconcile, type Plan, type Version } from '../../src/sync/plan';
import type { KnownFile, RemoteFile } from '../connectors/connector';
import type { ItemHead } from '../db/items';
import { suitsKind } from './paths';

/** Hands out each row once, to the first that asks with one of its keys. */
function rowsByKey(free: Set<ItemHead>, keysOf: (row: ItemHead) => string[]) {
  const index = new Map<string, ItemHead[]>();
  for (const row of free) {
    for (const key of keysOf(row)) {
      if (!index.get(key)?.push(row)) index.set(key, [row]);
    }
  }
  return (key: string) => {
    const rows = index.get(key) ?? [];
    for (let row; (row = rows.pop());) if (free.delete(row)) return row;
  };
}

const CLUES: ((file: RemoteFile) => string | null)[] = [
  file => file.id,
  file => file.path,
  file => nameKey(file.path),
];

/** Tells which item each file of a listing is: by the drive's id, else by path, and once it is read, by content. */
export function matchFiles(rows: ItemHead[], files: RemoteFile[]) {
  const lost = new Set(rows);
  const rowOf = new Map<RemoteFile, ItemHead>();
  for (const clue of CLUES) {
    const take = rowsByKey(lost, ({ remote }) =>
      [remote && clue(remote)].filter(key => key !== null),
    );
    for (const file of files) {
      const key = rowOf.has(file) ? null : clue(file);
      const row = key === null ? undefined : take(key);
      if (row && suitsKind(row.kind, file.path)) rowOf.set(file, row);
      else if (row) lost.add(row);
    }
  }

  const keysFor = (kind: string, hash: string, path: string) =>
    [`/${nameKey(path)}`, fileNameOf(path), ''].map(
      place => `${kind} ${hash} ${place}`,
    );
  const takeMoved = rowsByKey(lost, ({ kind, remote, sending }) => {
    const sent = sending ? keysFor(kind, sending.content, sending.path) : [];
    // A file that may never have been made is ours only at the very path.
    if (!remote) return sent.slice(0, 1);
    return sent.concat(keysFor(kind, remote.sha256, (sending ?? remote).path));
  });

  return {
    rowOf,
    /** The items that no file has turned out to be, so far. */
    lost,
    movedHere(kind: ItemHead['kind'], { sha256, path }: KnownFile) {
      for (const key of keysFor(kind, sha256, path)) {
        const row = takeMoved(key);
        if (row) return row;
      }
    },
  };
}

export const versionOf = ({ path, sha256, trashed }: ItemHead): Version => ({
  path,
  content: sha256 ?? '',
  trashed,
});

/** What becomes of an item, given its file or that it has none. A write of ours that shows there is no outside change. */
export function planFor(
  row: ItemHead,
  file: KnownFile | null,
): Plan & { theirs: Version } {
  const { remote, mirrored_path, sending } = row;
  const ours = versionOf(row);
  const base: Version = remote
    ? { path: mirrored_path!, content: remote.sha256, trashed: false }
    : { ...(sending ?? ours), trashed: !file };
  if (!file) {
    base.trashed ||= Boolean(sending?.trashed);
    const theirs = { ...base, path: remote?.path ?? base.path, trashed: true };
    return { ...reconcile(base, ours, theirs), theirs };
  }

  let { path } = file;
  if (path === remote?.path) path = base.path;
  else if (sending && nameKey(sending.path) === nameKey(path)) {
    path = base.path = sending.path;
  }
  if (sending?.content === file.sha256) base.content = file.sha256;
  const theirs = { path, content: file.sha256, trashed: false };
  return { ...reconcile(base, ours, theirs), theirs };
}
