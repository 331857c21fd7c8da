import { text } from 'node:stream/consumers';
import { after, afterEach, before, test } from 'node:test';
import { expect } from 'expect';
import { provider, type Provider } from '../../contract/connections';
import { Answer } from '../../dev/remotes/face';
import { UPLOADS } from '../../dev/remotes/standInDrive';
import { serveOnLoopback } from '../../dev/serverLoopback';
import { openRemote } from '../../server/connections/remotes';
import type { ServerSettings } from '../../server/settings/settings';
import { failsWith, follower, written } from '../support/connectorSuite';
import { connectStandIn, contentOf } from '../support/remotes';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
before(async () => {
  server = await startTestServer();
  for (const drive of Object.values(server.remotes.drives)) drive.pageSize = 5;
});
afterEach(() =>
  Object.values(server.remotes.drives).forEach(drive => drive.mend()),
);
after(() => server.close());

async function connected(kind: Provider) {
  const { place, files, user } = await connectStandIn(
    server,
    await server.signedIn(),
    kind,
  );
  const drive = server.remotes.drives[kind];
  const open = (settings?: Partial<ServerSettings>) =>
    openRemote(
      {
        ...server.services,
        settings: { ...server.services.settings, ...settings },
      },
      place,
    );
  const remote = await open();
  const file = await written(remote, 'A.md', 'base');
  return { drive, files, open, remote, file, tree: drive.treeOf(user) };
}

for (const kind of provider.options) {
  test(`${kind}: a listing that fails at any call is an error, never a shorter list`, async () => {
    const { drive, files, remote } = await connected(kind);
    for (let n = 0; n < 8; n++) files.put(`Notes/Sub/${n}.md`, '');
    drive.requests.length = 0;
    await remote.list(null);
    for (const call of drive.requests.splice(0).keys()) {
      for (const fault of ['down', 'cutOff', new Answer(200, {})] as const) {
        drive.fail(() => {}, /./, call);
        drive.fail(fault, /./, 1);
        await failsWith(remote.list(null), 'unreachable');
      }
    }
  });

  test(`${kind}: the feed spares a new listing, and a void cursor brings one`, async () => {
    const { drive, files, remote } = await connected(kind);
    for (let n = 0; n < 30; n++) files.put(`Notes/${n}/B.md`, '');
    const { cursor } = await remote.list(null);
    expect((await remote.list(cursor)).listing).toBeNull();
    files.put('Notes/7/B.md', 'edited');
    drive.requests.length = 0;
    expect((await remote.list(cursor)).listing?.files).toHaveLength(31);
    expect(drive.requests.length).toBeLessThanOrEqual(4);
    drive.voidCursors();
    expect((await remote.list(cursor)).listing?.files).toHaveLength(31);
  });

  test(`${kind}: a short limit is waited out, and a long one pauses the whole connection`, async () => {
    const { drive, files, remote, open, file } = await connected(kind);
    drive.fail('busy', UPLOADS, 1);
    await remote.replace(file, contentOf('after a wait'));
    expect(files.text('Notes/A.md')).toBe('after a wait');

    drive.fail(new Answer(429, {}, { 'retry-after': '600' }), /./, 1);
    await failsWith(remote.list(null), 'throttled');
    drive.requests.length = 0;
    await expect((await open()).list(null)).rejects.toMatchObject({
      code: 'throttled',
      retryAfter: expect.closeTo(600, -2),
    });
    expect(drive.requests).toEqual([]);
  });

  test(`${kind}: a full or silent drive keeps the old version whole`, async () => {
    const { drive, files, remote, open, file } = await connected(kind);
    drive.fail('full', UPLOADS, 2);
    await failsWith(remote.replace(file, contentOf('ours')), 'full');
    await failsWith(remote.create('B.md', contentOf('ours')), 'full');
    drive.fail('timeout', UPLOADS);
    const hasty = await open({ REMOTE_TIMEOUT_SECONDS: 0.2 });
    await failsWith(hasty.replace(file, contentOf('ours')), 'unreachable');
    expect(files.paths().map(files.text)).toEqual(['base']);
  });

  test(`${kind}: a download that is cut short fails`, async () => {
    const { drive, remote, file } = await connected(kind);
    drive.requests.length = 0;
    await text(await remote.read(file));
    drive.fail(() => {}, /./, drive.requests.length - 1);
    drive.fail('cutOff');
    await failsWith(remote.read(file).then(text), 'unreachable');
  });

  test(`${kind}: an edit that lands just before our write, delete or move is kept and noticed`, async () => {
    const { drive, files, remote } = await connected(kind);
    const editedAt = async (path: string, call: RegExp) => {
      const file = await written(remote, path, 'base');
      drive.fail(() => files.put(`Notes/${path}`, 'theirs'), call, 1);
      return file;
    };
    await failsWith(
      remote.replace(await editedAt('B.md', UPLOADS), contentOf('ours')),
      'changed',
    );
    await failsWith(
      remote.remove(await editedAt('C.md', /PATCH|delete/i)),
      'changed',
    );
    drive.fail(() => files.put('Notes/D.md', 'theirs'), UPLOADS, 1);
    await failsWith(remote.create('D.md', contentOf('ours')), 'exists');

    const file = await editedAt('E.md', /PATCH|move/);
    const moved = await remote.move(file, 'F.md').catch(() => file);
    expect((await remote.find(moved))!.version).not.toBe(moved.version);
    expect(files.paths().map(files.text)).toEqual([
      'base',
      ...Array(4).fill('theirs'),
    ]);
  });
}

