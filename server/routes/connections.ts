import { z } from 'zod';
import {
  beginConsent,
  browseFolder,
  connectDrive,
  connectShare,
  disconnect,
  listConnections,
  makeRemoteFolder,
  provider,
} from '../../contract/connections';
import { formatOf } from '../../src/notes/formats';
import { safeName } from '../../src/notes/names';
import { fileNameOf, folderOf } from '../../src/notes/paths';
import {
  addShare,
  dropConnections,
  finishConsent,
  openConsent,
  wayBackToApp,
} from '../connections/connecting';
import { authorityOf, RETURN_PATH } from '../connections/oauth';
import { ownedConnection, withOwnRemote } from '../connections/remotes';
import { isHidden } from '../connectors/connector';
import { connectionsOf } from '../db/connections';
import { Problem } from '../problem';
import { spend, type Limit } from '../services/limits';
import { route, type Route } from './route';

/** Each look at a share starts a process. */
const looks: Limit = { name: 'browse', uses: 120, seconds: 60 };

const driveAnswer = z.object({
  state: z.string().default(''),
  code: z.string().optional(),
});

const returnFromDrive: Route = (app, services) =>
  void app.get<{ Querystring: z.infer<typeof driveAnswer> }>(
    RETURN_PATH,
    {
      schema: {
        summary: "Pass a drive's answer on to the app that asked for it",
        tags: ['connections'],
        security: [],
        querystring: driveAnswer,
      },
    },
    async ({ query }, reply) => {
      const onward = await wayBackToApp(services, query.state, query.code);
      reply.header('cache-control', 'no-store');
      return onward
        ? reply.redirect(onward)
        : reply
            .code(410)
            .send('This link has expired. Go back to Quipu and connect again.');
    },
  );

export const connectionRoutes = [
  returnFromDrive,

  route(listConnections, async ({ services: { db, settings }, caller }) => ({
    drives: provider.options
      .filter(each => authorityOf(settings, each))
      .map(each => ({
        provider: each,
        ownFilesOnly:
          each === 'drive_a' && settings.GOOGLE_DRIVE_SCOPE === 'drive.file',
      })),
    shares: settings.SMB_ALLOWED_HOSTS.length > 0,
    connections: await connectionsOf(db, caller.id),
  })),

  route(beginConsent, ({ services, caller, body }) =>
    openConsent(services, caller, body),
  ),
  route(connectDrive, ({ services, caller, body }) =>
    finishConsent(services, caller, body),
  ),
  route(connectShare, ({ services, caller, body }) =>
    addShare(services, caller, body),
  ),

  route(disconnect, async ({ services, caller, params }) => {
    await ownedConnection(services, caller.id, params.id);
    await dropConnections(services, caller.id, params.id);
    return {};
  }),

  route(browseFolder, async ({ services, caller, params, query }) => {
    await spend(services, looks, caller.id);
    const place = { connectionId: params.id, folder: query.path };
    const all = await withOwnRemote(services, caller.id, place, remote =>
      remote.browse(),
    );
    const shown = all.filter(({ name }) => !isHidden(name));
    return {
      folders: shown.filter(each => each.isFolder).map(({ name }) => name),
      notes: shown.filter(each => !each.isFolder && formatOf(each.name)).length,
    };
  }),

  route(makeRemoteFolder, async ({ services, caller, params, body }) => {
    await spend(services, looks, caller.id);
    const name = fileNameOf(body.path);
    const place = { connectionId: params.id, folder: folderOf(body.path) };
    if (safeName(name) !== name) throw new Problem('invalid');
    await withOwnRemote(services, caller.id, place, remote =>
      remote.makeFolder(name),
    );
    return {};
  }),
];
