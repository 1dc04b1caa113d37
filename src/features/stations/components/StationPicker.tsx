import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StackScreen, useWording } from '../../../components/common';
import { Overlay } from '../../../components/modals';
import { EmptyState } from '../../../components/ui';
import { createStationSearch } from '../../../transit/stationSearch';
import { browsingItems, type PickerItem } from '../pickerItems';
import { rememberStation, useRecentStations } from '../useRecentStations';
import { HeadingRow, StationRow } from './PickerRows';
import { SearchField } from './SearchField';

interface Props {
  title: string;
  onPick(stationId: string): void;
  onClose(): void;
}

export function StationPicker({ title, onPick, onClose }: Props) {
  const wording = useWording();
  const { t, dataset } = wording;
  const [query, setQuery] = useState('');
  const list = useRef<FlashListRef<PickerItem>>(null);
  const { stationIds: recentIds } = useRecentStations();
  const search = useMemo(() => createStationSearch(dataset), [dataset]);
  const items = useMemo(
    () =>
      query.trim()
        ? search(query).map(match => ({ key: match.station.id, ...match }))
        : browsingItems(wording, recentIds),
    [query, search, wording, recentIds],
  );

  const pick = useCallback(
    (id: string) => {
      rememberStation(id);
      onPick(id);
      onClose();
    },
    [onPick, onClose],
  );
  function type(text: string) {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Overlay title={title} onClose={onClose}>
      <StackScreen title={title} onClose={onClose}>
        <SearchField value={query} onChange={type} />
        <FlashList<PickerItem>
          ref={list}
          data={items}
          keyExtractor={item => item.key}
          getItemType={item => ('station' in item ? 'station' : 'heading')}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) =>
            'station' in item ? (
              <StationRow wording={wording} station={item.station} insteadOf={item.insteadOf} onPick={pick} />
            ) : (
              <HeadingRow title={item.title} line={item.line} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              glyph={faMagnifyingGlass}
              title={t('stations.noneTitle')}
              text={t('stations.noneText')}
            />
          }
        />
      </StackScreen>
    </Overlay>
  );
}
