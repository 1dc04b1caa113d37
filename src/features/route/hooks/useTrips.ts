import { useMemo, useState } from 'react';
import type { Day, Minute } from '../../../transit/clock';
import type { Dataset } from '../../../transit/dataset/open';
import { earlierTrip, lastTrip, laterStart, laterTrip, type Found } from '../../../transit/otherTrips';
import { earliestArrival, plan, planOn, type Journey, type Route } from '../../../transit/planner';

/** A search, not its answer, so that the screen follows a new dataset. */
interface Place {
  at: Minute;
  serviceDay?: Day;
  kind?: Journey['kind'];
}

function tripsAt(dataset: Dataset, route: Route, place: Place, moveTo: (place: Place) => void) {
  const { at, serviceDay, kind } = place;
  const journeys = serviceDay === undefined ? [] : planOn(dataset, route, at, serviceDay);
  if (journeys.length === 0) journeys.push(...plan(dataset, route, at));
  if (journeys.length === 0) return undefined;

  const journey = journeys.find(option => option.kind === kind) ?? journeys[0];
  const byTrain = journey.legs.length > 0;
  const show = (found: Found | undefined) =>
    found && moveTo({ at: found.at, serviceDay: found.journey.serviceDay, kind: found.journey.kind });
  const later = byTrain ? laterStart(dataset, route, journey) : undefined;
  return {
    at,
    journeys,
    journey,
    byTrain,
    isLast: earliestArrival(dataset, route, journey.depart + 1, journey.serviceDay) === Infinity,
    laterStart: later?.journey,
    searchFrom: (time: Minute) => moveTo({ at: time }),
    choose: (chosen: Journey['kind']) => moveTo({ ...place, kind: chosen }),
    showEarlier: () => show(earlierTrip(dataset, route, journey)),
    showLater: () => show(laterTrip(dataset, route, journey)),
    showLast: () => show(lastTrip(dataset, route, journey.serviceDay)),
    showLaterStart: () => show(later),
  };
}

export type Trips = NonNullable<ReturnType<typeof tripsAt>>;

/** The journeys for a search, and the ways to step from them to others. Nothing if there is no route. */
export function useTrips(dataset: Dataset, route: Route, at: Minute): Trips | undefined {
  const [place, moveTo] = useState<Place>({ at });
  return useMemo(() => tripsAt(dataset, route, place, moveTo), [dataset, route, place]);
}
