import { useCallback, useEffect, useMemo, useState } from 'react';
import type { StackParams } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { currentMinute } from '../../../store/useNow';
import { openingJourney } from '../../../transit/choices';
import { itineraryOf } from '../../../transit/itinerary';
import { sameJourney, type Journey } from '../../../transit/journey';
import { leavingAt, type Query } from '../../../transit/query';
import { revised } from '../../../transit/revised';
import { keep } from '../../kept';

/** What a dataset update did to the journey that the rider chose. */
export interface Upset {
  kind: 'changed' | 'cancelled';
  was: Journey;
}

const opening = (query: Query, journey?: Journey) => ({
  query,
  chosen: journey ?? openingJourney(useDataset.getState(), query, currentMinute()),
});

/** The journey on show, which follows a new dataset, and is kept once it is opened. Nothing if there is no route. */
export function useResult(params: StackParams['RouteResult'], isOpen: boolean) {
  const { placeName } = params;
  const dataset = useDataset();
  const [{ query, chosen }, setOpened] = useState(() => opening(params.query, params.journey));

  const { itinerary, upset } = useMemo(() => {
    const now = currentMinute();
    const same = chosen && revised(dataset, query, chosen);
    const journey =
      same ?? openingJourney(dataset, chosen ? leavingAt(query, Math.max(now, chosen.depart)) : query, now);
    const isUpset = chosen && !(same && sameJourney(same, chosen));
    return {
      itinerary: journey && itineraryOf(dataset, query, journey),
      upset: isUpset ? ({ kind: same ? 'changed' : 'cancelled', was: chosen } satisfies Upset) : undefined,
    };
  }, [dataset, query, chosen]);

  // A changed journey is kept as it was chosen, so that the rider goes on being told.
  const toKeep = upset?.kind === 'cancelled' ? itinerary?.journey : chosen;
  useEffect(() => {
    if (isOpen && toKeep) keep({ query, journey: toKeep, placeName });
  }, [isOpen, query, toKeep, placeName]);

  return {
    query,
    itinerary,
    upset,
    choose: useCallback((journey: Journey) => setOpened(opened => ({ ...opened, chosen: journey })), []),
    ask: useCallback((other: Query, journey?: Journey) => setOpened(opening(other, journey)), []),
  };
}
