import { sql } from 'kysely';
import type { Item } from '../../contract/items';
import { MEGABYTE } from '../../src/notes/limits';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import type { Db } from './database';

/** What the database spends on an item, a folder or a blob beside its content, and on the record of a write. */
export const ROW_BYTES = 2048;
export const WRITE_BYTES = 200;

/** Attachments stop short of the limit, so that they never keep a note from syncing. */
const SHARE_OF_LIMIT = { note: 1, attachment: 0.9 };

export interface Claim {
  kind: Item['kind'];
  bytes: number;
}

export const claimOfBlob = (size: number): Claim => ({
  kind: 'attachment',
  bytes: ROW_BYTES + size,
});

export async function countStored(db: Db, workspaceId: string, bytes: number) {
  await sql`UPDATE workspaces SET stored = stored + ${bytes} WHERE id = ${workspaceId}`.execute(
    db,
  );
}

/** A workspace that another transaction holds keeps its figure, since two that waited for each other would never end. */
const recount = (db: Db, accountId: string) =>
  sql`
    UPDATE workspaces w SET stored = counter::float8 * ${WRITE_BYTES}
      + (SELECT coalesce(sum(${ROW_BYTES} + coalesce(octet_length(text), 0)), 0) FROM items WHERE workspace_id = w.id)
      + (SELECT coalesce(sum(${ROW_BYTES} + bytes), 0) FROM blobs WHERE workspace_id = w.id)
      + (SELECT count(*) * ${ROW_BYTES} FROM folders WHERE workspace_id = w.id)
    WHERE id IN (SELECT id FROM workspaces WHERE account_id = ${accountId} FOR NO KEY UPDATE SKIP LOCKED)
  `.execute(db);

/** Those for which the account has no room, when each in turn takes its own. */
export async function withoutRoom<Wanted extends Claim>(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  accountId: string,
  claims: Wanted[],
): Promise<Wanted[]> {
  const growing = claims.filter(({ bytes }) => bytes > 0);
  async function leftOver() {
    let { stored } = await db
      .selectFrom('workspaces')
      .select(sql<number>`sum(stored)`.as('stored'))
      .where('account_id', '=', accountId)
      .executeTakeFirstOrThrow();
    return growing.filter(({ kind, bytes }) => {
      const limit =
        settings.ACCOUNT_STORAGE_MB * MEGABYTE * SHARE_OF_LIMIT[kind];
      const fits = stored + bytes <= limit;
      if (fits) stored += bytes;
      return !fits;
    });
  }
  if (growing.length === 0 || (await leftOver()).length === 0) return [];
  await recount(db, accountId);
  return leftOver();
}

export async function requireRoom(
  services: Pick<Services, 'db' | 'settings'>,
  accountId: string,
  claim: Claim,
): Promise<void> {
  const [refused] = await withoutRoom(services, accountId, [claim]);
  if (refused) throw new Problem('noRoom');
}
