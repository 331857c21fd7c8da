import type { Connect, InlineConfig } from 'vite';

const API_PATHS = /^\/(auth|account|ai|billing|support|health)\b/;

/** Answers every address of the app with the dev entry page. */
const devPage: Connect.NextHandleFunction = (request, _response, next) => {
  const path = request.url?.split('?')[0] ?? '/';
  const wantsPage =
    request.headers.accept?.includes('text/html') || path === '/';
  if (wantsPage && !path.endsWith('.html') && !API_PATHS.test(path)) {
    request.url = '/dev/index.html';
  }
  next();
};

/** Vite's settings for serving the dev entry on loopback, with the server at `api` under the same origin. */
export function devSite(port: number, api?: string): InlineConfig {
  const address = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: api ? { [API_PATHS.source]: { target: api } } : undefined,
  };
  const install = (server: { middlewares: Connect.Server }) => {
    server.middlewares.use(devPage);
  };
  return {
    appType: 'mpa',
    server: address,
    preview: address,
    plugins: [
      {
        name: 'dev-page',
        configureServer: install,
        configurePreviewServer: install,
      },
    ],
  };
}
