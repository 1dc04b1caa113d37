import { expect, test } from './support/test';
import { centreOf, doubleTap, gesture } from './support/touch';

test.use({ viewport: { width: 360, height: 640 } });

async function openSheet(app, now) {
  await app.open({ now });
  await app.tap(/^Depart:/);
}

test('the whole sheet fits a small phone, and a time that has passed moves no control', async ({ app }) => {
  await openSheet(app, '2027-01-12T08:00');
  const back = app.button('Minute back by one');
  for (const control of [app.role('radio', 'Arrive by'), back, app.button('Use the current time')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  const place = await centreOf(back);
  await doubleTap(back);
  await expect(app.button('Depart today at 07:58')).toBeVisible();
  await expect(app.text('This time has passed')).toBeVisible();
  expect(await centreOf(back)).toEqual(place);
});

test('late at night, sliding the minutes past midnight means tonight', async ({ app, page }) => {
  await openSheet(app, '2027-01-12T23:45');
  const { x, y } = await centreOf(app.role('slider', 'Minute'));
  const angle = t => Math.PI * (t - 0.5);
  await gesture(page, t => [{ x: x + 60 * Math.sin(angle(t)), y: y - 60 * Math.cos(angle(t)) }]);
  await expect(app.role('radio', 'Today')).toBeChecked();
  await app.tap('Depart tonight at 00:15');
  await expect(app.button('Depart: Tonight, 00:15 WIB')).toBeVisible();
});

test('reopens with the chosen day in view', async ({ app }) => {
  await openSheet(app, '2027-01-12T06:30');
  await app.role('radio', 'Mon 18 Jan').tap();
  await app.tap('Depart Mon 18 Jan at 06:30');
  await app.tap(/^Depart:/);
  await expect(app.role('radio', 'Mon 18 Jan')).toBeInViewport({ ratio: 0.99 });
});

test('the knob covers no numeral', async ({ app }) => {
  await openSheet(app, '2027-01-12T17:19');
  for (const [name, value, numerals] of [
    ['Hour', '17', 8],
    ['Minute', '19', 6],
  ]) {
    const dial = app.role('slider', name);
    const knob = dial.getByText(value).last().locator('..');
    const [centre, { width }] = [await centreOf(knob), await knob.boundingBox()];
    await expect(dial.locator('text')).toHaveCount(numerals);
    for (const numeral of await dial.locator('text').all()) {
      const box = await numeral.boundingBox();
      const gap = (from, size, to) => Math.max(from - to, 0, to - from - size);
      const distance = Math.hypot(gap(box.x, box.width, centre.x), gap(box.y, box.height, centre.y));
      expect(distance).toBeGreaterThan(width / 2);
    }
  }
});

test('a double tap on the time row opens the sheet and sets nothing', async ({ app }) => {
  await app.open();
  for (const gapMs of [60, 300]) {
    await doubleTap(app.button(/^Depart: Now/), { gapMs });
    await app.tap('Use the current time');
  }
});

test('reopens on "Arrive by", which "Depart now" undoes, and a board does not offer it', async ({ app }) => {
  await openSheet(app, '2027-01-12T07:21');
  await app.role('radio', 'Arrive by').tap();
  await app.tap('Arrive today by 08:30');
  await app.tap('Arrive by: Today, 08:30 WIB');
  await expect(app.role('radio', 'Arrive by')).toBeChecked();
  await app.role('radio', 'Depart now').tap();
  await app.tap('Use the current time');
  await expect(app.button('Depart: Now, 07:21 WIB')).toBeVisible();

  await app.tab('Timetable');
  await app.tap('Choose a station');
  await app.pickStation('Duri');
  await app.tap(/07:21 WIB/);
  await expect(app.role('radio', 'Depart now')).toBeVisible();
  await expect(app.role('radio', 'Arrive by')).toBeHidden();
});
