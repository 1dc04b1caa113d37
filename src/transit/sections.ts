import { midnightOf, type Day, type Minute } from './clock';
import type { Dataset } from './dataset/open';
import type { TrainSign } from './model';
import type { Leg } from './planner';
import { timeAt } from './search/trains';
import { signOf } from './signs';
import { workingsOf } from './workings';

export interface Call {
  stationId: string;
  at: Minute;
}

/** A train as a rider meets it at one station. */
export interface TrainHere extends TrainSign {
  /** Its previous stop, unless it starts here. */
  fromId?: string;
}

/** The part of a leg that is run under one number. */
export interface Section {
  calls: Call[];
  boarding: TrainHere;
  alighting: TrainHere;
}

export function sectionsOf(dataset: Dataset, serviceDay: Day, { train, boarded, stops }: Leg): Section[] {
  const schedule = dataset.scheduleOn(serviceDay);
  const sections: Section[] = [];
  const [group] = schedule.groups.filter(({ first, count }) => first <= train && train < first + count);
  let left = stops;
  for (const { line, stationIds, firstSlot, numberOf } of workingsOf(dataset, schedule, group)) {
    const from = Math.max(0, firstSlot - boarded.departureSlot);
    const to = Math.min(stationIds.length - 1, from + left);
    if (to <= from) continue;
    left -= to - from;
    const trainNo = numberOf(train);
    sections.push({
      calls: stationIds.slice(from, to + 1).map((stationId, i) => ({
        stationId,
        at: midnightOf(serviceDay) + timeAt(schedule, train, firstSlot - from - i),
      })),
      boarding: { ...signOf(line, stationIds, from), trainNo, fromId: stationIds[from - 1] },
      alighting: { ...signOf(line, stationIds, to - 1), trainNo, fromId: stationIds[to - 1] },
    });
  }
  return sections;
}
