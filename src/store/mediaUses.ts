import { linkKey } from '../notes/links/resolve';
import type { Written } from './noteIndex';
import { insertRows, LIST, list } from './sql';
import type { Store, Transaction, WorkspaceStore } from './types';

/** Records the file names that notes refer to. A note in the Trash keeps its claims. */
export function indexMedia(
  tx: Transaction,
  ws: WorkspaceStore,
  written: readonly Written[],
): void {
  const known = written.flatMap(({ before }) => (before ? before.key : []));
  if (known.length > 0) {
    tx.run(
      `UPDATE media_uses SET dropped_at = ? WHERE note IN ${LIST} AND dropped_at IS NULL`,
      [Date.now(), list(known)],
    );
  }
  insertRows(
    tx,
    'INSERT INTO media_uses (note, leaf, workspace)',
    written.flatMap(({ note, parsed }) =>
      parsed.files.map(file => [note.key, linkKey(file.target), ws.key]),
    ),
    'ON CONFLICT DO UPDATE SET dropped_at = NULL',
  );
}

/**
 * Ends the uses that meet the condition, and forgets the attachments that were left with none. Pass the result to
 * `removeMedia` after the commit.
 */
export async function releaseMedia(
  tx: Transaction,
  ws: WorkspaceStore,
  condition: string,
  param: string | number,
) {
  const ended = await tx.all<{ leaf: string }>(
    `DELETE FROM media_uses AS u WHERE +workspace = ? AND ${condition} RETURNING leaf`,
    [ws.key, param],
  );
  if (ended.length === 0) return [];
  return tx.all<{ storageKey: string }>(
    `DELETE FROM attachments AS a WHERE workspace = ? AND leaf IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM media_uses u WHERE u.workspace = a.workspace AND u.leaf = a.leaf)
     RETURNING storage_key AS storageKey`,
    [ws.key, list(ended.map(({ leaf }) => leaf))],
  );
}

/** Bytes that cannot be removed only take up room, which is no reason to fail. */
export async function removeMedia(
  store: Store,
  files: readonly { storageKey: string }[],
): Promise<void> {
  await Promise.allSettled(
    files.map(file => store.media.remove(file.storageKey)),
  );
}
