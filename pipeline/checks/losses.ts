import { fromServiceTime, toServiceTime } from '../../src/transit/clock';
import { DAY_TYPES, type DayType, type Mode, type Trip } from '../../src/transit/model';
import { estimateFeed } from '../estimates/estimate';
import { timingOf } from '../feed';
import { network } from '../network';
import { stationAfter } from '../sources/track';

// What new times may cost a station in one direction without being a loss.
const SPARE_DEPARTURES = 2;
const SPARE_MINUTES = 15;
const GRAVE_MINUTES = 60;

/** What riders would lose at one station, in one direction. */
export interface Loss {
  mode: Mode;
  lineId: string;
  dayType: DayType;
  text: string;
  /** A broken source looks like this however long it stays broken, so only a person may accept it. */
  grave: boolean;
}

export const tripsOn = (trips: Trip[], lineId: string, dayType: DayType): Trip[] =>
  trips.filter(trip => trip.lineId === lineId && trip.dayType === dayType);

/** The minutes at which trains leave, in order, by station and direction. */
function boardsOf(trips: Trip[]): Map<string, number[]> {
  const boards = new Map<string, number[]>();
  for (const { lineId, stops } of trips) {
    stops.slice(1).forEach((next, i) => {
      const name = `${stops[i].stationId} towards ${stationAfter(lineId, stops[i], next)}`;
      if (!boards.has(name)) boards.set(name, []);
      boards.get(name)?.push(fromServiceTime(stops[i].time));
    });
  }
  boards.forEach(times => times.sort((a, b) => a - b));
  return boards;
}

/** Of the first train, the last and each gap, the one that has worsened by the most minutes. */
function worstChange(had: number[], has: number[]): { minutes: number; text: string } {
  if (has.length === 0) return { minutes: Infinity, text: 'no train is left' };
  const [first, last, newLast] = [had[0], had[had.length - 1], has[has.length - 1]];
  const moved = (train: string, now: number, was: number) =>
    `the ${train} is at ${toServiceTime(now)}, not ${toServiceTime(was)}`;
  const changes = [
    { minutes: has[0] - first, text: moved('first', has[0], first) },
    { minutes: last - newLast, text: moved('last', newLast, last) },
  ];
  let next = 0;
  has.slice(1).forEach((until, i) => {
    const from = has[i];
    while (had[next + 1] <= from) next++;
    let usual = 0;
    for (let old = next; old + 1 < had.length && had[old] < until; old++) {
      usual = Math.max(usual, had[old + 1] - had[old]);
    }
    changes.push({
      // Nobody loses by a gap at an hour that had no trains.
      minutes: Math.min(until, last) - Math.max(from, first) - usual,
      text: `none leaves between ${toServiceTime(from)} and ${toServiceTime(until)}`,
    });
  });
  return changes.reduce((worst, change) => (change.minutes > worst.minutes ? change : worst));
}

function lossesOnLine(before: Trip[], after: Trip[]): Pick<Loss, 'text' | 'grave'>[] {
  const [old, now] = [boardsOf(before), boardsOf(after)];
  const timings = new Set(before.map(timingOf));
  // Trains have changed though no departure is new: some station's list has holes.
  const isCutShort =
    after.some(trip => !timings.has(timingOf(trip))) &&
    [...now].every(([name, times]) => times.every(time => old.get(name)?.includes(time)));

  return [...old].flatMap(([name, had]) => {
    const has = now.get(name) ?? [];
    const { minutes, text } = worstChange(had, has);
    const isFewer = had.length - has.length > (isCutShort ? 0 : SPARE_DEPARTURES);
    if (!isFewer && minutes <= SPARE_MINUTES) return [];
    const count = `${name} has ${has.length} departures for ${had.length}`;
    return {
      text: minutes > SPARE_MINUTES ? `${count}, and ${text}` : count,
      grave: isCutShort || minutes > GRAVE_MINUTES,
    };
  });
}

export function lossesOf(before: Trip[], after: Trip[]): Loss[] {
  return network.lines.flatMap(({ id: lineId, mode }) =>
    DAY_TYPES.flatMap(dayType =>
      lossesOnLine(tripsOn(before, lineId, dayType), tripsOn(after, lineId, dayType)).map(loss => ({
        mode,
        lineId,
        dayType,
        ...loss,
      })),
    ),
  );
}

/** A first feed's only yardstick is the summary in data/service.csv, which is too rough to show a lesser loss. */
export const firstLossesOf = (trips: Trip[]): Loss[] =>
  lossesOf(estimateFeed().trips, trips).filter(loss => loss.grave);
