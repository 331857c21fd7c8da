import {
  listRemoteWorkspaces,
  placeWorkspace,
  removeRemoteWorkspace,
  type RemoteWorkspace,
} from '../../contract/workspaces';
import type { ServerConnection } from '../api/connection';
import { isProblem, ServerProblem } from '../api/http';
import type { Transfers } from '../platform/ports/transfers';
import {
  bindWorkspace,
  listLinks,
  readLink,
  type SyncLink,
} from '../store/sync/links';
import { typedName } from '../store/typedName';
import type { Store, WorkspaceStore } from '../store/types';
import {
  addWorkspace,
  changeWorkspace,
  inWorkspace,
  readWorkspace,
  removeWorkspace,
  WORKSPACE_NAME_LENGTH,
} from '../store/workspaces';
import { observable } from '../utils/observable';
import { Refusal } from '../utils/refusal';
import { serves } from './line';
import { startRunner, type Runner, type Surroundings } from './runner';
import type { SyncActions, SyncStatus } from './types';

/** Syncs the device's synced workspaces, outside React. With none, it makes no request. */
export function openSyncKeeper(
  store: Store,
  transfers: Transfers,
  now: Surroundings,
) {
  const runners = new Map<string, Runner>();
  const statuses = observable<Partial<Record<string, SyncStatus>>>({});
  const publish = (id: string, status?: SyncStatus) =>
    statuses.set({ ...statuses.get(), [id]: status });
  const workspaceOf = ({ workspaceId: id, key }: SyncLink) =>
    inWorkspace(store, { id, key });
  let closed = false;

  function start(link: SyncLink) {
    if (closed) return;
    const ws = workspaceOf(link);
    const onStatus = (status: SyncStatus) => publish(ws.id, status);
    const runner = startRunner({
      ws,
      link,
      transfers,
      surroundings: () => now,
      onStatus,
    });
    runners.set(ws.id, runner);
    runner.changed().catch(() => {});
    void runner.run();
  }

  /** Does the work with no pass under way, and then goes on with whatever link the workspace has. */
  async function betweenPasses(
    ws: WorkspaceStore,
    work: () => Promise<unknown>,
  ) {
    await runners.get(ws.id)?.stop();
    runners.delete(ws.id);
    try {
      await work();
    } finally {
      const link = (await readLink(store, ws)) as SyncLink | null;
      if (link) start(link);
      else publish(ws.id);
    }
  }

  const started = listLinks(store).then(links => links.forEach(start));
  started.catch(() => {});
  const runnerOf = (ws: WorkspaceStore) =>
    started.then(() => runners.get(ws.id));
  store.fetchMedia = async (ws, id) =>
    (await runnerOf(ws))?.fetchMedia(id) ?? null;
  const unsubscribe = store.subscribe(({ workspaceId, subject }) => {
    if (!['notes', 'folders', 'attachments', 'workspaces'].includes(subject))
      return;
    runners
      .get(workspaceId)
      ?.changed()
      .catch(() => {});
  });

  async function account() {
    await started;
    const { connection } = now;
    if (!connection) throw new ServerProblem('signedOut');
    const links = (await listLinks(store)).filter(link =>
      serves(connection, link),
    );
    return {
      connection,
      linkTo: (remote: RemoteWorkspace) =>
        links.find(link => link.remoteId === remote.id),
      linkOf: (ws: WorkspaceStore) =>
        links.find(link => link.workspaceId === ws.id),
    };
  }

  const bind = (
    ws: WorkspaceStore,
    { server, accountId, credentialRef }: ServerConnection,
    remote: RemoteWorkspace,
  ) =>
    betweenPasses(ws, async () => {
      await bindWorkspace(ws, { server, accountId, remoteId: remote.id });
      await changeWorkspace(ws, { ...remote.location, credentialRef });
    });

  async function bring(
    { connection, linkTo }: Awaited<ReturnType<typeof account>>,
    remote: RemoteWorkspace,
  ) {
    const link = linkTo(remote);
    if (link) return readWorkspace(workspaceOf(link));
    const ws = inWorkspace(
      store,
      await addWorkspace(store, { name: remote.name }),
    );
    await bind(ws, connection, remote);
    return readWorkspace(ws);
  }

  const actions: SyncActions = {
    async link(ws, place) {
      const { connection, linkTo, linkOf } = await account();
      const { name } = await readWorkspace(ws);
      const body = { ...place, name, moves: linkOf(ws)?.remoteId };
      const remote = await connection.call(placeWorkspace, { body });
      const link = linkTo(remote);
      if (!link) return bind(ws, connection, remote);
      if (link.workspaceId !== ws.id) {
        throw new Refusal('sync.refused.alreadyHere', { name: link.name });
      }
      await changeWorkspace(ws, remote.location);
      void runners.get(ws.id)?.run();
    },

    async create(typed, place) {
      const name = typedName(typed, WORKSPACE_NAME_LENGTH);
      const signedIn = await account();
      const body = { ...place, name };
      return bring(
        signedIn,
        await signedIn.connection.call(placeWorkspace, { body }),
      );
    },

    async elsewhere() {
      const { connection, linkTo } = await account();
      const { workspaces } = await connection.call(listRemoteWorkspaces, {});
      return workspaces.filter(remote => !linkTo(remote));
    },

    join: async remote => bring(await account(), remote),

    async remove(ws, { fromAccount = false } = {}) {
      await started;
      if (fromAccount) {
        const { connection, linkOf } = await account();
        const id = linkOf(ws)?.remoteId;
        if (!id) throw new Refusal('sync.trouble.otherAccount.advice');
        await connection
          .call(removeRemoteWorkspace, { params: { id } })
          .catch((error: unknown) => {
            if (!isProblem(error, 'notFound')) throw error;
          });
      }
      await betweenPasses(ws, () => removeWorkspace(ws));
    },

    async syncNow(ws) {
      await store.flush();
      await (await runnerOf(ws))?.run({ look: true });
    },

    answer: async (ws, answer) => (await runnerOf(ws))?.answer(answer),
  };

  return {
    actions,
    statuses,

    /** Tries again at once, as when the account changes, the network returns or the app comes to the front. */
    wake(surroundings = now) {
      now = surroundings;
      for (const runner of runners.values()) {
        if (now.online) void runner.run();
        else runner.wentOffline();
      }
    },

    async close() {
      closed = true;
      unsubscribe();
      await Promise.all(Array.from(runners.values(), runner => runner.stop()));
    },
  };
}

export type SyncKeeper = ReturnType<typeof openSyncKeeper>;
