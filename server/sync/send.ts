import { isUtf8 } from 'node:buffer';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { LIMITS } from '../../src/notes/limits';
import { safeFileName, safeName } from '../../src/notes/names';
import {
  isRemoteError,
  type Content,
  type KnownFile,
} from '../connectors/connector';
import { toFreeName } from '../connectors/swaps';
import {
  changeOf,
  headsBy,
  itemsOf,
  saveItems,
  type ItemRow,
} from '../db/items';
import { NO_FILE, saveMirrors } from '../db/mirrors';
import { holding } from '../db/workspaces';
import { Problem } from '../problem';
import { conflictCopyOf } from './absorb';
import { openBlob } from './blobs';
import type { Pass } from './context';
import { firstBatch } from './feed';
import { checkMarker } from './marker';
import { versionOf } from './matching';
import { contentOfBytes } from './remoteFiles';

/**
 * What to do when another file has an item's path: leave it to a look; put the item's file beside it, which frees
 * its old path where two notes swap names; or let the item keep the name that it got that way.
 */
export type WhenTaken = 'look' | 'park' | 'yield';

const FILES_AT_ONCE = 100;
/** A first upload to a drive can take hours. After this long it lets other workspaces, and a look at its own, have a turn. */
const TURN_MS = 60_000;

/** Deletions free their paths first, and no note waits for a large file. */
const STAGES = [
  sql<boolean>`trashed`,
  sql<boolean>`NOT trashed AND kind = 'note'`,
  sql<boolean>`NOT trashed AND kind = 'attachment'`,
];

const contentOf = ({ services, workspace }: Pass, row: ItemRow): Content =>
  row.text
    ? contentOfBytes(row.text)
    : {
        size: row.bytes,
        sha256: row.sha256!,
        open: async () =>
          (await openBlob(services, workspace.id, row.sha256!)).body,
      };

const safePath = (path: string) =>
  path
    .split('/')
    .map((name, n, all) =>
      n === all.length - 1 ? safeFileName(name) : safeName(name),
    )
    .join('/');

async function keepDisplaced(pass: Pass, row: ItemRow, stream: Readable) {
  const text = await buffer(stream);
  const content = contentOfBytes(text);
  const file = { ...row.remote!, sha256: content.sha256 };
  const copy = conflictCopyOf({ kind: 'note', file, text }, row.path);
  if (row.text && isUtf8(text) && text.length <= LIMITS.noteBytes) {
    await holding(pass.db, pass.workspace, (tx, workspace) =>
      saveItems(tx, workspace, [copy]),
    );
  } else {
    await toFreeName(copy.path, path => pass.connector.create(path, content));
  }
}

const takeFileName = (pass: Pass, { id, path, mirrored_path }: ItemRow) =>
  holding(pass.db, pass.workspace, async (tx, workspace) => {
    const [now] = await headsBy(tx, workspace.id, 'id', [id]);
    if (now.path !== path) return;
    await saveItems(tx, workspace, [changeOf(now, { path: mirrored_path! })]);
  });

/** Creates an item's file, or moves it. */
async function placeFile(pass: Pass, row: ItemRow, whenTaken: WhenTaken) {
  const { connector } = pass;
  const { remote } = row;
  async function putAt(path: string) {
    const write = async (to: string): Promise<KnownFile> => ({
      ...(await (remote
        ? connector.move(remote, to)
        : connector.create(to, contentOf(pass, row)))),
      sha256: (remote ?? row).sha256!,
    });
    row.remote =
      path === remote?.path
        ? remote
        : await write(path).catch((error: unknown) => {
            // An imported file may have a name that this remote cannot hold.
            const safe = safePath(path);
            if (!isRemoteError(error, 'refused') || safe === path) throw error;
            return write(safe);
          });
    row.mirrored_path = path;
  }

  if (whenTaken === 'park') return toFreeName(row.path, putAt);
  await putAt(row.path).catch((error: unknown) => {
    const yields = whenTaken === 'yield' && remote;
    if (!yields || !isRemoteError(error, 'exists')) throw error;
    return takeFileName(pass, row);
  });
}

