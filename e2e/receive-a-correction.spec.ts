import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { hasRecords, NEEDS_RECORDS } from '../dev/testing/records';
import { fromServiceTime, toServiceTime } from '../src/transit/clock';
import { expect, test } from './support/test';

const STILL_CLOCK = `--import=data:text/javascript,Date.now=()=>${Date.parse('2027-01-04')}`;

/** Runs one of the pipeline's commands, and returns the version that it published. */
async function publishWith(script, ...options) {
  const { stdout } = await promisify(execFile)('npm', ['run', '-s', script, '--', ...options], {
    env: { ...process.env, NODE_OPTIONS: STILL_CLOCK },
  });
  return /Dataset (\S+) is new/.exec(stdout)[1];
}

async function updateTo(app, version) {
  await app.tap('Settings');
  await app.tap('Check for updates');
  await expect(app.text(`Timetable updated to version ${version}`)).toBeVisible();
  await app.tap('Back');
}

test(`${NEEDS_RECORDS} a time corrected in a spreadsheet is published, and reaches the running app`, async ({
  app,
  server,
}) => {
  test.skip(!hasRecords, 'Needs ../shared/records.');
  test.slow();
  const folder = test.info().outputPath('published');
  const rehearsed = await publishWith('data:rehearse', '--out', folder);
  server.set({ folder });
  await app.open({ stored: { settings: { theme: 'system', autoUpdate: false, enabledModes: ['KRL'] } } });
  await updateTo(app, rehearsed);
  await app.findRoute('Bogor', 'Tebet');
  const summary = app.role('group', /^Leave at/);
  const [time] = /\d\d:\d\d/.exec(await summary.getAttribute('aria-label'));
  await app.tap('Back');

  const later = toServiceTime(fromServiceTime(time) + 1);
  const gtfs = join(folder, 'gtfs');
  const file = join(gtfs, 'stop_times.txt');
  const corrected = readFileSync(file, 'utf8').replaceAll(
    `${time}:00,${time}:00,krl-boo,1,`,
    `${later}:00,${later.slice(1)}:00,krl-boo,1,`,
  );
  writeFileSync(file, `\uFEFF${corrected.replaceAll(',', ';').replaceAll('\n', '\r\n')}`);

  await updateTo(app, await publishWith('data:publish', '--gtfs', gtfs, '--out', folder));
  await app.tap('Find route');
  await expect(summary).toHaveAccessibleName(new RegExp(`^Leave at ${later} `));
});
