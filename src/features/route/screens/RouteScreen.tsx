import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { Share } from 'react-native';
import { Page, showToast, StackScreen, useWording } from '../../../components/common';
import { IconButton } from '../../../components/ui';
import { shareText } from '../../../i18n/journey';
import type { ScreenProps } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { useNow } from '../../../store/useNow';
import { setModes } from '../../../store/usePlanForm';
import { useSettings } from '../../../store/useSettings';
import type { Itinerary } from '../../../transit/itinerary';
import { inModeOrder, type Mode } from '../../../transit/model';
import { modesNeeded, plan } from '../../../transit/planner';
import { leavingAt } from '../../../transit/query';
import type { Call } from '../../../transit/trains';
import { BookmarkToggle } from '../../saved';
import { ExtraTimeSheet } from '../../settings';
import { StationGone } from '../../stations';
import { NoRoute } from '../components/NoRoute';
import { useResult } from '../hooks/useResult';
import { isLargeText, TimeWidthProvider, useTimeWidth } from '../hooks/useTimeWidth';
import { RouteView } from './RouteScreen.view';

function Answer({ route: { params }, navigation }: ScreenProps<'RouteResult'>) {
  const wording = useWording();
  const { t } = wording;
  const dataset = useDataset();
  const now = useNow();
  const { query, itinerary, upset, choose, ask } = useResult(params, navigation.isFocused());
  const [editsExtra, setEditsExtra] = useState(false);
  const editExtra = useCallback(() => setEditsExtra(true), []);
  const fitsBar = !isLargeText(useTimeWidth());
  const known = dataset.hasEnds(query);

  // The screen's own navigation object changes as it opens, which would draw the whole timeline again.
  const root = useContext(NavigationContainerRefContext);
  const openStation = useCallback(
    ({ stationId, at, heading }: Call) => {
      const { lineId, direction } = heading();
      root?.navigate('StationTimetable', { stationId, at, lineId, direction });
    },
    [root],
  );

  function switchOn(needed: Mode[]) {
    const modes = inModeOrder([...query.modes, ...needed]);
    setModes(modes);
    ask({ ...query, modes });
  }

  /** Keeps to the departure that the rider chose, or to the time that they have to arrive. */
  function takeUpExtra() {
    setEditsExtra(false);
    const paced = { ...query, extra: useSettings.getState().extraMinutes };
    if (!itinerary || paced.extra === query.extra) return;
    const fromSameTime = leavingAt(paced, itinerary.journey.depart);
    ask(paced, query.kind === 'depart' ? plan(dataset, fromSameTime)[0] : undefined);
  }

  const share = (shown: Itinerary) =>
    Share.share({ message: shareText(wording, shown) }).catch(() =>
      showToast({ text: t('route.shareFailed'), tone: 'error' }),
    );

  const actions = known && (
    <>
      {itinerary && (
        <IconButton label={t('route.share')} glyph={faShareNodes} onPress={() => share(itinerary)} />
      )}
      <BookmarkToggle route={query} />
    </>
  );
  return (
    <StackScreen title={known && fitsBar ? wording.ends(query) : t('route.title')} trailing={actions}>
      {itinerary ? (
        <RouteView
          query={query}
          itinerary={itinerary}
          upset={upset}
          placeName={params.placeName}
          now={now}
          onChoose={choose}
          onAsk={ask}
          onEditExtra={editExtra}
          onOpenStation={openStation}
        />
      ) : (
        <Page>
          {known ? <NoRoute needed={modesNeeded(dataset, query)} onSwitchOn={switchOn} /> : <StationGone />}
        </Page>
      )}
      {editsExtra && <ExtraTimeSheet onClose={takeUpExtra} />}
    </StackScreen>
  );
}

export const RouteScreen = (props: ScreenProps<'RouteResult'>) => (
  <TimeWidthProvider>
    <Answer key={JSON.stringify(props.route.params)} {...props} />
  </TimeWidthProvider>
);
