import { dayTypeOf, openCalendar } from '../../src/transit/calendar';
import { dateOf, dayOfDate, isWeekend, midnightOf } from '../../src/transit/clock';
import { MODES, type DayType, type Mode } from '../../src/transit/model';
import type { Feed } from '../feed';
import { network } from '../network';
import { ADDED, REMOVED } from './calendar';
import { latest } from './times';

const LEAST_DAYS_AHEAD = 30;

const yearOf = (date: string) => parseInt(date, 10);

/** Each operator has services of its own, since they part on days of collective leave. */
export const serviceOf = (mode: Mode, dayType: DayType): string => `${mode.toLowerCase()}-${dayType}`;

/** A feed lasts to the end of the last year whose holidays are listed, or a later one if that end is near. */
export function lastDayOf({ date, holidays }: Feed, today: string): string {
  const soon = dateOf(midnightOf(dayOfDate(today) + LEAST_DAYS_AHEAD));
  return `${yearOf(latest([date, soon, ...holidays]))}-12-31`;
}

/** For each date from Monday to Friday on which an operator runs its weekend trains, the two services' swap. */
export function exceptionsOf(feed: Feed, endsOn: string) {
  const { fixedHolidays } = network;
  const calendar = openCalendar({ ...feed, fixedHolidays });
  const dates = new Set([...feed.holidays, ...feed.collectiveLeave]);
  for (let year = yearOf(feed.date); year <= yearOf(endsOn); year++) {
    const ofYear = fixedHolidays.map(day => `${year}-${day}`);
    ofYear.filter(date => date >= feed.date).forEach(date => dates.add(date));
  }
  return [...dates]
    .filter(date => !isWeekend(dayOfDate(date)))
    .sort()
    .flatMap(date =>
      MODES.filter(mode => dayTypeOf(calendar.kindOf(dayOfDate(date)), mode) === 'weekend').flatMap(mode => [
        { service: serviceOf(mode, 'weekday'), date, type: REMOVED },
        { service: serviceOf(mode, 'weekend'), date, type: ADDED },
      ]),
    );
}
