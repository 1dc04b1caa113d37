import * as v from 'valibot';
import { provideServices } from '../../services';
import { soundItems, storedStore, troubleOf, useStorageTrouble } from '../storedStore';

const record = (items, version = 1) => JSON.stringify({ version, data: { items } });
const add = item => state => ({ items: [...state.items, item] });

function setUp(stored, format) {
  const disk = { ...(stored && { list: stored }) };
  const storage = {
    read: jest.fn(async key => disk[key] ?? null),
    write: jest.fn(async (key, text) => (disk[key] = text)),
  };
  provideServices({ storage, now: () => 5 });
  useStorageTrouble.setState({ trouble: undefined });
  const store = storedStore({
    key: 'list',
    version: 1,
    schema: v.object({ items: v.array(v.string()) }),
    initial: { items: [] },
    salvage: data => ({ items: soundItems(data, 'items', v.string()) }),
    ...format,
  });
  return { disk, storage, store, trouble: () => useStorageTrouble.getState().trouble };
}

it('writes nothing on loading, and then each change with its format version', async () => {
  const { disk, store } = setUp();
  await store.load();
  expect(disk).toEqual({});
  await Promise.all([store.commit(add('a')), store.commit(add('b'))]);
  expect(disk).toEqual({ list: record(['a', 'b']) });
});

it('makes a change that comes before the read on top of what was stored', async () => {
  const { disk, store } = setUp(record(['a']));
  await Promise.all([store.load(), store.update(add('b'))]);
  expect(disk.list).toBe(record(['a', 'b']));
});

it('writes nothing while the record cannot be read, and loses nothing once it can', async () => {
  const { disk, storage, store } = setUp(record(['a']));
  storage.read.mockRejectedValueOnce(new Error('locked')).mockRejectedValueOnce(new Error('locked'));
  expect([await store.load(), await store.update(add('b')), disk.list]).toEqual([
    false,
    false,
    record(['a']),
  ]);
  await store.update(add('c'));
  expect(disk.list).toBe(record(['a', 'b', 'c']));
});

it.each([
  ['one damaged item', record(['a', 7, 'c']), ['a', 'c']],
  ['cut-off text', '{"version":1,"da', []],
  ['a version that never was', record(['a'], 0), []],
])('sets aside a record with %s, and keeps what is sound', async (_, stored, items) => {
  const { disk, store, trouble } = setUp(stored);
  await store.load();
  expect([store.getState().items, disk['list.unreadable.5'], trouble()]).toEqual([
    items,
    stored,
    'unreadable',
  ]);
});

it('shows what is sound, and leaves the record alone, when a full disk cannot set it aside', async () => {
  const { disk, storage, store } = setUp(record(['a', 7]));
  storage.write.mockImplementation(async (key, text) =>
    key === 'list' ? (disk[key] = text) : Promise.reject(new Error('full')),
  );
  await store.load();
  expect(store.getState().items).toEqual(['a']);
  expect([await store.update(add('b')), disk]).toEqual([false, { list: record(['a', 7]) }]);
});

it('reports a failed write, and shows no committed change that was not stored', async () => {
  const { storage, store, trouble } = setUp();
  await store.load();
  storage.write.mockRejectedValue(new Error('full'));
  await expect(store.commit(add('a'))).rejects.toThrow('full');
  expect([store.getState().items, await store.update(add('b')), trouble()]).toEqual([[], false, 'notSaved']);
});

describe('a record of another version', () => {
  const third = {
    version: 3,
    migrations: {
      1: ({ items }) => ({ items: items.split(' ') }),
      2: ({ items }) => ({ items: [...items, 'new'] }),
    },
  };

  it.each([
    [1, record('a b', 1)],
    [2, record(['a', 'b'], 2)],
  ])('goes from %i through each later step, and is rewritten only with a change', async (_, stored) => {
    const { disk, store, trouble } = setUp(stored, third);
    await store.load();
    expect([store.getState().items, disk, trouble()]).toEqual([
      ['a', 'b', 'new'],
      { list: stored },
      undefined,
    ]);
    await store.update(add('c'));
    expect(disk.list).toBe(record(['a', 'b', 'new', 'c'], 3));
  });

  it.each([
    ['one damaged item', record(['a', 7], 2), ['a', 'new']],
    ['data that a step chokes on', record(7, 1), []],
  ])('is set aside with %s, and what is sound is kept', async (_, stored, items) => {
    const { disk, store } = setUp(stored, third);
    await store.load();
    expect([store.getState().items, disk['list.unreadable.5']]).toEqual([items, stored]);
  });

  it.each([record(['a'], 4), '{"version":4,"rows":[]}'])(
    'is never written over when newer: %s',
    async stored => {
      const { storage, store, trouble } = setUp(stored, third);
      expect([await store.load(), trouble()]).toEqual([false, 'fromNewerApp']);
      expect([await store.update(add('b')), store.getState().items]).toEqual([false, ['b']]);
      expect(await store.commit(add('c')).catch(troubleOf)).toBe('fromNewerApp');
      expect(storage.write).not.toHaveBeenCalled();
    },
  );
});
