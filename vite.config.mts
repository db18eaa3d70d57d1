import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser implementations as `.web.*` files.
const baseExtensions = ['.tsx', '.ts', '.jsx', '.js', '.mjs', '.json'];
const extensions = [
  ...baseExtensions.map(extension => `.web${extension}`),
  ...baseExtensions,
];

/** Reanimated needs its Babel plugin on app and library code, and Vite runs no Babel. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev/preview'),
  clearScreen: false,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: { '@': resolvePath('src'), 'react-native': 'react-native-web' },
    extensions,
  },
  optimizeDeps: {
    include: [
      '@cantoo/fontkit',
      '@cantoo/pdf-lib',
      '@exodus/bytes/encoding-lite.js',
      '@hookform/resolvers/zod',
      '@shopify/flash-list',
      'axios',
      'currency-codes',
      'date-fns',
      'papaparse',
      'react-hook-form',
      'react-native-draggable-flatlist',
      'react-native-gifted-charts/dist/LineChart',
      'zod',
    ],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin()],
    },
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true },
  build: {
    outDir: resolvePath('build/preview'),
    emptyOutDir: true,
    // The build only serves the end-to-end tests, so its size does not matter.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
