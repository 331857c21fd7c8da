import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { sha256 as sha256Schema } from '../../contract/items';
import { inSeconds, now, type Db } from '../db/database';
import { anyOf } from '../db/items';
import { Problem } from '../problem';
import { DAY } from '../services/limits';
import type { Services } from '../services/services';

// Within a workspace, an attachment's bytes are known by their SHA-256.

export const hashOfBytes = (bytes: Uint8Array | string) =>
  createHash('sha256').update(bytes).digest('hex');

/** Gives the sizes of those that the workspace has, and keeps the sweep off them. */
export async function claimBlobs(
  db: Db,
  workspaceId: string,
  hashes: string[],
): Promise<Map<string, number>> {
  const valid = hashes.filter(hash => sha256Schema.safeParse(hash).success);
  if (valid.length === 0) return new Map();
  const rows = await db
    .updateTable('blobs')
    .set({ wanted_at: now })
    .where('workspace_id', '=', workspaceId)
    .where('sha256', '=', anyOf(valid))
    .returning(['sha256', 'bytes'])
    .execute();
  return new Map(rows.map(row => [row.sha256, row.bytes]));
}

/** Streams bytes to media storage, and gives their hash. Null, with nothing kept, if they are not what was announced. */
export async function keepBlob(
  { db, media }: Services,
  workspace_id: string,
  open: () => Promise<AsyncIterable<Buffer>>,
  announced: { size: number; sha256?: string },
): Promise<string | null> {
  const key = randomUUID();
  // Listed first, so that whatever cuts this short, the sweep finds what it stored.
  await db
    .insertInto('loose_media')
    .values({ key, expires_at: inSeconds(DAY) })
    .execute();

  const hash = createHash('sha256');
  let seen = 0;
  /** Why the source broke off, which the storage's own failure would hide. */
  let broken: { error: unknown } | undefined;
  let ended = false;
  async function* measured() {
    try {
      for await (const chunk of await open()) {
        seen += chunk.length;
        hash.update(chunk);
        yield chunk;
      }
      ended = true;
    } catch (error) {
      if (!body.destroyed) broken = { error };
      throw error;
    }
  }
  const body = Readable.from(measured(), { objectMode: false });
  try {
    await media.put(key, body, announced.size);
  } catch (error) {
    if (seen > announced.size || (ended && seen < announced.size)) return null;
    throw broken ? broken.error : error;
  }

  const sha256 = hash.digest('hex');
  if (sha256 !== (announced.sha256 ?? sha256)) return null;
  await db
    .with('kept', query =>
      query
        .insertInto('blobs')
        .values({ workspace_id, sha256, key, bytes: announced.size })
        .onConflict(conflict =>
          conflict
            .columns(['workspace_id', 'sha256'])
            .doUpdateSet({ wanted_at: now }),
        )
        .returning('key'),
    )
    .deleteFrom('loose_media')
    .where('key', 'in', query => query.selectFrom('kept').select('key'))
    .execute();
  return sha256;
}

export async function openBlob(
  { db, media }: Services,
  workspaceId: string,
  sha256: string,
): Promise<{ size: number; body: Readable }> {
  const { key, bytes } = await db
    .selectFrom('blobs')
    .select(['key', 'bytes'])
    .where('workspace_id', '=', workspaceId)
    .where('sha256', '=', sha256)
    .executeTakeFirstOrThrow(() => new Problem('notFound'));
  return { size: bytes, body: await media.get(key) };
}
