import {
  auditCounts,
  flawed,
  linkNotes,
  pageMissing,
  redirectMissing,
  type NoteFlaw,
} from '../../src/store/audit';
import { pageNotes } from '../../src/store/lists';
import { followLink } from '../../src/store/notes';
import { trashNotes } from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';
import { freshWorkspace, noteTitled } from '../support/store';

const files = {
  'Work/Hub.md':
    '#work [[Leaf]] [[Deep slep|rest]] [[deep slep#Why]] `[[Deep slep]]`',
  'Work/Leaf.txt': '---\ntags: work\n---\n',
  'Self.md': '#me [[Self]] ![[photo.png]]',
  'Wish.md': '[[Someday]] and [sleep](Deep%20slep.md)',
  'Health/Deep sleep.md': 'Words',
};

const listed = async (ws: WorkspaceStore, flaw: NoteFlaw) =>
  (await pageNotes(ws, { filter: flawed(flaw), sort: 'title' })).items.map(
    note => note.title,
  );

const idOf = async (ws: WorkspaceStore, title: string) =>
  (await noteTitled(ws, title)).id;

test('each list holds just the notes with its flaw', async () => {
  const ws = await freshWorkspace(files);
  expect(await listed(ws, 'untagged')).toEqual(['Deep sleep', 'Wish']);
  expect(await listed(ws, 'unlinked')).toEqual(['Deep sleep', 'Self']);
  expect(await listed(ws, 'unfiled')).toEqual(['Self', 'Wish']);
  expect((await pageMissing(ws)).items).toMatchObject([
    { leaf: 'deep slep', noteCount: 2 },
    { target: 'Someday', noteCount: 1, sourceTitle: 'Wish' },
  ]);
  expect(await auditCounts(ws)).toEqual({
    untagged: 2,
    unlinked: 2,
    unfiled: 2,
    unresolved: 2,
  });
});

test('a note in the Trash is not listed, and its links do not count', async () => {
  const ws = await freshWorkspace(files);
  await trashNotes(ws, [await idOf(ws, 'Hub'), await idOf(ws, 'Wish')]);
  expect(await listed(ws, 'unlinked')).toEqual(['Deep sleep', 'Leaf', 'Self']);
  expect(await auditCounts(ws)).toEqual({
    untagged: 1,
    unlinked: 3,
    unfiled: 1,
    unresolved: 0,
  });
});

test('linking two notes mends both', async () => {
  const ws = await freshWorkspace(files);
  const { notes } = await linkNotes(
    ws,
    await idOf(ws, 'Deep sleep'),
    await idOf(ws, 'Self'),
  );
  expect(notes[0].text).toBe('Words\n\n[[Self]]\n');
  expect(await listed(ws, 'unlinked')).toEqual([]);
});

test('a missing note is created, or its links are pointed at another', async () => {
  const ws = await freshWorkspace(files);
  const [misspelt, wished] = (await pageMissing(ws)).items;
  await followLink(ws, wished.sourceId, wished);
  const { undo } = await redirectMissing(
    ws,
    misspelt.leaf,
    await idOf(ws, 'Deep sleep'),
  );
  expect((await noteTitled(ws, 'Hub')).text).toBe(
    '#work [[Leaf]] [[Deep sleep|rest]] [[Deep sleep#Why]] `[[Deep slep]]`',
  );
  expect((await noteTitled(ws, 'Wish')).text).toBe(
    '[[Someday]] and [sleep](Health/Deep%20sleep.md)',
  );
  expect((await pageMissing(ws)).items).toEqual([]);
  await undo();
  expect((await noteTitled(ws, 'Hub')).text).toBe(files['Work/Hub.md']);
});

test('a link with the right name and the wrong folder is mended too', async () => {
  const ws = await freshWorkspace({
    'A.md': '[[Old/Plan]] [plan](Old/Plan.md)',
    'New/Plan.md': '',
  });
  const [{ leaf }] = (await pageMissing(ws)).items;
  await redirectMissing(ws, leaf, await idOf(ws, 'Plan'));
  expect((await noteTitled(ws, 'A')).text).toBe(
    '[[New/Plan]] [plan](New/Plan.md)',
  );
});
