import { create } from 'zustand';
import { services } from '../services';
import { decodeRecord, encodeRecord, type RecordFormat } from './recordFormat';

export { soundItems } from './recordFormat';

export type StorageTrouble = 'unreadable' | 'notSaved' | 'fromNewerApp';

/** The latest trouble that the rider has not been told of. */
export const useStorageTrouble = create<{ trouble?: StorageTrouble }>(() => ({}));

class NewerRecordError extends Error {}

/** Why a `commit` was refused. */
export const troubleOf = (error: unknown, usual: StorageTrouble = 'notSaved'): StorageTrouble =>
  error instanceof NewerRecordError ? 'fromNewerApp' : usual;

const loaders: (() => Promise<boolean>)[] = [];

/** Reads every record into its store, and tells whether all could be read. It never rejects. */
export const loadRecords = async (): Promise<boolean> =>
  (await Promise.all(loaders.map(load => load()))).every(Boolean);

/** A zustand store that is kept as one versioned record. Reads and writes happen one at a time, in order. */
export function storedStore<T extends object>({ key, ...format }: { key: string } & RecordFormat<T>) {
  const store = create<T>(() => format.initial);
  let isRead = false;
  /** Changes made before the record could be read, to be made again on top of it. */
  let early: ((state: T) => Partial<T>)[] = [];
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn(job: () => Promise<void>): Promise<void> {
    const turn = queue.then(job);
    queue = Promise.allSettled([turn]);
    return turn;
  }

  async function read() {
    const text = await services().storage.read(key);
    const { data, condition } = decodeRecord(format, text);
    // It stays unread, and so is never written over.
    if (condition === 'newer') throw new NewerRecordError(key);
    store.setState(
      early.reduce((state, change) => ({ ...state, ...change(state) }), data),
      true,
    );
    if (text !== null && condition === 'damaged') {
      useStorageTrouble.setState({ trouble: 'unreadable' });
      await services().storage.write(`${key}.unreadable.${services().now()}`, text);
      await write(data);
    }
    early = [];
    isRead = true;
  }

  const write = (data: T) => services().storage.write(key, encodeRecord(format, data));

  const reporting = (usual: StorageTrouble, work: Promise<void>) =>
    work.then(
      () => true,
      error => {
        useStorageTrouble.setState({ trouble: troubleOf(error, usual) });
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
