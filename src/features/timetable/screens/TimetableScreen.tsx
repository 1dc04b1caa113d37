import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, TabScreen, useWording } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import type { When } from '../../../transit/clock';
import { StationPicker } from '../../stations';
import { stillCurrent, TimeSheet } from '../../time';
import { TimetableView } from './TimetableScreen.view';

function Timetable(opened: { stationId?: string; at?: When }) {
  const { t } = useWording();
  const dataset = useDataset();
  const now = useNow();
  const [stationId, setStationId] = useState(opened.stationId);
  const [chosen, setChosen] = useState<When>();
  const [editing, setEditing] = useState<'station' | 'when'>();
  const close = () => setEditing(undefined);
  const when = chosen === undefined ? (opened.at ?? 'now') : stillCurrent(chosen, now);

  return (
    <>
      <TimetableView station={dataset.findStation(stationId)} when={when} now={now} onEdit={setEditing} />
      {editing === 'station' && (
        <StationPicker title={t('stations.choose')} onPick={setStationId} onClose={close} />
      )}
      {editing === 'when' && <TimeSheet when={when} onConfirm={setChosen} onClose={close} />}
    </>
  );
}

export function TimetableScreen() {
  return (
    <TabScreen title={useTranslation().t('timetable.title')}>
      <Timetable />
    </TabScreen>
  );
}

export function StationTimetableScreen({ route }: ScreenProps<'StationTimetable'>) {
  return (
    <StackScreen title={useTranslation().t('timetable.title')}>
      <Timetable {...route.params} />
    </StackScreen>
  );
}
