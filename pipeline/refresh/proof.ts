import { describeLosses, notAccepted } from '../checks/acceptance';
import type { Loss } from '../checks/losses';
import { timingOf, type FeedTrip } from '../feed';
import { KRL_BOARDS } from '../sources';
import type { HeldPart, Part } from './parts';

const DAYS_FOR_NEW_BOARDS = 2;
/** More than a week of weekdays, or two weekends: longer than a holiday or engineering works last. */
const DAYS_FOR_A_LOSS = 6;
/** On each KRL line, more than this share of the trains run on both day types. */
const LEAST_SHARE_DAILY = 0.9;

/** Trains that would replace those in force. */
export interface Change {
  from: Part;
  to: HeldPart;
  losses: Loss[];
}

function newTripsOf({ from, to }: Change): FeedTrip[] {
  const known = new Set(from.trips.map(timingOf));
  return to.trips.filter(trip => !known.has(timingOf(trip)));
}

/** Whether the other day type's boards have the same new times. Each line counts alone, as works touch only one. */
function isSeconded(change: Change, others: Change[]): boolean {
  const [ours, theirs] = [newTripsOf(change), new Set(others.flatMap(newTripsOf).map(timingOf))];
  const byLine = [...new Set(ours.map(trip => trip.lineId))].map(id =>
    ours.filter(trip => trip.lineId === id),
  );
  const agrees = (trips: FeedTrip[]) =>
    trips.filter(trip => theirs.has(timingOf(trip))).length >= LEAST_SHARE_DAILY * trips.length;
  return byLine.length > 0 && byLine.every(agrees);
}

/** Why a change must wait, if it must. */
export function reasonToHold(change: Change, others: Change[], accepted: string[]): string | undefined {
  const { daysSeen, origin } = change.to;
  const until = (days: number) => `until they have been seen on ${days} days (so far ${daysSeen}).`;
  if (change.losses.length === 0) {
    // The other sources give a timetable, but boards give one day, which may be an odd one.
    const isOneDay = origin.source === KRL_BOARDS.name && daysSeen < DAYS_FOR_NEW_BOARDS;
    return isOneDay && !isSeconded(change, others) ? until(DAYS_FOR_NEW_BOARDS) : undefined;
  }
  const losses = notAccepted(change.losses, accepted);
  if (losses.some(loss => loss.grave)) return `until they are accepted by hand. ${describeLosses(losses)}`;
  if (losses.length > 0 && daysSeen < DAYS_FOR_A_LOSS) {
    return `${until(DAYS_FOR_A_LOSS)} ${describeLosses(losses)}`;
  }
}
