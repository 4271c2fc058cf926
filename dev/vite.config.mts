import { resolve } from 'node:path';

import babel, { defineRolldownBabelPreset } from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const { PORT = '8000', PREVIEW_PORT = '5173' } = process.env;

// Libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

const workletsPreset = defineRolldownBabelPreset({
  preset: () => ({ plugins: ['react-native-worklets/plugin'] }),
  rolldown: { filter: { code: /react-native-(reanimated|gesture-handler)/ } },
});

export default defineConfig(({ mode }) => {
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  const server = {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': {
        target: `http://127.0.0.1:${PORT}`,
        ws: true,
        rewrite: (path: string) => path.replace('/api', ''),
      },
    },
  };
  return {
    plugins: [react(), babel({ presets: [workletsPreset] })],
    define,
    server,
    preview: server,
    clearScreen: false,
    resolve: {
      extensions,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        { find: /^@(data|domain|platform|ui)\//, replacement: `${ROOT_DIRECTORY}/src/$1/` },
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: `${ROOT_DIRECTORY}/build/preview`,
      emptyOutDir: true,
      minify: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
  };
});
