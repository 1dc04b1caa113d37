export { BookmarkToggle } from './components/BookmarkToggle';
export { useOpenSaved } from './hooks/useOpenSaved';
export { SavedScreen } from './screens/SavedScreen';
export { goneStations, useBookmarks, type Bookmark } from './useBookmarks';
