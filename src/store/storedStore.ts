import * as v from 'valibot';
import { create } from 'zustand';
import { services } from '../services';

export type StorageTrouble = 'unreadable' | 'notSaved';

/** The latest trouble that the rider has not been told of. */
export const useStorageTrouble = create<{ trouble?: StorageTrouble }>(() => ({}));

interface RecordSpec<T> {
  key: string;
  /** Of the stored format. Raising it needs a migration of every released one. */
  version: number;
  schema: v.GenericSchema<unknown, T>;
  initial: T;
  /** Rescues what it can from data of this version that fails the schema. */
  salvage?(data: unknown): T;
}

/** The items of `data[field]` that pass a schema, for a list whose neighbours should outlive one bad item. */
export function soundItems<T>(data: unknown, field: string, item: v.GenericSchema<unknown, T>): T[] {
  const list = v.safeParse(v.object({ [field]: v.array(v.unknown()) }), data);
  const results = list.success ? list.output[field].map(entry => v.safeParse(item, entry)) : [];
  return results.flatMap(result => (result.success ? [result.output] : []));
}

const envelope = v.pipe(v.string(), v.parseJson(), v.object({ version: v.number(), data: v.unknown() }));

const loaders: (() => Promise<boolean>)[] = [];

/** Reads every record into its store, and tells whether all could be read. It never rejects. */
export const loadRecords = async (): Promise<boolean> =>
  (await Promise.all(loaders.map(load => load()))).every(Boolean);

/** A zustand store that is kept as one versioned record. Reads and writes happen one at a time, in order. */
export function storedStore<T extends object>({ key, version, schema, initial, salvage }: RecordSpec<T>) {
  const store = create<T>(() => initial);
  let isRead = false;
  /** Changes made before the record could be read, to be made again on top of it. */
  let early: ((state: T) => Partial<T>)[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(job: () => Promise<void>): Promise<void> {
    const turn = queue.then(job);
    queue = Promise.allSettled([turn]);
    return turn;
  }

  function decode(text: string): { stored: T; sound: boolean } {
    const record = v.safeParse(envelope, text);
    const data = record.success && record.output.version === version ? record.output.data : undefined;
    const { success, output } = v.safeParse(schema, data);
    return { stored: success ? output : (salvage?.(data) ?? initial), sound: success };
  }

  async function read() {
    const text = await services().storage.read(key);
    const { stored, sound } = text === null ? { stored: initial, sound: true } : decode(text);
    store.setState(
      early.reduce((state, change) => ({ ...state, ...change(state) }), stored),
      true,
    );
    if (text !== null && !sound) {
      useStorageTrouble.setState({ trouble: 'unreadable' });
      await services().storage.write(`${key}.unreadable.${services().now()}`, text);
      await write(stored);
    }
    early = [];
    isRead = true;
  }

  const write = (data: T) => services().storage.write(key, JSON.stringify({ version, data }));

  const reporting = (trouble: StorageTrouble, work: Promise<void>) =>
    work.then(
      () => true,
      () => {
        useStorageTrouble.setState({ trouble });
        return false;
      },
    );

  /** Reads the record into the store. A failure is reported, and the next write reads again first. */
  function load(): Promise<boolean> {
    isRead = false;
    return reporting('unreadable', inTurn(read));
  }
  loaders.push(load);

  return Object.assign(store, {
    load,

    /** Shows a change at once, then saves it. A failure is reported to the rider, and gives false. */
    update(change: (state: T) => Partial<T>): Promise<boolean> {
      if (!isRead) early.push(change);
      store.setState(change);
      return reporting(
        'notSaved',
        inTurn(async () => {
          if (!isRead) await read();
          await write(store.getState());
        }),
      );
    },

    /** Saves a change, and only then shows it. A failure rejects and changes nothing. */
    commit: (change: (state: T) => Partial<T>): Promise<void> =>
      inTurn(async () => {
        if (!isRead) await read();
        const patch = change(store.getState());
        await write({ ...store.getState(), ...patch });
        store.setState(patch);
      }),
  });
}
