import {
  closeSession,
  renewSession,
  type Tokens,
} from '../../contract/account';
import type { ServerCall } from '../../contract/endpoint';
import type { Secrets } from '../platform/ports/secrets';
import { ServerProblem, exchange, isProblem } from './http';

/**
 * One account on one server. Once that account signs out, every call throws `signedOut`, so nothing begun for it
 * can reach the account or the server that comes next.
 */
export interface ServerConnection {
  server: string;
  accountId: string;
  /** The name of its tokens in the secure store. */
  credentialRef: string;
  /** Calls an endpoint of the contract. On a 401 it refreshes once, together with any other calls that got one. */
  call: ServerCall;
  /** The same for a transfer that isn't JSON. `attempt` throws `problemIn(body)` for a failed reply. */
  withToken: <T>(attempt: (accessToken: string) => Promise<T>) => Promise<T>;
}

interface Setup {
  server: string;
  accountId: string;
  secrets: Secrets;
  onProblem: (code: 'signedOut' | 'proRequired') => void;
}

export function connect({ server, accountId, secrets, onProblem }: Setup) {
  const credentialRef = `${accountId}@${server}`;
  let held: Partial<Tokens> | undefined;
  let renewal: Promise<string> | undefined;
  let closed = false;

  function ensureOpen() {
    if (closed) throw new ServerProblem('signedOut');
  }

  async function heldTokens() {
    if (held) return held;
    const stored = await secrets.read(credentialRef);
    return (held ??= JSON.parse(stored ?? '{}') as Partial<Tokens>);
  }

  /** Stores before any use: until new tokens are used, the server still takes the stored refresh token. */
  async function keep({ accessToken, refreshToken }: Tokens) {
    const tokens = { accessToken, refreshToken };
    await secrets.write(credentialRef, JSON.stringify(tokens));
    held = tokens;
  }

  async function renew(refreshToken: string | undefined) {
    const tokens = await exchange(server, renewSession, {
      body: { refreshToken },
    });
    ensureOpen();
    await keep(tokens);
    return tokens.accessToken;
  }

  async function tokenOtherThan(rejected?: string) {
    const { accessToken, refreshToken } = await heldTokens();
    ensureOpen();
    if (accessToken && accessToken !== rejected) return accessToken;
    return (renewal ??= renew(refreshToken).finally(() => {
      renewal = undefined;
    }));
  }

  const withToken: ServerConnection['withToken'] = async attempt => {
    try {
      const token = await tokenOtherThan();
      return await attempt(token).catch(async (error: unknown) => {
        if (!isProblem(error, 'signedOut')) throw error;
        return attempt(await tokenOtherThan(token));
      });
    } catch (error) {
      for (const code of ['signedOut', 'proRequired'] as const) {
        if (!closed && isProblem(error, code)) onProblem(code);
      }
      throw error;
    }
  };

  const call: ServerCall = async (target, sent) => {
    try {
      return await withToken(token => exchange(server, target, sent, token));
    } catch (error) {
      // Whatever a user can do nothing about is, for an AI call, "AI unavailable, try again".
      const unexplained =
        error instanceof ServerProblem &&
        !['signedOut', 'proRequired', 'quotaUsed'].includes(error.code);
      throw target.access === 'pro' && unexplained
        ? new ServerProblem('aiUnavailable')
        : error;
    }
  };

  async function forget() {
    closed = true;
    held = {};
    await secrets.erase(credentialRef);
  }

  /** Forgets the tokens whatever happens, and throws if the server could not be told. */
  async function signOut() {
    const { refreshToken } = await heldTokens().finally(forget);
    await exchange(server, closeSession, { body: { refreshToken } });
  }

  const connection: ServerConnection = {
    server,
    accountId,
    credentialRef,
    call,
    withToken,
  };
  return { connection, keep, forget, signOut };
}
