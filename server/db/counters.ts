import { sql } from 'kysely';
import { inSeconds, type Db } from './database';

/** Counts one use in a window that opens with the first. One statement, so that servers can't count past each other. */
export async function countUse(db: Db, keyHash: Buffer, seconds: number) {
  const open = sql`counters.expires_at > now()`;
  return db
    .insertInto('counters')
    .values({ key_hash: keyHash, used: 1, expires_at: inSeconds(seconds) })
    .onConflict(conflict =>
      conflict.column('key_hash').doUpdateSet({
        used: sql`CASE WHEN ${open} THEN counters.used + 1 ELSE 1 END`,
        expires_at: sql`CASE WHEN ${open} THEN counters.expires_at ELSE excluded.expires_at END`,
      }),
    )
    .returning([
      'used',
      sql<number>`ceil(extract(epoch FROM expires_at - now()))::integer`.as(
        'secondsLeft',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function uncountUse(db: Db, keyHash: Buffer): Promise<void> {
  await db
    .updateTable('counters')
    .set({ used: sql`greatest(used - 1, 0)` })
    .where('key_hash', '=', keyHash)
    .execute();
}
