import { z } from 'zod';
import type { Db } from '../db/database';
import type { WorkspaceRow } from '../db/workspaces';
import { Problem } from '../problem';

// A cursor is a position in the feed, and the newest write that its holder has been told of. A database that lacks
// that write was restored from a backup, however far its counter has come since.

export const cursorAt = (position: number, workspace: WorkspaceRow) =>
  `${position}.${workspace.counter}.${workspace.last_etag ?? workspace.id}`;

const count = z.coerce.number().int().min(0);
const cursorParts = z.tuple([count, count, z.uuid()]);

export async function positionOf(
  db: Db,
  workspace: WorkspaceRow,
  cursor: string | undefined,
): Promise<number> {
  if (!cursor || cursor === '0') return 0;
  const { data } = cursorParts.safeParse(cursor.split('.'));
  if (!data || data[0] > data[1]) throw new Problem('cursorVoid');
  const [position, seq, etag] = data;
  if (seq === 0 || cursor === cursorAt(position, workspace)) return position;
  const write = await db
    .selectFrom('writes')
    .select('seq')
    .where('workspace_id', '=', workspace.id)
    .where('etag', '=', etag)
    .executeTakeFirst();
  if (write?.seq !== seq) throw new Problem('cursorVoid');
  return position;
}
