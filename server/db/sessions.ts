import { inSeconds, now, type Db } from './database';

const ACCESS_SECONDS = 15 * 60;
export const SESSION_SECONDS = 90 * 24 * 3600;

export interface SessionHashes {
  id: Buffer;
  access: Buffer;
  refresh: Buffer;
}

const tokenColumns = (hashes: SessionHashes) => ({
  access_hash: hashes.access,
  access_expires_at: inSeconds(ACCESS_SECONDS),
  refresh_hash: hashes.refresh,
  expires_at: inSeconds(SESSION_SECONDS),
});

export async function addSession(
  db: Db,
  accountId: string,
  hashes: SessionHashes,
): Promise<void> {
  await db
    .insertInto('sessions')
    .values({
      id_hash: hashes.id,
      account_id: accountId,
      ...tokenColumns(hashes),
    })
    .execute();
}

/** Swaps in new tokens, if `shown` is the session's refresh token or the one that `retirePrevious` has yet to retire. */
export async function rotateSession(
  db: Db,
  shown: Buffer,
  next: SessionHashes,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ ...tokenColumns(next), previous_refresh_hash: shown })
    .where('id_hash', '=', next.id)
    .where('expires_at', '>', now)
    .where(is =>
      is('refresh_hash', '=', shown).or('previous_refresh_hash', '=', shown),
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export const findSession = (db: Db, accessHash: Buffer) =>
  db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
    .select(['id', 'email', 'id_hash', 'previous_refresh_hash'])
    .where('access_hash', '=', accessHash)
    .where('access_expires_at', '>', now)
    .executeTakeFirst();

export async function retirePrevious(db: Db, accessHash: Buffer) {
  await db
    .updateTable('sessions')
    .set({ previous_refresh_hash: null })
    .where('access_hash', '=', accessHash)
    .execute();
}

export async function removeSession(db: Db, idHash: Buffer) {
  await db.deleteFrom('sessions').where('id_hash', '=', idHash).execute();
}

export async function removeOtherSessions(
  db: Db,
  accountId: string,
  keptIdHash: Buffer,
) {
  await db
    .deleteFrom('sessions')
    .where('account_id', '=', accountId)
    .where('id_hash', '!=', keptIdHash)
    .execute();
}
