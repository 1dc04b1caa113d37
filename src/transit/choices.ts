import { dawnOf, dayOf, serviceDayOf, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import { dayList, inListOrder, isAsGood } from './dayList';
import { sameJourney, type Journey } from './journey';
import { arriveBy, plan } from './planner';
import { leavingAt, type Query } from './query';
import { offerOn } from './search';

const WAIT_WORTH_SAVING = 10;
/** How long after the next morning's first arrival the choices run on. */
const MORNING_MINUTES = 90;

/**
 * The journey that a result opens on. To arrive by a time, it has not left yet. If no such journey is in
 * time, it is the one that arrives soonest.
 */
export function openingJourney(dataset: Dataset, query: Query, now: Minute): Journey | undefined {
  if (query.kind === 'depart') return plan(dataset, query)[0];
  const soonest = leavingAt(query, Math.max(now, dawnOf(serviceDayOf(query.at))));
  return arriveBy(dataset, query, now)[0] ?? plan(dataset, soonest).sort((a, b) => a.arrive - b.arrive)[0];
}

/** Whether no later start that service day gets there. With estimated times nobody can say. */
export const isLastJourney = (dataset: Dataset, query: Query, { depart, serviceDay }: Journey): boolean =>
  !dataset.estimated && offerOn(dataset, leavingAt(query, depart + 1), serviceDay).journeys.length === 0;

/** The lists of some service days in a row, and the first journeys of the morning after. */
export function listsFrom(dataset: Dataset, query: Query, firstDay: Day, lastDay: Day): Journey[] {
  if (firstDay <= lastDay) {
    return dayList(dataset, query, firstDay).concat(listsFrom(dataset, query, firstDay + 1, lastDay));
  }
  const [first] = offerOn(dataset, leavingAt(query, dawnOf(firstDay)), firstDay).journeys;
  return first ? dayList(dataset, query, firstDay, { until: first.arrive + MORNING_MINUTES }) : [];
}

/** A list with some more journeys in their places, beaten or not. */
export function including(list: Journey[], more: Journey[]): Journey[] {
  const missing = more.filter(journey => !list.some(listed => sameJourney(listed, journey)));
  return missing.length === 0 ? list : list.concat(missing).sort(inListOrder);
}

export const lastJourneyIn = (dataset: Dataset, list: Journey[], serviceDay: Day): Journey | undefined =>
  dataset.estimated ? undefined : list.filter(journey => journey.serviceDay === serviceDay).pop();

/**
 * The journeys of a list that have earned a name beside the lead of a search, by the figures that a rider
 * sees: the fastest arrives sooner and takes less time, and the other changes train fewer times.
 */
export function tagsAmong(list: Journey[], [lead, ...others]: Journey[]) {
  const minutesOf = ({ depart, arrive }: Journey) => arrive - depart;
  const sooner = others.find(journey => journey.arrive < lead.arrive);
  const fastest = list.filter(journey => journey.arrive === sooner?.arrive).pop();
  const simpler = others.find(
    journey => journey.arrive > lead.arrive && journey.legs.length < lead.legs.length,
  );
  return {
    fastest: fastest && minutesOf(fastest) < minutesOf(lead) ? fastest : undefined,
    fewerTransfers: simpler && list.find(journey => sameJourney(journey, simpler)),
  };
}

export const tagOf = (tags: ReturnType<typeof tagsAmong>, journey: Journey) =>
  (['fastest', 'fewerTransfers'] as const).find(tag => tags[tag] === journey);

/** Whether a night lies between a journey and both the time asked and the clock. */
export const isNextMorning = (query: Query, journey: Journey, now: Minute): boolean =>
  journey.serviceDay > serviceDayOf(Math.max(query.at, now));

/** The date whose times need no "+1 day": the one asked for, until the clock has passed it. */
export const unmarkedDayOf = (query: Query, journey: Journey, now: Minute): Day =>
  dayOf(Math.max(now, Math.min(query.at, journey.depart)));

/** The latest start, if it is much later, that arrives as soon with no more transfers or tight changes. */
export const laterStart = (dataset: Dataset, query: Query, journey: Journey): Journey | undefined =>
  dayList(dataset, query, journey.serviceDay, {
    from: journey.depart + WAIT_WORTH_SAVING,
    until: journey.arrive,
  })
    .filter(later => isAsGood(later, journey) && later.legs.length <= journey.legs.length)
    .pop();
