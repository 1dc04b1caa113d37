import { doubleText, layoutFaults } from './support/inspect';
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

const directionsShown = async app =>
  [...new Set((await rows(app)).map(row => /Towards [^·]*\w/.exec(row)[0]))].sort();
const chip = (app, group, name) => app.role('radiogroup', group).getByRole('radio', { name, exact: true });
/** Runs in the page with the box that scrolls the rows. */
const withList = (app, job) =>
  app
    .role('group', /Towards/)
    .first()
    .evaluateHandle(node => {
      while (getComputedStyle(node).overflowY !== 'auto') node = node.parentElement;
      return node;
    })
    .then(list => list.evaluate(job));
/** The train at one spot of the screen, without its countdown. */
const trainMidScreen = app =>
  app.page.evaluate(() =>
    document.elementFromPoint(180, 500).closest('[role=group]')?.ariaLabel.split(' · ', 3).join(),
  );

async function scrollDown(app) {
  await expect.poll(() => withList(app, list => (list.scrollTop = 1500) && list.scrollTop)).toBe(1500);
  await expect.poll(() => trainMidScreen(app)).toBeTruthy();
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

test('filters by direction, and another station starts unfiltered and unscrolled', async ({ app }) => {
  await openBoard(app, 'Manggarai', '2027-01-12T08:00');
  await chip(app, 'Direction', 'Towards Tanah Abang').tap();
  await expect.poll(() => directionsShown(app)).toEqual(['Towards Tanah Abang']);
  await expect(chip(app, 'Direction', 'All')).not.toBeInViewport();

  await app.tap('Station: Manggarai');
  await app.pickStation('Sudirman');
  await expect.poll(() => directionsShown(app)).toEqual(['Towards Manggarai', 'Towards Tanah Abang']);
  await expect(chip(app, 'Direction', 'All')).toBeInViewport({ ratio: 1 });
});

test('counts down from the clock, and not from the time that the board is set to', async ({ app }) => {
  await openBoard(app, 'Blok M', '2027-01-12T07:00');
  expect((await rows(app))[0]).toMatch(/ · (now|in ≈?\d min)$/);
  await app.tap(/^Departures from/);
  await app.tap('Hour forward by one');
  await app.tap('Depart today at 08:00');
  await expect.poll(async () => (await rows(app))[0]).toMatch(/^≈?08:0/);
  expect((await rows(app)).join()).not.toMatch(/now|min/);
});

test('rows stay put as trains leave, until half of those in view have left', async ({ app }) => {
  await openBoard(app, 'Manggarai', '2027-01-12T08:00');
  await scrollDown(app);
  const train = await trainMidScreen(app);
  await app.set({ now: '2027-01-12T08:20' });
  await expect(app.button(/08:20 WIB$/)).toBeVisible();
  expect(await trainMidScreen(app)).toBe(train);
  expect(await withList(app, list => list.scrollTop)).toBe(1500);

  await app.set({ now: '2027-01-12T17:00' });
  await expect.poll(async () => (await rows(app))[0]).toMatch(/^≈?17:0/);
});

test('the station and filters stay in reach, and the tab returns to the next train', async ({ app }) => {
  await openBoard(app, 'Manggarai', '2027-01-12T08:00');
  await scrollDown(app);
  for (const control of [
    app.button('Station: Manggarai'),
    chip(app, 'Line', 'All'),
    chip(app, 'Direction', 'All'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await app.tab('Timetable');
  await expect.poll(() => withList(app, list => list.scrollTop)).toBe(0);

  await scrollDown(app);
  await app.set({ now: '2027-01-12T08:20' });
  await expect(app.button(/08:20 WIB$/)).toBeVisible();
  await app.tab('Timetable');
  await expect.poll(async () => (await rows(app))[0]).toMatch(/^≈?08:2/);
});

test('at 200% text on a small phone, the controls leave the rows most of the room', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openBoard(app, 'Kampung Bandan', '2027-01-12T08:00');
  await page.evaluate(doubleText);
  await scrollDown(app);
  expect(await withList(app, list => list.clientHeight)).toBeGreaterThan(270);
  await expect(app.button('Station: Kampung Bandan')).toBeInViewport({ ratio: 1 });
  await expect(chip(app, 'Direction', 'All')).toBeInViewport();
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
});

test('the tab’s station survives a restart, and the nearest station is never stored', async ({ app }) => {
  await openBoard(app, 'Duri', '2027-01-12T08:00');
  await app.set({ permission: 'granted' });
  await app.tab('Plan');
  await app.tap('Nearest station');
  await app
    .button(/^View timetable/)
    .first()
    .tap();
  await expect(app.button('Station: Manggarai')).toBeVisible();
  expect(JSON.stringify(await app.storage())).not.toContain('krl-mri');
  await app.restart();
  await app.tab('Timetable');
  await expect(app.button('Station: Duri')).toBeVisible();
});

test('asks for a station where an update has removed the stored one', async ({ app }) => {
  await app.open({ stored: { timetableStation: { stationId: 'krl-gone' } } });
  await app.tab('Timetable');
  await expect(app.button('Choose a station')).toBeVisible();
});

test('says that a holiday runs the weekend timetable, that the data is old, and where the list ends', async ({
  app,
}) => {
  await openBoard(app, 'JIS', '2028-08-16T23:30');
  await expect(app.text('Thu 17 Aug is a national holiday, so the weekend timetable applies.')).toBeVisible();
  await expect(app.button('Check for updates')).toBeVisible();
  await expect(app.text(/^This list ends at 09:00 on Thu 17 Aug\./)).toBeVisible();
});

test('opens from a result on that train’s time, line and direction, and Back returns to the result', async ({
  app,
}) => {
  await app.open();
  await app.findRoute('Bogor', 'Manggarai');
  const [time] = /\d\d:\d\d/.exec(await app.button(/Get off at Manggarai/).textContent());
  await app.tap(/Get off at Manggarai/);
  await expect(app.button('Station: Manggarai')).toBeVisible();
  await expect(app.button(`Departures from Today, ${time} WIB`)).toBeVisible();
  await expect(chip(app, 'Line', 'Bogor')).toBeChecked();
  await expect(chip(app, 'Direction', 'Towards Jakarta Kota')).toBeChecked();
  await expect.poll(() => directionsShown(app)).toEqual(['Towards Jakarta Kota']);
  await app.tap('Back');
  await expect(app.role('heading', 'Bogor → Manggarai')).toBeVisible();
});

test('opens from a train’s terminus on the trains that go back', async ({ app }) => {
  await app.open();
  await app.findRoute('Tangerang', 'Duri');
  await app.tap(/Get off at Duri/);
  await expect.poll(() => directionsShown(app)).toEqual(['Towards Tangerang']);
});

onRecordedFeed(() => {
  test('Sudirman at 08:00 leads with the direction, and has no "via" behind the train', async ({ app }) => {
    await openBoard(app, 'Sudirman', '2027-01-12T08:00');
    expect((await rows(app))[0]).toMatch(
      /^08:00 · KRL Cikarang Loop Line · Towards Tanah Abang · Train \w+ to Angke · now$/,
    );
  });

  test('Tanjung Priok at 21:05 shows tomorrow’s 05:30', async ({ app }) => {
    await openBoard(app, 'Tanjung Priok', '2027-01-12T21:05');
    expect((await rows(app))[0]).toMatch(
      /^05:30 · \+1 day · KRL Tanjung Priok Line · Towards Jakarta Kota · Train \d+/,
    );
  });
});
