import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { LongList, useWording } from '../../../components/common';
import { EmptyState } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { AT_REST_MS } from '../../../theme';
import { browsingItems, matchingItems, type PickerItem } from '../pickerItems';
import { useRecentStations } from '../useRecentStations';
import { HeadingRow, StationRow } from './PickerRows';
import { SearchField } from './SearchField';

const ABOVE_KEYBOARD = 5;
const FEW_MATCHES = 3;

const typeOf = (item: PickerItem) => (item.kind === 'station' ? 'station' : 'heading');

interface Props {
  onPick(stationId: string, placeName?: string): void;
}

/** A row under the keyboard follows a key a draw after those in view. */
function Row({
  onPick,
  isInView,
  ...latest
}: Props & { item: PickerItem; query: string; isInView: boolean }) {
  const before = { item: useDeferredValue(latest.item), query: useDeferredValue(latest.query) };
  const { item } = isInView || before.query === latest.query ? latest : before;
  return item.kind === 'station' ? <StationRow {...item} onPick={onPick} /> : <HeadingRow {...item} />;
}

export function StationList({ onPick, onLikely }: Props & { onLikely?(stationId: string): void }) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const [query, setQuery] = useState('');
  const { stationIds: recentIds } = useRecentStations();
  const items = useMemo(
    () =>
      query.trim() ? matchingItems(dataset, wording, query) : browsingItems(dataset, wording, recentIds),
    [query, dataset, wording, recentIds],
  );
  const matches = items.filter(item => item.kind === 'station');
  const likelyId = matches.length <= FEW_MATCHES ? matches[0]?.station.id : undefined;
  useEffect(() => {
    if (!likelyId || !onLikely) return;
    const timer = setTimeout(() => onLikely(likelyId), AT_REST_MS);
    return () => clearTimeout(timer);
  }, [likelyId, query, onLikely]);

  const draw = useCallback<ListRenderItem<PickerItem>>(
    ({ item, index }) => <Row item={item} query={query} isInView={index < ABOVE_KEYBOARD} onPick={onPick} />,
    [onPick, query],
  );

  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <LongList
        subject={query}
        data={items}
        getItemType={typeOf}
        renderItem={draw}
        ListEmptyComponent={
          <EmptyState
            glyph={faMagnifyingGlass}
            title={t('stations.noneTitle')}
            text={t('stations.noneText')}
          />
        }
      />
    </>
  );
}
