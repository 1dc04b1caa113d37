import * as v from 'valibot';
import { boardLines, otherStations } from '../../../data/krl';
import { dayTypeOf, openCalendar } from '../../../src/transit/calendar';
import { dayOf, isWeekend, minuteAt, serviceDayOf } from '../../../src/transit/clock';
import type { DayType } from '../../../src/transit/model';
import { isOpen } from '../../feed';
import { dateAt } from '../../gtfs/times';
import { network } from '../../network';
import { getJson } from '../http';
import { Unavailable, type Offer, type Visit } from '../source';
import { codesOf } from '../stations';
import { krlStations, krlTrips, squeezed, type BoardRow } from './trains';

const PACE_MS = 1500;
const GREATER_JAKARTA = 0;

const text = v.string();
const stationList = v.object({
  data: v.array(v.object({ sta_id: text, sta_name: text, group_wil: v.number(), fg_enable: v.number() })),
});
const board = v.object({
  data: v.array(v.object({ train_id: text, ka_name: text, dest: text, time_est: text, dest_time: text })),
});

const lineIds = new Map(Object.entries(boardLines).map(([name, id]) => [squeezed(name), id]));

/** A board has no date, and shows the day that it is asked on. Its calendar may not know our holidays or service days. */
function dayTypeShown(epochMs: number): DayType {
  const minute = minuteAt(epochMs);
  const dayType = dayTypeOf(openCalendar(network).kindOf(serviceDayOf(minute)), 'KRL');
  if ((dayType === 'weekend') !== isWeekend(dayOf(minute))) {
    throw new Unavailable(
      'On a holiday, or in the night between two day types, the boards could show either.',
    );
  }
  return dayType;
}

async function readBoards(visit: Visit): Promise<BoardRow[]> {
  const { data: listed } = await getJson(visit, `${visit.addresses.krl}/stations`, stationList);
  const stationIds = listed
    .filter(row => row.group_wil === GREATER_JAKARTA && row.fg_enable && !otherStations.includes(row.sta_id))
    .map(row => krlStations.idOf(row.sta_id, row.sta_name))
    .filter(isOpen);

  const rows: BoardRow[] = [];
  for (const [i, stationId] of stationIds.entries()) {
    const [code] = codesOf(stationId);
    await visit.sleep(PACE_MS);
    visit.progress(`  board ${i + 1} of ${stationIds.length}: ${code}`);
    const url = `${visit.addresses.krl}/schedules?stationid=${code}&timefrom=00:00&timeto=23:59`;
    for (const row of (await getJson(visit, url, board)).data) {
      const lineId = lineIds.get(squeezed(row.ka_name));
      const { train_id: trainNo, time_est: time, dest: destination, dest_time: arrival } = row;
      if (lineId) rows.push({ trainNo, lineId, stationId, time, destination, arrival });
    }
  }
  if (rows.length === 0) throw new Error('Its boards have no train.');
  return rows;
}

export async function openKrlBoards(visit: Visit): Promise<Offer> {
  const dayType = dayTypeShown(visit.now());
  return {
    date: dateAt(visit.now()),
    dayTypes: [dayType],
    async readTrips() {
      const rows = await readBoards(visit);
      if (dayTypeShown(visit.now()) !== dayType) {
        throw new Unavailable('The day type changed during the run.');
      }
      return krlTrips(rows, dayType);
    },
  };
}
