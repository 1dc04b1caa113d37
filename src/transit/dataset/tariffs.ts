import * as v from 'valibot';
import { MODES } from '../model';
import { bilingual, text, texts, whole } from './values';

const band = v.object({ metres: v.pipe(whole, v.minValue(1)), rupiah: whole });

/** The `first` band, and a `further` one for each that is begun, by the shortest way over the track. */
const byDistance = v.object({
  by: v.literal('distance'),
  first: band,
  further: band,
  track: v.array(
    v.pipe(
      v.object({ stationIds: texts, metres: v.array(whole) }),
      v.check(run => run.metres.length === run.stationIds.length - 1, 'Each hop needs one distance.'),
    ),
  ),
  /** The operator charges these one band less. */
  cheaperPairs: v.array(v.tuple([text, text])),
});

/** Each station's row has its fares to the stations before it. */
const byTable = v.object({ by: v.literal('table'), stationIds: texts, rows: v.array(v.array(whole)) });

/** One operator's fares. They may leave out a station, or name one that has closed. */
export const tariffSchema = v.object({
  mode: v.picklist(MODES),
  /** "YYYY-MM". */
  checkedIn: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  payment: bilingual,
  prices: v.variant('by', [byDistance, byTable]),
  /** No fare is above the cap, except in these hours on the weekday timetable. */
  offPeak: v.optional(v.object({ cap: whole, peakHours: v.array(whole) })),
});

export type Tariff = v.InferOutput<typeof tariffSchema>;
export type DistancePrices = v.InferOutput<typeof byDistance>;
