import type { Day, Minute } from '../../transit/clock';
import type { Dataset } from '../../transit/dataset/open';
import type { Wording } from '../wording';

/** Wording for the answer to one search, which marks times on any date but the one asked for. */
export interface Voice extends Wording {
  dataset: Dataset;
  mark(minute: Minute): string | undefined;
  markedTime(minute: Minute): string;
}

export function voiceFor(dataset: Dataset, wording: Wording, askedDay: Day): Voice {
  const mark = (minute: Minute) => wording.dayShift(minute, askedDay);
  const markedTime = (minute: Minute) => wording.time(minute) + (mark(minute) ? ` (${mark(minute)})` : '');
  return { ...wording, dataset, mark, markedTime };
}
