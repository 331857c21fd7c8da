import { randomBytes, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { MARKER } from '../../server/sync/marker';
import { outsiderIn } from '../support/remotes';
import { useService } from '../support/services';
import type { Texts } from '../support/syncDevice';
import { connectionFor, linkedDevice } from '../support/syncWorld';
import { startTestServer } from '../support/testServer';

const FOLDERS = [
  '',
  'Daily notes/',
  'Projects/2027/Q1/',
  '日本語/',
  'Ideas & plans; 100% #1/',
];
const STYLES = [
  (n: number) => `# Note ${n}\n\nSee [[Note ${n + 1}]] #tag\n`,
  (n: number) =>
    `\ufeff---\r\ntags:   [a,  b]\r\nodd: {kept: ${n}}\r\n---\r\nWindows\r\n`,
  (n: number) => `---\nbroken: [${n}\n---\nMixed\r\nends\nand no last one  `,
];

const notes: Texts = {
  ...Object.fromEntries(
    Array.from({ length: 200 }, (_, n) => [
      `${FOLDERS[n % FOLDERS.length]}Note ${n}.${n % 7 ? 'md' : 'txt'}`,
      STYLES[n % STYLES.length](n),
    ]),
  ),
  'Empty.md': '',
  'Projects/Note 1.md': 'The same title as another. ![[Photo.png]]',
  ['Café.md'.normalize('NFD')]: 'As a Mac spells it',
};
const photo = randomBytes(1_500_000).toString('hex');
const others = {
  'Attachments/Photo.png': photo,
  '.obsidian/app.json': '{}',
  'Latin.txt': Buffer.from('caf\xe9', 'latin1'),
  'script.py': 'pass',
};

test('a vault on a Samba share arrives whole, and no file there changes until its note is edited', async context => {
  const samba = await useService('TEST_SAMBA');
  const seaweed = await useService('TEST_SEAWEED');
  const server = await startTestServer({
    env: { ...samba.env, ...seaweed.env },
  });
  for (const part of [server, samba, seaweed]) context.after(part.close);

  const folder = randomUUID();
  const vault = outsiderIn(join(samba.folder, folder));
  for (const [path, content] of Object.entries({ ...notes, ...others }))
    vault.put(path, content);
  const state = () =>
    Object.fromEntries(
      vault
        .paths()
        .filter(path => path !== MARKER)
        .map(path => {
          const { ino, size, mtimeMs } = statSync(
            join(samba.folder, folder, path),
          );
          return [path, [ino, size, mtimeMs]];
        }),
    );
  const untouched = state();

  const account = await server.signedIn();
  const { id: connectionId } = (
    await account.send('POST /connections/shares', samba.login)
  ).body;
  const { body } = await account.send<{ id: string }>('POST /workspaces', {
    connectionId,
    folder,
    name: 'Vault',
  });
  const device = await linkedDevice(
    connectionFor(server.url, account),
    body.id,
  );
  await device.settle();
  expect(await device.sync()).toMatchObject({
    trouble: null,
    skipped: [{ path: 'Latin.txt' }],
  });
  expect(await device.notes()).toEqual(notes);
  expect((await device.attached('Attachments/Photo.png')) === photo).toBe(true);
  expect(state()).toEqual(untouched);

  const edited = 'Daily notes/Note 1.md';
  await device.edit(edited, `${notes[edited]}More\r\n`);
  await device.sync();
  expect(vault.text(edited)).toBe(`${notes[edited]}More\r\n`);
  expect(state()).toEqual({ ...untouched, [edited]: expect.anything() });

  await device.attach('Empty.md', 'Clip.mp4', 'a film');
  await device.sync();
  const added = Object.keys(state()).filter(path => !(path in untouched));
  expect(added.map(vault.text)).toEqual(['a film']);
});
