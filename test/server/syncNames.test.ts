import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { expect } from 'expect';
import { UPLOADS } from '../../dev/remotes/standInDrive';
import {
  addFolder,
  listFolders,
  renameFolder,
  trashFolder,
} from '../../src/store/folders';
import { findByTitle } from '../../src/store/notes';
import { listSnapshots, takeSnapshot } from '../../src/store/snapshots';
import { emptyTrash, purgeExpired, restoreNotes } from '../../src/store/trash';
import { withClockOff } from '../support/clock';
import { sharedServer } from '../support/syncServer';
import {
  placedWorkspace,
  REMOTE_KINDS,
  syncedPair,
} from '../support/syncWorld';

const server = sharedServer();
const DAY = 24 * 3600_000;

test('rule 11: a remote deletion leaves the note in the Trash for 30 days, and only an empty folder is removed', async () => {
  const { laptop, phone, remote, share, agreed } = await syncedPair(server, {
    'Gone.md': 'Gone',
    'Bare/A.md': 'A',
    'Mixed/B.md': 'B',
    'Mixed/script.py': 'Not ours',
  });
  remote.remove('Gone.md');
  for (const { id } of await listFolders(laptop.ws))
    await trashFolder(laptop.ws, id);
  expect(await agreed()).toEqual({});
  expect(remote.all()).toEqual({ 'Mixed/script.py': 'Not ours' });
  expect(
    existsSync(join(server.remotes.sharesFolder, share, 'Notes/Bare')),
  ).toBe(false);
  expect(await phone.folders()).toEqual([]);

  await withClockOff(29 * DAY, () => purgeExpired(phone.ws.store));
  expect(await phone.inTrash()).toMatchObject({ 'Gone.md': 'Gone' });
  await withClockOff(31 * DAY, () => purgeExpired(phone.ws.store));
  expect(await phone.inTrash()).toEqual({});
});

for (const kind of REMOTE_KINDS) {
  test(`rule 12: on ${kind}, a move and an edit give one note with both, and a copied file a second note`, async () => {
    const { laptop, phone, remote, agreed } = await syncedPair(
      server,
      { 'A.md': 'A', 'B.md': 'B', 'C.md': 'C', 'D.md': 'D' },
      kind,
    );
    const id = await phone.idOf('A.md');
    remote.move('A.md', 'Old/Moved.md');
    await laptop.edit('A.md', 'A2');
    await laptop.edit('B.md', { title: 'Renamed' });
    remote.put('B.md', 'B2');
    await laptop.edit('C.md', { folder: 'Work' });
    await phone.edit('C.md', 'C2');
    remote.put('D copy.md', 'D');
    await laptop.settle();

    expect(await agreed()).toEqual({
      'Old/Moved.md': 'A2',
      'Renamed.md': 'B2',
      'Work/C.md': 'C2',
      'D.md': 'D',
      'D copy.md': 'D',
    });
    expect(await phone.idOf('Old/Moved.md')).toBe(id);
    expect(await phone.inTrash()).toEqual({});
  });

  test(`rule 13: on ${kind}, a case-only rename keeps the note's id and history`, async () => {
    const { laptop, phone, remote, agreed } = await syncedPair(
      server,
      { 'plan.md': 'One' },
      kind,
    );
    const id = await phone.idOf('plan.md');
    await takeSnapshot(phone.ws, id);
    await laptop.edit('plan.md', { title: 'Plan' });
    expect(await agreed()).toEqual({ 'Plan.md': 'One' });
    remote.move('Plan.md', 'PLAN.md');
    remote.put('PLAN.md', 'One');
    expect(await agreed()).toEqual({ 'PLAN.md': 'One' });
    expect(await phone.idOf('PLAN.md')).toBe(id);
    expect(await listSnapshots(phone.ws, id)).toHaveLength(1);
  });

  test(`on ${kind}, a folder's letter case changes from either side`, async () => {
    const { laptop, phone, remote, agreed } = await syncedPair(
      server,
      { 'work/Old/A.md': 'A', 'work/photo.png': 'Photo' },
      kind,
    );
    await addFolder(laptop.ws, 'empty');
    await agreed();
    for (const { id, path } of await listFolders(laptop.ws)) {
      if (!path.includes('/'))
        await renameFolder(laptop.ws, id, path.toUpperCase());
    }
    expect(await agreed()).toEqual({ 'WORK/Old/A.md': 'A' });
    expect(await phone.folders()).toEqual(['EMPTY', 'WORK', 'WORK/Old']);
    expect(await phone.attached('WORK/photo.png')).toBe('Photo');

    remote.move('WORK', 'Work');
    remote.move('EMPTY', 'Empty');
    expect(await agreed()).toEqual({ 'Work/Old/A.md': 'A' });
    expect(await phone.folders()).toEqual(['Empty', 'Work', 'Work/Old']);
  });

  test(`on ${kind}, two notes can swap their names`, async () => {
    const { laptop, phone, agreed } = await syncedPair(
      server,
      { 'A.md': 'One', 'B.md': 'Two' },
      kind,
    );
    const id = await phone.idOf('A.md');
    for (const [from, title] of ['AC', 'BA', 'CB'])
      await laptop.edit(`${from}.md`, { title });
    expect(await agreed()).toEqual({ 'A.md': 'Two', 'B.md': 'One' });
    expect(await phone.idOf('B.md')).toBe(id);
  });
}

