import { dayTypeOf, type DayKind } from '../../src/transit/calendar';
import { dayOfDate, isWeekend } from '../../src/transit/clock';
import { DAY_TYPES, type DayType } from '../../src/transit/model';
import { network } from '../network';
import type { Folder } from './folder';
import { readOptionalTable, readTable, type Row } from './table';
import { earliest, latest } from './times';
import { choice, Listing, readDate } from './values';

export const DAYS: Record<DayType, string[]> = {
  weekday: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
  weekend: ['saturday', 'sunday'],
};
export const WEEK = [...DAYS.weekday, ...DAYS.weekend];
/** The values of `exception_type`. */
export const [ADDED, REMOVED] = [1, 2];

export interface Service {
  dayTypes: DayType[];
  /** Filled in as the trips are read. */
  lineIds: Set<string>;
}

const restsOnLeave = (lineId: string) =>
  network.lines.some(line => line.id === lineId && dayTypeOf('collectiveLeave', line.mode) === 'weekend');

function runsOn(row: Row, dayType: DayType): boolean {
  const [flag, other] = new Set(DAYS[dayType].map(day => row.read(day, choice(0, 1))));
  if (other !== undefined) {
    throw row.fault(`a service must run on all or none of ${DAYS[dayType].join(', ')}.`);
  }
  return flag === 1;
}

/**
 * The planner knows one exception: a date on which the weekend's trains run. It is collective leave if
 * it touches only the operators that change on such a day, and else a holiday.
 */
export function readExceptions(folder: Folder, services: Listing<Service>) {
  const kinds = new Map<string, DayKind>();
  const columns = ['service_id', 'date', 'exception_type'];
  for (const row of readOptionalTable(folder, 'calendar_dates.txt', columns)) {
    const { dayTypes, lineIds } = row.read('service_id', services.find);
    if (lineIds.size === 0) continue;
    const date = row.read('date', readDate);
    const runs = row.read('exception_type', choice(ADDED, REMOVED)) === ADDED;
    const fits = (dayType: DayType) => dayTypes.includes(dayType) === runs;
    if (fits('weekend') && !fits('weekday')) {
      const isLeave = [...lineIds].every(restsOnLeave);
      if (kinds.get(date) !== 'holiday') kinds.set(date, isLeave ? 'collectiveLeave' : 'holiday');
    } else if (!fits(isWeekend(dayOfDate(date)) ? 'weekend' : 'weekday')) {
      throw row.fault('the only exception allowed is a holiday that runs the weekend service.');
    }
  }
  const datesOf = (kind: DayKind) => [...kinds.keys()].filter(date => kinds.get(date) === kind).sort();
  return { holidays: datesOf('holiday'), collectiveLeave: datesOf('collectiveLeave') };
}

/** The services, and the dates between which all of them and the feed itself are in force. */
export function readCalendar(folder: Folder) {
  const services = new Listing<Service>('calendar.txt');
  const rows = readTable(folder, 'calendar.txt', ['service_id', ...WEEK, 'start_date']);
  const info = readOptionalTable(folder, 'feed_info.txt', [], ['feed_start_date', 'feed_end_date']);
  const datesIn = (table: Row[], column: string) =>
    table.flatMap(row => row.optional(column, readDate) ?? []);
  const start = latest(rows.map(row => row.read('start_date', readDate)));
  for (const row of rows) {
    const dayTypes = DAY_TYPES.filter(dayType => runsOn(row, dayType));
    row.read('service_id', id => services.add(id, { dayTypes, lineIds: new Set() }));
    if ((row.optional('end_date', readDate) ?? start) < start) {
      throw row.fault(`this service ends before ${start}, when another starts. A feed holds one timetable.`);
    }
  }
  return {
    services,
    date: latest([start, ...datesIn(info, 'feed_start_date')]),
    endsOn: earliest([...datesIn(rows, 'end_date'), ...datesIn(info, 'feed_end_date')]),
  };
}
