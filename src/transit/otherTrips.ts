import { DAY_MINUTES, midnightOf, SERVICE_DAY_START, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import { earliestArrival, plan, planOn, type Journey, type Route } from './planner';

const WAIT_WORTH_SAVING = 10;
/** An estimated train may make a last connection that the real one misses, so the last trip starts this much sooner. */
const ESTIMATE_MARGIN = 30;

/** A journey, and the time to search from on its service day to be offered it. */
export interface Found {
  at: Minute;
  journey: Journey;
}

interface Span {
  serviceDay: Day;
  from?: Minute;
  until?: Minute;
  arriveBy?: Minute;
}

/** The latest search in a span that arrives in time and offers a journey that is wanted. */
function latest(
  dataset: Dataset,
  route: Route,
  span: Span,
  wanted: (journey: Journey) => boolean,
): Found | undefined {
  const { serviceDay, from = midnightOf(serviceDay), arriveBy = Number.MAX_SAFE_INTEGER } = span;
  let inTime = from - 1;
  let tooLate =
    Math.min(span.until ?? Infinity, midnightOf(serviceDay) + DAY_MINUTES + SERVICE_DAY_START) + 1;
  for (let at = from; tooLate - inTime > 1; at = Math.floor((inTime + tooLate) / 2)) {
    if (earliestArrival(dataset, route, at, serviceDay) <= arriveBy) inTime = at;
    else tooLate = at;
  }
  for (let at = inTime; at >= from; at--) {
    const journey = planOn(dataset, route, at, serviceDay).find(wanted);
    if (journey) return { at, journey };
  }
}

/** The next trip that arrives later, which after the last is the next morning's first. */
export function laterTrip(dataset: Dataset, route: Route, than: Journey): Found | undefined {
  for (let at = than.depart + 1; ;) {
    const [journey] = plan(dataset, route, at);
    if (!journey || journey.arrive > than.arrive) return journey && { at, journey };
    at = journey.depart + 1;
  }
}

/** The nearest trip that arrives earlier, which before the first is the last of the night before. */
export function earlierTrip(dataset: Dataset, route: Route, than: Journey): Found | undefined {
  const on = (serviceDay: Day) =>
    latest(
      dataset,
      route,
      { serviceDay, until: than.depart - 1, arriveBy: than.arrive - 1 },
      journey => journey.kind === 'lead' && journey.arrive < than.arrive,
    );
  return on(than.serviceDay) ?? on(than.serviceDay - 1);
}

export function lastTrip(dataset: Dataset, route: Route, serviceDay: Day): Found | undefined {
  const last = latest(dataset, route, { serviceDay }, () => true);
  if (!last || !dataset.estimated || last.journey.legs.length < 2) return last;
  const until = last.at - ESTIMATE_MARGIN;
  return latest(dataset, route, { serviceDay, until }, journey => journey.depart <= until) ?? last;
}

/** The latest start, if it is much later, that arrives at the same time. */
export const laterStart = (
  dataset: Dataset,
  route: Route,
  { serviceDay, depart, arrive }: Journey,
): Found | undefined =>
  latest(
    dataset,
    route,
    { serviceDay, from: depart + WAIT_WORTH_SAVING, until: arrive, arriveBy: arrive },
    journey => journey.arrive === arrive,
  );
