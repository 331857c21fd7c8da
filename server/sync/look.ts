import { isUtf8 } from 'node:buffer';
import { BATCH_BYTES, BATCH_ITEMS } from '../../contract/items';
import type { SkippedFile } from '../../contract/workspaces';
import {
  formatOf,
  isKnownFile,
  withoutNoteExtension,
} from '../../src/notes/formats';
import { LIMITS } from '../../src/notes/limits';
import { nameKey, numberedTitle } from '../../src/notes/names';
import { fileNameOf } from '../../src/notes/paths';
import {
  isRemoteError,
  type Listing,
  type RemoteFile,
} from '../connectors/connector';
import type { ItemHead } from '../db/items';
import {
  knownStamps,
  mirroredItems,
  remoteCursorOf,
  saveRemoteCursor,
  stampOf,
} from '../db/mirrors';
import { ROW_BYTES, withoutRoom } from '../db/room';
import { Problem } from '../problem';
import { absorb, type ReadFile, type Sighting } from './absorb';
import { hashOfBytes, keepBlob } from './blobs';
import type { Pass } from './context';
import { checkMarker } from './marker';
import { matchFiles } from './matching';
import { isPlainPath } from './paths';
import { bytesOfNote } from './remoteFiles';
import { takeInFolders } from './remoteFolders';
import { takeInLosses } from './vanished';

type Kind = ItemHead['kind'];

/** However slow the remote, devices get what has been read this often. */
const ABSORB_EVERY_MS = 3000;

const kindOf = (path: string): Kind | null =>
  formatOf(path) ? 'note' : isKnownFile(path) ? 'attachment' : null;

/** Null if it changed under the reading, which leaves it to the next look. */
async function readFile(
  { connector, services, workspace }: Pass,
  file: RemoteFile,
  known: ItemHead | undefined,
): Promise<ReadFile | SkippedFile['why'] | null> {
  if (!isPlainPath(file.path)) return 'refused';
  const kind = known?.kind ?? kindOf(file.path)!;
  if (file.size > LIMITS[`${kind}Bytes`]) return 'tooLarge';
  try {
    if (kind === 'attachment') {
      if (!services.media) return 'notSetUp';
      const sha256 =
        connector.exactVersions &&
        known?.remote?.id === file.id &&
        known.remote.version === file.version
          ? known.remote.sha256
          : await keepBlob(
              services,
              workspace,
              () => connector.read(file),
              file,
            );
      return sha256 ? { kind, file: { ...file, sha256 }, text: null } : null;
    }
    const text = await bytesOfNote(await connector.read(file));
    if (!text) return 'tooLarge';
    if (!isUtf8(text)) return 'notUtf8';
    return { kind, file: { ...file, sha256: hashOfBytes(text) }, text };
  } catch (error) {
    if (isRemoteError(error, 'notFound', 'changed')) return null;
    if (isRemoteError(error, 'refused')) return 'refused';
    if (!(error instanceof Problem)) throw error;
    return error.code === 'noRoom' ? 'noRoom' : 'noStorage';
  }
}

/** The files that the account has no room for. One of the size of a lost one may have only been moved, so it is read. */
async function overLimit(
  { services, db, workspace }: Pass,
  files: RemoteFile[],
  { rowOf, lost }: ReturnType<typeof matchFiles>,
) {
  const spare = new Map<number, number>();
  for (const { bytes } of lost) spare.set(bytes, (spare.get(bytes) ?? 0) + 1);
  const claims = files.flatMap(file => {
    const { size, path } = file;
    const known = rowOf.get(file);
    const kind = known?.kind ?? kindOf(path)!;
    if (size > LIMITS[`${kind}Bytes`] || (kind !== 'note' && !services.media))
      return [];
    if (known) return { file, kind, bytes: size - known.bytes };
    const moved = spare.get(size) ?? 0;
    spare.set(size, moved - 1);
    return moved > 0 ? [] : { file, kind, bytes: ROW_BYTES + size };
  });
  const refused = await withoutRoom(
    { ...services, db },
    workspace.account_id,
    claims,
  );
  return new Set(refused.map(({ file }) => file));
}

/** Numbers the notes of one name in the order that they come, as an import does. */
function namesakeNumbering(rows: ItemHead[]) {
  const counts = new Map<string, number>();
  function titleFor(path: string) {
    const stem = withoutNoteExtension(fileNameOf(path));
    const n = (counts.get(nameKey(stem)) ?? 0) + 1;
    counts.set(nameKey(stem), n);
    return numberedTitle(stem, n);
  }
  for (const row of rows) if (row.kind === 'note') titleFor(row.path);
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

const isAsKnown = ({ remote, sending, recheck }: ItemHead, file: RemoteFile) =>
  remote && !sending && !recheck && stampOf(remote) === stampOf(file);

async function holdsNoNews({ db, workspace }: Pass, { files }: Listing) {
  const known = await knownStamps(db, workspace.id);
  return (
    files.every(file => known.delete(stampOf(file)) || !kindOf(file.path)) &&
    known.size === 0 &&
    !workspace.vanished
  );
}

/** True if nothing in the listing is left to a later look. */
async function takeInFiles(pass: Pass, listing: Listing): Promise<boolean> {
  pass.skipped.clear();
  if (await holdsNoNews(pass, listing)) return true;
  const rows = await mirroredItems(pass.db, pass.workspace.id);
  const match = matchFiles(rows, listing.files);
  const unread = listing.files.filter(file => {
    const row = match.rowOf.get(file);
    return row ? !isAsKnown(row, file) : kindOf(file.path);
  });
  if (unread.length > 0) await checkMarker(pass.connector, pass.workspace);
  const titleFor = namesakeNumbering(unread.length > 0 ? rows : []);

  const listedAt = new Map(
    Array.from(match.rowOf, ([file, row]) => [row.id, file.path]),
  );
  let complete = true;
  let batch = { sightings: [] as Sighting[], bytes: 0, since: Date.now() };
  async function takeBatch() {
    if (batch.sightings.length > 0)
      await absorb(pass, batch.sightings, listedAt);
    batch = { sightings: [], bytes: 0, since: Date.now() };
  }

  const files = inReadingOrder(unread, match.lost);
  const noRoom = await overLimit(pass, files, match);
  for (const file of files) {
    pass.signal?.throwIfAborted();
    const known = match.rowOf.get(file);
    const read = noRoom.has(file)
      ? 'noRoom'
      : await readFile(pass, file, known);
    if (read === null || typeof read === 'string') {
      if (read) pass.skipped.set(file.path, read);
      complete &&=
        read === 'notUtf8' || read === 'tooLarge' || read === 'notSetUp';
      continue;
    }
    const row = known ?? match.movedHere(read.kind, read.file);
    if (!row && read.text) read.title = titleFor(file.path);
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
  await takeBatch();

  const settled = await takeInLosses(pass, rows, [...match.lost], listing);
  return complete && settled;
}

/** Takes in what other programs did on the remote. Without `whole`, a quiet change feed spares the listing. */
export async function look(pass: Pass, { whole = false } = {}): Promise<void> {
  const { db, connector, workspace } = pass;
  const stored = await remoteCursorOf(db, workspace.id);
  const { listing, cursor } = await connector.list(whole ? null : stored);
  const complete = !listing || (await takeInFiles(pass, listing));
  if (listing) await takeInFolders(pass, listing);
  const next = complete ? cursor : null;
  if (next !== stored) await saveRemoteCursor(db, workspace.id, next);
}
