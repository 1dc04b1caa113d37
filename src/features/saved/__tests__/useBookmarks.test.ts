import { provideServices } from '../../../services';
import {
  BookmarksFullError,
  putBookmark,
  removeBookmark,
  renameBookmark,
  saveRoute,
  useBookmarks,
} from '../useBookmarks';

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

it('keeps a label to 40 characters', async () => {
  await save('x'.repeat(60));
  expect(saved()[0].label).toHaveLength(40);
});

it('puts a removed bookmark back in its place', async () => {
  await Promise.all(['b', 'c', 'd'].map(id => save(id)));
  const before = saved();
  await removeBookmark(before[1].id);
  await putBookmark(before[1], 1);
  expect(saved()).toEqual(before);
});
