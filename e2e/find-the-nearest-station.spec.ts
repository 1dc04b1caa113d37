import { comeToForeground } from './support/network';
import { expect, test } from './support/test';

const BESIDE_TEBET = { lat: -6.227531, lon: 106.859173 };

async function runFinder(app, conditions) {
  await app.open({ permission: 'granted', ...conditions });
  await app.tap('Nearest station');
}

test('acceptance 7: denying the system prompt gives a message with a link to settings', async ({ app }) => {
  await runFinder(app, { permission: 'ask' });
  await expect(app.text('It stays on this phone')).toBeVisible();
  await expect(app.role('dialog', 'System prompt')).toHaveCount(0);
  await app.tap('Continue');
  await app.tap('Don’t allow');
  await expect(app.text('Location permission denied')).toBeVisible();
  await app.tap('Open settings');
  expect(await app.effects()).toContain('settings:denied');
});

test('acceptance 8: beside a station, that station is first and under 500 m away', async ({ app }) => {
  await runFinder(app, { permission: 'ask', position: BESIDE_TEBET });
  await app.tap('Continue');
  await app.tap('Allow');
  await expect(app.role('heading', /./)).toHaveText(['Nearest station', 'Tebet', 'Matraman', 'KRL Cawang']);
  await expect(app.text(/^[\d.]+ k?m$/)).toHaveText(['150 m', '1.7 km', '1.7 km']);
  await app.tap('View timetable: Tebet');
  await expect(app.button('Station: Tebet')).toBeVisible();
  await app.tap('Back');
  await app.tap('Use as origin: Tebet');
  await expect(app.button('From: Tebet')).toBeVisible();
});

test('leaves no coordinate anywhere, and the station found only in the kept journey', async ({
  app,
  page,
}) => {
  const traces = [];
  page.on('console', message => traces.push(message.text()));
  page.on('request', request => traces.push(request.url(), request.postData(), request.headers()));
  await runFinder(app, { position: BESIDE_TEBET, stored: { plan: { destinationId: 'krl-boo' } } });
  await app.tap('Use as origin: Tebet');
  await app.tap('Swap origin and destination');
  await app.tap('Find route');
  await expect(app.role('heading', 'Bogor → Tebet')).toBeVisible();
  const { 'sambung.journeys': kept, ...records } = await app.storage();
  const left = JSON.stringify([traces, records]);
  expect(left).toContain('krl-boo');
  expect(left).not.toMatch(/krl-teb|Tebet/);
  expect(left + kept).not.toMatch(/6\.22|106\.8/);
});

test('asks for nothing when the rider declines the rationale', async ({ app }) => {
  await runFinder(app, { permission: 'ask' });
  await app.tap('Not now');
  await expect(app.button('Find route')).toBeVisible();
  await expect(app.role('dialog', 'System prompt')).toHaveCount(0);
});

test('on iOS the rationale leads only to the system’s prompt', async ({ app, page }) => {
  await runFinder(app, { permission: 'ask', os: 'ios' });
  await expect(app.role('dialog', 'Use your location?').getByRole('button')).toHaveText(['Continue']);
  await page.keyboard.press('Escape');
  await page.touchscreen.tap(5, 300);
  await app.tap('Continue');
  await expect(app.role('dialog', 'System prompt')).toBeVisible();
});

for (const [failure, wrong, right] of [
  ['Location permission denied', { permission: 'denied' }, { permission: 'granted' }],
  ['Location is switched off', { location: 'off' }, { location: 'on' }],
]) {
  test(`"${failure}" goes when the rider comes back from putting it right`, async ({ app, page }) => {
    await runFinder(app, wrong);
    if (wrong.permission) await app.tap('Continue');
    await app.tap('Open settings');
    await comeToForeground(page);
    await expect(app.text(failure)).toBeVisible();
    await app.set(right);
    await comeToForeground(page);
    await expect(app.role('heading', 'Manggarai')).toBeVisible();
  });
}

test('says when location is off, and works once it is on', async ({ app }) => {
  await runFinder(app, { location: 'off' });
  await expect(app.text('Location is switched off')).toBeVisible();
  await app.set({ location: 'on' });
  await app.tap('Try again');
  await expect(app.role('heading', 'Manggarai')).toBeVisible();
});

test('gives up after 15 s without a fix', async ({ app, page }) => {
  await page.clock.install();
  await runFinder(app, { location: 'noFix', online: false });
  await expect(app.text('Finding where you are')).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(app.text('Could not get location')).toBeVisible();
});

test('warns a rider in Bandung that they are outside the network', async ({ app }) => {
  await runFinder(app, { position: { lat: -6.914, lon: 107.602 } });
  await expect(app.text('You are outside the network')).toBeVisible();
});
