import { noteFacts } from '../../src/store/inspect';
import { reindexStale } from '../../src/store/reindex';
import { freshWorkspace } from '../support/store';

test('notes that were indexed under older rules come out right, and do not count as changed', async () => {
  const ws = await freshWorkspace(
    Object.fromEntries(
      Array.from({ length: 60 }, (_, n) => [`${n}.md`, `#rye [[${n + 1}]]`]),
    ),
  );
  const right = await noteFacts(ws);
  await ws.store.transaction(tx => {
    tx.run(`UPDATE notes SET tags = '["–"]', dirty = 0, updated_at = 5`);
    tx.run('DELETE FROM links');
    tx.run('INSERT INTO stale_notes SELECT key FROM notes');
  });

  await reindexStale(ws.store);
  expect(await noteFacts(ws)).toEqual(right);
  expect(
    await ws.store.all(
      'SELECT DISTINCT dirty, revision, updated_at FROM notes',
    ),
  ).toEqual([{ dirty: 0, revision: 1, updated_at: 5 }]);
});
