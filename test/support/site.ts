import { rename } from 'node:fs/promises';
import { resolve } from 'node:path';
import fastify from 'fastify';
import { addSecurityHeaders, serveWebApp } from '../../server/webApp';

export const SITE = resolve('.cache/site');

/** Builds the app as for production, but from the dev entry page, so that the local stand-ins are handed in. */
export async function buildSite() {
  const { build } = await import('vite');
  await build({
    logLevel: 'error',
    build: { outDir: SITE, rolldownOptions: { input: ['dev/index.html'] } },
  });
  await rename(`${SITE}/dev/index.html`, `${SITE}/index.html`);
}

/** Serves that build on loopback, with the production server's headers and none of its routes. */
export async function serveSite(port = 0) {
  const server = fastify({ forceCloseConnections: true });
  await addSecurityHeaders(server, false);
  await serveWebApp(server, SITE);
  const url = await server.listen({ host: '127.0.0.1', port });
  return { url, close: () => server.close() };
}
