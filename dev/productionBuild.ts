import { join } from 'node:path';

/** Builds the browser entry as a release is built, and serves it on loopback. */
export async function serveProductionBuild() {
  const { build, preview } = await import('vite');
  const config = {
    configFile: join(__dirname, 'vite.config.mts'),
    mode: 'production',
    logLevel: 'warn',
  } as const;
  await build(config);
  const server = await preview({ ...config, preview: { port: 0 } });
  return { url: server.resolvedUrls?.local[0], close: () => server.close() };
}
