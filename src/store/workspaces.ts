import { Refusal } from '../utils/refusal';
import { removeMedia } from './mediaUses';
import { SEARCH_TABLES } from './noteIndex';
import { inSteps, LIST, list, newIds } from './sql';
import { typedName } from './typedName';
import type {
  Reader,
  Store,
  Workspace,
  WorkspaceLocation,
  WorkspaceStore,
} from './types';

export const WORKSPACE_NAME_LENGTH = 60;

const SETTABLE = {
  name: 'name',
  kind: 'kind',
  provider: 'provider',
  remotePath: 'remote_path',
  smbHost: 'smb_host',
  smbShare: 'smb_share',
  credentialRef: 'credential_ref',
  lastSyncAt: 'last_sync_at',
  syncState: 'sync_state',
} as const;

type WorkspaceFields = Partial<Pick<Workspace, keyof typeof SETTABLE>>;

const SELECT = `SELECT id, key, note_count AS noteCount, favorite_count AS favoriteCount, trash_count AS trashCount,
  ${Object.entries(SETTABLE)
    .map(([field, column]) => `${column} AS ${field}`)
    .join()} FROM workspaces`;

const cleanName = (typed: string) => typedName(typed, WORKSPACE_NAME_LENGTH);

async function workspaceWithId(db: Reader, id: string): Promise<Workspace> {
  const workspace = await db.first<Workspace>(`${SELECT} WHERE id = ?`, [id]);
  if (!workspace) throw new Refusal('store.refused.workspaceGone');
  return workspace;
}

const changeOf = (workspaceId: string) =>
  ({ workspaceId, subject: 'workspaces', noteIds: [] }) as const;

export const inWorkspace = (
  store: Store,
  { id, key }: Pick<Workspace, 'id' | 'key'>,
): WorkspaceStore => ({ store, id, key });

export const listWorkspaces = (store: Store) =>
  store.all<Workspace>(`${SELECT} ORDER BY key`);

export const readWorkspace = (ws: WorkspaceStore) =>
  workspaceWithId(ws.store, ws.id);

export function addWorkspace(
  store: Store,
  fields: { name: string; id?: string } & Partial<WorkspaceLocation>,
): Promise<Workspace> {
  return store.transaction(async tx => {
    const id = fields.id ?? (await newIds(tx, 1))[0];
    tx.run(
      `INSERT INTO workspaces (id, name, kind, provider, remote_path, smb_host, smb_share, credential_ref)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [
        id,
        cleanName(fields.name),
        fields.kind ?? 'local',
        fields.provider ?? null,
        fields.remotePath ?? null,
        fields.smbHost ?? null,
        fields.smbShare ?? null,
        `workspace.${id}`,
      ],
    );
    tx.announce(changeOf(id));
    return workspaceWithId(tx, id);
  });
}

export function changeWorkspace(
  ws: WorkspaceStore,
  fields: WorkspaceFields,
): Promise<Workspace> {
  return ws.store.transaction(tx => {
    for (const [field, column] of Object.entries(SETTABLE)) {
      const value = fields[field as keyof WorkspaceFields];
      if (value === undefined) continue;
      tx.run(`UPDATE workspaces SET ${column} = ? WHERE key = ?`, [
        field === 'name' ? cleanName(String(value)) : value,
        ws.key,
      ]);
    }
    tx.announce(changeOf(ws.id));
    return workspaceWithId(tx, ws.id);
  });
}

/** Removes this device's copy of a workspace for good. */
export async function removeWorkspace(ws: WorkspaceStore): Promise<void> {
  const orphans = await ws.store.transaction(async tx => {
    const stored = await tx.all<{ storageKey: string }>(
      'SELECT storage_key AS storageKey FROM attachments WHERE workspace = ?',
      [ws.key],
    );
    const notes = await tx.all<{ key: number }>(
      'SELECT key FROM notes WHERE workspace = ?',
      [ws.key],
    );
    await inSteps(tx, notes, batch =>
      tx.batch(
        [...SEARCH_TABLES, 'notes'].map(table => [
          `DELETE FROM ${table} WHERE rowid IN ${LIST}`,
          [list(batch.map(note => note.key))],
        ]),
      ),
    );
    tx.run('DELETE FROM workspaces WHERE key = ?', [ws.key]);
    tx.announce(changeOf(ws.id));
    return stored;
  });
  await removeMedia(ws.store, orphans);
}
