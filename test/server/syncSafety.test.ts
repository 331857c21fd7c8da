import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import { BATCH_ITEMS } from '../../contract/items';
import { UPLOADS } from '../../dev/remotes/standInDrive';
import { RemoteError } from '../../server/connectors/connector';
import { holding } from '../../server/db/workspaces';
import { MARKER } from '../../server/sync/marker';
import { runPass } from '../../server/sync/pass';
import { applyItemWrites } from '../../server/sync/writes';
import { heldDeletions, settleDeletions } from '../../src/store/sync/deletions';
import { readLink, saveCursor } from '../../src/store/sync/links';
import { emptyTrash } from '../../src/store/trash';
import { sharedServer } from '../support/syncServer';
import {
  copyOf,
  numberedNotes,
  REMOTE_KINDS,
  syncedPair,
} from '../support/syncWorld';

const server = sharedServer();
const diskFull = Object.assign(new Error('database or disk is full'), {
  code: 13,
});

for (const kind of REMOTE_KINDS) {
  test(`rule 15: a missing, empty or swapped folder on ${kind} deletes nothing, and gets no marker`, async () => {
    const { laptop, files, agreed } = await syncedPair(
      server,
      { 'A.md': 'A', 'B.md': 'B' },
      kind,
    );
    await laptop.edit('A.md', 'Edited');
    const foreign = () =>
      files.put(`Notes/${MARKER}`, `${randomUUID()} ${randomUUID()}`);
    for (const mishap of [
      () => files.move('Notes', 'Away'),
      () => files.makeFolder('Notes'),
      foreign,
    ]) {
      mishap();
      expect((await laptop.sync()).trouble).toBe('folderGone');
      expect(await laptop.inTrash()).toEqual({});
      expect(files.paths('Notes')).toEqual(mishap === foreign ? [MARKER] : []);
    }
    files.remove('Notes');
    files.move('Away', 'Notes');
    expect(await agreed()).toEqual({ 'A.md': 'Edited', 'B.md': 'B' });
  });
}

test('choosing an emptied folder again fills it, and deletes nothing', async () => {
  const { id, account, place, files, agreed } = await syncedPair(server, {
    'A.md': 'A',
  });
  files.remove('Notes');
  files.makeFolder('Notes');
  await account.send('POST /workspaces', { ...place, name: 'Home', moves: id });
  expect(await agreed()).toEqual({ 'A.md': 'A' });
});

for (const [deleted, of, asks] of [
  [20, 50, false],
  [21, 50, true],
  [2, 4, false],
  [3, 4, true],
  [3, 3, false],
] as const) {
  test(`rule 16: deleting ${deleted} of ${of} notes ${asks ? 'stops and asks' : 'goes through'}, on either side`, async () => {
    const all = numberedNotes(of);
    const doomed = Object.keys(numberedNotes(deleted));
    for (const side of ['remote', 'device']) {
      const { id, account, laptop, phone, remote, agreed } = await syncedPair(
        server,
        all,
      );
      for (const answer of asks ? (['keep', 'delete'] as const) : [null]) {
        if (side === 'remote') doomed.forEach(remote.remove);
        else await laptop.trash(...doomed).then(() => emptyTrash(laptop.ws));
        const { vanished } = await laptop.sync();
        const question =
          vanished ?? (await heldDeletions(laptop.ws.store, laptop.ws));
        expect(question?.count).toBe(asks ? deleted : undefined);
        if (answer) {
          await phone.sync();
          expect(await phone.notes()).toEqual(all);
          if (vanished)
            await account.send(`POST /workspaces/${id}/vanished`, {
              ...vanished,
              answer,
            });
          else await settleDeletions(laptop.ws, answer);
        }
        expect(Object.keys(await agreed())).toHaveLength(
          answer === 'keep' ? of : of - deleted,
        );
      }
    }
  });
}

