import { test as base, expect } from '@playwright/test';
import { startServer } from '../../dev/server';
import { App } from './app';

export { expect };

export const test = base.extend({
  /** This test's own stand-in server. `server.set({ folder })` serves a published folder. */
  server: async ({ context }, provide) => {
    const server = await startServer();
    await context.addInitScript(address => (window.standInAddress = address), server.address);
    await provide(server);
    server.close();
  },

  /**
   * Chromium logs an error for each failed request. A test that provokes one pushes a pattern here for
   * "<file name>: <Chromium's reason>", and then fails unless it happens.
   */
  expectedFailures: async ({}, provide) => provide([]),

  /** Every test fails on any other error in the console, and on a request to any host but the stand-in. */
  app: async ({ page, baseURL, server, expectedFailures }, provide) => {
    const faults = [];
    const failures = [];
    page.on('console', message => {
      if (message.type() !== 'error') return;
      const [, name] = message.location().url.split(`${server.address}/`);
      if (name) failures.push(message.text().replace('Failed to load resource', name));
      else faults.push(message.text());
    });
    page.on('pageerror', error => faults.push(error.stack));
    const allowed = [`${baseURL}/`, `${server.address}/`, 'blob:', 'data:'];
    page.on(
      'request',
      request => allowed.some(start => request.url().startsWith(start)) || faults.push(request.url()),
    );

    await provide(new App(page));

    const unexpected = failures.filter(failure => !expectedFailures.some(pattern => pattern.test(failure)));
    expect([...faults, ...unexpected]).toEqual([]);
    for (const pattern of expectedFailures) expect(failures).toContainEqual(expect.stringMatching(pattern));
  },
});
