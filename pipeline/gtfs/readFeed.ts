import { join } from 'node:path';
import { isOpen, withoutClosedStations, type Feed } from '../feed';
import { readCalendar, readExceptions } from './calendar';
import { openFolder, type Folder } from './folder';
import { readTrips } from './readTrips';
import { readTable } from './table';
import { readTransfers } from './transfers';
import { Listing } from './values';

export interface GtfsFeed extends Feed {
  /** The last day of its calendar. Empty if it names none. */
  endsOn: string;
  /** What the files say that a dataset cannot hold. */
  caveats: string[];
}

function readIds(folder: Folder, file: string, column: string): Listing<string> {
  const ids = new Listing<string>(file);
  for (const row of readTable(folder, file, [column])) row.read(column, id => ids.add(id, id.toLowerCase()));
  return ids;
}

/** Reads GTFS, also as a spreadsheet saves it. A fault is one line that names the file, line and cause. */
export function readFeedIn(folder: Folder): GtfsFeed {
  const stops = readIds(folder, 'stops.txt', 'stop_id');
  const routes = readIds(folder, 'routes.txt', 'route_id');
  const { services, ...span } = readCalendar(folder);
  const { listed, caveats } = readTrips(folder, { stops, routes, services });
  const links = readTransfers(folder, stops, listed).filter(link => isOpen(link.fromId) && isOpen(link.toId));
  const trips = withoutClosedStations([...listed.items.values()].flat());
  if (trips.length === 0) {
    throw new Error(`${join(folder.path, 'trips.txt')}: the file has no trip that runs.`);
  }
  return { ...span, ...readExceptions(folder, services), trips, links, caveats };
}

/** Reads a GTFS folder or zip file. */
export const readFeed = (path: string): GtfsFeed => readFeedIn(openFolder(path));
