import { toServiceTime } from '../../../src/transit/clock';
import { timingOf } from '../../feed';
import { chain, openMrtFeed } from '../mrt';
import { codesOf, stationsOf } from '../stations';
import { callsFrom, json, outsideWith } from './support';

/** One train each way on each day type, two minutes between stations. */
const stationRows = () =>
  stationsOf('MRT').ids.map((id, i) => ({
    id: Number(codesOf(id)[0]),
    name: id,
    updatedAt: i === 3 ? '2026-11-01T18:00:00.000Z' : '2026-03-01T00:00:00.000Z',
    object: {
      schedule: {
        weekdaysEnd: ` ${toServiceTime(360 + 2 * i)}:30; `,
        weekendsEnd: toServiceTime(420 + 2 * i),
        weekdaysStart: toServiceTime(540 - 2 * i),
        weekendsStart: toServiceTime(600 - 2 * i),
        firstRatanggaEnd: '04:00',
      },
    },
  }));
const open = async data => openMrtFeed(await outsideWith(() => json({ data })));
const tripsOf = async data => (await open(data)).readTrips();

test('chains by time where trains start and end mid-line', () => {
  const boards = ['a 05:00, a 05:10', 'b 04:55, b 05:02, b 05:12', 'c 04:58, c 05:05'].map(callsFrom);
  expect(chain(boards).map(stops => timingOf({ stops }))).toEqual([
    'a 05:00, b 05:02, c 05:05',
    'a 05:10, b 05:12',
    'b 04:55, c 04:58',
  ]);
});

test('reads both directions and day types, past rows that are no station', async () => {
  const offer = await open([{ id: 1, object: null }, { id: 2, object: { schedule: [] } }, ...stationRows()]);
  const trips = await offer.readTrips();
  expect(offer.date).toBe('2026-11-02');
  expect(
    trips.map(({ dayType, stops }) => `${dayType} ${timingOf({ stops: [stops[0], stops[12]] })}`),
  ).toEqual([
    'weekday mrt-lbb 06:00, mrt-bhi 06:25',
    'weekend mrt-lbb 07:00, mrt-bhi 07:25',
    'weekday mrt-bhi 08:36, mrt-lbb 09:01',
    'weekend mrt-bhi 09:36, mrt-lbb 10:01',
  ]);
  expect(trips[0].stops.map(call => call.exact)).toEqual([...Array(12).fill(true), false]);
});

test('a misprinted time fails the source, and cuts no train short', async () => {
  const rows = stationRows();
  rows[8].object.schedule.weekdaysEnd = '16:16:30';
  await expect(tripsOf(rows)).rejects.toThrow('The weekday 06:14 from mrt-sny has no time at mrt-ist.');
});

test('names a new or vanished station', async () => {
  const rows = stationRows();
  await expect(tripsOf([...rows, { ...rows[0], id: 77, name: 'Thamrin' }])).rejects.toThrow(
    'New MRT station: Thamrin (77)',
  );
  await expect(tripsOf(rows.slice(1))).rejects.toThrow('mrt-lbb has no weekday trains');
});
