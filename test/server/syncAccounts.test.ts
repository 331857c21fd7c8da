import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { expect } from 'expect';
import type { Item } from '../../contract/items';
import { hashOfBytes } from '../../server/sync/blobs';
import { MARKER } from '../../server/sync/marker';
import type { ServerConnection } from '../../src/api/connection';
import {
  addWorkspace,
  changeWorkspace,
  inWorkspace,
  listWorkspaces,
} from '../../src/store/workspaces';
import { openSyncKeeper } from '../../src/sync/keeper';
import { connectStandIn, consentTo } from '../support/remotes';
import { eventually } from '../support/steps';
import { deviceDisk, userOf } from '../support/syncDevice';
import { sharedServer } from '../support/syncServer';
import {
  connectionFor,
  folderOn,
  placedWorkspace,
  syncedPair,
} from '../support/syncWorld';
import { startTestServer } from '../support/testServer';

const server = sharedServer();

const around = (connection: ServerConnection | null, online = true) => ({
  connection,
  online,
  lapsed: false,
});

/** A device that syncs by itself, as the app does, and has joined a workspace. */
async function runningDevice(t: TestContext) {
  const world = await placedWorkspace(server, 'drive_b', { 'A.md': 'One' });
  const connection = connectionFor(server.url, world.account);
  const { disk, launch, transfers } = await deviceDisk();
  async function start(surroundings = around(connection)) {
    const store = await launch();
    const keeper = openSyncKeeper(store, transfers, surroundings);
    t.after(keeper.close);
    const shows = (status: Record<string, unknown>) =>
      eventually(() =>
        expect(Object.values(keeper.statuses.get())[0]).toMatchObject(status),
      );
    return { ...keeper, store, shows };
  }
  const app = await start();
  const [found] = await app.actions.elsewhere();
  const ws = inWorkspace(app.store, await app.actions.join(found));
  await app.shows({ state: 'idle', lastSyncAt: expect.any(Number) });
  return { ...world, ...userOf(ws), connection, disk, app, start };
}

test("one account can't read or write another's workspace, notes, media or connection", async () => {
  const files = { 'A.md': 'Private', 'photo.png': 'Photo' };
  const owner = await syncedPair(server, files);
  const other = await placedWorkspace(server, 'smb');
  const { send } = other.account;
  const { body: feed } = await owner.account.send<{ notes: Item[] }>(
    `GET /workspaces/${owner.id}/notes`,
  );
  const state = { ...feed.notes[0], content: 'Changed' };
  const write = {
    id: state.id,
    mutationId: randomUUID(),
    ifMatch: state.etag,
    state,
  };
  const [workspace, note] = [`/workspaces/${owner.id}`, `/notes/${state.id}`];
  const photo = hashOfBytes('Photo');

  const calls: Record<string, object | undefined> = {
    [`GET ${workspace}/notes`]: undefined,
    [`POST ${workspace}/notes`]: { writes: [write] },
    [`PUT ${note}?workspaceId=${owner.id}`]: state,
    [`DELETE ${note}?workspaceId=${owner.id}`]: undefined,
    [`PUT ${note}`]: state,
    [`POST ${workspace}/lost-writes`]: { etags: [state.etag] },
    [`PATCH ${workspace}/folders`]: { add: ['X'], remove: [] },
    [`PATCH ${workspace}`]: { name: 'Mine' },
    [`POST ${workspace}/sync`]: undefined,
    [`POST ${workspace}/vanished`]: { id: photo, answer: 'delete' },
    [`DELETE ${workspace}`]: undefined,
    [`POST ${workspace}/attachments`]: {},
    [`POST ${note}/attachments`]: {},
    [`GET ${workspace}/attachments/${photo}`]: undefined,
    [`GET ${note}/attachments/${photo}`]: undefined,
    [`GET /workspaces/${other.id}/attachments/${photo}`]: undefined,
    'POST /workspaces': { ...owner.place, name: 'Mine' },
  };
  for (const [line, body] of Object.entries(calls)) {
    expect([
      line,
      (await send(line, body, { 'if-match': state.etag })).status,
    ]).toEqual([line, 404]);
  }
  const claim = {
    ...write,
    ifMatch: null,
    state: { ...state, kind: 'attachment', content: photo },
  };
  expect(
    (
      await send(`POST /workspaces/${other.id}/notes`, {
        writes: [write, claim],
      })
    ).body.outcomes,
  ).toEqual(['stale', 'missingBytes']);
  other.files.makeFolder('Loot');
  await send('POST /workspaces', {
    ...other.place,
    folder: 'Loot',
    name: 'Mine',
    moves: owner.id,
  });
  expect(JSON.stringify((await send('GET /workspaces')).body)).not.toContain(
    owner.id,
  );
  await owner.agreed();
  expect([owner.remote.all(), other.files.paths('Loot')]).toEqual([
    files,
    [MARKER],
  ]);
});

test('a path that leaves the folder, or is hidden in it, is refused', async () => {
  const { id, account, files, laptop } = await syncedPair(server);
  const paths = [
    '../Out.md',
    '/Top.md',
    'a//b.md',
    '.git/config.md',
    'a\n!b.md',
    'run.sh',
    `${'a/'.repeat(101)}b.md`,
  ];
  const writes = paths.map(path => ({
    ...{ id: randomUUID(), mutationId: randomUUID(), ifMatch: null },
    state: {
      kind: 'note',
      path,
      content: '',
      title: null,
      trashed: false,
      createdAt: 0,
      updatedAt: 0,
    },
  }));
  const { body } = await account.send(`POST /workspaces/${id}/notes`, {
    writes,
  });
  expect(body.outcomes).toEqual(paths.map(() => 'refused'));
  await laptop.sync();
  expect(files.paths()).toEqual([`Notes/${MARKER}`]);
});

