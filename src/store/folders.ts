import { exceedsBytes } from '../notes/encoding';
import { LIMITS } from '../notes/limits';
import { nameKey, safeSpelling } from '../notes/names';
import { fileNameOf, folderOf, joinPath } from '../notes/paths';
import { Refusal } from '../utils/refusal';
import { applyWrites, planWrites } from './edits';
import {
  checkFolderDepth,
  depthOf,
  ensureFolders,
  folderPathOf,
} from './folderRows';
import type { Spot } from './relink';
import { naturalOrder } from './spelling';
import { inside } from './sql';
import { moveToTrash, takeFromTrash } from './trash';
import { typedName } from './typedName';
import type { Folder, Transaction, Undoable, WorkspaceStore } from './types';
import { rewriteOf } from './write';

const SUBTREE = `workspace = ? AND (path_key = ? OR ${inside('path_key')})`;

const subtreeOf = (ws: WorkspaceStore, path: string) => [
  ws.key,
  ...Array<string>(3).fill(nameKey(path)),
];

/** The most that a disk takes for one name. A character has up to four. */
const NAME_BYTES = 255;

function folderName(typed: string): string {
  const name = safeSpelling(typedName(typed, LIMITS.folderNameLength));
  if (exceedsBytes(name, NAME_BYTES))
    throw new Refusal('store.refused.longName', {
      limit: Math.floor(NAME_BYTES / 4),
    });
  return name;
}

const announce = (tx: Transaction, ws: WorkspaceStore) =>
  tx.announce({ workspaceId: ws.id, subject: 'folders', noteIds: [] });

/** In the order of a tree: each folder is followed by its subfolders. */
export async function listFolders(ws: WorkspaceStore): Promise<Folder[]> {
  const rows = await ws.store.all<Omit<Folder, 'depth'>>(
    `SELECT id, parent_id AS parentId, name, path, created_at AS createdAt, note_count AS noteCount
     FROM folders WHERE workspace = ?`,
    [ws.key],
  );
  const children = new Map<
    string | null,
    { row: (typeof rows)[number]; order: string }[]
  >([[null, []]]);
  for (const { id } of rows) children.set(id, []);
  for (const row of rows)
    children.get(row.parentId)?.push({ row, order: naturalOrder(row.name) });

  const tree: Folder[] = [];
  function visit(parentId: string | null, depth: number): number {
    let total = 0;
    for (const { row } of children
      .get(parentId)!
      .sort((a, b) => (a.order < b.order ? -1 : 1))) {
      const folder = { ...row, depth };
      tree.push(folder);
      folder.noteCount += visit(row.id, depth + 1);
      total += folder.noteCount;
    }
    return total;
  }
  visit(null, 0);
  return tree;
}

async function refuseIfTaken(
  tx: Transaction,
  ws: WorkspaceStore,
  path: string,
  ownId: string | null,
) {
  const taken = await tx.first(
    'SELECT 1 FROM folders WHERE workspace = ? AND path_key = ? AND id IS NOT ?',
    [ws.key, nameKey(path), ownId],
  );
  if (taken)
    throw new Refusal('store.refused.folderExists', { name: fileNameOf(path) });
}

export function addFolder(
  ws: WorkspaceStore,
  typed: string,
  parentId: string | null = null,
): Promise<Folder> {
  return ws.store.transaction(async tx => {
    const name = folderName(typed);
    const path = joinPath(await folderPathOf(tx, ws, parentId), name);
    await refuseIfTaken(tx, ws, path, null);
    const id = (await ensureFolders(tx, ws, [path]))(path)!;
    announce(tx, ws);
    return {
      id,
      parentId,
      name,
      path,
      depth: depthOf(path),
      createdAt: Date.now(),
      noteCount: 0,
    };
  });
}

/** The attachments under a folder, with their new paths. One stays where a deleted folder left a file in its way. */
async function movingFiles(
  tx: Transaction,
  ws: WorkspaceStore,
  from: string,
  moved: (path: string) => string,
) {
  const all = await tx.all<Spot>(
    'SELECT id, path FROM attachments WHERE workspace = ?',
    [ws.key],
  );
  const isUnder = ({ path }: Spot) =>
    nameKey(path).startsWith(`${nameKey(from)}/`);
  const taken = new Set(
    all.filter(file => !isUnder(file)).map(file => file.path),
  );
  return all.filter(isUnder).flatMap(({ id, path }) => {
    if (taken.has(moved(path))) return [];
    taken.add(moved(path));
    return { id, path: moved(path) };
  });
}

