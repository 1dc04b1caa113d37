import { createHash } from 'node:crypto';
import { closedStations } from '../data/operators';
import { fromServiceTime } from '../src/transit/clock';
import type { Edge, Link, ServiceTime, Trip } from '../src/transit/model';

export interface StopTime {
  stationId: string;
  time: ServiceTime;
  /** Past that minute. The GTFS feed keeps them, and the dataset drops them. */
  seconds?: number;
  /** Whether the operator gives this time: GTFS's `timepoint`. */
  exact?: boolean;
}

export interface FeedTrip extends Trip {
  stops: StopTime[];
}

/** A timetable of the whole network, wherever it came from. */
export interface Feed {
  /** The day from which these trains run, as "YYYY-MM-DD". */
  date: string;
  trips: FeedTrip[];
  /** Days off and minutes on foot that the feed itself lists. */
  holidays: string[];
  collectiveLeave: string[];
  links: Link[];
}

/** Equal for two trips that call at the same stations in the same minutes. */
export const timingOf = (trip: Trip): string =>
  trip.stops.map(stop => `${stop.stationId} ${stop.time}`).join(', ');

/** Equal for the same lines in any order. */
export const hashOf = (lines: string[]): string =>
  createHash('sha256')
    .update([...lines].sort().join('\n'))
    .digest('hex');

export const digestOf = (trips: Trip[]): string =>
  hashOf(trips.map(trip => [trip.lineId, trip.trainNo, trip.continuesAs, timingOf(trip)].join()));

export const isOpen = (stationId: string): boolean => !closedStations.includes(stationId);

/** Records from before a station closed still call there. */
export const withoutClosedStations = (trips: FeedTrip[]): FeedTrip[] =>
  trips
    .map(trip => ({ ...trip, stops: trip.stops.filter(call => isOpen(call.stationId)) }))
    .filter(trip => trip.stops.length > 1);

export function edgesOf(trips: Trip[]): Edge[] {
  const edges = new Map<string, Edge>();
  for (const { lineId, stops } of trips) {
    stops.slice(1).forEach(({ stationId: toId, time }, i) => {
      const fromId = stops[i].stationId;
      const minutes = fromServiceTime(time) - fromServiceTime(stops[i].time);
      const key = `${lineId} ${fromId} ${toId}`;
      if (minutes < (edges.get(key)?.minutes ?? Infinity)) edges.set(key, { fromId, toId, lineId, minutes });
    });
  }
  return [...edges.values()];
}
