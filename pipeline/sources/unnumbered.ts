import { secondsIntoTerminus } from '../../data/operators';
import { DAY_TYPES, type DayType, type Line, type Mode } from '../../src/transit/model';
import type { StopTime, FeedTrip } from '../feed';
import { callAt, secondsOf } from '../gtfs/times';
import { linesOf } from './stations';

/** One direction of a line on one day type. MRT and LRT list departures by these, with no train numbers. */
export interface Way {
  line: Line;
  dayType: DayType;
  /** The stations that trains leave, in order. */
  stationIds: string[];
  terminusId: string;
}

export const waysOf = (mode: Mode): Way[] =>
  linesOf(mode).flatMap(line =>
    [line.stationIds, [...line.stationIds].reverse()].flatMap(ids =>
      DAY_TYPES.map(dayType => ({
        line,
        dayType,
        stationIds: ids.slice(0, -1),
        terminusId: ids[ids.length - 1],
      })),
    ),
  );

/** A train may end only where data/operators.ts says that trains do. Anywhere else, a time is missing or wrong. */
function withArrival({ stationIds, terminusId, dayType }: Way, calls: StopTime[]): StopTime[] {
  const last = calls[calls.length - 1];
  if (last.stationId in secondsIntoTerminus && calls.length > 1) return calls;
  const nextId = stationIds[stationIds.indexOf(last.stationId) + 1] ?? terminusId;
  if (nextId in secondsIntoTerminus) {
    return [...calls, callAt(nextId, secondsOf(last) + secondsIntoTerminus[nextId], false)];
  }
  if (nextId === terminusId) throw new Error(`Add the run time into ${nextId} to data/operators.ts.`);
  throw new Error(`The ${dayType} ${last.time} from ${last.stationId} has no time at ${nextId}.`);
}

export function tripsOf(way: Way, trains: StopTime[][]): FeedTrip[] {
  const { line, dayType, terminusId } = way;
  return trains.map((calls, i) => ({
    id: `${line.id}-${dayType}-to-${terminusId}-${String(i + 1).padStart(3, '0')}`,
    trainNo: '',
    lineId: line.id,
    dayType,
    stops: withArrival(way, calls),
  }));
}
