import { parse } from 'csv-parse/sync';
import * as v from 'valibot';
import { callsAddedByOpenCopy } from '../../../data/krl';
import { DAY_TYPES, type DayType } from '../../../src/transit/model';
import { dateAt } from '../../gtfs/times';
import { getText } from '../http';
import { shaped } from '../shape';
import type { Offer, Visit } from '../source';
import { linesOf } from '../stations';
import { krlStations, krlTrips, type BoardRow } from './trains';

export const KRL_COPY_FILE = 'apps/api/src/db/scripts/kci_timetable.sql';

const DAY_MASKS: Record<string, readonly DayType[]> = { 4: ['weekday'], 3: ['weekend'], 7: DAY_TYPES };

const text = v.string();
const inserted = v.array(
  v.object({
    stationId: text,
    tripNumber: text,
    estimatedDeparture: text,
    estimatedArrival: text,
    boundFor: text,
    lineCode: text,
    dayMask: v.picklist(Object.keys(DAY_MASKS)),
  }),
);

/** The script has one row of values on each line, which reads as CSV with single quotes. */
function valuesOf(sql: string) {
  const columns = /^INSERT INTO schedules \((.*)\)/m.exec(sql)?.[1];
  const values = [...sql.matchAll(/^[ \t]+\((.*)\),?[ \t]*$/gm)].map(match => match[1]);
  const announced = [...sql.matchAll(/^-- KCI-\w+: (\d+) departures/gm)].reduce(
    (sum, match) => sum + Number(match[1]),
    0,
  );
  if (values.length < announced) {
    throw new Error(`Only ${values.length} of its ${announced} departures can be read.`);
  }
  return shaped(
    inserted,
    parse([columns, ...values].join('\n'), { columns: true, quote: "'", escape: "'", trim: true }),
    'The script',
  );
}

export function readScript(sql: string): (BoardRow & { dayType: DayType })[] {
  const lineIds = new Map(linesOf('KRL').map(line => [line.code, line.id]));
  return valuesOf(sql).flatMap(row => {
    const {
      tripNumber: trainNo,
      estimatedDeparture: time,
      boundFor: destination,
      estimatedArrival: arrival,
    } = row;
    const lineId = lineIds.get(row.lineCode);
    if (!lineId) return [];
    const stationId = krlStations.idOf(row.stationId.replace('KCI-', ''));
    if (callsAddedByOpenCopy[stationId]?.includes(trainNo)) return [];
    // A number that ends in F runs on weekdays only, whatever its mask.
    const dayTypes = trainNo.endsWith('F') ? (['weekday'] as const) : DAY_MASKS[row.dayMask];
    return dayTypes.map(dayType => ({ trainNo, lineId, stationId, time, destination, arrival, dayType }));
  });
}

export async function openKrlCopy(visit: Visit): Promise<Offer> {
  const sql = await getText(visit, `${visit.addresses.openCopyFiles}/HEAD/${KRL_COPY_FILE}`);
  const fetched = Date.parse(/^-- Dump fetched (\S+Z)/m.exec(sql)?.[1] ?? '');
  if (Number.isNaN(fetched)) throw new Error('The script does not say when its boards were fetched.');
  return {
    date: dateAt(fetched),
    dayTypes: DAY_TYPES,
    async readTrips() {
      const rows = readScript(sql);
      return DAY_TYPES.flatMap(dayType =>
        krlTrips(
          rows.filter(row => row.dayType === dayType),
          dayType,
        ),
      );
    },
  };
}
