import { estimateFeed } from '../../estimates/estimate';
import { network } from '../../network';
import { callsFrom } from '../../sources/__tests__/support';
import { checkFeed } from '../checkFeed';
import { overdue } from '../dates';
import { describeChange } from '../report';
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
  expect(checkWith(trips => [...trips, extra])().stations).toHaveLength(network.stations.length);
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

test('refuses a station that has no train to leave by', () => {
  const without = isGone =>
    checkWith(trips => trips.filter(one => !isGone(one.stops.map(stop => stop.stationId))));
  expect(without(ids => ids[0] === 'krl-nmo')).toThrow(/Pondok Rajeg .* is cut off/);
});

test('refuses estimated times', () => {
  expect(checkWith(() => estimateFeed().trips)).toThrow('Estimated times are never published');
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

test('raises an alarm when the holiday list has under 60 days left', () => {
  const year = network.holidays.at(-1).slice(0, 4);
  expect(overdue([], `${year}-11-01`)).toEqual([]);
  expect(overdue([], `${year}-11-02`)).toEqual([expect.stringMatching(/59 days left.*data\/holidays\.ts/)]);
});

test('raises an alarm when either day type has gone over 45 days unconfirmed', () => {
  const origins = ['2027-02-01', '2027-01-01'].map(confirmedOn => ({ mode: 'LRT', confirmedOn }));
  expect(overdue(origins, '2027-02-15')).toEqual([]);
  expect(overdue(origins, '2027-02-16')).toEqual([expect.stringMatching(/2027-01-01.*--confirm LRT/)]);
});
