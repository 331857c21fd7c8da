import { sql } from 'kysely';
import { BATCH_BYTES, BATCH_ITEMS, type Item } from '../../contract/items';
import type { Db } from '../db/database';
import { itemsOf, type ItemRow } from '../db/items';
import type { WorkspaceRow } from '../db/workspaces';
import { cursorAt, positionOf } from './cursor';

const toItem = (row: ItemRow): Item => ({
  id: row.id,
  etag: row.etag,
  kind: row.kind,
  path: row.path,
  title: row.title,
  content: row.text?.toString() ?? row.sha256,
  bytes: row.bytes,
  trashed: row.trashed,
  createdAt: row.created_at,
  updatedAt: row.updated_at,
});

/** The first of these items in the order of writing, as many as make a batch. */
export const firstBatch = (
  db: Db,
  items: ReturnType<typeof itemsOf>,
  most = BATCH_ITEMS,
) =>
  db
    .selectFrom(
      items
        .selectAll()
        .select(
          sql<number>`coalesce(sum(octet_length(text)) OVER (ORDER BY seq ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING), 0)`.as(
            'earlier',
          ),
        )
        .orderBy('seq')
        .limit(most)
        .as('batch'),
    )
    .where('earlier', '<', BATCH_BYTES)
    .orderBy('seq');

export async function feedPage(
  db: Db,
  workspace: WorkspaceRow,
  since: string | undefined,
) {
  const { id, counter } = workspace;
  const after = (seq: number) =>
    itemsOf(db, id).where('seq', '>', seq).where('seq', '<=', counter);

  const position = await positionOf(db, workspace, since);
  const rows =
    position < counter
      ? await firstBatch(db, after(position)).selectAll().execute()
      : [];
  const reached = rows.at(-1)?.seq ?? counter;
  const [{ remaining }] =
    reached < counter
      ? await after(reached)
          .select(sql<number>`count(*)::int`.as('remaining'))
          .execute()
      : [{ remaining: 0 }];
  const items = rows.map(toItem);
  return {
    notes: items.filter(({ kind }) => kind === 'note'),
    attachments: items.filter(({ kind }) => kind === 'attachment'),
    cursor: cursorAt(remaining > 0 ? reached : counter, workspace),
    remaining,
  };
}
