import { useMemo } from 'react';
import { Page, StackScreen, useWording } from '../../../components/common';
import { voiceFor } from '../../../i18n/journey';
import type { ScreenProps } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import { setModes } from '../../../store/usePlanForm';
import { dayOf } from '../../../transit/clock';
import { inModeOrder, type Mode } from '../../../transit/model';
import { modesNeeded } from '../../../transit/planner';
import { BookmarkToggle } from '../../saved';
import { StationGone } from '../../stations';
import { NoRoute } from '../components/NoRoute';
import { useTrips } from '../hooks/useTrips';
import { RouteView } from './RouteScreen.view';

function Answer({ route: { params }, navigation }: ScreenProps<'RouteResult'>) {
  const wording = useWording();
  const dataset = useDataset();
  const voice = useMemo(() => voiceFor(dataset, wording, dayOf(params.at)), [dataset, wording, params.at]);
  const trips = useTrips(voice.dataset, params, params.at);
  const now = useNow();

  function switchOn(needed: Mode[]) {
    const modes = inModeOrder([...params.modes, ...needed]);
    setModes(modes);
    navigation.setParams({ modes });
  }

  if (!trips) return <NoRoute needed={modesNeeded(voice.dataset, params, params.at)} onSwitchOn={switchOn} />;
  return (
    <RouteView
      voice={voice}
      route={params}
      trips={trips}
      now={now}
      onSearchFromNow={() => {
        navigation.setParams({ at: now });
        trips.searchFrom(now);
      }}
      onOpenStation={({ stationId, at }) => navigation.navigate('StationTimetable', { stationId, at })}
    />
  );
}

export function RouteScreen(props: ScreenProps<'RouteResult'>) {
  const wording = useWording();
  const dataset = useDataset();
  const { params } = props.route;
  const ends = [params.originId, params.destinationId];
  const known = ends.every(dataset.findStation);
  return (
    <StackScreen
      title={known ? ends.map(wording.station).join(' → ') : wording.t('route.title')}
      trailing={known && <BookmarkToggle route={params} />}
    >
      <Page>{known ? <Answer {...props} /> : <StationGone />}</Page>
    </StackScreen>
  );
}
