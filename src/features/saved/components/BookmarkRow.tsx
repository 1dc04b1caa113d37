import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useRef } from 'react';
import { useWording } from '../../../components/common';
import { Badge, LinkCard, Row, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import type { Bookmark } from '../useBookmarks';
import { SwipeAway } from './SwipeAway';

interface Props {
  bookmark: Bookmark;
  available: boolean;
  onOpen(): void;
  onRename(): void;
  onDelete(): Promise<void>;
}

export function BookmarkRow({ bookmark, available, onOpen, onRename, onDelete }: Props) {
  const { t, station } = useWording();
  const dataset = useDataset();
  /** The present touch has become a swipe or a long press, so its end is no tap. */
  const spent = useRef(false);
  const ends = [bookmark.originId, bookmark.destinationId]
    .map((id, i) => (dataset.findStation(id) ? station(id) : bookmark.names[i]))
    .join(' → ');
  const actions = { rename: onRename, delete: onDelete };

  return (
    <SwipeAway onSwiped={onDelete} onStart={() => (spent.current = true)}>
      <LinkCard
        glyph={faBookmark}
        title={bookmark.label}
        accessibilityActions={(['rename', 'delete'] as const).map(name => ({
          name,
          label: t(`saved.${name}`),
        }))}
        onAccessibilityAction={event => actions[event.nativeEvent.actionName as keyof typeof actions]()}
        onPressIn={() => (spent.current = false)}
        onPress={() => spent.current || onOpen()}
        onLongPress={() => {
          if (!spent.current) onRename();
          spent.current = true;
        }}
        onTouchEnd={event => spent.current && event.cancelable && event.preventDefault()}
      >
        {ends !== bookmark.label && <Text ink="label">{ends}</Text>}
        <Row wrap gap="xs">
          {!available && <Badge tone="caution" label={t('stations.unavailable')} />}
          {bookmark.modes.map(mode => (
            <Badge key={mode} label={mode} />
          ))}
        </Row>
      </LinkCard>
    </SwipeAway>
  );
}
