import {
  BATCH_BYTES,
  BATCH_ITEMS,
  type Item,
  type ItemState,
  type ItemWrite,
  type Outcome,
} from '../../../contract/items';
import { sameVersion } from '../../sync/plan';
import { insertRows, list, newIds } from '../sql';
import type { Reader, Transaction, WorkspaceStore } from '../types';
import {
  AGREED,
  agreedBy,
  agreedVersion,
  forgetItems,
  settle,
  type Agreed,
  type Settled,
} from './agreed';
import { DELETIONS, heldDeletions } from './deletions';
import { saveCursor } from './links';

type Kind = Item['kind'];

export async function countUnsent(ws: WorkspaceStore): Promise<number> {
  const [{ unsent }] = await ws.store.all<{ unsent: number }>(
    `SELECT (SELECT count(*) FROM notes INDEXED BY notes_dirty WHERE workspace = ?1 AND dirty)
       + (SELECT count(*) FROM attachments INDEXED BY attachments_dirty WHERE workspace = ?1 AND dirty)
       + (SELECT count(*) FROM synced WHERE local_id IS NULL AND +workspace = ?1) AS unsent`,
    [ws.key],
  );
  return unsent;
}

/** Notes and attachments as they are now, by their ids here. */
async function statesOf(db: Reader, ids: readonly string[]) {
  const rows = await db.all<
    Omit<ItemState, 'trashed'> & { id: string; trashed: number }
  >(
    `SELECT n.id, 'note' AS kind, n.path, t.text AS content, n.title, n.deleted_at IS NOT NULL AS trashed,
       n.created_at AS createdAt, n.updated_at AS updatedAt, NULL AS bytes
     FROM json_each(?1) wanted CROSS JOIN notes n ON n.id = wanted.value CROSS JOIN note_texts t ON t.note = n.key
     UNION ALL SELECT a.id, 'attachment', a.path, s.content, NULL, 0, a.created_at, a.created_at, a.bytes
     FROM json_each(?1) wanted CROSS JOIN attachments a ON a.id = wanted.value CROSS JOIN synced s ON s.local_id = a.id`,
    [list(ids)],
  );
  return new Map<string, ItemState>(
    rows.map(({ id, ...row }) => [id, { ...row, trashed: row.trashed === 1 }]),
  );
}

const NOT_PASSED = 'NOT IN (SELECT value FROM json_each(?2))';

/** The ids here of the next batch. Deletions go first, since they free paths. */
async function nextDirty(
  tx: Transaction,
  params: (string | number)[],
  kind: Kind,
  held: boolean,
): Promise<string[]> {
  const unheld = `AND n.id NOT IN (SELECT local_id FROM ${DELETIONS} WHERE local_id IS NOT NULL)
    AND n.path NOT IN (SELECT path FROM ${DELETIONS})`;
  const queries =
    kind === 'note'
      ? ['IS NOT NULL', 'IS NULL'].map(
          deleted => `SELECT n.id, octet_length(t.text) AS bytes FROM notes n INDEXED BY notes_dirty
            CROSS JOIN note_texts t ON t.note = n.key LEFT JOIN synced s ON s.local_id = n.id
            WHERE n.workspace = ?1 AND n.dirty AND n.deleted_at ${deleted}
              AND coalesce(s.id, n.id) ${NOT_PASSED} ${held ? unheld : ''}`,
        )
      : [
          `SELECT a.id, 0 AS bytes FROM attachments a INDEXED BY attachments_dirty CROSS JOIN synced s ON s.local_id = a.id
           WHERE a.workspace = ?1 AND a.dirty AND s.id ${NOT_PASSED}`,
        ];
  const rows = await tx.all<{ id: string; bytes: number }>(
    `${queries.join(' UNION ALL ')} LIMIT ${BATCH_ITEMS}`,
    params,
  );
  let room = BATCH_BYTES;
  return rows.flatMap(({ id, bytes }) =>
    (room -= bytes) + bytes > 0 ? id : [],
  );
}

/** The writes whose replies never came. They are sent again as they are, before anything else. */
export async function unansweredWrites(ws: WorkspaceStore) {
  const rows = await ws.store.all<{ sending: string }>(
    'SELECT sending FROM synced INDEXED BY synced_sending WHERE workspace = ? AND sending IS NOT NULL',
    [ws.key],
  );
  return rows.map(row => JSON.parse(row.sending) as ItemWrite);
}

