import { folderOf } from '../../src/notes/paths';
import { withParents } from '../../src/notes/folderSets';
import { nullOn, type Listing } from '../connectors/connector';
import {
  addFolders,
  foldersOf,
  removeFolders,
  respellFolders,
} from '../db/folders';
import { anyOf } from '../db/items';
import { holding } from '../db/workspaces';
import type { Pass } from './context';
import { checkMarker } from './marker';
import { isFolderPath } from './paths';

/** A folder with notes comes with them. Of the others, only the empty ones are shown: the rest hold only media. */
export async function takeInFolders(pass: Pass, listing: Listing) {
  const { id } = pass.workspace;
  const listed = withParents(listing.folders);
  const filled = withParents(
    new Set(listing.files.map(file => folderOf(file.path))),
  );
  const rows = await foldersOf(pass.db, id).execute();
  const known = new Set(rows.map(row => row.path_key));
  const added = [...listed]
    .filter(([key]) => !known.has(key) && !filled.has(key))
    .map(([, path]) => path)
    .filter(isFolderPath);
  const gone = rows.filter(row => !row.pending && !listed.has(row.path_key));
  const spellings = new Set(listing.folders);
  const respelled = rows.flatMap(row =>
    row.pending || row.respelled || spellings.has(row.path)
      ? []
      : (listed.get(row.path_key) ?? []),
  );
  if (added.length + gone.length + respelled.length === 0) return;

  await checkMarker(pass.connector, pass.workspace);
  await holding(pass.db, pass.workspace, async (tx, workspace) => {
    const paths = gone.map(row => row.path);
    await removeFolders(tx, workspace, paths);
    await tx
      .deleteFrom('folders')
      .where('workspace_id', '=', id)
      .where('removed', '=', true)
      .where('path_key', '=', anyOf(gone.map(row => row.path_key)))
      .execute();
    await addFolders(tx, workspace, added);
    await respellFolders(tx, workspace, respelled);
  });
}

/** Moving the files out of a folder and into it again would leave its letter case as it is, so the folder itself is renamed. */
export async function sendSpellings({ db, connector, workspace }: Pass) {
  const rows = await foldersOf(db, workspace.id)
    .where('respelled', '=', true)
    .execute();
  for (const { path, path_key } of rows) {
    await connector
      .respellFolder(path)
      .catch(nullOn('notFound', 'refused', 'exists', 'changed'));
    await db
      .updateTable('folders')
      .set({ respelled: false })
      .where('workspace_id', '=', workspace.id)
      .where('path_key', '=', path_key)
      .where('path', '=', path)
      .execute();
  }
}

/** Read them before the files are sent, so that whatever left a removed folder has left it on the remote too. */
export const pendingFolders = ({ db, workspace }: Pass) =>
  foldersOf(db, workspace.id).where('pending', '=', true).execute();

export async function sendFolders(
  { db, connector, workspace, signal }: Pass,
  rows: Awaited<ReturnType<typeof pendingFolders>>,
) {
  for (const removed of [true, false]) {
    const folders = rows.filter(row => row.removed === removed);
    if (folders.length === 0) continue;
    for (const { path } of removed ? folders.reverse() : folders) {
      signal?.throwIfAborted();
      await (
        removed ? connector.removeFolder(path) : connector.makeFolder(path)
      ).catch(nullOn('refused', 'exists'));
    }
    await checkMarker(connector, workspace);
    await db
      .updateTable('folders')
      .set({ pending: false })
      .where('workspace_id', '=', workspace.id)
      .where('removed', '=', removed)
      .where('path_key', '=', anyOf(folders.map(row => row.path_key)))
      .execute();
  }
}
