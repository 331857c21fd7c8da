import type { Item } from '../../../contract/items';
import { linkKey } from '../../notes/links/resolve';
import { nameKey, safeFileName } from '../../notes/names';
import { fileNameOf, folderOf, joinPath } from '../../notes/paths';
import { namedBy, storageKeyFor } from '../attachments';
import { loadNotes } from '../noteRows';
import { withLinksKept } from '../relink';
import { keepSnapshots } from '../snapshots';
import { newIds } from '../sql';
import type { Transaction, WorkspaceStore } from '../types';
import { rewriteOf, writeNotes } from '../write';
import { agreedBy, forgetItems, settle } from './agreed';
import {
  attachmentOfItem,
  attachmentsWhere,
  isShownBy,
  type SyncedAttachment,
} from './attachmentRows';

const namesakesOf = (tx: Transaction, ws: WorkspaceStore, path: string) =>
  attachmentsWhere(tx, 'a.workspace = ? AND a.leaf = ?', [
    ws.key,
    linkKey(path),
  ]);

/** Two devices each added an image.png. This one's is numbered, and its own notes follow it; the other's notes must not. */
async function relinkOwnNotes(
  tx: Transaction,
  ws: WorkspaceStore,
  { id, noteId, path: from }: SyncedAttachment,
  path: string,
) {
  const own = await tx.all<{ id: string }>(
    `SELECT n.id FROM media_uses u CROSS JOIN notes n ON n.key = u.note
     WHERE u.workspace = ? AND u.leaf = ? AND coalesce(n.id = ?, n.dirty)`,
    [ws.key, linkKey(from), noteId],
  );
  const notes = await loadNotes(
    tx,
    ws,
    own.map(note => note.id),
  );
  const planned = await withLinksKept(
    tx,
    ws,
    notes.map(note => rewriteOf(note, {})),
    { files: [{ id, path }] },
  );
  const isOwn = new Set(notes);
  const writes = planned.flatMap(({ write, relinked }) =>
    relinked && isOwn.has(write.before!) ? write : [],
  );
  await keepSnapshots(
    tx,
    ws,
    writes.map(write => write.before!),
  );
  await writeNotes(tx, ws, writes);
}

async function giveWay(
  tx: Transaction,
  ws: WorkspaceStore,
  holder: SyncedAttachment,
) {
  let path = holder.path;
  for (let n = 2; (await namesakesOf(tx, ws, path)).length > 0; n++) {
    path = joinPath(folderOf(path), safeFileName(fileNameOf(holder.path), n));
  }
  // At its agreed path it has moved on the server, which the feed has yet to tell.
  if (holder.etag && holder.agreedPath === holder.path) {
    tx.run('UPDATE synced SET path = ? WHERE local_id = ?', [path, holder.id]);
  } else {
    await relinkOwnNotes(tx, ws, holder, path);
  }
  tx.run(
    'UPDATE attachments SET (path, leaf, kind, mime) = (?, ?, ?, ?) WHERE id = ?',
    [...namedBy(path), holder.id],
  );
}

const isNumberedFrom = (path: string, earlier: string) =>
  path !== earlier && path.replace(/ \(\d+\)(?=\.[^./]*$|$)/, '') === earlier;

/** Gives the attachment whose bytes it made useless, if any. */
async function takeLive(
  tx: Transaction,
  ws: WorkspaceStore,
  item: Item & { content: string },
  known: SyncedAttachment | undefined,
) {
  const movedHere = known?.etag && known.path !== known.agreedPath;
  const path = movedHere ? known.path : item.path;
  const holders = (await namesakesOf(tx, ws, path)).filter(
    one => nameKey(one.path) === nameKey(path),
  );
  const local =
    known ?? holders.find(one => !one.etag && one.sha256 === item.content);
  for (const holder of holders) {
    if (holder.id !== local?.id) await giveWay(tx, ws, holder);
  }
  if (local?.noteId && isNumberedFrom(path, local.path)) {
    await relinkOwnNotes(tx, ws, local, path);
  }

  const [fresh] = await newIds(tx, 1);
  const same = local?.sha256 === item.content ? local : undefined;
  const id = local?.id ?? fresh;
  tx.run(
    `INSERT INTO attachments (id, workspace, created_at, path, leaf, kind, mime, storage_key, bytes, unfetched)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10)
     ON CONFLICT (id) DO UPDATE SET (path, leaf, kind, mime, storage_key, bytes, unfetched) = (?4, ?5, ?6, ?7, ?8, ?9, ?10)`,
    [
      ...[id, ws.key, item.createdAt, ...namedBy(path)],
      same?.storageKey ?? storageKeyFor(fresh, path),
      item.bytes,
      same?.unfetched ?? 1,
    ],
  );
  settle(tx, ws, [{ ...item, theirs: item, ours: { ...item, id, path } }]);
  return same ? undefined : local;
}

/** It stays for a note that is in the Trash or has been edited here, and goes back with that note. */
async function takeDeleted(
  tx: Transaction,
  ws: WorkspaceStore,
  item: Item,
  local: SyncedAttachment | undefined,
) {
  const isNeeded =
    local &&
    (await tx.first(
      `SELECT 1 WHERE ${isShownBy('?2', '(n.dirty OR n.deleted_at IS NOT NULL)')}`,
      [ws.key, linkKey(local.path)],
    ));
  if (isNeeded) {
    const kept = { ...local, content: local.sha256!, trashed: true };
    return void settle(tx, ws, [{ ...item, theirs: kept, ours: kept }]);
  }
  forgetItems(tx, ws, [item.id]);
  if (local) tx.run('DELETE FROM attachments WHERE id = ?', [local.id]);
  return local;
}

/** Takes attachments from the feed, without their bytes. Pass the result to `removeMedia` after the commit. */
export async function takeAttachments(
  tx: Transaction,
  ws: WorkspaceStore,
  items: Item[],
): Promise<SyncedAttachment[]> {
  if (items.length === 0) return [];
  const agreedOn = await agreedBy(
    tx,
    ws,
    'id',
    items.map(item => item.id),
  );
  const orphans = [];
  for (const { content, ...item } of items) {
    const agreed = agreedOn.get(item.id);
    if (agreed?.etag === item.etag) continue;
    const local = agreed && (await attachmentOfItem(tx, ws, item.id));
    const orphan =
      item.trashed || content === null
        ? await takeDeleted(tx, ws, { ...item, content }, local)
        : await takeLive(tx, ws, { ...item, content }, local);
    if (orphan) orphans.push(orphan);
  }
  tx.announce({ workspaceId: ws.id, subject: 'attachments', noteIds: [] });
  return orphans;
}
