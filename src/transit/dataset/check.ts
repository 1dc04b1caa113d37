import * as v from 'valibot';
import { datasetSchema, type DatasetFile } from './format';
import { faultOf } from './integrity';

/** The largest file that the app takes, about 20 times today's. Checking one needs many times its size in memory. */
export const MAX_DATASET_BYTES = 2 * 1024 * 1024;

/** Returns a file that is safe to plan on, or throws the reason that it is not. */
export function checkDataset(content: unknown): DatasetFile {
  const result = v.safeParse(datasetSchema, content, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`The dataset is malformed at ${v.getDotPath(issue) ?? 'its top'}: ${issue.message}`);
  }
  const fault = faultOf(result.output);
  if (fault) throw new Error(`The dataset is unsound: ${fault}.`);
  return result.output;
}
