import { dayOf, serviceDayOf, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import { bestToArriveBy, dayList } from './dayList';
import type { Journey } from './journey';
import { MODES, type Mode } from './model';
import type { Query } from './query';
import { offerOn } from './search';

/** The first of yesterday, today and tomorrow that has a whole journey answers. */
function departAt(dataset: Dataset, query: Query): Journey[] {
  const today = dayOf(query.at);
  // From 03:00 yesterday has no trains left, but it still answers with a walk.
  const walkable = dataset.findStation(query.originId)?.linkedIds.includes(query.destinationId);
  for (let day = walkable ? today - 1 : serviceDayOf(query.at); day <= today + 1; day++) {
    const { journeys } = offerOn(dataset, query, day);
    if (journeys.length > 0) return journeys;
  }
  return [];
}

/** The best journey that arrives by the query's time, of those that leave at `earliest` or later. */
export function arriveBy(dataset: Dataset, query: Query, earliest: Minute = -Infinity): Journey[] {
  const isCatchable = (journey: Journey) => journey.depart >= earliest;
  const listed = dayList(dataset, query, serviceDayOf(query.at), { until: query.at });
  const best = bestToArriveBy(listed.filter(isCatchable), query.at);
  if (best) return [best];
  return departAt(dataset, query)
    .filter(journey => journey.legs.length === 0)
    .map(walk => ({ ...walk, depart: query.at - (walk.arrive - walk.depart), arrive: query.at }))
    .filter(isCatchable);
}

/** The journeys on offer, the lead first. To arrive by a time there is one at most. */
export const plan = (dataset: Dataset, query: Query): Journey[] =>
  query.kind === 'arrive' ? arriveBy(dataset, query) : departAt(dataset, query);

/** The fewest modes to switch on so that a route without journeys has one. Empty if none would help. */
export function modesNeeded(dataset: Dataset, query: Query): Mode[] {
  const works = (more: Mode[]) =>
    departAt(dataset, { ...query, modes: [...query.modes, ...more] }).length > 0;
  const off = MODES.filter(mode => !query.modes.includes(mode));
  if (!works(off)) return [];
  return off.reduceRight((needed, mode) => {
    const without = needed.filter(other => other !== mode);
    return works(without) ? without : needed;
  }, off);
}
