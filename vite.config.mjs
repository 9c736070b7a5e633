import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Without this the build passes and zoom does nothing. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /\/src\/pages\/.*\.tsx?$|react-native-(gesture-handler|reanimated|worklets)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimatedStyle\(|useDerivedValue\(|use(Pan|Pinch|Tap)Gesture\(/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      }).then(({ code: transformed, map }) => ({ code: transformed, map })),
  },
};

/** By default SQLite erases its folder when it cannot open it, as when another tab holds it. */
const keepDatabaseOnFailure = {
  name: 'keep-database-on-failure',
  transform: {
    filter: { id: /opsqlite-web\.worker\.js/ },
    handler(code) {
      const call = 'installOpfsSAHPoolVfs({';
      if (!code.includes(call)) {
        this.error(`op-sqlite's worker no longer calls ${call}`);
      }
      return code.replace(call, `${call} preserveOnInitFailure: true,`);
    },
  },
};

export default defineConfig({
  root: 'web',
  base: './',
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: /^@sqlite\.org\/sqlite-wasm\/sqlite3\.wasm$/,
        replacement: '@sqlite.org/sqlite-wasm/sqlite3.wasm?url',
      },
    ],
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
    ],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  plugins: [worklets],
  worker: { format: 'es', plugins: () => [keepDatabaseOnFailure] },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1000,
    rolldownOptions: { checks: { moduleLevelDirective: false } },
  },
  preview: { host: '127.0.0.1' },
});
