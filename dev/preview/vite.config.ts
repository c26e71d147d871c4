import path from 'node:path';
import { defineConfig } from 'vite';
import { pdfPlugin } from './vite/pdfPlugin';
import { workletsPlugin } from './vite/workletsPlugin';

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const globals = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: __dirname,
    cacheDir: path.join(__dirname, '../../node_modules/.vite'),
    clearScreen: false,
    plugins: [workletsPlugin, pdfPlugin],
    define: globals,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals },
      },
    },
    build: {
      // Readable stack traces and a short build matter more here than size.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { moduleLevelDirective: false } },
    },
    // The warm-up transforms the app while the server starts, instead of on the first page load.
    server: { host: '127.0.0.1', strictPort: true, warmup: { clientFiles: ['./renderApp.tsx'] } },
  };
});
