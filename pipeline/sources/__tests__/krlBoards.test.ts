import { openKrlBoards } from '../krl/boards';
import { krlStations } from '../krl/trains';
import { codesOf } from '../stations';
import { inJakarta, json, outsideWith } from './support';

const listed = (sta_id, group_wil = 0) => ({ sta_id, sta_name: 'A NAME', group_wil, fg_enable: 1 });
const OURS = krlStations.ids.map(id => listed(codesOf(id).at(-1)));
const ROW = {
  train_id: '1',
  ka_name: 'COMMUTER LINE BOGOR',
  dest: 'BOGOR',
  time_est: '06:00:00',
  dest_time: '07:00:00',
};

const operator = (stations, boardOf, stamp) =>
  outsideWith(
    url =>
      url.pathname === '/krl/stations'
        ? json({ data: stations })
        : boardOf(url.searchParams.get('stationid')),
    stamp,
  );
const failureOf = async outside => (await openKrlBoards(outside)).readTrips().catch(error => error);

test.each([
  ['2027-01-12T06:00', 'weekday'],
  ['2027-01-12T01:00', 'weekday'],
  ['2027-01-09T03:00', 'weekend'],
  ['2027-01-11T05:00', 'weekday'],
])('boards asked for at %s are a %s’s', async (stamp, dayType) => {
  const offer = await openKrlBoards({ now: () => inJakarta(stamp) });
  expect(offer).toMatchObject({ date: stamp.slice(0, 10), dayTypes: [dayType] });
});

test.each(['2027-08-17T06:00', '2027-01-09T01:00', '2027-01-11T02:59'])(
  'boards of %s could be either day type’s, so none is asked for',
  stamp => expect(openKrlBoards({ now: () => inJakarta(stamp) })).rejects.toThrow('could show either'),
);

test('paces its requests, asks only for our stations, and drops a run that crosses into the weekend', async () => {
  const outside = await operator([...OURS, listed('MER'), listed('YK', 6)], () => json({ data: [ROW] }));
  outside.now = () => inJakarta('2027-01-08T23:59') + outside.waits.reduce((sum, ms) => sum + ms, 0);
  expect((await failureOf(outside)).message).toContain('could show either');
  expect(outside.waits).toEqual(Array(84).fill(1500));
  expect(outside.requests).toHaveLength(1 + 84);
  expect(outside.requests.map(request => request.path)).toContain(
    '/krl/schedules?stationid=GRG&timefrom=00:00&timeto=23:59',
  );
});

test('asks for no more after a board is refused', async () => {
  const outside = await operator(OURS, () => ({ status: 403 }));
  expect((await failureOf(outside)).message).toContain('HTTP 403');
  expect(outside.requests).toHaveLength(2);
});

test('an answer with no train is a failure of the source', async () => {
  expect((await failureOf(await operator([]))).message).toBe('Its boards have no train.');
});
