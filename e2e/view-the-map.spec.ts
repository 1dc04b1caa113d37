import { versionOfRelease } from '../dev/server/hosted';
import { mapFileName } from '../src/transit/dataset/manifest';
import { downloadedFiles } from './support/network';
import { expect, test } from './support/test';
import { gesture } from './support/touch';

const badge = app => app.text('Offline Cached');
const picture = app => app.page.locator('img[alt^="Map of the KRL"]');
const mapRequests = server => server.requests.filter(name => name.startsWith('map'));

/** Gives the map's box at 1×, and how to read the zoom against it. */
async function openMap(app) {
  await app.open();
  await app.tab('Map');
  await expect(picture(app)).toBeVisible();
  const box = () => picture(app).boundingBox();
  const whole = await box();
  const expectZoom = zoom => expect.poll(async () => (await box()).width / whole.width).toBeCloseTo(zoom, 3);
  return { box, whole, expectZoom };
}

/** Skips the waits between retries, until something shows. */
const skipWaitsUntil = locator =>
  expect(async () => {
    await locator.page().clock.fastForward(2000);
    await expect(locator).toBeVisible({ timeout: 400 });
  }).toPass({ intervals: [100] });

test('acceptance 11: the map downloads, shows "Offline Cached" and opens in airplane mode', async ({
  app,
  server,
}) => {
  server.set({ map: 'slow' });
  await app.open({ stored: { map: { cleared: true } } });
  await app.tab('Map');
  await expect(app.role('progressbar', 'Downloading the map')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
  await expect(badge(app)).toBeHidden();
  await expect(badge(app)).toBeVisible();

  await app.set({ online: false });
  await app.restart();
  await app.tab('Map');
  await expect(badge(app)).toBeVisible();
  await expect.poll(() => picture(app).evaluate(image => image.naturalWidth)).toBeGreaterThan(2000);
  expect(mapRequests(server)).toHaveLength(1);
});

test('offline and uncached there is a placeholder, until the network returns', async ({ app, server }) => {
  await app.open({ online: false });
  await app.tab('Map');
  await expect(app.text('You are offline.')).toBeVisible();
  await app.tap('Retry');
  await expect(app.text('Still no connection')).toBeVisible();
  expect(server.requests).toEqual([]);
  await app.set({ online: true });
  await expect(badge(app)).toBeVisible();
});

test('a Wi-Fi login page is not taken for the map, in a try and three retries', async ({
  app,
  page,
  server,
}) => {
  server.set({ map: 'login' });
  await page.clock.install();
  await app.open();
  await app.tab('Map');
  await skipWaitsUntil(app.text('The map did not download.'));
  expect(mapRequests(server)).toHaveLength(4);
  expect(await downloadedFiles(page)).toEqual([]);

  server.set({ map: 'none' });
  await app.tap('Retry');
  await expect(badge(app)).toBeVisible();
});

test('the badge goes when the file does', async ({ app, page }) => {
  await openMap(app);
  await app.set({ online: false });
  await app.tab('Plan');
  await page.evaluate(() => caches.delete('sambung'));
  await app.tab('Map');
  await expect(app.button('Retry')).toBeVisible();
  await expect(badge(app)).toBeHidden();
});

test('Settings shows the map’s size, downloads it again and clears it', async ({ app, page, server }) => {
  await openMap(app);
  await app.tap('Settings');
  await expect(app.text(/^\d{3,} KB on this phone$/)).toBeVisible();
  server.set({ mapRelease: 1 });
  await app.tap('Re-download');
  await expect(app.text('Map downloaded')).toBeVisible();
  expect(await downloadedFiles(page)).toEqual([expect.stringContaining(mapFileName(versionOfRelease(1)))]);

  await app.tap('Clear map');
  await app.tap('Clear');
  await expect(app.text('Map cleared')).toBeVisible();
  expect(await downloadedFiles(page)).toEqual([]);
  await app.tap('Back');
  await app.tap('Download map');
  await expect(badge(app)).toBeVisible();
});

test('Clear map asks first and works on a full disk, and a download asked for offline starts later', async ({
  app,
  page,
}) => {
  await openMap(app);
  await app.tap('Settings');
  await app.set({ online: false, diskFull: true });
  await app.tap('Clear map');
  await app.tap('Cancel');
  expect(await downloadedFiles(page)).toHaveLength(1);
  await app.tap('Clear map');
  await app.tap('Clear');
  await expect(app.text('Not downloaded')).toBeVisible();
  expect(await downloadedFiles(page)).toEqual([]);

  await app.tap('Download map');
  await expect(app.text('You are offline.')).toBeVisible();
  await app.set({ online: true, diskFull: false });
  await expect(app.button('Re-download')).toBeEnabled();
  await expect(app.text('You are offline.')).toBeHidden();
});

test('a failed re-download is told once, and the stored map stays', async ({ app, page, server }) => {
  await page.clock.install();
  await openMap(app);
  await app.tap('Settings');
  server.set({ map: 'corrupt' });
  await app.tap('Re-download');
  await skipWaitsUntil(app.text('The map did not download.'));
  await page.clock.fastForward(60_000);
  await expect(app.text('The map did not download.')).toBeHidden();
  await app.tap('Back');
  await expect(badge(app)).toBeVisible();
});

test('a host that hangs is "on its way" for 20 s, and then there is a button', async ({
  app,
  page,
  server,
}) => {
  server.set({ map: 'hang' });
  await page.clock.install();
  await app.open({ stored: { map: { cleared: true } } });
  await app.tab('Map');
  await expect(app.text('The map is on its way')).toBeVisible();
  await expect.poll(() => mapRequests(server)).toHaveLength(1);
  await page.clock.fastForward(20_000);
  await expect(app.text('The map has not come through yet.')).toBeVisible();
  await expect.poll(() => mapRequests(server)).toHaveLength(2);
  server.set({ map: 'none' });
  await app.tap('Retry');
  await expect(badge(app)).toBeVisible();
});

test('a pinch zooms around the fingers, from 1× to 6×', async ({ app, page }) => {
  const { box, whole, expectZoom } = await openMap(app);
  const [x, y] = [whole.x + whole.width / 3, whole.y + whole.height / 2];
  const pinch = (from, to) =>
    gesture(page, t => [-1, 1].map(side => ({ x, y: y + side * (from + t * (to - from)) })), {
      steps: 24,
      holdMs: 0,
    });

  await pinch(40, 140);
  const zoomed = await box();
  expect(zoomed.width / whole.width).toBeGreaterThan(2);
  expect((x - zoomed.x) / zoomed.width).toBeCloseTo(1 / 3, 2);

  await pinch(30, 200);
  await expectZoom(6);
  await expect(app.button('Zoom in')).toBeDisabled();
  await pinch(200, 40);
  await pinch(200, 40);
  await expectZoom(1);
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
});

test('the buttons and a double tap zoom, and a pan stops at the map’s edge', async ({ app, page }) => {
  const { box, whole, expectZoom } = await openMap(app);
  const y = whole.y + whole.height / 2;
  await expect(app.button('Zoom out')).toBeDisabled();
  await app.tap('Zoom in');
  await expectZoom(2);

  await gesture(page, t => [{ x: 20 + 320 * t, y }]);
  await expect.poll(async () => (await box()).x).toBeCloseTo(0, 0);
  await app.tap('Zoom out');
  await expectZoom(1);
  expect((await box()).x).toBeCloseTo(whole.x, 0);

  for (const zoom of [3, 6, 1]) {
    await page.mouse.dblclick(120, y);
    await expectZoom(zoom);
  }
});
