import { dayOfDate, isWeekend } from '../../src/transit/clock';
import { DAY_TYPES, type DayType } from '../../src/transit/model';
import { readOptionalTable, readTable, type Row } from './table';
import { choice, Listing, readDate } from './values';

export const DAYS: Record<DayType, string[]> = {
  weekday: ['monday', 'tuesday', 'wednesday', 'thursday', 'friday'],
  weekend: ['saturday', 'sunday'],
};
export const WEEK = [...DAYS.weekday, ...DAYS.weekend];
/** The values of `exception_type`. */
export const [ADDED, REMOVED] = [1, 2];

function runsOn(row: Row, dayType: DayType): boolean {
  const [flag, other] = new Set(DAYS[dayType].map(day => row.read(day, choice(0, 1))));
  if (other !== undefined) {
    throw row.fault(`a service must run on all or none of ${DAYS[dayType].join(', ')}.`);
  }
  return flag === 1;
}

/** The planner knows one kind of exception: a date on which the weekend's trains run. */
function readHolidays(folder: string, services: Listing<DayType[]>): string[] {
  const holidays = new Set<string>();
  for (const row of readOptionalTable(folder, 'calendar_dates.txt', [
    'service_id',
    'date',
    'exception_type',
  ])) {
    const dayTypes = row.read('service_id', services.find);
    const date = row.read('date', readDate);
    const runs = row.read('exception_type', choice(ADDED, REMOVED)) === ADDED;
    const fits = (dayType: DayType) => dayTypes.includes(dayType) === runs;
    if (fits('weekend') && !fits('weekday')) holidays.add(date);
    else if (!fits(isWeekend(dayOfDate(date)) ? 'weekend' : 'weekday')) {
      throw row.fault('the only exception allowed is a holiday that runs the weekend service.');
    }
  }
  return [...holidays].sort();
}

/** Each service's day types, the holidays, and the first date on which every service is in force. */
export function readCalendar(folder: string) {
  const services = new Listing<DayType[]>('calendar.txt');
  const rows = readTable(folder, 'calendar.txt', ['service_id', ...WEEK, 'start_date']);
  const [start] = rows
    .map(row => row.read('start_date', readDate))
    .sort()
    .reverse();
  for (const row of rows) {
    const dayTypes = DAY_TYPES.filter(dayType => runsOn(row, dayType));
    row.read('service_id', id => services.add(id, dayTypes));
    if ((row.optional('end_date', readDate) ?? start) < start) {
      throw row.fault(`this service ends before ${start}, when another starts. A feed holds one timetable.`);
    }
  }
  return { services, start, holidays: readHolidays(folder, services) };
}
