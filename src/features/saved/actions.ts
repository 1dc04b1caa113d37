import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services } from '../../services';
import { troubleOf } from '../../store/storedStore';
import type { Route } from '../../transit/query';
import {
  BOOKMARK_LIMIT,
  BookmarksFullError,
  keyOf,
  removeBookmark,
  saveRoute,
  type Bookmark,
} from './useBookmarks';

export const refusalText = (error: unknown): string =>
  error instanceof BookmarksFullError
    ? i18n.t('saved.full', { limit: BOOKMARK_LIMIT })
    : i18n.t(`common.${troubleOf(error)}`);

export const reportRefusal = (error: unknown) => showToast({ text: refusalText(error), tone: 'error' });

export const saveAndTell = (route: Route, names: Bookmark['names']) =>
  saveRoute(route, names).then(
    () => showToast({ subject: keyOf(route), text: i18n.t('saved.added') }),
    reportRefusal,
  );

function undoRemoval(bookmark: Bookmark) {
  saveRoute(bookmark, bookmark.names).catch(error =>
    // Making room takes longer than a toast lasts.
    showToast({
      subject: keyOf(bookmark),
      stays: true,
      tone: 'error',
      text: `${i18n.t('saved.notRestored', { name: bookmark.label })} ${refusalText(error)}`,
      action: { label: i18n.t('common.retry'), onPress: () => undoRemoval(bookmark) },
    }),
  );
}

export function removeWithUndo(bookmark: Bookmark): Promise<void> {
  services().haptics.tap();
  const offerUndo = () =>
    showToast({
      subject: keyOf(bookmark),
      text: i18n.t('saved.removed', { name: bookmark.label }),
      action: { label: i18n.t('saved.undo'), onPress: () => undoRemoval(bookmark) },
    });
  return removeBookmark(bookmark.id).then(offerUndo, reportRefusal);
}
