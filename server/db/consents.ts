import { inSeconds, now, type Db } from './database';
import type { Tables } from './schema';

export async function addConsent(
  db: Db,
  consent: Omit<Tables['consents'], 'expires_at'>,
  seconds: number,
): Promise<void> {
  await db
    .insertInto('consents')
    .values({ ...consent, expires_at: inSeconds(seconds) })
    .execute();
}

export const findConsent = (db: Db, stateHash: Buffer) =>
  db
    .selectFrom('consents')
    .select('site')
    .where('state_hash', '=', stateHash)
    .executeTakeFirst();

/** Gives a consent once, and only to the session that began it. */
export const takeConsent = (db: Db, stateHash: Buffer, sessionHash: Buffer) =>
  db
    .deleteFrom('consents')
    .where('state_hash', '=', stateHash)
    .where('session_hash', '=', sessionHash)
    .where('expires_at', '>', now)
    .returning(['provider', 'verifier', 'reconnects'])
    .executeTakeFirst();
