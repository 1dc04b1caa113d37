import * as v from 'valibot';
import { bilingual, text, texts } from './values';

/** Any train, or one of this line, in one of these directions, whose previous stop is one of these. */
const trainMatch = v.object({
  lineId: v.optional(text),
  towards: v.optional(texts),
  from: v.optional(texts),
});

/** A rider sees the steps of every guide for their change or walk, in the dataset's order. */
export const guideSchema = v.object({
  /** From where to where: a station twice for a change, two stations for a walk. */
  between: v.array(v.tuple([text, text])),
  steps: v.array(
    v.object({
      ...bilingual.entries,
      /** Shown if any of these fits the trains that the rider gets off and on. Null is no train. */
      when: v.optional(v.array(v.object({ off: v.nullish(trainMatch), on: v.nullish(trainMatch) }))),
    }),
  ),
});

/** Where trains usually leave a station for a next stop. With `previousId`, only those that came from there. */
export const trackSchema = v.object({
  stationId: text,
  nextId: text,
  previousId: v.optional(text),
  track: v.optional(text),
  platform: v.optional(text),
  /** The floor or the building. */
  area: v.optional(bilingual),
});

export type Guide = v.InferOutput<typeof guideSchema>;
export type Track = v.InferOutput<typeof trackSchema>;
export type TrainMatch = v.InferOutput<typeof trainMatch>;
