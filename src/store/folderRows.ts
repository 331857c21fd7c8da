import { withParents } from '../notes/folderSets';
import { LIMITS } from '../notes/limits';
import { nameKey } from '../notes/names';
import { fileNameOf, folderOf } from '../notes/paths';
import { Refusal } from '../utils/refusal';
import { insertRows, LIST, list, newIds } from './sql';
import type { Reader, Transaction, WorkspaceStore } from './types';

export const depthOf = (path: string) => path.split('/').length - 1;

export function checkFolderDepth(path: string): void {
  if (depthOf(path) >= LIMITS.nesting) {
    throw new Refusal('store.refused.tooDeep', { limit: LIMITS.nesting });
  }
}

/** The path of a folder, and '' for none. */
export async function folderPathOf(
  db: Reader,
  ws: WorkspaceStore,
  id: string | null | undefined,
): Promise<string> {
  if (!id) return '';
  const folder = await db.first<{ path: string }>(
    'SELECT path FROM folders WHERE id = ? AND workspace = ?',
    [id, ws.key],
  );
  if (!folder) throw new Refusal('store.refused.folderGone');
  return folder.path;
}

/** Makes the folders that are missing, with those above them. Gives the function from a path to its folder's id. */
export async function ensureFolders(
  tx: Transaction,
  ws: WorkspaceStore,
  paths: Iterable<string>,
): Promise<(path: string) => string | null> {
  const wanted = withParents(paths);
  wanted.forEach(checkFolderDepth);
  const ids = new Map<string, string>();
  const idAt = (path: string) => ids.get(nameKey(path)) ?? null;
  if (wanted.size === 0) return idAt;

  const found = await tx.all<{ id: string; key: string }>(
    `SELECT id, path_key AS key FROM folders WHERE workspace = ? AND path_key IN ${LIST}`,
    [ws.key, list(wanted.keys())],
  );
  for (const { id, key } of found) ids.set(key, id);
  const missing = [...wanted].filter(([key]) => !ids.has(key));
  (await newIds(tx, missing.length)).forEach((id, n) =>
    ids.set(missing[n][0], id),
  );
  insertRows(
    tx,
    'INSERT INTO folders (id, workspace, parent_id, name, path, path_key, created_at)',
    missing.map(([key, path]) => [
      idAt(path),
      ws.key,
      idAt(folderOf(path)),
      fileNameOf(path),
      path,
      key,
      Date.now(),
    ]),
  );
  return idAt;
}
