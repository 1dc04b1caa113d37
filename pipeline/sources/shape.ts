import { join } from 'node:path';
import * as v from 'valibot';
import type { Folder } from '../gtfs/folder';

/** Returns the content as the schema reads it, or throws one line that says where it differs. */
export function shaped<S extends v.GenericSchema>(
  schema: S,
  content: unknown,
  what: string,
): v.InferOutput<S> {
  const result = v.safeParse(schema, content, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const cause = issue.message.replace(/\s+/g, ' ');
  throw new Error(`${what} is not as expected at ${v.getDotPath(issue) ?? 'its top'}: ${cause}.`);
}

export const readJson = <S extends v.GenericSchema>(schema: S, text: string, what: string) =>
  shaped(schema, shaped(v.pipe(v.string(), v.parseJson()), text, what), what);

/** Nothing if there is no such file. */
export function readJsonFile<S extends v.GenericSchema>(schema: S, folder: Folder, file: string) {
  const bytes = folder.read(file);
  return bytes && readJson(schema, new TextDecoder().decode(bytes), join(folder.path, file));
}
