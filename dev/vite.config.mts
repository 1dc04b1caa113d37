import { transformAsync } from '@babel/core';
import { require as requireTypeScript } from 'tsx/cjs/api';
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

/** Runs the stand-in server for as long as Vite's own, and tells the page its address. */
function standInServer(): Plugin {
  let address: string;
  return {
    name: 'stand-in-server',
    apply: 'serve',
    async configureServer({ httpServer }) {
      const { startServer }: typeof import('./server') = requireTypeScript('./server', import.meta.url);
      const server = await startServer();
      address = server.address;
      httpServer?.once('close', server.close);
    },
    transformIndexHtml: () => [{ tag: 'script', children: `window.standInAddress = '${address}';` }],
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../generated/vite',
  plugins: [worklets, standInServer()],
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
