import { createHash } from 'node:crypto';
import * as v from 'valibot';
import { DAY_TYPES, MODES, type DayType, type Mode } from '../../src/transit/model';
import { timingOf, type FeedTrip } from '../feed';
import { linesOf } from '../sources/stations';

export const originSchema = v.object({
  mode: v.picklist(MODES),
  dayType: v.picklist(DAY_TYPES),
  source: v.string(),
  date: v.pipe(v.string(), v.isoDate()),
  /** Of the trips as the source gave them, before any correction. */
  digest: v.string(),
});
export type Origin = v.InferOutput<typeof originSchema>;

/** One operator's trains on one day type: the least that a run replaces. */
export interface Part {
  origin: Origin;
  trips: FeedTrip[];
}

export const digestOf = (trips: FeedTrip[]): string =>
  createHash('sha256')
    .update(
      trips
        .map(trip => [trip.lineId, trip.trainNo, trip.continuesAs, timingOf(trip)].join())
        .sort()
        .join('\n'),
    )
    .digest('hex');

export function tripsIn({ mode, dayType }: { mode: Mode; dayType: DayType }, trips: FeedTrip[]): FeedTrip[] {
  const lineIds = linesOf(mode).map(line => line.id);
  return trips.filter(trip => trip.dayType === dayType && lineIds.includes(trip.lineId));
}

export function partOf(origin: Omit<Origin, 'digest'>, among: FeedTrip[]): Part {
  const trips = tripsIn(origin, among);
  return { origin: { ...origin, digest: digestOf(trips) }, trips };
}

/** Empty where there are no parts. */
export const newestDate = (parts: Part[]): string =>
  parts
    .map(part => part.origin.date)
    .sort()
    .at(-1) ?? '';
