import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const here = (path) => fileURLToPath(new URL(path, import.meta.url));

const PLAIN = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const extensions = [...PLAIN.map((ending) => `.web${ending}`), ...PLAIN];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

/** Without this, `useAnimatedStyle` silently never animates. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      code: /react-native-(?:reanimated|worklets)/,
      id: /\/app\/src\/.*\.tsx?$/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        babelrc: false,
        configFile: false,
        filename,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then((result) => ({ code: result.code, map: null })),
  },
};

export default defineConfig(({ mode }) => ({
  base: '/app/',
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    emptyOutDir: true,
    outDir: here('../dist/web'),
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes },
  },
  define: { __DEV__: String(mode === 'development'), global: 'globalThis' },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  plugins: [react(), worklets],
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: here('src/') },
    ],
    extensions,
  },
  root: here('web'),
}));
