import { toServiceTime } from '../../src/transit/clock';
import { DAY_TYPES } from '../../src/transit/model';
import { gapsOf, groupRuns, timesOf, type Run } from '../dataset/patterns';
import type { Feed } from '../feed';
import { partsBetween, type DayPart, type SummaryRow } from './summary';

/** A rarer pattern has no interval to speak of. */
const MAIN_PATTERN_TRAINS = 3;

const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

function rowOf(runs: Run[]): SummaryRow {
  const trains = runs.map(timesOf);
  const starts = trains.map(([start]) => start);
  const offsets = trains[0].map((_, call) => median(trains.map(times => times[call] - times[0])));
  // At the usual pace, the last train must be no later than the real one at any station.
  const last = Math.min(...trains[trains.length - 1].map((time, call) => time - offsets[call]));
  const intervals = partsBetween(starts[0], last).map(({ part, from, until }) => {
    const count = starts.filter(start => from <= start && start < until).length;
    return [part, count === 0 ? '' : String(Math.max(1, Math.round((until - from) / count)))];
  });
  const hops = gapsOf(offsets);
  const stationIds = runs[0].flatMap(trip => trip.stops.map(stop => stop.stationId));
  return {
    line: runs[0][0].lineId,
    day: runs[0][0].dayType,
    first: toServiceTime(starts[0]),
    last: toServiceTime(last),
    ...(Object.fromEntries(intervals) as Record<DayPart, string>),
    calls: stationIds.flatMap((id, i) => [id, ...hops.slice(i, i + 1)]).join(' '),
  };
}

export const summarise = (feed: Feed): SummaryRow[] =>
  groupRuns(feed.trips)
    .filter(([run]) => run.every(trip => trip.lineId === run[0].lineId))
    .flatMap(runs => DAY_TYPES.map(dayType => runs.filter(([trip]) => trip.dayType === dayType)))
    .filter(runs => runs.length >= MAIN_PATTERN_TRAINS)
    .map(rowOf);
