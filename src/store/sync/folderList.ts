import { withParents, without } from '../../notes/folderSets';
import { nameKey } from '../../notes/names';
import { fileNameOf } from '../../notes/paths';
import { ensureFolders } from '../folderRows';
import type { Reader, WorkspaceStore } from '../types';

const folderRows = (db: Reader, ws: WorkspaceStore) =>
  db.all<{ id: string; path: string; notes: number }>(
    'SELECT id, path, note_count AS notes FROM folders WHERE workspace = ?',
    [ws.key],
  );

/** The folders here, and how they differ from the server's last list. */
export async function folderChanges(ws: WorkspaceStore) {
  const here = (await folderRows(ws.store, ws)).map(row => row.path);
  const stored = await ws.store.first<{ paths: string }>(
    'SELECT paths FROM synced_folders WHERE workspace = ?',
    [ws.key],
  );
  const agreed = JSON.parse(stored?.paths ?? '[]') as string[];
  return { here, add: without(here, agreed), remove: without(agreed, here) };
}

/** Takes the server's list. What was done here since `sent` was read stays, and so does every folder with a note. */
export const takeFolders = (
  ws: WorkspaceStore,
  sent: string[],
  { folders, version }: { folders: string[]; version: string },
) =>
  ws.store.transaction(async tx => {
    const rows = await folderRows(tx, ws);
    const now = rows.map(row => row.path);
    const wanted = withParents([
      ...without(now, sent),
      ...without(folders, without(sent, now)),
      ...rows.flatMap(row => (row.notes > 0 ? row.path : [])),
    ]);
    for (const row of rows) {
      const path = wanted.get(nameKey(row.path));
      if (path === undefined) {
        tx.run('DELETE FROM folders WHERE id = ?', [row.id]);
      } else if (path !== row.path) {
        tx.run('UPDATE folders SET name = ?, path = ? WHERE id = ?', [
          fileNameOf(path),
          path,
          row.id,
        ]);
      }
    }
    const paths = [...wanted.values()];
    await ensureFolders(tx, ws, paths);

    const differsFrom = (others: string[]) =>
      others.length !== paths.length || without(paths, others).length > 0;
    tx.run('REPLACE INTO synced_folders VALUES (?, ?)', [
      ws.key,
      JSON.stringify(folders),
    ]);
    tx.run(
      'UPDATE sync_links SET folders_version = ?, folders_changed = ? WHERE workspace = ?',
      [version, Number(differsFrom(folders)), ws.key],
    );
    if (differsFrom(now)) {
      tx.announce({ workspaceId: ws.id, subject: 'folders', noteIds: [] });
    }
  });
