import { versionOfRelease } from '../dev/server/hosted';
import { hasRecords, NEEDS_RECORDS } from '../dev/testing/records';
import { dateOf, midnightOf } from '../src/transit/clock';
import { dayOfVersion } from '../src/transit/dataset/version';
import { expect, test } from './support/test';

const STALE = 'These times may be out of date';
const LOST = 'The downloaded timetable is damaged or missing';

test(`${NEEDS_RECORDS} times unconfirmed for 60 days say so, until the host confirms them`, async ({
  app,
  server,
}) => {
  test.skip(!hasRecords, 'Needs ../shared/records.');
  const today = dateOf(midnightOf(dayOfVersion(versionOfRelease(0)) + 60));
  await app.open({ now: `${today}T07:00` });
  await app.findRoute('Bogor', 'Tebet');
  await app.tap('Check for updates');
  await expect(app.text('No newer timetable is published yet.')).toBeVisible();
  await expect(app.text(STALE)).toBeVisible();

  server.set({ confirmedOn: today });
  await app.tap('Check for updates');
  await expect(app.text('You have the latest timetable.')).toBeVisible();
  await expect(app.text(STALE)).toHaveCount(0);
});

test('a day past the list of holidays says so', async ({ app }) => {
  await app.open({ now: '2071-03-03T07:00', online: false });
  await app.findRoute('Bogor', 'Tebet');
  await expect(app.text('Most holidays of 2071 are not listed yet.')).toBeVisible();
  await app.tap('Check for updates');
  await expect(app.text('You are offline.')).toBeVisible();
});

test('times that stand in for a lost download say so, until it is fetched again', async ({
  app,
  page,
  server,
}) => {
  server.set({ datasetRelease: 1 });
  await app.open();
  await expect(app.text('Timetable updated')).toBeVisible();
  await app.tab('Map');
  await expect(app.text('Offline Cached')).toBeVisible();
  await app.set({ online: false });
  await page.evaluate(() => caches.delete('sambung'));
  await app.restart();
  await app.findRoute('Bogor', 'Tebet');
  await expect(app.button('Check for updates')).toBeVisible();
  await expect(app.text(LOST).first()).toBeVisible();
  await app.set({ online: true });
  await expect(app.text(LOST)).toHaveCount(0);
});
