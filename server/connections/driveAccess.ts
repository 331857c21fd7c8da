import { pause } from '../../src/utils/pause';
import { isRemoteError, RemoteError } from '../connectors/connector';
import type { DriveAccess } from '../connectors/drives/http';
import {
  lockConnection,
  markLapsed,
  pauseConnection,
  storedConnection,
  storeSecret,
  type StoredConnection,
} from '../db/connections';
import { DAY } from '../services/limits';
import type { Services } from '../services/services';
import type { DriveTokens } from './oauth';
import { seal, secretOf } from './sealing';

/** A longer pause ends the work, which is taken up again afterwards. */
const LONGEST_WAIT_SECONDS = 5;

/** Reads the row before each call, so that a refresh, a pause or a disconnection on one server holds on all at once. */
export function driveAccess(
  { db, settings }: Services,
  connection: StoredConnection,
  refresh: (tokens: DriveTokens) => Promise<DriveTokens>,
): DriveAccess {
  const { id, account_id } = connection;
  let seen = connection;

  function tokensIn(row?: StoredConnection) {
    seen = row ?? seen;
    return secretOf<DriveTokens>(settings, row);
  }

  /** The row's lock lets one refresh run at a time. Whoever waited for it finds the new token there. */
  const renew = (rejected: string) =>
    db.transaction().execute(async transaction => {
      const held = tokensIn(await lockConnection(transaction, id));
      if (held.access !== rejected) return held.access;
      const fresh = await refresh(held);
      seen = { ...seen, secret: seal(settings, account_id, fresh) };
      await storeSecret(transaction, id, seen.secret);
      return fresh.access;
    });

  const lapse = () => markLapsed(db, seen);

  return {
    id,
    lapse,
    pause: seconds => pauseConnection(db, id, Math.min(seconds, DAY)),
    async token(rejected) {
      const { access } = tokensIn(await storedConnection(db, id));
      const wait = seen.pausedSeconds;
      if (wait > LONGEST_WAIT_SECONDS) {
        throw new RemoteError('throttled', { retryAfter: Math.ceil(wait) });
      }
      if (wait > 0) await pause(wait * 1000);
      if (access !== rejected) return access;
      return renew(rejected).catch(async (error: unknown) => {
        if (isRemoteError(error, 'reconnect')) await lapse();
        throw error;
      });
    },
  };
}
