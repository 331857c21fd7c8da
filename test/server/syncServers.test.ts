import { test } from 'node:test';
import { expect } from 'expect';
import { UPLOADS } from '../../dev/remotes/standInDrive';
import { buildServerApart } from '../support/builtServer';
import { eventually } from '../support/steps';
import {
  connectionFor,
  linkedDevice,
  numberedNotes,
  placedWorkspace,
} from '../support/syncWorld';
import { startTestServer } from '../support/testServer';

test('of two servers on one database, one is killed mid-sync, and nothing is lost or doubled', async t => {
  const [base, built] = await Promise.all([
    startTestServer({ jobs: false }),
    buildServerApart(),
  ]);
  t.after(() => built.remove().finally(base.close));
  const first = await built.start(base.env);
  const { id, account, remote } = await placedWorkspace(base, 'drive_b', {
    'Old.md': 'Old',
  });
  const deviceOn = ({ url }: { url: string }) =>
    linkedDevice(connectionFor(url, account), id);
  const laptop = await deviceOn(first);
  await laptop.settle();

  // The twentieth file reaches the drive just after the server that sent it has died.
  const drive = base.remotes.drives.drive_b;
  const notes = numberedNotes(40);
  drive.fail(() => {}, UPLOADS, 19);
  const survivor = new Promise<typeof laptop>(resolve => {
    const kill = async () => {
      const phone = await deviceOn(await built.start(base.env));
      await phone.pass();
      await phone.edit('Note 0.md', (notes['Note 0.md'] = 'Edited meanwhile'));
      await phone.pass();
      await first.stop('SIGKILL');
      resolve(phone);
    };
    drive.fail(kill, UPLOADS, 1);
  });
  await laptop.add(notes);
  await laptop.pass();
  const phone = await survivor;

  await laptop.edit('Old.md', 'Edited afterwards');
  await expect(laptop.pass()).rejects.toThrow('unreachable');
  laptop.line.connection = phone.line.connection;
  await eventually(async () => expect((await laptop.sync()).waiting).toBe(0));
  await phone.settle();
  const all = { ...notes, 'Old.md': 'Edited afterwards' };
  expect([remote.all(), await laptop.notes(), await phone.notes()]).toEqual([
    all,
    all,
    all,
  ]);
});
