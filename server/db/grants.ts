import { findOrAddAccount } from './accounts';
import type { Db } from './database';
import { saveEntitlement } from './entitlements';

/** The operator's way to give Pro, on a server that sells none. The address need not have signed in yet. */
export async function grantPro(
  db: Db,
  email: string,
  until: Date | null,
): Promise<void> {
  const { id } = await findOrAddAccount(db, email);
  await saveEntitlement(db, {
    source: 'operator',
    key: id,
    account_id: id,
    state: 'ends',
    expires_at: until,
    asked_at: new Date(0),
    ask_again_at: null,
  });
}

/** Takes a grant back, and tells whether there was one. Purchases stay. */
export async function withdrawPro(db: Db, email: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('entitlements')
    .using('accounts')
    .whereRef('accounts.id', '=', 'account_id')
    .where('email', '=', email)
    .where('source', '=', 'operator')
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export const allGrants = (db: Db) =>
  db
    .selectFrom('entitlements')
    .innerJoin('accounts', 'accounts.id', 'account_id')
    .select(['email', 'expires_at as until'])
    .where('source', '=', 'operator')
    .orderBy('email')
    .execute();
