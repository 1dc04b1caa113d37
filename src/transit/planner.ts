import { dayOf, midnightOf, serviceDayOf, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import { MODES, type Mode } from './model';
import { MODE_BITS, type Label } from './search/graph';
import { buildJourney, type Journey } from './search/journey';
import { chooseOptions } from './search/options';
import { search } from './search/search';

export type { Journey, Leg } from './search/journey';

export interface Route {
  originId: string;
  destinationId: string;
  modes: readonly Mode[];
}

const bitsOf = (modes: readonly Mode[]) => modes.reduce((bits, mode) => bits | MODE_BITS[mode], 0);

function arrivalsOn(dataset: Dataset, route: Route, at: Minute, serviceDay: Day): Label[] {
  const from = dataset.stationIndex.get(route.originId);
  const to = dataset.stationIndex.get(route.destinationId);
  if (from === undefined || to === undefined || from === to) return [];
  const modeBits = bitsOf(route.modes);
  if (!(bitsOf(dataset.stations[from].modes) & modeBits && bitsOf(dataset.stations[to].modes) & modeBits)) {
    return [];
  }
  const schedule = dataset.scheduleOn(serviceDay);
  return search(schedule, schedule.stops[from], schedule.stops[to], at - midnightOf(serviceDay), modeBits);
}

/** By any way, offered or not, so it never falls as `at` grows. Infinity where there is none. */
export const earliestArrival = (dataset: Dataset, route: Route, at: Minute, serviceDay: Day): Minute =>
  midnightOf(serviceDay) +
  Math.min(...arrivalsOn(dataset, route, at, serviceDay).map(arrival => arrival.time));

/** The journeys on offer with the trains of one service day, the lead first. */
export const planOn = (dataset: Dataset, route: Route, at: Minute, serviceDay: Day): Journey[] =>
  chooseOptions(arrivalsOn(dataset, route, at, serviceDay)).map(({ kind, arrival }) =>
    buildJourney(dataset.scheduleOn(serviceDay), serviceDay, at, kind, arrival),
  );

/** The journeys on offer from the first of yesterday, today and tomorrow that has a whole one. */
export function plan(dataset: Dataset, route: Route, at: Minute): Journey[] {
  const from = dataset.stationIndex.get(route.originId);
  const to = dataset.stationIndex.get(route.destinationId);
  // From 03:00 yesterday has no trains left, but it still answers with a walk.
  const walkable = dataset.file.walks.some(walk => walk.from === from && walk.to === to);
  for (let day = walkable ? dayOf(at) - 1 : serviceDayOf(at); day <= dayOf(at) + 1; day++) {
    const journeys = planOn(dataset, route, at, day);
    if (journeys.length > 0) return journeys;
  }
  return [];
}

/** The fewest modes to switch on so that a route without journeys has one. Empty if none would help. */
export function modesNeeded(dataset: Dataset, route: Route, at: Minute): Mode[] {
  const works = (extra: Mode[]) =>
    plan(dataset, { ...route, modes: [...route.modes, ...extra] }, at).length > 0;
  const off = MODES.filter(mode => !route.modes.includes(mode));
  if (!works(off)) return [];
  return off.reduceRight((needed, mode) => {
    const without = needed.filter(other => other !== mode);
    return works(without) ? without : needed;
  }, off);
}
