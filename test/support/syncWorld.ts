import { expect } from 'expect';
import moment from 'moment';
import type { RemoteConnection } from '../../contract/connections';
import { lookAtRemote, type RemoteWorkspace } from '../../contract/workspaces';
import type { Outsider } from '../../dev/remotes/tree';
import { MARKER } from '../../server/sync/marker';
import { connect, type ServerConnection } from '../../src/api/connection';
import { formatOf } from '../../src/notes/formats';
import { bindWorkspace } from '../../src/store/sync/links';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';
import { downloadAttachment } from '../../src/sync/files';
import type { Line } from '../../src/sync/line';
import { syncOnce } from '../../src/sync/pass';
import { pause } from '../../src/utils/pause';
import { connectStandIn } from './remotes';
import { deviceDisk, userOf, type Texts } from './syncDevice';
import type { TestServer } from './testServer';

export const REMOTE_KINDS = ['smb', 'drive_a', 'drive_b', 'drive_c'] as const;

export type TestAccount = Awaited<ReturnType<TestServer['signedIn']>>;

/** A device dates a conflict copy in its own time zone, and the server in UTC. */
export const copyOf = (title: string, day = moment()) =>
  `${title} (conflict ${day.format('YYYY-MM-DD')})`;

export const numberedNotes = (count: number, folder = ''): Texts =>
  Object.fromEntries(
    Array.from({ length: count }, (_, n) => [
      `${folder}Note ${n}.md`,
      `Text ${n}`,
    ]),
  );

/** The app's own connection, for an account that has a session already. */
export const connectionFor = (
  server: string,
  { id, accessToken, refreshToken }: TestAccount,
) =>
  connect({
    server,
    accountId: id,
    onProblem() {},
    secrets: {
      durable: true,
      read: async () => JSON.stringify({ accessToken, refreshToken }),
      async write() {},
      async erase() {},
    },
  }).connection;

/** A device with one synced workspace, whose passes run only when the test says so. */
export async function linkedDevice(
  connection: ServerConnection,
  remoteId: string,
  storage?: Awaited<ReturnType<typeof deviceDisk>>,
) {
  const { disk, transfers, launch } = storage ?? (await deviceDisk());
  const store = await launch();
  const ws = inWorkspace(store, await addWorkspace(store, { name: 'Home' }));
  await bindWorkspace(ws, { ...connection, remoteId });
  const { signal } = new AbortController();
  const line: Line = {
    ws,
    remoteId,
    connection: { ...connection },
    transfers: { ...transfers },
    signal,
  };
  store.fetchMedia = (_, id) => downloadAttachment(line, id).catch(() => null);

  /** Passes until the server has finished with the remote. */
  async function settle(pollMs = 10) {
    for (;;) {
      const state = await syncOnce(line);
      if (!state.busy) return state;
      await pause(pollMs);
    }
  }

  return {
    ...userOf(ws),
    disk,
    line,
    settle,
    pass: () => syncOnce(line),
    /** As Sync now does. */
    sync: async () => {
      await line.connection.call(lookAtRemote, { params: { id: remoteId } });
      return settle();
    },
    /** Does something once, after the server has answered such a request and before the device hears of it. */
    during(method: string, action: () => Promise<unknown>) {
      line.connection.call = async (target, sent) => {
        const reply = await connection.call(target, sent);
        if (target.method === method) {
          line.connection.call = connection.call;
          await action();
        }
        return reply;
      };
    },
  };
}

export type LinkedDevice = Awaited<ReturnType<typeof linkedDevice>>;

/** Another program's view of a workspace's folder. */
export function folderOn(files: Outsider, folder = 'Notes') {
  const at = (path: string) => `${folder}/${path}`;
  return {
    put: (path: string, content: string | Buffer) =>
      files.put(at(path), content),
    bytes: (path: string) => files.bytes(at(path)),
    move: (from: string, to: string) => files.move(at(from), at(to)),
    remove: (path: string) => files.remove(at(path)),
    makeFolder: (path: string) => files.makeFolder(at(path)),
    all: (): Texts =>
      Object.fromEntries(
        files
          .paths(folder)
          .filter(path => path !== MARKER)
          .map(path => [path, files.text(at(path))!]),
      ),
  };
}

/** A fresh account with a workspace in a stand-in remote's folder, which holds these files. */
export async function placedWorkspace(
  server: TestServer,
  kind: RemoteConnection['kind'],
  initial: Texts = {},
) {
  const account = await server.signedIn();
  const standIn = await connectStandIn(server, account, kind);
  const remote = folderOn(standIn.files);
  for (const [path, text] of Object.entries(initial)) remote.put(path, text);
  const { body } = await account.send<RemoteWorkspace>('POST /workspaces', {
    ...standIn.place,
    name: 'Home',
  });
  const device = () =>
    linkedDevice(connectionFor(server.url, account), body.id);
  return { ...standIn, id: body.id, account, remote, device };
}

/** The same with two devices, both up to date. */
export async function syncedPair(
  server: TestServer,
  initial: Texts = {},
  kind: RemoteConnection['kind'] = 'smb',
) {
  const world = await placedWorkspace(server, kind, initial);
  const [laptop, phone] = [await world.device(), await world.device()];
  await laptop.settle();
  await phone.settle();
  return {
    ...world,
    laptop,
    phone,
    /** Syncs until nothing is left to do. Gives the notes, once both devices and the remote have the same. */
    async agreed(): Promise<Texts> {
      for (const device of [laptop, phone]) await device.sync();
      await laptop.settle();
      const notes = await laptop.notes();
      const files = Object.entries(world.remote.all()).filter(([path]) =>
        formatOf(path),
      );
      expect(await phone.notes()).toEqual(notes);
      expect(Object.fromEntries(files)).toEqual(notes);
      return notes;
    },
  };
}
