import { DAY_TYPES, type DayType, type Trip } from '../../src/transit/model';
import { network } from '../network';

const MOST_LOST_PERCENT = 20;

export const tripsOn = (trips: Trip[], lineId: string, dayType: DayType): Trip[] =>
  trips.filter(trip => trip.lineId === lineId && trip.dayType === dayType);

/** Reads the value of --accept-loss. */
export function readLineIds(text = ''): string[] {
  const known = network.lines.map(line => line.id);
  const ids = text.toLowerCase().match(/[^,;\s]+/g) ?? [];
  const unknown = ids.find(id => !known.includes(id));
  if (unknown) throw new Error(`Unknown line "${unknown}". The lines are ${known.join(', ')}.`);
  return ids;
}

export function checkLosses(before: Trip[], after: Trip[], acceptedLineIds: string[]) {
  const losses = network.lines
    .filter(({ id }) => !acceptedLineIds.includes(id))
    .flatMap(({ id }) =>
      DAY_TYPES.map(dayType => ({
        id,
        dayType,
        had: tripsOn(before, id, dayType).length,
        has: tripsOn(after, id, dayType).length,
      })),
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
