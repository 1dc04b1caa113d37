export { BookmarkToggle } from './components/BookmarkToggle';
export { SavedScreen } from './screens/SavedScreen';
export { useBookmarks } from './useBookmarks';
