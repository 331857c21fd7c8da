import { z } from 'zod';
import { done, endpoint } from './endpoint';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;

// NFKC turns the full-width letters and digits of East Asian keyboards into the usual ones.
const typed = z.string().max(254).normalize('NFKC').trim();

export const emailAddress = typed
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email }).regex(/@.*\./));

export const signInCode = typed
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`));

export const account = z.object({ id: z.uuid(), email: z.string() });
export type Account = z.infer<typeof account>;

export const tokens = z.object({
  accessToken: z.string(),
  /** Left out where it travels in the cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokens>;

/** With no token in the body, the cookie's is used. */
const sessionProof = z.object({ refreshToken: z.string().max(200).optional() });

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a single-use sign-in code',
  access: 'anyone',
  body: z.object({ email: emailAddress }),
  reply: done,
});

export const openSession = endpoint({
  method: 'POST',
  path: '/auth/session',
  summary: 'Exchange a code for tokens, making the account if it is new',
  access: 'anyone',
  cookie: true,
  body: z.object({
    email: emailAddress,
    code: signInCode,
    refreshTokenIn: z.enum(['body', 'cookie']).default('body'),
  }),
  reply: tokens.extend({ account }),
});

export const renewSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Exchange the refresh token for a new pair of tokens',
  access: 'anyone',
  cookie: true,
  body: sessionProof,
  reply: tokens,
});

export const closeSession = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End the session of a refresh token',
  access: 'anyone',
  cookie: true,
  body: sessionProof,
  reply: done,
  timeoutMs: 5_000,
});

export const closeOtherSessions = endpoint({
  method: 'DELETE',
  path: '/auth/other-sessions',
  summary: 'Sign the account out of every other device',
  access: 'account',
  reply: done,
});

export const eraseAccount = endpoint({
  method: 'DELETE',
  path: '/auth/account',
  summary: 'Delete the account and all that the server holds for it',
  access: 'account',
  cookie: true,
  reply: done,
});
