import { renameNote } from '../../src/store/edits';
import { noteIdsIn } from '../../src/store/lists';
import { readNotes } from '../../src/store/notes';
import { acceptChoices } from '../../src/store/suggestAccept';
import {
  acceptProposals,
  allProposals,
  dismissProposal,
  queueCounts,
  queueNotes,
  unorganizedNotes,
  workThroughQueue,
} from '../../src/store/suggestQueue';
import type { WorkspaceStore } from '../../src/store/types';
import { changeOf } from '../../src/suggest/choice';
import { freshWorkspace, noteTitled } from '../support/store';
import { tagNames } from './asking';
import { BREAD, NOTEBOOK, tagged, TRIP } from './notebook';

const files = async (ws: WorkspaceStore) =>
  Object.fromEntries(
    (await readNotes(ws, await noteIdsIn(ws, {}))).map(({ path, text }) => [
      path,
      text,
    ]),
  );

const toTheEnd = { cancelled: () => false };

async function queued() {
  const ws = await freshWorkspace({
    ...NOTEBOOK,
    'Untitled.md': BREAD,
    'Untitled 2.md': tagged('baking', BREAD),
    'Prague.md': `${TRIP}[[Untitled]]\n`,
    'Untitled poems.md': tagged('poetry', 'These have a title.'),
    'Broken.md': '---\ntags: [\n---\nA night train.',
    'Blank.md': '',
  });
  await queueNotes(ws, await unorganizedNotes(ws));
  return ws;
}

test('Accept adds to the tags line alone, as its preview showed, and one undo takes all of it back', async () => {
  const text =
    '\ufeff---\r\n# mine\r\nStatus:   "todo"\r\ntags:\r\n  - Old\r\nz: 1\r\n---\r\nBody #inline\r\n';
  const ws = await freshWorkspace({
    'Untitled.md': text,
    'Hub.md': '[[Untitled|it]]',
  });
  const before = await files(ws);
  const note = await noteTitled(ws, 'Untitled');
  const choice = { title: 'Rye', tags: ['baking', 'old', 'inline'] };
  expect(changeOf(note, choice).after).toBe(
    'Rye\n# mine\nStatus:   "todo"\ntags:\n  - Old\n  - baking\nz: 1',
  );

  const { undo } = await acceptChoices(ws, new Map([[note.id, choice]]), {
    rewriteLinks: true,
  });
  expect(await files(ws)).toEqual({
    'Rye.md': text.replace('Old\r\n', 'Old\r\n  - baking\r\n'),
    'Hub.md': '[[Rye|it]]',
  });
  await undo();
  expect(await files(ws)).toEqual(before);
});

test('a review changes nothing until it is accepted, and one undo takes back the batch', async () => {
  const ws = await queued();
  const before = await files(ws);
  await workThroughQueue(ws, toTheEnd);
  const proposals = await allProposals(ws);
  expect(proposals.map(({ title }) => title).sort()).toEqual([
    'Prague',
    'Untitled',
    'Untitled 2',
  ]);
  expect(await files(ws)).toEqual(before);

  const { undo, count } = await acceptProposals(ws, proposals, true);
  expect(count).toBe(3);
  expect(await unorganizedNotes(ws)).toEqual([]);
  expect((await noteTitled(ws, 'Prague')).tags).toContain('travel');
  expect((await noteTitled(ws, 'Prague')).text).not.toContain('[[Untitled]]');
  expect(Object.keys(await files(ws)).join()).not.toContain('(2)');

  await undo();
  expect(await files(ws)).toEqual(before);
  expect(await allProposals(ws)).toEqual(proposals);
});

test('a cancelled run resumes where it stopped', async () => {
  const ws = await queued();
  let asked = 0;
  const ask = async () => ({ tags: [`tag${++asked}`], titles: [] });
  await workThroughQueue(ws, { ask, cancelled: () => asked === 2 });
  expect(await queueCounts(ws)).toEqual({ total: 3, waiting: 2, open: 1 });
  await workThroughQueue(ws, { ask, ...toTheEnd });
  expect([asked, await queueCounts(ws)]).toEqual([
    4,
    { total: 3, waiting: 0, open: 3 },
  ]);
});

test('a note on which the model fails waits, and holds up no other', async () => {
  const ws = await queued();
  let asked = 0;
  const ask = () =>
    asked++
      ? Promise.resolve({ tags: [], titles: [] })
      : Promise.reject(new Error('Down'));
  await expect(workThroughQueue(ws, { ask, ...toTheEnd })).rejects.toThrow(
    'Down',
  );
  expect(await queueCounts(ws)).toEqual({ total: 3, waiting: 1, open: 2 });
});

test('a title given by hand during the review is kept', async () => {
  const ws = await queued();
  await workThroughQueue(ws, toTheEnd);
  await renameNote(ws, (await noteTitled(ws, 'Untitled')).id, 'Mine');
  await acceptProposals(ws, await allProposals(ws), true);
  expect((await noteTitled(ws, 'Mine')).tags).toContain('sourdough');
});

test('the tags of a dismissed proposal are not in the next review', async () => {
  const ws = await queued();
  const { id } = await noteTitled(ws, 'Prague');
  async function reviewed() {
    await queueNotes(ws, [id]);
    await workThroughQueue(ws, toTheEnd);
    return allProposals(ws);
  }
  const [first] = await reviewed();
  expect(first.choice.tags).toContain('travel');
  await dismissProposal(ws, first);
  expect(await allProposals(ws)).toEqual([]);
  expect(
    (await reviewed()).flatMap(({ suggestions }) => tagNames(suggestions)),
  ).not.toContain('travel');
});
