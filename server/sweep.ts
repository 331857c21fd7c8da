import { sql } from 'kysely';
import { now } from './db/database';
import type { Services } from './services/services';

const EXPIRING = ['sign_in_codes', 'sessions', 'counters', 'consents'] as const;

/** Drops expired rows, the content of what has been in the Trash for 30 days, and stored bytes that no item has any more. */
export async function sweep({ db, media }: Services): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await sql`
    UPDATE items SET text = NULL, sha256 = NULL
    WHERE trashed AND sha256 IS NOT NULL AND written_at < now() - interval '30 days'
  `.execute(db);
  await sql`
    DELETE FROM blobs b WHERE wanted_at < now() - interval '1 day' AND NOT EXISTS
      (SELECT FROM items WHERE kind = 'attachment' AND sha256 = b.sha256 AND workspace_id = b.workspace_id)
  `.execute(db);

  if (!media) return;
  const loose = await db
    .selectFrom('loose_media')
    .select('key')
    .where('expires_at', '<=', now)
    .limit(10_000)
    .execute();
  for (const { key } of loose) {
    await media.remove(key);
    await db.deleteFrom('loose_media').where('key', '=', key).execute();
  }
}