/** Moves a folder with its notes, trashed ones too, and its attachments. */
async function relocate(
  ws: WorkspaceStore,
  id: string,
  destination: (from: string, tx: Transaction) => Promise<string> | string,
): Promise<Undoable> {
  await ws.store.flush();
  return ws.store.transaction(async tx => {
    const from = await folderPathOf(tx, ws, id);
    const to = await destination(from, tx);
    if (nameKey(to).startsWith(`${nameKey(from)}/`))
      throw new Refusal('store.refused.folderIntoItself');
    await refuseIfTaken(tx, ws, to, id);
    // By position, since a file may spell its folder in another case or normal form.
    const moved = (path: string) =>
      [to, ...path.split('/').slice(depthOf(from) + 1)].join('/');

    const [folders, notes] = await tx.batch<[Spot[], Spot[]]>(
      ['folders', 'notes'].map(table => [
        `SELECT id, path FROM ${table} WHERE ${SUBTREE}`,
        subtreeOf(ws, from),
      ]),
    );
    for (const folder of folders) {
      const path = moved(folder.path);
      checkFolderDepth(path);
      tx.run(
        'UPDATE folders SET name = ?, path = ?, path_key = ? WHERE id = ?',
        [fileNameOf(path), path, nameKey(path), folder.id],
      );
    }
    const parentAt = await ensureFolders(tx, ws, [folderOf(to)]);
    tx.run('UPDATE folders SET parent_id = ? WHERE id = ?', [
      parentAt(folderOf(to)),
      id,
    ]);

    const files = await movingFiles(tx, ws, from, moved);
    const ids = notes
      .filter(note => moved(note.path) !== note.path)
      .map(note => note.id);
    const writes = await planWrites(tx, ws, ids, note =>
      rewriteOf(note, { path: moved(note.path) }),
    );
    await applyWrites(tx, ws, writes, { files, leaveUnresolved: true });
    for (const file of files) {
      tx.run(
        'UPDATE attachments SET path = ?1, dirty = 1 WHERE id = ?2 AND path <> ?1',
        [file.path, file.id],
      );
    }
    announce(tx, ws);
    return { undo: async () => void (await relocate(ws, id, () => from)) };
  });
}

export const renameFolder = (ws: WorkspaceStore, id: string, name: string) =>
  relocate(ws, id, from =>
    joinPath(
      folderOf(from),
      name === fileNameOf(from) ? name : folderName(name),
    ),
  );

export const moveFolder = (
  ws: WorkspaceStore,
  id: string,
  parentId: string | null,
) =>
  relocate(ws, id, async (from, tx) =>
    joinPath(await folderPathOf(tx, ws, parentId), fileNameOf(from)),
  );

/** Removes a folder with its subfolders, and moves their notes to the Trash. `count` is the number of notes. */
export async function trashFolder(
  ws: WorkspaceStore,
  id: string,
): Promise<Undoable & { count: number }> {
  await ws.store.flush();
  return ws.store.transaction(async tx => {
    const subtree = subtreeOf(ws, await folderPathOf(tx, ws, id));
    const [notes, folders] = await tx.batch<
      [{ id: string }[], { path: string }[]]
    >([
      [
        `SELECT id FROM notes WHERE folder_id IN (SELECT id FROM folders WHERE ${SUBTREE}) ORDER BY +key`,
        subtree,
      ],
      [`DELETE FROM folders WHERE ${SUBTREE} RETURNING path`, subtree],
    ]);
    const trashed = await moveToTrash(
      tx,
      ws,
      notes.map(note => note.id),
    );
    announce(tx, ws);
    return {
      count: trashed.length,
      undo: () =>
        ws.store.transaction(async again => {
          await ensureFolders(
            again,
            ws,
            folders.map(folder => folder.path),
          );
          await takeFromTrash(again, ws, trashed);
          announce(again, ws);
        }),
    };
  });
}