test('with only on-device workspaces, a signed-in device makes no request', async () => {
  const { launch, transfers } = await deviceDisk();
  const store = await launch();
  const calls: unknown[] = [];
  const connection = {
    call: calls.push.bind(calls),
  } as unknown as ServerConnection;
  const keeper = openSyncKeeper(store, transfers, around(connection));
  const ws = inWorkspace(store, await addWorkspace(store, { name: 'Home' }));
  await userOf(ws).add({ 'A.md': 'One' });
  keeper.wake();
  await keeper.actions.syncNow(ws);
  await keeper.close();
  expect(calls).toEqual([]);
});

test('offline edits wait through a restart, and go when the network returns', async t => {
  const { app, start, connection, edit, remote } = await runningDevice(t);
  app.wake(around(connection, false));
  await edit('A.md', 'Two');
  await app.shows({ state: 'offline', waiting: 1, unsent: 1 });
  await app.close();

  server.network.fail('offline', /./);
  const again = await start(around(connection, false));
  await again.shows({ state: 'offline', waiting: 1 });
  await eventually(async () =>
    expect((await listWorkspaces(again.store))[0].syncState).toBe('offline'),
  );
  server.network.mend();
  again.wake(around(connection));
  await again.shows({ state: 'idle', waiting: 0 });
  expect(remote.all()).toEqual({ 'A.md': 'Two' });
});

test('rule 24: on a full device the old version stays whole, the cursor stays put, and the user is told', async t => {
  const { app, ws, disk, remote, notes } = await runningDevice(t);
  remote.put('A.md', 'Two');
  disk.around = execute => async statements => {
    if (statements.at(-1)![0] === 'COMMIT')
      throw Object.assign(new Error('Full'), { code: 13 });
    return execute(statements);
  };
  await app.actions.syncNow(ws);
  await app.shows({ state: 'error', trouble: 'diskFull' });
  expect(await notes()).toEqual({ 'A.md': 'One' });
  delete disk.around;
  await app.actions.syncNow(ws);
  await app.shows({ state: 'idle' });
  expect(await notes()).toEqual({ 'A.md': 'Two' });
});

test('rule 27: an expired token, a reconnect and a sign-out keep the queue', async t => {
  const { app, ws, connection, account, user, place, edit, remote } =
    await runningDevice(t);
  app.wake(around(null));
  await edit('A.md', 'Two');
  await app.shows({ state: 'error', trouble: 'signedOut', unsent: 1 });

  server.network.fail('signedOut', /./);
  app.wake(around(connection));
  await app.actions.syncNow(ws);
  await app.shows({ state: 'error', trouble: 'signedOut', unsent: 1 });

  server.network.mend();
  server.remotes.drives.drive_b.revokeAccess(user);
  await app.actions.syncNow(ws);
  await app.shows({
    state: 'error',
    trouble: 'reconnect',
    unsent: 0,
    waiting: 1,
  });
  await consentTo(account.send, 'drive_b', user, place.connectionId);
  await app.actions.syncNow(ws);
  await app.shows({ state: 'idle', waiting: 0 });
  expect(remote.all()).toEqual({ 'A.md': 'Two' });
});

test("rule 27: removing a workspace leaves the remote's files, and the notes on other devices", async t => {
  const { app, ws, remote, device } = await runningDevice(t);
  const phone = await device();
  await phone.settle();
  await app.actions.remove(ws, { fromAccount: true });
  expect([
    await listWorkspaces(app.store),
    await app.actions.elsewhere(),
  ]).toEqual([[], []]);
  await expect(phone.pass()).rejects.toThrow('notFound');
  expect([remote.all(), await phone.notes()]).toEqual([
    { 'A.md': 'One' },
    { 'A.md': 'One' },
  ]);
});

test('another account or server is sent nothing, until the user moves the workspace there', async t => {
  const { app, ws, account, edit, remote } = await runningDevice(t);
  const second = await startTestServer();
  t.after(second.close);
  const stranger = await server.signedIn();
  app.wake(around(null));
  await edit('A.md', 'Private');

  for (const connection of [
    connectionFor(second.url, account),
    connectionFor(server.url, stranger),
  ]) {
    server.network.requests.length = 0;
    app.wake(around(connection));
    await app.actions.syncNow(ws);
    await app.shows({ trouble: 'otherAccount', unsent: 1 });
    expect([...server.network.requests, ...second.network.requests]).toEqual(
      [],
    );
  }

  const { place, files } = await connectStandIn(server, stranger, 'smb');
  await app.actions.link(ws, place);
  await eventually(() =>
    expect(folderOn(files).all()).toEqual({ 'A.md': 'Private' }),
  );
  expect(remote.all()).toEqual({ 'A.md': 'One' });
});

test("a workspace's name syncs, and its folder serves no second workspace", async t => {
  const { app, ws, place, files, device } = await runningDevice(t);
  await changeWorkspace(ws, { name: 'Garden' });
  await app.actions.syncNow(ws);
  const phone = await device();
  await phone.settle();
  expect((await listWorkspaces(phone.ws.store))[0].name).toBe('Garden');

  expect((await app.actions.create('Again', place)).id).toBe(ws.id);
  const local = inWorkspace(
    app.store,
    await addWorkspace(app.store, { name: 'Local' }),
  );
  await expect(app.actions.link(local, place)).rejects.toThrow('alreadyHere');
  files.put(`Copy/${MARKER}`, files.bytes(`Notes/${MARKER}`)!);
  await expect(
    app.actions.link(local, { ...place, folder: 'Copy' }),
  ).rejects.toThrow('folderInUse');
});
