import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Feed } from '../feed';
import { readCalendar } from './calendar';
import { readTrips } from './readTrips';
import { readOptionalTable, readTable } from './table';
import { readTransfers } from './transfers';
import { Listing, readDate } from './values';

function readIds(folder: string, file: string, column: string): Listing<string> {
  const ids = new Listing<string>(file);
  for (const row of readTable(folder, file, [column])) row.read(column, id => ids.add(id, id.toLowerCase()));
  return ids;
}

/** Reads a GTFS folder, also as a spreadsheet saves it. A fault is one line that names the file, line and cause. */
export function readFeed(folder: string): Feed {
  if (!existsSync(folder) || !statSync(folder).isDirectory()) {
    throw new Error(`${folder}: there is no such folder.`);
  }
  const stops = readIds(folder, 'stops.txt', 'stop_id');
  const routes = readIds(folder, 'routes.txt', 'route_id');
  const { services, start, holidays } = readCalendar(folder);
  const listed = readTrips(folder, { stops, routes, services });
  const links = readTransfers(folder, stops, listed);
  const trips = [...listed.items.values()].flat();
  if (trips.length === 0) throw new Error(`${join(folder, 'trips.txt')}: the file has no trip that runs.`);
  const [info] = readOptionalTable(folder, 'feed_info.txt', [], ['feed_start_date']);
  return { date: info?.optional('feed_start_date', readDate) ?? start, trips, holidays, links };
}
