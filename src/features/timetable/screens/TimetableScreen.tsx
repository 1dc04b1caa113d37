import { useCallback, useState } from 'react';
import { StackScreen, TabScreen, useWording } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import type { BoardFilter } from '../../../transit/board';
import type { Minute, When } from '../../../transit/clock';
import { StationPicker } from '../../stations';
import { stillCurrent, TimeSheet } from '../../time';
import type { Field } from '../components/StationCard';
import { setTimetableStation, useTimetableStation } from '../useTimetableStation';
import { TimetableView } from './TimetableScreen.view';

const ALL_TRAINS: BoardFilter = {};

/** The time and the filter are those that it opens with. */
interface Props extends BoardFilter {
  stationId?: string;
  at?: Minute;
  onStation(stationId: string): void;
}

function Timetable({ stationId, at, lineId, direction, onStation }: Props) {
  const { t } = useWording();
  const dataset = useDataset();
  const now = useNow();
  const [filter, setFilter] = useState<BoardFilter>({ lineId, direction });
  const [chosen, setChosen] = useState<When>();
  const [editing, setEditing] = useState<Field>();
  // Its board is drawn under the picker, so that the tap only has to uncover it.
  const [likelyId, setLikelyId] = useState<string>();
  const when = chosen === undefined ? (at ?? 'now') : stillCurrent(chosen, now);

  const close = useCallback(() => {
    setEditing(undefined);
    setLikelyId(undefined);
  }, []);
  const pick = useCallback(
    (id: string) => {
      setFilter(ALL_TRAINS);
      onStation(id);
    },
    [onStation],
  );

  return (
    <>
      <TimetableView
        station={dataset.findStation(likelyId ?? stationId)}
        when={when}
        now={now}
        filter={likelyId ? ALL_TRAINS : filter}
        onFilter={setFilter}
        onEdit={setEditing}
      />
      {editing === 'station' && (
        <StationPicker title={t('stations.choose')} onPick={pick} onLikely={setLikelyId} onClose={close} />
      )}
      {editing === 'when' && <TimeSheet when={when} onConfirm={setChosen} onClose={close} />}
    </>
  );
}

export function TimetableScreen() {
  const { stationId } = useTimetableStation();
  return (
    <TabScreen title={useWording().t('timetable.title')}>
      <Timetable stationId={stationId} onStation={setTimetableStation} />
    </TabScreen>
  );
}

/** Opened from a result or from Nearest station. Its station is not stored, since it can tell where the rider is. */
export function StationTimetableScreen({ route: { params } }: ScreenProps<'StationTimetable'>) {
  const [stationId, setStationId] = useState(params.stationId);
  return (
    <StackScreen title={useWording().t('timetable.title')}>
      <Timetable {...params} stationId={stationId} onStation={setStationId} />
    </StackScreen>
  );
}
