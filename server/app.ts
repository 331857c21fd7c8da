import cookies from '@fastify/cookie';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import type { FastifyError, FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { problemStatus } from '../contract/problem';
import { version } from '../package.json';
import { takeOnlyJson } from './jsonBodies';
import { Problem } from './problem';
import { routes } from './routes/routes';
import type { Services } from './services/services';
import { addSecurityHeaders, serveWebApp } from './webApp';

function problemFrom(error: FastifyError | Problem): Problem {
  if (error instanceof Problem) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Problem('tooLarge');
  return new Problem(statusCode < 500 ? 'invalid' : 'failed', { cause: error });
}

function reportOutcomes(app: FastifyInstance) {
  app.setErrorHandler<FastifyError | Problem>((error, request, reply) => {
    const problem = problemFrom(error);
    const { code, retryAfter } = problem;
    const status = problemStatus[code];
    if (status >= 500 && status !== 507)
      request.log.error({ req: request, err: problem }, code);
    if (retryAfter) reply.header('retry-after', retryAfter);
    return reply.code(status).send({ error: code, retryAfter });
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, next) => {
    const ms = Math.round(elapsedTime);
    request.log.info({ req: request, status: statusCode, ms }, 'answered');
    next();
  });
}

async function publishOpenApi(app: FastifyInstance, url: string) {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Quipu', version },
      servers: [{ url }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Gives a bare Fastify instance everything that it answers. */
export async function furnishApp(app: FastifyInstance, services: Services) {
  const { PUBLIC_URL, WEB_ORIGINS, WEB_ROOT } = services.settings;
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  takeOnlyJson(app);
  reportOutcomes(app);
  await addSecurityHeaders(app, PUBLIC_URL.startsWith('https:'));
  await app.register(cors, {
    origin: WEB_ORIGINS,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag'],
    maxAge: 3600,
  });
  await app.register(cookies);
  await publishOpenApi(app, PUBLIC_URL);
  for (const add of routes) add(app, services);
  await serveWebApp(app, WEB_ROOT);
}
