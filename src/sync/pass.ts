import { BATCH_NAMES, changeFolders } from '../../contract/items';
import {
  MOST_SKIPPED,
  renameRemoteWorkspace,
  type RemoteWorkspace,
} from '../../contract/workspaces';
import { isProblem } from '../api/http';
import { reviveAttachments } from '../store/sync/attachmentRows';
import { heldDeletions } from '../store/sync/deletions';
import { folderChanges, takeFolders } from '../store/sync/folderList';
import { agreeOnName, readLink } from '../store/sync/links';
import { unansweredWrites } from '../store/sync/queue';
import type { Line } from './line';
import { pull } from './pull';
import { push, sendWrites } from './push';
import { meetRestoredServer } from './restored';

/** Against a device that writes the same note without a pause. What is left waits for the next pass. */
const MOST_ROUNDS = 4;

async function exchangeItems(line: Line) {
  await sendWrites(line, await unansweredWrites(line.ws));
  for (let round = 1, saved = 0; ; round++) {
    let state = await pull(line);
    if (await reviveAttachments(line.ws)) state = await pull(line);
    const { stale, skipped, ...pushed } = await push(line);
    saved += pushed.saved;
    if (!stale || round === MOST_ROUNDS) return { ...state, saved, skipped };
  }
}

/** Gives the version of the server's list. */
async function exchangeFolders({ ws, connection, remoteId, signal }: Line) {
  const { here, add, remove } = await folderChanges(ws);
  for (;;) {
    const reply = await connection.call(changeFolders, {
      params: { id: remoteId },
      // From the end, since a folder goes only with or after those in it.
      body: {
        add: add.splice(-BATCH_NAMES),
        remove: remove.splice(-BATCH_NAMES),
      },
      signal,
    });
    if (add.length + remove.length > 0) continue;
    await takeFolders(ws, here, reply);
    return reply.version;
  }
}

/** Brings this device and the server together once. Gives the workspace's state there afterwards. */
export async function syncOnce(line: Line): Promise<RemoteWorkspace> {
  const { ws, connection, signal } = line;
  const { workspace, foldersVersion, saved, skipped } = await exchangeItems(
    line,
  ).catch(async (error: unknown) => {
    if (!isProblem(error, 'cursorVoid')) throw error;
    await meetRestoredServer(line);
    return exchangeItems(line);
  });
  let busy = workspace.busy || saved > 0;

  const link = await readLink(ws.store, ws);
  const foldersDiffer =
    link.foldersChanged || link.foldersVersion !== foldersVersion;
  // While deletions wait, the server would not let their folders go.
  if (foldersDiffer && !(await heldDeletions(ws.store, ws))) {
    busy = (await exchangeFolders(line)) !== foldersVersion || busy;
  }

  const { name, agreedName } = link;
  if (name !== agreedName) {
    await connection.call(renameRemoteWorkspace, {
      params: { id: line.remoteId },
      body: { name },
      signal,
    });
    await agreeOnName(ws, name, name);
  } else if (workspace.name !== name) {
    await agreeOnName(ws, workspace.name, name);
  }

  const allSkipped = [...skipped, ...workspace.skipped];
  const noRoom = allSkipped.some(({ why }) => why === 'noRoom');
  return {
    ...workspace,
    trouble: workspace.trouble ?? (noRoom ? 'noRoom' : null),
    busy,
    waiting: Math.max(workspace.waiting, saved),
    skipped: allSkipped.slice(0, MOST_SKIPPED),
  };
}
