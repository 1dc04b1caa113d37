import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TabScreen, useWording } from '../../../components/common';
import { useDataset } from '../../../store/useDataset';
import { currentMinute, useNow } from '../../../store/useNow';
import { setEnd, setModes, setWhen, swapEnds, usePlanForm, type End } from '../../../store/usePlanForm';
import { useSettings } from '../../../store/useSettings';
import { StationPicker } from '../../stations';
import { stillCurrent, TimeSheet } from '../../time';
import { PlanView, PROMPTS } from './PlanScreen.view';

export function PlanScreen() {
  const { t } = useWording();
  const dataset = useDataset();
  const navigation = useNavigation();
  const form = usePlanForm();
  const modes = useSettings(settings => settings.enabledModes);
  const now = useNow();
  const [editing, setEditing] = useState<End | 'when'>();
  const close = () => setEditing(undefined);

  const origin = dataset.findStation(form.originId);
  const destination = dataset.findStation(form.destinationId);
  const when = stillCurrent(form.when, now);

  function find() {
    if (!origin || !destination) return setEditing(origin ? 'destinationId' : 'originId');
    const at = when === 'now' ? currentMinute() : when;
    navigation.navigate('RouteResult', { originId: origin.id, destinationId: destination.id, modes, at });
  }

  return (
    <TabScreen wordmark title="Sambung">
      <PlanView
        origin={origin}
        destination={destination}
        when={when}
        now={now}
        modes={modes}
        onEdit={setEditing}
        onSwap={swapEnds}
        onToggleMode={mode =>
          setModes(modes.includes(mode) ? modes.filter(other => other !== mode) : [...modes, mode])
        }
        onNearest={() => navigation.navigate('Nearest')}
        onFind={find}
      />
      {editing === 'when' && <TimeSheet when={when} onConfirm={setWhen} onClose={close} />}
      {editing && editing !== 'when' && (
        <StationPicker title={t(PROMPTS[editing])} onPick={id => setEnd(editing, id)} onClose={close} />
      )}
    </TabScreen>
  );
}
