import { readFileSync } from 'node:fs';
import { hasRecords } from '../dev/testing/records';
import { BUNDLED_DATASET, RECORDS } from '../pipeline/paths';
import { directions } from '../pipeline/plan/directions';
import { createWording } from '../src/i18n/wording';
import { fromStamp } from '../src/transit/clock';
import { openDataset } from '../src/transit/dataset/open';
import { MODES } from '../src/transit/model';
import { onRecordedFeed } from './support/recorded';
import { expect, test } from './support/test';

async function search(app, originId, destinationId, now, enabledModes = MODES) {
  const settings = { theme: 'system', autoUpdate: true, enabledModes };
  await app.open({ now, online: false, stored: { plan: { originId, destinationId }, settings } });
  await app.tap('Find route');
}
const leaves = (app, time) => expect(app.role('group', new RegExp(`^Leave at ${time}`))).toBeVisible();

test('a walk alone has steps, but no timetable and no other trips', async ({ app }) => {
  await search(app, 'krl-sud', 'mrt-dka', '2027-01-12T12:00');
  await expect(app.text('Go through the Kendal tunnel')).toBeVisible();
  await expect(app.button(/Earlier|Later|Last trip/)).toHaveCount(0);
  await expect(app.text('weekday timetable')).toHaveCount(0);
});

test('says when a trip has left, and searches again from now', async ({ app }) => {
  await search(app, 'krl-boo', 'krl-mri', '2027-01-12T07:00');
  await leaves(app, '≈?07:');
  await app.set({ now: '2027-01-12T09:00' });
  await expect(app.text('This trip has already left.')).toBeVisible();
  await app.tap('Search from now');
  await leaves(app, '≈?09:');
  await expect(app.text('This trip has already left.')).toHaveCount(0);
});

onRecordedFeed(() => {
  test('Bogor to Blok M at Peak AM, offline', async ({ app }) => {
    await app.open({ online: false });
    await app.tap(/^Depart:/);
    await app.role('radio', /Peak AM/).tap();
    await app.tap('Depart today at 07:00');
    await app.findRoute('Bogor', 'Blok M');
    await expect(app.text('07:06 – 08:45')).toBeVisible();
    await expect(app.role('heading', /Change|Walk/)).toHaveText([
      'Change at Manggarai',
      'Walk to MRT Dukuh Atas',
    ]);
    await expect(app.text(/to spare/)).toHaveText(['6 min to spare', 'Tight: 0 min to spare']);
    await expect(app.text('If you miss that train, you arrive at 08:50.')).toBeVisible();
    await expect(app.text('Times are scheduled, not live')).toBeVisible();
    await app.tap('16 stops · 1 h 4 min');
    await expect(app.button(/^07:\d\d Citayam/)).toBeVisible();
  });

  test('steps to later, earlier and last trips', async ({ app }) => {
    await search(app, 'krl-boo', 'krl-jakk', '2027-01-12T12:00');
    const first = await app.text(/\d – \d/).textContent();
    await app.tap('Later');
    await expect(app.text(first)).toHaveCount(0);
    await app.tap('Earlier');
    await expect(app.text(first)).toBeVisible();
    await app.tap('Last trip today');
    await leaves(app, '23:13');
    await expect(app.text('This is the last trip of the day.')).toBeVisible();
    await app.tap('Later');
    await leaves(app, '04:00 \\(\\+1 day');
  });

  test('switches with one tap to a later start that arrives at the same time', async ({ app }) => {
    await search(app, 'krl-dpb', 'lrt-ck2', '2027-01-16T04:07');
    const arrive = (await app.text(/later and still arrive at/).textContent()).slice(-6, -1);
    const depart = (await app.button(/^Leave at/).textContent()).slice(-5);
    await app.tap(/^Leave at/);
    await leaves(app, `${depart} and arrive at ${arrive}`);
    await expect(app.text(/later and still arrive at|^\d h \d+ min to spare/)).toHaveCount(0);
  });

  const lines = hasRecords
    ? readFileSync(`${RECORDS}/../tools/hard-trips.jsonl`, 'utf8').trim().split('\n')
    : [];
  for (const { from, to, at, modes = MODES, why } of lines.map(line => JSON.parse(line))) {
    test(`shows what the command line prints: ${why}`, async ({ app, page }) => {
      const wording = createWording('en', openDataset(JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8'))));
      const [, ...options] = directions(
        wording,
        { originId: from, destinationId: to, modes },
        fromStamp(at),
      ).split('\n\n');
      await search(app, from, to, at, modes);
      for (const [i, option] of options.entries()) {
        if (i > 0) await page.getByRole('radio').nth(i).tap();
        const phrases = option.split(/\n| · |\. /).map(phrase => phrase.replace(/^[ =]+|\.$/g, ''));
        const missing = async () => {
          const screen = await page.locator('body').ariaSnapshot();
          return phrases.filter(phrase => !screen.includes(phrase));
        };
        await expect.poll(missing).toEqual([]);
      }
    });
  }
});
