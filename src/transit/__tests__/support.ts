import { query, smallDataset } from '../../../dev/testing/smallNetwork';
import { clockText } from '../clock';
import { plan } from '../planner';

/** Adds a dawn train back over each of these, since every station must be reachable. */
export function network(trains, options) {
  const back = trains
    .flatMap(train => train.replace(/^week\w+ /, '').split(' > '))
    .map(trip => {
      const [line, calls] = trip.split(': ');
      return `${line}: ${calls
        .split(', ')
        .reverse()
        .map((call, i) => `${call[0]} 03:1${i}`)
        .join(', ')}`;
    });
  return smallDataset([...trains, ...back], options);
}

export const outline = ({ legs }) =>
  legs.map(leg => `${leg.fromId} ${clockText(leg.depart)} ${leg.toId} ${clockText(leg.arrive)}`).join(', ');

export const times = journey => journey && `${clockText(journey.depart)}–${clockText(journey.arrive)}`;

export const offered = (dataset, ...asked) => plan(dataset, query(...asked)).map(outline);
