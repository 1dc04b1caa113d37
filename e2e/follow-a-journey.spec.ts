import { release, search, shows, stamp } from './support/journeys';
import { onRecordedFeed } from './support/recorded';
import { expect, test } from './support/test';

const at = (app, time) => app.set({ now: stamp(time) });
const kept = async app => JSON.parse((await app.storage())['sambung.journeys']).data.journeys;

/** Kills the app, and comes back to the result through the card on Plan. */
async function reopenAt(app, time, card) {
  await at(app, time);
  await app.restart();
  await app.tap(new RegExp(`^${card}`));
}

test('a journey that began at Nearest station is kept, with no coordinates, until it is dismissed', async ({
  app,
}) => {
  await app.open({ stored: { plan: { destinationId: 'krl-boo' } } });
  await app.tap('Nearest station');
  await app.tap('Continue');
  await app.tap('Allow');
  await app
    .button(/^Use as origin/)
    .first()
    .tap();
  await app.tap('Find route');
  await shows(app, '');
  await app.restart();
  expect(JSON.stringify(await kept(app))).toMatch(/^[^.]*krl-boo[^.]*$/);
  await app.tap(/^Dismiss/);
  await expect.poll(() => kept(app)).toEqual([]);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('other lookups keep the journey under way and one more, and Find route stays in view', async ({
    app,
  }) => {
    await search(app, 'krl-boo', 'krl-mri', '07:00');
    await app.tap('Back');
    await at(app, '07:30');
    for (const name of ['Depok', 'Tebet']) {
      await app.tap(/^To:/);
      await app.pickStation(name);
      await app.tap('Find route');
      await app.tap('Back');
    }
    await app.restart();
    await expect(app.button(/^(Get off|Board) at/)).toHaveText([
      /Get off at Manggarai/,
      /Board at Bogor.*Bogor → Tebet/,
    ]);
    await expect(app.button('Find route')).toBeInViewport({ ratio: 1 });
    await app.tap('Settings');
    await app.role('radio', 'Bahasa Indonesia').tap();
    await app.tap('Kembali');
    await expect(app.button('Cari rute')).toBeInViewport({ ratio: 1 });
  });
});

