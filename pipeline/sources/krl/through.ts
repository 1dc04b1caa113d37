import { lineChanges, loop } from '../../../data/krl';
import type { FeedTrip } from '../../feed';
import { secondsOf } from '../../gtfs/times';

const endOf = (trip: FeedTrip) => trip.stops[trip.stops.length - 1];

function meets(trip: FeedTrip, next: FeedTrip, place: { stationId: string; withinMinutes: number }): boolean {
  const [end, start] = [endOf(trip), next.stops[0]];
  const wait = secondsOf(start) - secondsOf(end);
  return (
    [end, start].every(call => call.stationId === place.stationId) &&
    wait >= 0 &&
    wait <= place.withinMinutes * 60
  );
}

function goesOnAs(trip: FeedTrip, next: FeedTrip): boolean {
  const change = lineChanges.find(({ from, to }) => trip.trainNo === from && next.trainNo === to);
  if (change) return meets(trip, next, change);
  const sides = [trip.stops.at(-2)?.stationId, next.stops[1].stationId];
  return loop.sides.every(side => sides.includes(side)) && meets(trip, next, loop);
}

/** Sets `continuesAs`. Where two trains could be the one, neither is joined: riders are told to change. */
export function joinThroughTrains(trips: FeedTrip[]) {
  const places = [loop, ...lineChanges].map(place => place.stationId);
  const ending = trips.filter(trip => places.includes(endOf(trip).stationId));
  const starting = trips.filter(trip => places.includes(trip.stops[0].stationId));
  for (const trip of ending) {
    const [next, rival] = starting.filter(other => goesOnAs(trip, other));
    if (next && !rival && !ending.some(other => other !== trip && goesOnAs(other, next))) {
      trip.continuesAs = next.id;
    }
  }
}