test('a file that another program moves over a deleted one takes its name', async () => {
  const { phone, remote, agreed } = await syncedPair(
    server,
    { 'Plan.md': 'Old', 'Draft.md': 'New' },
    'drive_b',
  );
  remote.remove('Plan.md');
  remote.move('Draft.md', 'Plan.md');
  expect(await agreed()).toEqual({ 'Plan.md': 'New' });
  expect(await phone.inTrash()).toEqual({ 'Plan.md': 'Old' });
});

test('rule 14: files whose names collide stay two notes, each written as the remote spells it', async () => {
  const files = {
    'Caf\u00e9.md': 'NFC',
    'Cafe\u0301.md': 'NFD',
    'Moss.md': 'Upper',
    'moss.md': 'Lower',
  };
  const { laptop, remote } = await syncedPair(server, files, 'drive_a');
  for (const { path, text } of await laptop.rows())
    await laptop.edit(path, `${text}!`);
  await laptop.sync();
  await laptop.sync();
  expect(await laptop.rows()).toHaveLength(4);
  expect(remote.all()).toEqual(
    Object.fromEntries(
      Object.entries(files).map(([path, text]) => [path, `${text}!`]),
    ),
  );
});

test('rule 25: a file that cannot be read is never rewritten or deleted, and odd ones keep their bytes', async () => {
  const odd = {
    'Broken.qnote': '{"version": 1, "blo',
    'Newer.qnote': '{"version": 99, "sparks": []}',
    'Header.md':
      '\ufeff---\r\nkey: [unclosed\r\nodd:   1\r\n---\r\nBody\0 \u{1faa2}',
    'Empty.txt': '',
  };
  const { laptop, phone, remote } = await syncedPair(server, {
    ...odd,
    'Edited.md': 'A',
    'Trashed.md': 'B',
  });
  const latin = Buffer.from('Caf\xe9', 'latin1');
  const unreadable = ['Edited.md', 'New.md', 'Trashed.md'];
  for (const path of unreadable) remote.put(path, latin);
  await laptop.edit('Edited.md', 'Mine');
  await laptop.trash('Trashed.md');
  await laptop.add(
    Object.fromEntries(
      Object.entries(odd).map(([path, text]) => [`Again ${path}`, text]),
    ),
  );
  await laptop.settle();

  expect((await phone.sync()).skipped).toEqual(
    unreadable.map(path => ({ path, why: 'notUtf8' })),
  );
  for (const path of unreadable) expect(remote.bytes(path)).toEqual(latin);
  for (const [path, text] of Object.entries(odd)) {
    const both = { [path]: text, [`Again ${path}`]: text };
    expect(remote.all()).toMatchObject(both);
    expect(await phone.notes()).toMatchObject(both);
  }
});

test('a folder that holds notes is adopted as it is, with namesakes numbered alike on every device', async () => {
  const files = {
    'Index.md': 'Top',
    'a/Index.md': 'A',
    'b/Index.md': 'B',
    '.obsidian/x.md': '',
    'code.py': '',
  };
  const { laptop, remote, device } = await syncedPair(server, files, 'drive_b');
  const { requests } = server.remotes.drives.drive_b;
  requests.length = 0;
  await laptop.sync();
  expect(requests.filter(line => UPLOADS.test(line))).toEqual([]);
  expect(remote.all()).toEqual(files);

  await laptop.edit('Index.md', 'Edited');
  await laptop.settle();
  const tablet = await device();
  await tablet.settle();
  expect(await tablet.rows()).toHaveLength(3);
  for (const { ws } of [laptop, tablet]) {
    expect((await findByTitle(ws, 'Index'))?.path).toBe('Index.md');
    expect((await findByTitle(ws, 'Index (3)'))?.path).toBe('b/Index.md');
  }
});

test('a workspace that moves into a folder with the same notes doubles none, and changes no file there', async () => {
  const { remote, device } = await placedWorkspace(server, 'smb', {
    'Same.md': 'Same',
    'Plan.md': 'Theirs',
  });
  const laptop = await device();
  const [id] = await laptop.add({
    'Same.md': 'Same',
    'Plan.md': 'Mine',
    'What?.md': 'Odd name',
  });
  await laptop.settle();
  await laptop.sync();
  const all = { 'Same.md': 'Same', 'Plan.md': 'Theirs', 'Plan (2).md': 'Mine' };
  expect(remote.all()).toEqual({ ...all, 'What-.md': 'Odd name' });
  expect(await laptop.notes()).toEqual({ ...all, 'What?.md': 'Odd name' });
  expect(await laptop.idOf('Same.md')).toBe(id);
});

test('empty folders, renamed folders and the Trash sync', async () => {
  const { laptop, phone, remote, device, agreed } = await syncedPair(server, {
    'Work/A.md': 'A',
    'B.md': 'B',
  });
  await renameFolder(laptop.ws, (await listFolders(laptop.ws))[0].id, 'Job');
  await addFolder(laptop.ws, 'Later');
  remote.makeFolder('Inbox/New');
  await laptop.trash('B.md');
  expect(await agreed()).toEqual({ 'Job/A.md': 'A' });
  expect(await phone.folders()).toEqual(['Inbox', 'Inbox/New', 'Job', 'Later']);

  const tablet = await device();
  await tablet.settle();
  await emptyTrash(laptop.ws);
  remote.remove('Later');
  remote.move('Job', 'Career');
  await agreed();
  await restoreNotes(tablet.ws, [await tablet.idOf('B.md')]);
  await tablet.settle();
  expect(await agreed()).toEqual({ 'Career/A.md': 'A', 'B.md': 'B' });
  expect(await phone.folders()).toEqual(['Career', 'Inbox', 'Inbox/New']);
});
