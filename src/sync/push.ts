import {
  eraseNote,
  putNote,
  WRITE_PROBLEMS,
  writeItems,
  type ItemWrite,
  type Outcome,
} from '../../contract/items';
import { MOST_SKIPPED, type SkippedFile } from '../../contract/workspaces';
import { isProblem } from '../api/http';
import {
  attachmentOfItem,
  unqueueAttachment,
} from '../store/sync/attachmentRows';
import { readLink } from '../store/sync/links';
import { beginWrites, countUnsent, finishWrites } from '../store/sync/queue';
import { hashAttachments, uploadAttachment } from './files';
import type { Line } from './line';

/** After so many bytes of attachments, the notes that were edited meanwhile get a turn. */
const UPLOAD_BYTES_AT_ONCE = 20 * 1024 * 1024;

const problemOf = (error: unknown) =>
  WRITE_PROBLEMS.find(code => isProblem(error, code));

async function deliver(
  { connection, remoteId, signal }: Line,
  writes: ItemWrite[],
  since: string | undefined,
): Promise<{ outcomes: Outcome[]; cursor: string }> {
  const [{ id, mutationId, ifMatch, state }] = writes;
  if (writes.length > 1 || state?.kind === 'attachment') {
    const sent = { params: { id: remoteId }, query: { since }, signal };
    return connection.call(writeItems, { ...sent, body: { writes } });
  }
  const sent = {
    params: { id },
    query: { workspaceId: remoteId, since },
    headers: {
      'idempotency-key': mutationId,
      ...(ifMatch
        ? { 'if-match': `"${ifMatch}"` }
        : { 'if-none-match': '*' as const }),
    },
    signal,
  };
  const { cursor } = await (state
    ? connection.call(putNote, { ...sent, body: state })
    : connection.call(eraseNote, sent));
  return { outcomes: ['saved'], cursor };
}

/** Sends stored writes, and records how each went. */
export async function sendWrites(line: Line, writes: ItemWrite[]) {
  if (writes.length === 0) return [];
  const { cursor: since } = await readLink(line.ws.store, line.ws);
  const { outcomes, cursor } = await deliver(
    line,
    writes,
    since ?? undefined,
  ).catch((error: unknown) => {
    const outcome = isProblem(error, 'invalid') ? 'refused' : problemOf(error);
    if (!outcome) throw error;
    return { outcomes: writes.map((): Outcome => outcome), cursor: since };
  });
  await finishWrites(line.ws, writes, outcomes, cursor);
  return outcomes;
}

export interface Pushed {
  saved: number;
  /** The server has newer versions of some, which must be taken in first. */
  stale: boolean;
  skipped: SkippedFile[];
}

/** Sends the queue. What the server does not take stays in it, and holds up nothing else. */
export async function push(line: Line): Promise<Pushed> {
  const { ws, onProgress } = line;
  const pushed: Pushed = { saved: 0, stale: false, skipped: [] };
  const total = await countUnsent(ws);
  if (total === 0) return pushed;
  const passedOver = new Set<string>();
  const uploaded = new Set<string>();
  /** The others would fail too, each after all of its bytes had been sent. */
  let storageFailed = false;
  let notesWithoutRoom = 0;

  function heed({ id, state }: ItemWrite, why: Outcome | SkippedFile['why']) {
    if (why === 'saved') pushed.saved++;
    if (why === 'saved' || why === 'missingBytes') return;
    passedOver.add(id);
    if (why === 'noRoom' && state?.kind === 'note') notesWithoutRoom++;
    if (why === 'stale') pushed.stale = true;
    else if (state) pushed.skipped.push({ path: state.path, why });
  }

  async function upload(lacking: ItemWrite[]) {
    let room = UPLOAD_BYTES_AT_ONCE;
    for (const write of lacking) {
      if (storageFailed) heed(write, 'noStorage');
      const file =
        room > 0 &&
        !storageFailed &&
        (await attachmentOfItem(ws.store, ws, write.id));
      if (!file) continue;
      if (file.unfetched) await unqueueAttachment(ws, file.id);
      if (file.unfetched || uploaded.has(write.id)) {
        passedOver.add(write.id);
        continue;
      }
      room -= file.bytes;
      uploaded.add(write.id);
      await uploadAttachment(line, file).catch((error: unknown) => {
        if (isProblem(error, 'signedOut')) throw error;
        storageFailed = isProblem(error, 'unavailable');
        heed(write, problemOf(error) ?? 'noStorage');
      });
    }
  }

  /** False when there is none left of that kind. */
  async function sendBatch(kind: 'note' | 'attachment') {
    const writes = await beginWrites(ws, kind, passedOver);
    if (!writes) return false;
    const outcomes = await sendWrites(line, writes);
    outcomes.forEach((outcome, n) => heed(writes[n], outcome));
    if (pushed.saved + passedOver.size < total)
      onProgress?.({ done: pushed.saved, total });
    await upload(writes.filter((_, n) => outcomes[n] === 'missingBytes'));
    return true;
  }

  do {
    while (notesWithoutRoom < MOST_SKIPPED && (await sendBatch('note')));
    await hashAttachments(line);
  } while (await sendBatch('attachment'));
  return pushed;
}