test('rule 17: a failed or partial listing proves no deletion', async t => {
  const { laptop } = await syncedPair(server, { 'A.md': 'A', 'B.md': 'B' });
  const { shares } = server.services;
  const { open } = shares;
  let failure: Error | undefined;
  t.mock.method(shares, 'open', async (...given: Parameters<typeof open>) => {
    const share = await open(...given);
    const list = async (folder: string) => {
      if (failure) throw failure;
      return (await share.list(folder)).filter(({ name }) => name !== 'B.md');
    };
    return { ...share, list };
  });
  for (const [error, trouble] of [
    [new RemoteError('unreachable'), 'unreachable'],
    [new RemoteError('refused'), 'noRights'],
    [new Error('Unforeseen'), 'failed'],
  ] as const) {
    failure = error;
    expect((await laptop.sync()).trouble).toBe(trouble);
  }
  failure = undefined;
  expect((await laptop.sync()).trouble).toBeNull();
  expect(await laptop.notes()).toEqual({ 'A.md': 'A', 'B.md': 'B' });
});

test('rule 18: a cursor is saved with its page, and taking a page twice changes nothing', async () => {
  const { laptop, phone } = await syncedPair(server, {
    'A.md': 'A',
    'B.md': 'B',
  });
  const { ws } = laptop;
  const { cursor } = await readLink(ws.store, ws);
  for (const path of ['A.md', 'B.md']) await phone.edit(path, 'Theirs');
  await phone.settle();
  await laptop.edit('A.md', 'Mine');
  laptop.disk.around = execute => async statements => {
    if (statements.some(([text]) => text.startsWith('REPLACE INTO synced')))
      throw diskFull;
    return execute(statements);
  };
  await expect(laptop.pass()).rejects.toThrow('diskFull');
  delete laptop.disk.around;
  expect((await readLink(ws.store, ws)).cursor).toBe(cursor);
  expect(await laptop.notes()).toEqual({ 'A.md': 'Mine', 'B.md': 'B' });

  server.network.fail('offline', /^(PUT|POST)/);
  const takePage = async () => {
    await ws.store.transaction(tx => saveCursor(tx, ws, cursor));
    await expect(laptop.pass()).rejects.toThrow('unreachable');
    await ws.store.all('UPDATE synced SET sending = NULL');
    return ws.store.all('SELECT id, path, revision FROM notes');
  };
  const once = await takePage();
  expect(once).toHaveLength(3);
  expect(await takePage()).toEqual(once);
});

test('rule 19: a note written during paging, even by a slow transaction, is not missed', async () => {
  const { id, account, laptop, phone } = await syncedPair(server);
  server.remotes.shares.down = true;
  await phone.add(numberedNotes(BATCH_ITEMS + 5));
  await phone.settle();

  const state = {
    kind: 'note',
    path: 'Slow.md',
    content: 'Slow',
    title: null,
    trashed: false,
    createdAt: 0,
    updatedAt: 0,
  } as const;
  let slow: Promise<unknown> | undefined;
  laptop.during('GET', async () => {
    await phone.edit('Note 0.md', 'Edited');
    await phone.settle();
    await new Promise(written => {
      slow = holding(
        server.services.db,
        { id, account_id: account.id },
        async (tx, row) => {
          const write = {
            id: randomUUID(),
            mutationId: randomUUID(),
            ifMatch: null,
            state,
          };
          written(
            await applyItemWrites(
              { ...server.services, db: tx },
              row,
              [write],
              undefined,
            ),
          );
          await paging;
        },
      );
    });
  });
  const paging = laptop.pass();
  await paging;
  await slow;
  await laptop.pass();
  expect(await laptop.notes()).toEqual({
    ...(await phone.notes()),
    'Slow.md': 'Slow',
  });
});

/** Gives the way to restore the workspace's rows as they are now. */
async function backUp(id: string) {
  const tables = {
    workspaces: 'id',
    items: 'workspace_id',
    writes: 'workspace_id',
  };
  const run = (statements: string[]) =>
    sql.raw(statements.join(';')).execute(server.services.db);
  await run([
    ...Object.entries(tables).map(
      ([table, key]) =>
        `CREATE TABLE backup_${table} AS SELECT * FROM ${table} WHERE ${key} = '${id}'`,
    ),
    'ALTER TABLE backup_items DROP pending',
  ]);
  const columns = async (table: string) =>
    Object.keys((await run([`SELECT * FROM backup_${table}`])).rows[0]!);
  return async () =>
    run([
      `DELETE FROM workspaces WHERE id = '${id}'`,
      ...(await Promise.all(
        Object.keys(tables).map(
          async table =>
            `INSERT INTO ${table} (${await columns(table)}) TABLE backup_${table}`,
        ),
      )),
      'DROP TABLE backup_workspaces, backup_items, backup_writes',
    ]);
}

