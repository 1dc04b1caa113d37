import * as v from 'valibot';
import { DAY_TYPES } from '../../src/transit/model';
import type { StopTime } from '../feed';
import { callAt, dateAt, readSeconds, secondsOf } from '../gtfs/times';
import { getJson } from './http';
import { shaped } from './shape';
import type { Offer, Visit } from './source';
import { stationsOf } from './stations';
import { tripsOf, waysOf, type Way } from './unnumbered';

const HOP_SECONDS = { least: 90, most: 240 };

const list = v.nullish(v.string(), '');
const schedule = v.object({ weekdaysStart: list, weekdaysEnd: list, weekendsStart: list, weekendsEnd: list });
const stationRow = v.object({
  id: v.number(),
  name: v.string(),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
  object: v.object({ schedule }),
});
type StationRow = v.InferOutput<typeof stationRow>;

/** News and tenders share the feed, and may have a `schedule` of another kind. */
const withSchedule = v.object({ object: v.object({ schedule: v.looseObject({}) }) });
const isStation = (row: unknown) =>
  v.is(withSchedule, row) && Object.keys(schedule.entries).some(key => key in row.object.schedule);

/**
 * Follows each train to the next station's departure a plausible time later. Places in the lists
 * would not do: some trains start or end mid-line.
 */
export function chain(boards: StopTime[][]): StopTime[][] {
  const trains: StopTime[][] = [];
  let running: StopTime[][] = [];
  for (const board of boards) {
    const coming = running;
    let next = 0;
    running = board.map(call => {
      const hop = (train: StopTime[]) => secondsOf(call) - secondsOf(train[train.length - 1]);
      while (next < coming.length && hop(coming[next]) > HOP_SECONDS.most) next++;
      const train = next < coming.length && hop(coming[next]) >= HOP_SECONDS.least ? coming[next++] : [];
      if (train.length === 0) trains.push(train);
      train.push(call);
      return train;
    });
  }
  return trains;
}

function boardOf(way: Way, stationId: string, row?: StationRow): StopTime[] {
  const end = way.terminusId === way.line.stationIds[0] ? 'Start' : 'End';
  const times = row?.object.schedule[`${way.dayType}s${end}`].match(/[^;,\s]+/g) ?? [];
  if (times.length === 0) throw new Error(`${stationId} has no ${way.dayType} trains to ${way.terminusId}.`);
  return [...new Set(times.map(readSeconds))]
    .sort((a, b) => a - b)
    .map(seconds => callAt(stationId, seconds));
}

export async function openMrtFeed(visit: Visit): Promise<Offer> {
  const url = `${visit.addresses.mrt}/datum?pagination[limit]=100`;
  const { data } = await getJson(visit, url, v.object({ data: v.array(v.unknown()) }));
  const rows = shaped(
    v.pipe(v.array(stationRow), v.nonEmpty('it lists no station')),
    data.filter(isStation),
    url,
  );
  const edited = Math.max(...rows.map(row => Date.parse(row.updatedAt)));
  return {
    // A row dated in the future was edited by now at the latest.
    date: dateAt(Math.min(edited, visit.now())),
    dayTypes: DAY_TYPES,
    async readTrips() {
      const stations = stationsOf('MRT');
      const byId = new Map(rows.map(row => [stations.idOf(String(row.id), row.name), row]));
      return waysOf('MRT').flatMap(way =>
        tripsOf(way, chain(way.stationIds.map(id => boardOf(way, id, byId.get(id))))),
      );
    },
  };
}
