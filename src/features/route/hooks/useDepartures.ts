import { useMemo } from 'react';
import { useDataset } from '../../../store/useDataset';
import { including, lastJourneyIn, listsFrom, tagOf, tagsAmong } from '../../../transit/choices';
import { serviceDayOf } from '../../../transit/clock';
import { sameJourney, type Journey } from '../../../transit/journey';
import { plan } from '../../../transit/planner';
import type { Query } from '../../../transit/query';

/** The one list that the strip and the sheet show: from the day asked for to the morning after the journey's. */
export function useDepartures(query: Query, shown: Journey) {
  const dataset = useDataset();
  const { serviceDay } = shown;
  const day = useMemo(() => {
    const listed = listsFrom(dataset, query, Math.min(serviceDay, serviceDayOf(query.at)), serviceDay);
    const offered = query.kind === 'depart' ? plan(dataset, query) : [];
    const list = including(listed, offered);
    const tags = tagsAmong(list, offered);
    const [lastBefore, last] = [serviceDay - 1, serviceDay].map(each => lastJourneyIn(dataset, listed, each));
    const nameOf = (journey: Journey) =>
      journey === last || journey === lastBefore ? 'last' : tagOf(tags, journey);
    return { list, lastBefore, last, nameOf };
  }, [dataset, query, serviceDay]);

  return useMemo(() => {
    const list = including(day.list, [shown]);
    return { ...day, list, shownAt: list.findIndex(journey => sameJourney(journey, shown)) };
  }, [day, shown]);
}

export type Departures = ReturnType<typeof useDepartures>;
