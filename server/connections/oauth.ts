import * as oauth from 'openid-client';
import type { Provider } from '../../contract/connections';
import { RemoteError } from '../connectors/connector';
import { driveClient } from '../connectors/drives/http';
import type { ServerSettings } from '../settings/settings';
import { vendors } from './vendors';

/** Where the drives send the browser after their consent page. The operator registers it with each. */
export const RETURN_PATH = '/connections/return';

export interface DriveTokens {
  access: string;
  refresh: string;
}

const isRevoked = (error: unknown) =>
  error instanceof oauth.ResponseBodyError &&
  ['invalid_grant', 'interaction_required'].includes(error.error);

/** Only the drive's own word means Reconnect. A time-out, a limit or a failure of its servers never does. */
function refuse(cause: unknown): never {
  throw new RemoteError(isRevoked(cause) ? 'reconnect' : 'unreachable', {
    cause,
  });
}

/** A drive's OAuth side, or null if the operator has not set that drive up. */
export function authorityOf(settings: ServerSettings, provider: Provider) {
  const vendor = vendors[provider](settings);
  const clientId = settings[`${vendor.prefix}_CLIENT_ID`];
  if (!clientId) return null;

  const endpoints = {
    authorization_endpoint: settings[`${vendor.prefix}_AUTHORIZE_URL`],
    token_endpoint: settings[`${vendor.prefix}_TOKEN_URL`],
  };
  const configuration = new oauth.Configuration(
    { issuer: new URL(endpoints.authorization_endpoint).origin, ...endpoints },
    clientId,
    settings[`${vendor.prefix}_CLIENT_SECRET`],
  );
  configuration.timeout = settings.REMOTE_TIMEOUT_SECONDS;
  if (Object.values(endpoints).some(url => url.startsWith('http:'))) {
    oauth.allowInsecureRequests(configuration);
  }
  const redirect_uri = settings.PUBLIC_URL + RETURN_PATH;

  /** For the calls before a connection is stored, and after it is erased. */
  const clientWith = (token: string) =>
    driveClient(
      {
        id: provider,
        token: () => Promise.resolve(token),
        pause: () => Promise.reject(new RemoteError('throttled')),
        lapse: async () => {},
      },
      () => undefined,
      settings.REMOTE_TIMEOUT_SECONDS,
    );

  async function refresh(tokens: DriveTokens): Promise<DriveTokens> {
    const granted = await oauth
      .refreshTokenGrant(configuration, tokens.refresh)
      .catch(refuse);
    return {
      access: granted.access_token,
      refresh: granted.refresh_token ?? tokens.refresh,
    };
  }

  return {
    refresh,

    consentUrl: async (state: string, verifier: string) =>
      oauth.buildAuthorizationUrl(configuration, {
        ...vendor.consent,
        redirect_uri,
        state,
        code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
        code_challenge_method: 'S256',
      }).href,

    async redeem(code: string, code_verifier: string) {
      const granted = await oauth
        .genericGrantRequest(configuration, 'authorization_code', {
          code,
          code_verifier,
          redirect_uri,
        })
        .catch(refuse);
      if (!granted.refresh_token) throw new RemoteError('reconnect');
      const tokens = {
        access: granted.access_token,
        refresh: granted.refresh_token,
      };
      return {
        tokens,
        ...(await vendor.identify(clientWith(tokens.access), granted)),
      };
    },

    async revoke(tokens: DriveTokens) {
      const request = vendor.revocation?.(tokens.refresh);
      if (!request) return;
      const { access } = request.anonymous ? tokens : await refresh(tokens);
      (await clientWith(access).send({ method: 'POST', ...request })).resume();
    },
  };
}
