import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { RemoteConnection } from '../../contract/connections';
import type { Received } from '../../contract/endpoint';
import type {
  placeWorkspace,
  RemoteWorkspace,
} from '../../contract/workspaces';
import { withOwnRemote } from '../connections/remotes';
import { amendWorkspace } from '../db/workspaces';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import { readMarker, writeMarker } from './marker';
import { askForPass } from './queue';

const locationOf = (
  { kind, smbHost, smbShare }: RemoteConnection,
  remotePath: string,
): RemoteWorkspace['location'] => ({
  kind: kind === 'smb' ? 'smb' : 'cloud_drive',
  provider: kind === 'smb' ? null : kind,
  remotePath,
  smbHost,
  smbShare,
});

/** Gives the id of the workspace that is in the folder from now on. */
export const placeInFolder = (
  services: Services,
  accountId: string,
  { name, moves, ...place }: Received<typeof placeWorkspace>['body'],
) =>
  withOwnRemote(services, accountId, place, async (remote, connection) => {
    const { db } = services;
    const location = locationOf(connection, place.folder);
    const workspaceWith = async (id: string | undefined) =>
      id === undefined
        ? undefined
        : db
            .selectFrom('workspaces')
            .selectAll()
            .where('id', '=', id)
            .executeTakeFirst();

    // The marker of a workspace that has been removed, or has moved on, holds the folder no longer.
    const marker = await readMarker(remote);
    const marked = await workspaceWith(marker?.id);
    const holder = marked?.placement === marker?.placement ? marked : undefined;
    const asked = await workspaceWith(moves);
    const mover = asked?.account_id === accountId ? asked : undefined;

    if (holder) {
      const isOwn = holder.account_id === accountId;
      if (!isOwn || (mover && mover.id !== holder.id)) {
        throw new Problem('folderInUse');
      }
      if (isDeepStrictEqual(holder.location, location)) {
        await amendWorkspace(db, holder.id, { connection_id: connection.id });
        await askForPass(db, holder.id, { look: true });
        return holder.id;
      }
      // It is a copy of a folder that still syncs.
      if (!mover && holder.connection_id && !holder.trouble) {
        throw new Problem('folderInUse');
      }
    }

    const id = (holder ?? mover)?.id ?? randomUUID();
    const placed = {
      connection_id: connection.id,
      location: JSON.stringify(location),
      placement: randomUUID(),
      trouble: null,
    };
    await writeMarker(remote, { id, ...placed }, marker?.file);
    await db.transaction().execute(async tx => {
      await tx
        .insertInto('workspaces')
        .values({ id, account_id: accountId, name, ...placed })
        .onConflict(conflict => conflict.column('id').doUpdateSet(placed))
        .execute();
      await askForPass(tx, id, { look: true });
    });
    return id;
  });
