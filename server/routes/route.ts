import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type {
  Access,
  Endpoint,
  Received,
  Reply,
} from '../../contract/endpoint';
import { problemReply } from '../../contract/problem';
import { Problem } from '../problem';
import { proStatusOf } from '../services/billing/proStatus';
import type { Model } from '../services/model';
import { meteredModel } from '../services/quota';
import type { Services } from '../services/services';
import { identifyCaller, type Caller } from '../services/sessions';

/** Adds itself to the app. `route` makes the usual kind; one that streams is written by hand, with `identifyCaller`. */
export type Route = (app: FastifyInstance, services: Services) => void;

interface Granted {
  anyone: object;
  account: { caller: Caller };
  pro: { caller: Caller; model: Model };
}

type Call<E extends Endpoint> = Received<E> &
  Granted[E['access']] & {
    services: Services;
    request: FastifyRequest;
    reply: FastifyReply;
  };

/** Fires if the caller hangs up before the reply is sent. */
function hangUpSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableFinished) controller.abort();
  });
  return controller.signal;
}

async function admit(
  services: Services,
  access: Access,
  reply: FastifyReply,
): Promise<Granted[Access]> {
  if (access === 'anyone') return {};
  const { authorization } = reply.request.headers;
  if (access === 'account') {
    return { caller: await identifyCaller(services, authorization) };
  }
  const hungUp = hangUpSignal(reply);
  const caller = await identifyCaller(services, authorization);
  const { proActive } = await proStatusOf(services, caller.id);
  if (!proActive) throw new Problem('proRequired');
  return { caller, model: meteredModel(services, caller, hungUp) };
}

/** Serves an endpoint of the contract: checks access and input, and lists it in the OpenAPI document. */
export const route =
  <E extends Endpoint>(
    target: E,
    answer: (call: Call<E>) => Promise<Reply<E>>,
  ): Route =>
  (app, services) => {
    const admitted = new WeakMap<FastifyRequest, Granted[Access]>();
    app.route({
      method: target.method,
      url: target.path,
      bodyLimit: target.bodyLimit,
      schema: {
        summary: target.summary,
        tags: [target.path.split('/')[1]],
        security: target.access === 'anyone' ? [] : [{ accessToken: [] }],
        ...(target.params && { params: target.params }),
        ...(target.query && { querystring: target.query }),
        ...(target.headers && { headers: target.headers }),
        ...(target.body && { body: target.body }),
        response: { 200: target.reply, default: problemReply },
      },
      // Before the body is read, so that a stranger can't make the server parse a large one.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        admitted.set(request, await admit(services, target.access, reply));
      },
      handler(request, reply) {
        const { params, query, headers, body } = request;
        const call = { params, query, headers, body, services, request, reply };
        return answer({ ...call, ...admitted.get(request) } as Call<E>);
      },
    });
  };
