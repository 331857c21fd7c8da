import { BATCH_NAMES, findLostWrites } from '../../contract/items';
import { listRemoteWorkspaces, lookAtRemote } from '../../contract/workspaces';
import { agreedEtags, forgetAgreement } from '../store/sync/links';
import { pause } from '../utils/pause';
import type { Line } from './line';

const POLL_MS = 500;
const MOST_POLLS = 1200;

/** For a server that was restored from a backup: forgets just what it has forgotten. */
export async function meetRestoredServer({
  ws,
  connection,
  remoteId: id,
  signal,
}: Line) {
  const params = { id };
  // The remote has most of what the backup lacks. Before the server has looked there, each such note would seem to be in conflict.
  await connection.call(lookAtRemote, { params, signal });
  for (let polls = 0; polls < MOST_POLLS; polls++) {
    const { workspaces } = await connection.call(listRemoteWorkspaces, {
      signal,
    });
    if (!workspaces.some(each => each.id === id && each.busy)) break;
    await pause(POLL_MS);
  }

  const unasked = await agreedEtags(ws);
  let lost: string[] = [];
  while (unasked.length > 0) {
    const body = { etags: unasked.splice(-BATCH_NAMES) };
    lost = lost.concat(
      (await connection.call(findLostWrites, { params, body, signal })).lost,
    );
  }
  await ws.store.transaction(tx => forgetAgreement(tx, ws, lost));
}
