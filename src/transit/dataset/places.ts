import * as v from 'valibot';
import { bilingual, text, texts } from './values';

/** Somewhere that riders ask for by name, and the stations to use for it. */
export const placeSchema = v.object({
  name: text,
  /** The name in Indonesian, where it differs. */
  nameId: v.optional(text),
  aliases: v.optional(texts),
  /** The handiest first. */
  stationIds: v.pipe(texts, v.nonEmpty()),
  /** The exit of the first station whose sign names the place. */
  exit: v.optional(text),
  /** What a rider must know where the stations are not simply near it. */
  note: v.optional(bilingual),
});

export type Place = v.InferOutput<typeof placeSchema>;
