import type { Heading } from './courses';
import type { Track, TrainMatch } from './dataset/guides';
import type { Dataset } from './dataset/open';
import type { Transfer } from './model';

/** A train as a rider meets it at one station. */
type Met = Pick<Heading, 'lineId' | 'direction' | 'previousId'>;

function fits(match: TrainMatch | null | undefined, train: Met | undefined): boolean {
  if (match === undefined) return true;
  if (!match || !train) return !match && !train;
  const { lineId = train.lineId, towards, from } = match;
  return (
    lineId === train.lineId &&
    (towards?.includes(train.direction) ?? true) &&
    (from?.includes(train.previousId ?? '') ?? true)
  );
}

type Move = Pick<Transfer, 'stationId' | 'toStationId' | 'walkMinutes'>;

/** A change or a walk with its steps, for a rider who gets off one train and on another. */
export function guide(dataset: Dataset, move: Move, off: Met | undefined, on: Met | undefined): Transfer {
  const { stationId, toStationId, walkMinutes } = move;
  const isThisMove = (ends: [string, string]) => ends[0] === stationId && ends[1] === toStationId;
  const steps = dataset.file.guides
    .filter(({ between }) => between.some(isThisMove))
    .flatMap(found => found.steps)
    .filter(({ when }) => when?.some(trains => fits(trains.off, off) && fits(trains.on, on)) ?? true);
  return {
    stationId,
    toStationId,
    walkMinutes,
    fromLineId: off?.lineId,
    toLineId: on?.lineId,
    stepsId: steps.map(step => step.id),
    stepsEn: steps.map(step => step.en),
  };
}

/** Where a train usually leaves a station from, if that is known. */
export const trackOf = (dataset: Dataset, stationId: string, heading: Heading): Track | undefined =>
  dataset.file.tracks.find(
    track =>
      track.stationId === stationId &&
      track.nextId === heading.aheadIds[0] &&
      (track.previousId ?? heading.previousId) === heading.previousId,
  );
