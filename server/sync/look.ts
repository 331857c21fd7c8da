import { BATCH_BYTES, BATCH_ITEMS } from '../../contract/items';
import { formatOf, withoutNoteExtension } from '../../src/notes/formats';
import { nameKey, numberedTitle } from '../../src/notes/names';
import { fileNameOf } from '../../src/notes/paths';
import type { Listing, RemoteFile } from '../connectors/connector';
import type { ItemHead } from '../db/items';
import {
  compareWithKnown,
  knownStamps,
  remoteCursorOf,
  saveRemoteCursor,
  stampOf,
} from '../db/mirrors';
import { absorb, type Sighting } from './absorb';
import type { Pass } from './context';
import { checkMarker } from './marker';
import { matchFiles } from './matching';
import { kindOf, overLimit, readFile } from './reading';
import { takeInFolders } from './remoteFolders';
import { takeInLosses } from './vanished';

/** However slow the remote, devices get what has been read this often. */
const ABSORB_EVERY_MS = 3000;
/** Edits wait for a look, so it reads files that seem unchanged for only so long, and leaves the rest to the next. */
const RECHECK_MS = 10_000;

/** Numbers the notes of one name in the order that they come, as an import does. */
function namesakeNumbering(known: string[]) {
  const counts = new Map<string, number>();
  function titleFor(path: string) {
    const stem = withoutNoteExtension(fileNameOf(path));
    const n = (counts.get(nameKey(stem)) ?? 0) + 1;
    counts.set(nameKey(stem), n);
    return numberedTitle(stem, n);
  }
  for (const path of known) if (formatOf(path)) titleFor(path);
  return titleFor;
}

/** Notes before attachments. Among those, the likely moves first, and then by depth and path. */
function inReadingOrder(files: RemoteFile[], lost: Set<ItemHead>) {
  const lostNames = new Set(Array.from(lost, row => fileNameOf(row.path)));
  const rankOf = ({ path }: RemoteFile) =>
    [
      Number(!formatOf(path)),
      Number(!lostNames.has(fileNameOf(path))),
      String(path.split('/').length).padStart(4),
      path,
    ].join();
  return files
    .map(file => ({ file, rank: rankOf(file) }))
    .sort((a, b) => (a.rank < b.rank ? -1 : Number(a.rank > b.rank)))
    .map(({ file }) => file);
}

const isAsKnown = ({ remote, sending }: ItemHead, file: RemoteFile) =>
  remote && !sending && stampOf(remote) === stampOf(file);

/** True if nothing in the listing is left to a later look. */
async function takeInFiles(
  pass: Pass,
  listing: Listing,
  stamps: string[] | null,
): Promise<boolean> {
  pass.skipped.clear();
  const {
    rows,
    unchanged,
    files: others,
  } = await compareWithKnown(pass.db, pass.workspace.id, listing.files, stamps);
  const match = matchFiles(rows, others);
  const unread = others.filter(file => {
    const row = match.rowOf.get(file);
    return row ? !isAsKnown(row, file) : kindOf(file.path);
  });
  if (rows.length + unread.length === 0 && !pass.workspace.vanished)
    return true;
  const marker = await checkMarker(pass.connector, pass.workspace);
  const filed = [
    ...unchanged,
    ...rows.filter(row => row.remote && !row.trashed),
  ].map(({ path }) => path);
  let titleFor: ReturnType<typeof namesakeNumbering> | undefined;

  const listedAt = new Map<string, string | null>(
    rows.map(({ id }) => [id, null]),
  );
  for (const [{ path }, { id }] of match.rowOf) listedAt.set(id, path);
  let complete = true;
  let batch = { sightings: [] as Sighting[], bytes: 0, since: Date.now() };
  async function takeBatch() {
    if (batch.sightings.length > 0)
      await absorb(pass, batch.sightings, listedAt);
    batch = { sightings: [], bytes: 0, since: Date.now() };
  }

  const files = inReadingOrder(unread, match.lost);
  const noRoom = await overLimit(pass, files, match);
  async function take(file: RemoteFile) {
    pass.signal?.throwIfAborted();
    const known = match.rowOf.get(file);
    const read = noRoom.has(file)
      ? 'noRoom'
      : await readFile(pass, file, known);
    if (read === null || typeof read === 'string') {
      if (read) pass.skipped.set(file.path, read);
      complete &&=
        read === 'notUtf8' || read === 'tooLarge' || read === 'notSetUp';
      return;
    }
    const row = known ?? match.movedHere(read.kind, read.file);
    if (!row && read.text) {
      titleFor ??= namesakeNumbering(filed);
      read.title = titleFor(file.path);
    }
    read.atRest = (file.modifiedAt ?? Infinity) < (marker.modifiedAt ?? 0);
    batch.sightings.push(row ? { id: row.id, read } : { id: null, read });
    batch.bytes += read.text?.length ?? 0;
    if (
      batch.sightings.length >= BATCH_ITEMS ||
      batch.bytes >= BATCH_BYTES ||
      Date.now() - batch.since > ABSORB_EVERY_MS
    ) {
      await takeBatch();
    }
  }
  for (const file of files) await take(file);
  const doubted = Array.from(match.rowOf)
    .filter(([file, row]) => row.recheck && isAsKnown(row, file))
    .sort(([, a], [, b]) => b.seq - a.seq);
  const until = performance.now() + RECHECK_MS;
  for (const [file, { pending }] of doubted) {
    if (pending || performance.now() < until) await take(file);
  }
  await takeBatch();

  const settled = await takeInLosses(pass, filed, [...match.lost], listing);
  return complete && settled;
}

/** Takes in what other programs did on the remote. Without `whole`, a quiet change feed spares the listing. */
export async function look(pass: Pass, { whole = false } = {}): Promise<void> {
  const { db, connector, workspace } = pass;
  const stored = await remoteCursorOf(db, workspace.id);
  const from = whole ? null : stored;
  // Only a pass changes a stamp, so where a listing is sure to come they are read meanwhile.
  const [{ listing, cursor }, stamps] = await Promise.all([
    connector.list(from),
    from ? null : knownStamps(db, workspace.id),
  ]);
  const complete = !listing || (await takeInFiles(pass, listing, stamps));
  if (listing) await takeInFolders(pass, listing);
  const next = complete ? cursor : null;
  if (next !== stored) await saveRemoteCursor(db, workspace.id, next);
}
