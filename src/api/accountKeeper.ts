import { z } from 'zod';
import {
  account,
  closeSession,
  eraseAccount,
  openSession,
  requestCode,
  type Account,
} from '../../contract/account';
import { NO_PRO, proStatus, type ProStatus } from '../../contract/billing';
import { checkHealth } from '../../contract/health';
import type { AccountAdapters } from '../platform/ports/account';
import type { Billing } from '../platform/ports/billing';
import { observable } from '../utils/observable';
import { Refusal } from '../utils/refusal';
import { connect, type ServerConnection } from './connection';
import { ServerProblem, exchange } from './http';
import { serverOrigin } from './serverAddress';

export const ACCOUNT_KEY = 'quipu.account';

/** What the device remembers between launches. No token is in it. */
const remembered = z.object({
  ownServer: z.string().nullable(),
  session: z
    .object({ server: z.string(), account, lapsed: z.boolean() })
    .nullable(),
  pro: proStatus,
  lastAiCallAt: z.number().nullable(),
  /** A server that was out of reach at sign-out. Only it can clear its cookie, so it is told later. */
  untold: z.string().nullable(),
});
export type RememberedAccount = z.infer<typeof remembered>;

const SIGNED_OUT = { session: null, pro: NO_PRO, lastAiCallAt: null };
const FRESH = { ...SIGNED_OUT, ownServer: null, untold: null };

export interface AccountState {
  /** The server in use. Null in a build that has none, until the user names one. */
  server: string | null;
  ownServer: string | null;
  account: Account | null;
  /** The server ended the session. The account stays known, and signing in again reconnects it. */
  lapsed: boolean;
  connection: ServerConnection | null;
  /** The server's last word. It is what the screens go by; the server checks again on every AI call. */
  pro: ProStatus;
  /** Every status that it returns also becomes `pro`. */
  billing: Billing;
  lastAiCallAt: number | null;
}

interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

async function recall(storage: DeviceStorage): Promise<RememberedAccount> {
  try {
    return remembered.parse(
      JSON.parse(`${await storage.getItem(ACCOUNT_KEY)}`),
    );
  } catch {
    return FRESH;
  }
}

function reporting(billing: Billing, report: (status: ProStatus) => void) {
  const reported = <Status extends ProStatus>(status: Status) => {
    report(proStatus.parse(status));
    return status;
  };
  return {
    ...billing,
    getStatus: () => billing.getStatus().then(reported),
    purchase: () => billing.purchase().then(reported),
    restore: () => billing.restore().then(reported),
    watch: onStatus => billing.watch(status => onStatus(reported(status))),
  } satisfies Billing;
}

/** Holds the device's account, outside React. Opening it makes no request. */
export async function openAccountKeeper(
  { defaultServer, secrets, billingFor }: AccountAdapters,
  storage: DeviceStorage,
) {
  let record = await recall(storage);
  let current = linksFor(record.session);
  const state = observable(describe());

  function linksFor(session: RememberedAccount['session']) {
    // A late answer for an account that has since signed out changes nothing.
    const ifCurrent = (change: Partial<RememberedAccount>) => {
      if (current.link === link) update(change).catch(() => {});
    };
    const link: ReturnType<typeof connect> | null =
      session &&
      connect({
        server: session.server,
        accountId: session.account.id,
        secrets,
        onProblem: code =>
          ifCurrent(
            code === 'signedOut'
              ? { session: { ...session, lapsed: true } }
              : { pro: NO_PRO },
          ),
      });
    const billing: Billing = reporting(
      billingFor(link?.connection ?? null),
      pro => ifCurrent({ pro }),
    );
    return { link, billing };
  }

  function describe(): AccountState {
    const { session, ownServer, pro, lastAiCallAt } = record;
    return {
      server: session?.server ?? ownServer ?? defaultServer,
      ownServer,
      account: session?.account ?? null,
      lapsed: session?.lapsed ?? false,
      connection: current.link?.connection ?? null,
      pro,
      billing: current.billing,
      lastAiCallAt,
    };
  }

  function update(change: Partial<RememberedAccount>): Promise<void> {
    record = { ...record, ...change };
    state.set(describe());
    return storage.setItem(ACCOUNT_KEY, JSON.stringify(record));
  }

  function chosenServer(): string {
    const { server } = state.get();
    if (!server) throw new Refusal('account.refused.noServer');
    return server;
  }

  async function leave(change?: Partial<RememberedAccount>) {
    current = linksFor(null);
    await update({ ...SIGNED_OUT, ...change });
  }

  // A sign-in waits for it, or a browser's late sign-out would take the new session's cookie along.
  let farewell: Promise<unknown> = Promise.resolve();
  function tellServer(telling: Promise<unknown>) {
    farewell = telling.then(() => update({ untold: null })).catch(() => {});
    return farewell;
  }

  async function signOut() {
    const { link } = current;
    if (!link) return;
    const untold = secrets.durable ? null : link.connection.server;
    await Promise.all([leave({ untold }), tellServer(link.signOut())]);
  }

  const actions = {
    signOut,

    mailCode: async (email: string) => {
      await exchange(chosenServer(), requestCode, { body: { email } });
    },

    signIn: async (email: string, code: string) => {
      const server = chosenServer();
      const refreshTokenIn = secrets.durable ? 'body' : 'cookie';
      await farewell;
      const opened = await exchange(server, openSession, {
        body: { email, code, refreshTokenIn },
      });
      const session = { server, account: opened.account, lapsed: false };
      const next = linksFor(session);
      await current.link?.forget();
      await next.link?.keep(opened);
      const same = record.session?.account.id === opened.account.id;
      const kept = same ? record : SIGNED_OUT;
      const pro = await next.billing.getStatus().catch(() => kept.pro);
      const untold = record.untold === server ? null : record.untold;
      current = next;
      await update({ session, pro, untold, lastAiCallAt: kept.lastAiCallAt });
    },

    eraseAccount: async () => {
      const { link } = current;
      if (!link) throw new ServerProblem('signedOut');
      await link.connection.call(eraseAccount, {});
      await Promise.all([leave(), link.forget()]);
    },

    /** Moves to the user's own server, or with null back to the build's. An account belongs to its server, so it signs out. */
    chooseServer: async (typed: string | null) => {
      const server = typed === null ? defaultServer : serverOrigin(typed);
      if (typed !== null && server) {
        await exchange(server, checkHealth, {}).catch(() => {
          throw new Refusal(
            `account.refused.${secrets.durable ? 'noAnswer' : 'noAnswerToBrowser'}`,
          );
        });
      }
      if (server !== state.get().server) await signOut();
      await update({ ownServer: server === defaultServer ? null : server });
    },

    markAiCall: () => void update({ lastAiCallAt: Date.now() }).catch(() => {}),

    /** For when the app comes to the front or back online. Without Pro there is nothing to check, and no request. */
    catchUp: async () => {
      if (record.untold) {
        await tellServer(exchange(record.untold, closeSession, { body: {} }));
      }
      if (record.pro.proActive && !record.session?.lapsed) {
        await current.billing.getStatus().catch(() => {});
      }
    },
  };

  return { actions, get: state.get, subscribe: state.subscribe };
}

export type AccountKeeper = Awaited<ReturnType<typeof openAccountKeeper>>;
