import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { timestamp } from '../../services';
import { soundItems, storedStore } from '../../store/storedStore';
import { modesSchema } from '../../store/useSettings';
import type { Dataset } from '../../transit/dataset/open';
import { inModeOrder } from '../../transit/model';
import type { Route } from '../../transit/query';
import { defaultLabel, LABEL_LIMIT } from './label';

export const BOOKMARK_LIMIT = 50;

const bookmarkSchema = v.object({
  id: v.string(),
  label: v.pipe(v.string(), v.maxLength(LABEL_LIMIT)),
  originId: v.string(),
  destinationId: v.string(),
  /** The two stations' names when saved, for when an update removes one. */
  names: v.tuple([v.string(), v.string()]),
  modes: modesSchema,
  createdAt: v.string(),
  lastUsedAt: v.string(),
});
export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

export const useBookmarks = storedStore<{ bookmarks: Bookmark[] }>({
  key: 'bookmarks',
  version: 1,
  schema: v.object({ bookmarks: v.array(bookmarkSchema) }),
  initial: { bookmarks: [] },
  salvage: data => ({ bookmarks: soundItems(data, 'bookmarks', bookmarkSchema) }),
});

export class BookmarksFullError extends Error {}

export const keyOf = (route: Route) => [route.originId, route.destinationId, inModeOrder(route.modes)].join();

export const bookmarkFor = (bookmarks: Bookmark[], route: Route) =>
  bookmarks.find(bookmark => keyOf(bookmark) === keyOf(route));

/** The names of a bookmark's stations that an update has removed. */
export const goneStations = ({ originId, destinationId, names }: Bookmark, dataset: Dataset): string[] =>
  [originId, destinationId].flatMap((id, i) => (dataset.findStation(id) ? [] : [names[i]]));

/** What was removed since the app started, by route, and its place in the list. */
const removed = new Map<string, { bookmark: Bookmark; place: number }>();

// Each change below is shown only once it is stored, and rejects if it could not be.
const change = (edit: (bookmarks: Bookmark[]) => Bookmark[]) =>
  useBookmarks.commit(state => ({ bookmarks: edit(state.bookmarks) }));

const patched = (bookmarks: Bookmark[], id: string, patch: Partial<Bookmark>) =>
  bookmarks.map(bookmark => (bookmark.id === id ? { ...bookmark, ...patch } : bookmark));

const newBookmark = ({ originId, destinationId, modes }: Route, names: Bookmark['names']): Bookmark => ({
  id: uuid.v4(),
  label: defaultLabel(names),
  originId,
  destinationId,
  names,
  modes: inModeOrder(modes),
  createdAt: timestamp(),
  lastUsedAt: timestamp(),
});

const newestFirst = (a: Bookmark, b: Bookmark) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/** Updates the bookmark that a route has, or brings back the one that it had, or else adds one. */
export const saveRoute = (route: Route, names: Bookmark['names']) =>
  change(bookmarks => {
    const existing = bookmarkFor(bookmarks, route);
    if (existing) return patched(bookmarks, existing.id, { lastUsedAt: timestamp() });
    if (bookmarks.length >= BOOKMARK_LIMIT) throw new BookmarksFullError();

    const former = removed.get(keyOf(route));
    if (!former) return [newBookmark(route, names), ...bookmarks];
    // Its place may be out of date, if others have gone or come since.
    return [...bookmarks.slice(0, former.place), former.bookmark, ...bookmarks.slice(former.place)].sort(
      newestFirst,
    );
  });

export const removeBookmark = (id: string) =>
  change(bookmarks => {
    const bookmark = bookmarks.find(other => other.id === id);
    if (bookmark) removed.set(keyOf(bookmark), { bookmark, place: bookmarks.indexOf(bookmark) });
    return bookmarks.filter(other => other !== bookmark);
  });

export const renameBookmark = (id: string, label: string) =>
  change(bookmarks => patched(bookmarks, id, { label: label.trim().slice(0, LABEL_LIMIT) }));

export const markUsed = (id: string) =>
  change(bookmarks => patched(bookmarks, id, { lastUsedAt: timestamp() }));
