import * as v from 'valibot';
import { failuresSchema } from '../../services/backOff';
import { timestampSchema } from '../../services/waits';
import { storedStore } from '../../store/storedStore';
import { versionSchema } from '../../transit/dataset/format';
import { hostedFileSchema, manifestSchema } from '../../transit/dataset/manifest';

const installedSchema = v.object({
  ...hostedFileSchema.entries,
  publishedAt: timestampSchema,
  installedAt: timestampSchema,
  localPath: v.string(),
  /** The bundled version, if that was misdated when this was installed. */
  outranks: v.optional(versionSchema),
});
export type Installed = v.InferOutput<typeof installedSchema>;

const metaSchema = v.object({
  /** The downloaded dataset. Storing this is the one step that switches to it. */
  installed: v.optional(installedSchema),
  /** The last check that succeeded, and what the host had then. */
  lastCheckedAt: v.optional(timestampSchema),
  hosted: v.optional(v.pick(manifestSchema, ['version', 'confirmedOn'])),
  /** Of the checks since. */
  failures: failuresSchema,
});
export type DatasetMeta = v.InferOutput<typeof metaSchema>;

export const useDatasetMeta = storedStore<DatasetMeta>({
  key: 'dataset',
  version: 1,
  schema: metaSchema,
  initial: {},
});
