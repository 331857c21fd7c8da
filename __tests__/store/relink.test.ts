import { moveNotes, renameNote } from '../../src/store/edits';
import { filesOf } from '../support/sourceFiles';
import { freshWorkspace, noteTitled } from '../support/store';

test('a link keeps its note when that is renamed to the name of a file beside the link', async () => {
  const ws = await freshWorkspace({
    'a/Plan.md': '',
    'b/Plan.md': '',
    'b/Index.md': '[[Draft]] [[Plan (2)]]',
    'c/Draft.md': '',
  });
  await renameNote(ws, (await noteTitled(ws, 'Plan')).id, 'Old');
  await renameNote(ws, (await noteTitled(ws, 'Draft')).id, 'Plan');
  expect((await filesOf(ws))['b/Index.md']).toBe('[[c/Plan]] [[Plan (2)]]');
});

test('a move writes only the notes whose links must change', async () => {
  const ws = await freshWorkspace({
    'a/Hub.md': '',
    'ByName.md': '[[Hub]]',
    'ByPath.md': '---\nup: "[Hub](a/Hub.md)"\n---\n',
  });
  await moveNotes(ws, [(await noteTitled(ws, 'Hub')).id], null);
  expect((await noteTitled(ws, 'ByName')).revision).toBe(1);
  expect((await noteTitled(ws, 'ByPath')).text).toContain('"[Hub](Hub.md)"');
});
