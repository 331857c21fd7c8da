import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expect } from 'expect';
import moment from 'moment';
import { UPLOADS } from '../../dev/remotes/standInDrive';
import { HeldNote } from '../../src/editing/heldNote';
import { readNote } from '../../src/store/notes';
import { listSnapshots, readSnapshot } from '../../src/store/snapshots';
import { listConflicts } from '../../src/store/sync/conflicts';
import { withClockOff } from '../support/clock';
import { sharedServer } from '../support/syncServer';
import { copyOf, REMOTE_KINDS, syncedPair } from '../support/syncWorld';

const server = sharedServer();

test('rule 1: after a kill at any point, a saved edit still uploads', async () => {
  const { laptop, remote } = await syncedPair(server, { 'Plan.md': '' });
  for (let survives = 0, died = true; died; survives++) {
    let left = survives;
    laptop.disk.around = execute => async statements => {
      if (statements[0]?.[0] !== 'ROLLBACK' && left-- <= 0)
        throw new Error('Killed');
      return execute(statements);
    };
    let saved = remote.all()['Plan.md'];
    died = await laptop
      .edit('Plan.md', `Edit ${survives}`)
      .then(() => ((saved = `Edit ${survives}`), laptop.pass()))
      .then(
        () => false,
        (error: Error) => {
          if (error.message !== 'Killed') throw error;
          return true;
        },
      );
    delete laptop.disk.around;
    await laptop.settle();
    expect(remote.all()).toEqual({ 'Plan.md': saved });
  }
});

test('rule 2: a missing precondition gets 428, a stale one 412, and neither changes anything', async () => {
  const { id, account, laptop, agreed } = await syncedPair(server, {
    'Plan.md': 'One',
  });
  const url = `/notes/${await laptop.idOf('Plan.md')}?workspaceId=${id}`;
  const feed = () =>
    account.send<{ notes: [{ etag: string }] }>(`GET /workspaces/${id}/notes`);
  const [note] = (await feed()).body.notes;
  const put = (headers = {}) =>
    account.send(`PUT ${url}`, { ...note, content: 'Two' }, headers);
  const erase = (headers = {}) =>
    account.send(`DELETE ${url}`, undefined, headers);
  const stale = { 'if-match': `"${randomUUID()}"` };

  expect([(await put()).status, (await erase()).status]).toEqual([428, 428]);
  for (const headers of [
    stale,
    { 'if-match': '*' },
    { 'if-none-match': '*' },
  ]) {
    expect((await put(headers)).status).toBe(412);
  }
  expect((await erase(stale)).status).toBe(412);
  expect((await feed()).body.notes).toEqual([note]);

  const saved = await put({ 'if-match': `"${note.etag}"` });
  expect(await agreed()).toEqual({ 'Plan.md': 'Two' });
  await erase({ 'if-match': saved.headers.get('etag') });
  expect((await feed()).body.notes).toMatchObject([
    { content: null, trashed: true },
  ]);
});

test('rule 3: a write whose reply was lost is sent again as it was, and makes no copy', async () => {
  const { laptop, phone, agreed } = await syncedPair(server, {
    'Plan.md': 'One',
  });
  const put = new RegExp(`^PUT /notes/${await laptop.idOf('Plan.md')}`);
  await laptop.edit('Plan.md', 'Two');
  server.network.fail('lostReply', put, 1);
  await expect(laptop.pass()).rejects.toThrow('unreachable');
  await phone.pass();
  await phone.edit('Plan.md', 'Three');
  await phone.pass();

  expect(await agreed()).toEqual({ 'Plan.md': 'Three' });
  const [first, , again] = server.network.requests.filter(({ line }) =>
    put.test(line),
  );
  expect(again.headers).toEqual(first.headers);
});