/** Makes an item's file like the item, and keeps `row` up to date with each step. */
async function sendItem(pass: Pass, row: ItemRow, whenTaken: WhenTaken) {
  const { connector } = pass;
  if (row.trashed) {
    await connector.remove(row.remote!);
    return void Object.assign(row, NO_FILE);
  }
  const hadBytes = row.remote?.sha256 === row.sha256;
  if (row.path !== row.mirrored_path) await placeFile(pass, row, whenTaken);
  if (row.remote!.sha256 !== row.sha256) {
    const content = contentOf(pass, row);
    const { file, displaced } = await connector.replace(row.remote!, content);
    row.remote = { ...file, sha256: content.sha256 };
    if (displaced) await keepDisplaced(pass, row, await displaced());
  }
  row.recheck ||= !hadBytes && !connector.exactVersions && row.kind === 'note';
}

/** True if a file was not as the server thought. */
async function sendBatch(pass: Pass, rows: ItemRow[], whenTaken: WhenTaken) {
  const { db, workspace, skipped } = pass;
  // Recorded first, so that after a crash or a lost reply the next look knows our own bytes from another program's.
  const intents = rows.map(row => ({ ...row, sending: versionOf(row) }));
  await saveMirrors(db, workspace.id, intents);

  let clashed = false;
  for (const row of rows) {
    pass.signal?.throwIfAborted();
    const from = row.remote?.path;
    try {
      await sendItem(pass, row, whenTaken);
      skipped.delete(row.remote?.path ?? row.path);
    } catch (error) {
      if (isRemoteError(error, 'changed', 'notFound', 'exists')) {
        clashed = true;
        row.recheck = row.remote !== null;
      } else if (isRemoteError(error, 'refused')) {
        skipped.set(row.path, 'refused');
      } else if (error instanceof Problem) {
        skipped.set(row.path, 'noStorage');
      } else {
        throw error;
      }
    }
    // Another item may take the path that this one has left, and must never be mistaken for it.
    if (from && from !== row.remote?.path) {
      await saveMirrors(db, workspace.id, [row]);
    }
  }
  // Files made on a bare mount point would later seem to have been deleted.
  await checkMarker(pass.connector, workspace);
  await saveMirrors(db, workspace.id, rows);
  return clashed;
}

/** Writes the pending items to the remote. After `clashed`, it must be looked at before some of them can go. */
export async function sendPending(
  pass: Pass,
  whenTaken: WhenTaken,
): Promise<'sent' | 'clashed' | 'turnOver'> {
  const { db, workspace, skipped } = pass;
  const turnEnds = performance.now() + TURN_MS;
  const pending = itemsOf(db, workspace.id)
    .where(sql<boolean>`pending`)
    .where('sending', 'is', null);
  const isReadable = ({ remote }: ItemRow) =>
    !remote ||
    !['notUtf8', 'tooLarge', 'noRoom'].includes(`${skipped.get(remote.path)}`);

  let clashed = false;
  for (const stage of STAGES) {
    for (let after = 0; ;) {
      const due = pending.where(stage).where('seq', '>', after);
      const rows = await firstBatch(db, due, FILES_AT_ONCE)
        .selectAll()
        .execute();
      if (rows.length === 0) break;
      after = rows[rows.length - 1].seq;
      if (await sendBatch(pass, rows.filter(isReadable), whenTaken)) {
        clashed = true;
      }
      // Files that keep failing end no turn, or those behind them would never be reached.
      const gotOn = rows.some(
        row =>
          row.remote?.sha256 === row.sha256 && row.path === row.mirrored_path,
      );
      if (
        gotOn &&
        !clashed &&
        whenTaken === 'look' &&
        performance.now() > turnEnds
      )
        return 'turnOver';
    }
  }
  return clashed ? 'clashed' : 'sent';
}
