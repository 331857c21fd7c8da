import { randomUUID } from 'node:crypto';
import { sql, type Insertable } from 'kysely';
import type { RemoteConnection } from '../../contract/connections';
import type { SwapJournal } from '../connectors/swaps';
import { inSeconds, type Db } from './database';
import type { Tables } from './schema';

/** All that a user is told of a connection. */
const SHOWN = [
  'id',
  'kind',
  'label as user',
  'smb_host as smbHost',
  'smb_share as smbShare',
  'lapsed',
] as const;

const ofAccount = (db: Db, accountId: string) =>
  db
    .selectFrom('connections')
    .select(SHOWN)
    .where('account_id', '=', accountId);

export const connectionsOf = (
  db: Db,
  accountId: string,
): Promise<RemoteConnection[]> =>
  ofAccount(db, accountId).orderBy('added_at').execute();

export const connectionOf = (db: Db, accountId: string, id: string) =>
  ofAccount(db, accountId).where('id', '=', id).executeTakeFirst();

export const connectionTo = (
  db: Db,
  accountId: string,
  kind: RemoteConnection['kind'],
  subject: string,
) =>
  ofAccount(db, accountId)
    .where('kind', '=', kind)
    .where('subject', '=', subject)
    .executeTakeFirst();

const stored = (db: Db, id: string) =>
  db
    .selectFrom('connections')
    .select(['id', 'account_id', 'kind', 'secret', 'lapsed'])
    .select(
      sql<number>`greatest(0, extract(epoch from paused_until - now()))::float8`.as(
        'pausedSeconds',
      ),
    )
    .where('id', '=', id);

export const storedConnection = (db: Db, id: string) =>
  stored(db, id).executeTakeFirst();

/** Holds the row until the transaction ends. Rows that only refer to it can still be written. */
export const lockConnection = (transaction: Db, id: string) =>
  stored(transaction, id).forNoKeyUpdate().executeTakeFirst();

export type StoredConnection = NonNullable<
  Awaited<ReturnType<typeof storedConnection>>
>;

/** Adds a connection or, given its id, mends one. */
export function saveConnection(
  db: Db,
  id: string | undefined,
  fields: Insertable<Tables['connections']>,
): Promise<RemoteConnection> {
  return db
    .insertInto('connections')
    .values({ ...fields, id })
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ ...fields, lapsed: false }),
    )
    .returning(SHOWN)
    .executeTakeFirstOrThrow();
}

const change = (db: Db, id: string) =>
  db.updateTable('connections').where('id', '=', id);

export async function storeSecret(db: Db, id: string, secret: Buffer) {
  await change(db, id).set({ secret }).execute();
}

/** Unless the user has reconnected since that secret was read. */
export async function markLapsed(db: Db, { id, secret }: StoredConnection) {
  await change(db, id)
    .where('secret', '=', secret)
    .set({ lapsed: true })
    .execute();
}

export async function pauseConnection(db: Db, id: string, seconds: number) {
  const until = sql<Date>`greatest(paused_until, ${inSeconds(seconds)})`;
  await change(db, id).set({ paused_until: until }).execute();
}

/** Deletes one of an account's connections, or all, and gives what is needed to revoke them. */
export const removeConnections = (db: Db, accountId: string, id?: string) =>
  db
    .deleteFrom('connections')
    .where('account_id', '=', accountId)
    .$if(id !== undefined, query => query.where('id', '=', id!))
    .returning(['kind', 'secret'])
    .execute();

export const swapJournal = (
  db: Db,
  connectionId: string,
  folder: string,
): SwapJournal => ({
  async begin(path, replaces) {
    const swap = { id: randomUUID(), path, replaces };
    await db
      .insertInto('swaps')
      .values({ ...swap, connection_id: connectionId, folder })
      .execute();
    return swap;
  },
  async end({ id }) {
    await db.deleteFrom('swaps').where('id', '=', id).execute();
  },
  unsettled: () =>
    db
      .selectFrom('swaps')
      .select(['id', 'path', 'replaces'])
      .where('connection_id', '=', connectionId)
      .where('folder', '=', folder)
      .execute(),
});
