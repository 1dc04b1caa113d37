import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { LongList, useWording } from '../../../components/common';
import { EmptyState, Notice, Text } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { boardEnd, type BoardRow } from '../../../transit/board';
import { clockText, dayOf, type Day, type Minute } from '../../../transit/clock';
import { FreshnessNotice } from '../../updates';
import { boardItems, type BoardItem } from '../boardItems';
import { countdownText } from '../boardText';
import { useCatchingUp } from '../hooks/useCatchingUp';
import { DayHeading } from './DayHeading';
import { DepartureRow } from './DepartureRow';

interface Props {
  /** What is listed. A new one starts at the top. */
  subject: string;
  rows: BoardRow[];
  from: Minute;
  now: Minute;
  /** Trains of a later date are marked "+1 day". */
  askedDay: Day;
  isDirectionChosen: boolean;
  onCatchUp(): void;
}

const kindOf = (item: BoardItem) => item.kind;

export function Board({ subject, rows, from, now, askedDay, isDirectionChosen, onCatchUp }: Props) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const items = useMemo(() => boardItems(rows), [rows]);
  const watching = useCatchingUp(items, now, onCatchUp);
  const end = { time: clockText(boardEnd(from)), date: wording.date(dayOf(boardEnd(from))) };

  const draw = useCallback<ListRenderItem<BoardItem>>(
    ({ item: { kind, row, first, last }, index }) =>
      kind === 'day' ? (
        <DayHeading row={row} today={dayOf(now)} opensBoard={index === 0} />
      ) : (
        <DepartureRow
          row={row}
          line={dataset.line(row.lineId)}
          shift={wording.dayShift(row.at, askedDay)}
          countdown={countdownText(wording, row.at, now)}
          hasLeft={row.at < now}
          isDirectionChosen={isDirectionChosen}
          first={first}
          last={last}
        />
      ),
    [dataset, wording, now, askedDay, isDirectionChosen],
  );

  return (
    <LongList
      {...watching}
      subject={`${subject} ${from}`}
      data={items}
      tabIndex={0}
      getItemType={kindOf}
      renderItem={draw}
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.notices}
      ListHeaderComponent={
        <>
          {dataset.estimated && <Notice text={t('common.estimated')} />}
          <FreshnessNotice serviceDay={askedDay} />
        </>
      }
      ListFooterComponent={
        rows.length > 0 ? (
          <Text type="caption" ink="quiet" centred style={styles.end}>
            {t('timetable.ends', end)}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          glyph={faClock}
          title={t('timetable.noTrainsTitle')}
          text={t('timetable.noTrainsText', end)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.m },
  notices: { gap: space.s },
  end: { paddingVertical: space.m },
});
