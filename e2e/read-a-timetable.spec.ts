import { onRecordedFeed } from './support/recorded';
import { expect, test } from './support/test';

/** The rows on the screen from top to bottom. The list reuses its rows, so their order in the page differs. */
const rows = app =>
  app
    .role('group', /Towards/)
    .evaluateAll(nodes =>
      nodes
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(node => node.ariaLabel),
    );

async function openBoard(app, station, now) {
  await app.open({ now, online: false });
  await app.tab('Timetable');
  await app.tap('Choose a station');
  await app.pickStation(station);
  await expect(app.role('group', /Towards/).first()).toBeVisible();
}

test('acceptance 6: offline, a station at 08:00 lists departures from 08:00 in time order', async ({
  app,
}) => {
  await openBoard(app, 'Manggarai', '2027-01-12T07:00');
  await app.tap(/^Departures from/);
  await app.tap('Hour forward by one');
  await app.tap('Depart today at 08:00');
  await expect.poll(async () => (await rows(app)).length).toBeGreaterThan(5);
  const times = (await rows(app)).map(row => /\d\d:\d\d/.exec(row)[0]);
  expect(times[0]).toMatch(/^08:0/);
  expect(times).toEqual(times.toSorted());
});

test('filters by line', async ({ app }) => {
  await openBoard(app, 'Manggarai', '2027-01-12T08:00');
  await app.role('radio', 'Cikarang Loop').tap();
  await expect
    .poll(async () => [...new Set((await rows(app)).map(row => row.split(' · ')[1]))])
    .toEqual(['KRL Cikarang Loop Line']);
});

test('opens from a station in a result at that time, and Back returns to the result', async ({ app }) => {
  await app.open();
  await app.findRoute('Bogor', 'Manggarai');
  const [time] = /\d\d:\d\d/.exec(await app.button(/^Get off at Manggarai/).textContent());
  await app.tap(/^Get off at Manggarai/);
  await expect(app.button('Station: Manggarai')).toBeVisible();
  await expect(app.button(`Departures from Today, ${time} WIB`)).toBeVisible();
  await app.tap('Back');
  await expect(app.role('heading', 'Bogor → Manggarai')).toBeVisible();
});

onRecordedFeed(() => {
  test('Tanjung Priok at 21:05 shows tomorrow’s 05:30', async ({ app }) => {
    await openBoard(app, 'Tanjung Priok', '2027-01-12T21:05');
    expect((await rows(app))[0]).toMatch(
      /^05:30 · \+1 day · KRL Tanjung Priok Line · To Jakarta Kota · .* · Train \d+/,
    );
  });
});
