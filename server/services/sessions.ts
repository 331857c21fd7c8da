import { randomBytes } from 'node:crypto';
import type { Account, Tokens } from '../../contract/account';
import {
  addSession,
  findSession,
  removeSession,
  retirePrevious,
  rotateSession,
} from '../db/sessions';
import { Problem } from '../problem';
import { keyedHash } from './hashing';
import type { Services } from './services';

export interface Caller extends Account {
  sessionHash: Buffer;
}

export const randomToken = () => randomBytes(32).toString('base64url');

const hashOf = ({ settings }: Services, token: string) =>
  keyedHash(settings, 'token', token);

/** Each refresh token of a session starts with the session's secret id, so an outdated one still tells whose it was. */
const sessionIdIn = (refreshToken: string) => refreshToken.split('.')[0];

function mintTokens(services: Services, sessionId: string) {
  const tokens: Required<Tokens> = {
    accessToken: randomToken(),
    refreshToken: `${sessionId}.${randomToken()}`,
  };
  const hashes = {
    id: hashOf(services, sessionId),
    access: hashOf(services, tokens.accessToken),
    refresh: hashOf(services, tokens.refreshToken),
  };
  return { tokens, hashes };
}

export async function beginSession(services: Services, accountId: string) {
  const { tokens, hashes } = mintTokens(services, randomToken());
  await addSession(services.db, accountId, hashes);
  return tokens;
}

export const endSession = (services: Services, refreshToken: string) =>
  removeSession(services.db, hashOf(services, sessionIdIn(refreshToken)));

/**
 * A refresh token works until the tokens given for it are first used, so a reply lost on the way signs nobody out.
 * One that turns up after that has been copied, and ends the session for both its holders.
 */
export async function rotateTokens(services: Services, refreshToken: string) {
  const { tokens, hashes } = mintTokens(services, sessionIdIn(refreshToken));
  const shown = hashOf(services, refreshToken);
  if (await rotateSession(services.db, shown, hashes)) return tokens;
  await endSession(services, refreshToken);
  throw new Problem('signedOut');
}

export const bearerToken = (authorization = '') =>
  /^Bearer (\S+)$/i.exec(authorization)?.[1];

export async function identifyCaller(
  services: Services,
  authorization: string | undefined,
): Promise<Caller> {
  const token = bearerToken(authorization);
  if (!token) throw new Problem('signedOut');
  const accessHash = hashOf(services, token);
  const session = await findSession(services.db, accessHash);
  if (!session) throw new Problem('signedOut');
  if (session.previous_refresh_hash) {
    await retirePrevious(services.db, accessHash);
  }
  return { id: session.id, email: session.email, sessionHash: session.id_hash };
}
