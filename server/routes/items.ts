import { randomUUID } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import type { Received } from '../../contract/endpoint';
import {
  changeFolders,
  eraseNote,
  findLostWrites,
  putNote,
  readFeed,
  WRITE_PROBLEMS,
  writeItems,
  type ItemState,
} from '../../contract/items';
import { nameKey } from '../../src/notes/names';
import {
  addFolders,
  foldersOf,
  removeFolders,
  respellFolders,
} from '../db/folders';
import { madeWrites } from '../db/items';
import { requireRoom } from '../db/room';
import {
  describeWorkspace,
  holding,
  ownedWorkspace,
  workspaceOfNote,
} from '../db/workspaces';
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
  const id =
    query.workspaceId ??
    (await workspaceOfNote(services.db, caller.id, params.id)).id;
  const { outcomes, cursor } = await holding(
    services.db,
    { id, account_id: caller.id },
    (db, row) =>
      applyItemWrites({ ...services, db }, row, [write], query.since),
  );
  if (outcomes[0] !== 'saved') {
    throw new Problem(
      WRITE_PROBLEMS.find(code => code === outcomes[0]) ?? 'invalid',
    );
  }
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
    holding(services.db, { ...params, account_id: caller.id }, (db, row) =>
      applyItemWrites({ ...services, db }, row, body.writes, query.since),
    ),
  ),

  route(putNote, call => writeOneNote(call, { ...call.body, kind: 'note' })),
  route(eraseNote, call => writeOneNote(call, null)),

  route(findLostWrites, async ({ services: { db }, caller, params, body }) => {
    const { id } = await ownedWorkspace(db, caller.id, params.id);
    const made = await madeWrites(db, id, body.etags);
    return { lost: body.etags.filter(etag => !made.has(etag)) };
  }),

  route(changeFolders, ({ services, caller, params, body }) =>
    holding(
      services.db,
      { ...params, account_id: caller.id },
      async (tx, workspace) => {
        const before = workspace.folders_version;
        const added = body.add.filter(isFolderPath);
        const removed = new Map(
          body.remove.filter(isFolderPath).map(path => [nameKey(path), path]),
        );
        const respelled = added.filter(path => removed.delete(nameKey(path)));
        await respellFolders(tx, workspace, respelled);
        await removeFolders(tx, workspace, [...removed.values()]);
        if (await addFolders(tx, workspace, added)) {
          await requireRoom({ ...services, db: tx }, caller.id, {
            kind: 'note',
            bytes: 1,
          });
        }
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
