import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DayType, Trip } from '../../src/transit/model';
import type { Feed } from '../feed';

const dashed = (date: string) => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');

export function readFeed(folder: string): Feed {
  const rowsOf = (name: string) =>
    parse<Record<string, string>>(readFileSync(join(folder, `${name}.txt`)), { columns: true });
  const trips = new Map<string, Trip>();
  const tripOf = (id: string) => {
    const trip = trips.get(id);
    if (!trip) throw new Error(`trips.txt has no trip "${id}".`);
    return trip;
  };
  for (const row of rowsOf('trips')) {
    trips.set(row.trip_id, {
      id: row.trip_id,
      trainNo: row.trip_short_name,
      lineId: row.route_id,
      dayType: row.service_id as DayType,
      stops: [],
    });
  }
  for (const row of rowsOf('stop_times')) {
    tripOf(row.trip_id).stops.push({ stationId: row.stop_id, time: row.departure_time.slice(0, 5) });
  }
  const links = [];
  for (const row of rowsOf('transfers')) {
    if (row.transfer_type === '4') tripOf(row.from_trip_id).continuesAs = row.to_trip_id;
    else {
      links.push({
        fromId: row.from_stop_id,
        toId: row.to_stop_id,
        minutes: Number(row.min_transfer_time) / 60,
      });
    }
  }
  return {
    date: dashed(rowsOf('feed_info')[0].feed_start_date),
    trips: [...trips.values()],
    holidays: [...new Set(rowsOf('calendar_dates').map(row => dashed(row.date)))],
    links,
  };
}
