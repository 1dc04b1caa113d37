import {
  dayOf,
  midnightOf,
  SERVICE_DAY_START,
  sinceMidnight,
  type Day,
  type Minute,
} from '../../transit/clock';
import type { TimeKind } from '../../transit/model';

export const DAYS_OFFERED = 7;
const NOON = 12 * 60;

/** A time as the rider sets it in the sheet. */
export interface Draft {
  at: Minute;
  kind: TimeKind;
  /** The day shown as chosen. It is the date of `at`, except that tonight's small hours can be under today. */
  day: Day;
}

/** From noon on, the small hours ahead are nearer than those gone, and a rider calls them tonight. */
export const isTonight = (at: Minute, now: Minute): boolean =>
  sinceMidnight(now) >= NOON && dayOf(at) === dayOf(now) + 1 && sinceMidnight(at) < SERVICE_DAY_START;

export const draftOf = (at: Minute, kind: TimeKind, now: Minute): Draft => ({
  at,
  kind,
  day: dayOf(isTonight(at, now) ? now : at),
});

export function withTime(draft: Draft, minutes: number, now: Minute): Draft {
  const dayAfter = midnightOf(draft.day + 1) + minutes;
  return { ...draft, at: isTonight(dayAfter, now) ? dayAfter : midnightOf(draft.day) + minutes };
}

export const withDay = (draft: Draft, day: Day, now: Minute): Draft =>
  withTime({ ...draft, day }, sinceMidnight(draft.at), now);

/** Minutes carry into hours and hours into days, as far as the days on offer. */
export function shifted(draft: Draft, minutes: number, now: Minute): Draft {
  const at = draft.at + minutes;
  const daysAhead = dayOf(at) - dayOf(now);
  if (daysAhead < 0 || daysAhead >= DAYS_OFFERED) return draft;
  return { ...draft, at, day: isTonight(at, now) ? draft.day : dayOf(at) };
}

/** Midnight may pass while the sheet is open, and yesterday is not on offer. */
export const stillOnOffer = (draft: Draft | undefined, now: Minute): Draft | undefined =>
  draft && dayOf(draft.at) >= dayOf(now) ? { ...draft, day: Math.max(draft.day, dayOf(now)) } : undefined;

/** How far the minute dial has turned to reach a minute, the short way round. */
export const turnTo = (minute: number, at: Minute): number => ((minute - (at % 60) + 90) % 60) - 30;

/** Nobody can arrive now, so "Arrive by" starts about an hour ahead. */
export const firstArrival = (now: Minute): Minute => Math.ceil((now + 60) / 15) * 15;
