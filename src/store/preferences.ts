import type { WorkspaceStore } from './types';

/** A JSON value that this device remembers for a workspace, or null if none was written. */
export async function readPreference<Value>(
  ws: WorkspaceStore,
  name: string,
): Promise<Value | null> {
  const row = await ws.store.first<{ json: string }>(
    'SELECT json FROM preferences WHERE workspace = ? AND name = ?',
    [ws.key, name],
  );
  return row && (JSON.parse(row.json) as Value);
}

export function writePreference(
  ws: WorkspaceStore,
  name: string,
  value: unknown,
): Promise<void> {
  return ws.store.transaction(
    tx => {
      tx.run('REPLACE INTO preferences VALUES (?, ?, ?)', [
        ws.key,
        name,
        JSON.stringify(value ?? null),
      ]);
    },
    { durable: false },
  );
}
