import {
  editNotes,
  moveNotes,
  renameNote,
  restoreSnapshot,
  setFavorite,
} from '../../src/store/edits';
import { addFolder, listFolders } from '../../src/store/folders';
import { outgoingLinks } from '../../src/store/links';
import { countNotes, pageNotes } from '../../src/store/lists';
import { addNote, readNote, readNotes, saveNote } from '../../src/store/notes';
import {
  listSnapshots,
  readSnapshot,
  takeSnapshot,
} from '../../src/store/snapshots';
import {
  removeTagEverywhere,
  renameTagEverywhere,
  tagCounts,
} from '../../src/store/tags';
import { addFiles } from '../../src/store/takeFiles';
import type { NoteFilter, StoreChange } from '../../src/store/types';
import {
  addWorkspace,
  inWorkspace,
  readWorkspace,
  removeWorkspace,
} from '../../src/store/workspaces';
import { freshWorkspace, noteTitled } from '../support/store';

describe('titles', () => {
  test('a title in use gets a number, whatever its case or accent form', async () => {
    const ws = await freshWorkspace({ 'Café.md': '' });
    const note = await addNote(ws, { format: 'plain', title: 'CAFE\u0301' });
    expect(note).toMatchObject({ title: 'CAFÉ (2)', path: 'CAFÉ (2).txt' });
    expect(note.id).toMatch(
      /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
    );
  });

  test('a rename that changes only case keeps one note with its history', async () => {
    const ws = await freshWorkspace({ 'plan.md': 'Dig.' });
    const { id } = await noteTitled(ws, 'plan');
    await takeSnapshot(ws, id);
    const { note } = await renameNote(ws, id, 'Plan');
    expect(note).toMatchObject({
      id,
      title: 'Plan',
      path: 'Plan.md',
      text: 'Dig.',
    });
    expect(await listSnapshots(ws, id)).toHaveLength(1);
    expect(await countNotes(ws)).toBe(1);
  });

  test('a rename onto a name in use keeps both, and an empty title is refused', async () => {
    const ws = await freshWorkspace({ 'A.md': 'a', 'B.md': 'b' });
    const { id } = await noteTitled(ws, 'B');
    expect((await renameNote(ws, id, 'a')).note).toMatchObject({
      title: 'a (2)',
      path: 'a (2).md',
    });
    await expect(renameNote(ws, id, '  ')).rejects.toThrow('emptyTitle');
  });

  test('a move onto a file name in use keeps both', async () => {
    const ws = await freshWorkspace({
      'Tasks.md': 'one',
      'work/Tasks.md': 'two',
    });
    const { notes } = await moveNotes(
      ws,
      [(await noteTitled(ws, 'Tasks (2)')).id],
      null,
    );
    expect(notes).toMatchObject([
      { path: 'Tasks (2).md', text: 'two', folderId: null },
    ]);
    expect(await noteTitled(ws, 'Tasks')).toMatchObject({
      path: 'Tasks.md',
      text: 'one',
    });
  });

  test('namesakes that move together onto a name in use all survive, with the links to them', async () => {
    const ws = await freshWorkspace();
    const ids = await addFiles(ws, [
      { path: 'home/Tasks.md', text: 'one' },
      { path: 'work/TASKS.md', text: 'two' },
      { path: 'tasks.md', text: 'three' },
      {
        path: 'Index.md',
        text: '[[home/Tasks]] [w](work/TASKS.md) [r](tasks.md)',
      },
    ]);
    await moveNotes(ws, ids.slice(0, 2), null);
    const notes = await readNotes(ws, ids.slice(0, 3));
    expect(notes).toMatchObject([
      { title: 'Tasks (4)', path: 'Tasks (4).md', text: 'one' },
      { title: 'TASKS (2)', path: 'TASKS (2).md', text: 'two' },
      { title: 'tasks (3)', path: 'tasks.md', text: 'three' },
    ]);
    expect(notes.map(note => note.folderId)).toEqual([null, null, null]);
    expect((await outgoingLinks(ws, ids[3])).map(link => link.title)).toEqual(
      notes.map(note => note.title),
    );
  });

  test.each(['A/B: why?', '.hidden', 'CON', '长'.repeat(150)])(
    'a title that no file can have survives in its file: %#',
    async title => {
      const { path, text } = await addNote(await freshWorkspace(), {
        format: 'markdown',
        title,
      });
      expect(path).not.toMatch(/[/:?]|^\.|^CON\./);
      expect(
        (await noteTitled(await freshWorkspace({ [path]: text }), title)).title,
      ).toBe(title);
    },
  );
});

