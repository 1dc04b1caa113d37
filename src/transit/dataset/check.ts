import * as v from 'valibot';
import { datasetSchema, FORMAT, type DatasetFile } from './format';
import { faultOf } from './integrity';

/** The file may be sound, but only a later version of the app can read it. */
export class NewerFormatError extends Error {}

const newerFormat = v.object({ format: v.pipe(v.number(), v.gtValue(FORMAT)) });

/** Returns a file that is safe to plan on, or throws the reason that it is not. */
export function checkDataset(content: unknown): DatasetFile {
  if (v.is(newerFormat, content)) {
    throw new NewerFormatError(
      `The dataset has format ${content.format}, and this app reads format ${FORMAT}.`,
    );
  }
  const result = v.safeParse(datasetSchema, content, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new Error(`The dataset is malformed at ${v.getDotPath(issue) ?? 'its top'}: ${issue.message}`);
  }
  const fault = faultOf(result.output);
  if (fault) throw new Error(`The dataset is unsound: ${fault}.`);
  return result.output;
}
