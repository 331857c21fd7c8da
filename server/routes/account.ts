import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  closeOtherSessions,
  closeSession,
  eraseAccount,
  openSession,
  renewSession,
  requestCode,
  type Tokens,
} from '../../contract/account';
import { dropConnections } from '../connections/connecting';
import { removeAccount } from '../db/accounts';
import { SESSION_SECONDS, removeOtherSessions } from '../db/sessions';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import { beginSession, endSession, rotateTokens } from '../services/sessions';
import { accountForCode, mailCode } from '../services/signIn';
import { route } from './route';

const COOKIE = 'quipu_session';

function cookieOptions(
  { settings }: Services,
  { headers }: FastifyRequest,
): CookieSerializeOptions {
  // The app at one of WEB_ORIGINS is on another site, where browsers keep only a partitioned cookie.
  const crossSite = headers['sec-fetch-site'] === 'cross-site';
  return {
    httpOnly: true,
    path: '/auth',
    secure: crossSite || settings.PUBLIC_URL.startsWith('https:'),
    sameSite: crossSite ? 'none' : 'strict',
    partitioned: crossSite,
  };
}

/** Puts the refresh token where no script can read it, and leaves the rest for the body. */
function intoCookie(
  services: Services,
  reply: FastifyReply,
  { accessToken, refreshToken }: Required<Tokens>,
): Tokens {
  reply.setCookie(COOKIE, refreshToken, {
    ...cookieOptions(services, reply.request),
    maxAge: SESSION_SECONDS,
  });
  return { accessToken };
}

export const accountRoutes = [
  route(requestCode, async ({ services, body, request }) => {
    await mailCode(services, body.email, request.ip);
    return {};
  }),

  route(openSession, async ({ services, body, request, reply }) => {
    const { email, code, refreshTokenIn } = body;
    const account = await accountForCode(services, email, code, request.ip);
    const tokens = await beginSession(services, account.id);
    return refreshTokenIn === 'cookie'
      ? { account, ...intoCookie(services, reply, tokens) }
      : { account, ...tokens };
  }),

  route(renewSession, async ({ services, body, request, reply }) => {
    if (body.refreshToken) return rotateTokens(services, body.refreshToken);
    const cookie = request.cookies[COOKIE];
    if (!cookie) throw new Problem('signedOut');
    return intoCookie(services, reply, await rotateTokens(services, cookie));
  }),

  route(closeSession, async ({ services, body, request, reply }) => {
    const refreshToken = body.refreshToken ?? request.cookies[COOKIE];
    if (refreshToken) await endSession(services, refreshToken);
    reply.clearCookie(COOKIE, cookieOptions(services, request));
    return {};
  }),

  route(closeOtherSessions, async ({ services, caller }) => {
    await removeOtherSessions(services.db, caller.id, caller.sessionHash);
    return {};
  }),

  route(eraseAccount, async ({ services, caller, request, reply }) => {
    await dropConnections(services, caller.id);
    await removeAccount(services.db, caller.id);
    reply.clearCookie(COOKIE, cookieOptions(services, request));
    return {};
  }),
];
