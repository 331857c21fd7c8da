import { sql } from 'kysely';
import {
  listRemoteWorkspaces,
  lookAtRemote,
  placeWorkspace,
  removeRemoteWorkspace,
  renameRemoteWorkspace,
  settleVanished,
} from '../../contract/workspaces';
import {
  amendWorkspace,
  describeWorkspace,
  ownedWorkspace,
  workspacesOf,
} from '../db/workspaces';
import { placeInFolder } from '../sync/placing';
import { askForPass } from '../sync/queue';
import { route } from './route';

export const workspaceRoutes = [
  route(listRemoteWorkspaces, async ({ services: { db }, caller }) => ({
    workspaces: (await workspacesOf(db, caller.id)).map(describeWorkspace),
  })),

  route(placeWorkspace, async ({ services, caller, body }) => {
    const id = await placeInFolder(services, caller.id, body);
    return describeWorkspace(await ownedWorkspace(services.db, caller.id, id));
  }),

  route(
    renameRemoteWorkspace,
    async ({ services: { db }, caller, params, body }) => {
      const { id } = await ownedWorkspace(db, caller.id, params.id);
      await amendWorkspace(db, id, { name: body.name });
      return {};
    },
  ),

  route(removeRemoteWorkspace, async ({ services: { db }, caller, params }) => {
    const { id } = await ownedWorkspace(db, caller.id, params.id);
    await db.deleteFrom('workspaces').where('id', '=', id).execute();
    return {};
  }),

  route(lookAtRemote, async ({ services: { db }, caller, params }) => {
    const { id } = await ownedWorkspace(db, caller.id, params.id);
    await askForPass(db, id, { look: true });
    return {};
  }),

  route(settleVanished, async ({ services: { db }, caller, params, body }) => {
    const { id } = await ownedWorkspace(db, caller.id, params.id);
    await db
      .updateTable('workspaces')
      .set({ answer: JSON.stringify(body) })
      .where('id', '=', id)
      .where(sql`vanished ->> 'id'`, '=', body.id)
      .execute();
    await askForPass(db, id, { look: true });
    return {};
  }),
];
