import { bookmark } from './support/bookmarks';
import { search, shows, stamp } from './support/journeys';
import { onRecordedFeed } from './support/recorded';
import { expect, test } from './support/test';

const tile = (app, times) => app.role('radiogroup', 'Departures').getByRole('radio', { name: times });
const row = (app, times) => app.role('radiogroup', 'All departures').getByRole('radio', { name: times });

async function arriveBy0830(app, now) {
  await app.open({
    now: stamp('08:30'),
    stored: { plan: { originId: 'krl-bjd', destinationId: 'krl-sud' } },
  });
  await app.tap(/^Depart:/);
  await app.tap('Minute forward by one');
  await app.role('radio', 'Arrive by').tap();
  await app.tap('Minute back by one');
  await app.set({ now: stamp(now) });
  await app.tap('Arrive today by 08:30');
  await expect(app.button('Arrive by: Today, 08:30 WIB')).toBeVisible();
}

test('a saved route’s modes are for that search, and the rider’s own are back after a restart', async ({
  app,
}) => {
  await app.open({
    stored: { bookmarks: { bookmarks: [bookmark('Campus', { destinationId: 'krl-ui', modes: ['KRL'] })] } },
  });
  await app.tap(/^Campus/);
  await app.tap('Back');
  await expect(app.role('checkbox', 'MRT')).not.toBeChecked();
  await app.restart();
  await expect(app.role('checkbox', 'MRT')).toBeChecked();
});

onRecordedFeed(() => {
  test('arriving by 08:30 opens on the 07:21, with the tight 07:29 beside it', async ({ app }) => {
    await arriveBy0830(app, '06:30');
    await app.tap('Find route');
    await shows(app, '07:21');
    await expect(tile(app, /^07:29 .*tight at Manggarai/)).toBeInViewport();
    await tile(app, '07:29 –').tap();
    await shows(app, '07:29');
  });

  test('says when that can no longer be made, and shows the earliest arrival', async ({ app }) => {
    await arriveBy0830(app, '06:30');
    // The result that was drawn ahead is neither kept nor shown once its train has left.
    await app.page.locator('[aria-label^="Leave at 07:21"]').waitFor({ state: 'attached' });
    expect(await app.storage()).not.toHaveProperty(['sambung.journeys']);
    await app.set({ now: stamp('07:44') });
    await app.tap('Find route');
    await expect(app.text('You can no longer arrive by 08:30. This is the earliest arrival.')).toBeVisible();
    await shows(app, '07:45');
  });

  test('the strip loses no train, and leads back the way it came', async ({ app }) => {
    await search(app, 'krl-bks', 'krl-jakk', '07:04');
    await tile(app, '07:14 – 08:16').tap();
    await shows(app, '07:14', '08:16');
    await tile(app, '07:05 – 08:18').tap();
    await shows(app, '07:05', '08:18');
  });

  test('the sheet has the whole day, names the last journey, and runs on into the morning', async ({
    app,
  }) => {
    await search(app, 'krl-boo', 'krl-jakk', '12:00');
    await app.tap('All departures');
    await expect(row(app, /^12:11/)).toBeInViewport();
    await app.tap('First');
    await expect(row(app, /^04:00 .*Has left/)).toBeInViewport();
    await app.page.getByRole('dialog').getByRole('button', { name: 'Last 23:13' }).tap();
    await expect(app.text('Wed 13 Jan · weekday timetable')).toBeInViewport();
    await row(app, /^23:13 .*Last/).tap();
    await expect(app.text('This is the last journey of the day.')).toBeVisible();
    await tile(app, /^04:00 .*Tomorrow/).tap();
    await shows(app, '04:00');
    await expect(app.text('+1 day')).toHaveCount(1);
    await expect(app.text('has gone')).toHaveCount(0);
  });

  test('the sheet gives a fare only where it differs', async ({ app }) => {
    await search(app, 'lrt-har', 'lrt-dka', '08:50');
    await app.tap('All departures');
    await expect(row(app, /^08:5/).last()).not.toContainText('Rp');
    await expect(row(app, /^09:/).first()).toContainText('Rp10,000');
  });

  test('switches with one tap to a later start that arrives at the same time', async ({ app }) => {
    await search(app, 'krl-boo', 'krl-nmo', '07:00');
    await app.tap(/^Leave at 08:05 and still arrive at/);
    await shows(app, '08:05');
    await expect(app.text('still arrive at')).toHaveCount(0);
  });

  test('a tight change is one tap from more time, which the result then says', async ({ app }) => {
    await search(app, 'krl-boo', 'mrt-blm', '07:00');
    await shows(app, '07:06', '08:45');
    await app.tap(/Allow more time/);
    await app.role('radio', '+3 min').tap();
    await shows(app, '07:06', '08:50');
    await expect(app.text('Walk 10 min')).toBeVisible();
    await app.restart();
    await app.tap('Find route');
    await app.tap('With 3 min more at each change and walk.');
    await app.role('radio', 'Normal').tap();
    await shows(app, '07:06', '08:45');
  });

  test('after the night’s last journey, a station nearby is offered while there is time to reach it', async ({
    app,
  }) => {
    await search(app, 'mrt-ist', 'krl-srp', '2027-01-16T23:40');
    const palmerah = app.button(/^Palmerah 00:02 → 00:32 2\.0 km in a straight line/);
    await expect(app.text('The last journey, at 23:04, has gone.')).toBeVisible();
    await expect(palmerah).toBeVisible();
    await app.set({ now: '2027-01-16T23:55' });
    await expect(palmerah).toHaveCount(0);
    await app.set({ now: '2027-01-17T04:00' });
    await expect(app.text(/has gone|\+1 day|Tomorrow/)).toHaveCount(0);
    await app.set({ now: '2027-01-16T23:41' });
    await palmerah.tap();
    await expect(app.role('heading', 'Palmerah → Serpong')).toBeVisible();
    await shows(app, '00:02', '00:32');
  });

  test('Plan shows the three saved routes last used, each with its next departure and the way back', async ({
    app,
  }) => {
    const bookmarks = ['krl-dp', 'krl-teb', 'mrt-blm', 'krl-jakk'].map((destinationId, i) =>
      bookmark(`Route ${i}`, {
        originId: 'krl-bjd',
        destinationId,
        lastUsedAt: `2027-01-0${[2, 1, 4, 3][i]}T00:00:00.000Z`,
      }),
    );
    await app.open({ now: stamp('06:56'), stored: { bookmarks: { bookmarks } } });
    const routes = app.button(/^Route \d/);
    await expect(routes).toHaveText([/^Route 2.*07:00in 4 min/, /^Route 3/, /^Route 0/]);
    await app.set({ now: stamp('07:01') });
    await app.tap(/^Route 2.*07:05 in 4 min/);
    await shows(app, '07:05');
    await app.tap('Back');
    await app.tap('The way back: Depok → Bojonggede');
    await expect(app.role('heading', 'Depok → Bojonggede')).toBeVisible();
    await app.tap('Back');
    await expect(routes.first()).toHaveText(/^Route 0/);
  });
});
