import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { memo, useRef, useState } from 'react';
import { useWording } from '../../../components/common';
import { Badge, LinkCard, Row, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { endsText } from '../label';
import { goneStations, type Bookmark } from '../useBookmarks';
import { SwipeAway } from './SwipeAway';

interface Props {
  bookmark: Bookmark;
  onOpen(bookmark: Bookmark): void;
  onRename(bookmark: Bookmark): void;
  onDelete(bookmark: Bookmark): Promise<void>;
}

export const BookmarkRow = memo(({ bookmark, onOpen, onRename, onDelete }: Props) => {
  const { t, station } = useWording();
  const dataset = useDataset();
  const [swiping, setSwiping] = useState(false);
  /** The present touch is a long press, whose end must not tap the dialog that it opened. */
  const held = useRef(false);
  const ends = endsText(
    [bookmark.originId, bookmark.destinationId].map((id, i) =>
      dataset.findStation(id) ? station(id) : bookmark.names[i],
    ),
  );
  const gone = goneStations(bookmark, dataset);
  const actions = { rename: onRename, delete: onDelete };

  return (
    <SwipeAway swiping={swiping} onSwiping={setSwiping} onSwiped={() => onDelete(bookmark)}>
      <LinkCard
        glyph={faBookmark}
        title={bookmark.label}
        accessibilityActions={(['rename', 'delete'] as const).map(name => ({
          name,
          label: t(`saved.${name}`),
        }))}
        onAccessibilityAction={event =>
          actions[event.nativeEvent.actionName as keyof typeof actions](bookmark)
        }
        onPress={() => swiping || onOpen(bookmark)}
        onLongPress={() => {
          held.current = true;
          if (!swiping) onRename(bookmark);
        }}
        onTouchStart={() => (held.current = false)}
        onTouchEnd={event => held.current && event.cancelable && event.preventDefault()}
      >
        {ends !== bookmark.label && <Text ink="label">{ends}</Text>}
        <Row wrap gap="xs">
          {gone.length > 0 && (
            <Badge tone="caution" label={t('saved.unavailable', { stations: gone.join(', ') })} />
          )}
          {bookmark.modes.map(mode => (
            <Badge key={mode} label={mode} />
          ))}
        </Row>
      </LinkCard>
    </SwipeAway>
  );
});