describe('saving', () => {
  test('the byte-order mark, line ends and control characters are stored as they are', async () => {
    const text = '\ufeff---\r\ntags: a\r\n---\r\nx\0y 🌱\r\n';
    expect(
      (await noteTitled(await freshWorkspace({ 'A.md': text }), 'A')).text,
    ).toBe(text);
  });

  test('unchanged text writes nothing, and changed text tells subscribers', async () => {
    const ws = await freshWorkspace({ 'A.md': 'one' });
    const before = await noteTitled(ws, 'A');
    const changes: StoreChange[] = [];
    ws.store.subscribe(change => changes.push(change));
    expect(await saveNote(ws, before.id, () => 'one')).toEqual(before);
    const saved = await saveNote(ws, before.id, () => 'one two #x\n- [x] done');
    expect(saved).toMatchObject({ revision: 2, tags: ['x'], tasksDone: 1 });
    expect(await readNote(ws, before.id)).toEqual(saved);
    expect(changes).toMatchObject([
      { noteIds: [before.id], typed: true, namesChanged: false },
    ]);
  });

  test('an edit that reaches a note with unsaved typing keeps both', async () => {
    const ws = await freshWorkspace({ 'A.md': 'teh' });
    const { id } = await noteTitled(ws, 'A');
    ws.store.onFlush(
      async () => void (await saveNote(ws, id, () => 'teh typed')),
    );
    await editNotes(ws, [id], note => note.text.replace('teh', 'the'));
    expect((await readNote(ws, id))?.text).toBe('the typed');
  });

  test('an edit that fails for one note changes none', async () => {
    const ws = await freshWorkspace({
      'A.md': 'a',
      'B.md': '---\na: b: c\n---\n',
    });
    const ids = (await pageNotes(ws, { sort: 'title' })).items.map(
      note => note.id,
    );
    await expect(setFavorite(ws, ids, true)).rejects.toMatchObject({
      name: 'Refusal',
    });
    expect((await readWorkspace(ws)).favoriteCount).toBe(0);
  });

  test('undo takes back its own change and keeps what was typed since', async () => {
    const ws = await freshWorkspace({ 'A.md': 'teh start\n' });
    const { id } = await noteTitled(ws, 'A');
    const { undo } = await editNotes(ws, [id], () => 'the start\n');
    await saveNote(ws, id, note => `${note.text}and more\n`);
    await undo();
    expect((await readNote(ws, id))?.text).toBe('teh start\nand more\n');
  });
});

describe('snapshots', () => {
  test('the oldest of 30 is restored in full, although it leaves the list', async () => {
    const ws = await freshWorkspace({ 'A.md': 'now' });
    const { id } = await noteTitled(ws, 'A');
    for (let n = 0; n <= 30; n++)
      await takeSnapshot(ws, id, { text: `---\nn: ${n}\n---\nv${n}` });
    const oldest = (await listSnapshots(ws, id)).at(-1)!;
    await restoreSnapshot(ws, oldest.id);
    expect((await readNote(ws, id))?.text).toBe('---\nn: 1\n---\nv1');
    const kept = await listSnapshots(ws, id);
    expect(kept).toHaveLength(30);
    expect((await readSnapshot(ws, kept[0].id))?.text).toBe('now');
    expect(await readSnapshot(ws, oldest.id)).toBeNull();
  });

  test('none is taken of the same text again, or too soon after the last', async () => {
    const ws = await freshWorkspace({ 'A.md': 'now' });
    const { id } = await noteTitled(ws, 'A');
    await takeSnapshot(ws, id, { unlessWithin: 600_000 });
    await takeSnapshot(ws, id);
    await takeSnapshot(ws, id, { text: 'other', unlessWithin: 600_000 });
    expect(await listSnapshots(ws, id)).toHaveLength(1);
  });

  test('one from before a move comes back with working links', async () => {
    const ws = await freshWorkspace({ 'a/A.md': '[b](../B.md)', 'B.md': '' });
    const { id } = await noteTitled(ws, 'A');
    await moveNotes(ws, [id], null);
    await saveNote(ws, id, () => 'gone');
    const { notes } = await restoreSnapshot(
      ws,
      (await listSnapshots(ws, id))[0].id,
    );
    expect(notes[0].text).toBe('[b](B.md)');
  });

  test.each([
    ['Plan.md', 'old', 'A/B', '---\ntitle: A/B\n---\nold'],
    ['A-B.md', 'old', 'A/B', '---\ntitle: A/B\n---\nold'],
    ['A-B.md', '---\ntitle: A/B\n---\nold', 'C/D', '---\ntitle: C/D\n---\nold'],
    ['A-B.md', '---\ntitle: A/B\n---\nold', 'Plan', 'old'],
    ['Plan.md', 'old', 'Other', 'old'],
  ])(
    'one from before a rename comes back with the header that the title needs: %#',
    async (path, text, title, restored) => {
      const ws = await freshWorkspace();
      const [id] = await addFiles(ws, [{ path, text }]);
      await takeSnapshot(ws, id);
      const [snapshot] = await listSnapshots(ws, id);
      await renameNote(ws, id, title);
      await saveNote(ws, id, note => note.text.replace('old', 'new'));
      await restoreSnapshot(ws, snapshot.id);
      expect(await readNote(ws, id)).toMatchObject({ title, text: restored });
    },
  );
});

