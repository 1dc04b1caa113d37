import * as v from 'valibot';
import type { Wording } from '../../src/i18n/wording';
import { toStamp, type Minute } from '../../src/transit/clock';
import type { Dataset } from '../../src/transit/dataset/open';
import { MODES } from '../../src/transit/model';
import { plan } from '../../src/transit/planner';
import { readModes, readTime } from './arguments';
import { readStation } from './readStation';

const querySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    from: v.string(),
    to: v.string(),
    at: v.string(),
    modes: v.optional(v.array(v.string()), MODES),
  }),
);

/** Answers one line of JSON with another. */
export function answerLine(dataset: Dataset, wording: Wording, line: string, now: Minute): string {
  const { from, to, at, modes } = v.parse(querySchema, line);
  const route = {
    originId: readStation(dataset, wording, from),
    destinationId: readStation(dataset, wording, to),
    modes: readModes(modes),
  };
  const journeys = plan(dataset, route, readTime(at, now)).map(journey => ({
    arrive: toStamp(journey.arrive),
    legs: journey.legs.map(leg => ({
      from: leg.fromId,
      to: leg.toId,
      depart: toStamp(leg.depart),
      arrive: toStamp(leg.arrive),
      stops: leg.stops,
    })),
  }));
  return JSON.stringify({ journeys, ...(dataset.estimated && { estimated: true }) });
}
