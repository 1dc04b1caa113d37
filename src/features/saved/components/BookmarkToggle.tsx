import { faBookmark as faOutline } from '@fortawesome/free-regular-svg-icons/faBookmark';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { showToast, useWording } from '../../../components/common';
import { IconButton } from '../../../components/ui';
import type { Route } from '../../../transit/planner';
import { removeWithUndo, reportRefusal } from '../actions';
import { bookmarkFor, saveRoute, useBookmarks } from '../useBookmarks';

export function BookmarkToggle({ route }: { route: Route }) {
  const { t, station } = useWording();
  const bookmark = useBookmarks(state => bookmarkFor(state.bookmarks, route));
  const save = () =>
    saveRoute(route, [station(route.originId), station(route.destinationId)]).then(
      () => showToast({ text: t('saved.added') }),
      reportRefusal,
    );

  return bookmark ? (
    <IconButton
      label={t('saved.remove')}
      glyph={faBookmark}
      ink="accent"
      onPress={() => removeWithUndo(bookmark)}
    />
  ) : (
    <IconButton label={t('saved.add')} glyph={faOutline} onPress={save} />
  );
}
