import * as v from 'valibot';

export interface RecordFormat<T> {
  version: number;
  /** One step for each older version, from its data to the next version's. A step that throws finds the record damaged. */
  migrations?: Record<number, (data: Record<string, unknown>) => Record<string, unknown>>;
  schema: v.GenericSchema<unknown, T>;
  initial: T;
  /** Rescues what it can from data that fails the schema once migrated. */
  salvage?(data: unknown): T;
}

/** The items of `data[field]` that pass a schema, for a list whose neighbours should outlive one bad item. */
export function soundItems<T>(data: unknown, field: string, item: v.GenericSchema<unknown, T>): T[] {
  const list = v.safeParse(v.object({ [field]: v.array(v.unknown()) }), data);
  const results = list.success ? list.output[field].map(entry => v.safeParse(item, entry)) : [];
  return results.flatMap(result => (result.success ? [result.output] : []));
}

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.optional(v.unknown()) }),
);
const fields = v.record(v.string(), v.unknown());

function migrated<T>({ version, migrations = {} }: RecordFormat<T>, stored: v.InferOutput<typeof envelope>) {
  try {
    let data = v.parse(fields, stored.data);
    for (let from = stored.version; from < version; from++) data = migrations[from](data);
    return data;
  } catch {
    return undefined;
  }
}

export const encodeRecord = <T>({ version }: RecordFormat<T>, data: T): string =>
  JSON.stringify({ version, data });

/** What this app can use of a stored text. It cannot know what a newer app's data means, so it uses none. */
export function decodeRecord<T>(
  format: RecordFormat<T>,
  text: string | null,
): { data: T; condition: 'sound' | 'damaged' | 'newer' } {
  const { version, schema, initial, salvage } = format;
  if (text === null) return { data: initial, condition: 'sound' };
  const stored = v.safeParse(envelope, text);
  if (stored.success && stored.output.version > version) return { data: initial, condition: 'newer' };

  const data = stored.success ? migrated(format, stored.output) : undefined;
  const checked = v.safeParse(schema, data);
  if (checked.success) return { data: checked.output, condition: 'sound' };
  return { data: salvage?.(data) ?? initial, condition: 'damaged' };
}
