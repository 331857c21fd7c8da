import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { z } from 'zod';
import { transportFor } from '../../services/transport';
import { RemoteError, type RemoteErrorKind } from '../connector';
import type { Chunks } from '../content';

const THROTTLED_TRIES = 3;

/** A connection's standing with its drive, which all servers share. */
export interface DriveAccess {
  /** The connection's id. */
  id: string;
  /** Refreshes where the current one is `rejected`. Sits out a short pause, and fails during a long one. */
  token(rejected?: string): Promise<string>;
  pause(seconds: number): Promise<void>;
  /** Records that the drive has turned down a fresh token too. */
  lapse(): Promise<void>;
}

export interface DriveRequest {
  method?: string;
  url: string;
  query?: Record<string, string | undefined>;
  headers?: Record<string, string>;
  json?: unknown;
  body?: Buffer | { size: number; chunks: () => Chunks };
  /** For an address that the drive gave out, which holds its own leave and must not see the token. */
  anonymous?: boolean;
}

/** What a vendor's failed reply means, where its status alone does not tell. */
export type Diagnosis = (
  status: number,
  body: string,
) => RemoteErrorKind | undefined;

const kindByStatus: Partial<Record<number, RemoteErrorKind>> = {
  404: 'notFound',
  408: 'unreachable',
  412: 'changed',
  429: 'throttled',
  507: 'full',
};

const unreachable = (cause: unknown) =>
  new RemoteError('unreachable', { cause });

function exchange(
  asked: DriveRequest,
  token: string | undefined,
  idleMs: number,
) {
  const { method = 'GET', json } = asked;
  const url = new URL(asked.url);
  for (const [name, value] of Object.entries(asked.query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  const body =
    json === undefined ? asked.body : Buffer.from(JSON.stringify(json));
  const whole = !body || Buffer.isBuffer(body);
  const headers = {
    'user-agent': 'Quipu',
    ...(token && { authorization: `Bearer ${token}` }),
    ...(body && {
      'content-type': `application/${json === undefined ? 'octet-stream' : 'json'}`,
      'content-length': whole ? body.length : body.size,
    }),
    ...asked.headers,
  };
  const { request, agent } = transportFor(asked.url);
  return new Promise<IncomingMessage>((resolve, reject) => {
    const sending = request(
      url,
      { method, headers, agent, timeout: idleMs },
      resolve,
    );
    sending.on('timeout', () => sending.destroy());
    sending.on('error', cause => reject(unreachable(cause)));
    if (whole) return void sending.end(body);
    // A failure of our own bytes is no failure of the drive's, and is passed on as it is.
    const bytes = Readable.from(body.chunks(), { objectMode: false });
    pipeline(bytes.once('error', reject), sending).catch(() => {});
  });
}

/** An answer of another shape is never read as "nothing there". */
export async function parsed<Shape>(
  shape: z.ZodType<Shape>,
  json: string | Promise<string>,
) {
  try {
    return shape.parse(JSON.parse(await json));
  } catch (cause) {
    throw unreachable(cause);
  }
}

/** Calls one drive. On a 401 it refreshes once, and when throttled it pauses the connection and tries again. */
export function driveClient(
  access: DriveAccess,
  diagnose: Diagnosis,
  timeoutSeconds: number,
) {
  async function send(asked: DriveRequest): Promise<IncomingMessage> {
    let rejected: string | undefined;
    for (let throttled = 0; ;) {
      const token = await access.token(rejected);
      const shown = asked.anonymous ? undefined : token;
      const reply = await exchange(asked, shown, timeoutSeconds * 1000);
      const status = reply.statusCode ?? 500;
      if (status < 400) return reply;

      const told = Number(reply.headers['retry-after']) || undefined;
      const kind =
        diagnose(status, await text(reply).catch(() => '')) ??
        kindByStatus[status === 503 && told ? 429 : status];
      const cause = Object.assign(new Error(), { status });
      if (status === 401 && shown) {
        if (rejected) {
          await access.lapse();
          throw new RemoteError('reconnect', { cause });
        }
        rejected = token;
      } else if (kind === 'throttled') {
        const wait = told ?? 2 ** throttled + Math.random();
        await access.pause(wait);
        if (++throttled === THROTTLED_TRIES) {
          throw new RemoteError(kind, { retryAfter: Math.ceil(wait), cause });
        }
      } else {
        const otherwise =
          status < 500 && status !== 401 ? 'refused' : 'unreachable';
        throw new RemoteError(kind ?? otherwise, { cause });
      }
    }
  }

  return {
    send,
    ask: async <Shape>(shape: z.ZodType<Shape>, asked: DriveRequest) =>
      parsed(shape, text(await send(asked))),
  };
}

export type DriveClient = ReturnType<typeof driveClient>;
