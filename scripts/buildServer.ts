import { resolve } from 'node:path';
import { build } from 'vite';
import { runCommand } from '../server/command';

// Every library is bundled in, so the folder runs wherever it is copied, with nothing but Node.
runCommand(async () => {
  await build({
    configFile: false,
    root: resolve(__dirname, '..'),
    publicDir: false,
    logLevel: 'warn',
    ssr: { noExternal: true },
    build: {
      ssr: true,
      target: 'node20',
      outDir: resolve(process.argv[2] ?? 'dist/server'),
      rolldownOptions: {
        input: { main: 'server/main.ts', pro: 'server/pro.ts' },
        external: ['pg-native'],
        output: {
          entryFileNames: '[name].mjs',
          chunkFileNames: 'lib/[name]-[hash].mjs',
        },
      },
    },
  });
});
