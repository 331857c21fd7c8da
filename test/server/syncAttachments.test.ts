import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { expect } from 'expect';
import { sql } from 'kysely';
import { eraseAccount } from '../../contract/account';
import { hashOfBytes } from '../../server/sync/blobs';
import { sweep } from '../../server/sweep';
import { LIMITS } from '../../src/notes/limits';
import { writeAll } from '../../src/platform/ports/fileStreams';
import { resolveAttachments } from '../../src/store/attachments';
import { parseNote } from '../../src/notes/parse';
import { emptyTrash, restoreNotes } from '../../src/store/trash';
import { sharedServer } from '../support/syncServer';
import { REMOTE_KINDS, syncedPair } from '../support/syncWorld';

const server = sharedServer();
const PHOTO = 'attachments/photo.png';
const SHOWS_PHOTO = `![](${PHOTO})`;

for (const kind of REMOTE_KINDS) {
  test(`attachments reach ${kind} and come from it, and a device fetches one only when it is shown`, async () => {
    const { id, laptop, phone, remote, agreed } = await syncedPair(
      server,
      { 'A.md': '', 'scan.pdf': 'Scan' },
      kind,
    );
    const downloads = () =>
      server.network.requests.filter(({ line }) =>
        line.startsWith(`GET /workspaces/${id}/attachments`),
      );
    await laptop.attach('A.md', 'photo.png', 'Photo');
    await agreed();
    expect(remote.all()[PHOTO]).toBe('Photo');
    expect(await phone.folders()).toEqual([]);
    expect(downloads()).toHaveLength(0);
    expect([await phone.attached(PHOTO), await phone.attached(PHOTO)]).toEqual([
      'Photo',
      'Photo',
    ]);
    expect(downloads()).toHaveLength(1);

    remote.put(PHOTO, 'Cropped');
    remote.move('scan.pdf', 'Papers/scan.pdf');
    await agreed();
    expect(await phone.attached(PHOTO)).toBe('Cropped');
    expect(await phone.attached('Papers/scan.pdf')).toBe('Scan');
    expect(await phone.attachments()).toHaveLength(2);
  });
}

test('rule 22: a partial download never shows', async () => {
  const { phone } = await syncedPair(server, { [PHOTO]: 'A whole photo' });
  const { transfers } = phone.line;
  const { download } = transfers;
  for (const ending of [
    () => Promise.resolve(200),
    () => Promise.reject(new Error('Cut off')),
  ]) {
    transfers.download = async ({ key }) => {
      await writeAll(await phone.ws.store.media.create(key), async take =>
        take(Buffer.from('A who')),
      );
      return ending();
    };
    expect(await phone.attached(PHOTO)).toBeNull();
  }
  transfers.download = download;
  server.network.fail('signedOut', /attachments/, 1);
  expect(await phone.attached(PHOTO)).toBe('A whole photo');
});

test('rule 22: nor does a note that the drive sent in part', async () => {
  const { laptop, remote } = await syncedPair(
    server,
    { 'A.md': 'Old' },
    'drive_b',
  );
  const drive = server.remotes.drives.drive_b;
  remote.put('A.md', 'A long new text');
  // The marker is read before and after the listing.
  drive.fail(() => {}, /download/, 2);
  drive.fail('cutOff', /download/);
  expect((await laptop.sync()).trouble).toBe('unreachable');
  expect(await laptop.notes()).toEqual({ 'A.md': 'Old' });
});

test('rule 23: a failed upload keeps the file, holds up no note, and is tried again', async () => {
  const { laptop, remote } = await syncedPair(server, { 'A.md': '' });
  await laptop.attach('A.md', 'photo.png', 'Photo');
  server.network.fail('offline', /attachments/, 1);
  server.remotes.media.down = true;
  await laptop.pass();
  expect((await laptop.settle()).skipped).toEqual([
    { path: PHOTO, why: 'noStorage' },
  ]);
  expect(remote.all()).toEqual({ 'A.md': expect.stringContaining(PHOTO) });
  expect([await laptop.attached(PHOTO), await laptop.unsent()]).toEqual([
    'Photo',
    1,
  ]);

  server.remotes.media.down = false;
  await laptop.settle();
  expect([remote.all()[PHOTO], await laptop.unsent()]).toEqual(['Photo', 0]);
});

