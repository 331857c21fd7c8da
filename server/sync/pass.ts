import { sql } from 'kysely';
import { MOST_SKIPPED, type RemoteTrouble } from '../../contract/workspaces';
import { openRemote } from '../connections/remotes';
import { RemoteError, type RemoteErrorKind } from '../connectors/connector';
import { inSeconds, now, type Db } from '../db/database';
import { itemsOf } from '../db/items';
import { NO_FILE, saveRemoteCursor } from '../db/mirrors';
import { amendWorkspace, holding, type WorkspaceRow } from '../db/workspaces';
import { DAY } from '../services/limits';
import type { Services } from '../services/services';
import type { Pass } from './context';
import { look } from './look';
import { checkMarker } from './marker';
import { askAgainIfWanted, askForPass } from './queue';
import { pendingFolders, sendFolders, sendSpellings } from './remoteFolders';
import { sendPending } from './send';

const TROUBLES: Record<RemoteErrorKind, RemoteTrouble | null> = {
  unreachable: 'unreachable',
  reconnect: 'reconnect',
  full: 'full',
  notFound: 'folderGone',
  refused: 'noRights',
  exists: 'failed',
  changed: 'failed',
  throttled: null,
};

/** In a folder that was chosen anew nothing is known, so a comparison deletes nothing on either side. */
const forgetRemote = (db: Db, workspace: WorkspaceRow) =>
  holding(db, workspace, async tx => {
    const { id, placement } = workspace;
    const own = ['workspace_id', '=', id] as const;
    await tx
      .updateTable('items')
      .set(NO_FILE)
      .where(...own)
      .execute();
    await tx
      .deleteFrom('folders')
      .where(...own)
      .where('removed', '=', true)
      .execute();
    await tx
      .updateTable('folders')
      .set({ pending: true })
      .where(...own)
      .execute();
    await saveRemoteCursor(tx, id, null);
    const blank = { vanished: null, answer: null };
    Object.assign(workspace, blank);
    await amendWorkspace(tx, id, { ...blank, mirrored_placement: placement });
  });

/** A size and a time can hide an edit, so once a day every note is read. */
async function doubtNowAndThen({ db, workspace }: Pass) {
  await sql`
    WITH due AS (
      UPDATE workspaces SET hashed_at = ${now} WHERE id = ${workspace.id} AND hashed_at < ${inSeconds(-DAY)} RETURNING id
    ) UPDATE items SET recheck = true WHERE workspace_id = (SELECT id FROM due) AND EXISTS (SELECT FROM due)
      AND kind = 'note' AND remote IS NOT NULL`.execute(db);
}

async function mirror(pass: Pass) {
  const { db, connector, workspace } = pass;
  await checkMarker(connector, workspace);
  await sendSpellings(pass);
  const cutShort = await itemsOf(db, workspace.id)
    .select('id')
    .where(sql<boolean>`pending AND sending IS NOT NULL`)
    .limit(1)
    .executeTakeFirst();
  if (
    cutShort ||
    workspace.look_asked > workspace.served ||
    workspace.trouble
  ) {
    if (!connector.exactVersions) await doubtNowAndThen(pass);
    await look(pass, { whole: Boolean(cutShort) });
  }

  const folders = await pendingFolders(pass);
  const outcome = await sendPending(pass, 'look');
  if (outcome === 'turnOver') return askForPass(db, workspace.id);
  if (outcome === 'clashed') {
    await look(pass, { whole: true });
    if ((await sendPending(pass, 'park')) === 'clashed') {
      await look(pass, { whole: true });
    }
    await sendPending(pass, 'yield');
  }
  await sendFolders(pass, folders);
}

async function serve(
  services: Services,
  db: Db,
  workspace: WorkspaceRow,
  signal?: AbortSignal,
) {
  const { id, connection_id: connectionId, location } = workspace;
  const skipped = new Map(workspace.skipped.map(one => [one.path, one.why]));
  let trouble: RemoteTrouble | null = null;
  let failed = false;
  try {
    if (!connectionId) throw new RemoteError('reconnect');
    if (workspace.mirrored_placement !== workspace.placement) {
      await forgetRemote(db, workspace);
    }
    const folder = location.remotePath;
    const connector = await openRemote(services, { connectionId, folder });
    const pass = { services, db, workspace, connector, skipped, signal };
    await mirror(pass).finally(() => connector.close());
  } catch (error) {
    if (signal?.aborted) return;
    failed = true;
    trouble = error instanceof RemoteError ? TROUBLES[error.code] : 'failed';
    services.log.warn({ err: error }, 'A sync pass failed');
  }

  await db
    .updateTable('workspaces')
    .set({
      served: workspace.asked,
      // The wait for the next look starts now, or a slow remote would be listed without a pause.
      ...(workspace.look_asked > workspace.served && { look_asked_at: now }),
      trouble,
      unfinished:
        trouble !== 'reconnect' &&
        (failed ||
          sql`EXISTS (SELECT FROM items WHERE workspace_id = ${id} AND pending)`),
      skipped: JSON.stringify(
        Array.from(skipped, ([path, why]) => ({
          path: path.replace(/[\p{Cc}\p{Cs}]/gu, '?'),
          why,
        })).slice(0, MOST_SKIPPED),
      ),
    })
    .where('id', '=', id)
    .execute();
}

/**
 * Brings a workspace and its remote together, unless some server is doing so. The lock belongs to a connection of
 * `pool`, so it ends with the process that holds it; the queue's own locks would outlast a dead server by hours.
 */
export async function runPass(
  services: Services,
  pool: Db,
  id: string,
  signal?: AbortSignal,
): Promise<void> {
  await pool.connection().execute(async db => {
    const key = sql`hashtextextended(${`pass ${id}`}, 0)`;
    const { rows } = await sql<{
      locked: boolean;
    }>`SELECT pg_try_advisory_lock(${key}) AS locked`.execute(db);
    if (!rows[0].locked) return;
    try {
      const workspace = await db
        .selectFrom('workspaces')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      if (workspace) await serve(services, db, workspace, signal);
    } finally {
      await sql`SELECT pg_advisory_unlock(${key})`.execute(db);
    }
    await askAgainIfWanted(db, id);
  });
}
