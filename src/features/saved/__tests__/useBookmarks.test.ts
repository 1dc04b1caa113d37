import { provideServices } from '../../../services';
import { BookmarksFullError, removeBookmark, renameBookmark, saveRoute, useBookmarks } from '../useBookmarks';

let now;
const save = (destinationId, modes = ['KRL']) =>
  saveRoute({ originId: 'a', destinationId, modes }, ['A', destinationId]);
const saved = () => useBookmarks.getState().bookmarks;

beforeEach(() => {
  now = 0;
  provideServices({ now: () => now, storage: { read: async () => null, write: async () => {} } });
  return useBookmarks.load();
});

it('updates the bookmark that has the same stations and modes, in any order, and keeps its name', async () => {
  await save('b', ['KRL', 'MRT']);
  await renameBookmark(saved()[0].id, ' Work ');
  now = 60_000;
  await save('b', ['MRT', 'KRL']);
  expect(saved()).toMatchObject([
    { label: 'Work', createdAt: '1970-01-01T00:00:00.000Z', lastUsedAt: '1970-01-01T00:01:00.000Z' },
  ]);
  await save('b', ['KRL']);
  expect(saved()).toHaveLength(2);
});

it('refuses the 51st, and still updates one of the 50', async () => {
  await Promise.all(Array.from({ length: 50 }, (_, i) => save(`s${i}`)));
  await expect(save('more')).rejects.toThrow(BookmarksFullError);
  await save('s7');
  expect(saved()).toHaveLength(50);
});

it.each(['pq', 'qp'])('brings removed bookmarks back as they were, in the order "%s"', async order => {
  for (const id of 'rqp') {
    now += 1000;
    await save(order + id);
  }
  await renameBookmark(saved()[1].id, 'Work');
  const before = saved();
  await removeBookmark(before[0].id);
  await removeBookmark(before[1].id);
  now += 1000;
  for (const id of order) await save(order + id);
  expect(saved()).toEqual(before);
});
