import type { ItemWrite, Outcome } from '../../contract/items';
import { LIMITS } from '../../src/notes/limits';
import { nameKey } from '../../src/notes/names';
import {
  changeOf,
  growthBy,
  headsBy,
  madeWrites,
  saveItems,
  takesNewPath,
  type ItemChange,
  type ItemHead,
} from '../db/items';
import { claimOfBlob, withoutRoom, WRITE_BYTES, type Claim } from '../db/room';
import type { WorkspaceRow } from '../db/workspaces';
import type { Services } from '../services/services';
import { claimBlobs, hashOfBytes } from './blobs';
import { cursorAt, positionOf } from './cursor';
import { isPlainPath, suitsKind } from './paths';
import { askForPass } from './queue';

const isTitle = (title: string | null) =>
  title !== null && /^\P{Cc}{1,400}$/u.test(title);

function changeFor(
  { id, mutationId, ifMatch, state }: ItemWrite,
  before: ItemHead | undefined,
  blobSizes: Map<string, number>,
): ItemChange | Outcome {
  if ((before?.etag ?? null) !== ifMatch) return 'stale';
  if (!state) {
    if (!before) return 'refused';
    // An attachment's bytes stay as long as the Trash lasts, for a note that an offline device has put it in.
    const sha256 = before.kind === 'note' ? null : before.sha256;
    return changeOf(before, { mutationId, trashed: true, sha256 });
  }

  const { kind, path, content, trashed } = state;
  const text = kind === 'note' ? Buffer.from(content) : null;
  if (!suitsKind(kind, path) || (before && before.kind !== kind)) {
    return 'refused';
  }
  if (text && text.length > LIMITS.noteBytes) return 'tooLarge';
  const bytes = text?.length ?? blobSizes.get(content);
  if (bytes === undefined) return 'missingBytes';
  return {
    ...{ before, id, mutationId, kind, path, trashed, text, bytes },
    sha256: text ? hashOfBytes(text) : content,
    title: isTitle(state.title) ? state.title : null,
    created_at: state.createdAt,
    updated_at: state.updatedAt,
  };
}

function claimFor({ state }: ItemWrite, verdict: ItemChange | Outcome): Claim {
  if (verdict === 'missingBytes') return claimOfBlob(state?.bytes ?? 0);
  if (typeof verdict === 'string') return { kind: 'note', bytes: 0 };
  // Deleting and shortening are how a full account gets room, so they need none.
  const growth = growthBy(verdict);
  const frees = growth < 0 || (verdict.trashed && !verdict.before?.trashed);
  return { kind: 'note', bytes: growth + (frees ? 0 : WRITE_BYTES) };
}

/** Applies a device's writes, each on its own precondition. `db` is the transaction that is `holding` the workspace. */
export async function applyItemWrites(
  services: Services,
  workspace: WorkspaceRow,
  writes: ItemWrite[],
  since: string | undefined,
): Promise<{ outcomes: Outcome[]; cursor: string }> {
  const { db: tx, media } = services;
  const position = await positionOf(tx, workspace, since);
  const applied = await madeWrites(
    tx,
    workspace.id,
    writes.map(write => write.mutationId),
  );
  const ids = writes.map(write => write.id);
  const heads = new Map(
    (await headsBy(tx, workspace.id, 'id', ids)).map(row => [row.id, row]),
  );
  const states = writes.flatMap(write => write.state ?? []);
  const blobSizes = await claimBlobs(
    tx,
    workspace.id,
    states.flatMap(({ kind, content }) => (kind === 'note' ? [] : content)),
  );
  // What the sender has not seen at a path may be the very file that it brings, so it is told to look first.
  const upToDate = position === workspace.counter;
  const keys = upToDate
    ? []
    : states.map(({ path }) => nameKey(path)).filter(isPlainPath);
  const unseen = new Set(
    (await headsBy(tx, workspace.id, 'path_key', keys))
      .filter(row => !row.trashed && row.seq > position)
      .map(row => row.path_key),
  );

  const written = new Set<string>();
  const verdicts = writes.map((write): ItemChange | Outcome => {
    const { id, mutationId } = write;
    if (applied.has(mutationId)) {
      return applied.get(mutationId) === id ? 'saved' : 'refused';
    }
    const change = changeFor(write, heads.get(id), blobSizes);
    if (change === 'missingBytes' && !media) return 'notSetUp';
    if (typeof change === 'string') return change;
    const isBlind = takesNewPath(change) && unseen.has(nameKey(change.path));
    if (isBlind || written.has(id)) return 'stale';
    written.add(id);
    applied.set(mutationId, id);
    return change;
  });
  const claims = writes.map((write, n) => ({
    n,
    ...claimFor(write, verdicts[n]),
  }));
  for (const { n } of await withoutRoom(
    services,
    workspace.account_id,
    claims,
  )) {
    verdicts[n] = 'noRoom';
  }

  const changes = verdicts.filter(verdict => typeof verdict !== 'string');
  await saveItems(tx, workspace, changes);
  if (changes.length > 0) await askForPass(tx, workspace.id);
  // A sender that has missed nothing need not read its own writes back.
  const alone = upToDate && workspace.counter === position + changes.length;
  return {
    outcomes: verdicts.map(verdict =>
      typeof verdict === 'string' ? verdict : 'saved',
    ),
    cursor: cursorAt(alone ? workspace.counter : position, workspace),
  };
}
