import { faBookmark as faOutline } from '@fortawesome/free-regular-svg-icons/faBookmark';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useWording } from '../../../components/common';
import { IconButton } from '../../../components/ui';
import type { Route } from '../../../transit/query';
import { removeWithUndo, saveAndTell } from '../actions';
import { bookmarkFor, useBookmarks } from '../useBookmarks';

/** Each tap waits until the one before it is stored, so that two always cancel out. */
let toggling = Promise.resolve();

export function BookmarkToggle({ route }: { route: Route }) {
  const { t, station } = useWording();
  const isSaved = useBookmarks(state => bookmarkFor(state.bookmarks, route) !== undefined);
  if (!isSaved && route.modes.length === 0) return null;

  function toggle() {
    const names: [string, string] = [station(route.originId), station(route.destinationId)];
    toggling = toggling.then(() => {
      const bookmark = bookmarkFor(useBookmarks.getState().bookmarks, route);
      return bookmark ? removeWithUndo(bookmark) : saveAndTell(route, names);
    });
  }

  return (
    <IconButton
      purpose="toggle"
      label={t(isSaved ? 'saved.remove' : 'saved.add')}
      glyph={isSaved ? faBookmark : faOutline}
      ink={isSaved ? 'accent' : 'label'}
      onPress={toggle}
    />
  );
}
