import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Page, showToast, TabScreen, useWording } from '../../../components/common';
import { EmptyState, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { currentMinute } from '../../../store/useNow';
import { loadRoute } from '../../../store/usePlanForm';
import { removeWithUndo, reportRefusal } from '../actions';
import { BookmarkRow } from '../components/BookmarkRow';
import { RenameDialog } from '../components/RenameDialog';
import { markUsed, useBookmarks, type Bookmark } from '../useBookmarks';

export function SavedScreen() {
  const { t } = useWording();
  const dataset = useDataset();
  const navigation = useNavigation();
  const { bookmarks } = useBookmarks();
  const [renaming, setRenaming] = useState<Bookmark>();
  const isAvailable = ({ originId, destinationId }: Bookmark) =>
    [originId, destinationId].every(dataset.findStation);
  const showPlan = () => navigation.navigate('Tabs', { screen: 'Plan' });

  function open(bookmark: Bookmark) {
    if (!isAvailable(bookmark)) return showToast({ text: t('stations.unavailableText'), tone: 'error' });
    const { id, originId, destinationId, modes } = bookmark;
    markUsed(id).catch(reportRefusal);
    loadRoute(bookmark);
    showPlan();
    navigation.navigate('RouteResult', { originId, destinationId, modes, at: currentMinute() });
  }

  return (
    <TabScreen title={t('saved.title')}>
      <Page>
        {bookmarks.map(bookmark => (
          <BookmarkRow
            key={bookmark.id}
            bookmark={bookmark}
            available={isAvailable(bookmark)}
            onOpen={() => open(bookmark)}
            onRename={() => setRenaming(bookmark)}
            onDelete={() => removeWithUndo(bookmark)}
          />
        ))}
        {bookmarks.length > 0 ? (
          <Text type="caption" ink="quiet" centred>
            {t('saved.hint')}
          </Text>
        ) : (
          <EmptyState
            glyph={faBookmark}
            title={t('saved.emptyTitle')}
            text={t('saved.emptyText')}
            action={{ label: t('saved.planOne'), onPress: showPlan }}
          />
        )}
      </Page>
      {renaming && <RenameDialog bookmark={renaming} onClose={() => setRenaming(undefined)} />}
    </TabScreen>
  );
}
