import fc from 'fast-check';
import { convertNote } from '../../src/notes/convert';
import { findMatches } from '../../src/notes/replace';
import { byStatus } from '../../src/screens/board/arrangement';
import { moveCard } from '../../src/store/board';
import { editNotes, restoreSnapshot } from '../../src/store/edits';
import { noteIdsIn } from '../../src/store/lists';
import { readNotes, saveNote } from '../../src/store/notes';
import {
  previewMatches,
  replaceEverywhere,
  replaceOne,
  surveyMatches,
} from '../../src/store/replace';
import { listSnapshots } from '../../src/store/snapshots';
import { trashNotes } from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';
import { cancelAt, freshWorkspace, noteTitled } from '../support/store';

const searchFor = (query: string, matchCase = false) => ({ query, matchCase });
const teh = searchFor('teh');
const rich = (text: string) =>
  convertNote({ format: 'markdown', text }, 'rich').text;
const textOf = async (ws: WorkspaceStore, title: string) =>
  (await noteTitled(ws, title)).text;

async function replaceAll(
  ws: WorkspaceStore,
  query: string,
  replacement: string,
  isTicked?: (id: string, nth: number) => boolean,
) {
  const { search, notes } = await surveyMatches(ws, searchFor(query));
  return replaceEverywhere(
    ws,
    search,
    replacement,
    notes.map(note => note.id),
    isTicked,
  );
}

test('matches are counted in all three formats, apart from those in links, and never in JSON or keys', async () => {
  const ws = await freshWorkspace({
    'B.md': '---\ntext: a Text\n---\n**te**xt [[text]]',
    'A.qnote': rich('**te**xt'),
    'C.txt': 'context',
    'D.qnote': rich('other words'),
  });
  const counted = async (search: object) =>
    (await surveyMatches(ws, { ...searchFor('text'), ...search })).notes.map(
      note => `${note.title} ${note.inText} ${note.inLinks}`,
    );
  expect(await counted({})).toEqual(['A 1 0', 'B 2 1', 'C 1 0']);
  expect(await counted(searchFor('Text', true))).toEqual(['B 1 0']);
  expect(await counted({ noteId: (await noteTitled(ws, 'C')).id })).toEqual([
    'C 1 0',
  ]);
});

test('the quick test in SQL passes over no note that has a match', async () => {
  const lines = [
    'Crème bru\u0302le\u0301e, ПРИВЕТ мир, Straße',
    'ΟΔΟΣ και οδός; 한국어 笔记 😀',
    '100% of a_b is "so\\so" $& [x]? *sour*dough',
    'See [the **ma**p](https://example.org/a%20b) and ==mar==ked `co`de',
  ];
  const ws = await freshWorkspace(
    Object.fromEntries(
      lines.flatMap((line, n) => [
        [`M${n}.md`, line],
        [`R${n}.qnote`, rich(line)],
        [`H${n}.txt`, `---\nabout: ${JSON.stringify(line)}\n---\n`],
        [`N${n}.txt`, line.normalize('NFD')],
      ]),
    ),
  );
  const notes = await readNotes(ws, await noteIdsIn(ws));
  const spellings = lines.flatMap(line => [
    line,
    line.toUpperCase(),
    line.toLowerCase(),
    line.replace(/[*=]/g, '').normalize(),
  ]);
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...spellings),
      fc.nat(),
      fc.integer({ min: 1, max: 9 }),
      async (line, at, length) => {
        const letters = Array.from(line);
        const query = letters
          .slice(at % letters.length)
          .slice(0, length)
          .join('');
        const found = (await surveyMatches(ws, searchFor(query))).notes;
        const expected = notes.filter(
          note => findMatches(note, query).matches.length > 0,
        );
        expect(found.map(note => note.title).sort()).toEqual(
          expected.map(note => note.title).sort(),
        );
      },
    ),
    { seed: 5, numRuns: 400 },
  );
});

test.each([
  ['$1', '$&', 'a $1 b', 'a $& b', 1],
  ['\\[', '$1', 'a \\[ [', 'a $1 [', 1],
  ['.*', '_', 'ab .* c', 'ab _ c', 1],
  ['cat ', 'dog', 'cat cat cats', 'dogdogcats', 2],
  ['a', 'aa', 'a a', 'aa aa', 2],
])(
  'replacing %j with %j is literal, once for each match counted',
  async (query, replacement, before, after, count) => {
    const ws = await freshWorkspace({ 'A.md': before });
    expect(await replaceAll(ws, query, replacement)).toMatchObject({
      count,
      notes: [{ text: after }],
    });
  },
);

