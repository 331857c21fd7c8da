import { randomUUID } from 'node:crypto';
import { openAsBlob, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sqlite } from '../../scripts/scratchWorkspace';
import { nodeDatabase } from '../../src/platform/node/database';
import { nodeMedia } from '../../src/platform/node/files';
import type { Connection, Database } from '../../src/platform/ports/database';
import { chunksOf, readAll } from '../../src/platform/ports/fileStreams';
import { fetchTransfers } from '../../src/platform/web/fetchTransfers';
import {
  addAttachment,
  ATTACHMENT,
  openAttachment,
  type Attachment,
} from '../../src/store/attachments';
import { editNotes, type NoteEdit } from '../../src/store/edits';
import { listFolders } from '../../src/store/folders';
import { openStore } from '../../src/store/open';
import { countUnsent } from '../../src/store/sync/queue';
import { addFiles } from '../../src/store/takeFiles';
import { trashNotes } from '../../src/store/trash';
import type { WorkspaceStore } from '../../src/store/types';

export type Texts = Record<string, string>;
type Execute = Connection['execute'];

const scratch = join(tmpdir(), `quipu-devices-${randomUUID()}`);
process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** A device's SQLite and media files. Every statement passes through `disk.around`, where a test can make it fail. */
export async function deviceDisk() {
  const folder = join(scratch, randomUUID());
  const media = nodeMedia(folder);
  const options = { takeOver: false, onWanted() {} };
  const real = (await nodeDatabase(await sqlite).connect(
    options,
  )) as Connection;
  const disk: { around?: (execute: Execute) => Execute } = {};
  const database: Database = {
    connect: async () => ({
      execute: statements =>
        (disk.around?.(real.execute) ?? real.execute)(statements),
      close: real.close,
    }),
  };
  return {
    disk,
    transfers: fetchTransfers(media, key => openAsBlob(join(folder, key))),
    /** A store with nothing in memory, as after a restart. */
    async launch() {
      const opening = await openStore({ database, files: { media } });
      if (opening.status !== 'open') throw opening.cause;
      return opening.store;
    },
  };
}

/** What a user sees and does in a workspace, by the notes' paths. */
export function userOf(ws: WorkspaceStore) {
  const rows = (trashed = false) =>
    ws.store.all<{ id: string; path: string; text: string }>(
      `SELECT id, path, text FROM notes JOIN note_texts ON note = key
       WHERE workspace = ? AND (deleted_at IS NOT NULL) = ? ORDER BY path, key`,
      [ws.key, Number(trashed)],
    );
  const texts = async (trashed: boolean): Promise<Texts> =>
    Object.fromEntries((await rows(trashed)).map(row => [row.path, row.text]));
  async function idOf(path: string) {
    const note = await ws.store.first<{ id: string }>(
      'SELECT id FROM notes WHERE workspace = ? AND path = ? ORDER BY deleted_at',
      [ws.key, path],
    );
    if (!note) throw new Error(`No note is at ${path}`);
    return note.id;
  }
  const attachments = () =>
    ws.store.all<Attachment>(
      `SELECT ${ATTACHMENT} FROM attachments WHERE workspace = ? ORDER BY path`,
      [ws.key],
    );

  return {
    ws,
    rows,
    idOf,
    attachments,
    notes: () => texts(false),
    inTrash: () => texts(true),
    unsent: () => countUnsent(ws),
    folders: async () => (await listFolders(ws)).map(({ path }) => path),
    add: (files: Texts) =>
      addFiles(
        ws,
        Object.entries(files).map(([path, text]) => ({ path, text })),
      ),
    edit: async (path: string, edit: string | NoteEdit) =>
      editNotes(ws, [await idOf(path)], () => edit),
    trash: async (...paths: string[]) =>
      trashNotes(ws, await Promise.all(paths.map(idOf))),

    async attach(path: string, name: string, content: string) {
      const bytes = Buffer.from(content);
      const id = await idOf(path);
      const { relativePath } = await addAttachment(ws, id, {
        path: name,
        size: bytes.length,
        modifiedAt: null,
        chunks: async take => take(bytes),
      });
      await editNotes(
        ws,
        [id],
        note => `${note.text}\n![](<${relativePath}>)\n`,
      );
    },

    /** Null if the bytes cannot be had. */
    async attached(path: string) {
      const row = (await attachments()).find(one => one.path === path);
      const file = row && (await openAttachment(ws, row));
      return file
        ? Buffer.from(await readAll(chunksOf(file))).toString()
        : null;
    },
  };
}
