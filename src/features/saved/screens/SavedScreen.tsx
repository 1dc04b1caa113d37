import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { LongList, Page, TabScreen, useWording } from '../../../components/common';
import { EmptyState, Text } from '../../../components/ui';
import { space } from '../../../theme';
import { removeWithUndo } from '../actions';
import { BookmarkRow } from '../components/BookmarkRow';
import { RenameDialog } from '../components/RenameDialog';
import { useOpenSaved } from '../hooks/useOpenSaved';
import { useBookmarks, type Bookmark } from '../useBookmarks';

export function SavedScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const { bookmarks } = useBookmarks();
  const open = useOpenSaved();
  const [renaming, setRenaming] = useState<Bookmark>();
  const list = useRef<FlashListRef<Bookmark>>(null);
  useScrollToTop(list);

  return (
    <TabScreen title={t('saved.title')}>
      {bookmarks.length > 0 ? (
        <LongList
          ref={list}
          subject="saved"
          data={bookmarks}
          keyExtractor={bookmark => bookmark.id}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text type="caption" ink="quiet">
              {t('saved.hint')}
            </Text>
          }
          // The key keeps a row that was swiped away from being reused where it lies.
          renderItem={({ item }) => (
            <BookmarkRow
              key={item.id}
              bookmark={item}
              onOpen={open}
              onRename={setRenaming}
              onDelete={removeWithUndo}
            />
          )}
        />
      ) : (
        <Page>
          <EmptyState
            glyph={faBookmark}
            title={t('saved.emptyTitle')}
            text={t('saved.emptyText')}
            action={{
              label: t('saved.planOne'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
            }}
          />
        </Page>
      )}
      {renaming && <RenameDialog bookmark={renaming} onClose={() => setRenaming(undefined)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.m } });
