import { fromServiceTime } from '../../src/transit/clock';
import type { Pattern } from '../../src/transit/dataset/format';
import { packTiming } from '../../src/transit/dataset/timing';
import type { DayType, Trip } from '../../src/transit/model';

/** The trips that one train runs with riders aboard, in order. */
export type Run = Trip[];

export const timesOf = (run: Run): number[] =>
  run.flatMap(trip => trip.stops.map(stop => fromServiceTime(stop.time)));
export const gapsOf = (times: number[]): number[] => times.slice(1).map((time, i) => time - times[i]);

const byText = (a: string, b: string) => Number(a > b) - Number(a < b);
const describe = (run: Run) => JSON.stringify(run.map(trip => [trip.trainNo, trip.stops]));

/** Close stations may share a minute, since seconds are dropped, but no time falls. */
function checkTimes(run: Run) {
  const calls = run.flatMap(trip => trip.stops.map(stop => ({ ...stop, trip })));
  calls.slice(1).forEach(({ trip, stationId, time }, i) => {
    if (time < calls[i].time) {
      throw new Error(
        `Times must rise: trip ${trip.id} is at ${stationId} at ${time}, after ${calls[i].stationId} at ${calls[i].time}.`,
      );
    }
  });
  const still = run.find(({ stops }) => stops[0]?.time === stops.at(-1)?.time);
  if (still) {
    throw new Error(`Times must rise: trip ${still.id} needs two calls or more, the last after the first.`);
  }
}

function runsOf(trips: Trip[]): Run[] {
  const waiting = new Map(trips.map(trip => [trip.id, trip]));
  const continued = new Set(trips.map(trip => trip.continuesAs));
  function follow(trip: Trip): Run {
    waiting.delete(trip.id);
    if (trip.continuesAs === undefined) return [trip];
    const next = waiting.get(trip.continuesAs);
    if (next?.dayType !== trip.dayType || next.stops[0]?.stationId !== trip.stops.at(-1)?.stationId) {
      throw new Error(
        `Trip ${trip.id} cannot go on as ${trip.continuesAs}: no such trip is free to start where it ends that day.`,
      );
    }
    return [trip, ...follow(next)];
  }
  const runs = trips.filter(trip => !continued.has(trip.id)).map(follow);
  const [circling] = waiting.keys();
  if (circling) throw new Error(`Trip ${circling} goes on as itself.`);
  runs.forEach(checkTimes);
  return runs;
}

/** Runs with the same lines and stops, each group by departure. The input's order has no effect. */
export function groupRuns(trips: Trip[]): Run[][] {
  const groups: Record<string, Run[]> = {};
  for (const run of runsOf(trips)) {
    (groups[run.map(trip => [trip.lineId, trip.stops.map(stop => stop.stationId)]).join()] ??= []).push(run);
  }
  return Object.keys(groups)
    .sort()
    .map(key =>
      groups[key].sort(
        (a, b) => byText(a[0].stops[0].time, b[0].stops[0].time) || byText(describe(a), describe(b)),
      ),
    );
}

export function packPattern(
  runs: Run[],
  lineOf: (id: string) => number,
  stationOf: (id: string) => number,
): Pattern {
  const timings = new Map<string, number>();
  function timingOf(run: Run) {
    const timing = packTiming(gapsOf(timesOf(run)));
    const index = timings.get(timing) ?? timings.size;
    timings.set(timing, index);
    return index;
  }
  function trainsOn(dayType: DayType) {
    const running = runs.filter(([trip]) => trip.dayType === dayType);
    return {
      gaps: gapsOf([0, ...running.map(([trip]) => fromServiceTime(trip.stops[0].time))]),
      timings: running.map(timingOf),
      numbers: runs[0].map((_, s) =>
        running.some(run => run[s].trainNo) ? running.map(run => run[s].trainNo).join() : '',
      ),
      overtaken: [],
    };
  }
  const [weekday, weekend] = [trainsOn('weekday'), trainsOn('weekend')];
  return {
    sections: runs[0].map(trip => ({
      line: lineOf(trip.lineId),
      stations: trip.stops.map(stop => stationOf(stop.stationId)),
    })),
    timings: [...timings.keys()],
    weekday,
    weekend,
  };
}
