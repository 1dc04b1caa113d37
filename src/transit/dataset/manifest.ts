import * as v from 'valibot';
import { versionSchema } from './format';

export const MANIFEST_FILE = 'manifest.json';

// A file's name carries its version, because the host caches each address for minutes.
export const datasetFileName = (version: string): string => `dataset-${version}.json`;
export const mapFileName = (version: string): string => `map-${version}.png`;

export const hostedFileSchema = v.object({
  version: versionSchema,
  sha256: v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/i), v.toLowerCase()),
  fileSize: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const manifestSchema = v.object({
  ...hostedFileSchema.entries,
  publishedAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The dataset's format. A manifest that names none has a dataset of the first. */
  format: v.optional(v.pipe(v.number(), v.integer()), 1),
  /** The last date on which every operator's times in this dataset were known to be current. */
  confirmedOn: v.optional(v.pipe(v.string(), v.isoDate())),
  map: hostedFileSchema,
});

export type HostedFile = v.InferOutput<typeof hostedFileSchema>;
export type Manifest = v.InferOutput<typeof manifestSchema>;
