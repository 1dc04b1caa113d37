import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { memo, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Page, useWording } from '../../../components/common';
import { EmptyState } from '../../../components/ui';
import { useDataset } from '../../../store/useDataset';
import { space } from '../../../theme';
import { boardFrom, filterBoard, type BoardFilter } from '../../../transit/board';
import { dayOf, type Minute, type When } from '../../../transit/clock';
import type { Station } from '../../../transit/model';
import { Board } from '../components/Board';
import { Filters } from '../components/Filters';
import { StationCard, type Field } from '../components/StationCard';
import { useBoardStart } from '../hooks/useBoardStart';

interface Props {
  station?: Station;
  when: When;
  now: Minute;
  filter: BoardFilter;
  onFilter(filter: BoardFilter): void;
  onEdit(field: Field): void;
}

export const TimetableView = memo(({ station, when, now, filter: asked, onFilter, onEdit }: Props) => {
  const { t } = useWording();
  const dataset = useDataset();
  const subject = [station?.id, when, asked.lineId, asked.direction].join();
  const { from, catchUp } = useBoardStart(subject, when, now);
  const board = useMemo(
    () => (station ? boardFrom(dataset, station.id, from) : []),
    [dataset, station, from],
  );
  const { rows, ...offer } = useMemo(() => filterBoard(dataset, board, asked), [dataset, board, asked]);

  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.pinned} contentContainerStyle={styles.controls}>
        <StationCard station={station} when={when} now={now} onEdit={onEdit} />
        <Filters key={station?.id} {...offer} onChange={onFilter} />
      </ScrollView>
      {station ? (
        <Board
          subject={subject}
          rows={rows}
          from={from}
          now={now}
          askedDay={dayOf(when === 'now' ? now : when)}
          isDirectionChosen={offer.filter.direction !== undefined}
          onCatchUp={catchUp}
        />
      ) : (
        <Page>
          <EmptyState
            glyph={faClock}
            title={t('timetable.emptyTitle')}
            text={t('timetable.emptyText')}
            action={{ label: t('stations.choose'), onPress: () => onEdit('station') }}
          />
        </Page>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // With the largest text the controls scroll among themselves, and leave the rows their room.
  pinned: { flexGrow: 0, flexShrink: 0, maxHeight: '42%' },
  controls: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: space.s + space.xs,
    paddingBottom: space.s,
  },
});
