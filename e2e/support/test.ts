import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };

/** Every test fails on an error in the console, and on a request that leaves this machine. */
export const test = base.extend({
  app: async ({ page }, provide) => {
    const faults = [];
    page.on('console', message => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'request',
      request => /^(http:\/\/127\.0\.0\.1:|blob:|data:)/.test(request.url()) || faults.push(request.url()),
    );
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});
