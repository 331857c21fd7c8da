import type { RemoteConnection, ShareLogin } from '../../contract/connections';
import type { ProblemCode } from '../../contract/problem';
import type { RemotePlace } from '../../contract/workspaces';
import {
  isRemoteError,
  RemoteError,
  type Remote,
  type RemoteErrorKind,
} from '../connectors/connector';
import { destinationOf } from '../connectors/smb/reach';
import type { Share } from '../connectors/smb/share';
import { shareConnector } from '../connectors/smb/shareConnector';
import {
  connectionOf,
  markLapsed,
  storedConnection,
  swapJournal,
} from '../db/connections';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import { driveAccess } from './driveAccess';
import { authorityOf } from './oauth';
import { secretOf } from './sealing';
import { vendors } from './vendors';

/** Another account's connection is as unknown as one that never was. */
export async function ownedConnection(
  { db }: Services,
  accountId: string,
  id: string,
): Promise<RemoteConnection> {
  const connection = await connectionOf(db, accountId, id);
  if (!connection) throw new Problem('notFound');
  return connection;
}

/** The one way to a share. The operator's list is asked each time, since it and the host's address can change. */
export async function openShare(
  { settings, shares }: Services,
  login: ShareLogin,
): Promise<Share> {
  const destination = await destinationOf(
    login.host,
    settings.SMB_ALLOWED_HOSTS,
    shares.resolve,
  );
  if (destination === 'forbidden') throw new Problem('shareForbidden');
  if (destination === 'unknown') throw new RemoteError('unreachable');
  return shares.open(destination, login);
}

/** Opens a folder of a connection whose owner the caller has checked. It fails with a `RemoteError`. */
export async function openRemote(
  services: Services,
  { connectionId, folder }: RemotePlace,
): Promise<Remote> {
  const { db, settings } = services;
  const row = await storedConnection(db, connectionId);
  if (!row) throw new RemoteError('reconnect');
  const secret = secretOf(settings, row);
  const journal = swapJournal(db, connectionId, folder);

  if (row.kind === 'smb') {
    try {
      return shareConnector(
        await openShare(services, secret as ShareLogin),
        folder,
        journal,
      );
    } catch (cause) {
      if (!isRemoteError(cause, 'reconnect'))
        throw new RemoteError('unreachable', { cause });
      await markLapsed(db, row);
      throw cause;
    }
  }
  const authority = authorityOf(settings, row.kind);
  if (!authority) {
    const cause = new Problem('notSetUp', {
      why: 'A connected drive is no longer set up',
    });
    throw new RemoteError('unreachable', { cause });
  }
  const access = driveAccess(services, row, authority.refresh);
  return vendors[row.kind](settings).connector(
    access,
    settings,
    folder,
    journal,
  );
}

type Meanings = Partial<Record<RemoteErrorKind, ProblemCode>>;

/** For `catch` in a route: turns a remote's failure into the reply that explains it. */
export const asProblem =
  (kind: RemoteConnection['kind'], meanings?: Meanings) =>
  (cause: unknown): never => {
    if (!(cause instanceof RemoteError)) throw cause;
    const codes: Meanings = {
      unreachable: kind === 'smb' ? 'shareUnreachable' : 'driveUnreachable',
      throttled: 'driveUnreachable',
      reconnect: 'reconnect',
      full: 'remoteFull',
      notFound: 'noSuchFolder',
      ...meanings,
    };
    throw new Problem(codes[cause.code] ?? 'remoteRefused', {
      cause,
      retryAfter: cause.retryAfter,
    });
  };

/** For a route: works in a folder of one of the account's own connections, and fails with a `Problem`. */
export async function withOwnRemote<Result>(
  services: Services,
  accountId: string,
  place: RemotePlace,
  work: (remote: Remote, connection: RemoteConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await ownedConnection(
    services,
    accountId,
    place.connectionId,
  );
  return openRemote(services, place)
    .then(remote => work(remote, connection).finally(() => remote.close()))
    .catch(asProblem(connection.kind));
}
