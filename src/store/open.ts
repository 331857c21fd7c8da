import type { Database } from '../platform/ports/database';
import type { MediaFiles } from '../platform/ports/files';
import { storeOn } from './connection';
import { recoverDrafts } from './drafts';
import { migrate } from './migrate';
import { reindexStale } from './reindex';
import { purgeExpired } from './trash';
import type { Store } from './types';

/** Each has a `title` and a `body` under `store.unopened` in the locale. */
export type Unopened = 'inUse' | 'noStorage' | 'newer' | 'failed';

export type Opening =
  { status: 'open'; store: Store } | { status: Unopened; cause?: unknown };

interface OpenOptions {
  /** Takes the database from the tab that holds it. */
  takeOver?: boolean;
  /** Another tab took the database. Typing has been saved and the store is closed. */
  onTakenOver?: () => void;
}

/** Opens the device's notes. Whatever keeps them from opening leaves them as they are. */
export async function openStore(
  adapters: { database: Database; files: { media: MediaFiles } },
  { takeOver = false, onTakenOver }: OpenOptions = {},
): Promise<Opening> {
  let store: Store | undefined;

  async function handOver() {
    try {
      await store?.flush();
    } catch {
      // Typing that cannot be saved exists only in this tab, so this tab keeps the notes.
      return;
    }
    await store?.close();
    onTakenOver?.();
  }

  try {
    const connection = await adapters.database.connect({
      takeOver,
      onWanted: () => void handOver(),
    });
    if (typeof connection === 'string') return { status: connection };

    store = storeOn(connection, adapters.files.media);
    await store.all('PRAGMA foreign_keys = ON');
    if (!(await migrate(store))) {
      await store.close();
      return { status: 'newer' };
    }
    // On a full disk the notes must still open. Both are tried again at the next launch.
    await Promise.allSettled([recoverDrafts(store), purgeExpired(store)]);
    void Promise.allSettled([reindexStale(store)]);
    return { status: 'open', store };
  } catch (cause) {
    await Promise.allSettled([store?.close()]);
    return { status: 'failed', cause };
  }
}
