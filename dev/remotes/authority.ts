import { createHash } from 'node:crypto';
import { Answer, type Asked, type Face } from './face';
import { consentPage } from './pages';
import { token } from './tree';

export const formIn = ({ body }: Asked) => new URLSearchParams(String(body));

/** A token names its user and its grant, so that it is still good after a restart. */
const mint = (user: string, grant: string) =>
  [Buffer.from(user).toString('hex'), grant, token()].join('.');

function holderOf(given: string) {
  const [user, grant = ''] = given.split('.');
  return { user: Buffer.from(user, 'hex').toString(), grant };
}

/** A drive's OAuth side: the consent page, the code flow with PKCE, refresh and revocation. */
export function createAuthority(face: Face) {
  const codes = new Map<string, { user: string; query: URLSearchParams }>();
  const accessTokens = new Set<string>();
  const grants = new Map<string, string>();
  const revoked = new Set<string>();
  const invalidGrant = new Answer(400, { error: 'invalid_grant' });

  function issue(user: string, grant: string, withRefresh: boolean) {
    const access_token = mint(user, grant);
    accessTokens.add(access_token);
    grants.set(grant, user);
    return {
      access_token,
      token_type: 'bearer',
      expires_in: 3600,
      account_id: `dbid:${user}`,
      refresh_token: withRefresh ? mint(user, grant) : undefined,
    };
  }

  function redeem(form: URLSearchParams) {
    const code = `${form.get('code')}`;
    const { user, query } = codes.get(code) ?? {};
    codes.delete(code);
    const challenge = createHash('sha256')
      .update(`${form.get('code_verifier')}`)
      .digest('base64url');
    const proven =
      query?.get('code_challenge_method') === 'S256' &&
      query.get('code_challenge') === challenge &&
      query.get('redirect_uri') === form.get('redirect_uri');
    return proven
      ? issue(user!, token(), face.asksOffline(query))
      : invalidGrant;
  }

  const routes: Record<string, (asked: Asked) => unknown> = {
    'GET /authorize': () => consentPage(face.name),

    'POST /authorize'(asked) {
      const { query } = asked;
      const form = formIn(asked);
      const back = new URL(query.get('redirect_uri')!);
      back.searchParams.set('state', query.get('state')!);
      if (form.has('allow')) {
        const code = token();
        codes.set(code, { user: form.get('user')!, query });
        back.searchParams.set('code', code);
      } else {
        back.searchParams.set('error', 'access_denied');
      }
      return new Answer(303, undefined, { location: back.href });
    },

    'POST /token'(asked) {
      const form = formIn(asked);
      if (form.get('client_secret') !== 'stand-in') {
        return new Answer(401, { error: 'invalid_client' });
      }
      if (form.get('grant_type') === 'authorization_code') return redeem(form);
      const { user, grant } = holderOf(`${form.get('refresh_token')}`);
      return !grant || revoked.has(grant)
        ? invalidGrant
        : issue(user, grant, face.rotatesRefreshTokens ?? false);
    },

    'POST /revoke'(asked) {
      revoked.add(holderOf(`${formIn(asked).get('token')}`).grant);
      return {};
    },
  };

  const grantsOf = (user?: string) =>
    [...grants.keys()].filter(
      grant => !revoked.has(grant) && (!user || grants.get(grant) === user),
    );

  return {
    routes,
    admit({ headers }: Asked) {
      const given = `${headers.authorization}`.replace('Bearer ', '');
      const { user, grant } = holderOf(given);
      if (revoked.has(grant)) throw face.refusals.revoked;
      if (!accessTokens.has(given)) throw face.refusals.expired;
      return { user, revoke: () => void revoked.add(grant) };
    },
    controls: {
      expireTokens: () => accessTokens.clear(),
      /** As when a user takes Quipu's access away in the drive's own settings. */
      revokeAccess: (user?: string) =>
        grantsOf(user).forEach(grant => revoked.add(grant)),
      hasAccess: (user: string) => grantsOf(user).length > 0,
    },
  };
}
