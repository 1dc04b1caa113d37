import type { ServiceTime } from './model';

/** Whole minutes since 1970-01-01 00:00 on Jakarta's clock, whatever the phone's zone. */
export type Minute = number;
/** Whole days since 1970-01-01 on Jakarta's calendar. */
export type Day = number;

/** "Now" is not a time until it is used. */
export type When = Minute | 'now';

export const DAY_MINUTES = 1440;
/** A service day runs from 03:00 to 02:59. */
export const SERVICE_DAY_START = 180;
const JAKARTA_OFFSET = 7 * 60;
const MINUTE_MS = 60_000;

export const minuteAt = (epochMs: number): Minute => Math.floor(epochMs / MINUTE_MS) + JAKARTA_OFFSET;
export const epochOf = (minute: Minute): number => (minute - JAKARTA_OFFSET) * MINUTE_MS;

export const dayOf = (minute: Minute): Day => Math.floor(minute / DAY_MINUTES);
export const serviceDayOf = (minute: Minute): Day => dayOf(minute - SERVICE_DAY_START);
export const midnightOf = (day: Day): Minute => day * DAY_MINUTES;
export const dawnOf = (serviceDay: Day): Minute => midnightOf(serviceDay) + SERVICE_DAY_START;
export const sinceMidnight = (minute: Minute): number => minute - midnightOf(dayOf(minute));

/** Weekday 0 is Sunday, and month 0 is January. */
export function calendarOf(day: Day) {
  const date = new Date(midnightOf(day) * MINUTE_MS);
  return { weekday: date.getUTCDay(), date: date.getUTCDate(), month: date.getUTCMonth() };
}

export const isWeekend = (day: Day): boolean => (day + 5) % 7 < 2;

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const toServiceTime = (minutes: number): ServiceTime =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const fromServiceTime = (time: ServiceTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** What the station clock shows, as "HH:MM". */
export const clockText = (minute: Minute): string => toServiceTime(sinceMidnight(minute));

/** As "YYYY-MM-DDTHH:MM". */
export const toStamp = (minute: Minute): string => new Date(minute * MINUTE_MS).toISOString().slice(0, 16);

/** Reads "YYYY-MM-DDTHH:MM". A date that does not exist, such as 30 February, gives nothing. */
export function fromStamp(stamp: string): Minute | undefined {
  const minute = Date.parse(`${stamp}:00Z`) / MINUTE_MS;
  return Number.isNaN(minute) || toStamp(minute) !== stamp ? undefined : minute;
}

/** Reads a valid "YYYY-MM-DD". */
export const dayOfDate = (date: string): Day => dayOf(Date.parse(date) / MINUTE_MS);

/** As "YYYY-MM-DD". */
export const dateOf = (minute: Minute): string => toStamp(minute).slice(0, 10);
