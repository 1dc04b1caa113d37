import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { TabScreen, useWording } from '../../../components/common';
import { resultParams } from '../../../navigation/resultParams';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import {
  queryFor,
  setEnd,
  setModes,
  setWhen,
  swapEnds,
  usePlanForm,
  type End,
} from '../../../store/usePlanForm';
import { useSettings } from '../../../store/useSettings';
import { StationPicker } from '../../stations';
import { stillCurrent, TimeSheet } from '../../time';
import { PROMPTS } from '../components/Form';
import { useResultAhead } from '../hooks/useResultAhead';
import { PlanView } from './PlanScreen.view';

export function PlanScreen() {
  const { t } = useWording();
  const dataset = useDataset();
  const navigation = useNavigation();
  const form = usePlanForm();
  const ownModes = useSettings(settings => settings.enabledModes);
  const now = useNow();
  const [editing, setEditing] = useState<End | 'when'>();
  const close = () => setEditing(undefined);

  const origin = dataset.findStation(form.originId);
  const destination = dataset.findStation(form.destinationId);
  const when = stillCurrent(form.when, now);
  const kind = when === 'now' ? 'depart' : form.kind;
  const modes = form.modes ?? ownModes;

  const asked = () =>
    origin &&
    destination &&
    resultParams(
      queryFor({ originId: origin.id, destinationId: destination.id, modes }, when, kind),
      form.placeName,
    );
  useResultAhead(editing || origin === destination ? undefined : asked());

  function find() {
    const params = asked();
    if (params) navigation.navigate('RouteResult', params);
    else setEditing(origin ? 'destinationId' : 'originId');
  }

  return (
    <TabScreen wordmark title="Sambung">
      <PlanView
        form={{ origin, destination, when, kind, now, onEdit: setEditing, onSwap: swapEnds }}
        modes={modes}
        onToggleMode={mode =>
          setModes(modes.includes(mode) ? modes.filter(other => other !== mode) : [...modes, mode])
        }
        onNearest={() => navigation.navigate('Nearest')}
        onFind={find}
      />
      {editing === 'when' && <TimeSheet when={when} kind={kind} onConfirm={setWhen} onClose={close} />}
      {editing && editing !== 'when' && (
        <StationPicker
          title={t(PROMPTS[editing])}
          onPick={(id, placeName) => setEnd(editing, id, placeName)}
          onClose={close}
        />
      )}
    </TabScreen>
  );
}
