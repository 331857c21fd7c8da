import { sql } from 'kysely';
import { inSeconds, now, type Db } from './database';
import type { Tables } from './schema';

export type Entitlement = Tables['entitlements'];
type Named = Pick<Entitlement, 'source' | 'key'>;

/** An account's entitlements, the one that lasts longest first. */
export const entitlementsOf = (db: Db, accountId: string) =>
  db
    .selectFrom('entitlements')
    .select([
      'source',
      'key',
      'state',
      'expires_at',
      sql<boolean>`coalesce(expires_at <= now(), false)`.as('expired'),
      sql<boolean>`coalesce(ask_again_at <= now(), false)`.as('due'),
    ])
    .where('account_id', '=', accountId)
    .orderBy('expires_at', order => order.desc().nullsFirst())
    .execute();

export async function holderOf(db: Db, { source, key }: Named) {
  const row = await db
    .selectFrom('entitlements')
    .select('account_id')
    .where('source', '=', source)
    .where('key', '=', key)
    .executeTakeFirst();
  return row?.account_id;
}

/**
 * A slow answer of the store never overwrites a later one. Without `mayMove`, an entitlement that another account
 * holds stays as it is, so of two that claim one at once only the first gets it.
 */
export async function saveEntitlement(
  db: Db,
  entitlement: Entitlement,
  { mayMove } = { mayMove: false },
) {
  await db
    .insertInto('entitlements')
    .values(entitlement)
    .onConflict(conflict => {
      const update = conflict
        .columns(['source', 'key'])
        .doUpdateSet(entitlement)
        .where('entitlements.asked_at', '<=', entitlement.asked_at)
        .where('entitlements.state', '!=', 'replaced');
      return mayMove
        ? update
        : update.where('entitlements.account_id', '=', entitlement.account_id);
    })
    .execute();
}

export async function putOffAsking(db: Db, named: Named, seconds: number) {
  await db
    .updateTable('entitlements')
    .set({ ask_again_at: sql`least(${inSeconds(seconds)}, expires_at)` })
    .where('source', '=', named.source)
    .where('key', '=', named.key)
    .where('expires_at', '>', now)
    .execute();
}
