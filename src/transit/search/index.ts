import { midnightOf, type Day, type Minute } from '../clock';
import type { Dataset } from '../dataset/open';
import type { Journey } from '../journey';
import type { Query } from '../query';
import { buildJourney, setsOffAt } from './buildJourney';
import { bitsOf } from './graph';
import { chooseOptions } from './options';
import { search, type Request } from './search';

export interface Offer {
  /** The lead first. */
  journeys: Journey[];
  /** Every search from the time asked up to this one makes the same offer. */
  standsUntil: Minute;
  /** By any way, offered or not, so no later search arrives sooner. */
  earliestArrival: Minute;
}

/**
 * What a rider who is ready at `query.at` is offered from the trains of one service day. One who is on the
 * platform already takes a train from there.
 */
export function offerOn(dataset: Dataset, query: Query, serviceDay: Day, where?: 'onPlatform'): Offer {
  const offer: Offer = { journeys: [], standsUntil: Infinity, earliestArrival: Infinity };
  const schedule = dataset.scheduleOf(dataset.calendar.kindOf(serviceDay));
  const from = schedule.stops[dataset.stationIndex.get(query.originId) ?? -1];
  const to = schedule.stops[dataset.stationIndex.get(query.destinationId) ?? -1];
  const modeBits = bitsOf(query.modes);
  if (!from || !to || from === to || !(from.modeBits & modeBits && to.modeBits & modeBits)) return offer;

  const midnight = midnightOf(serviceDay);
  const request: Request = {
    from,
    to,
    start: query.at - midnight,
    modeBits,
    extra: query.extra,
    mayWalkFirst: !where,
  };
  const arrivals = search(schedule, request);
  // A way that is not offered still bears on the choice, so the offer ends when any of them leaves.
  for (let i = 0; i < arrivals.length; i++) {
    offer.standsUntil = Math.min(offer.standsUntil, midnight + setsOffAt(request, arrivals[i]));
    offer.earliestArrival = Math.min(offer.earliestArrival, midnight + arrivals[i].time);
  }
  offer.journeys = chooseOptions(arrivals).map(arrival =>
    buildJourney(schedule, request, serviceDay, arrival),
  );
  return offer;
}
