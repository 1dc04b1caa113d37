import type { Dataset } from './dataset/open';
import type { Line } from './model';
import type { TrainGroup } from './search/graph';
import type { Schedule } from './search/schedule';

/** The part of a pattern that its trains run under one number. */
export interface Working {
  line: Line;
  stationIds: string[];
  /** The slot of the first call. Each later call's is one less. */
  firstSlot: number;
  numberOf(train: number): string;
}

export function workingsOf(
  dataset: Dataset,
  schedule: Schedule,
  { pattern, start, first }: TrainGroup,
): Working[] {
  let slot = start.arrivalSlot;
  return pattern.sections.map(({ line, stations }, section) => {
    const numbers = pattern[schedule.dayType].numbers[section].split(',');
    const firstSlot = slot;
    slot -= stations.length;
    return {
      line: dataset.lines[line],
      stationIds: stations.map(station => dataset.stations[station].id),
      firstSlot,
      numberOf: train => numbers[train - first] ?? '',
    };
  });
}
