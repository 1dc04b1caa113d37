import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LineChip, LongList } from '../../../components/common';
import { Choices, EmptyState, Notice, Stack, Text } from '../../../components/ui';
import { dotted, type Wording } from '../../../i18n/wording';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { boardFrom, type BoardRow } from '../../../transit/board';
import { dayOf, type Minute, type When } from '../../../transit/clock';
import type { Station } from '../../../transit/model';
import { DepartureRow } from './DepartureRow';

interface Props {
  /** Scrolls with the list, which large text would otherwise leave no room for. */
  form: ReactNode;
  wording: Wording;
  station: Station;
  when: When;
  /** `when` as a minute, and in words. */
  at: Minute;
  time: string;
}

export function Board({ form, wording, station, when, at, time }: Props) {
  const { t } = wording;
  const dataset = useDataset();
  const [filter, setFilter] = useState<{ stationId: string; lineId?: string }>();
  const lineId = filter?.stationId === station.id ? filter.lineId : undefined;
  const board = useMemo(() => boardFrom(dataset, station.id, at), [dataset, station, at]);
  const rows = useMemo(() => board.filter(row => !lineId || row.lineId === lineId), [board, lineId]);

  const askedDay = dayOf(at);
  const draw = useCallback<ListRenderItem<BoardRow>>(
    ({ item, index }) => (
      <DepartureRow
        wording={wording}
        row={item}
        askedDay={askedDay}
        first={index === 0}
        last={index === rows.length - 1}
      />
    ),
    [wording, askedDay, rows.length],
  );

  const lines = station.lineIds.map(id => ({
    value: id,
    label: wording.shortLine(id),
    leading: <LineChip line={dataset.line(id)} />,
  }));
  return (
    <LongList
      subject={`${station.id} ${when}`}
      data={rows}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Stack gap="s" style={styles.header}>
          {form}
          {lines.length > 1 && (
            <Choices
              scrolls
              label={t('timetable.line')}
              options={[{ value: undefined, label: t('timetable.all') }, ...lines]}
              value={lineId}
              onChange={id => setFilter({ stationId: station.id, lineId: id })}
            />
          )}
          {dataset.estimated && <Notice text={t('common.estimated')} />}
          <Text type="caption" ink="quiet">
            {dotted(time, t('timetable.notLive'))}
          </Text>
        </Stack>
      }
      renderItem={draw}
      ListEmptyComponent={
        <EmptyState glyph={faClock} title={t('timetable.noTrainsTitle')} text={t('timetable.noTrainsText')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: space.m },
  header: { paddingBottom: space.s },
});
