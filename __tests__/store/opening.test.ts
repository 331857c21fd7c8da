import { mergeText } from '../../src/editing/merge';
import { LIMITS } from '../../src/notes/limits';
import type { ConnectOptions } from '../../src/platform/ports/database';
import { isDiskFull } from '../../src/store/connection';
import {
  putDraft,
  putDraftSplices,
  recoverDrafts,
} from '../../src/store/drafts';
import { editNotes } from '../../src/store/edits';
import { readNote, saveNote } from '../../src/store/notes';
import { openStore } from '../../src/store/open';
import { listSnapshots, readSnapshot } from '../../src/store/snapshots';
import {
  freshStorage,
  freshWorkspace,
  noteTitled,
  storeIn,
} from '../support/store';

async function launched() {
  const storage = await freshStorage();
  const ws = await freshWorkspace({ 'A.md': 'saved' }, storage);
  return { storage, ws, id: (await noteTitled(ws, 'A')).id };
}

async function onRawDatabase(
  { database }: Awaited<ReturnType<typeof freshStorage>>,
  sql: string,
) {
  const connection = await database.connect({ takeOver: false, onWanted() {} });
  if (typeof connection === 'string') throw new Error(connection);
  const [rows] = await connection.execute([[sql]]);
  await connection.close();
  return rows;
}

test('a draft of splices applies to the text that it was typed in, whatever was stored since', async () => {
  const { storage, ws, id } = await launched();
  const note = (await readNote(ws, id))!;
  const typed = [{ from: 5, to: 5, insert: ' and typed' }];
  expect(await putDraftSplices(ws, note, typed)).toBe(true);
  await editNotes(ws, [id], () => 'an outside change');
  expect(await putDraftSplices(ws, note, [])).toBe(false);
  await ws.store.close();
  const again = { ...ws, store: await storeIn(storage) };
  expect((await readNote(again, id))!.text).toBe('saved and typed');
  expect(await again.store.all('SELECT text FROM snapshots')).toEqual([
    { text: 'an outside change' },
  ]);
});

test('a draft that was left behind is saved at the next launch', async () => {
  const { storage, ws, id } = await launched();
  await putDraft(ws, id, 'saved and typed #late');
  await ws.store.close();
  const again = { ...ws, store: await storeIn(storage) };
  expect(await readNote(again, id)).toMatchObject({
    text: 'saved and typed #late',
    tags: ['late'],
  });
  expect(await again.store.all('SELECT * FROM drafts')).toEqual([]);
});

describe('a draft that a full disk kept from being saved at launch', () => {
  const left = `saved\n${'typed before the crash\n'.repeat(5000)}`;

  async function relaunched() {
    const { ws, id } = await launched();
    await putDraft(ws, id, left);
    await ws.store.all('PRAGMA max_page_count = 1');
    await recoverDrafts(ws.store);
    expect((await readNote(ws, id))?.text).toBe('saved');
    await ws.store.all('PRAGMA max_page_count = 100000');
    return { ws, id };
  }

  test('meets the next save as an outside change', async () => {
    const { ws, id } = await relaunched();
    const { text } = await saveNote(ws, id, stored =>
      mergeText('saved', 'Now saved', stored.text),
    );
    expect(text).toBe(`Now ${left}`);
  });

  test('is saved, once, before another draft takes its place', async () => {
    const { ws, id } = await relaunched();
    await putDraft(ws, id, 'N saved');
    await putDraft(ws, id, 'Now saved');
    expect((await readNote(ws, id))?.text).toBe(left);
    expect(await ws.store.all('SELECT text FROM drafts')).toEqual([
      { text: 'Now saved' },
    ]);
  });
});

test('a draft that is too large for a note goes to its history', async () => {
  const { ws, id } = await launched();
  await putDraft(ws, id, 'x'.repeat(LIMITS.noteBytes + 1));
  await recoverDrafts(ws.store);
  expect((await readNote(ws, id))?.text).toBe('saved');
  const [kept] = await listSnapshots(ws, id);
  expect((await readSnapshot(ws, kept.id))?.text.length).toBe(
    LIMITS.noteBytes + 1,
  );
});

test('notes from a newer version are left as they are', async () => {
  const { storage, ws } = await launched();
  await ws.store.close();
  await onRawDatabase(storage, 'PRAGMA user_version = 999');
  expect(await openStore(storage)).toEqual({ status: 'newer' });
  expect(await onRawDatabase(storage, 'PRAGMA user_version')).toEqual([
    { user_version: 999 },
  ]);
  expect(await onRawDatabase(storage, 'SELECT text FROM note_texts')).toEqual([
    { text: 'saved' },
  ]);
});

test('an upgrade that fails is reported and changes nothing', async () => {
  const storage = await freshStorage();
  await onRawDatabase(storage, 'CREATE TABLE links (other)');
  expect((await openStore(storage)).status).toBe('failed');
  expect(
    await onRawDatabase(storage, 'SELECT name FROM sqlite_schema'),
  ).toEqual([{ name: 'links' }]);
});

test('a full disk keeps the saved text and says so, and saving resumes with space', async () => {
  const { ws, id } = await launched();
  const long = 'word '.repeat(100_000);
  await ws.store.all('PRAGMA max_page_count = 1');
  expect(
    isDiskFull(await saveNote(ws, id, () => long).catch(error => error)),
  ).toBe(true);
  expect((await readNote(ws, id))?.text).toBe('saved');
  await ws.store.all('PRAGMA max_page_count = 100000');
  expect((await saveNote(ws, id, () => long)).wordCount).toBe(100_000);
});

test('a read never sees half of a transaction', async () => {
  const { store } = await freshWorkspace();
  const name = () => store.first('SELECT name FROM workspaces');
  let meanwhile;
  const failing = store.transaction(async tx => {
    await tx.all(`UPDATE workspaces SET name = 'Half'`);
    meanwhile = name();
    await tx.all('SELECT * FROM nowhere');
  });
  await expect(failing).rejects.toMatchObject({ code: 1 });
  expect([await meanwhile, await name()]).toEqual([
    { name: 'Home' },
    { name: 'Home' },
  ]);
});

test('a tab gives the notes up only once its typing is saved', async () => {
  const { storage, ws, id } = await launched();
  await ws.store.close();
  let asked!: ConnectOptions;
  const takenOver = jest.fn();
  const opening = await openStore(
    {
      ...storage,
      database: {
        connect: options => storage.database.connect((asked = options)),
      },
    },
    { onTakenOver: takenOver },
  );
  if (opening.status !== 'open') throw opening.cause;
  const flush = jest.fn(
    async () =>
      void (await saveNote({ ...ws, store: opening.store }, id, () => 'typed')),
  );
  opening.store.onFlush(
    flush.mockRejectedValueOnce(new Error('The disk is full')),
  );

  for (const times of [0, 1]) {
    asked.onWanted();
    await new Promise(setImmediate);
    expect(takenOver).toHaveBeenCalledTimes(times);
  }
  await expect(opening.store.all('SELECT 1')).rejects.toThrow('closed');
  expect(await onRawDatabase(storage, 'SELECT text FROM note_texts')).toEqual([
    { text: 'typed' },
  ]);
});
