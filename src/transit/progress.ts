import type { Minute } from './clock';
import type { Itinerary, Ride } from './itinerary';
import type { Journey } from './journey';
import type { Call } from './trains';

/** Further off than this, a departure is not counted down. */
export const COUNTDOWN_MINUTES = 120;

/** Where the timetable puts a rider. */
export interface Progress {
  stage: 'before' | 'onFoot' | 'riding' | 'arrived';
  /** The ride that they are on, or that comes next. */
  index: number;
}

/** In the minute of its departure, a train can still be caught. */
export const hasLeft = (journey: Journey, now: Minute): boolean => journey.depart < now;

export const isUnderWay = (journey: Journey, now: Minute): boolean =>
  hasLeft(journey, now) && now <= journey.arrive;

export const nearestCall = ({ sections }: Ride, now: Minute): Call =>
  sections
    .flatMap(section => section.calls)
    .reduce((nearest, call) => (Math.abs(call.at - now) <= Math.abs(nearest.at - now) ? call : nearest));

export function progressOf({ journey, rides }: Itinerary, now: Minute): Progress {
  if (!hasLeft(journey, now)) return { stage: 'before', index: 0 };
  const index = rides.findIndex(({ leg }) => now <= leg.arrive);
  if (index < 0) return { stage: now <= journey.arrive ? 'onFoot' : 'arrived', index: rides.length };
  return { stage: now <= rides[index].leg.depart ? 'onFoot' : 'riding', index };
}
