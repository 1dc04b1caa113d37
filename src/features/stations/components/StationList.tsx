import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { LongList, useWording } from '../../../components/common';
import { EmptyState } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { createStationSearch } from '../../../transit/stationSearch';
import { browsingItems, type PickerItem } from '../pickerItems';
import { useRecentStations } from '../useRecentStations';
import { HeadingRow, StationRow } from './PickerRows';
import { SearchField } from './SearchField';

const typeOf = (item: PickerItem) => ('station' in item ? 'station' : 'heading');

export function StationList({ onPick }: { onPick(stationId: string): void }) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const [query, setQuery] = useState('');
  const { stationIds: recentIds } = useRecentStations();
  const search = useMemo(() => createStationSearch(dataset), [dataset]);
  const items = useMemo<PickerItem[]>(
    () => (query.trim() ? search(query) : browsingItems(dataset, wording, recentIds)),
    [query, search, dataset, wording, recentIds],
  );
  const draw = useCallback<ListRenderItem<PickerItem>>(
    ({ item }) =>
      'station' in item ? (
        <StationRow wording={wording} station={item.station} insteadOf={item.insteadOf} onPick={onPick} />
      ) : (
        <HeadingRow {...item} />
      ),
    [wording, onPick],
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
