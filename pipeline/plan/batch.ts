import * as v from 'valibot';
import type { Wording } from '../../src/i18n/wording';
import { serviceDayOf, toStamp, type Minute } from '../../src/transit/clock';
import type { Dataset } from '../../src/transit/dataset/open';
import { dayList } from '../../src/transit/dayList';
import { chargesOf, totalOf } from '../../src/transit/fares';
import { MODES } from '../../src/transit/model';
import { plan } from '../../src/transit/planner';
import type { Query } from '../../src/transit/query';
import { readExtra, readModes, readNoonOf, readTime } from './arguments';
import { readStation } from './readStation';

const lineSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    from: v.string(),
    to: v.string(),
    at: v.optional(v.string()),
    by: v.optional(v.string()),
    day: v.optional(v.string()),
    modes: v.optional(v.array(v.string()), MODES),
    extra: v.optional(v.number(), 0),
  }),
  v.check(
    ({ at, by, day }) => [at, by, day].filter(time => time !== undefined).length === 1,
    'Give one of "at", "by" and "day".',
  ),
);

/** Answers one line of JSON with another. */
export function answerLine(dataset: Dataset, wording: Wording, line: string, now: Minute): string {
  const { from, to, at = '', by, day, modes, extra } = v.parse(lineSchema, line);
  const query: Query = {
    originId: readStation(dataset, wording, from),
    destinationId: readStation(dataset, wording, to),
    modes: readModes(modes),
    kind: by === undefined ? 'depart' : 'arrive',
    at: day === undefined ? readTime(by ?? at, now) : readNoonOf(day),
    extra: readExtra(String(extra)),
  };
  const found = day === undefined ? plan(dataset, query) : dayList(dataset, query, serviceDayOf(query.at));
  const journeys = found.map(journey => ({
    arrive: toStamp(journey.arrive),
    legs: journey.legs.map(leg => ({
      from: leg.fromId,
      to: leg.toId,
      depart: toStamp(leg.depart),
      arrive: toStamp(leg.arrive),
      stops: leg.stops,
    })),
    fare: totalOf(chargesOf(dataset, journey)),
  }));
  return JSON.stringify({ journeys, ...(dataset.estimated && { estimated: true }) });
}
