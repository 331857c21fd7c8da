import type { Account } from '../../contract/account';
import type { Db } from './database';

export const findOrAddAccount = (db: Db, email: string): Promise<Account> =>
  db
    .insertInto('accounts')
    .values({ email })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();

export const accountExists = async (db: Db, id: string) =>
  (await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst()) !== undefined;

/** Every table that holds something of an account cascades from this row. */
export async function removeAccount(db: Db, id: string): Promise<void> {
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}
