import fastify from 'fastify';
import type { KyselyPlugin } from 'kysely';
import type { ServerCall } from '../../../contract/endpoint';
import { listRemoteWorkspaces } from '../../../contract/workspaces';
import { furnishApp } from '../../../server/app';
import { RemoteError } from '../../../server/connectors/connector';
import type { Share } from '../../../server/connectors/smb/share';
import { connectDatabase } from '../../../server/db/database';
import type { Services } from '../../../server/services/services';
import { runPass } from '../../../server/sync/pass';
import { problemIn } from '../../../src/api/http';
import { deviceDisk } from '../syncDevice';
import { startTestServer } from '../testServer';

/** How a step fails: with or without having had its effect. */
export type Mishap = 'before' | 'after' | null;

export interface PassHooks {
  /** Asked at each call to the remote, and each query. */
  mishap: (at: 'remote' | 'database') => Mishap;
  /** Runs before a call to the remote. */
  meanwhile: () => Promise<void>;
}

const gate = (test: () => boolean) => Object.assign(/./, { test });

/** The real server, with its passes run on demand rather than by the queue, and three devices' storage. */
export async function startRig() {
  const server = await startTestServer({
    env: { LOG_LEVEL: 'silent' },
    jobs: false,
  });
  const { db, pool } = connectDatabase(server.env.DATABASE_URL!, 5, () => {});
  // Crashes are only played here, so no commit needs to wait for the disk.
  pool.options.options = '-c synchronous_commit=off';
  const services = { ...server.services, db };
  const app = fastify();
  await furnishApp(app, services);

  let hooks: PassHooks | null = null;
  let mishap: Mishap = null;
  for (const drive of Object.values(server.remotes.drives)) {
    drive.fail(
      'offline',
      gate(() => (mishap = hooks?.mishap('remote') ?? null) === 'before'),
    );
    drive.fail(
      'lostReply',
      gate(() => mishap === 'after'),
    );
    drive.fail(() => hooks?.meanwhile());
  }

  const shaky = (share: Share) =>
    new Proxy(share, {
      get: (_, name: keyof Share) =>
        name === 'close' || !share[name]
          ? share[name]
          : async (...given: [never, never]) => {
              const how = hooks!.mishap('remote');
              if (how === 'before') throw new RemoteError('unreachable');
              await hooks!.meanwhile();
              const result = await share[name](...given);
              if (!how) return result;
              if (result && 'destroy' in result) result.destroy();
              throw new RemoteError('unreachable');
            },
    });
  const crash = new Error('The server has died');
  const crashing: KyselyPlugin = {
    transformQuery({ node }) {
      // A real death lets go of the lock too.
      const isLock =
        node.kind === 'RawNode' && node.sqlFragments[0].includes('advisory');
      if (!isLock && hooks!.mishap('database')) throw crash;
      return node;
    },
    transformResult: async ({ result }) => result,
  };
  /** Failures of a pass that no fault explains. */
  const defects: unknown[] = [];
  const warn = ({ err }: { err: unknown }) =>
    void (err === crash || err instanceof RemoteError || defects.push(err));
  const mortal: Services = {
    ...services,
    db: db.withPlugin(crashing),
    log: Object.assign(Object.create(services.log), { warn }),
    shares: {
      ...services.shares,
      open: async (...given) => shaky(await services.shares.open(...given)),
    },
  };

  return {
    server,
    db,
    defects,
    storages: [await deviceDisk(), await deviceDisk(), await deviceDisk()],

    async pass(id: string, given: PassHooks) {
      hooks = given;
      await runPass(mortal, mortal.db, id).catch(err => warn({ err }));
      hooks = null;
    },

    /** The server's routes, without a socket between. */
    callAs:
      (accessToken: string): ServerCall =>
      async (target, sent) => {
        // Passes run only on demand here, so a device that waits for one is told of none.
        if (Object.is(target, listRemoteWorkspaces))
          return { workspaces: [] } as never;
        const { params, query, headers, body } = JSON.parse(
          JSON.stringify(sent),
        );
        const reply = await app.inject({
          method: target.method,
          url: target.path.replace(':id', params.id),
          query,
          headers: { ...headers, authorization: `Bearer ${accessToken}` },
          body,
        });
        if (reply.statusCode !== 200) throw problemIn(reply.json());
        return reply.json();
      },

    async close() {
      await db.destroy();
      await server.close();
    },
  };
}

export type Rig = Awaited<ReturnType<typeof startRig>>;
