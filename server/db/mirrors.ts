import { sql } from 'kysely';
import type { RemoteFile } from '../connectors/connector';
import type { Db } from './database';
import { HEAD, itemsOf, type ItemHead } from './items';

/** What the server knows of an item's file. Only the pass that holds the workspace's lock writes it. */
export type Mirror = Pick<
  ItemHead,
  'id' | 'remote' | 'mirrored_path' | 'sending' | 'recheck'
>;

export const NO_FILE = {
  remote: null,
  mirrored_path: null,
  sending: null,
  recheck: false,
};

/** Equal for a file as it is listed and as it is known, while nothing about it has changed. */
export const stampOf = ({ id, version, path }: RemoteFile) =>
  `${id ?? ''}\t${version}\t${path}`;

/** That of a file in doubt matches none. */
const STAMP = sql`CASE WHEN recheck OR sending IS NOT NULL THEN '?'
  ELSE coalesce(remote ->> 'id', '') || chr(9) || (remote ->> 'version') || chr(9) || (remote ->> 'path') END`;

/** Stamps are much quicker to read than rows. */
export async function knownStamps(db: Db, workspaceId: string) {
  const { stamps } = await itemsOf(db, workspaceId)
    .select(sql<string | null>`string_agg(${STAMP}, chr(10))`.as('stamps'))
    .executeTakeFirstOrThrow();
  return stamps?.split('\n') ?? [];
}

/** Sets aside the files that are just as known, and gives the other files and items. */
export async function compareWithKnown(
  db: Db,
  workspaceId: string,
  listed: RemoteFile[],
  stamps: string[] | null,
) {
  const unseen = new Set(stamps ?? (await knownStamps(db, workspaceId)));
  const unchanged: RemoteFile[] = [];
  const files: RemoteFile[] = [];
  for (const file of listed) {
    (unseen.delete(stampOf(file)) ? unchanged : files).push(file);
  }
  const rows: ItemHead[] =
    unseen.size === 0
      ? []
      : await itemsOf(db, workspaceId)
          .select(HEAD)
          .where(sql<boolean>`${STAMP} = ANY(${[...unseen]})`)
          .orderBy('seq')
          .execute();
  return { unchanged, files, rows };
}

export async function saveMirrors(
  db: Db,
  workspaceId: string,
  mirrors: readonly Mirror[],
): Promise<void> {
  if (mirrors.length === 0) return;
  const rows = mirrors.map(
    ({ id, remote, mirrored_path, sending, recheck }) => ({
      ...{ id, remote, mirrored_path, sending, recheck },
    }),
  );
  await sql`
    UPDATE items SET remote = m.remote, mirrored_path = m.mirrored_path, sending = m.sending, recheck = m.recheck
    FROM jsonb_to_recordset(${JSON.stringify(rows)})
      AS m (id uuid, remote jsonb, mirrored_path text, sending jsonb, recheck boolean)
    WHERE items.id = m.id AND items.id = ANY(${rows.map(row => row.id)}) AND workspace_id = ${workspaceId}
  `.execute(db);
}

export async function remoteCursorOf(db: Db, workspaceId: string) {
  const row = await db
    .selectFrom('remote_cursors')
    .select('cursor')
    .where('workspace_id', '=', workspaceId)
    .executeTakeFirst();
  return row?.cursor ?? null;
}

export async function saveRemoteCursor(
  db: Db,
  workspace_id: string,
  cursor: string | null,
): Promise<void> {
  await db
    .insertInto('remote_cursors')
    .values({ workspace_id, cursor })
    .onConflict(conflict =>
      conflict
        .column('workspace_id')
        .doUpdateSet({ cursor: sql.ref('excluded.cursor') }),
    )
    .execute();
}
