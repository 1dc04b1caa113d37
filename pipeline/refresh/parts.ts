import * as v from 'valibot';
import { DAY_TYPES, MODES, type DayType, type Mode } from '../../src/transit/model';
import { digestOf, type FeedTrip } from '../feed';
import { earliest } from '../gtfs/times';
import { linesOf } from '../sources/stations';

const NEVER = '1970-01-01';
const date = v.pipe(v.string(), v.isoDate());

export const originSchema = v.pipe(
  v.object({
    mode: v.picklist(MODES),
    dayType: v.picklist(DAY_TYPES),
    source: v.string(),
    /** When the source last wrote these trains down. It says which of two timetables is the newer. */
    date,
    /** The last day on which they were known to be the trains that run. */
    confirmedOn: v.optional(date),
    /** Of the trips as the source gave them, before any correction. */
    digest: v.string(),
    /** Of the losses with which they went in, so that publishing lets those and no others through. */
    settledLosses: v.optional(v.string()),
  }),
  v.transform(origin => ({ ...origin, confirmedOn: origin.confirmedOn ?? origin.date })),
);
export type Origin = v.InferOutput<typeof originSchema>;

export interface Slot {
  mode: Mode;
  dayType: DayType;
}

/** One operator's trains on one day type: the least that a run replaces. */
export interface Part {
  origin: Origin;
  trips: FeedTrip[];
}

/** Trains that a source shows in place of those in force. */
export interface HeldPart extends Part {
  /** On how many days it has shown just these, with no others in between. */
  daysSeen: number;
}

export const isSameSlot = (one: Slot, other: Slot): boolean =>
  one.mode === other.mode && one.dayType === other.dayType;

export function tripsIn({ mode, dayType }: Slot, trips: FeedTrip[]): FeedTrip[] {
  const lineIds = linesOf(mode).map(line => line.id);
  return trips.filter(trip => trip.dayType === dayType && lineIds.includes(trip.lineId));
}

export function partOf(origin: Omit<Origin, 'digest'>, among: FeedTrip[]): Part {
  const trips = tripsIn(origin, among);
  return { origin: { ...origin, digest: digestOf(trips) }, trips };
}

export const isOlder = (origin: Origin, than: Origin): boolean =>
  isSameSlot(origin, than) && origin.digest !== than.digest && origin.date < than.date;

/** The last day on which all of these were known to be current. */
export const confirmedOnOf = (origins: Origin[]): string =>
  earliest(origins.map(origin => origin.confirmedOn));

export const isFromFuture = (origin: Origin, today: string): boolean =>
  origin.date > today || origin.confirmedOn > today;

/** Records dated in the future count as the oldest of all, so that any source may replace them. */
export const distrustFuture = (origin: Origin, today: string): Origin =>
  isFromFuture(origin, today) ? { ...origin, date: NEVER, confirmedOn: NEVER } : origin;
