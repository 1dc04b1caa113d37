import { LONG_WAIT, type Itinerary, type Ride } from '../../transit/itinerary';
import { minutesAboard } from '../../transit/trains';

/** A stretch of the duration bar. */
export type Span = { minutes: number } & (
  { kind: 'ride'; lineId: string } | { kind: 'walk' | 'tight' | 'wait' }
);

function spansBefore({ approach, connection }: Ride): Span[] {
  if (!approach) return [];
  const { wait = 0, tight = false } = connection ?? {};
  if (wait < LONG_WAIT) return [{ kind: tight ? 'tight' : 'walk', minutes: approach.walkMinutes + wait }];
  return [
    { kind: 'walk', minutes: approach.walkMinutes },
    { kind: 'wait', minutes: wait },
  ];
}

const spansAboard = ({ sections }: Ride) =>
  sections.map((section): Span => ({
    kind: 'ride',
    lineId: section.heading.lineId,
    minutes: minutesAboard(section),
  }));

export const spansOf = ({ rides, lastWalk }: Itinerary): Span[] =>
  rides
    .flatMap(ride => spansBefore(ride).concat(spansAboard(ride)))
    .concat(lastWalk ? { kind: 'walk', minutes: lastWalk.walkMinutes } : []);
