import { readFileSync } from 'node:fs';
import { hasRecords } from '../dev/testing/records';
import { BUNDLED_DATASET, RECORDS } from '../pipeline/paths';
import { directions } from '../pipeline/plan/directions';
import { createWording } from '../src/i18n/wording';
import { fromStamp } from '../src/transit/clock';
import { openDataset } from '../src/transit/dataset/open';
import { MODES } from '../src/transit/model';
import { search, shows } from './support/journeys';
import { onRecordedFeed } from './support/recorded';
import { expect, test } from './support/test';

test('a walk alone has steps, but no timetable, fare or other departures', async ({ app }) => {
  await search(app, 'krl-sud', 'mrt-dka', '12:00');
  await expect(app.text('Take the Kendal tunnel')).toBeVisible();
  await expect(app.text(/All departures|weekday timetable|Rp/)).toHaveCount(0);
});

test('the fare folds out into each operator’s, with how to pay', async ({ app }) => {
  await search(app, 'krl-boo', 'mrt-blm', '07:00');
  await app.tap('Fare: Rp13,000');
  await expect(app.text(/^Rp\d,000$/)).toHaveText(['Rp6,000', 'Rp7,000']);
  await expect(app.text(/Tariff of (Jul|Sep) 2026/)).toHaveCount(2);
  await expect(app.text('No cash, and you need a balance of Rp5,000.')).toBeVisible();
});

test('a journey to a place ends with its exit, also after a restart', async ({ app }) => {
  await app.open();
  await app.findRoute('Harjamukti', 'Mega Kuningan');
  await expect(app.text('Exit C for Mega Kuningan')).toBeVisible();
  await app.restart();
  await app.tap(/^Board at Harjamukti/);
  await expect(app.text('Exit C for Mega Kuningan')).toBeVisible();
});

test('a station opens its board on that train’s line and direction', async ({ app }) => {
  await search(app, 'krl-dp', 'krl-sud', '07:00');
  await app.tap(/Board at Manggarai/);
  await expect(app.role('radio', /Cikarang Loop/)).toBeChecked();
  await expect(app.role('radio', /Tanah Abang/)).toBeChecked();
});

test('Share hands the journey to the phone as plain lines', async ({ app }) => {
  await search(app, 'krl-boo', 'krl-teb', '07:00');
  await app.set({ now: '2027-01-12T07:30' });
  await app.tap('Share');
  await expect
    .poll(app.effects)
    .toEqual([
      expect.stringMatching(/^share: Bogor → Tebet\n≈?07:.*Tue 12 Jan.*\n.*KRL Bogor Line.*\n.*not live$/),
    ]);
});

onRecordedFeed(() => {
  test('Bojonggede to Blok M is one timeline of about a screen, read in order', async ({ app, page }) => {
    await search(app, 'krl-bjd', 'mrt-blm', '06:56');
    await shows(app, '07:00', '08:20');
    const end = await app.button('08:20, Get off at Blok M').boundingBox();
    expect(end.y + end.height).toBeLessThan(800);
    const inOrder = [
      'Leaves in 4 min',
      '07:00, Board at Bojonggede',
      'Towards Jakarta Kota',
      '07:48, Get off at Manggarai',
      'Walk 5 min 3 min to spare',
      '07:56, Board at Manggarai, Usually track 1–2',
      'Towards Tanah Abang',
      '08:00, Get off at Sudirman',
      'Walk 7 min Tight',
      'If you miss the 08:07, take the 08:12 and arrive at 08:25.',
      '08:07, Board at MRT Dukuh Atas',
      'Scheduled, not live.',
      'All departures',
    ];
    expect(await page.locator('body').ariaSnapshot()).toMatch(new RegExp(inOrder.join('.*'), 's'));
    await app.tap(/14\sstops/);
    await expect(app.button(/^07:\d\d, Citayam/)).toBeVisible();
  });

  test('gives the distance between two close stations that the trains go a long way between', async ({
    app,
  }) => {
    await search(app, 'krl-mtr', 'krl-pok', '12:00');
    await expect(app.text('only 480 m apart in a straight line')).toBeVisible();
  });

  const lines = hasRecords
    ? readFileSync(`${RECORDS}/../tools/hard-trips.jsonl`, 'utf8').trim().split('\n')
    : [];
  for (const { from, to, at, modes = MODES, why } of lines.map(line => JSON.parse(line))) {
    test(`shows what the command line prints: ${why}`, async ({ app, page }) => {
      const dataset = openDataset(JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8')));
      const query = { originId: from, destinationId: to, modes, kind: 'depart', at: fromStamp(at), extra: 0 };
      const [, ...options] = directions(dataset, createWording('en', dataset), query).split('\n\n');
      await search(app, from, to, at, modes);
      if (options[0].includes('Rp')) await app.tap(/^Fare/);
      for (const [i, option] of options.entries()) {
        if (i > 0) await app.role('radio', new RegExp(`^${/\d\d:\d\d – \d\d:\d\d/.exec(option)}`)).tap();
        // The tag goes to the best journey of the day's list, which may be another.
        const phrases = option
          .replace(/^== .*/, '')
          .split(/\n| · |\. /)
          .map(phrase => phrase.replace(/^ +|\.$/g, '').replace(/^(\d\d:\d\d) (?=[A-Z])/, '$1, '));
        const missing = async () => {
          const screen = await page.locator('body').ariaSnapshot();
          return phrases.filter(phrase => !screen.includes(phrase));
        };
        await expect.poll(missing).toEqual([]);
      }
    });
  }
});
