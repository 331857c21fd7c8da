import { defineConfig, type Plugin } from 'vite';

/** A page opened from a file has no origin, so it may load neither modules nor anything marked `crossorigin`. */
const forFileOrigin: Plugin = {
  name: 'for-file-origin',
  transformIndexHtml: {
    order: 'post',
    handler: html =>
      html.replace('type="module"', 'defer').replaceAll(' crossorigin', ''),
  },
};

/** The phones' copy: one flat folder with one classic script, whose heavy parts still run only on demand. */
export default defineConfig({
  root: import.meta.dirname,
  base: './',
  plugins: [forFileOrigin],
  build: {
    outDir: '../dist/editor',
    emptyOutDir: true,
    assetsDir: '',
    cssCodeSplit: false,
    modulePreload: false,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: { output: { format: 'iife' } },
  },
});
