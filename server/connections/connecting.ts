import {
  CONSENT_PATH,
  type beginConsent,
  type connectDrive,
  type connectShare,
  type Provider,
} from '../../contract/connections';
import type { Received } from '../../contract/endpoint';
import {
  connectionTo,
  removeConnections,
  saveConnection,
} from '../db/connections';
import { addConsent, findConsent, takeConsent } from '../db/consents';
import { Problem } from '../problem';
import { keyedHash } from '../services/hashing';
import { HOUR, spend, type Limit } from '../services/limits';
import type { Services } from '../services/services';
import { randomToken, type Caller } from '../services/sessions';
import { authorityOf, type DriveTokens } from './oauth';
import { asProblem, openShare, ownedConnection } from './remotes';
import { seal, unseal } from './sealing';

const CONSENT_SECONDS = 15 * 60;

/** Also keeps the server from being used to guess a share's passwords. */
const attempts: Limit = { name: 'connect', uses: 30, seconds: HOUR };

const hashOfState = ({ settings }: Services, state: string) =>
  keyedHash(settings, 'consent', state);

function offeredDrive({ settings }: Services, provider: Provider) {
  const authority = authorityOf(settings, provider);
  if (!authority)
    throw new Problem('notSetUp', { why: 'That drive has no client id' });
  return authority;
}

export async function openConsent(
  services: Services,
  caller: Caller,
  { provider, reconnects, site }: Received<typeof beginConsent>['body'],
) {
  const { db, settings } = services;
  const authority = offeredDrive(services, provider);
  // The drive's code is sent on to this site, so it has to be one of ours.
  if (
    site !== undefined &&
    ![settings.PUBLIC_URL, ...settings.WEB_ORIGINS].includes(site)
  ) {
    throw new Problem('otherSite');
  }
  if (reconnects) await ownedConnection(services, caller.id, reconnects);
  await spend(services, attempts, caller.id);
  const [state, verifier] = [randomToken(), randomToken()];
  const consent = {
    state_hash: hashOfState(services, state),
    session_hash: caller.sessionHash,
    provider,
    verifier: seal(settings, caller.id, verifier),
    reconnects: reconnects ?? null,
    site: site ?? null,
  };
  await addConsent(db, consent, CONSENT_SECONDS);
  return { state, url: await authority.consentUrl(state, verifier) };
}

/**
 * Where the browser goes with the drive's answer. The server does not redeem the code as it passes: it goes to the app
 * on the device where the user agreed, so someone who is tricked into opening another's consent link gives nothing away.
 */
export async function wayBackToApp(
  services: Services,
  state: string,
  code?: string,
) {
  const consent = await findConsent(services.db, hashOfState(services, state));
  if (!consent) return null;
  const answer = `state=${encodeURIComponent(state)}&code=${encodeURIComponent(code ?? '')}`;
  return consent.site
    ? `${consent.site}/${CONSENT_PATH}#${answer}`
    : `quipu://${CONSENT_PATH}?${answer}`;
}

export async function finishConsent(
  services: Services,
  caller: Caller,
  { state, code }: Received<typeof connectDrive>['body'],
) {
  const { db, settings } = services;
  const consent = await takeConsent(
    db,
    hashOfState(services, state),
    caller.sessionHash,
  );
  const verifier =
    consent && unseal<string>(settings, caller.id, consent.verifier);
  if (!verifier) throw new Problem('consentExpired');

  const { provider: kind, reconnects } = consent;
  const { tokens, subject, user } = await offeredDrive(services, kind)
    .redeem(code, verifier)
    .catch(
      asProblem(kind, {
        reconnect: 'consentExpired',
        notFound: 'remoteRefused',
      }),
    );
  const same = await connectionTo(db, caller.id, kind, subject);
  if (reconnects && reconnects !== same?.id)
    throw new Problem('otherDriveAccount');
  return saveConnection(db, same?.id, {
    account_id: caller.id,
    kind,
    subject,
    label: user ?? null,
    secret: seal(settings, caller.id, tokens),
  });
}

export async function addShare(
  services: Services,
  caller: Caller,
  { reconnects, ...login }: Received<typeof connectShare>['body'],
) {
  const { db, settings } = services;
  const mended = reconnects
    ? await ownedConnection(services, caller.id, reconnects)
    : undefined;
  if (mended && mended.kind !== 'smb') throw new Problem('invalid');
  await spend(services, attempts, caller.id);
  const share = await openShare(services, login).catch(
    asProblem('smb', {
      reconnect: 'wrongShareLogin',
      refused: 'wrongShareLogin',
      notFound: 'noSuchShare',
    }),
  );
  await share.close();

  const subject = [login.host, login.share, login.user].join('/').toLowerCase();
  const same = mended ?? (await connectionTo(db, caller.id, 'smb', subject));
  return saveConnection(db, same?.id, {
    account_id: caller.id,
    kind: 'smb',
    subject,
    label: login.user,
    smb_host: login.host,
    smb_share: login.share,
    secret: seal(settings, caller.id, login),
  });
}

/** Erases one of an account's connections, or all of them, and then revokes what a drive lets be revoked. */
export async function dropConnections(
  services: Services,
  accountId: string,
  id?: string,
) {
  const { db, settings, log } = services;
  const dropped = await removeConnections(db, accountId, id);
  await Promise.all(
    dropped.map(async ({ kind, secret }) => {
      if (kind === 'smb') return;
      const tokens = unseal<DriveTokens>(settings, accountId, secret);
      try {
        if (tokens) await authorityOf(settings, kind)?.revoke(tokens);
      } catch (error) {
        log.warn({ err: error }, 'An erased token could not be revoked');
      }
    }),
  );
}
