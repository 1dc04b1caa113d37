import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { LongList, useWording } from '../../../components/common';
import { EmptyState } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { browsingItems, matchingItems, type PickerItem } from '../pickerItems';
import { useRecentStations } from '../useRecentStations';
import { HeadingRow, StationRow } from './PickerRows';
import { SearchField } from './SearchField';

const typeOf = (item: PickerItem) => (item.kind === 'station' ? 'station' : 'heading');

export function StationList({ onPick }: { onPick(stationId: string, placeName?: string): void }) {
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
  const draw = useCallback<ListRenderItem<PickerItem>>(
    ({ item }) =>
      item.kind === 'station' ? <StationRow {...item} onPick={onPick} /> : <HeadingRow {...item} />,
    [onPick],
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
