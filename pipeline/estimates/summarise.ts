import { toServiceTime } from '../../src/transit/clock';
import { DAY_TYPES } from '../../src/transit/model';
import { gapsOf, groupRuns, timesOf, type Run } from '../dataset/patterns';
import type { Feed } from '../feed';
import { partsBetween, type DayPart, type SummaryRow } from './summary';

/** A pattern that runs once a day is left out, unless it starts this early: then it is some station's first train. */
const OPENING = '05:30';

const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** How many gaps between trains have passed by a time, the present one in part. */
const gapsUntil = (starts: number[], time: number) =>
  gapsOf(starts).reduce(
    (sum, gap, i) => sum + (time > starts[i] ? Math.min(1, (time - starts[i]) / gap) : 0),
    0,
  );

function rowOf(runs: Run[]): SummaryRow {
  const trains = runs.map(timesOf);
  const offsets = trains[0].map((_, call) => median(trains.map(times => times[call] - times[0])));
  // At the usual pace, the last train must be no later than the real one at any station.
  const last = Math.min(...trains[trains.length - 1].map((time, call) => time - offsets[call]));
  const starts = trains.map(([start]) => Math.min(start, last));
  const intervals = partsBetween(starts[0], last).map(({ part, from, until }) => {
    const count = gapsUntil(starts, until) - gapsUntil(starts, from);
    return [part, until > from ? String(Number(((until - from) / count).toPrecision(3))) : ''];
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
    .filter(runs => runs.length > 1 || runs.some(([trip]) => trip.stops[0].time < OPENING))
    .map(rowOf);
