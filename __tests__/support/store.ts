import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDatabase } from '../../src/platform/node/database';
import { nodeMedia } from '../../src/platform/node/files';
import { findByTitle, readNote } from '../../src/store/notes';
import { openStore } from '../../src/store/open';
import { addFiles } from '../../src/store/takeFiles';
import type { Note, Store, WorkspaceStore } from '../../src/store/types';
import { addWorkspace, inWorkspace } from '../../src/store/workspaces';

declare const startSqlite: () => Promise<Sqlite3Static>;

let sqlite: Promise<Sqlite3Static> | undefined;

const scratch = join(tmpdir(), `quipu-test-${randomUUID()}`);
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

/** A path under a folder that is removed after the tests. */
export const scratchPath = () => join(scratch, randomUUID());

/** One device's storage: real SQLite and real files, which are still there when the store is opened again. */
export async function freshStorage() {
  sqlite ??= startSqlite();
  return {
    database: nodeDatabase(await sqlite, `/${randomUUID()}.sqlite`),
    files: { media: nodeMedia(scratchPath()) },
  };
}

export async function storeIn(
  storage: Parameters<typeof openStore>[0],
): Promise<Store> {
  const opening = await openStore(storage);
  if (opening.status !== 'open')
    throw new Error(
      `The store did not open: ${opening.cause ?? opening.status}`,
    );
  return opening.store;
}

/** A workspace with a note for each of these paths and texts. */
export async function freshWorkspace(
  files: Record<string, string> = {},
  storage?: Parameters<typeof openStore>[0],
): Promise<WorkspaceStore> {
  const store = await storeIn(storage ?? (await freshStorage()));
  const ws = inWorkspace(store, await addWorkspace(store, { name: 'Home' }));
  await addFiles(
    ws,
    Object.entries(files).map(([path, text]) => ({ path, text })),
  );
  return ws;
}

export async function noteTitled(
  ws: WorkspaceStore,
  title: string,
): Promise<Note> {
  const found = await findByTitle(ws, title);
  if (!found) throw new Error(`No note is titled ${title}`);
  return (await readNote(ws, found.id))!;
}

/** Presses Cancel on each long change that has come this far. Gives the function that stops doing so. */
export const cancelAt = ({ store }: WorkspaceStore, share: number) =>
  store.longChange.subscribe(() => {
    const change = store.longChange.get();
    if (change && change.share >= share) change.cancel();
  });