test('a drive that hangs up or stalls in the middle of an upload is unreachable', async context => {
  const { open } = await connected('drive_b');
  const film = contentOf(Buffer.alloc(30_000_000));
  for (const hangsUp of [true, false]) {
    const { url, close } = await serveOnLoopback(
      request => hangsUp && request.destroy(),
    );
    context.after(close);
    const remote = await open({
      DROPBOX_CONTENT_URL: url,
      REMOTE_TIMEOUT_SECONDS: 0.5,
    });
    await failsWith(remote.create('Film.mp4', film), 'unreachable');
  }
});

test('Google Drive: a create whose reply is lost makes one file', async () => {
  const { drive, files, remote } = await connected('drive_a');
  drive.fail('lostReply', /POST \/drive/, 1);
  drive.fail('lostReply', UPLOADS, 1);
  await written(remote, 'Sub/B.md', 'b');
  expect(files.paths('Notes')).toEqual(['A.md', 'Sub/B.md']);
  expect(await remote.browse()).toHaveLength(2);
});

test('Google Drive: a version that was overwritten in spite of If-Match is handed back', async context => {
  const { drive, files, remote, file } = await connected('drive_a');
  drive.checksVersions = false;
  context.after(() => void (drive.checksVersions = true));
  const first = await remote.replace(file, contentOf('first'));
  expect(first.displaced).toBeUndefined();
  drive.fail(() => files.put('Notes/A.md', 'theirs'), UPLOADS, 1);
  const { displaced } = await remote.replace(
    { ...file, ...first.file },
    contentOf('ours'),
  );
  expect(await text(await displaced!())).toBe('theirs');
});

test('Google Drive: twins and names with a slash are listed, and an incomplete search fails', async () => {
  const { drive, tree, remote } = await connected('drive_a');
  const { id } = tree.at('Notes')!;
  tree.add(id, 'A.md', Buffer.from('twin'));
  const slashed = tree.add(id, 'In/out');
  await written(remote, 'In／out/B.md', 'b');
  expect(tree.childrenOf(slashed.id)).toHaveLength(1);
  expect(await follower(remote)()).toEqual(['A.md', 'A.md', 'In／out/B.md']);
  drive.fail(new Answer(200, { files: [], incompleteSearch: true }), /files$/);
  await failsWith(remote.list(null), 'unreachable');
});

test("Google Drive: with the narrow scope a folder stays, as it may hold others' files", async () => {
  const { tree, open } = await connected('drive_a');
  const remote = await open({ GOOGLE_DRIVE_SCOPE: 'drive.file' });
  await remote.makeFolder('Sub');
  await remote.removeFolder('Sub');
  expect(tree.at('Notes/Sub')).toBeDefined();
});

test('Google Drive: the narrow scope works without reading the top of the drive', async () => {
  const { place } = await connectStandIn(
    server,
    await server.signedIn(),
    'drive_a',
  );
  server.remotes.drives.drive_a.fail(new Answer(404), /files\/root$/);
  const remote = await openRemote(server.services, { ...place, folder: '' });
  const file = await written(remote, 'A.md', 'a');
  expect(await follower(remote)()).toEqual(['A.md']);
  expect(await remote.find(file)).toMatchObject({ path: 'A.md' });
});

test('Dropbox: a change of case that is cut short is finished by the next pass', async () => {
  const { drive, files, remote, open, file } = await connected('drive_b');
  const { cursor } = await remote.list(null);
  drive.fail('lostReply', /move/, 1);
  await failsWith(remote.move(file, 'a.md'), 'unreachable');
  expect(files.text('Notes/a.md')).toBeUndefined();
  const { listing } = await (await open()).list(cursor);
  expect(listing?.files).toMatchObject([{ id: file.id, path: 'a.md' }]);
  expect(files.paths('Notes')).toEqual(['a.md']);
});

test("OneDrive: a cursor from before the API's address was changed is not followed", async () => {
  const { drive, remote } = await connected('drive_c');
  const former = server.remotes.drives.drive_b;
  const { cursor } = await remote.list(null);
  former.requests.length = 0;
  const { listing } = await remote.list(cursor!.replace(drive.url, former.url));
  expect(listing?.files).toHaveLength(1);
  expect(former.requests).toEqual([]);
});
