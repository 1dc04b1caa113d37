import type { StopTime, FeedTrip } from '../feed';
import type { Service } from './calendar';
import type { Folder } from './folder';
import { readOptionalTable, readTable, type Row } from './table';
import { callAt, readSeconds } from './times';
import { choice, Listing, readCount, withoutDecimals } from './values';

interface Listings {
  stops: Listing<string>;
  routes: Listing<string>;
  services: Listing<Service>;
}

interface CallRow {
  row: Row;
  sequence: number;
  call: StopTime;
  arrivesEarlier: boolean;
}

const [readFlag, readAccess] = [choice(0, 1), choice(0, 3)];
const isBarred = (row: Row, column: string) => row.optional(column, readAccess) === 1;

function readTrainNumber(text: string): string {
  if (/[,\r\n]/.test(text)) throw new Error(`${JSON.stringify(text)} must hold no comma or line break.`);
  return withoutDecimals(text);
}

function readCall(row: Row, stops: Listing<string>): CallRow {
  const column = !row.text('departure_time') && row.text('arrival_time') ? 'arrival_time' : 'departure_time';
  const exact = row.optional('timepoint', readFlag) !== 0;
  const call = callAt(row.read('stop_id', stops.find), row.read(column, readSeconds), exact);
  const arrival = row.optional('arrival_time', text => callAt(call.stationId, readSeconds(text))) ?? call;
  if (arrival.time > call.time) {
    throw row.fault(`arrival_time ${arrival.time} is after departure_time ${call.time}. Correct both.`);
  }
  const sequence = row.read('stop_sequence', readCount);
  return { row, sequence, call, arrivesEarlier: arrival.time < call.time };
}

/** By `stop_sequence`, never by time: two close stations may share a minute. */
function inOrder(calls: CallRow[]): StopTime[] {
  calls.sort((a, b) => a.sequence - b.sequence);
  calls.slice(1).forEach(({ row, sequence, call }, i) => {
    const before = calls[i];
    if (sequence === before.sequence) throw row.fault(`the trip has stop_sequence ${sequence} twice.`);
    if (call.time < before.call.time) {
      throw row.fault(
        `times must rise, but ${call.stationId} at ${call.time} follows ${before.call.stationId} at ${before.call.time}.`,
      );
    }
    if (isBarred(before.row, 'pickup_type')) throw before.row.fault('only a last call may bar boarding.');
    if (isBarred(row, 'drop_off_type')) throw row.fault('only a first call may bar getting off.');
  });
  return calls.map(({ call }) => call);
}

/** A call has one time, its departure, so a train that waits at a station is shown arriving late. */
function caveatsOn(calls: CallRow[]): string[] {
  const waiting = calls.filter(call => call.arrivesEarlier);
  const caveat = `arrival_time is before departure_time (${waiting.length} in all). Riders see the departure for both.`;
  return waiting.slice(0, 1).map(({ row }) => row.fault(caveat).message);
}

/** Each `trip_id` gives one trip for each day type that its service runs on. */
export function readTrips(folder: Folder, { stops, routes, services }: Listings) {
  const [frequency] = readOptionalTable(folder, 'frequencies.txt', ['trip_id']);
  if (frequency) throw frequency.fault('trains must be listed one by one in trips.txt.');

  const tripRows = readTable(folder, 'trips.txt', ['route_id', 'service_id', 'trip_id']);
  const calls = new Listing<CallRow[]>('trips.txt');
  for (const row of tripRows) row.read('trip_id', id => calls.add(id, []));
  for (const row of readTable(folder, 'stop_times.txt', [
    'trip_id',
    'departure_time',
    'stop_id',
    'stop_sequence',
  ])) {
    const passes = isBarred(row, 'pickup_type') && isBarred(row, 'drop_off_type');
    if (!passes) row.read('trip_id', calls.find).push(readCall(row, stops));
  }

  const trips = new Listing<FeedTrip[]>('trips.txt');
  for (const row of tripRows) {
    const id = row.text('trip_id');
    const { dayTypes, lineIds } = row.read('service_id', services.find);
    const trip = {
      trainNo: row.optional('trip_short_name', readTrainNumber) ?? '',
      lineId: row.read('route_id', routes.find),
      stops: inOrder(calls.find(id)),
    };
    if (trip.stops.length < 2) throw row.fault('the trip has fewer than two calls in stop_times.txt.');
    lineIds.add(trip.lineId);
    trips.add(
      id,
      dayTypes.map(dayType => ({ id: dayTypes.length > 1 ? `${id}/${dayType}` : id, dayType, ...trip })),
    );
  }
  return { listed: trips, caveats: caveatsOn([...calls.items.values()].flat()) };
}
