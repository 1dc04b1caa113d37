import type { TrainMatch } from './dataset/format';
import type { Dataset } from './dataset/open';
import type { TrainSign, Transfer } from './model';
import type { TrainHere } from './sections';

/** "Kampung Bandan via Manggarai", which reads the same in both languages. */
export const signText = (dataset: Dataset, { destinationId, viaId }: TrainSign): string =>
  dataset.station(destinationId).name + (viaId ? ` via ${dataset.station(viaId).name}` : '');

function fits(match: TrainMatch | null | undefined, train: TrainHere | undefined): boolean {
  if (match === undefined) return true;
  if (!match || !train) return !match && !train;
  const { lineId = train.lineId, towards = [train.direction], from } = match;
  return (
    lineId === train.lineId &&
    towards.includes(train.direction) &&
    (from?.includes(train.fromId ?? '') ?? true)
  );
}

type Move = Pick<Transfer, 'stationId' | 'toStationId' | 'walkMinutes'>;

/** A change or a walk with its steps, for a rider who gets off one train and on another. */
export function guide(
  dataset: Dataset,
  move: Move,
  off: TrainHere | undefined,
  on: TrainHere | undefined,
): Transfer {
  const steps = dataset.file.guides
    .filter(({ places }) =>
      places.some(([fromId, toId]) => fromId === move.stationId && toId === move.toStationId),
    )
    .flatMap(found => found.steps)
    .filter(({ when }) => when?.some(trains => fits(trains.off, off) && fits(trains.on, on)) ?? true);
  const fill = (text: string) =>
    on
      ? text.replace(/\{(direction|sign)\}/g, (_, name) =>
          name === 'sign' ? signText(dataset, on) : dataset.station(on.direction).name,
        )
      : text;
  return {
    ...move,
    fromLineId: off?.lineId,
    toLineId: on?.lineId,
    stepsId: steps.map(step => fill(step.id)),
    stepsEn: steps.map(step => fill(step.en)),
  };
}
