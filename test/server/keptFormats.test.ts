import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { expect } from 'expect';
import { Client } from 'pg';
import { scratchWorkspace, sqlite } from '../../scripts/scratchWorkspace';
import { convertNote } from '../../src/notes/convert';
import { parseNote } from '../../src/notes/parse';
import { resolveAttachments } from '../../src/store/attachments';
import { pageBacklinks } from '../../src/store/backlinks';
import { listThreads, readThread } from '../../src/store/chats';
import { listFolders } from '../../src/store/folders';
import { noteIdsIn } from '../../src/store/lists';
import { readNotes } from '../../src/store/notes';
import { readPreference } from '../../src/store/preferences';
import { searchNotes } from '../../src/store/search';
import { listSnapshots, readSnapshot } from '../../src/store/snapshots';
import { pageTrash } from '../../src/store/trash';
import { inWorkspace, listWorkspaces } from '../../src/store/workspaces';
import { throwawayDatabase } from '../support/database';
import { startTestServer } from '../support/testServer';

const kept = (name: string) => readFileSync(`test/fixtures/1.0.0/${name}`);

test('a .qnote of 1.0.0 opens whole', () => {
  const note = { format: 'rich', text: String(kept('Trip.qnote')) } as const;
  expect(parseNote(note)).toMatchObject({ readOnly: false, tags: ['travel'] });
  expect(convertNote(note, 'markdown')).toEqual({
    text: String(kept('Trip.md')),
    losses: [],
  });
});

test('a device database of 1.0.0 opens whole', async () => {
  const bytes = new Uint8Array(gunzipSync(kept('device.sqlite.gz')));
  (await sqlite).capi.sqlite3_js_posix_create_file('/kept.sqlite', bytes);
  const { store } = await scratchWorkspace('/kept.sqlite');
  const ws = inWorkspace(store, (await listWorkspaces(store))[0]);

  const notes = await readNotes(ws, await noteIdsIn(ws, {}));
  expect(
    Object.fromEntries(notes.map(({ path, text }) => [path, text])),
  ).toEqual({
    'Kitchen/Bread.md':
      '\ufeff---\r\ntags: [baking]\r\nfavorite: true\r\n---\r\n![](attachments/loaf.png) For the [[Trip]].\r\n',
    'Trip.qnote': String(kept('Trip.qnote')),
    // Its last words were still a draft.
    'List.txt': 'Salt and yeast',
  });

  const bread = notes.find(note => note.favorite)!;
  const [snapshot] = await listSnapshots(ws, bread.id);
  const [thread] = await listThreads(ws);
  expect(await readSnapshot(ws, snapshot.id)).toMatchObject({
    text: 'First try',
  });
  expect(await readThread(ws, thread.id)).toMatchObject([
    { text: 'Why rye?', contextNoteIds: [bread.id] },
  ]);
  expect(
    await resolveAttachments(ws, bread.id, parseNote(bread).files),
  ).toMatchObject([{ path: 'Kitchen/attachments/loaf.png' }]);
  expect((await pageBacklinks(ws, bread.id)).items).toMatchObject([
    { note: { title: 'Trip' } },
  ]);
  expect((await searchNotes(ws, 'tag:travel 里斯')).items).toMatchObject([
    { title: 'Trip' },
  ]);
  expect((await pageTrash(ws)).items).toMatchObject([{ title: 'Old' }]);
  expect(await listFolders(ws)).toMatchObject([
    { name: 'Empty' },
    { name: 'Kitchen', noteCount: 1 },
  ]);
  expect(await readPreference(ws, 'list.order')).toMatchObject({
    sort: 'title',
  });
});

test('a server database of 1.0.0 opens whole', async t => {
  const database = await throwawayDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client.query(String(kept('server.sql')));
  await client.end();
  const server = await startTestServer({
    env: {
      DATABASE_URL: database.url,
      SECRET_KEY: 'the key that the kept dumps were made with',
    },
  });
  t.after(() => server.close().then(database.drop));

  const { send } = await server.signedIn({ email: 'writer@example.com' });
  expect((await send('GET /billing/status')).body).toMatchObject({
    status: { proActive: true },
  });
  expect((await send('GET /connections')).body).toMatchObject({
    connections: [{ kind: 'smb' }],
  });
  const { body } = await send<{ workspaces: { id: string }[] }>(
    'GET /workspaces',
  );
  const page = await send<{ notes: { path: string; content: string }[] }>(
    `GET /workspaces/${body.workspaces[0].id}/notes`,
  );
  expect(
    Object.fromEntries(
      page.body.notes.map(({ path, content }) => [path, content]),
    ),
  ).toEqual({
    'Kitchen/Bread.md': '\ufeffRye\r\n',
    'List.txt': 'Salt',
  });
});
