import { serviceDayOf } from './clock';
import type { Dataset } from './dataset/open';
import { metresBetween } from './distance';
import type { Journey } from './journey';
import { leavingAt, type Query } from './query';
import { offerOn } from './search';

const NEARBY_METRES = 3000;
const NEARBY_NAMED = 2;
// Estimates: to hail an ojek and to get from the street to the platform, and its pace as the crow flies.
const OJEK_START_MINUTES = 10;
const OJEK_METRES_A_MINUTE = 250;

const CLOSE_METRES = 1000;
const LONG_WAY_MINUTES = 20;

export interface NearbyStart {
  metres: number;
  /** What is allowed for getting there. */
  minutes: number;
  query: Query;
  journey: Journey;
}

/** The nearest other stations that still have a journey that night, for a rider who leaves by ojek at the time asked. */
export function nearbyStarts(dataset: Dataset, asked: Query): NearbyStart[] {
  const origin = dataset.station(asked.originId);
  const wholeWay = metresBetween(origin, dataset.station(asked.destinationId));
  return dataset.stations
    .map(station => ({ id: station.id, metres: metresBetween(origin, station) }))
    .filter(({ id, metres }) => id !== origin.id && metres <= NEARBY_METRES && metres < wholeWay)
    .sort((a, b) => a.metres - b.metres)
    .flatMap(({ id, metres }) => {
      const minutes = OJEK_START_MINUTES + Math.ceil(metres / OJEK_METRES_A_MINUTE);
      const query = leavingAt(asked, asked.at + minutes, id);
      const [journey] = offerOn(dataset, query, serviceDayOf(asked.at), 'onPlatform').journeys;
      return journey ? [{ metres, minutes, query, journey }] : [];
    })
    .slice(0, NEARBY_NAMED);
}

/** The straight line between a journey's ends, where they are close and the trains go a long way round. */
export function shortCutMetres(dataset: Dataset, journey: Journey): number | undefined {
  const metres = metresBetween(dataset.station(journey.originId), dataset.station(journey.destinationId));
  const isLongWayRound = journey.legs.length > 0 && journey.arrive - journey.depart > LONG_WAY_MINUTES;
  return isLongWayRound && metres < CLOSE_METRES ? metres : undefined;
}