onRecordedFeed(() => {
  test('leads with the next step at each stage, through a restart at each, and is deleted in the end', async ({
    app,
  }) => {
    test.slow();
    await search(app, 'krl-bjd', 'mrt-blm', '06:56');
    await expect(app.text('Leaves in 4 min')).toBeVisible();
    await reopenAt(app, '07:00', 'Board at Bojonggede at 07:00');
    await expect(app.text('Leaves now')).toBeVisible();
    await at(app, '07:44');
    await expect(app.text('Near Tebet')).toBeVisible();
    await expect(app.text('07:44 · by the timetable, not live')).toBeVisible();
    await expect(app.text('Then the 07:56 towards Tanah Abang, usually track 1–2')).toBeVisible();
    for (const [time, step, when, soon] of [
      ['07:44', 'Get off at Manggarai', '07:48', 'in 4 min'],
      ['07:50', 'Board at Manggarai', '07:56', 'in 6 min'],
      ['08:00', 'Get off at Sudirman', '08:00', 'now'],
      ['08:02', 'Board at MRT Dukuh Atas', '08:07', 'in 5 min'],
      ['08:10', 'Get off at Blok M', '08:20', 'in 10 min'],
      ['10:19', 'Due at Blok M', '08:20', 'at 08:20'],
    ]) {
      await reopenAt(app, time, `${step} at ${when}`);
      await expect(app.role('heading', `${step} ${soon}`)).toBeVisible();
      await shows(app, '07:00', '08:20');
    }
    await app.tap('Back');
    await at(app, '10:20');
    await expect(app.text('Due at Blok M')).toHaveCount(0);
    await expect.poll(() => kept(app)).toEqual([]);
  });

  test('a rider who did not board is one tap from the next departure, which replaces the kept one', async ({
    app,
  }) => {
    await search(app, 'krl-bjd', 'mrt-blm', '06:56');
    await shows(app, '07:00');
    await at(app, '07:01');
    await app.tap('Not on it? Next from Bojonggede 07:05');
    await shows(app, '07:05', '08:30');
    await app.restart();
    await expect(app.button(/^(Get off|Board) at/)).toHaveText([/Board at Bojonggede at 07:05/]);
  });

  test('at a change the next step warns of a wrong train, and starting again by a slip can be undone', async ({
    app,
  }) => {
    await search(app, 'krl-ac', 'krl-jis', '07:00');
    await shows(app, '07:08');
    await at(app, '07:25');
    await expect(app.text(/^Take the 08:00 towards Jakarta Kota\s+Let the 07:30 go/)).toBeVisible();
    await app.tap(/^Not on it/);
    await shows(app, '07:38');
    await app.tap(/^Undo/);
    await shows(app, '07:08');
  });

  test('reaching Manggarai 12 minutes late, one tap goes on with the 08:05', async ({ app }) => {
    await search(app, 'krl-bjd', 'mrt-blm', '07:00');
    await shows(app, '07:00');
    const onward = app
      .role('radiogroup', /^Running late/)
      .first()
      .getByRole('radio');
    await at(app, '07:50');
    await expect(onward).toHaveText(['07:56→ 08:20', '08:05→ 08:30', '08:12→ 08:40']);
    await at(app, '08:00');
    await expect(onward.first()).toHaveAccessibleName('Take the 08:05 and arrive at 08:30');
    await onward.first().tap();
    await shows(app, '07:00', '08:30');
    await reopenAt(app, '08:01', 'Board at Manggarai at 08:05');
    await expect(app.button('07:00, Board at Bojonggede')).toBeVisible();
  });

  test('the last journey from Blok M to Bogor is still there at midnight, on Manggarai’s platform', async ({
    app,
  }) => {
    await search(app, 'mrt-blm', 'krl-boo', '22:00');
    await app.tap(/^Last /);
    await expect(app.text('Arrives +1 day')).toBeVisible();
    await reopenAt(app, '2027-01-13T00:00', 'Board at Manggarai at 00:03');
    await expect(app.role('heading', 'Board at Manggarai in 3 min')).toBeVisible();
    await expect(app.text(/has gone|\+1 day/)).toHaveCount(0);
    await at(app, '2027-01-13T00:04');
    await expect(app.role('heading', /^Get off at Bogor/)).toBeVisible();
    await expect(app.role('radio', /^Take the/)).toHaveAccessibleName(
      'Take the 00:22 and arrive at 01:23, Last',
    );
  });

  test('"tomorrow" and "+1 day" go at midnight', async ({ app }) => {
    await search(app, 'krl-boo', 'krl-jakk', '23:59');
    await app.tap('Back');
    await app.tap(/^Board at Bogor tomorrow at 04:00/);
    await expect(app.text('+1 day')).toBeVisible();
    await at(app, '2027-01-13T00:00');
    await expect(app.text(/\+1 day|tomorrow/i)).toHaveCount(0);
    await app.tap('Back');
    await expect(app.button(/^Board at Bogor at 04:00/)).toBeVisible();
  });

  const moving = (lineId, minutes) => file => {
    for (const { sections, weekday } of file.patterns) {
      if (file.lines[sections[0].line].id === lineId && weekday.gaps.length > 0) weekday.gaps[0] += minutes;
    }
  };

  test('an update on the way that moves a train is told, and one that does not is not', async ({
    app,
    server,
  }) => {
    release(server, moving('mrt-north-south', 2));
    await search(app, 'krl-bjd', 'mrt-blm', '07:00');
    await app.tap('Back');
    await at(app, '07:30');
    await app.findRoute('Tebet', 'Bogor');
    await app.tap('Back');
    await app.tap(/^Get off at Manggarai/);
    await app.set({ online: true });
    await expect(app.text('A timetable update changed this journey. It was 07:00 – 08:20.')).toBeVisible();
    await shows(app, '07:00', '08:22');
    await app.restart();
    await expect(app.button(/The timetable has changed this journey/)).toHaveText([
      /Get off at Manggarai at 07:48/,
    ]);
  });

  test('an update that takes the first train away says so, and shows another', async ({ app, server }) => {
    release(server, moving('krl-tanjung-priok', 25));
    await search(app, 'krl-jis', 'krl-jakk', '08:00');
    await shows(app, '08:05');
    await app.set({ online: true });
    await expect(app.text(/your 08:05 – \S+ journey no longer runs/)).toBeVisible();
    await shows(app, '08:30');
    await reopenAt(app, '08:33', 'Get off at Jakarta Kota');
    await shows(app, '08:30');
  });
});
