import { randomUUID } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Received } from '../../contract/endpoint';
import {
  changeFolders,
  eraseNote,
  putNote,
  readFeed,
  writeItems,
  type ItemState,
} from '../../contract/items';
import { addFolders, foldersOf, removeFolders } from '../db/folders';
import { describeWorkspace, holding, ownedWorkspace } from '../db/workspaces';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import type { Caller } from '../services/sessions';
import { feedPage } from '../sync/feed';
import { isFolderPath } from '../sync/paths';
import { askForPass } from '../sync/queue';
import { applyItemWrites } from '../sync/writes';
import { route } from './route';

type NoteCall = Received<typeof eraseNote> & {
  services: Services;
  caller: Caller;
  reply: FastifyReply;
};

async function writeOneNote(
  { services, caller, params, query, headers, reply }: NoteCall,
  state: ItemState | null,
) {
  const ifMatch = headers['if-match']?.replaceAll('"', '') ?? null;
  if (ifMatch === null && !(state && headers['if-none-match'])) {
    throw new Problem('preconditionRequired');
  }
  const etag = headers['idempotency-key'] ?? randomUUID();
  const write = { id: params.id, mutationId: etag, ifMatch, state };
  const { outcomes, cursor } = await holding(
    services.db,
    { id: query.workspaceId, account_id: caller.id },
    (tx, workspace) => applyItemWrites(tx, workspace, [write], query.since),
  );
  if (outcomes[0] === 'stale') throw new Problem('stale');
  if (outcomes[0] !== 'saved') throw new Problem('invalid');
  reply.header('etag', `"${etag}"`);
  return { etag, cursor };
}

export const itemRoutes = [
  route(readFeed, async ({ services: { db }, caller, params, query }) => {
    const workspace = await ownedWorkspace(db, caller.id, params.id);
    // A remote is looked at only while some device is there to hear of it.
    if (workspace.lookDue && workspace.look_asked <= workspace.served) {
      await askForPass(db, workspace.id, { look: true });
      workspace.asked++;
    }
    return {
      ...(await feedPage(db, workspace, query.since)),
      foldersVersion: workspace.folders_version,
      workspace: describeWorkspace(workspace),
    };
  }),

  route(writeItems, ({ services, caller, params, query, body }) =>
    holding(services.db, { ...params, account_id: caller.id }, (tx, row) =>
      applyItemWrites(tx, row, body.writes, query.since),
    ),
  ),

  route(putNote, call => writeOneNote(call, { ...call.body, kind: 'note' })),
  route(eraseNote, call => writeOneNote(call, null)),

  route(changeFolders, ({ services, caller, params, body }) =>
    holding(
      services.db,
      { ...params, account_id: caller.id },
      async (tx, workspace) => {
        const before = workspace.folders_version;
        const added = body.add.filter(isFolderPath);
        await removeFolders(tx, workspace, body.remove.filter(isFolderPath));
        await addFolders(tx, workspace, added, added);
        const version = workspace.folders_version;
        if (version !== before) await askForPass(tx, workspace.id);
        const rows = await foldersOf(tx, workspace.id)
          .where('removed', '=', false)
          .execute();
        return { folders: rows.map(row => row.path), version };
      },
    ),
  ),
];
