import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Gestures and animations need the same Babel step here as under Metro. */
const worklets: Plugin = {
  name: 'worklets',
  async transform(code, filename) {
    if (
      !/\.tsx?$/.test(filename) ||
      !/react-native-(reanimated|gesture-handler)|["']worklet["']/.test(code)
    ) {
      return;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      sourceMaps: true,
      plugins: ['react-native-worklets/plugin'],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../generated/vite',
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: mode !== 'production', 'process.env.JEST_WORKER_ID': 'undefined' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes: { '.js': 'jsx' } } },
  build: {
    outDir: `../generated/web-${mode}`,
    emptyOutDir: true,
    minify: mode === 'production',
    // One file, as on a phone.
    chunkSizeWarningLimit: 8000,
    // The libraries' "use client" lines mean nothing in a page without a server.
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, checks: { moduleLevelDirective: false } },
  },
  server: { host: '127.0.0.1' },
}));
