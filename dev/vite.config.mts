import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { createRelayPlugin } from 'dev/relay/createRelayPlugin';
import path from 'node:path';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig, type Plugin } from 'vite';

// Vite's configuration loader does not resolve absolute imports; tsx does.
const relayModule: { createRelayPlugin: typeof createRelayPlugin } = requireTypeScript(
  './relay/createRelayPlugin.ts',
  import.meta.url,
);

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const API_PORT = Number(process.env.API_PORT ?? 8000);

const APP_MODULE_PATTERN = /^(?!.*\/node_modules\/).*\/src\/.*\.tsx?$/;
const WORKLET_LIBRARY_PATTERN =
  /\/node_modules\/react-native-(gesture-handler|keyboard-controller)\/.*\.js$/;
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
/** The libraries ship their browser implementations as `.web.*` files. */
const RESOLVED_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
const MODULE_TYPES = { '.js': 'jsx' } as const;

function createWorkletsPlugin(modulePatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: modulePatterns, code: /worklet|reanimated|gesture-handler/ },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  const serverOptions = {
    host: '127.0.0.1',
    port: PREVIEW_PORT,
    strictPort: true,
    cors: false,
    proxy: {
      '^/api/': {
        target: `http://127.0.0.1:${API_PORT}`,
        rewrite: (url: string) => url.slice('/api'.length),
      },
    },
  };
  return {
    root: import.meta.dirname,
    cacheDir: path.join(PROJECT_DIRECTORY, `node_modules/.vite/${PREVIEW_PORT}`),
    clearScreen: false,
    define,
    plugins: [
      react(),
      createWorkletsPlugin([APP_MODULE_PATTERN, WORKLET_LIBRARY_PATTERN]),
      relayModule.createRelayPlugin(),
    ],
    resolve: {
      extensions: RESOLVED_EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^(src|dev|test)\//, replacement: `${PROJECT_DIRECTORY}/$1/` },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [createWorkletsPlugin([WORKLET_LIBRARY_PATTERN])],
        resolve: { extensions: RESOLVED_EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(PROJECT_DIRECTORY, `build/preview-${PREVIEW_PORT}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: serverOptions,
    preview: serverOptions,
  };
});
