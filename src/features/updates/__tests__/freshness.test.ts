import { BUNDLED, NetworkedPhone } from '../../../../dev/testing/networkedPhone';
import { dayOfDate } from '../../../transit/clock';

jest.useFakeTimers();

let phone, app;
beforeEach(async () => {
  phone = new NetworkedPhone();
  app = await phone.launch();
});

const staleOn = (date, dataset = app.dataset()) =>
  app.staleSince(dataset, app.useDatasetMeta.getState(), dayOfDate(date));

async function checkOn(date, version, claims) {
  phone.now = Date.parse(date);
  phone.publish(version, claims);
  const outcome = await app.check();
  app = await phone.launch();
  return outcome;
}

test('a timetable is stale 60 days after its version’s date', () => {
  expect([staleOn('2027-03-09'), staleOn('2027-03-10')]).toEqual([undefined, dayOfDate('2027-01-09')]);
});

test('estimated times never are', () => {
  expect(staleOn('2031-01-01', { ...app.dataset(), estimated: true })).toBeUndefined();
});

test.each([
  ['the version in use', BUNDLED, 'current'],
  ['a newer version', '2027.1.10.1', 'updated'],
  ['the times that it had when the app was built', '2026.11.2.1', 'current'],
])('the host’s confirmation of %s holds for 60 days', async (_, version, outcome) => {
  expect(await checkOn('2027-06-10', version, { confirmedOn: '2027-06-01' })).toBe(outcome);
  expect([staleOn('2027-07-30'), staleOn('2027-07-31')]).toEqual([undefined, dayOfDate('2027-06-01')]);
});

test.each([
  ['confirms nothing', BUNDLED, undefined],
  ['has not confirmed it since', BUNDLED, '2027-01-09'],
  ['stopped confirming before the app was built', '2026.11.2.1', '2026-12-01'],
])('reaching a host that %s leaves it stale', async (_, version, confirmedOn) => {
  expect(await checkOn('2031-01-01', version, { confirmedOn })).toBe('unconfirmed');
  expect(staleOn('2031-01-01')).toBe(dayOfDate('2027-01-09'));
});

test('the confirmation of a download that is lost does not pass to the bundled times', async () => {
  await checkOn('2027-06-10', '2027.1.10.1', { confirmedOn: '2027-06-01' });
  phone.disk.clear();
  app = await phone.launch();
  expect(staleOn('2027-06-10')).toBe(dayOfDate('2027-01-09'));
});

test('a download dated 2072 ages from the day that it arrived', async () => {
  await checkOn('2027-01-12', '2072.1.1.1');
  expect([staleOn('2027-03-12'), staleOn('2027-03-13')]).toEqual([undefined, dayOfDate('2027-01-12')]);
});
