import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { nameKey } from '../../src/notes/names';
import { withParents } from '../../src/notes/folderSets';
import type { Db } from './database';
import { countStored, ROW_BYTES } from './room';
import { amendWorkspace, type WorkspaceRow } from './workspaces';

// A folder is known by its path. The row of a removed one stays for as long as the remote has that folder.

export const foldersOf = (db: Db, workspaceId: string) =>
  db
    .selectFrom('folders')
    .selectAll()
    .where('workspace_id', '=', workspaceId)
    .orderBy('path_key');

function announce(tx: Db, workspace: WorkspaceRow) {
  const folders_version = (workspace.folders_version = randomUUID());
  return amendWorkspace(tx, workspace.id, { folders_version });
}

function rowsFor(workspaceId: string, paths: string[], removed: boolean) {
  const all = withParents(paths);
  return all.size === 0
    ? null
    : sql`INSERT INTO folders (workspace_id, removed, path_key, path)
          SELECT ${workspaceId}, ${removed}, * FROM unnest(${[...all.keys()]}::text[], ${[...all.values()]}::text[])`;
}

/** With those above them. Gives how many are new. */
export async function addFolders(
  tx: Db,
  workspace: WorkspaceRow,
  paths: string[],
): Promise<number> {
  const insert = rowsFor(workspace.id, paths, false);
  if (!insert) return 0;
  const { numAffectedRows } = await sql`${insert}
    ON CONFLICT (workspace_id, path_key) DO UPDATE SET path = excluded.path, removed = false, pending = true
    WHERE folders.removed`.execute(tx);
  const added = Number(numAffectedRows);
  if (added > 0) {
    await countStored(tx, workspace.id, added * ROW_BYTES);
    await announce(tx, workspace);
  }
  return added;
}

/** Gives folders the letter case of these paths. */
export async function respellFolders(
  tx: Db,
  workspace: WorkspaceRow,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  const { numAffectedRows } = await sql`
    UPDATE folders f SET path = given.path, respelled = true
    FROM unnest(${paths.map(nameKey)}::text[], ${paths}::text[]) AS given (key, path)
    WHERE workspace_id = ${workspace.id} AND path_key = given.key AND f.path <> given.path
  `.execute(tx);
  if (numAffectedRows) await announce(tx, workspace);
}

/** Removes those that hold no note, and no folder that stays. */
export async function removeFolders(
  tx: Db,
  workspace: WorkspaceRow,
  paths: string[],
): Promise<void> {
  if (paths.length === 0) return;
  const keys = sql`(SELECT unnest(${paths.map(nameKey)}::text[]))`;
  // "0" is the character after "/".
  const inside = sql`o.workspace_id = f.workspace_id AND o.path_key > f.path_key || '/' AND o.path_key < f.path_key || '0'`;
  const { numAffectedRows } = await sql`
    UPDATE folders f SET removed = true, pending = true
    WHERE workspace_id = ${workspace.id} AND NOT removed AND path_key IN ${keys}
      AND (SELECT 1 FROM items o WHERE ${inside} AND kind = 'note' AND NOT trashed LIMIT 1) IS NULL
      AND (SELECT 1 FROM folders o WHERE ${inside} AND NOT o.removed AND o.path_key NOT IN ${keys} LIMIT 1) IS NULL
  `.execute(tx);
  if (numAffectedRows) await announce(tx, workspace);
}

/** Folders that held only attachments are shown on no device, and go from the remote once they are empty. */
export async function clearAwayFolders(
  tx: Db,
  workspaceId: string,
  paths: string[],
): Promise<void> {
  const insert = rowsFor(workspaceId, paths, true);
  if (!insert) return;
  await sql`${insert} ON CONFLICT (workspace_id, path_key) DO UPDATE SET pending = true WHERE folders.removed`.execute(
    tx,
  );
}
