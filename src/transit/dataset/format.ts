import * as v from 'valibot';
import { MODES } from '../model';
import { guideSchema, trackSchema } from './guides';
import { placeSchema } from './places';
import { tariffSchema } from './tariffs';
import { bilingual, date, minutes, text, texts, whole } from './values';
import { VERSION_PATTERN } from './version';

/** Raised when an app that knows only the previous format would misread the file. */
export const FORMAT = 2;
const MAX_STATIONS = 4000;

const index = whole;
const indexes = v.array(index);
const dates = v.array(date);
const degrees = (limit: number) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

export const versionSchema = v.pipe(v.string(), v.regex(VERSION_PATTERN));

export const lineSchema = v.object({
  id: text,
  mode: v.picklist(MODES),
  /** The letters on the line's chip. */
  code: text,
  name: text,
  /** The name in Indonesian, where it differs. */
  nameId: v.optional(text),
  colour: v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/i)),
  stationIds: v.pipe(texts, v.minLength(2)),
  /** Each starts at the station where it leaves the line. */
  branches: v.array(texts),
  oneWay: v.optional(v.array(v.object({ stationId: text, towardsId: text }))),
  /** A train is signed "via" the first of these that lies between it and its destination. */
  viaIds: v.optional(texts),
  /**
   * Directions that are not simply an end of `stationIds`. The first applies whose `along` has the
   * train's station and next stop in that order, and whose `ifCallingAt` has a stop still to come.
   */
  headings: v.optional(v.array(v.object({ along: texts, ifCallingAt: v.optional(texts), towardsId: text }))),
});

/** One day type's trains of a pattern, in order of departure. */
const trains = v.object({
  /** Minutes since the train before, and since midnight for the first. */
  gaps: v.array(minutes),
  /** Which of the pattern's `timings` each keeps. */
  timings: indexes,
  /** For each section, the trains' numbers joined by commas. Empty where there are none. */
  numbers: v.array(v.string()),
  /** The trains that a later one with the same stops ahead gets past. */
  overtaken: indexes,
});

const pattern = v.object({
  /** One for each number that the train runs under. Each starts where the one before ends. */
  sections: v.pipe(
    v.array(v.object({ line: index, stations: v.pipe(indexes, v.minLength(2)) })),
    v.nonEmpty(),
  ),
  /** Minutes from each call to the next, across sections: the wait between two is one entry. See `timing.ts`. */
  timings: v.array(v.pipe(v.string(), v.regex(/^[0-\u0b70]+$/))),
  weekday: trains,
  weekend: trains,
});

export const datasetSchema = v.object({
  format: v.literal(FORMAT),
  version: versionSchema,
  estimated: v.boolean(),
  credit: v.array(bilingual),
  holidays: dates,
  /** As "MM-DD": they hold in every year. */
  fixedHolidays: v.array(v.pipe(v.string(), v.regex(/^\d\d-\d\d$/))),
  collectiveLeave: dates,
  stations: v.pipe(
    v.array(
      v.object({
        id: text,
        name: text,
        lat: degrees(90),
        lon: degrees(180),
        change: minutes,
        aliases: v.optional(texts),
      }),
    ),
    v.nonEmpty(),
    v.maxLength(MAX_STATIONS),
  ),
  places: v.array(placeSchema),
  lines: v.array(lineSchema),
  walks: v.array(v.object({ from: index, to: index, minutes })),
  guides: v.array(guideSchema),
  tracks: v.array(trackSchema),
  tariffs: v.array(tariffSchema),
  patterns: v.array(pattern),
  /** The only stations where a search needs to try a change of train. */
  hubs: indexes,
});

export type DatasetFile = v.InferOutput<typeof datasetSchema>;
export type Pattern = v.InferOutput<typeof pattern>;
