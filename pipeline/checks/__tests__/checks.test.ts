import { estimateFeed } from '../../estimates/estimate';
import { callsFrom, inJakarta } from '../../sources/__tests__/support';
import { checkFeed } from '../checkFeed';
import { checkLosses, readLineIds } from '../losses';
import { describeChange, holidayWarnings, reportOn } from '../report';
import { soundFeed } from './soundFeed';

const trip = (calls, trainNo = '') => ({
  id: 'extra',
  trainNo,
  lineId: 'krl-cikarang',
  dayType: 'weekday',
  stops: callsFrom(calls),
});
const checkWith = change => () => checkFeed({ ...soundFeed(), trips: change(soundFeed().trips) });

test('passes close stations that share a minute, a skipped station and a long wait', () => {
  const extra = trip('krl-jng 12:00, krl-mri 12:20, krl-sud 12:25, krl-sudb 12:25, krl-thb 12:30');
  expect(checkWith(trips => [...trips, extra])().stations).toHaveLength(115);
});

test.each([
  ['krl-mri 12:00, krl-sud 11:59, krl-thb 12:10', 'Times must rise'],
  ['krl-bks 12:00, krl-jng 12:05', 'Trip extra takes 5 min for the 14.4 km from krl-bks (12:00) to krl-jng.'],
  ['krl-mri 12:00, krl-sud 13:05', 'Trip extra takes 65 min'],
  [
    'krl-mri 12:00, krl-sudb 12:05, krl-sud 12:05, krl-thb 12:10',
    'Trip extra calls out of order at krl-sudb',
  ],
  ['krl-sudb 12:05, krl-sud 12:05, krl-thb 12:10', 'Trip extra calls out of order at krl-sud'],
  ['krl-mri 12:00, krl-mri 12:05', 'Trip extra calls out of order at krl-mri'],
  ['krl-sudb 12:00, krl-kat 12:02', '"krl-kat", which data/stations.ts does not have'],
])('refuses %s', (calls, message) => {
  expect(checkWith(trips => [...trips, trip(calls)])).toThrow(message);
});

test('refuses a station that has no train, or none to leave by', () => {
  const without = isGone =>
    checkWith(trips => trips.filter(one => !isGone(one.stops.map(stop => stop.stationId))));
  expect(without(ids => ids.includes('krl-nmo'))).toThrow(/no weekday train stops at Pondok Rajeg/);
  expect(without(ids => ids[0] === 'krl-nmo')).toThrow(/Pondok Rajeg .* is cut off/);
});

test('refuses estimated times', () => {
  expect(checkWith(() => estimateFeed().trips)).toThrow('Estimated times are never published');
});

test('a line may lose 20% of a day type’s trains, and more only by name', () => {
  const trains = (weekday, weekend) =>
    Object.entries({ weekday, weekend }).flatMap(([dayType, count]) =>
      Array(count).fill({ lineId: 'krl-bogor', dayType }),
    );
  const check = (left, accepted) => () =>
    checkLosses(trains(100, 100), trains(150, left), readLineIds(accepted));
  expect(check(80)).not.toThrow();
  expect(check(79)).toThrow(/krl-bogor has 79 of its 100 weekend trains.*--accept-loss krl-bogor\./);
  expect(check(79, 'lrt-bekasi')).toThrow('krl-bogor has 79');
  expect(check(79, 'lrt-bekasi, KRL-Bogor')).not.toThrow();
  expect(check(79, 'bogor')).toThrow('Unknown line "bogor"');
});

test('counts the trains added, removed and changed', () => {
  const [early, slower, late] = ['a 06:00, b 06:05', 'a 06:00, b 06:06', 'a 09:00, b 09:05'];
  expect(describeChange([trip(early), trip(slower)], [trip(slower), trip(early)])).toBe('2: unchanged');
  expect(describeChange([trip(early), trip(late)], [trip(slower)])).toBe('1: 1 removed, 1 changed');
  expect(describeChange([trip(early, '1')], [trip(late, '1'), trip(early, '3')])).toBe(
    '2: 1 added, 1 changed',
  );
  expect(describeChange([{ ...trip(early), continuesAs: 'next' }], [trip(early)])).toBe(
    '1: 0 through (was 1)',
  );
});

test('warns when the holiday list has under 60 days left', () => {
  const on = date => holidayWarnings(['2027-12-26', '2027-08-17'], inJakarta(`${date}T06:00`));
  expect(on('2027-10-27')).toEqual([]);
  expect(on('2027-10-28')).toEqual([expect.stringMatching(/59 days left.*data\/holidays\.ts/)]);
  expect(reportOn(soundFeed(), [], [], inJakarta('2099-01-01T06:00'))).toContain('has 0 days left');
});
