import * as v from 'valibot';
import { text, texts } from './values';

/** Somewhere that riders ask for by name, and the stations to use for it. */
export const placeSchema = v.object({ name: text, stationIds: texts });

export type Place = v.InferOutput<typeof placeSchema>;
