import { randomUUID } from 'node:crypto';
import { sql, type Selectable } from 'kysely';
import { withParents } from '../../src/notes/folderSets';
import { nameKey, safeFileName } from '../../src/notes/names';
import { fileNameOf, folderOf, joinPath } from '../../src/notes/paths';
import type { Db } from './database';
import { addFolders, clearAwayFolders, respellFolders } from './folders';
import { ROW_BYTES, WRITE_BYTES } from './room';
import type { Tables } from './schema';
import { amendWorkspace, type WorkspaceRow } from './workspaces';

export type ItemRow = Selectable<Tables['items']>;
/** Without its text. */
export type ItemHead = Omit<ItemRow, 'text' | 'workspace_id' | 'written_at'>;

const STATE = [
  'kind',
  'path',
  'title',
  'sha256',
  'bytes',
  'created_at',
  'updated_at',
  'trashed',
] as const;

export const HEAD = [
  ...STATE,
  'id',
  'seq',
  'etag',
  'path_key',
  'remote',
  'mirrored_path',
  'sending',
  'recheck',
  'pending',
] as const;

export interface ItemChange extends Pick<
  ItemRow,
  (typeof STATE)[number] | 'id'
> {
  before: ItemHead | undefined;
  /** Left out, the text stays. */
  text?: Buffer | null;
  mutationId?: string;
  /** It has no better claim to its own path than those before it in the list. */
  givesWay?: boolean;
}

export const changeOf = (
  before: ItemHead,
  changes: Partial<ItemChange> = {},
): ItemChange => ({ ...before, ...changes, before });

const bytesOfRow = ({ kind, sha256, bytes }: ItemChange | ItemHead) =>
  ROW_BYTES + (kind === 'note' && sha256 ? bytes : 0);

export const growthBy = (change: ItemChange) =>
  bytesOfRow(change) - (change.before ? bytesOfRow(change.before) : 0);

export const anyOf = (values: readonly string[]) => sql<string>`ANY(${values})`;

export const itemsOf = (db: Db, workspaceId: string) =>
  db.selectFrom('items').where('workspace_id', '=', workspaceId);

export async function headsBy(
  db: Db,
  workspaceId: string,
  column: 'id' | 'path_key',
  values: readonly string[],
): Promise<ItemHead[]> {
  if (values.length === 0) return [];
  return itemsOf(db, workspaceId)
    .select(HEAD)
    .where(column, '=', anyOf(values))
    .execute();
}

export const takesNewPath = ({ before, path, trashed, givesWay }: ItemChange) =>
  !trashed &&
  (givesWay || !before || before.trashed || before.path_key !== nameKey(path));

/** The folders above an item whose letter case a change alters. */
function respelledAbove({ before, path, trashed }: ItemChange) {
  if (!before || before.trashed || trashed || before.path === path) return [];
  const [earlier, later] = [before.path, path].map(each =>
    withParents([folderOf(each)]),
  );
  return Array.from(later).flatMap(([key, folder]) =>
    (earlier.get(key) ?? folder) === folder ? [] : folder,
  );
}

const numberedPath = (path: string, n: number) =>
  n > 1 ? joinPath(folderOf(path), safeFileName(fileNameOf(path), n)) : path;

/** Gives each the path that it asks for or the next free one, in order. A path that one of them leaves is free. */
async function place(tx: Db, workspaceId: string, changes: ItemChange[]) {
  const leaving = new Set(
    changes.filter(one => one.trashed || takesNewPath(one)).map(one => one.id),
  );
  const taken = new Map<string, boolean>();
  async function load(paths: string[]) {
    const keys = paths.map(nameKey).filter(key => !taken.has(key));
    for (const key of keys) taken.set(key, false);
    for (const row of await headsBy(tx, workspaceId, 'path_key', keys)) {
      if (!row.trashed && !leaving.has(row.id)) taken.set(row.path_key, true);
    }
  }

  const movers = changes.filter(takesNewPath);
  await load(movers.map(({ path }) => path));
  const paths = new Map<ItemChange, string>();
  for (const mover of movers) {
    for (let n = 1; !paths.has(mover); n++) {
      const path = numberedPath(mover.path, n);
      await load([path]);
      if (!taken.get(nameKey(path))) paths.set(mover, path);
      taken.set(nameKey(path), true);
    }
  }
  return (change: ItemChange) => paths.get(change) ?? change.path;
}

/**
 * The one place where items are written. Call it while `holding` the workspace, whose row it keeps up to date. Gives
 * their paths by id.
 */
export async function saveItems(
  tx: Db,
  workspace: WorkspaceRow,
  changes: ItemChange[],
): Promise<Map<string, string>> {
  if (changes.length === 0) return new Map();
  const workspace_id = workspace.id;
  const pathOf = await place(tx, workspace_id, changes);
  const writes: Tables['writes'][] = [];
  function count(item_id: string, etag: string = randomUUID()) {
    const seq = ++workspace.counter;
    workspace.last_etag = etag;
    writes.push({ workspace_id, item_id, etag, seq });
    return { etag, seq };
  }

  const rows = changes.map(change => {
    const { id, kind, title, sha256, bytes, trashed, text = null } = change;
    const { created_at, updated_at } = change;
    const path = pathOf(change);
    const asked = count(id, change.mutationId);
    return {
      ...{ id, workspace_id, kind, title, sha256, bytes, trashed, text },
      ...{ path, path_key: nameKey(path), created_at, updated_at },
      // Numbering is a write of its own, which the sender learns of like any other.
      ...(path === change.path ? asked : count(id)),
    };
  });
  await tx
    .insertInto('items')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['id', 'workspace_id']).doUpdateSet({
        ...Object.fromEntries(
          [...STATE, 'path_key', 'seq', 'etag', 'written_at'].map(column => [
            column,
            sql.ref(`excluded.${column}`),
          ]),
        ),
        text: sql`CASE WHEN excluded.sha256 = items.sha256 THEN items.text ELSE excluded.text END`,
      }),
    )
    .execute();
  await tx.insertInto('writes').values(writes).execute();
  workspace.stored += changes.reduce(
    (sum, change) => sum + Math.max(0, growthBy(change)),
    writes.length * WRITE_BYTES,
  );
  const { counter, last_etag, stored } = workspace;
  await amendWorkspace(tx, workspace_id, { counter, last_etag, stored });

  await addFolders(
    tx,
    workspace,
    changes
      .filter(change => change.kind === 'note' && takesNewPath(change))
      .map(({ path }) => folderOf(path)),
  );
  // A device tells of its folders only after its notes, and a pass in between must know already.
  await respellFolders(tx, workspace, changes.flatMap(respelledAbove));
  await clearAwayFolders(
    tx,
    workspace_id,
    changes.flatMap(({ before, kind, path, trashed }) =>
      before && kind === 'attachment' && (trashed || path !== before.path)
        ? folderOf(before.path)
        : [],
    ),
  );
  return new Map(rows.map(({ id, path }) => [id, path]));
}

/** The item of each of these writes that was made, by its etag. */
export async function madeWrites(db: Db, workspaceId: string, etags: string[]) {
  const rows = await db
    .selectFrom('writes')
    .select(['etag', 'item_id'])
    .where('workspace_id', '=', workspaceId)
    .where('etag', '=', anyOf(etags))
    .execute();
  return new Map(rows.map(row => [row.etag, row.item_id]));
}
