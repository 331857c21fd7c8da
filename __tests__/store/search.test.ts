import { convertNote } from '../../src/notes/convert';
import { addNote, saveNote } from '../../src/store/notes';
import { searchNotes } from '../../src/store/search';
import { addFiles } from '../../src/store/takeFiles';
import type { Cursor, WorkspaceStore } from '../../src/store/types';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';
import { freshWorkspace, noteTitled } from '../support/store';

const files = {
  'Kettle.md': 'Tea, tea and more tea. #home/kitchen',
  'work/Plans/Green tea shop.md': 'A draft. #job',
  'Tea.md': 'Leaves.',
  'work/Break.txt':
    '---\nauthor: Okakura\n---\nA long pause at four, with green tea and a biscuit.',
  'Rich.qnote': convertNote(
    { format: 'markdown', text: 'Oo**long** leaves' },
    'rich',
  ).text,
};

const titles = async (ws: WorkspaceStore, query: string) =>
  (await searchNotes(ws, query)).items.map(hit => hit.title);

test.each([
  ['tea', ['Tea', 'Green tea shop', 'Kettle', 'Break']],
  ['"green tea" -draft', ['Break']],
  ['tea tag:home', ['Kettle']],
  ['tea -tag:home -folder:work', ['Tea']],
  ['folder:plans', ['Green tea shop']],
  ['shop draft', ['Green tea shop']],
  ['okakura', ['Break']],
  ['oolong', ['Rich']],
  ['paragraph', []],
  ['*)(^', []],
])('%s finds %j', async (query, expected) => {
  expect(await titles(await freshWorkspace(files), query)).toEqual(expected);
});

test('a hit marks the words in its title and quotes those in its text', async () => {
  const { items } = await searchNotes(await freshWorkspace(files), 'gree');
  expect(items[0].titleMarks).toEqual([{ from: 0, to: 5 }]);
  const { text, marks } = items[1].excerpt;
  expect(marks.map(({ from, to }) => text.slice(from, to))).toEqual(['green']);
});

test('the index follows a save, and keeps workspaces apart', async () => {
  const ws = await freshWorkspace(files);
  const other = inWorkspace(
    ws.store,
    await addWorkspace(ws.store, { name: 'Work' }),
  );
  await addNote(other, { format: 'plain', title: 'Coffee' });
  await saveNote(ws, (await noteTitled(ws, 'Kettle')).id, () => 'Coffee now');
  expect(await titles(ws, 'coffee')).toEqual(['Kettle']);
  expect(await titles(ws, 'more')).toEqual([]);
});

test('pages of a common word hold every note once: titles first, then the newest', async () => {
  const ws = await freshWorkspace();
  await addFiles(
    ws,
    Array.from({ length: 700 }, (_, n) => ({
      path: n === 5 ? 'Commons.md' : `${n}.md`,
      text: 'common',
      modifiedAt: n,
    })),
  );
  const seen: string[] = [];
  let after: Cursor | null = null;
  do {
    const page = await searchNotes(ws, 'common', { after, limit: 300 });
    seen.push(...page.items.map(hit => hit.title));
    after = page.next;
  } while (after);
  expect(seen.slice(0, 3)).toEqual(['Commons', '699', '698']);
  expect([seen.length, new Set(seen).size]).toEqual([700, 700]);
});
