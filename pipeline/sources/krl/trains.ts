import { closedCalls } from '../../../data/krl';
import { stationsOn, type DayType } from '../../../src/transit/model';
import { isOpen, type StopTime, type FeedTrip } from '../../feed';
import { callAt, readSeconds, secondsOf } from '../../gtfs/times';
import { network } from '../../network';
import { linesOf, newStation, stationsOf } from '../stations';
import { stopsBetween } from '../track';
import { joinThroughTrains } from './through';

/** One departure on a station's board. Times are as the source writes them. */
export interface BoardRow {
  trainNo: string;
  lineId: string;
  stationId: string;
  time: string;
  destination: string;
  arrival: string;
}

export const krlStations = stationsOf('KRL');

/** Spaces come and go in the operator's names. */
export const squeezed = (name: string): string => name.toUpperCase().replace(/[^A-Z]/g, '');

const byName = new Map(
  network.stations
    .filter(({ id }) => krlStations.ids.includes(id))
    .flatMap(({ id, name, aliases }) => [name, ...aliases].map(known => [squeezed(known), id])),
);
const lines = linesOf('KRL').map(line => ({ id: line.id, stationIds: new Set(stationsOn(line)) }));

function terminusOf({ destination, arrival }: BoardRow): StopTime {
  const stationId = byName.get(squeezed(destination.replace(/\sVIA\s.*/i, '')));
  if (!stationId) throw newStation('KRL', destination);
  return callAt(stationId, readSeconds(arrival));
}

/** A train on its way to or from the depot is listed under its usual line, even on another's track. */
function lineOf({ trainNo, lineId }: BoardRow, calls: StopTime[]): string {
  const fitting = lines.filter(line => calls.every(call => line.stationIds.has(call.stationId)));
  if (fitting.length === 0) {
    const stations = calls.map(call => call.stationId).join(', ');
    throw new Error(`KRL train ${trainNo} calls at ${stations}, and no line in data/lines.ts has them all.`);
  }
  return (fitting.find(line => line.id === lineId) ?? fitting[0]).id;
}

/** By time. Where two close stations share one, the track decides. */
function inOrder(calls: StopTime[], lineId: string): StopTime[] {
  const timed = [...calls].sort((a, b) => secondsOf(a) - secondsOf(b));
  function along(call: StopTime): number {
    const before = timed.filter(other => secondsOf(other) < secondsOf(call)).at(-1);
    const after = timed.find(other => secondsOf(other) > secondsOf(call)) ?? call;
    return before ? stopsBetween(lineId, before, call) : -stopsBetween(lineId, call, after);
  }
  return [...timed].sort((a, b) => secondsOf(a) - secondsOf(b) || along(a) - along(b));
}

function tripOf(rows: BoardRow[], dayType: DayType): FeedTrip {
  const [{ trainNo }] = rows;
  const end = terminusOf(rows[0]);
  const disagreement = () => new Error(`The boards disagree on train ${trainNo}.`);
  const calls = new Map<string, StopTime>();
  for (const row of rows) {
    const [call, terminus] = [callAt(row.stationId, readSeconds(row.time)), terminusOf(row)];
    if (terminus.stationId !== end.stationId || terminus.time !== end.time) throw disagreement();
    if ((calls.get(row.stationId) ?? call).time !== call.time) throw disagreement();
    calls.set(row.stationId, call);
  }
  calls.set(end.stationId, end);
  const lineId = lineOf(rows[0], [...calls.values()]);
  const stops = inOrder([...calls.values()], lineId);
  if (stops.at(-1) !== end) throw disagreement();
  return { id: `krl-${trainNo}-${dayType}`, trainNo, lineId, dayType, stops };
}

/** The trains of one day, from every station's departures. */
export function krlTrips(rows: BoardRow[], dayType: DayType): FeedTrip[] {
  const trains = new Map<string, BoardRow[]>();
  for (const row of rows) {
    if (!/^[\w/-]+$/.test(row.trainNo)) {
      throw new Error(`${JSON.stringify(row.trainNo)} is not a train number.`);
    }
    if (!isOpen(row.stationId) || closedCalls[row.stationId]?.includes(row.trainNo)) continue;
    if (!trains.has(row.trainNo)) trains.set(row.trainNo, []);
    trains.get(row.trainNo)?.push(row);
  }
  const trips = [...trains.values()].map(train => tripOf(train, dayType));
  joinThroughTrains(trips);
  return trips;
}
