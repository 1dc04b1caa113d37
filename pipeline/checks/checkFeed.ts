import { fromServiceTime } from '../../src/transit/clock';
import type { DatasetFile } from '../../src/transit/dataset/format';
import { openDataset, type Dataset } from '../../src/transit/dataset/open';
import { versionOf } from '../../src/transit/dataset/version';
import { metresBetween } from '../../src/transit/distance';
import { datasetOf } from '../dataset/feedDataset';
import type { Feed, FeedTrip } from '../feed';
import { stopsBetween } from '../sources/track';

// In a straight line from departure to departure, so the slowest includes a wait for other trains to pass.
const FASTEST_KMH = 100;
const SLOWEST_KMH = 20;
const LONGEST_WAIT_MINUTES = 20;
const FAULTS_LISTED = 10;

function* faultsOf({ id, lineId, stops }: FeedTrip, dataset: Dataset): Generator<string> {
  for (let i = 1; i < stops.length; i++) {
    const [before, from, to] = [stops[i - 2], stops[i - 1], stops[i]];
    const km = metresBetween(dataset.station(from.stationId), dataset.station(to.stationId)) / 1000;
    const minutes = fromServiceTime(to.time) - fromServiceTime(from.time);
    // Dropping the seconds can shorten a run by up to a minute.
    if (minutes + 1 < (60 * km) / FASTEST_KMH || minutes > (60 * km) / SLOWEST_KMH + LONGEST_WAIT_MINUTES) {
      yield `Trip ${id} takes ${minutes} min for the ${km.toFixed(1)} km from ${from.stationId} (${from.time}) to ${to.stationId}.`;
    }
    const hop = stopsBetween(lineId, from, to);
    const turnsBack =
      before && stopsBetween(lineId, before, to) <= Math.max(hop, stopsBetween(lineId, before, from));
    if (hop === 0 || turnsBack) yield `Trip ${id} calls out of order at ${from.stationId} (${from.time}).`;
  }
}

/**
 * Returns the dataset of a feed that is fit to publish. Building it checks that times rise, and that
 * no station with trains is cut off.
 */
export function checkFeed(feed: Feed): DatasetFile {
  const estimated = feed.trips.find(trip => !trip.stops.some(call => call.exact));
  if (estimated) {
    throw new Error(`Estimated times are never published, and trip ${estimated.id} has no others.`);
  }

  const file = datasetOf(feed, versionOf(feed.date, 0));
  const dataset = openDataset(file);
  const faults = feed.trips.flatMap(trip => [...faultsOf(trip, dataset)]);
  if (faults.length > 0) {
    throw new Error(
      [`Implausible runs: ${faults.length}.`, ...faults.slice(0, FAULTS_LISTED)].join('\n  - '),
    );
  }
  return file;
}
