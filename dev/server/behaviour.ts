import * as v from 'valibot';

export const FAULTS = {
  none: 'Works',
  slow: 'Slow',
  trickle: 'A byte a second',
  corrupt: 'Corrupt file',
  cut: 'Cut-off file',
  huge: '21 MB file',
  login: 'Wi-Fi login page',
  redirect: 'Redirect to a login page',
  notFound: '404',
  error: '500',
  hang: 'Hangs',
};
export type Fault = keyof typeof FAULTS;

export const TARGETS = ['manifest', 'dataset', 'map', 'feedback'] as const;

const release = v.optional(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);

/** How the stand-in server answers. The workbench and the end-to-end tests set it. */
export const behaviourSchema = v.object({
  /** How many versions the dataset and the map are past the bundled dataset's. */
  datasetRelease: release,
  mapRelease: release,
  newerFormat: v.optional(v.boolean(), false),
  /** The manifest's date of that name. Empty for none. */
  confirmedOn: v.optional(v.string(), ''),
  ...v.entriesFromList(TARGETS, v.optional(v.picklist(Object.keys(FAULTS) as Fault[]), 'none')),
});
export type Behaviour = v.InferOutput<typeof behaviourSchema>;
