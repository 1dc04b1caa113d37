import { openCalendar } from '../../src/transit/calendar';
import { dayOfDate } from '../../src/transit/clock';
import { MODES } from '../../src/transit/model';
import type { GtfsFeed } from '../gtfs/readFeed';
import { network } from '../network';
import { confirmedOnOf, type Origin } from '../refresh/parts';

/** The open copy changes about monthly, and the app tells riders after 60 days. */
const MOST_DAYS_UNCONFIRMED = 45;
const HOLIDAY_NOTICE_DAYS = 60;

/** Why these are not the trains that run today, if they are not. */
export function calendarFaults({ date, endsOn }: GtfsFeed, today: string): string[] {
  if (date > today) return [`The feed’s calendar starts only on ${date}, and today is ${today}.`];
  return endsOn && endsOn < today ? [`The feed’s calendar ended on ${endsOn}.`] : [];
}

/** What has gone unconfirmed for too long, or is about to run out. */
export function overdue(origins: Origin[], today: string): string[] {
  const alarms = MODES.flatMap(mode => {
    const confirmedOn = confirmedOnOf(origins.filter(origin => origin.mode === mode));
    return dayOfDate(today) - dayOfDate(confirmedOn) > MOST_DAYS_UNCONFIRMED
      ? `${mode}’s times were last confirmed on ${confirmedOn}. Compare them with the operator’s, and if they hold, run again with --confirm ${mode}`
      : [];
  });
  const daysLeft = Math.max(0, openCalendar(network).lastListedDay - dayOfDate(today));
  if (daysLeft < HOLIDAY_NOTICE_DAYS) {
    alarms.push(
      `The holiday list has ${daysLeft} days left. Add the next decree’s dates to data/holidays.ts.`,
    );
  }
  return alarms;
}
