import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describeWithRecords } from '../../../dev/testing/recorded';
import { timingOf } from '../../feed';
import { RECORDED_FEED } from '../../paths';
import { readFeed } from '../readFeed';
import { readSeconds } from '../times';
import { readDate } from '../values';
import { edited, SAMPLE, sampleWith } from './sample';

const plain = () => readFeed(sampleWith());

test('reads trips, through trains, walks, holidays and the date', () => {
  const feed = plain();
  expect(feed).toMatchObject({
    date: '2026-12-28',
    holidays: ['2027-08-17'],
    links: [{ fromId: 'a', toId: 'b', minutes: 7 }],
    trips: [
      { id: 'out', trainNo: '1', lineId: 'red', dayType: 'weekday', continuesAs: 'back' },
      { id: 'back', trainNo: '2', dayType: 'weekday' },
      { id: 'late', trainNo: '', dayType: 'weekend' },
    ],
  });
  expect(feed.trips.map(timingOf)).toEqual([
    'a 05:07, c 05:12',
    'c 05:15, a 13:20',
    'a 23:58, c 24:22, b 24:22',
  ]);
});

test('reads the same however a spreadsheet saves it', () => {
  const habits = fc.record({
    bom: fc.boolean(),
    quoted: fc.boolean(),
    delimiter: fc.constantFrom(',', ';', '\t'),
    record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
  });
  const changes = fc.subarray([
    ([header, ...rows]) => [header, ...rows.reverse()],
    ([header, ...rows]) => [header.map(name => name.toUpperCase()), ...rows],
    ([header, ...rows]) => [header.map(name => name.replaceAll('_', ' ')), ...rows],
    rows => rows.map(row => [...row].reverse()),
    rows => rows.map(row => row.map(cell => cell.replace(/^24:/, '00:').replace(/^0(\d:)/, '$1'))),
    rows => rows.map(row => [...row, '', '']),
    rows => rows.flatMap(row => [row, [], row.map(() => '')]),
    rows => [['Timetable, corrected'], [], ...rows],
  ]);
  const sorted = feed => ({ ...feed, trips: feed.trips.sort((a, b) => a.id.localeCompare(b.id)) });
  const expected = sorted(plain());
  fc.assert(
    fc.property(habits, changes, (options, chosen) => {
      const saved = Object.entries(SAMPLE).map(([name, text]) => [
        name,
        stringify(
          chosen.reduce((rows, change) => change(rows), parse(text)),
          { ...options },
        ),
      ]);
      expect(sorted(readFeed(sampleWith(Object.fromEntries(saved))))).toEqual(expected);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test.each([
  ['5:07:00', 5, 7, 0],
  ['05:07', 5, 7, 0],
  ['05.07.30', 5, 7, 30],
  ['1:20:00 PM', 13, 20, 0],
  ['12:22:00 AM', 24, 22, 0],
  ['02:59:00', 26, 59, 0],
  ['03:00:00', 3, 0, 0],
])('reads the time %s', (text, hours, minutes, seconds) => {
  expect(readSeconds(text)).toBe(hours * 3600 + minutes * 60 + seconds);
});

test.each([
  '20270817',
  '20270817.0',
  '20,270,817',
  '2027-08-17',
  '2027/8/17',
  '2027-08-17 00:00:00',
  '17/08/2027',
  '17.8.2027',
  '8/17/2027',
  '17-AUG-27',
  'August 17, 2027',
  '17 Agustus 2027',
])('reads the date %s', text => expect(readDate(text)).toBe('2027-08-17'));

test('drops seconds from times, and rounds a walk up', () => {
  expect(readFeed(edited('stop_times.txt', '05:07:00', '05:07:59')).trips[0].stops[0].time).toBe('05:07');
  expect(readFeed(edited('transfers.txt', '420', '421')).links[0].minutes).toBe(8);
});

test('reads whole numbers that are shown with decimals', () => {
  expect(readFeed(edited('trips.txt', 'out,1', 'out,1.0'))).toEqual(plain());
  expect(readFeed(edited('transfers.txt', '420', '420.00'))).toEqual(plain());
});

test('finds an id that was typed with capitals or spaces', () => {
  expect(readFeed(edited('stop_times.txt', 'out,05:07:00,a', 'Out , 05:07:00, A'))).toEqual(plain());
});

test('needs none of the optional files and columns', () => {
  const feed = readFeed(
    sampleWith({
      'calendar_dates.txt': null,
      'feed_info.txt': null,
      'transfers.txt': null,
      'trips.txt': SAMPLE['trips.txt'].replace(/,\w*$/gm, ''),
      'stop_times.txt': SAMPLE['stop_times.txt'].replace(/,\w*$/gm, ''),
    }),
  );
  expect(feed).toMatchObject({ date: '2026-12-21', holidays: [], links: [] });
  expect(feed.trips.map(timingOf)).toEqual(plain().trips.map(timingOf));
});

test('runs a daily service on both day types, through trains included', () => {
  const { trips } = readFeed(
    sampleWith({
      'calendar.txt': SAMPLE['calendar.txt'].replace('1,1,1,1,1,0,0', '1,1,1,1,1,1,1'),
      'calendar_dates.txt': null,
    }),
  );
  expect(trips.filter(trip => trip.trainNo === '1')).toMatchObject([
    { dayType: 'weekday', continuesAs: 'back/weekday' },
    { dayType: 'weekend', continuesAs: 'back/weekend' },
  ]);
});

test('leaves out a call where nobody may get on or off', () => {
  const text = SAMPLE['stop_times.txt']
    .replace('timepoint', '$&,pickup_type,drop_off_type')
    .replace('c,9,1', '$&,1,1');
  expect(timingOf(readFeed(sampleWith({ 'stop_times.txt': text })).trips[2])).toBe('a 23:58, b 24:22');
});

test('an arrival before the departure is told, and one after it is refused', () => {
  const arriving = time => {
    const text = SAMPLE['stop_times.txt']
      .replace('timepoint', '$&,arrival_time')
      .replace('c,2,1', `$&,${time}`);
    return readFeed(sampleWith({ 'stop_times.txt': text }));
  };
  expect(arriving('5:12')).toEqual(plain());
  expect(arriving('05:10').caveats).toEqual([expect.stringContaining('line 3: arrival_time is before')]);
  expect(() => arriving('05:14')).toThrow('line 3: arrival_time 05:14 is after departure_time 05:12');
});

describeWithRecords('the recorded feed', () => {
  test('is read whole', () => {
    const { trips } = readFeed(RECORDED_FEED);
    expect(trips).toHaveLength(1908 + 1633);
    expect(trips.flatMap(trip => trip.stops)).toHaveLength(28_354 + 24_649);
    expect(trips.filter(trip => trip.continuesAs)).toHaveLength(2 * (89 + 2));
  });
});
