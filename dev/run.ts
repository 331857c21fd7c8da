import type { Plugin } from 'vite';
import { startDevServer } from './server';

const port = Number(process.env.PORT ?? 5173);

/** Answers each of the app's addresses with the dev entry page, which hands in the stand-ins. */
const devEntry = (serverPaths: RegExp | null): Plugin => ({
  name: 'dev-entry',
  // The editor page allows no network, and Vite reloads it over a socket.
  transformIndexHtml: html =>
    html.replace(
      "default-src 'none';",
      `$& connect-src ws://localhost:${port} ws://127.0.0.1:${port};`,
    ),
  configureServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      const path = request.url?.split('?')[0] ?? '/';
      const isPage =
        path === '/' || request.headers.accept?.includes('text/html');
      if (isPage && !path.endsWith('.html') && !serverPaths?.test(path)) {
        request.url = '/dev/index.html';
      }
      next();
    });
  },
});

async function main() {
  const { createServer } = await import('vite');
  const url = `http://localhost:${port}`;
  const server = await startDevServer(url);
  const paths = server && new RegExp(`^(${server.prefixes.join('|')})([/?]|$)`);
  const site = await createServer({
    appType: 'mpa',
    clearScreen: false,
    plugins: [devEntry(paths)],
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      warmup: { clientFiles: ['dev/web.ts', 'editor/main.ts'] },
      watch: { ignored: ['**/{.cache,android,dist,ios}/**'] },
      proxy: paths ? { [paths.source]: { target: server.url } } : undefined,
    },
  });
  await site.listen();
  console.log(`Quipu is at ${url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