test('rule 4: after a lost reply from the drive, our own bytes there count as success', async () => {
  const { laptop, agreed } = await syncedPair(
    server,
    { 'Plan.md': 'One' },
    'drive_b',
  );
  const drive = server.remotes.drives.drive_b;
  for (const path of ['Plan.md', 'New.md']) {
    await (path === 'New.md'
      ? laptop.add({ [path]: 'Two' })
      : laptop.edit(path, 'Two'));
    drive.fail('lostReply', UPLOADS, 1);
    drive.fail('offline', /list_folder/);
    expect(await laptop.settle()).toMatchObject({
      trouble: 'unreachable',
      waiting: 1,
    });
    await laptop.edit(path, 'Three');
    await laptop.settle();
    drive.mend();
    await laptop.sync();
  }
  expect(await agreed()).toEqual({ 'Plan.md': 'Three', 'New.md': 'Three' });
});

test('rule 5: a note edited during its upload stays queued, on the new etag', async () => {
  const { laptop, agreed } = await syncedPair(server, { 'Plan.md': 'One' });
  await laptop.edit('Plan.md', 'Two');
  laptop.during('PUT', async () => {
    await laptop.edit('Plan.md', 'One');
    server.network.fail('offline', /^PUT/, 1);
  });
  await expect(laptop.pass()).rejects.toThrow('unreachable');
  expect(await laptop.unsent()).toBe(1);
  expect(await agreed()).toEqual({ 'Plan.md': 'One' });
});

test('rule 6: a download replaces only a clean note, unsaved typing counted, and after a snapshot', async () => {
  const { laptop, phone, agreed } = await syncedPair(server, {
    'Open.md': 'One',
    'Closed.md': 'One',
  });
  const { ws } = laptop;
  for (const path of ['Open.md', 'Closed.md']) await phone.edit(path, 'Theirs');
  await phone.settle();

  const noteId = await laptop.idOf('Open.md');
  const held = new HeldNote(ws, (await readNote(ws, noteId))!, () => {});
  ws.store.onFlush(() => held.save());
  laptop.during('GET', async () =>
    held.receive({
      noteId,
      number: 1,
      splices: [{ from: 3, to: 3, insert: ' typed' }],
    }),
  );
  await laptop.pass();
  await held.close();

  expect(await agreed()).toEqual({
    'Open.md': 'One typed',
    [`${copyOf('Open')}.md`]: 'Theirs',
    'Closed.md': 'Theirs',
  });
  const [snapshot] = await listSnapshots(ws, await laptop.idOf('Closed.md'));
  expect((await readSnapshot(ws, snapshot.id))?.text).toBe('One');
});

test('rule 7: a 412 keeps both versions, and the local one keeps the title', async () => {
  const { laptop, phone, agreed } = await syncedPair(server, {
    'Work/Plan.md': 'One',
  });
  await laptop.edit('Work/Plan.md', 'Mine');
  await phone.edit('Work/Plan.md', 'Theirs');
  laptop.during('GET', phone.pass);
  await laptop.pass();

  expect(server.log.join()).toContain('"status":412');
  expect(await agreed()).toEqual({
    'Work/Plan.md': 'Mine',
    [`Work/${copyOf('Plan')}.md`]: 'Theirs',
  });
  expect(await listConflicts(phone.ws)).toMatchObject([
    { note: { title: 'Plan' }, copy: { title: copyOf('Plan') } },
  ]);
});

for (const kind of REMOTE_KINDS) {
  test(`rule 7: a file that another program edited on ${kind} is kept as a conflict copy`, async () => {
    const { laptop, remote, agreed } = await syncedPair(
      server,
      { 'Plan.md': 'One' },
      kind,
    );
    remote.put('Plan.md', 'Two');
    await laptop.edit('Plan.md', 'Mine');
    await laptop.settle();
    expect(await agreed()).toEqual({
      'Plan.md': 'Mine',
      [`${copyOf('Plan', moment.utc())}.md`]: 'Two',
    });
  });
}

