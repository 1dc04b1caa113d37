import { expect, test } from './support/test';

const timeIn = label => /\d\d:\d\d/.exec(label)[0];
const firstBoarding = app => app.button(/, Board at /).first();

test('acceptance 1: a fresh install plans a Bogor line journey in airplane mode', async ({ app }) => {
  await app.open({ online: false });
  await app.findRoute('Bogor', 'Tebet');
  await expect(app.button(/^≈?06:\d\d, Board at Bogor/)).toBeVisible();
  await expect(app.button(/^Towards Jakarta Kota KRL Bogor Line .*15\sstops/)).toBeVisible();
  await expect(app.button(/^≈?07:\d\d, Get off at Tebet/)).toBeVisible();
});

test('acceptance 2: with MRT off there is no route to the MRT, and one tap switches it on', async ({
  app,
}) => {
  await app.open();
  await app.role('checkbox', 'MRT').tap();
  await app.findRoute('Bogor', 'Blok M');
  await expect(app.text('No route with the selected modes')).toBeVisible();
  await app.tap('Switch on MRT');
  await expect(app.button(/Get off at Blok M/)).toBeVisible();
  await app.tap('Back');
  await expect(app.role('checkbox', 'MRT')).toBeChecked();
});

test('acceptance 3: a change at Manggarai shows its steps in the current language', async ({ app }) => {
  await app.open();
  await app.findRoute('Depok', 'Sudirman');
  await expect(app.text('Go down to the ground floor.')).toBeVisible();
  await expect(app.button(/Board at Manggarai, Usually track 1–2/)).toBeVisible();
  await app.tap('Back');
  await app.tap('Settings');
  await app.role('radio', 'Bahasa Indonesia').tap();
  await app.tap('Kembali');
  await app.tap('Cari rute');
  await expect(app.text('Turun sampai lantai dasar.')).toBeVisible();
  await expect(app.button(/Naik di Manggarai, Biasanya jalur 1–2/)).toBeVisible();
});

test('acceptance 4: Peak PM sets 17:30, and the first leg leaves no earlier', async ({ app }) => {
  await app.open();
  await app.tap(/^Depart:/);
  await app.role('radio', /Peak PM/).tap();
  await app.tap('Depart today at 17:30');
  await expect(app.button('Depart: Today, 17:30 WIB')).toBeVisible();
  await app.findRoute('Manggarai', 'Bogor');
  expect(timeIn(await firstBoarding(app).getAttribute('aria-label'))).toMatch(/^17:[345]/);
});

test('acceptance 5: at 23:59 the first train of the next day is marked "+1 day"', async ({ app }) => {
  await app.open({ now: '2027-01-12T23:59' });
  await app.findRoute('Bogor', 'Jakarta Kota');
  await expect(firstBoarding(app)).toHaveAccessibleName(/^≈?04:0\d/);
  await expect(app.text('+1 day')).toHaveCount(1);
  await expect(app.text(/The last journey, at 23:13, has gone|We expect no more journeys/)).toBeVisible();
});
