import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runMigrations } from 'graphile-worker';
import type { ChatRequest } from '../../dev/cannedAnswers';
import {
  standingIn,
  startStandInRemotes,
} from '../../dev/remotes/standInRemotes';
import { startCannedModel } from '../../dev/serverModel';
import { localShops } from '../../dev/serverShop';
import { findOrAddAccount } from '../../server/db/accounts';
import { grantPro } from '../../server/db/grants';
import {
  realOutside,
  type Outside,
  type Services,
} from '../../server/services/services';
import { beginSession } from '../../server/services/sessions';
import type { Environment } from '../../server/settings/read';
import {
  readSettings,
  type ServerSettings,
} from '../../server/settings/settings';
import { startServer, type RunningServer } from '../../server/start';
import { throwawayDatabase } from './database';
import { startFaultyNetwork } from './faultyNetwork';
import { startMailbox } from './mailbox';

interface Options {
  /** Settings over the usual ones, such as `AI_TIMEOUT_SECONDS`, or `WEB_ROOT` to serve a built app. */
  env?: Environment;
  outside?: (settings: ServerSettings) => Partial<Outside>;
  /** With false, passes are queued, and this server runs none of them. */
  jobs?: false;
}

async function queueOnly({ settings }: Services) {
  await runMigrations({ connectionString: settings.DATABASE_URL });
  return async () => {};
}

export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Calls a server over plain HTTP, as in `send('POST /auth/code', { email })`. */
export const httpClient =
  (url: string, accessToken?: string) =>
  async <Body = Record<string, unknown>>(
    line: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) => {
    const [method, path] = line.split(' ');
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await response.json()) as Body,
    };
  };

/** The real server on a database of its own, with a real SMTP mailbox, the canned model, stand-in remotes and faults on demand. */
export async function startTestServer(options: Options = {}) {
  const database = await throwawayDatabase();
  const mailbox = await startMailbox();
  const prompts: ChatRequest[] = [];
  const model = await startCannedModel(asked => prompts.push(asked));
  const network = await startFaultyNetwork(() => server.url);
  const folder = await mkdtemp(join(tmpdir(), 'quipu-remotes-'));
  const remotes = await startStandInRemotes(folder);
  const standIns = standingIn(remotes, options.env);
  const closeParts = () =>
    Promise.all([network, model, mailbox, remotes].map(part => part.close()));
  const discard = () =>
    Promise.all([
      database.drop(),
      rm(folder, { recursive: true, force: true }),
    ]);

  const env: Environment = {
    DATABASE_URL: database.url,
    PUBLIC_URL: network.url,
    SECRET_KEY: randomUUID(),
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Quipu <quipu@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    PORT: '0',
    ...model.env,
    ...standIns.env,
    ...options.env,
  };
  const log: string[] = [];
  let server: RunningServer;
  try {
    const settings = readSettings(env);
    server = await startServer(
      settings,
      {
        ...realOutside(settings),
        ...standIns.outside,
        shops: localShops,
        ...options.outside?.(settings),
      },
      { write: line => log.push(line) },
      options.jobs === false ? queueOnly : undefined,
    );
  } catch (error) {
    await closeParts();
    await discard();
    throw error;
  }
  const { services } = server;

  return {
    url: network.url,
    /** Its settings, with which a second server can join it. */
    env,
    services,
    mailbox,
    model,
    /** Every request that reached the model. */
    prompts,
    network,
    remotes,
    log,
    send: httpClient(network.url),
    grantPro: (email: string) => grantPro(services.db, email, null),
    /** An account with an open session, made without the mail. */
    async signedIn({ email = freshEmail(), pro = false } = {}) {
      const account = await findOrAddAccount(services.db, email);
      if (pro) await grantPro(services.db, email, null);
      const tokens = await beginSession(services, account.id);
      const send = httpClient(network.url, tokens.accessToken);
      return { ...account, ...tokens, send };
    },
    async close() {
      await closeParts();
      await server.close();
      await discard();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
