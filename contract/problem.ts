import { z } from 'zod';

/** Every way in which the server declines a call, with its HTTP status. Each has a sentence at `account.problem` in src/locales. */
export const problemStatus = {
  invalid: 400,
  wrongCode: 401,
  signedOut: 401,
  proRequired: 402,
  notFound: 404,
  purchaseOfAnother: 409,
  folderInUse: 409,
  cursorVoid: 410,
  stale: 412,
  tooLarge: 413,
  purchaseInvalid: 422,
  purchaseEnded: 422,
  preconditionRequired: 428,
  tooOften: 429,
  quotaUsed: 429,
  failed: 500,
  notSetUp: 501,
  aiUnavailable: 502,
  mailUnavailable: 502,
  storeUnavailable: 502,
  unavailable: 503,
  noRoom: 507,
  // Of drives and shares.
  otherSite: 403,
  shareForbidden: 403,
  noSuchFolder: 404,
  otherDriveAccount: 409,
  reconnect: 409,
  consentExpired: 422,
  noSuchShare: 422,
  remoteRefused: 422,
  wrongShareLogin: 422,
  driveUnreachable: 502,
  shareUnreachable: 502,
  remoteFull: 507,
} as const;

export type ProblemCode = keyof typeof problemStatus;

export const problemReply = z.object({
  error: z.enum(Object.keys(problemStatus) as ProblemCode[]),
  /** Seconds until a limit lifts. */
  retryAfter: z.number().optional(),
});