test('rule 23: an upload that is cut short, damaged or too large is not kept', async () => {
  const { id, account, laptop } = await syncedPair(server, { 'A.md': '' });
  const url = `${server.url}/notes/${await laptop.idOf('A.md')}/attachments`;
  const headers = { authorization: `Bearer ${account.accessToken}` };
  const sha256 = hashOfBytes('Photo');
  const announce = (length: number) => {
    const sending = request(url, {
      method: 'POST',
      headers: { ...headers, 'content-length': length },
    });
    sending.on('error', () => {}).write('Pho');
    return sending;
  };
  const post = (body: string) =>
    fetch(`${url}?sha256=${sha256}`, { method: 'POST', headers, body });

  const [short, huge] = [announce(5), announce(LIMITS.attachmentBytes + 1)];
  expect((await once(huge, 'response'))[0].statusCode).toBe(413);
  expect((await post('Ph0to')).status).toBe(400);
  for (const sending of [short, huge]) sending.destroy();
  const blobs = server.services.db
    .selectFrom('blobs')
    .selectAll()
    .where('workspace_id', '=', id);
  expect(await blobs.execute()).toEqual([]);

  expect(await (await post('Photo')).json()).toEqual({ sha256, bytes: 5 });
  expect(await (await fetch(`${url}/${sha256}`, { headers })).text()).toBe(
    'Photo',
  );
});

test('two pictures of one name, added on two devices, each stay in their own note', async () => {
  const { laptop, phone, agreed } = await syncedPair(server, {
    'A.md': '',
    'B.md': '',
  });
  await laptop.attach('A.md', 'photo.png', 'Of A.md');
  await phone.attach('B.md', 'photo.png', 'Of B.md');
  await agreed();
  for (const device of [laptop, phone]) {
    for (const { id, path, text } of await device.rows()) {
      const [file] = await resolveAttachments(
        device.ws,
        id,
        parseNote({ format: 'markdown', text }).files,
      );
      expect(await device.attached(file!.path)).toBe(`Of ${path}`);
    }
  }
});

test('a picture that was deleted with its note comes back with it', async () => {
  const files = { 'A.md': SHOWS_PHOTO, [PHOTO]: 'Photo' };
  const { phone, remote, agreed } = await syncedPair(server, files);
  Object.keys(files).forEach(remote.remove);
  expect(await agreed()).toEqual({});
  await restoreNotes(phone.ws, [await phone.idOf('A.md')]);
  await agreed();
  expect(remote.all()).toEqual(files);
});

test('deleting a note for good deletes its picture, unless another device has put it in a note', async () => {
  for (const order of ['unused', 'used first', 'used last']) {
    const { laptop, phone, remote, agreed } = await syncedPair(server, {
      'A.md': SHOWS_PHOTO,
      [PHOTO]: 'Photo',
    });
    if (order !== 'unused') await phone.add({ 'B.md': SHOWS_PHOTO });
    if (order === 'used first') await phone.settle();
    await laptop.trash('A.md');
    await emptyTrash(laptop.ws);
    await agreed();
    const photo = order === 'unused' ? null : 'Photo';
    expect([remote.all()[PHOTO] ?? null, await laptop.attached(PHOTO)]).toEqual(
      [photo, photo],
    );
  }
});

test("the server drops what has been in the Trash for 30 days, and all of a deleted account's", async () => {
  const { db } = server.services;
  const { media } = server.remotes;
  const { id, laptop, remote } = await syncedPair(server, {
    'A.md': 'Secret',
    'old.png': 'Old',
    'kept.png': 'Kept',
  });
  const [old, kept] = await db
    .selectFrom('blobs')
    .select('key')
    .where('workspace_id', '=', id)
    .orderBy('bytes')
    .execute();
  const isStored = ({ key }: { key: string }) =>
    media.get(key).then(
      body => Boolean(body.destroy()),
      () => false,
    );
  const texts = db
    .selectFrom('items')
    .select('text')
    .where('workspace_id', '=', id);
  ['A.md', 'old.png'].forEach(remote.remove);
  await laptop.sync();
  await sql`UPDATE blobs SET wanted_at = now() - interval '31 days'`.execute(
    db,
  );
  await sweep(server.services);
  expect(await isStored(old)).toBe(true);

  await sql`UPDATE items SET written_at = now() - interval '31 days'`.execute(
    db,
  );
  await sweep(server.services);
  expect([await isStored(old), await isStored(kept)]).toEqual([false, true]);
  expect(await texts.where('text', 'is not', null).execute()).toEqual([]);

  await laptop.line.connection.call(eraseAccount, {});
  await sweep(server.services);
  expect([await isStored(kept), await texts.execute()]).toEqual([false, []]);
  expect(remote.all()).toEqual({ 'kept.png': 'Kept' });
});
