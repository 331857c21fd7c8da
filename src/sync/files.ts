import { attachmentsPath } from '../../contract/items';
import type { ProblemCode } from '../../contract/problem';
import { ServerProblem } from '../api/http';
import { removeMedia } from '../store/mediaUses';
import {
  attachmentWithId,
  markFetched,
  recordHash,
  unhashedAttachments,
  unqueueAttachment,
  type SyncedAttachment,
} from '../store/sync/attachmentRows';
import { Refusal } from '../utils/refusal';
import type { Line } from './line';

/** A transfer is given up once it has fallen this far behind a slow mobile connection. */
const PATIENCE_MS = 60_000;
const SLOWEST_BYTES_PER_MS = 20;

const PROBLEMS: Partial<Record<number, ProblemCode>> = {
  400: 'invalid',
  401: 'signedOut',
  413: 'tooLarge',
  501: 'notSetUp',
  507: 'noRoom',
};

async function transfer(
  { connection, transfers, signal }: Line,
  direction: 'upload' | 'download',
  { storageKey: key, bytes }: SyncedAttachment,
  path: string,
) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, PATIENCE_MS + bytes / SLOWEST_BYTES_PER_MS);
  signal.addEventListener('abort', abort);
  const sent = {
    key,
    url: connection.server + path,
    signal: controller.signal,
  };
  try {
    await connection.withToken(async accessToken => {
      if (signal.aborted) throw new ServerProblem('unreachable');
      const status = await transfers[direction]({ ...sent, accessToken });
      if (status !== 200)
        throw new ServerProblem(PROBLEMS[status] ?? 'unavailable');
    });
  } catch (error) {
    throw error instanceof Refusal ? error : new ServerProblem('unreachable');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
  }
}

export async function hashAttachments({ ws, transfers, signal }: Line) {
  for (const file of await unhashedAttachments(ws)) {
    if (signal.aborted) return;
    const sha256 = await transfers.hash(file.storageKey).catch(() => null);
    if (sha256) await recordHash(ws, file, sha256);
    else if (!(await ws.store.media.open(file.storageKey))) {
      await unqueueAttachment(ws, file.id);
    }
  }
}

/** The file stays on the device, whether this succeeds or not. */
export function uploadAttachment(line: Line, file: SyncedAttachment) {
  const path = file.noteItemId
    ? attachmentsPath('notes', file.noteItemId)
    : attachmentsPath('workspaces', line.remoteId);
  const query = `workspaceId=${line.remoteId}&sha256=${file.sha256}`;
  return transfer(line, 'upload', file, `${path}?${query}`);
}

/** Gives the storage key. Nothing reads the bytes until their hash has been found right. */
export async function downloadAttachment(line: Line, id: string) {
  const { ws, remoteId, transfers } = line;
  const file = await attachmentWithId(ws, id);
  if (!file?.unfetched) return file?.storageKey ?? null;
  const path = `${attachmentsPath('workspaces', remoteId)}/${file.sha256}`;
  let kept = false;
  try {
    await transfer(line, 'download', file, path);
    kept =
      (await transfers.hash(file.storageKey)) === file.sha256 &&
      (await markFetched(ws, file));
    return kept ? file.storageKey : null;
  } finally {
    if (!kept) await removeMedia(ws.store, [file]);
  }
}
