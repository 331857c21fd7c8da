import type { Place } from '../../src/graph/atlas';
import { type GraphRows, linksTo, readRows } from '../../src/graph/noteGraph';
import {
  keysMatching,
  quoteLink,
  readGraph,
  readNearby,
  ROWS_A_PAGE,
  writeUnwritten,
} from '../../src/store/graph';
import { readPlaces, savePlaces } from '../../src/store/graphPlaces';
import { addFiles } from '../../src/store/takeFiles';
import { trashNotes } from '../../src/store/trash';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';
import { finish } from '../../src/utils/work';
import { freshWorkspace, noteTitled } from '../support/store';

const NOTES = {
  'A.md': 'First. Then [[B]] and [[b|again]]. [[A]] [["Odd", 12]] [[2024]] #x',
  'B.md': '[[C]] [[Far]]',
  'C.md': '[[D]]',
  'D.md': '',
  'E.md': 'See [[B]].',
};

function linksIn(rows: GraphRows) {
  const graph = finish(readRows(rows));
  return graph.titles
    .flatMap((from, a) =>
      graph.titles.flatMap((to, b) =>
        linksTo(graph, a, b) ? `${from}>${to}` : [],
      ),
    )
    .sort();
}

test('the graph holds the links of its own workspace, and none of the Trash', async () => {
  const ws = await freshWorkspace(NOTES);
  const other = inWorkspace(
    ws.store,
    await addWorkspace(ws.store, { name: 'Work' }),
  );
  await addFiles(other, [{ path: 'Z.md', text: '[[A]]' }]);
  await trashNotes(ws, [(await noteTitled(ws, 'C')).id]);
  expect(linksIn(await readGraph(ws))).toEqual([
    'A>"Odd", 12',
    'A>2024',
    'A>B',
    'B>C',
    'B>Far',
    'E>B',
  ]);
  expect(linksIn(await readGraph(other))).toEqual(['Z>A']);
  expect(await keysMatching(ws, { tags: ['x'] })).toEqual([
    (await noteTitled(ws, 'A')).key,
  ]);
});

test('a graph and its places are read whole across pages', async () => {
  const ws = await freshWorkspace({ 'First.md': '[[Last]]' });
  await ws.store.transaction(tx =>
    tx.run("UPDATE sqlite_sequence SET seq = ? WHERE name = 'notes'", [
      ROWS_A_PAGE,
    ]),
  );
  await addFiles(ws, [
    { path: 'Edge.md', text: '[[First]]' },
    { path: 'Last.md', text: '[[Edge]]' },
  ]);
  expect(linksIn(await readGraph(ws))).toEqual([
    'Edge>First',
    'First>Last',
    'Last>Edge',
  ]);

  const places = Array.from({ length: ROWS_A_PAGE + 1 }, (_, at): Place => [
    at + 1,
    at,
    7 - at,
    0,
    3,
  ]);
  places.push(['2024', 5, 6, 1, -1]);
  await savePlaces(ws, { places, gone: [], clusteredAt: 9 });
  expect(await readPlaces(ws)).toEqual({ places, clusteredAt: 9 });
  await savePlaces(ws, { places: [places[0]], gone: ['2024'], clusteredAt: 9 });
  expect((await readPlaces(ws)).places).toEqual(places.slice(0, -1));
});

test('nearby notes are those within some links either way, with the note’s own unresolved links', async () => {
  const ws = await freshWorkspace(NOTES);
  const nearby = async (title: string, depth: number, most = 50) => {
    const { rows, cut } = await readNearby(
      ws,
      (await noteTitled(ws, title)).id,
      depth,
      most,
    );
    return finish(readRows(rows)).titles.join() + (cut ? '…' : '');
  };
  expect(await nearby('E', 1)).toBe('B,E');
  expect(await nearby('E', 2)).toBe('A,B,C,E');
  expect(await nearby('E', 3)).toBe('A,B,C,D,E');
  expect(await nearby('E', 3, 4)).toBe('A,B,C,E…');
  expect(await nearby('B', 1)).toBe('A,B,C,E,Far');
});

test('a link is quoted from the note that holds it', async () => {
  const ws = await freshWorkspace(NOTES);
  const [a, b, , d] = (await readGraph(ws)).notes;
  expect(await quoteLink(ws, a, b)).toMatchObject({
    text: 'Then B and again.',
    from: 5,
    to: 6,
  });
  expect(await quoteLink(ws, d, b)).toBeNull();
});

test('a hollow node pressed twice creates one note', async () => {
  const ws = await freshWorkspace(NOTES);
  const first = await writeUnwritten(ws, 'far');
  expect(first).toEqual({
    id: (await noteTitled(ws, 'Far')).id,
    created: true,
  });
  expect(await writeUnwritten(ws, 'far')).toEqual({ ...first, created: false });
});
