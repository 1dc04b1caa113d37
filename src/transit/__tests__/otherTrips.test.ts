import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, route, smallDataset } from '../../../dev/testing/smallNetwork';
import { dayOf, toStamp } from '../clock';
import { earlierTrip, lastTrip, laterStart, laterTrip } from '../otherTrips';
import { plan } from '../planner';

const dataset = smallDataset([
  ...['06:00', '06:09', '07:00', '07:10', '08:00', '23:00'].map(
    time => `red: a ${time}, b ${time.replace(/:./, ':3')}`,
  ),
  ...['06:50', '07:50', '08:50'].map(time => `blue: b ${time}, c ${time.replace(':50', ':59')}`),
  'blue: c 12:00, b 12:10 > red: b 12:10, a 12:20',
]);
const trip = route('a', 'c');
const from = time => plan(dataset, trip, at(time))[0];
const start = found => found && toStamp(found.journey.depart).slice(8);

it('steps Later past trains that make the same connection, and on into tomorrow', () => {
  expect(['06:00', '08:00'].map(time => start(laterTrip(dataset, trip, from(time))))).toEqual([
    '12T07:00',
    '13T06:00',
  ]);
});

it('steps Earlier to a trip that arrives earlier, and back into yesterday', () => {
  expect(['07:10', '06:00'].map(time => start(earlierTrip(dataset, trip, from(time))))).toEqual([
    '12T06:09',
    '11T08:00',
  ]);
});

it('takes the last trip that gets there, not the last train', () => {
  expect(start(lastTrip(dataset, trip, dayOf(at('12:00'))))).toBe('12T08:00');
});

it('offers a later start from ten minutes up', () => {
  expect(['06:00', '07:00'].map(time => start(laterStart(dataset, trip, from(time))))).toEqual([
    undefined,
    '12T07:10',
  ]);
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it('ends Bogor to Jakarta Kota with the 23:13', () => {
    expect(start(lastTrip(recordedDataset(), route('krl-boo', 'krl-jakk'), dayOf(at('12:00'))))).toBe(
      '12T23:13',
    );
  });
});
