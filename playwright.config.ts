import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './dev/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);
const vite = (command: string) =>
  `npx vite ${command} --config dev/vite.config.mts --mode development --logLevel warn`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    ...PHONE,
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  // A development build, so that React's warnings fail the tests.
  webServer: {
    command: `${vite('build')} && ${vite(`preview --port ${port} --strictPort`)}`,
    env: { NODE_ENV: 'development' },
    timeout: 180_000,
    port,
  },
});