test('rule 7: so is one that a drive let us overwrite despite the precondition', async t => {
  const { laptop, remote, agreed } = await syncedPair(
    server,
    { 'Plan.md': 'One' },
    'drive_a',
  );
  const drive = server.remotes.drives.drive_a;
  drive.checksVersions = false;
  t.after(() => (drive.checksVersions = true));
  drive.fail(() => remote.put('Plan.md', 'Two'), UPLOADS, 1);
  await laptop.edit('Plan.md', 'Mine');
  await laptop.settle();
  expect(Object.values(await agreed())).toEqual(['Two', 'Mine']);
});

test('rule 8: the same edit on both sides, or a moved etag alone, makes no copy', async () => {
  const { laptop, phone, remote, agreed } = await syncedPair(
    server,
    { 'Same.md': 'One', 'Touched.md': 'One' },
    'drive_c',
  );
  for (const text of ['Two', 'One']) {
    await phone.edit('Touched.md', text);
    await phone.settle();
  }
  remote.put('Touched.md', 'One');
  remote.put('Same.md', 'Two');
  for (const device of [laptop, phone]) await device.edit('Same.md', 'Two');
  await laptop.edit('Touched.md', 'Mine');
  await laptop.settle();
  expect(await agreed()).toEqual({ 'Same.md': 'Two', 'Touched.md': 'Mine' });
});

test('rule 9: a second copy on one day is numbered, and a long title is shortened rather than the suffix', async () => {
  const path = `${'é'.repeat(95)}.md`;
  const { laptop, phone, agreed } = await syncedPair(server, { [path]: '' });
  for (const round of [1, 2]) {
    await laptop.edit(path, `Laptop ${round}`);
    await phone.edit(path, `Phone ${round}`);
    await agreed();
  }
  expect(await laptop.notes()).toEqual({
    [path]: 'Phone 2',
    [`${copyOf('é'.repeat(84))}.md`]: 'Laptop 1',
    [`${copyOf('é'.repeat(82))} (2).md`]: 'Laptop 2',
  });
  expect((await listConflicts(laptop.ws)).map(({ note }) => note.path)).toEqual(
    [path, path],
  );
});

test('rule 10: an edit beats a deletion, in both directions and either order', async () => {
  const paths = ['A.md', 'B.md', 'C.md', 'D.md', 'E.md', 'F.md'];
  const { laptop, phone, remote, agreed } = await syncedPair(
    server,
    Object.fromEntries(paths.map(path => [path, path])),
  );
  await laptop.edit('A.md', 'Edited');
  await phone.trash('A.md');
  await laptop.trash('B.md');
  await phone.edit('B.md', 'Edited');
  await laptop.edit('C.md', 'Edited');
  remote.remove('C.md');
  await laptop.trash('D.md');
  remote.put('D.md', 'Edited');
  await laptop.settle();
  await phone.edit('E.md', 'Edited');
  remote.remove('E.md');
  await phone.trash('F.md');
  remote.put('F.md', 'Edited');
  expect(await agreed()).toEqual(
    Object.fromEntries(paths.map(path => [path, 'Edited'])),
  );
});

test('rule 21: a clock that is a year off changes only the date in a name', async () => {
  for (const years of [-1, 1]) {
    const { laptop, phone, agreed } = await syncedPair(server, {
      'Both.md': '',
      'Turns.md': '',
    });
    await laptop.edit('Both.md', 'Laptop');
    await laptop.settle();
    const day = moment().add(years, 'year');
    const skew = day.diff(moment());
    await withClockOff(skew, async () => {
      for (const path of ['Both.md', 'Turns.md'])
        await phone.edit(path, 'Phone');
      await phone.settle();
    });
    await laptop.settle();
    await laptop.edit('Turns.md', 'Laptop');
    expect(await agreed()).toEqual({
      'Both.md': 'Phone',
      [`${copyOf('Both', day)}.md`]: 'Laptop',
      'Turns.md': 'Laptop',
    });
  }
});
