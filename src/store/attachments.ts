import { type MediaKind, mediaKindOf, mediaTypeOf } from '../notes/formats';
import { LIMITS, MEGABYTE } from '../notes/limits';
import { linkKey } from '../notes/links/resolve';
import { safeFileName } from '../notes/names';
import {
  extensionOf,
  fileNameOf,
  folderOf,
  joinPath,
  relativePath,
} from '../notes/paths';
import type { LinkTarget } from '../notes/types';
import type { SourceFile } from '../platform/ports/files';
import { type Chunks, writeAll } from '../platform/ports/fileStreams';
import { Refusal } from '../utils/refusal';
import { removeMedia } from './mediaUses';
import { placeOfNote } from './noteRows';
import { leavesOf, resolverOver } from './resolver';
import { LIST, newIds } from './sql';
import type { Reader, Transaction, WorkspaceStore } from './types';

export interface Attachment {
  id: string;
  /** Of its file in the workspace. Notes refer to it by this. */
  path: string;
  /** Of its bytes among the device's media files. */
  storageKey: string;
  kind: MediaKind | 'other';
  mime: string;
  bytes: number;
  createdAt: number;
}

/** A file on the device, or one that can only be read from start to end, such as a part of a ZIP. */
export type Incoming =
  SourceFile | (Omit<SourceFile, 'read'> & { chunks: Chunks });

export const ATTACHMENT =
  'id, path, storage_key AS storageKey, kind, mime, bytes, created_at AS createdAt';

const FOLDER = 'attachments';

/** The attachments that these links might lead to, in the order they were taken. Those of one import share a time. */
export async function attachmentsFor(
  db: Reader,
  ws: WorkspaceStore,
  links: readonly Pick<LinkTarget, 'target'>[],
): Promise<Attachment[]> {
  if (links.length === 0) return [];
  return db.all<Attachment>(
    `SELECT ${ATTACHMENT} FROM attachments WHERE workspace = ? AND leaf IN ${LIST}
     ORDER BY created_at, length(path) - length(replace(path, '/', '')), path`,
    [ws.key, leavesOf(links)],
  );
}

/** A WebView tells a file's type by its extension. */
export const storageKeyFor = (name: string, path: string) =>
  name + (/^\.[a-z\d]{1,8}$/.exec(extensionOf(path).toLowerCase())?.[0] ?? '');

/** The values of the columns `path, leaf, kind, mime`. */
export const namedBy = (path: string) => [
  path,
  linkKey(path),
  mediaKindOf(path) ?? 'other',
  mediaTypeOf(path) ?? 'application/octet-stream',
];

/** Copies a file's bytes in, then records it at the path that `place` finds for it in that transaction. */
export async function keepAttachment(
  ws: WorkspaceStore,
  file: Incoming,
  place: (tx: Transaction) => Promise<string> | string,
  {
    noteId,
    createdAt = Date.now(),
  }: { noteId?: string; createdAt?: number } = {},
): Promise<Attachment> {
  if (file.size > LIMITS.attachmentBytes) {
    throw new Refusal('store.refused.attachmentTooLarge', {
      name: fileNameOf(file.path),
      limit: LIMITS.attachmentBytes / MEGABYTE,
    });
  }
  const [id] = await newIds(ws.store, 1);
  const storageKey = storageKeyFor(id, file.path);
  const { media } = ws.store;
  if ('read' in file) await media.copyIn(storageKey, file);
  else await writeAll(await media.create(storageKey), file.chunks);

  try {
    return await ws.store.transaction(async tx => {
      const path = await place(tx);
      tx.announce({ workspaceId: ws.id, subject: 'attachments', noteIds: [] });
      const [attachment] = await tx.all<Attachment>(
        `INSERT INTO attachments (id, workspace, note_id, path, leaf, kind, mime, storage_key, bytes, created_at)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?) RETURNING ${ATTACHMENT}`,
        [
          id,
          ws.key,
          noteId ?? null,
          ...namedBy(path),
          storageKey,
          file.size,
          createdAt,
        ],
      );
      return attachment;
    });
  } catch (error) {
    await removeMedia(ws.store, [{ storageKey }]);
    throw error;
  }
}

/** Stores a file in the folder "attachments" beside a note, under a name that no other attachment has. */
export async function addAttachment(
  ws: WorkspaceStore,
  noteId: string,
  file: Incoming,
): Promise<{ attachment: Attachment; relativePath: string }> {
  let folder = '';
  async function place(tx: Transaction) {
    const note = await placeOfNote(tx, ws, noteId);
    folder = folderOf(note.path);
    for (let n = 1; ; n++) {
      const name = safeFileName(fileNameOf(file.path), n);
      if ((await attachmentsFor(tx, ws, [{ target: name }])).length > 0)
        continue;
      // If the note never comes to refer to it, it is cleared away like one that was taken out.
      tx.run('INSERT OR IGNORE INTO media_uses VALUES (?, ?, ?, ?)', [
        note.key,
        linkKey(name),
        ws.key,
        Date.now(),
      ]);
      return joinPath(folder, `${FOLDER}/${name}`);
    }
  }
  const attachment = await keepAttachment(ws, file, place, { noteId });
  return { attachment, relativePath: relativePath(folder, attachment.path) };
}

/** For each link in a note, the attachment that it leads to, or null. */
export async function resolveAttachments(
  ws: WorkspaceStore,
  noteId: string,
  links: readonly LinkTarget[],
): Promise<(Attachment | null)[]> {
  const [from, candidates] = await Promise.all([
    placeOfNote(ws.store, ws, noteId),
    attachmentsFor(ws.store, ws, links),
  ]);
  const resolve = resolverOver(candidates);
  return links.map(link => resolve(link, from.path));
}

async function storedUnder(ws: WorkspaceStore, { id }: Attachment) {
  const row = await ws.store.first<{ key: string; unfetched: number }>(
    'SELECT storage_key AS key, unfetched FROM attachments WHERE id = ?',
    [id],
  );
  return row?.unfetched ? ws.store.fetchMedia?.(ws, id) : row?.key;
}

/** Both fetch the bytes of a synced attachment first, and give null when they cannot be had. */
export async function attachmentUrl(ws: WorkspaceStore, file: Attachment) {
  const key = await storedUnder(ws, file);
  return key ? ws.store.media.url(key, file.mime) : null;
}

export async function openAttachment(ws: WorkspaceStore, file: Attachment) {
  const key = await storedUnder(ws, file);
  return key ? ws.store.media.open(key) : null;
}
