import type { Minute } from './clock';
import type { Heading } from './courses';
import type { Leg } from './journey';
import { lastCallOf, runsLeg, type Train } from './trains';

export const REASONS = ['endsShort', 'otherBranch', 'skips', 'slower'] as const;

/** A train that leaves before the rider's own and looks like it, but will not do. */
export interface WrongTrain {
  at: Minute;
  heading: Heading;
  reason: (typeof REASONS)[number];
}

const looksAlike = (a: Heading, b: Heading) => a.direction === b.direction || a.aheadIds[0] === b.aheadIds[0];

function reasonAgainst(train: Train, own: Heading, leg: Leg): WrongTrain['reason'] | undefined {
  const { aheadIds, skippedIds } = train.heading;
  const stops = aheadIds.indexOf(leg.toId) + 1;
  if (stops > 0 && lastCallOf(train.ride(stops)).at <= leg.arrive) return undefined;
  if (skippedIds.includes(leg.toId)) return 'skips';
  const way = own.aheadIds.slice(0, leg.stops).concat(own.skippedIds);
  const keepsToTheWay = aheadIds.slice(0, stops || undefined).every(id => way.includes(id));
  if (!keepsToTheWay) return 'otherBranch';
  return stops > 0 ? 'slower' : 'endsShort';
}

/**
 * Which of the `earlier` trains from a leg's station its rider must let go. They are counted from the last
 * one that runs the same leg and cannot be caught: a rider who was there for that one would be on it.
 * The answer is `complete` if they reach back that far.
 */
export function wrongTrainsAmong(earlier: Train[], own: Heading, leg: Leg) {
  const wrongTrains: WrongTrain[] = [];
  for (let i = earlier.length - 1; i >= 0; i--) {
    const { at, heading } = earlier[i];
    if (!looksAlike(heading, own)) continue;
    const reason = reasonAgainst(earlier[i], own, leg);
    if (reason) wrongTrains.unshift({ at, heading, reason });
    else if (at < leg.ready && runsLeg(earlier[i], leg)) return { wrongTrains, complete: true };
  }
  return { wrongTrains, complete: false };
}