test('a link is left alone unless it is ticked', async () => {
  const ws = await freshWorkspace({ 'A.md': '[[teh one]] teh [[teh two]]' });
  await (await replaceAll(ws, 'teh', 'the', () => true)).undo();
  await replaceAll(ws, 'teh', 'the');
  expect(await textOf(ws, 'A')).toBe('[[teh one]] the [[teh two]]');
  await replaceAll(ws, 'teh', 'the', (_, nth) => nth === 1);
  expect(await textOf(ws, 'A')).toBe('[[teh one]] the [[the two]]');
});

test('one match is replaced, unless the note has changed under its preview', async () => {
  const ws = await freshWorkspace({
    'A.md': '[[teh]] teh one, teh two, teh three',
  });
  const { id } = await noteTitled(ws, 'A');
  const [, second] = (await previewMatches(ws, teh, [id], () => 2)).get(id)!;
  await replaceOne(ws, teh, 'a', id, second);
  await expect(replaceOne(ws, teh, 'a', id, second)).rejects.toThrow(
    'textChanged',
  );
  expect(await textOf(ws, 'A')).toBe('[[teh]] teh one, a two, teh three');
});

test('a later survey follows what has changed', async () => {
  const ws = await freshWorkspace({
    'A.md': 'teh',
    'B.md': 'teh',
    'C.md': '',
    'D.md': 'teh',
  });
  const earlier = await surveyMatches(ws, teh);
  await trashNotes(ws, [earlier.notes[0].id]);
  await editNotes(
    ws,
    [earlier.notes[1].id, (await noteTitled(ws, 'C')).id],
    note => (note.text ? '' : 'teh teh'),
  );
  expect((await surveyMatches(ws, teh, { earlier })).notes).toMatchObject([
    { title: 'C', inText: 2 },
    { title: 'D', inText: 1 },
  ]);
});

test('replace-all or a board drag reaches a note with unsaved typing, and both changes are kept', async () => {
  const ws = await freshWorkspace({ 'A.md': '---\nstatus: todo\n---\nteh' });
  const { id } = await noteTitled(ws, 'A');
  const typing = [' end', ' of teh day'];
  ws.store.onFlush(
    async () =>
      void (await saveNote(ws, id, note => note.text + typing.shift())),
  );
  await moveCard(ws, id, byStatus, { from: 'todo', to: 'done' });
  await replaceEverywhere(ws, teh, 'the', [id]);
  expect(await textOf(ws, 'A')).toBe(
    '---\nstatus: done\n---\nthe end of the day',
  );
});

describe('replace-all that is cut short', () => {
  const files = Object.fromEntries(
    Array.from({ length: 600 }, (_, n) => [`N${n}.md`, `teh ${n} teh`]),
  );
  const texts = async (ws: WorkspaceStore) =>
    (await readNotes(ws, await noteIdsIn(ws))).map(note => note.text).sort();

  test('by Cancel or by a full disk leaves every note wholly old; done, each can be restored from History', async () => {
    const ws = await freshWorkspace(files);
    const ids = await noteIdsIn(ws);
    const stopCancelling = cancelAt(ws, 0.8);
    await expect(replaceAll(ws, 'teh', 'the')).rejects.toThrow('cancelled');
    stopCancelling();
    await ws.store.all('PRAGMA max_page_count = 1');
    await expect(replaceAll(ws, 'teh', 'the '.repeat(50))).rejects.toThrow(
      'diskFull',
    );
    expect(await texts(ws)).toEqual(Object.values(files).sort());

    await ws.store.all('PRAGMA max_page_count = 100000');
    expect((await replaceAll(ws, 'teh', 'the')).count).toBe(1200);
    const snapshots = await Promise.all(ids.map(id => listSnapshots(ws, id)));
    expect(snapshots.map(own => own.length)).toEqual(ids.map(() => 1));
    expect(
      (await restoreSnapshot(ws, snapshots[7][0].id)).notes[0].text,
    ).toMatch(/^teh \d+ teh$/);
  });
});

test('a replacement that would make a note too large is refused before it is made', async () => {
  const ws = await freshWorkspace({ 'A.md': 'a '.repeat(20_000), 'B.md': 'a' });
  await expect(replaceAll(ws, 'a', 'x'.repeat(100_000))).rejects.toMatchObject({
    reason: 'notes.refused.tooLarge',
    values: { inNote: 'A' },
  });
  expect(await textOf(ws, 'B')).toBe('a');
});
