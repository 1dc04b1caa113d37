import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services } from '../../services';
import {
  BOOKMARK_LIMIT,
  BookmarksFullError,
  putBookmark,
  removeBookmark,
  useBookmarks,
  type Bookmark,
} from './useBookmarks';

export function reportRefusal(error: unknown) {
  const text =
    error instanceof BookmarksFullError
      ? i18n.t('saved.full', { limit: BOOKMARK_LIMIT })
      : i18n.t('common.notSaved');
  showToast({ text, tone: 'error' });
}

export function removeWithUndo(bookmark: Bookmark): Promise<void> {
  const place = useBookmarks.getState().bookmarks.findIndex(({ id }) => id === bookmark.id);
  const undo = {
    label: i18n.t('saved.undo'),
    onPress: () => putBookmark(bookmark, place).catch(reportRefusal),
  };
  services().haptics.tap();
  return removeBookmark(bookmark.id).then(
    () => showToast({ text: i18n.t('saved.removed'), action: undo }),
    reportRefusal,
  );
}
