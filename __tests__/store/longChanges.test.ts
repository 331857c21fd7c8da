import { explain } from '../../src/locales/explain';
import { renameNote } from '../../src/store/edits';
import {
  listFolders,
  renameFolder,
  trashFolder,
} from '../../src/store/folders';
import { noteIdsIn } from '../../src/store/lists';
import { readNotes } from '../../src/store/notes';
import {
  removeTagEverywhere,
  renameTagEverywhere,
  tagCounts,
  tagNotes,
} from '../../src/store/tags';
import type { Undoable, WorkspaceStore } from '../../src/store/types';
import { cancelAt, freshWorkspace, noteTitled } from '../support/store';

const files = Object.fromEntries([
  ['Hub.md', ''],
  ...Array.from({ length: 250 }, (_, n) => [`Inbox/${n}.md`, '#old [[Hub]]']),
]) as Record<string, string>;

const inbox = async (ws: WorkspaceStore) => (await listFolders(ws))[0].id;

const stateOf = async (ws: WorkspaceStore) => [
  (await readNotes(ws, await noteIdsIn(ws))).map(note => note.path + note.text),
  (await listFolders(ws)).map(folder => folder.path + folder.noteCount),
  await tagCounts(ws),
];

test.each<[string, (ws: WorkspaceStore) => Promise<Undoable>]>([
  ['renaming a tag', ws => renameTagEverywhere(ws, 'old', 'new')],
  ['removing a tag', ws => removeTagEverywhere(ws, 'old')],
  [
    'rewriting links',
    async ws => renameNote(ws, (await noteTitled(ws, 'Hub')).id, 'Centre'),
  ],
  ['renaming a folder', async ws => renameFolder(ws, await inbox(ws), 'Out')],
  ['deleting a folder', async ws => trashFolder(ws, await inbox(ws))],
])(
  '%s changes nothing when it is cancelled late, and is undone whole',
  async (_, change) => {
    const ws = await freshWorkspace(files);
    const before = await stateOf(ws);
    const stopCancelling = cancelAt(ws, 0.75);
    await expect(change(ws)).rejects.toThrow('cancelled');
    expect(ws.store.longChange.get()).toBeNull();
    expect(await stateOf(ws)).toEqual(before);

    stopCancelling();
    const { undo } = await change(ws);
    expect(await stateOf(ws)).not.toEqual(before);
    await undo();
    expect(await stateOf(ws)).toEqual(before);
  },
);

test('a note that refuses a change to several is named, with the reason', async () => {
  const ws = await freshWorkspace({ 'A.md': '', 'B.md': '---\na: [\n---\n' });
  const said = await tagNotes(ws, await noteIdsIn(ws), 'x').catch(explain);
  expect(said).toMatch(/because of “B”\. The header has a mistake on line 2/);
  expect(await tagCounts(ws)).toEqual([]);
});
