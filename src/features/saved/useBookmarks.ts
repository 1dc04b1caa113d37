import uuid from 'react-native-uuid';
import * as v from 'valibot';
import { timestamp } from '../../services';
import { soundItems, storedStore } from '../../store/storedStore';
import { modesSchema } from '../../store/useSettings';
import { inModeOrder } from '../../transit/model';
import type { Route } from '../../transit/planner';

export const BOOKMARK_LIMIT = 50;
export const LABEL_LIMIT = 40;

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

const keyOf = (route: Route) => [route.originId, route.destinationId, inModeOrder(route.modes)].join();

export const bookmarkFor = (bookmarks: Bookmark[], route: Route) =>
  bookmarks.find(bookmark => keyOf(bookmark) === keyOf(route));

// Each change below is shown only once it is stored, and rejects if it could not be.
const change = (edit: (bookmarks: Bookmark[]) => Bookmark[]) =>
  useBookmarks.commit(state => ({ bookmarks: edit(state.bookmarks) }));

const patched = (bookmarks: Bookmark[], id: string, patch: Partial<Bookmark>) =>
  bookmarks.map(bookmark => (bookmark.id === id ? { ...bookmark, ...patch } : bookmark));

/** Adds a bookmark at a place in the list, or updates the one that its route already has. */
export const putBookmark = (bookmark: Bookmark, place = 0) =>
  change(bookmarks => {
    const existing = bookmarkFor(bookmarks, bookmark);
    if (existing) return patched(bookmarks, existing.id, { lastUsedAt: timestamp() });
    if (bookmarks.length >= BOOKMARK_LIMIT) throw new BookmarksFullError();
    return [...bookmarks.slice(0, place), bookmark, ...bookmarks.slice(place)];
  });

export const saveRoute = ({ originId, destinationId, modes }: Route, names: Bookmark['names']) =>
  putBookmark({
    id: uuid.v4(),
    label: names.join(' → ').slice(0, LABEL_LIMIT),
    originId,
    destinationId,
    names,
    modes: inModeOrder(modes),
    createdAt: timestamp(),
    lastUsedAt: timestamp(),
  });

export const removeBookmark = (id: string) =>
  change(bookmarks => bookmarks.filter(bookmark => bookmark.id !== id));

export const renameBookmark = (id: string, label: string) =>
  change(bookmarks => patched(bookmarks, id, { label: label.trim().slice(0, LABEL_LIMIT) }));

export const markUsed = (id: string) =>
  change(bookmarks => patched(bookmarks, id, { lastUsedAt: timestamp() }));
