import { inSeconds, now, type Db } from './database';

export async function addCode(
  db: Db,
  emailHash: Buffer,
  codeHash: Buffer,
  seconds: number,
): Promise<void> {
  await db
    .insertInto('sign_in_codes')
    .values({
      email_hash: emailHash,
      code_hash: codeHash,
      expires_at: inSeconds(seconds),
    })
    .execute();
}

/**
 * Spends one try of each live code of an address, and on a match deletes them all. Mail can arrive late and out of
 * order, so asking again does not void the code before. The row locks make parallel tries count one by one.
 */
export const redeemCode = (
  db: Db,
  emailHash: Buffer,
  codeHash: Buffer,
  mostTries: number,
): Promise<boolean> =>
  db.transaction().execute(async transaction => {
    const live = await transaction
      .updateTable('sign_in_codes')
      .set(column => ({ tries: column('tries', '+', 1) }))
      .where('email_hash', '=', emailHash)
      .where('tries', '<', mostTries)
      .where('expires_at', '>', now)
      .returning('code_hash')
      .execute();
    if (!live.some(row => row.code_hash.equals(codeHash))) return false;
    await transaction
      .deleteFrom('sign_in_codes')
      .where('email_hash', '=', emailHash)
      .execute();
    return true;
  });
