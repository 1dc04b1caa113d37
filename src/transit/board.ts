import { dayOf, midnightOf, serviceDayOf, toServiceTime, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import type { Departure } from './model';
import { timeAt } from './search/trains';
import { signOf } from './signs';
import { workingsOf } from './workings';

/** How far past each line's first train the list runs into tomorrow. */
const FIRST_TRAINS_MINUTES = 180;

export interface BoardRow extends Departure {
  at: Minute;
}

function departuresOn(dataset: Dataset, stationId: string, serviceDay: Day): BoardRow[] {
  const schedule = dataset.scheduleOn(serviceDay);
  const { dayType } = schedule;
  const station = dataset.stationIndex.get(stationId) ?? -1;
  const rows: BoardRow[] = [];
  for (const group of schedule.groups) {
    if (!group.pattern.sections.some(section => section.stations.includes(station))) continue;
    for (const { line, stationIds, firstSlot, numberOf } of workingsOf(dataset, schedule, group)) {
      stationIds.slice(0, -1).forEach((id, call) => {
        if (id !== stationId) return;
        const { lineId, direction, destinationId, viaId } = signOf(line, stationIds, call);
        for (let train = group.first; train < group.first + group.count; train++) {
          const minutes = timeAt(schedule, train, firstSlot - call);
          const at = midnightOf(serviceDay) + minutes;
          const time = toServiceTime(minutes);
          rows.push({
            stationId,
            lineId,
            trainNo: numberOf(train),
            direction,
            destinationId,
            viaId,
            time,
            dayType,
            at,
          });
        }
      });
    }
  }
  return rows.sort((a, b) => a.at - b.at);
}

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
