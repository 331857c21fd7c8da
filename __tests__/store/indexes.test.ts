import fc from 'fast-check';
import { auditCounts } from '../../src/store/audit';
import { editNotes } from '../../src/store/edits';
import { noteIdsIn, pageNotes } from '../../src/store/lists';
import { outgoingLinks } from '../../src/store/links';
import { readNotes, saveNote } from '../../src/store/notes';
import { restoreNotes, trashNotes } from '../../src/store/trash';
import type { StoreChange, WorkspaceStore } from '../../src/store/types';
import { freshWorkspace } from '../support/store';

const NAMES = ['A', 'B', 'C', 'D'];

const text = fc
  .tuple(
    fc.subarray([
      'status: todo',
      'tags: [x/y]',
      'aliases: [Z]',
      'see: "[[B]]"',
    ]),
    fc.shuffledSubarray(
      ['[[A]]', '[[c]]', '[d](D.md)', '[[Z]]', '#x', 'word'],
      {
        maxLength: 3,
      },
    ),
  )
  .map(([header, body]) => `---\n${header.join('\n')}\n---\n${body.join(' ')}`);

const step = fc.tuple(
  fc.nat(NAMES.length - 1),
  fc.oneof(
    fc.record({ text }),
    fc.record({ text }),
    fc.record({ folder: fc.constantFrom('', 'f') }),
    fc.constantFrom('trash' as const, 'restore' as const),
  ),
);

const indexOf = ({ store }: WorkspaceStore) =>
  store.batch([
    [`SELECT path, unlinked FROM notes WHERE deleted_at IS NULL ORDER BY 1`],
    [`SELECT name, note_count FROM tags`],
    [
      `SELECT path, name, value FROM properties JOIN notes ON key = note ORDER BY 1, 2`,
    ],
    [
      `SELECT s.path, target_title, t.path AS leadsTo FROM links
       JOIN notes s ON s.key = source LEFT JOIN notes t ON t.key = target ORDER BY 1, position`,
    ],
  ]);

test('after any run of changes, the indexes are those that a fresh import would make', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8 }), async steps => {
      const ws = await freshWorkspace(
        Object.fromEntries(NAMES.map(name => [`${name}.md`, '[[A]]'])),
      );
      const ids = await noteIdsIn(ws);
      for (const [n, change] of steps) {
        if (change === 'trash') await trashNotes(ws, [ids[n]]);
        else if (change === 'restore') await restoreNotes(ws, [ids[n]]);
        else await editNotes(ws, [ids[n]], () => change);
      }
      const notes = await readNotes(ws, await noteIdsIn(ws));
      const afresh = await freshWorkspace(
        Object.fromEntries(notes.map(note => [note.path, note.text])),
      );
      expect(await indexOf(ws)).toEqual(await indexOf(afresh));

      let unlinked = 0;
      for (const { id, linkCount } of (await pageNotes(ws)).items) {
        if (linkCount! + (await outgoingLinks(ws, id)).length === 0) unlinked++;
      }
      expect(await auditCounts(ws)).toMatchObject({ unlinked });
      await Promise.all([ws.store.close(), afresh.store.close()]);
    }),
    { seed: 6, numRuns: 40 },
  );
});

test('a save says whether it changed more than words', async () => {
  const ws = await freshWorkspace({ 'A.md': '#x [[B]]' });
  const [id] = await noteIdsIn(ws);
  const changes: StoreChange[] = [];
  ws.store.subscribe(change => changes.push(change));
  for (const more of [' word', ' #y', ' [[C]]', ' [[B]] #x'])
    await saveNote(ws, id, note => note.text + more);
  expect(changes.map(change => change.wordsOnly)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});
