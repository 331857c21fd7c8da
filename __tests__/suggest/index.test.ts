import { appendLink } from '../../src/notes/links/edit';
import { editNotes } from '../../src/store/edits';
import { addNote, saveNote } from '../../src/store/notes';
import { appraiseNote, relatedNotes } from '../../src/store/suggest';
import { addFiles } from '../../src/store/takeFiles';
import { trashNotes } from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';
import { onDevice } from '../../src/suggest/appraise';
import { entriesOf } from '../../src/suggest/library/entries';
import {
  freshStorage,
  freshWorkspace,
  noteTitled,
  storeIn,
} from '../support/store';
import { asking, tagNames } from './asking';
import { NOTEBOOK, tagged, TRIP } from './notebook';

const related = async (ws: WorkspaceStore, id: string) =>
  (await relatedNotes(ws, id)).map(({ title }) => title);

test('related notes say which words they share, and leave once linked', async () => {
  const { ws, id } = await asking(NOTEBOOK, TRIP);
  const [closest] = await relatedNotes(ws, id);
  expect(closest).toMatchObject({
    title: 'Sleeper trains of Europe',
    shared: expect.arrayContaining(['train', 'night']),
  });
  expect(await related(ws, id)).not.toContain('Lentil soup');
  await editNotes(ws, [id], note => appendLink(note, closest.title));
  expect(await related(ws, id)).not.toContain(closest.title);
});

test.each([0, 200])(
  'among %i more notes, a save, a new note and the Trash count at once',
  async more => {
    const filler = Array.from({ length: more }, (_, n) => [
      `Filler ${n}.md`,
      `Item q${n}.`,
    ]);
    const { ws, id } = await asking(
      { ...Object.fromEntries(filler), ...NOTEBOOK },
      'The bees swarmed, and the queen left the hive.',
    );
    expect(await related(ws, id)).toEqual([]);

    const soup = await noteTitled(ws, 'Lentil soup');
    await saveNote(ws, soup.id, () =>
      tagged('apiary', 'A new queen for the hive, and sugar for the bees.'),
    );
    expect(await related(ws, id)).toEqual(['Lentil soup']);
    expect(tagNames(onDevice(await appraiseNote(ws, id)))[0]).toBe('apiary');

    await addNote(ws, {
      format: 'plain',
      title: 'Swarm',
      text: 'Bees swarmed from the hive with their queen.',
    });
    const { undo } = await trashNotes(ws, [soup.id]);
    expect(await related(ws, id)).toEqual(['Swarm']);
    expect(tagNames(onDevice(await appraiseNote(ws, id)))).not.toContain(
      'apiary',
    );
    await undo();
    expect(await related(ws, id)).toEqual(['Swarm', 'Lentil soup']);
  },
);

test("one workspace's notes are no evidence in another", async () => {
  const { ws, id } = await asking(NOTEBOOK, TRIP);
  const other = inWorkspace(
    ws.store,
    await addWorkspace(ws.store, { name: 'Work' }),
  );
  const [otherId] = await addFiles(other, [{ path: 'Trip.md', text: TRIP }]);
  expect(await related(other, otherId)).toEqual([]);
  expect(await related(ws, id)).toContain('Lisbon in May');
  expect(await related(ws, id)).not.toContain('Trip');
});

test('after a restart the index is as before, with what was saved since it was last stored', async () => {
  const storage = await freshStorage();
  const ws = await freshWorkspace(
    { ...NOTEBOOK, 'Empty.md': '', '1.md': '', 'Untitled.md': TRIP },
    storage,
  );
  const { id } = await noteTitled(ws, 'Untitled');
  await related(ws, id);
  await saveNote(
    ws,
    (await noteTitled(ws, 'Empty')).id,
    () => 'A hotel in Prague, by the night train.',
  );
  const before = onDevice(await appraiseNote(ws, id));
  await ws.store.close();

  const again = { ...ws, store: await storeIn(storage) };
  expect(await related(again, id)).toContain('Empty');
  expect(onDevice(await appraiseNote(again, id))).toEqual(before);
});

test('entries are made as those in the cache were: a change here needs a migration that empties suggest_entries', () => {
  expect(
    Array.from(entriesOf('Baking the loaves, baked at 250: 笔记', 'Café')),
  ).toEqual([202873344, 584632578, 1015790849, 98240769]);
});
