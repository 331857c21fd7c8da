import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';
import { expect } from 'expect';
import { BATCH_ITEMS, type Item } from '../../contract/items';
import { LIMITS, MEGABYTE } from '../../src/notes/limits';
import { emptyTrash } from '../../src/store/trash';
import { sharedServer } from '../support/syncServer';
import {
  numberedNotes,
  placedWorkspace,
  syncedPair,
} from '../support/syncWorld';

const server = sharedServer();
const megabytes = (count: number, letter = 'x') =>
  letter.repeat(count * MEGABYTE);
const uploadsTo = (id: string) =>
  server.network.requests.filter(({ line }) =>
    line.includes(`attachments?workspaceId=${id}`),
  );

function limitStorage(context: TestContext, ACCOUNT_STORAGE_MB: number) {
  const { settings } = server.services;
  const usual = { ...settings };
  Object.assign(settings, { ACCOUNT_STORAGE_MB });
  context.after(() => Object.assign(settings, usual));
}

test('past its storage, an account keeps on the device what does not fit, syncs the rest, and gets room by deleting', async t => {
  limitStorage(t, 1);
  const [first, second] = [megabytes(0.6, 'a'), megabytes(0.6, 'b')];
  const { laptop, remote, agreed } = await syncedPair(server, {
    'A.md': first,
  });
  await laptop.add({ 'B.md': second, 'C.md': 'Small' });
  expect(await laptop.settle()).toMatchObject({
    trouble: 'noRoom',
    skipped: [{ path: 'B.md', why: 'noRoom' }],
  });
  expect(Object.keys(remote.all())).toEqual(['A.md', 'C.md']);
  const other = await syncedPair(server, { 'A.md': first });
  expect(Object.keys(await other.agreed())).toEqual(['A.md']);

  await laptop.trash('A.md');
  await emptyTrash(laptop.ws);
  expect((await laptop.settle()).trouble).toBeNull();
  expect(await agreed()).toEqual({ 'B.md': second, 'C.md': 'Small' });
});

test('an attachment without room is not uploaded, and leaves room for notes', async t => {
  limitStorage(t, 1);
  const film = megabytes(0.95);
  const { id, account, laptop, remote } = await syncedPair(server, {
    'A.md': '',
  });
  await laptop.attach('A.md', 'film.mp4', film);
  expect((await laptop.settle()).skipped).toEqual([
    { path: 'attachments/film.mp4', why: 'noRoom' },
  ]);
  expect(uploadsTo(id)).toEqual([]);
  expect(remote.all()).toEqual({ 'A.md': expect.stringContaining('film.mp4') });
  expect(await laptop.attached('attachments/film.mp4')).toHaveLength(
    film.length,
  );

  const reply = await fetch(`${server.url}/workspaces/${id}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${account.accessToken}` },
    body: film,
  });
  expect([reply.status, await reply.json()]).toEqual([
    507,
    { error: 'noRoom' },
  ]);
});

test("the remote's files without room stay there and come later, and a moved one is still followed", async t => {
  limitStorage(t, 1);
  const { laptop, remote } = await syncedPair(server, {
    'A.md': megabytes(0.6, 'a'),
    'B.md': megabytes(0.7, 'b'),
  });
  remote.move('A.md', 'Z.md');
  expect((await laptop.sync()).skipped).toEqual([
    { path: 'B.md', why: 'noRoom' },
  ]);
  expect(Object.keys(await laptop.notes())).toEqual(['Z.md']);

  server.services.settings.ACCOUNT_STORAGE_MB = 2;
  expect((await laptop.sync()).trouble).toBeNull();
  expect(Object.keys(await laptop.notes())).toEqual(['B.md', 'Z.md']);
});

test('without media storage, notes sync, and no attachment is sent or recorded', async t => {
  server.services.media = null;
  t.after(() => (server.services.media = server.remotes.media));
  const loose = server.services.db.selectFrom('loose_media').selectAll();
  const before = await loose.execute();
  const { id, laptop, agreed } = await syncedPair(server, {
    'A.md': '',
    'scan.pdf': 'Scan',
  });
  await laptop.attach('A.md', 'photo.png', 'Photo');
  await agreed();
  expect((await laptop.sync()).skipped).toEqual([
    { path: 'attachments/photo.png', why: 'notSetUp' },
    { path: 'scan.pdf', why: 'notSetUp' },
  ]);
  expect([uploadsTo(id), await loose.execute()]).toEqual([[], before]);
});

test('while media storage is down, a pass tries one upload and not each', async () => {
  const { id, laptop } = await syncedPair(server, { 'A.md': '' });
  for (const name of ['a', 'b', 'c'])
    await laptop.attach('A.md', `${name}.png`, name);
  server.remotes.media.down = true;
  expect((await laptop.pass()).skipped).toHaveLength(3);
  expect(uploadsTo(id)).toHaveLength(1);
});

test('a note is written by its id alone, up to its greatest size', async () => {
  const { id, account } = await syncedPair(server, { 'A.md': '' });
  const feed = await account.send<{ notes: Item[] }>(
    `GET /workspaces/${id}/notes?since=`,
  );
  const [note] = feed.body.notes;
  const put = async (bytes: number) =>
    (
      await account.send(
        `PUT /notes/${note.id}`,
        { ...note, content: '"'.repeat(bytes) },
        { 'if-match': note.etag },
      )
    ).status;
  expect([
    await put(LIMITS.noteBytes + 1),
    await put(LIMITS.noteBytes),
    await put(1),
  ]).toEqual([413, 200, 412]);
});

test('a request with more writes than a batch is refused, and one with millions of values before it is parsed', async () => {
  const { id, account } = await placedWorkspace(server, 'smb');
  const post = async (length: number, write: unknown) =>
    (
      await account.send(`POST /workspaces/${id}/notes`, {
        writes: Array(length).fill(write),
      })
    ).status;
  const write = {
    id: randomUUID(),
    mutationId: randomUUID(),
    ifMatch: null,
    state: null,
  };
  expect([
    await post(BATCH_ITEMS, write),
    await post(BATCH_ITEMS + 1, write),
    await post(2_000_000, {}),
  ]).toEqual([200, 400, 413]);
});

test('a long upload ends its turn after a minute, and goes on in the next', async t => {
  const { laptop, remote } = await syncedPair(server);
  const notes = numberedNotes(150);
  await laptop.add(notes);
  const passes = t.mock.method(server.services.shares, 'open');
  let minutes = 0;
  t.mock.method(performance, 'now', () => ++minutes * 61_000);
  await laptop.settle();
  expect(passes.mock.callCount()).toBe(3);
  expect(remote.all()).toEqual(notes);
});
