import { dayOf, midnightOf, serviceDayOf, toServiceTime, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import type { Departure } from './model';
import { trainsFrom } from './trains';

/** How far past each line's first train the list runs into tomorrow. */
const FIRST_TRAINS_MINUTES = 180;

export interface BoardRow extends Departure {
  at: Minute;
}

const departuresOn = (dataset: Dataset, stationId: string, serviceDay: Day): BoardRow[] =>
  trainsFrom(dataset, stationId, serviceDay).map(({ heading, trainNo, dayType, at }) => ({
    ...heading,
    stationId,
    trainNo,
    time: toServiceTime(at - midnightOf(serviceDay)),
    dayType,
    at,
  }));

/** A station's departures from a time to the end of that date's service, and then tomorrow's first. */
export function boardFrom(dataset: Dataset, stationId: string, at: Minute): BoardRow[] {
  const today = dayOf(at);
  const opening: Record<string, Minute> = {};
  const firstTrains = departuresOn(dataset, stationId, today + 1).filter(
    row => row.at <= (opening[row.lineId] ??= row.at) + FIRST_TRAINS_MINUTES,
  );
  return [...new Set([serviceDayOf(at), today])]
    .flatMap(day => departuresOn(dataset, stationId, day))
    .filter(row => row.at >= at)
    .concat(firstTrains);
}
