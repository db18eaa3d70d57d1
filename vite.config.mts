import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin, type Rolldown } from 'vite';

const resolvePath = (path: string) =>
  fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser implementations as `.web.*` files.
const baseExtensions = ['.tsx', '.ts', '.jsx', '.js', '.mjs', '.json'];
const extensions = [
  ...baseExtensions.map(extension => `.web${extension}`),
  ...baseExtensions,
];

/** Vite runs no Babel, so the plugins that Metro applies are added here. */
const createBabelPlugin = (
  name: string,
  options: object,
  filter: Rolldown.HookFilter,
): Plugin => ({
  name,
  enforce: 'pre',
  transform: {
    filter,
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
        plugins: [[name, options]],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
});

const compilerPlugin = createBabelPlugin(
  'babel-plugin-react-compiler',
  {},
  { id: resolvePath('src/**/*.{ts,tsx}'), code: /\/>|<\/|\buse[A-Z]/ },
);

const workletsPlugin = createBabelPlugin(
  'react-native-worklets/plugin',
  // A browser has no UI runtime, so it needs no second copy of each worklet.
  { omitNativeOnlyData: true },
  {
    id: { include: /\.[jt]sx?$/, exclude: /\/\.vite\// },
    code: /react-native-reanimated|['"]worklet['"]/,
  },
);

/** A browser parses separate chunks in parallel. A phone loads bytecode and parses nothing. */
const chunkGroups: Rolldown.CodeSplittingGroup[] = [
  {
    name: 'renderer',
    test: /node_modules.react(-dom|-native-web|-native-reanimated)?[\\/]/,
    tags: ['$initial'],
  },
  { name: 'libraries', test: /node_modules/, tags: ['$initial'] },
];

export default defineConfig(({ mode }) => ({
  root: resolvePath('dev/preview'),
  clearScreen: false,
  plugins: [compilerPlugin, workletsPlugin, react()],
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
      'react/compiler-runtime',
      'zod',
    ],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [workletsPlugin],
    },
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 5173), strictPort: true },
  build: {
    outDir: resolvePath('build/preview'),
    emptyOutDir: true,
    // The build only serves the end-to-end tests and the benchmarks, on loopback.
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      output: { codeSplitting: { groups: chunkGroups } },
    },
  },
}));
