import type { Minute } from './clock';
import type { Dataset } from './dataset/open';
import type { Journey } from './journey';
import { leavingAt, type Query } from './query';
import { offerOn } from './search';
import { sectionsOf } from './trains';

const CHOICES = 3;

/** A way to go on from a change: a whole journey, which keeps the legs before it. */
export interface Onward {
  journey: Journey;
  /** Its train's direction, if it goes by other stations than the rider planned. */
  otherWay?: string;
}

/** The journey as it is up to its `index`th leg, and then as `rest`. */
function goingOnAs(journey: Journey, index: number, rest: Journey): Journey {
  const joined = { ...rest.legs[0], ready: journey.legs[index].ready };
  return {
    ...journey,
    arrive: rest.arrive,
    legs: journey.legs.slice(0, index).concat(joined, rest.legs.slice(1)),
  };
}

const sameWay = (a: Journey, b: Journey) =>
  a.legs.length === b.legs.length &&
  a.legs.every(({ fromId, toId, stops }, i) => {
    const other = b.legs[i];
    return fromId === other.fromId && toId === other.toId && stops === other.stops;
  });

/** The next train from the platform of a journey's `index`th leg that gets there that service day. */
export function nextOnward(
  dataset: Dataset,
  query: Query,
  journey: Journey,
  index: number,
  from: Minute,
): Onward | undefined {
  const { fromId, ready } = journey.legs[index];
  const rest = leavingAt(query, Math.max(from, ready), fromId);
  const offered = offerOn(dataset, rest, journey.serviceDay, 'onPlatform').journeys.map(way =>
    goingOnAs(journey, index, way),
  );
  const asPlanned = offered.find(other => sameWay(other, journey));
  if (asPlanned) return { journey: asPlanned };
  if (offered.length === 0) return undefined;
  const [{ heading }] = sectionsOf(dataset, journey.serviceDay, offered[0].legs[index]);
  return { journey: offered[0], otherWay: heading.direction };
}

/**
 * What a rider does who misses the `index`th leg's train. Nothing if it is the night's last. A way that
 * arrives before the journey itself is one that they passed over, and is given only if no other is left.
 */
export function afterMissing(
  dataset: Dataset,
  query: Query,
  journey: Journey,
  index: number,
): Onward | undefined {
  const after = ({ legs }: Journey) => nextOnward(dataset, query, journey, index, legs[index].depart + 1);
  const first = after(journey);
  let next = first;
  while (next && next.journey.arrive < journey.arrive) next = after(next.journey);
  return next ?? first;
}

/** What a rider at a change can choose from at `now`: the next trains, and their own while it has not left. */
export function onwardChoices(
  dataset: Dataset,
  query: Query,
  journey: Journey,
  index: number,
  now: Minute,
): Onward[] {
  const departOf = (choice: Onward) => choice.journey.legs[index].depart;
  const own = { journey };
  const choices: Onward[] = departOf(own) >= now ? [own] : [];
  for (let at = now; choices.length < CHOICES;) {
    const next = nextOnward(dataset, query, journey, index, at);
    if (!next) break;
    if (departOf(next) !== departOf(own)) choices.push(next);
    at = departOf(next) + 1;
  }
  return choices.sort((a, b) => departOf(a) - departOf(b));
}
