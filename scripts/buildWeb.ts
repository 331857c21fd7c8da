// Builds the web app, with a service worker that keeps its files so that it starts offline.
import { generateSW } from 'workbox-build';

async function buildWeb(outDir: string) {
  const { build } = await import('vite');
  await build({ logLevel: 'warn', build: { outDir } });
  const { warnings } = await generateSW({
    globDirectory: outDir,
    globPatterns: ['**/*'],
    swDest: `${outDir}/sw.js`,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // The first version takes charge at once. A later one waits until every tab has closed, so none mixes two versions.
    clientsClaim: true,
    dontCacheBustURLsMatching: /^assets\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(connections|health|openapi\.json)\b/],
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

void buildWeb(process.argv[2] ?? 'dist/web');
