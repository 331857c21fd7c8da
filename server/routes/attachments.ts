import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { attachmentsPath, sha256 } from '../../contract/items';
import { problemReply } from '../../contract/problem';
import { LIMITS } from '../../src/notes/limits';
import { claimOfBlob, requireRoom } from '../db/room';
import { ownedWorkspace, workspaceOfNote } from '../db/workspaces';
import { Problem } from '../problem';
import type { Services } from '../services/services';
import { identifyCaller, type Caller } from '../services/sessions';
import { keepBlob, openBlob } from '../sync/blobs';
import type { Route } from './route';

const BYTES = 'application/octet-stream';

const params = z.object({ id: z.uuid() });
const query = z.object({ workspaceId: z.uuid().optional() });

function serveBytes(
  scope: FastifyInstance,
  services: Services,
  of: 'notes' | 'workspaces',
  find: typeof workspaceOfNote,
) {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  const path = attachmentsPath(of, ':id');
  const described = { tags: [of], security: [{ accessToken: [] }] };

  const callers = new WeakMap<object, Caller>();
  async function onRequest(request: FastifyRequest) {
    const { authorization } = request.headers;
    callers.set(request, await identifyCaller(services, authorization));
  }

  function workspaceFor(
    request: FastifyRequest<{
      Params: z.infer<typeof params>;
      Querystring: z.infer<typeof query>;
    }>,
  ) {
    const caller = callers.get(request)!;
    const { workspaceId } = request.query;
    return find(services.db, caller.id, request.params.id, workspaceId);
  }

  app.post(
    path,
    {
      onRequest,
      schema: {
        ...described,
        summary: `Upload up to 100 MB, as ${BYTES} with a Content-Length`,
        params,
        querystring: query.extend({ sha256: sha256.optional() }),
        response: {
          200: z.object({ sha256, bytes: z.number() }),
          default: problemReply,
        },
      },
    },
    async request => {
      const workspace = await workspaceFor(request);
      const size = Number(request.headers['content-length']);
      if (!Number.isInteger(size)) throw new Problem('invalid');
      if (size > LIMITS.attachmentBytes) throw new Problem('tooLarge');
      await requireRoom(services, workspace.account_id, claimOfBlob(size));
      // Left open if the storage fails, so that the sender gets the reply.
      const open = () =>
        Promise.resolve(request.raw.iterator({ destroyOnReturn: false }));
      const announced = { size, sha256: request.query.sha256 };
      const hash = await keepBlob(services, workspace, open, announced).finally(
        () => request.raw.resume(),
      );
      if (!hash) throw new Problem('invalid');
      return { sha256: hash, bytes: size };
    },
  );

  app.get(
    `${path}/:sha256`,
    {
      onRequest,
      schema: {
        ...described,
        summary: "Download an attachment's bytes",
        params: params.extend({ sha256 }),
        querystring: query,
      },
    },
    async (request, reply) => {
      const { id } = await workspaceFor(request);
      const blob = await openBlob(services, id, request.params.sha256);
      return reply
        .headers({ 'content-length': blob.size, 'cache-control': 'no-store' })
        .type(BYTES)
        .send(blob.body);
    },
  );
}

export const attachmentRoutes: Route = (app, services) =>
  void app.register((scope, _options, done) => {
    // Only here is a body left unread, whatever its type, for the handler to stream.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));
    serveBytes(scope, services, 'notes', workspaceOfNote);
    serveBytes(scope, services, 'workspaces', ownedWorkspace);
    done();
  });
