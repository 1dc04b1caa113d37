import { fromServiceTime } from '../src/transit/clock';
import type { Edge, Link, ServiceTime, Trip } from '../src/transit/model';

export interface Call {
  stationId: string;
  time: ServiceTime;
  /** Past that minute. The GTFS feed keeps them, and the dataset drops them. */
  seconds?: number;
  /** Whether the operator gives this time: GTFS's `timepoint`. */
  exact?: boolean;
}

export interface FeedTrip extends Trip {
  stops: Call[];
}

/** A timetable of the whole network, wherever it came from. */
export interface Feed {
  /** "YYYY-MM-DD". */
  date: string;
  trips: FeedTrip[];
  /** Holidays and minutes on foot that the feed itself lists. */
  holidays: string[];
  links: Link[];
}

/** Equal for two trips that call at the same stations in the same minutes. */
export const timingOf = (trip: Trip): string =>
  trip.stops.map(stop => `${stop.stationId} ${stop.time}`).join(', ');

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
