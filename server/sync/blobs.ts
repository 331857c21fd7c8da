import { createHash, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { sha256 as sha256Schema } from '../../contract/items';
import { inSeconds, now, type Db } from '../db/database';
import { anyOf } from '../db/items';
import { claimOfBlob, countStored, requireRoom } from '../db/room';
import type { WorkspaceOfAccount } from '../db/workspaces';
import { Problem } from '../problem';
import { DAY } from '../services/limits';
import type { MediaStorage } from '../services/mediaStorage';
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

function storageOf({ media }: Services) {
  if (!media) throw new Problem('notSetUp', { why: 'S3_URL is not set' });
  return media;
}

/** Gives the hash of the bytes, or null if they are not so many. */
async function streamTo(
  media: MediaStorage,
  key: string,
  open: () => Promise<AsyncIterable<Buffer>>,
  size: number,
): Promise<string | null> {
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
    await media.put(key, body, size);
  } catch (error) {
    if (seen > size || (ended && seen < size)) return null;
    throw broken ? broken.error : error;
  }
  return hash.digest('hex');
}

/** Streams bytes to media storage, and gives their hash. Null, with nothing kept, if they are not what was announced. */
export async function keepBlob(
  services: Services,
  { id: workspace_id, account_id }: WorkspaceOfAccount,
  open: () => Promise<AsyncIterable<Buffer>>,
  announced: { size: number; sha256?: string },
): Promise<string | null> {
  const { db } = services;
  const media = storageOf(services);
  const key = randomUUID();
  // Listed first, so that whatever cuts this short, the sweep finds what it stored.
  await db
    .insertInto('loose_media')
    .values({ key, expires_at: inSeconds(DAY) })
    .execute();
  const sha256 = await streamTo(media, key, open, announced.size);
  if (!sha256) return null;

  const claim = claimOfBlob(announced.size);
  let wanted = false;
  try {
    if (sha256 !== (announced.sha256 ?? sha256)) return null;
    if ((await claimBlobs(db, workspace_id, [sha256])).size > 0) return sha256;
    await requireRoom(services, account_id, claim);
    wanted = true;
  } finally {
    if (!wanted) await media.remove(key);
  }

  await db
    .with('kept', query =>
      query
        .insertInto('blobs')
        .values({ workspace_id, sha256, key, bytes: announced.size })
        .onConflict(conflict => conflict.doNothing())
        .returning('key'),
    )
    .deleteFrom('loose_media')
    .where('key', 'in', query => query.selectFrom('kept').select('key'))
    .execute();
  await countStored(db, workspace_id, claim.bytes);
  return sha256;
}

export async function openBlob(
  services: Services,
  workspaceId: string,
  sha256: string,
): Promise<{ size: number; body: Readable }> {
  const { key, bytes } = await services.db
    .selectFrom('blobs')
    .select(['key', 'bytes'])
    .where('workspace_id', '=', workspaceId)
    .where('sha256', '=', sha256)
    .executeTakeFirstOrThrow(() => new Problem('notFound'));
  return { size: bytes, body: await storageOf(services).get(key) };
}
