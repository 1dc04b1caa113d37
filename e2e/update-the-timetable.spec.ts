import { versionOfRelease } from '../dev/server/hosted';
import { shortVersion } from '../src/transit/dataset/version';
import { downloadedFiles } from './support/network';
import { expect, test } from './support/test';

const [BUNDLED, NEWER] = [0, 1].map(release => shortVersion(versionOfRelease(release)));
const FAILED = `Update failed, using version ${BUNDLED}.`;
const manualOnly = { settings: { theme: 'system', autoUpdate: false, enabledModes: ['KRL', 'MRT', 'LRT'] } };

/** Waits for the map, so that later requests are the check's own. */
async function openSettings(app) {
  await app.open({ stored: manualOnly });
  await app.tap('Settings');
  await expect(app.button('Re-download')).toBeVisible();
}

async function expectInUse(app, version) {
  await expect(app.text(/^Works offline/)).toHaveText(new RegExp(` ${version}\\)?$`));
}

test('acceptance 10: a corrupt file shows the error and leaves the old version active', async ({
  app,
  server,
}) => {
  server.set({ datasetRelease: 1, dataset: 'corrupt' });
  await openSettings(app);
  await app.tap('Check for updates');
  await expect(app.text(FAILED)).toBeVisible();
  await expect(app.text('Not checked yet')).toBeVisible();
  await app.restart();
  await expectInUse(app, BUNDLED);
  await app.findRoute('Bogor', 'Tebet');
  await expect(app.button(/, Get off at Tebet/)).toBeVisible();
});

test('a newer dataset reaches the open screens, and is there after a restart offline', async ({
  app,
  server,
}) => {
  await openSettings(app);
  await app.tap('Check for updates');
  await expect(app.text('You have the latest timetable.')).toBeVisible();
  await expect(app.text('Last checked Tue 12 Jan 2027, 06:30 WIB')).toBeVisible();
  expect(server.requests.join()).not.toContain('dataset');

  server.set({ datasetRelease: 1 });
  await app.tap('Check for updates');
  await expect(app.text(`Timetable updated to version ${NEWER}`)).toBeVisible();
  await app.tap('Back');
  await expectInUse(app, NEWER);
  await app.set({ online: false });
  await app.restart();
  await expectInUse(app, NEWER);
});

test('the background task updates after a week, unless auto-update is off', async ({ app, server }) => {
  server.set({ datasetRelease: 1 });
  await app.open({ stored: { dataset: { lastCheckedAt: '2027-01-11T00:00:00.000Z' } } });
  await app.tap('Settings');
  await app.role('switch', 'Auto-update weekly').tap();
  await expect(app.role('switch', 'Auto-update weekly')).not.toBeChecked();
  await app.set({ now: '2027-01-19T06:30', wakings: 1 });
  await app.role('switch', 'Auto-update weekly').tap();
  expect(server.requests.join()).not.toContain('dataset');
  await app.tap('Back');
  await app.set({ wakings: 2 });
  await expectInUse(app, NEWER);
});

for (const [title, faults, failure] of [
  ['a Wi-Fi login page in place of the manifest', { manifest: 'login' }],
  ['an oversized manifest', { manifest: 'huge' }],
  ['a 500', { manifest: 'error' }, /^manifest.json: .* 500/],
  ['a 404', { dataset: 'notFound' }, /^dataset-.* 404/],
]) {
  test(`${title} fails the update`, async ({ app, server, expectedFailures }) => {
    if (failure) expectedFailures.push(failure);
    await openSettings(app);
    server.set({ datasetRelease: 1, ...faults });
    await app.tap('Check for updates');
    await expect(app.text(FAILED)).toBeVisible();
  });
}

test('a download that is cut off is given up after 20 s, and leaves no part behind', async ({
  app,
  page,
  server,
  expectedFailures,
}) => {
  const stored = async () => (await downloadedFiles(page)).join();
  expectedFailures.push(/^dataset-.*ERR_CONTENT_LENGTH_MISMATCH/);
  server.set({ datasetRelease: 1, dataset: 'cut' });
  await page.clock.install();
  await openSettings(app);
  await app.tap('Check for updates');
  await expect.poll(stored).toContain('dataset');
  await expect(app.button('Checking…')).toBeDisabled();
  await page.clock.fastForward(20_000);
  await expect(app.text(FAILED)).toBeVisible();
  expect(await stored()).not.toContain('dataset');
});

test('a newer format asks for an app update', async ({ app, server }) => {
  server.set({ datasetRelease: 1, newerFormat: true });
  await app.open();
  await expect(app.text('Update the Sambung app to get the newest timetable.')).toBeVisible();
  await expectInUse(app, BUNDLED);
});

test('a host that hangs does not hold up the first screen', async ({ app, server }) => {
  server.set({ manifest: 'hang' });
  await app.open();
  await expectInUse(app, BUNDLED);
  await app.tap('Settings');
  await expect(app.button('Checking…')).toBeDisabled();
});

test('offline, a check says so and asks for nothing', async ({ app, server }) => {
  await app.open({ online: false });
  await app.tap('Settings');
  await expect(app.text(FAILED)).toBeHidden();
  await app.tap('Check for updates');
  await expect(app.text(`${FAILED} You are offline.`)).toBeVisible();
  expect(server.requests).toEqual([]);
  await app.role('switch', 'Auto-update weekly').tap();
  await app.set({ online: true });
  await expect(app.text('You are offline.')).toHaveCount(0);
});

test('a host that trickles is given up after 20 s', async ({ app, page, server }) => {
  await page.clock.install();
  await openSettings(app);
  server.set({ datasetRelease: 1, dataset: 'trickle' });
  await app.tap('Check for updates');
  await expect.poll(() => server.requests.join()).toContain('dataset');
  await page.clock.fastForward(10_000);
  await page.waitForTimeout(1500); // Another byte arrives.
  await page.clock.fastForward(10_000);
  await expect(app.text(FAILED)).toBeVisible();
});

test('the controls stay put through a check, and its outcome goes when it may no longer hold', async ({
  app,
  server,
}) => {
  const places = () =>
    Promise.all(
      [app.button(/^Check/), app.role('switch', 'Auto-update weekly')].map(control => control.boundingBox()),
    );
  await openSettings(app);
  await app.button('Check for updates').tap({ trial: true });
  const before = await places();
  await app.tap('Check for updates');
  await expect(app.text('You have the latest timetable.')).toBeVisible();
  expect(await places()).toEqual(before);

  server.set({ manifest: 'hang' });
  await app.tap('Check for updates');
  await expect(app.button('Checking…')).toBeDisabled();
  expect(await places()).toEqual(before);
  await app.set({ now: '2027-01-12T06:40' });
  await expect(app.text('You have the latest timetable.')).toBeHidden();
});

test('a build with no addresses says so, sends nothing and keeps feedback queued', async ({
  app,
  server,
}) => {
  await app.open({ addresses: false });
  await app.tab('Map');
  await expect(app.text('This build has no address to download the map from.')).toBeVisible();
  await app.tap('Settings');
  await expect(app.text('This build has no address for updates')).toBeVisible();
  await app.tap('Send feedback');
  await expect(app.text('This build has no address for feedback.')).toBeVisible();
  await app.role('textbox', 'Message').fill('The lift at Cawang is out.');
  await app.tap('Send');
  await expect(app.button(/^Send feedback/)).toContainText('Queued: 1');
  expect(server.requests).toEqual([]);
});
