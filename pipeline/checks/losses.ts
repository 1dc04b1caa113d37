import type { DatasetFile } from '../../src/transit/dataset/format';
import { DAY_TYPES, type DayType, type Trip } from '../../src/transit/model';
import { network } from '../network';

const MOST_LOST_PERCENT = 20;

type TrainCount = (lineId: string, dayType: DayType) => number;

export const tripsOn = (trips: Trip[], lineId: string, dayType: DayType): Trip[] =>
  trips.filter(trip => trip.lineId === lineId && trip.dayType === dayType);

export const countTrips =
  (trips: Trip[]): TrainCount =>
  (lineId, dayType) =>
    tripsOn(trips, lineId, dayType).length;

export const countPublished =
  ({ patterns, lines }: Pick<DatasetFile, 'patterns' | 'lines'>): TrainCount =>
  (lineId, dayType) =>
    patterns.reduce(
      (total, pattern) =>
        total +
        pattern[dayType].gaps.length *
          pattern.sections.filter(({ line }) => lines[line].id === lineId).length,
      0,
    );

/** Reads the value of --accept-loss. */
export function readLineIds(text = ''): string[] {
  const known = network.lines.map(line => line.id);
  const ids = text.toLowerCase().match(/[^,;\s]+/g) ?? [];
  const unknown = ids.find(id => !known.includes(id));
  if (unknown) throw new Error(`Unknown line "${unknown}". The lines are ${known.join(', ')}.`);
  return ids;
}

export function checkLosses(before: TrainCount, after: TrainCount, acceptedLineIds: string[]) {
  const losses = network.lines
    .filter(({ id }) => !acceptedLineIds.includes(id))
    .flatMap(({ id }) =>
      DAY_TYPES.map(dayType => ({ id, dayType, had: before(id, dayType), has: after(id, dayType) })),
    )
    .filter(({ had, has }) => 100 * (had - has) > MOST_LOST_PERCENT * had);
  if (losses.length === 0) return;
  const details = losses.map(
    ({ id, dayType, had, has }) => `${id} has ${has} of its ${had} ${dayType} trains`,
  );
  const lineIds = [...new Set(losses.map(loss => loss.id))];
  throw new Error(
    `A line has lost over ${MOST_LOST_PERCENT}% of its trains: ${details.join('; ')}. If that is right, run again with --accept-loss ${lineIds.join()}.`,
  );
}