test('rule 20: after a restore, what reached the remote makes no conflict, even on a device that was behind', async () => {
  const { id, laptop, phone, agreed } = await syncedPair(server, {
    'A.md': 'Old',
    'B.md': 'Old',
    'C.md': 'Old',
  });
  const restore = await backUp(id);
  await laptop.edit('A.md', 'Seen by both');
  await agreed();
  await laptop.edit('B.md', 'Unseen by the phone');
  await laptop.trash('C.md');
  await laptop.settle();

  await restore();
  await phone.settle();
  expect(await agreed()).toEqual({
    'A.md': 'Seen by both',
    'B.md': 'Unseen by the phone',
  });
});

test('rule 20: after the database is restored, a full comparison keeps what it lacks', async () => {
  const { id, laptop, phone, agreed } = await syncedPair(server, {
    'A.md': 'Old',
    'B.md': 'B',
  });
  server.remotes.shares.down = true;
  const restore = await backUp(id);
  await laptop.edit('A.md', 'New');
  await laptop.add({ 'C.md': 'C' });
  await laptop.settle();

  await restore();
  // The counter passes the laptop's cursor, so its number alone would not give the restore away.
  await phone.add(numberedNotes(5));
  await phone.settle();

  server.remotes.shares.down = false;
  expect(await agreed()).toEqual({
    ...numberedNotes(5),
    ...{
      'A.md': 'New',
      [`${copyOf('A')}.md`]: 'Old',
      'B.md': 'B',
      'C.md': 'C',
    },
  });
});

test("rule 20: a drive's void cursor causes a whole listing, which deletes nothing", async () => {
  const { laptop, remote, agreed } = await syncedPair(
    server,
    { 'A.md': 'A' },
    'drive_c',
  );
  server.remotes.drives.drive_c.voidCursors();
  remote.put('B.md', 'B');
  await laptop.add({ 'C.md': 'C' });
  expect(await agreed()).toEqual({ 'A.md': 'A', 'B.md': 'B', 'C.md': 'C' });
});

test('rule 24: on a full drive the old version stays whole, the edit stays queued, and devices are told', async () => {
  const { laptop, remote, agreed } = await syncedPair(
    server,
    { 'A.md': 'Old' },
    'drive_c',
  );
  const drive = server.remotes.drives.drive_c;
  drive.fail('full', UPLOADS);
  await laptop.edit('A.md', 'New');
  expect(await laptop.settle()).toMatchObject({ trouble: 'full', waiting: 1 });
  expect(remote.all()).toEqual({ 'A.md': 'Old' });
  drive.mend();
  expect(await agreed()).toEqual({ 'A.md': 'New' });
});

test('rule 26: one pass runs for a workspace at a time', async () => {
  const { id, laptop, agreed } = await syncedPair(server, {}, 'drive_b');
  const drive = server.remotes.drives.drive_b;
  let callsOfSecond;
  const second = async () => {
    const before = drive.requests.length;
    await runPass(server.services, server.services.db, id);
    callsOfSecond = drive.requests.length - before;
  };
  drive.fail(second, UPLOADS, 1);
  await laptop.add({ 'A.md': 'A' });
  expect(await agreed()).toEqual({ 'A.md': 'A' });
  expect(callsOfSecond).toBe(0);
});

test('rule 26: a note that the server or the remote refuses holds up no other', async () => {
  const { laptop, remote } = await syncedPair(server);
  await laptop.add({
    '.hidden.md': 'By the server',
    '@eaDir/A.md': 'By the share',
    'Z.md': 'Z',
  });
  expect((await laptop.settle()).skipped).toEqual([
    { path: '.hidden.md', why: 'refused' },
    { path: '@eaDir/A.md', why: 'refused' },
  ]);
  expect(remote.all()).toEqual({ 'Z.md': 'Z' });
  expect(await laptop.unsent()).toBe(1);
});
