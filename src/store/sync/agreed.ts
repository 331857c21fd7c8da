import type { Item } from '../../../contract/items';
import { sameVersion, type Version } from '../../sync/plan';
import { insertRows, LIST, list } from '../sql';
import type { Reader, Transaction, WorkspaceStore } from '../types';

/** A row of `synced`. */
export interface Agreed {
  id: string;
  kind: Item['kind'];
  /** Null once it has been deleted for good here. */
  localId: string | null;
  /** Null until the server is known to have it. */
  etag: string | null;
  path: string;
  trashed: number;
  content: string | null;
}

export const AGREED =
  's.id, s.kind, s.local_id AS localId, s.remote_etag AS etag, s.path, s.trashed, s.content';

/** Keyed by the column asked for. */
export async function agreedBy(
  db: Reader,
  ws: WorkspaceStore,
  column: 'id' | 'local_id',
  ids: Iterable<string>,
): Promise<Map<string, Agreed>> {
  const rows = await db.all<Agreed>(
    `SELECT ${AGREED} FROM ${LIST} wanted CROSS JOIN synced s ON s.${column} = wanted.value AND s.workspace = ?`,
    [list(ids), ws.key],
  );
  return new Map(
    rows.map(row => [column === 'id' ? row.id : row.localId!, row]),
  );
}

/** `stored` is the note's text, which is the agreed one until it is first changed. */
export const agreedVersion = (agreed: Agreed, stored = ''): Version => ({
  path: agreed.path,
  content: agreed.content ?? stored,
  trashed: agreed.trashed === 1,
});

export interface Settled extends Pick<Item, 'id' | 'kind'> {
  etag: string | null;
  /** What the server has. */
  theirs: Version;
  /** What this device has, if anything. */
  ours: (Version & { id: string }) | undefined;
}

/** Records what the server has. What differs from that here stays queued, and nothing else does. */
export function settle(
  tx: Transaction,
  ws: WorkspaceStore,
  settled: readonly Settled[],
): void {
  insertRows(
    tx,
    'REPLACE INTO synced (workspace, id, kind, local_id, remote_etag, path, trashed, content)',
    settled.map(({ id, kind, etag, theirs, ours }) => [
      ...[ws.key, id, kind, ours?.id ?? null, etag],
      ...[theirs.path, Number(theirs.trashed)],
      kind === 'note' && ours?.content === theirs.content
        ? null
        : theirs.content,
    ]),
  );
  for (const kind of ['note', 'attachment']) {
    for (const dirty of [true, false]) {
      const ids = settled.flatMap(({ ours, theirs, ...one }) =>
        ours &&
        one.kind === kind &&
        dirty !== (one.etag !== null && sameVersion(ours, theirs))
          ? ours.id
          : [],
      );
      if (ids.length === 0) continue;
      tx.run(`UPDATE ${kind}s SET dirty = ? WHERE id IN ${LIST}`, [
        Number(dirty),
        list(ids),
      ]);
    }
  }
}

export const forgetItems = (
  tx: Transaction,
  ws: WorkspaceStore,
  ids: readonly string[],
) =>
  tx.run(`DELETE FROM synced WHERE workspace = ? AND id IN ${LIST}`, [
    ws.key,
    list(ids),
  ]);
