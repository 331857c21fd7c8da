import { BATCH_ITEMS } from '../../contract/items';
import type { RemoteWorkspace } from '../../contract/workspaces';
import { formatOf } from '../../src/notes/formats';
import { isMassDeletion, SAMPLE_OF_DELETED } from '../../src/sync/plan';
import type { Listing } from '../connectors/connector';
import { headsBy, type ItemHead } from '../db/items';
import { NO_FILE, saveMirrors } from '../db/mirrors';
import { amendWorkspace } from '../db/workspaces';
import { absorb } from './absorb';
import { hashOfBytes } from './blobs';
import type { Pass } from './context';
import { checkMarker } from './marker';
import { planFor } from './matching';
import { suitsKind } from './paths';

const isNote = (row: ItemHead) => row.kind === 'note';

function questionAbout(
  doomed: ItemHead[],
  filed: string[],
): RemoteWorkspace['vanished'] {
  const many =
    isMassDeletion(doomed.length, filed.length) ||
    isMassDeletion(doomed.filter(isNote).length, filed.filter(formatOf).length);
  if (!many) return null;
  const sorted = (key: 'id' | 'path') => doomed.map(row => row[key]).sort();
  return {
    // An answer holds for the very files that it was asked about.
    id: hashOfBytes(sorted('id').join()),
    count: doomed.length,
    sample: sorted('path').slice(0, SAMPLE_OF_DELETED),
  };
}

/** Acts on the items whose files a whole listing lacks, out of those at the paths `filed`. True if none of them is left open. */
export async function takeInLosses(
  pass: Pass,
  filed: string[],
  missing: ItemHead[],
  listing: Listing,
): Promise<boolean> {
  const { db, connector, workspace } = pass;
  if (missing.length === 0 && !workspace.vanished) return true;
  await checkMarker(connector, workspace);

  const ids = missing.map(row => row.id);
  const lost = await headsBy(db, workspace.id, 'id', ids);
  lost.sort((a, b) => Number(isNote(b)) - Number(isNote(a)) || a.seq - b.seq);
  const doomed = lost.filter(
    row => !row.trashed && planFor(row, null).result.trashed,
  );
  const question = questionAbout(doomed, filed);
  const answer =
    question?.id === workspace.answer?.id ? workspace.answer?.answer : null;
  if (answer === 'keep') {
    const forgotten = doomed.map(({ id }) => ({ id, ...NO_FILE }));
    await saveMirrors(db, workspace.id, forgotten);
  }

  const spared = new Set(question && answer !== 'delete' ? doomed : []);
  const listed = new Set(listing.files.map(file => file.path));
  async function isGone({ kind, remote }: ItemHead) {
    const found = remote && (await connector.find(remote));
    // A share answers with another file whose name differs only in case.
    const isAnother = found && !found.id && listed.has(found.path);
    return !found || isAnother || !suitsKind(kind, found.path);
  }
  const gone = [];
  for (const row of lost) {
    pass.signal?.throwIfAborted();
    if (spared.has(row) || !(await isGone(row))) continue;
    gone.push({ id: row.id, read: null });
  }
  const settled = gone.length + spared.size === lost.length;
  // The disk may have been taken away since the listing began.
  if (gone.length > 0) await checkMarker(connector, workspace);
  while (gone.length > 0) await absorb(pass, gone.splice(0, BATCH_ITEMS));

  const vanished = answer ? null : question;
  if (vanished?.id !== workspace.vanished?.id) {
    Object.assign(workspace, { vanished, answer: null });
    await amendWorkspace(db, workspace.id, {
      vanished: vanished && JSON.stringify(vanished),
      answer: null,
    });
  }
  return settled && !vanished;
}
