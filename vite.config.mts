import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// react-native-animatable, under react-native-modal, ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without this transform, animated styles never update. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /worklet|reanimated|gesture-handler/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  plugins: [react(), worklets],
  publicDir: 'web/public',
  cacheDir: '.cache/vite',
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    entries: ['dev/index.html', 'editor/index.html'],
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: 'dist/web',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      input: ['index.html', 'editor/index.html'],
      moduleTypes,
    },
  },
  worker: { format: 'es' },
}));
