import type { Pattern } from './dataset/format';
import type { Dataset } from './dataset/open';
import type { TrainSign } from './model';
import { signOf, skippedBetween } from './signs';

/** What all the trains of a pattern have in common as they leave one of its stations. */
export interface Heading extends Omit<TrainSign, 'trainNo'> {
  /** The stop before, unless they start or change number here. */
  previousId?: string;
  /** Every later stop, and every station run through on the way, across a change of number too. */
  aheadIds: string[];
  skippedIds: string[];
}

/** A pattern's calls in order. Where it changes number, the station has two: one arrives and one leaves. */
export interface Course {
  stationIds: string[];
  /** By call: which of the pattern's sections it is in. */
  sectionOf: number[];
  /** By call: the stations run through before the next. */
  skips: string[][];
  headingAt(call: number): Heading;
}

export function buildCourse(dataset: Dataset, { sections }: Pattern): Course {
  const stationIds = sections.flatMap(({ stations }) =>
    stations.map(station => dataset.stations[station].id),
  );
  const sectionOf = sections.flatMap(({ stations }, section) => stations.map(() => section));
  const lineAt = (call: number) => dataset.lines[sections[sectionOf[call]].line];
  const skips = stationIds.slice(1).map((toId, call) => skippedBetween(lineAt(call), stationIds[call], toId));

  function buildHeading(call: number): Heading {
    const end = sectionOf.lastIndexOf(sectionOf[call]);
    return {
      ...signOf(
        lineAt(call),
        stationIds[call],
        stationIds.slice(call + 1, end + 1),
        skips.slice(call, end).flat(),
      ),
      previousId: sectionOf[call - 1] === sectionOf[call] ? stationIds[call - 1] : undefined,
      aheadIds: stationIds.filter((_, i) => i > call && sectionOf[i] === sectionOf[i - 1]),
      skippedIds: skips.slice(call).flat(),
    };
  }
  const headings: Heading[] = [];
  return { stationIds, sectionOf, skips, headingAt: call => (headings[call] ??= buildHeading(call)) };
}
