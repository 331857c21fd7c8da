import { sql, type Selectable, type Updateable } from 'kysely';
import type { RemoteWorkspace } from '../../contract/workspaces';
import { Problem } from '../problem';
import { inSeconds, type Db } from './database';
import type { Tables } from './schema';

export type WorkspaceRow = Selectable<Tables['workspaces']>;

export type WorkspaceOfAccount = Pick<WorkspaceRow, 'id' | 'account_id'>;

/** Short of the minute between a device's passes, so that each of them finds a look due. */
const LOOK_EVERY_SECONDS = 45;

const withStatus = (db: Db, accountId: string) =>
  db
    .selectFrom('workspaces as w')
    .selectAll()
    .select(eb => [
      sql<number>`(SELECT count(*)::int FROM items WHERE workspace_id = w.id AND pending)`.as(
        'waiting',
      ),
      eb('look_asked_at', '<', inSeconds(-LOOK_EVERY_SECONDS)).as('lookDue'),
    ])
    .where('account_id', '=', accountId);

const notFound = () => new Problem('notFound');

export const workspacesOf = (db: Db, accountId: string) =>
  withStatus(db, accountId).orderBy('name').execute();

/** Another account's workspace is not found, just as a missing one. */
export const ownedWorkspace = (db: Db, accountId: string, id: string) =>
  withStatus(db, accountId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);

export const describeWorkspace = (
  row: WorkspaceRow & { waiting: number },
): RemoteWorkspace => ({
  id: row.id,
  name: row.name,
  connectionId: row.connection_id,
  location: row.location,
  trouble: row.connection_id ? row.trouble : 'reconnect',
  busy: row.asked > row.served,
  waiting: row.waiting,
  vanished: row.answer ? null : row.vanished,
  skipped: row.skipped,
});

/** A transaction in which nothing else writes to the workspace. */
export const holding = <Result>(
  db: Db,
  { id, account_id }: WorkspaceOfAccount,
  work: (tx: Db, workspace: WorkspaceRow) => Promise<Result>,
) =>
  db.transaction().execute(async tx => {
    const workspace = await tx
      .selectFrom('workspaces')
      .selectAll()
      .where('id', '=', id)
      .where('account_id', '=', account_id)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    return work(tx, workspace);
  });

export async function amendWorkspace(
  db: Db,
  id: string,
  change: Updateable<Tables['workspaces']>,
): Promise<void> {
  await db.updateTable('workspaces').set(change).where('id', '=', id).execute();
}

/** `workspaceId` tells apart the copies of a note that the account has in two workspaces. */
export const workspaceOfNote = (
  db: Db,
  accountId: string,
  id: string,
  workspaceId?: string,
) =>
  db
    .selectFrom('items')
    .innerJoin('workspaces', 'workspaces.id', 'workspace_id')
    .select(['workspaces.id', 'account_id'])
    .where('items.id', '=', id)
    .where('account_id', '=', accountId)
    .$if(Boolean(workspaceId), all =>
      all.where('workspace_id', '=', workspaceId!),
    )
    .executeTakeFirstOrThrow(notFound);
