import { stringify } from 'csv-stringify/sync';
import { operators } from '../../data/operators';
import { dayOfDate, isWeekend } from '../../src/transit/clock';
import { DAY_TYPES, MODES, type Mode } from '../../src/transit/model';
import type { Feed } from '../feed';
import { network } from '../network';
import { ADDED, DAYS, REMOVED, WEEK } from './calendar';
import { writeTime } from './times';
import { TRANSFER } from './transfers';

const ROUTE_TYPES: Record<Mode, number> = { KRL: 2, MRT: 1, LRT: 1 };
const PUBLISHER = [
  'Sambung, from Shiori Labs’ Commute data and OpenStreetMap',
  'https://github.com/ShioriLabs/commute',
];

const names = new Map(network.stations.map(station => [station.id, station.name]));
const compact = (date: string) => date.replaceAll('-', '');

/** A feed lasts to the end of the last year whose holidays are known. */
function spanOf({ date, holidays }: Feed): string[] {
  const year = Math.max(...[date, ...holidays].map(day => parseInt(day, 10)));
  return [compact(date), `${year}1231`];
}

const TABLES: Record<string, [header: string, rowsOf: (feed: Feed) => unknown[][]]> = {
  'agency.txt': [
    'agency_id agency_name agency_url agency_timezone',
    () => MODES.map(mode => [mode, operators[mode].name, operators[mode].url, 'Asia/Jakarta']),
  ],
  'feed_info.txt': [
    'feed_publisher_name feed_publisher_url feed_lang feed_start_date feed_end_date feed_version',
    feed => [[...PUBLISHER, 'id', ...spanOf(feed), feed.date]],
  ],
  'stops.txt': [
    'stop_id stop_name stop_lat stop_lon',
    () => network.stations.map(({ id, name, lat, lon }) => [id, name, lat, lon]),
  ],
  'routes.txt': [
    'route_id agency_id route_short_name route_long_name route_type route_color',
    () =>
      network.lines.map(({ id, mode, code, name, colour }) => [
        id,
        mode,
        code,
        `${name} Line`,
        ROUTE_TYPES[mode],
        colour.slice(1),
      ]),
  ],
  'calendar.txt': [
    `service_id ${WEEK.join(' ')} start_date end_date`,
    feed =>
      DAY_TYPES.map(type => [type, ...WEEK.map(day => Number(DAYS[type].includes(day))), ...spanOf(feed)]),
  ],
  'calendar_dates.txt': [
    'service_id date exception_type',
    feed =>
      feed.holidays
        .filter(date => !isWeekend(dayOfDate(date)))
        .flatMap(date => [
          ['weekday', compact(date), REMOVED],
          ['weekend', compact(date), ADDED],
        ]),
  ],
  'trips.txt': [
    'route_id service_id trip_id trip_short_name trip_headsign',
    feed =>
      feed.trips.map(({ lineId, dayType, id, trainNo, stops }) => [
        lineId,
        dayType,
        id,
        trainNo,
        names.get(stops[stops.length - 1].stationId),
      ]),
  ],
  'stop_times.txt': [
    'trip_id arrival_time departure_time stop_id stop_sequence timepoint',
    feed =>
      feed.trips.flatMap(({ id, stops }) =>
        stops.map((call, i) => [
          id,
          writeTime(call),
          writeTime(call),
          call.stationId,
          i + 1,
          call.exact ? 1 : 0,
        ]),
      ),
  ],
  'transfers.txt': [
    'from_stop_id to_stop_id from_trip_id to_trip_id transfer_type min_transfer_time',
    feed => [
      ...feed.links.map(link => [link.fromId, link.toId, '', '', TRANSFER.onFoot, link.minutes * 60]),
      ...feed.trips.flatMap(({ id, continuesAs, stops }) => {
        const { stationId } = stops[stops.length - 1];
        return continuesAs ? [[stationId, stationId, id, continuesAs, TRANSFER.stayAboard, '']] : [];
      }),
    ],
  ],
};

export const GTFS_FILES = Object.keys(TABLES);

/** The text of each GTFS file. Trips go in order of id, so that a change of source moves no rows. */
export function gtfsFiles(feed: Feed): Record<string, string> {
  const sorted = { ...feed, trips: [...feed.trips].sort((a, b) => (a.id < b.id ? -1 : 1)) };
  return Object.fromEntries(
    Object.entries(TABLES).map(([name, [header, rowsOf]]) => [
      name,
      stringify([header.split(' '), ...rowsOf(sorted)]),
    ]),
  );
}
