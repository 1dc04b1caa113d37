import { stringify } from 'csv-stringify/sync';
import { operators } from '../../data/operators';
import { DAY_TYPES, MODES, type Mode } from '../../src/transit/model';
import { digestOf, type Feed } from '../feed';
import { network } from '../network';
import { DAYS, WEEK } from './calendar';
import { exceptionsOf, lastDayOf, serviceOf } from './services';
import { writeTime } from './times';
import { TRANSFER } from './transfers';

const ROUTE_TYPES: Record<Mode, number> = { KRL: 2, MRT: 1, LRT: 1 };
const PUBLISHER = [
  'Sambung, from Shiori Labs’ Commute data and OpenStreetMap',
  'https://github.com/ShioriLabs/commute',
];

const names = new Map(network.stations.map(station => [station.id, station.name]));
const modes = Object.fromEntries(network.lines.map(line => [line.id, line.mode]));
const compact = (date: string) => date.replaceAll('-', '');

const TABLES: Record<string, [header: string, rowsOf: (feed: Feed, endsOn: string) => unknown[][]]> = {
  'agency.txt': [
    'agency_id agency_name agency_url agency_timezone',
    () => MODES.map(mode => [mode, operators[mode].name, operators[mode].url, 'Asia/Jakarta']),
  ],
  'feed_info.txt': [
    'feed_publisher_name feed_publisher_url feed_lang feed_start_date feed_end_date feed_version',
    (feed, endsOn) => [
      [...PUBLISHER, 'id', compact(feed.date), compact(endsOn), digestOf(feed.trips).slice(0, 12)],
    ],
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
    (feed, endsOn) =>
      MODES.flatMap(mode =>
        DAY_TYPES.map(dayType => [
          serviceOf(mode, dayType),
          ...WEEK.map(day => Number(DAYS[dayType].includes(day))),
          compact(feed.date),
          compact(endsOn),
        ]),
      ),
  ],
  'calendar_dates.txt': [
    'service_id date exception_type',
    (feed, endsOn) =>
      exceptionsOf(feed, endsOn).map(({ service, date, type }) => [service, compact(date), type]),
  ],
  'trips.txt': [
    'route_id service_id trip_id trip_short_name trip_headsign',
    feed =>
      feed.trips.map(({ lineId, dayType, id, trainNo, stops }) => [
        lineId,
        serviceOf(modes[lineId], dayType),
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
export function gtfsFiles(feed: Feed, today: string): Record<string, string> {
  const sorted = { ...feed, trips: [...feed.trips].sort((a, b) => (a.id < b.id ? -1 : 1)) };
  return Object.fromEntries(
    Object.entries(TABLES).map(([name, [header, rowsOf]]) => [
      name,
      stringify([header.split(' '), ...rowsOf(sorted, lastDayOf(feed, today))]),
    ]),
  );
}
