import { dateOf, dayOfDate, isWeekend, midnightOf, type Day } from './clock';
import type { DatasetFile } from './dataset/format';
import type { DayType, Mode } from './model';

/** A holiday or a day of collective leave that falls on a weekend is simply a weekend. */
export type DayKind = 'weekday' | 'weekend' | 'holiday' | 'collectiveLeave';

export interface Calendar {
  kindOf(day: Day): DayKind;
  /** The end of the last year whose holidays are listed. After it, only the fixed ones are known. */
  lastListedDay: Day;
}

/** The timetable that an operator runs. On collective leave, KRL alone keeps its weekday one. */
export const dayTypeOf = (kind: DayKind, mode: Mode): DayType =>
  kind === 'weekday' || (kind === 'collectiveLeave' && mode === 'KRL') ? 'weekday' : 'weekend';

export function openCalendar({
  holidays,
  fixedHolidays,
  collectiveLeave,
}: Pick<DatasetFile, 'holidays' | 'fixedHolidays' | 'collectiveLeave'>): Calendar {
  function lookUp(day: Day): DayKind {
    const date = dateOf(midnightOf(day));
    if (isWeekend(day)) return 'weekend';
    if (holidays.includes(date) || fixedHolidays.includes(date.slice(5))) return 'holiday';
    return collectiveLeave.includes(date) ? 'collectiveLeave' : 'weekday';
  }
  const kinds: Record<Day, DayKind> = {};
  // A list that has only a year's fixed holidays does not know that year's decree.
  const decreed = holidays.filter(date => !fixedHolidays.includes(date.slice(5))).sort();
  return {
    kindOf: day => (kinds[day] ??= lookUp(day)),
    lastListedDay: dayOfDate(`${decreed.pop()?.slice(0, 4) ?? 1970}-12-31`),
  };
}
