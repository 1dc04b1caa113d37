export { BookmarkToggle } from './components/BookmarkToggle';
export { useOpenSaved } from './hooks/useOpenSaved';
export { SavedScreen } from './screens/SavedScreen';
export { useBookmarks, type Bookmark } from './useBookmarks';