describe('lists', () => {
  test('pages follow one another without a gap, in natural order', async () => {
    const titles = ['apple', 'Été', 'Part 2', 'part 10', 'Part 100', 'Zinc'];
    const ws = await freshWorkspace(
      Object.fromEntries(
        [...titles].reverse().map(title => [`${title}.md`, '']),
      ),
    );
    const first = await pageNotes(ws, { sort: 'title', limit: 4 });
    const second = await pageNotes(ws, {
      sort: 'title',
      limit: 4,
      after: first.next,
    });
    expect([...first.items, ...second.items].map(note => note.title)).toEqual(
      titles,
    );
    expect(second.next).toBeNull();
    expect(first.items[0]).not.toHaveProperty('text');
  });

  test('filters take in subfolders and nested tags', async () => {
    const ws = await freshWorkspace();
    const modifiedAt = new Date(2020, 0, 5, 23, 59).getTime();
    await addFiles(ws, [
      { path: 'work/A.md', text: '#job/urgent', modifiedAt },
      {
        path: 'work/old/B.txt',
        text: '---\nfavorite: true\ndate: 2019-03-01\n---\n#job',
        modifiedAt: 0,
      },
      { path: 'work 2/C.md', text: '#jobs' },
    ]);
    const titles = async (filter: NoteFilter) =>
      (await pageNotes(ws, { filter, sort: 'title' })).items.map(
        note => note.title,
      );
    expect(await titles({ folderId: (await listFolders(ws))[0].id })).toEqual([
      'A',
      'B',
    ]);
    expect(await titles({ tags: ['job'] })).toEqual(['A', 'B']);
    expect(await titles({ tags: ['job', 'job/urgent'] })).toEqual(['A']);
    expect(await titles({ favorite: true, format: 'plain' })).toEqual(['B']);
    expect(await titles({ from: '2020-01-05', to: '2020-01-05' })).toEqual([
      'A',
    ]);
    expect(await titles({ from: '2019-01-01', to: '2019-12-31' })).toEqual([
      'B',
    ]);
    expect(await titles({ from: '2021-01-01' })).toEqual(['C']);
    expect(await countNotes(ws, { tags: ['job'] })).toBe(2);
  });
});

test('tags are counted once for each note, and renamed, merged and removed everywhere', async () => {
  const ws = await freshWorkspace({ 'A.md': '#a/x #a/y', 'B.md': '#a #b' });
  const counts = async () =>
    (await tagCounts(ws)).map(tag => `${tag.name} ${tag.noteCount}`);
  expect(await counts()).toEqual(['a 2', 'a/x 1', 'a/y 1', 'b 1']);
  const { undo } = await renameTagEverywhere(ws, 'a', 'b');
  expect(await counts()).toEqual(['b 2', 'b/x 1', 'b/y 1']);
  await undo();
  await removeTagEverywhere(ws, 'a');
  expect(await counts()).toEqual(['b 1']);
});

test('workspaces share nothing, and removing one leaves no trace of it', async () => {
  const home = await freshWorkspace({
    'A.md': '---\nk: v\n---\n#t [[B]] ![[p.png]]',
  });
  const work = inWorkspace(
    home.store,
    await addWorkspace(home.store, { name: 'Work' }),
  );
  const own = await addNote(work, { format: 'markdown', title: 'A' });
  await addFolder(home, 'Empty');
  expect(own.title).toBe('A');
  expect(await readNote(home, own.id)).toBeNull();

  await removeWorkspace(home);
  for (const table of [
    'notes',
    'folders',
    'links',
    'names',
    'tags',
    'properties',
    'media_uses',
  ]) {
    expect(
      await home.store.all(`SELECT * FROM ${table} WHERE workspace = ?`, [
        home.key,
      ]),
    ).toEqual([]);
  }
  expect(await home.store.all('SELECT rowid FROM search_text')).toEqual([
    { rowid: own.key },
  ]);
});
