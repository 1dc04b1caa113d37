import { openCalendar, type Calendar, type DayKind } from '../calendar';
import { stationsOn, type Line, type Station } from '../model';
import type { Ends } from '../query';
import { buildSchedule, type Schedule } from '../search/schedule';
import type { DatasetFile } from './format';

export interface Dataset {
  file: DatasetFile;
  version: string;
  estimated: boolean;
  stations: Station[];
  lines: Line[];
  calendar: Calendar;
  /** A station's place in `stations`, which is how the planner names it. */
  stationIndex: ReadonlyMap<string, number>;
  /** Nothing where an update has removed the station. */
  findStation(id: string | undefined): Station | undefined;
  hasEnds(ends: Ends): boolean;
  /** For ids that come from this dataset. */
  station(id: string): Station;
  line(id: string): Line;
  /** The trains of a kind of day, laid out for searching when first asked for. */
  scheduleOf(kind: DayKind): Schedule;
}

function known<T>(value: T | undefined, id: string): T {
  if (value === undefined) throw new Error(`"${id}" is not in this dataset.`);
  return value;
}

/** Takes a file that the builder made or `checkDataset` has passed. */
export function openDataset(file: DatasetFile): Dataset {
  const stationIndex = new Map<string, number>();
  const stations = file.stations.map(({ id, name, lat, lon, aliases }, index): Station => {
    stationIndex.set(id, index);
    return { id, name, lat, lon, aliases: aliases ?? [], modes: [], lineIds: [], linkedIds: [] };
  });
  const findStation = (id = '') => {
    const index = stationIndex.get(id);
    return index === undefined ? undefined : stations[index];
  };
  const station = (id: string) => known(findStation(id), id);
  file.lines.forEach(line =>
    stationsOn(line).forEach(id => {
      const { lineIds, modes } = station(id);
      lineIds.push(line.id);
      if (!modes.includes(line.mode)) modes.push(line.mode);
    }),
  );
  file.walks.forEach(({ from, to }) => stations[from].linkedIds.push(stations[to].id));
  const calendar = openCalendar(file);
  const schedules: Partial<Record<DayKind, Schedule>> = {};

  return {
    file,
    version: file.version,
    estimated: file.estimated,
    stations,
    lines: file.lines,
    calendar,
    stationIndex,
    findStation,
    hasEnds: ends => stationIndex.has(ends.originId) && stationIndex.has(ends.destinationId),
    station,
    line: id =>
      known(
        file.lines.find(line => line.id === id),
        id,
      ),
    scheduleOf: kind =>
      (schedules[kind === 'holiday' ? 'weekend' : kind] ??= buildSchedule(file, stations, kind)),
  };
}
