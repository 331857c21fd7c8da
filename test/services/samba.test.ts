import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test, type TestContext } from 'node:test';
import { expect } from 'expect';
import type { ShareLogin } from '../../contract/connections';
import { shareConnector } from '../../server/connectors/smb/shareConnector';
import { smbclientShares } from '../../server/connectors/smb/smbclient';
import { remoteSettings } from '../../server/settings/remotes';
import { joinPath } from '../../src/notes/paths';
import {
  connectorSuite,
  failsWith,
  follower,
  written,
} from '../support/connectorSuite';
import { contentOf, memoryJournal, outsiderIn } from '../support/remotes';
import { useService, type Service } from '../support/services';

let samba: Service<'TEST_SAMBA'>;
before(async () => void (samba = await useService('TEST_SAMBA')));
after(() => samba?.close());

interface Way {
  port?: number;
  login?: Partial<ShareLogin>;
  env?: object;
}

const signIn = ({ port = samba.port, login, env = {} }: Way = {}) =>
  smbclientShares(remoteSettings.parse(env)).open(
    { name: '127.0.0.1', address: '127.0.0.1', port },
    { ...samba.login, ...login },
  );

function freshFolder(way?: Way) {
  const top = randomUUID();
  const files = outsiderIn(join(samba.folder, top));
  files.makeFolder('Notes');
  const open = async (folder: string) =>
    shareConnector(
      await signIn(way),
      folder ? joinPath(top, folder) : top,
      memoryJournal(),
    );
  return { files, open };
}

async function notesFor(context: TestContext, way?: Way) {
  const { files, open } = freshFolder(way);
  const remote = await open('Notes');
  context.after(() => remote.close());
  return { files, remote };
}

/** A cable to Samba, which a test can cut or jam. */
async function cableFor(context: TestContext) {
  const ends: Socket[] = [];
  const server = createServer(near => {
    const far = connect(samba.port, '127.0.0.1');
    for (const end of [near, far]) ends.push(end.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const cut = () => ends.forEach(end => end.destroy());
  context.after(() => (cut(), server.close()));
  return {
    port: (server.address() as AddressInfo).port,
    cut,
    jam: () => ends.forEach(end => end.unpipe()),
    refuse: () => server.on('connection', cut),
  };
}

connectorSuite('Samba', async () => freshFolder());

test('each way of not getting in is told apart', async context => {
  await failsWith(signIn({ login: { password: 'wrong' } }), 'reconnect');
  await failsWith(signIn({ login: { user: '--help' } }), 'reconnect');
  await failsWith(signIn({ login: { share: 'None' } }), 'notFound');
  await expect(signIn({ login: { password: '' } })).rejects.toThrow();
  const cable = await cableFor(context);
  cable.refuse();
  await failsWith(signIn(cable), 'unreachable');
});

test('a session can be encrypted, and lists the top of the share', async context => {
  const share = await signIn({ env: { SMB_PROTECTION: 'encrypt' } });
  context.after(() => share.close());
  outsiderIn(samba.folder).makeFolder('At the top');
  expect(await share.list('')).toContainEqual(
    expect.objectContaining({ name: 'At the top', isFolder: true }),
  );
});

for (const mishap of ['cut', 'jam'] as const) {
  test(`after a ${mishap} in the connection, the share is unreachable and not empty`, async context => {
    const cable = await cableFor(context);
    const env = { REMOTE_TIMEOUT_SECONDS: 5 };
    const { remote } = await notesFor(context, { ...cable, env });
    const file = await written(remote, 'A.md', 'a');
    cable[mishap]();
    await failsWith(remote.list(null), 'unreachable');
    await failsWith(remote.find(file), 'unreachable');
  });
}

test('a share that may only be read refuses writes and keeps its files', async context => {
  const { remote, files } = await notesFor(context, {
    login: { share: 'Locked' },
  });
  files.put('Notes/A.md', 'a');
  const file = {
    ...(await remote.find({ id: null, path: 'A.md' }))!,
    ...contentOf('a'),
  };
  await failsWith(remote.create('B.md', contentOf('b')), 'refused');
  await failsWith(remote.replace(file, contentOf('b')), 'refused');
  await failsWith(remote.remove(file), 'refused');
  await failsWith(remote.makeFolder('C'), 'refused');
  expect(await text(await remote.read(file))).toBe('a');
});

test('no name becomes a command, a wildcard or a way out of the folder', async context => {
  const { remote, files } = await notesFor(context);
  const file = await written(remote, 'A.md', 'a');
  const sign = join(samba.folder, 'Made');
  for (const path of [
    'x\nmkdir Made\n.md',
    'x" "A.md" -f "',
    '*.md',
    '?.md',
    '../Out.md',
    '..\\Out.md',
    `${'folder/'.repeat(1200)}x.md`,
  ]) {
    await failsWith(remote.create(path, contentOf('a')), 'refused');
    await failsWith(remote.move(file, path), 'refused');
    await failsWith(remote.remove({ ...file, path }), 'refused');
  }
  expect(existsSync(sign)).toBe(false);
  expect(files.paths()).toEqual(['Notes/A.md']);
});

test('names that differ only in spaces or Unicode form are separate files', async context => {
  const { remote, files } = await notesFor(context);
  const names = [
    ' Café.md',
    'Café.md'.normalize('NFD'),
    'Café.md',
    'Line\u2028break.md',
  ];
  for (const name of names) files.put(`Notes/${name}`, name);
  expect(await follower(remote)()).toEqual(names);
  for (const file of (await remote.list(null)).listing!.files) {
    expect(await text(await remote.read(file))).toBe(file.path);
  }
});

test('an edit to one of two files that differ only in case loses neither', async context => {
  const { remote, files } = await notesFor(context);
  const file = await written(remote, 'plan.md', 'small');
  files.put('Notes/PLAN.md', 'capital');
  await failsWith(remote.replace(file, contentOf('edited')), 'changed');
  expect(files.paths().map(files.text).sort()).toEqual(['capital', 'small']);
});
