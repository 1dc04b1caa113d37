import { expect, test } from './support/test';
import { centreOf, gesture } from './support/touch';

test('swaps the stations, and cannot search from a station to itself', async ({ app }) => {
  await app.open();
  await app.chooseEnds('Bogor', 'Tebet');
  await app.tap('Swap origin and destination');
  await expect(app.button('From: Tebet')).toBeVisible();
  await app.tap('To: Bogor');
  await app.pickStation('Tebet');
  await expect(app.button('Find route')).toBeDisabled();
  await expect(app.text('Origin and destination are the same')).toBeVisible();
});

test('tells namesakes apart, points away from Gambir, and says when nothing matches', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Find route');
  await expect(app.role('heading', 'KRL Bogor Line')).toBeVisible();
  await page.getByRole('textbox').fill('cawang');
  await expect(app.button(/^Cawang, /)).toHaveText([
    /KRL · not the LRT station/,
    /LRT · not the KRL station/,
  ]);
  await page.getByRole('textbox').fill('Gambir');
  await expect(app.text(/No KRL train stops/)).toBeVisible();
  await expect(app.button(/^Juanda, /)).toBeVisible();
  await page.getByRole('textbox').fill('Surabaya');
  await expect(app.text('No station found')).toBeVisible();
});

test('turns the dials by dragging, with haptic ticks, and steps to the exact minute', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(/^Depart:/);
  for (const [name, turns] of [
    ['Hour', 18 / 24],
    ['Minute', 22 / 60],
  ]) {
    const { x, y } = await centreOf(app.role('slider', name));
    const angle = t => 2 * Math.PI * turns * t;
    await gesture(page, t => [{ x: x + 60 * Math.sin(angle(t)), y: y - 60 * Math.cos(angle(t)) }]);
  }
  await expect(app.button('Depart today at 18:22')).toBeVisible();
  await app.tap('Minute forward by one');
  await app.tap('Depart today at 18:23');
  await expect(app.button('Depart: Today, 18:23 WIB')).toBeVisible();
  expect((await app.effects()).filter(effect => effect === 'tick').length).toBeGreaterThan(10);
});

test('offers today and the next six days, and Back closes the sheet without a change', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap(/^Depart:/);
  await expect(app.role('radiogroup', 'Day').getByRole('radio')).toHaveText([
    'Today',
    'Tomorrow',
    'Thu 14 Jan',
    'Fri 15 Jan',
    'Sat 16 Jan',
    'Sun 17 Jan',
    'Mon 18 Jan',
  ]);
  await app.role('radio', 'Tomorrow').tap();
  // In a browser, Escape makes the request to close that Android's back button makes.
  // The sheet takes its role, and listens for that, once it has faded in.
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await app.tap('Depart: Now, 06:30 WIB');
  await app.role('radio', 'Sat 16 Jan').tap();
  await app.tap('Depart Sat 16 Jan at 06:30');
  await app.findRoute('Bogor', 'Depok');
  await expect(app.text('Sat 16 Jan: weekend timetable')).toBeVisible();
});

test('"Depart now" set in the morning means now in the evening', async ({ app }) => {
  await app.open({ now: '2027-01-12T07:00' });
  await app.tap(/^Depart:/);
  await app.role('radio', 'Depart now').tap();
  await app.tap('Use the current time');
  await app.chooseEnds('Manggarai', 'Bogor');
  await app.set({ now: '2027-01-12T17:30' });
  await app.tap('Find route');
  await expect(app.role('group', /^Leave at ≈?17:[34]/)).toBeVisible();
});

test.describe('on a phone in Bali', () => {
  test.use({ timezoneId: 'Asia/Makassar' });

  test('08:00 is 07:00 WIB', async ({ app, page }) => {
    await page.clock.setFixedTime('2027-01-12T08:00:00+08:00');
    await app.open({ now: '' });
    await expect(app.button('Depart: Now, 07:00 WIB')).toBeVisible();
  });
});

test('reopens with the last stations and modes, and lists recent stations first', async ({ app, page }) => {
  await app.open();
  await app.chooseEnds('Serpong', 'Blok M');
  await app.role('checkbox', 'LRT').tap();
  await app.restart();
  await expect(app.role('checkbox', 'LRT')).not.toBeChecked();
  await expect(app.button('To: Blok M')).toBeVisible();
  await app.tap('From: Serpong');
  await expect(page.getByRole('dialog')).toContainText(/Recent\s*Blok M.*Serpong.*KRL Bogor Line/);
});
