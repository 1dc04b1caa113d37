import { fromServiceTime } from '../../../src/transit/clock';
import { callAt } from '../../gtfs/times';
import { notAccepted, readAccepted } from '../acceptance';
import { lossesOf } from '../losses';

/** Trains that leave Duri at these times, for Grogol and Pesing. */
const trains = times =>
  times.split(' ').map(time => ({
    lineId: 'krl-tangerang',
    dayType: 'weekday',
    stops: ['krl-du', 'krl-grg', 'krl-psg'].map((id, i) => callAt(id, (fromServiceTime(time) + 3 * i) * 60)),
  }));
const USUAL = '06:00 06:05 06:10 06:15 06:20 06:25 06:30 08:00 08:30';

test.each([
  ['all run 15 minutes later', '06:15 06:20 06:25 06:30 06:35 06:40 06:45 08:15 08:45'],
  ['two close trains go', '06:00 06:10 06:20 06:25 06:30 08:00 08:30'],
  ['trains are added hours before and after', `03:00 ${USUAL} 23:00`],
])('nothing is lost when %s', (_, times) => expect(lossesOf(trains(USUAL), trains(times))).toEqual([]));

test.each([
  ['06:00 06:10 06:20 06:30 08:00 08:30', /has 6 departures for 9$/, false],
  ['06:16 06:17 06:18 06:19 06:20 06:25 06:30 08:00 08:30', /the first is at 06:16, not 06:00/, false],
  [USUAL.replace('08:30', '08:14'), /the last is at 08:14, not 08:30/, false],
  [USUAL.replace('08:00', '08:16'), /none leaves between 06:30 and 08:16/, false],
  [USUAL.replace('08:00 08:30', '07:00 07:30'), /the last is at 07:30/, false],
  [USUAL.replace('08:00 08:30', '07:00 07:29'), /the last is at 07:29/, true],
])('%s is a loss: %s', (times, text, grave) => {
  const [loss] = lossesOf(trains(USUAL), trains(times));
  expect(loss).toMatchObject({ text: expect.stringMatching(text), grave });
});

test('one call that is missing, where nothing is new, is a grave loss at that station alone', () => {
  const after = trains(USUAL);
  after[2].stops.splice(1, 1);
  expect(lossesOf(trains(USUAL), after)).toMatchObject([
    { text: 'krl-grg towards krl-psg has 8 departures for 9', grave: true },
  ]);
  expect(lossesOf(trains(USUAL), [...after, ...trains('07:00')])).toEqual([]);
});

test('a loss is accepted by its line, or by its line and day type', () => {
  const left = text => notAccepted([{ lineId: 'krl-bogor', dayType: 'weekend' }], readAccepted(text)).length;
  expect(['lrt-bekasi, KRL-Bogor', 'krl-bogor:weekend'].map(left)).toEqual([0, 0]);
  expect(['', 'lrt-bekasi', 'krl-bogor:weekday'].map(left)).toEqual([1, 1, 1]);
  expect(() => left('bogor')).toThrow('Unknown line "bogor"');
});