type Wanted = Pick<Agreed, 'id' | 'localId' | 'etag'> & {
  state: ItemState | null;
};

async function nextWanted(
  tx: Transaction,
  ws: WorkspaceStore,
  kind: Kind,
  passedOver: Iterable<string>,
): Promise<Wanted[] | null> {
  const params = [ws.key, list(passedOver)];
  const held = (await heldDeletions(tx, ws)) !== null;
  const purged = await tx.all<Agreed>(
    `SELECT ${AGREED} FROM synced s WHERE local_id IS NULL AND +workspace = ?1 AND id ${NOT_PASSED} AND kind = ?3
     ${held ? `AND kind = 'note' AND (trashed OR may_delete)` : ''} LIMIT ${BATCH_ITEMS}`,
    [...params, kind],
  );
  if (purged.length > 0) {
    forgetItems(
      tx,
      ws,
      purged.flatMap(({ id, etag }) => (etag ? [] : id)),
    );
    return purged.flatMap(row => (row.etag ? { ...row, state: null } : []));
  }

  const ids = await nextDirty(tx, params, kind, held);
  if (ids.length === 0) return null;
  const agreedOn = await agreedBy(tx, ws, 'local_id', ids);
  const wanted: Wanted[] = [];
  const undone: Settled[] = [];
  for (const [localId, state] of await statesOf(tx, ids)) {
    const agreed = agreedOn.get(localId);
    const { id = localId, etag = null } = agreed ?? {};
    const theirs = agreed && agreedVersion(agreed, state.content);
    if (etag && theirs && sameVersion(theirs, state)) {
      undone.push({ id, kind, etag, theirs, ours: { ...state, id: localId } });
    } else {
      wanted.push({ id, localId, etag, state });
    }
  }
  settle(tx, ws, undone);
  return wanted;
}

/** Makes the next batch of writes and stores it, so that it can be sent again after a crash. Null when none is left. */
export const beginWrites = (
  ws: WorkspaceStore,
  kind: Kind,
  passedOver: Iterable<string>,
): Promise<ItemWrite[] | null> =>
  ws.store.transaction(async tx => {
    const wanted = await nextWanted(tx, ws, kind, passedOver);
    if (!wanted) return null;
    const mutationIds = await newIds(tx, wanted.length);
    const writes = wanted.map(({ id, etag, state }, n) => ({
      id,
      mutationId: mutationIds[n],
      ifMatch: etag,
      state,
    }));
    insertRows(
      tx,
      'INSERT INTO synced (workspace, id, kind, local_id, path, trashed, sending)',
      wanted.map(({ id, localId, state }, n) => [
        ...[ws.key, id, kind, localId, state?.path ?? '', 0],
        JSON.stringify(writes[n]),
      ]),
      'ON CONFLICT (workspace, id) DO UPDATE SET sending = excluded.sending',
    );
    return writes;
  });

/** A note that was edited while its write was under way gets the new etag, and stays queued. */
export const finishWrites = (
  ws: WorkspaceStore,
  writes: readonly ItemWrite[],
  outcomes: readonly Outcome[],
  cursor: string | null,
) =>
  ws.store.transaction(async tx => {
    const saved = writes.filter((_, n) => outcomes[n] === 'saved');
    const agreedOn = await agreedBy(
      tx,
      ws,
      'id',
      saved.map(write => write.id),
    );
    const now = await statesOf(
      tx,
      [...agreedOn.values()].flatMap(row => row.localId ?? []),
    );
    settle(
      tx,
      ws,
      saved.flatMap(({ id, mutationId, state }) => {
        if (!state) return [];
        const localId = agreedOn.get(id)?.localId ?? '';
        const ours = now.has(localId)
          ? { ...now.get(localId)!, id: localId }
          : undefined;
        return { id, kind: state.kind, etag: mutationId, theirs: state, ours };
      }),
    );
    forgetItems(
      tx,
      ws,
      saved.flatMap(({ id, state }) => (state ? [] : id)),
    );
    tx.run(
      'UPDATE synced INDEXED BY synced_sending SET sending = NULL WHERE workspace = ? AND sending IS NOT NULL',
      [ws.key],
    );
    saveCursor(tx, ws, cursor);
  });
