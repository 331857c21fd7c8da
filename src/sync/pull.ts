import { readFeed } from '../../contract/items';
import { removeMedia } from '../store/mediaUses';
import { readLink, saveCursor } from '../store/sync/links';
import { takeAttachments } from '../store/sync/takeAttachments';
import { takeNotes } from '../store/sync/takeNotes';
import { hashAttachments } from './files';
import type { Line } from './line';

/** Reads the feed to its end. Gives what its last page says of the workspace. */
export async function pull(line: Line) {
  const { ws, connection, remoteId, signal, onProgress } = line;
  const pageAfter = (since: string | null) =>
    connection.call(readFeed, {
      params: { id: remoteId },
      query: { since: since ?? undefined },
      signal,
    });

  let { cursor: since } = await readLink(ws.store, ws);
  let next = pageAfter(since);
  for (let done = 0; ;) {
    const { notes, attachments, cursor, remaining, ...state } = await next;
    if (remaining > 0) {
      // The next page travels while this one is stored. If storing fails, nobody waits for it.
      next = pageAfter(cursor);
      next.catch(() => {});
    }
    const count = notes.length + attachments.length;
    if (done + remaining > 0)
      onProgress?.({ done, total: done + count + remaining });
    if (attachments.length > 0) await hashAttachments(line);
    // Typing that is saved first counts as an edit, and so is never replaced.
    if (notes.length > 0) await ws.store.flush();
    if (cursor !== since) {
      const orphans = await ws.store.transaction(async tx => {
        saveCursor(tx, ws, cursor);
        await takeNotes(tx, ws, notes);
        return takeAttachments(tx, ws, attachments);
      });
      await removeMedia(ws.store, orphans);
    }
    if (remaining === 0) return state;
    since = cursor;
    done += count;
  }
}
