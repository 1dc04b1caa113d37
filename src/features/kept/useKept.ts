import * as v from 'valibot';
import { soundItems, storedStore } from '../../store/storedStore';
import { currentMinute } from '../../store/useNow';
import { modesSchema } from '../../store/useSettings';
import type { Minute } from '../../transit/clock';
import { text, whole } from '../../transit/dataset/values';
import type { Journey } from '../../transit/journey';
import { EXTRAS, TIME_KINDS } from '../../transit/model';
import { isUnderWay } from '../../transit/progress';
import { sameEnds, type Query } from '../../transit/query';

const KEPT_AFTER_ARRIVAL = 120;

export interface Kept {
  query: Query;
  /** As the rider chose it. A later dataset may have other times. */
  journey: Journey;
  placeName?: string;
}

const ends = { originId: text, destinationId: text };
const times = { depart: whole, arrive: whole };
const keptSchema = v.object({
  query: v.object({
    ...ends,
    modes: modesSchema,
    kind: v.picklist(TIME_KINDS),
    at: whole,
    extra: v.picklist(EXTRAS),
  }),
  journey: v.object({
    ...ends,
    ...times,
    serviceDay: whole,
    legs: v.pipe(
      v.array(v.object({ ...times, fromId: text, toId: text, lineId: text, ready: whole, stops: whole })),
      v.nonEmpty(),
    ),
  }),
  placeName: v.optional(text),
});

export const useKept = storedStore<{ journeys: Kept[] }>({
  key: 'journeys',
  version: 1,
  schema: v.object({ journeys: v.array(keptSchema) }),
  initial: { journeys: [] },
  salvage: data => ({ journeys: soundItems(data, 'journeys', keptSchema) }),
});

/** A rider may be running this late, so the journey is still theirs. */
export const isStillKept = (journey: Journey, now: Minute): boolean =>
  now < journey.arrive + KEPT_AFTER_ARRIVAL;

/** It replaces the one on the same route. Of the others, only the first that is under way stays. */
function withKept(journeys: Kept[], opened: Kept, now: Minute): Kept[] {
  const isSameRoute = ({ query }: Kept) => sameEnds(query, opened.query);
  if (journeys.some(isSameRoute)) return journeys.map(kept => (isSameRoute(kept) ? opened : kept));
  const ridden = journeys.find(({ journey }) => isUnderWay(journey, now));
  return ridden ? [ridden, opened] : [opened];
}

export function keep(opened: Kept) {
  const now = currentMinute();
  if (opened.journey.legs.length === 0 || !isStillKept(opened.journey, now)) return;
  return useKept.update(({ journeys }) => ({ journeys: withKept(journeys, opened, now) }));
}

function forget(isGone: (kept: Kept) => boolean) {
  if (!useKept.getState().journeys.some(isGone)) return;
  return useKept.update(({ journeys }) => ({ journeys: journeys.filter(kept => !isGone(kept)) }));
}

export const dismiss = ({ query }: Kept) => forget(kept => sameEnds(kept.query, query));

export const forgetEnded = (now: Minute) => forget(({ journey }) => !isStillKept(journey, now));
