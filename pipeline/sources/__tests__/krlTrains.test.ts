import { timingOf } from '../../feed';
import { readScript } from '../krl/openCopy';
import { krlTrips } from '../krl/trains';

/** Board rows from "du 05:00, grg 05:03". */
const train = (trainNo, departures, destination, arrival, lineId = 'krl-cikarang') =>
  departures.split(', ').map(departure => {
    const [code, time] = departure.split(' ');
    return { trainNo, lineId, stationId: `krl-${code}`, time, destination, arrival };
  });
const tripsOf = (...trains) => krlTrips(trains.flat(), 'weekday');

test('orders a train across midnight, and adds its terminus', () => {
  const [trip] = tripsOf(train('1', 'ak 00:02, du 23:58', 'KAMPUNGBANDAN VIA MRI', '00:09'));
  expect(timingOf(trip)).toBe('krl-du 23:58, krl-ak 24:02, krl-kpb 24:09');
});

test.each([
  ['mri 06:00, sud 06:05, sudb 06:05', 'Tanah Abang'],
  ['thb 06:00, sudb 06:05, sud 06:05', 'Manggarai'],
  ['sud 06:05, sudb 06:05', 'Tanah Abang'],
  ['sudb 06:05, sud 06:05', 'Manggarai'],
])('follows the track where two stations share a time: %s', (departures, destination) => {
  const rows = train('1', departures, destination, '06:10');
  for (const given of [rows, [...rows].reverse()]) {
    const stops = tripsOf(given)[0].stops.slice(0, -1);
    expect(stops.map(stop => stop.stationId)).toEqual(rows.map(row => row.stationId));
  }
});

test('puts a train on the line whose track it runs on', () => {
  const [trip] = tripsOf(train('1', 'du 21:00, thb 21:06', 'MANGGARAI', '21:18', 'krl-tangerang'));
  expect(trip.lineId).toBe('krl-cikarang');
});

test('leaves out a call that takes no passengers', () => {
  const [trip] = tripsOf(train('5701', 'mri 06:00, sud 06:05', 'Tanah Abang', '06:10'));
  expect(timingOf(trip)).toBe('krl-sud 06:05, krl-thb 06:10');
});

test.each([
  ['its arrival', train('1', 'sud 06:05', 'Tanah Abang', '06:15')],
  ['its terminus', train('1', 'sud 06:05', 'Duri', '06:10')],
  ['a departure', train('1', 'mri 06:01', 'Tanah Abang', '06:10')],
  ['a departure after its arrival', train('1', 'sud 06:11', 'Tanah Abang', '06:10')],
])('fails where the boards differ on %s', (_, other) => {
  expect(() => tripsOf(train('1', 'mri 06:00', 'Tanah Abang', '06:10'), other)).toThrow(
    'The boards disagree on train 1.',
  );
});

test('fails at an unknown terminus, or a route that no line has', () => {
  expect(() => tripsOf(train('1', 'ckr 06:00', 'KARAWANG', '06:20'))).toThrow('New KRL station: KARAWANG');
  expect(() => tripsOf(train('1', 'ckr 06:00', 'BOGOR', '08:20'))).toThrow('no line in data/lines.ts');
});

describe('through trains', () => {
  const arriving = train('1', 'ak 06:00', 'Kampung Bandan', '06:07');
  const leaving = (number, time, next = 'rjw') =>
    train(number, `kpb ${time}, ${next} 06:20`, 'Bekasi', '07:00');

  test.each([
    ['leaves by the other side within 5 minutes', [leaving('2', '06:12')], 'krl-2-weekday'],
    ['leaves later', [leaving('2', '06:13')], undefined],
    ['has left', [leaving('2', '06:06')], undefined],
    ['goes back the same way', [leaving('2', '06:10', 'ak')], undefined],
    ['is one of two', [leaving('2', '06:08'), leaving('4', '06:11')], undefined],
    [
      'could be another arrival',
      [leaving('2', '06:10'), train('3', 'ak 06:02', 'Kampung Bandan', '06:09')],
      undefined,
    ],
  ])('at Kampung Bandan, where the next train %s', (_, others, expected) => {
    expect(tripsOf(arriving, ...others)[0].continuesAs).toBe(expected);
  });

  test.each([
    ['5776', '06:10', 'krl-5776-weekday'],
    ['5776', '09:00', undefined],
    ['5778', '06:10', undefined],
  ])('at Duri, 2115 and the %s at %s', (number, time, expected) => {
    const [first] = tripsOf(
      train('2115', 'grg 06:00', 'Duri', '06:03', 'krl-tangerang'),
      train(number, `du ${time}`, 'Manggarai', '09:30'),
    );
    expect(first.continuesAs).toBe(expected);
  });
});

describe('the open copy’s script', () => {
  const script = (...rows) =>
    [
      `-- KCI-AC: ${rows.length} departures`,
      'INSERT INTO schedules (stationId, tripNumber, lineCode, dayMask, estimatedDeparture, estimatedArrival, boundFor)',
      ...rows.map(
        ([code, number, line, mask]) =>
          `  ('KCI-${code}', '${number}', '${line}', ${mask}, '06:00:00', '06:30:00', 'Duri'),`,
      ),
    ].join('\n');

  test.each([
    [
      ['TTI', '1', 'T', 7],
      ['krl-thi weekday', 'krl-thi weekend'],
    ],
    [['GGL', '1', 'T', 4], ['krl-grg weekday']],
    [['DU', '1', 'T', 3], ['krl-du weekend']],
    [['DU', '1F', 'T', 7], ['krl-du weekday']],
    [['MER', '1', 'NUL', 7], []],
    [['JIS', '2263', 'TP', 4], []],
    [['JIS', '2265', 'TP', 4], ['krl-jis weekday']],
  ])('reads %j', (row, expected) => {
    expect(readScript(script(row)).map(read => `${read.stationId} ${read.dayType}`)).toEqual(expected);
  });

  test('fails on an unknown mask or station, and on a row that it cannot see', () => {
    expect(() => readScript(script(['DU', '1', 'T', 2]))).toThrow('dayMask');
    expect(() => readScript(script(['KAT', '1', 'C', 7]))).toThrow('New KRL station: KAT');
    expect(() => readScript(script(['DU', '1', 'T', 7]).slice(0, -9))).toThrow('Only 0 of its 1 departures');
  });
});
