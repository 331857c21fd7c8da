import { devSite } from '../../dev/site';

const outDir = '.cache/site';

/** Builds the app as for production, from the dev entry page, so that the local stand-ins are handed in. */
export async function buildSite() {
  const { build } = await import('vite');
  await build({
    logLevel: 'error',
    build: { outDir, rolldownOptions: { input: ['dev/index.html'] } },
  });
}

/** Serves that build on a free loopback port, with the server at `api` under the same origin. */
export async function serveSite(api?: string, port = 0) {
  const { preview } = await import('vite');
  const server = await preview({
    ...devSite(port, api),
    configFile: false,
    logLevel: 'silent',
    build: { outDir },
  });
  return {
    url: server.resolvedUrls!.local[0].replace(/\/$/, ''),
    close: () => server.close(),
  };
}
