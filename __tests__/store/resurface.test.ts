import { countNotes } from '../../src/store/lists';
import { dailyNote, pickAtRandom } from '../../src/store/resurface';
import { freshWorkspace, noteTitled } from '../support/store';

test('a day has one note, however often it is asked for', async () => {
  const ws = await freshWorkspace({});
  const made = await dailyNote(ws, '2027-01-08', 'rich');
  expect(made.path).toBe('2027-01-08.qnote');
  expect((await dailyNote(ws, '2027-01-08', 'plain')).id).toBe(made.id);
  expect(await countNotes(ws)).toBe(1);
});

test('a daily note goes beside the latest one, named and written like it', async () => {
  const ws = await freshWorkspace({
    'old/2024-05-06.txt': '',
    'journals/2026_12_30.md': '',
    '2026-12-31 party.md': '',
  });
  const { path } = await dailyNote(ws, '2027-01-08', 'rich');
  expect(path).toBe('journals/2027_01_08.md');
});

test('a random note is one that the filter shows', async () => {
  const ws = await freshWorkspace({ 'A.md': '', 'B.md': '#bread', 'C.md': '' });
  const { id } = await noteTitled(ws, 'B');
  expect(await pickAtRandom(ws, { tags: ['bread'] })).toBe(id);
  expect(await pickAtRandom(ws, { tags: ['cake'] })).toBeNull();
});
