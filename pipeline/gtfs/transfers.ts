import type { Link } from '../../src/transit/model';
import type { FeedTrip } from '../feed';
import type { Folder } from './folder';
import { readOptionalTable, type Row } from './table';
import { choice, readCount, type Listing } from './values';

/** The values of `transfer_type`. */
export const TRANSFER = { usual: 0, onFoot: 2, impossible: 3, stayAboard: 4, boardAgain: 5 };

function joinTrips(row: Row, trips: Listing<FeedTrip[]>, continued: Set<FeedTrip>) {
  const onward = row.read('to_trip_id', trips.find);
  const pairs = row
    .read('from_trip_id', trips.find)
    .flatMap(trip => onward.filter(next => next.dayType === trip.dayType).map(next => [trip, next]));
  if (pairs.length === 0) throw row.fault('the two trips never run on the same day.');
  for (const [trip, next] of pairs) {
    const [end, start] = [trip.stops[trip.stops.length - 1], next.stops[0]];
    if (end.stationId !== start.stationId || start.time < end.time) {
      throw row.fault(
        `a train that ends at ${end.stationId} at ${end.time} cannot go on from ${start.stationId} at ${start.time}.`,
      );
    }
    if (trip.continuesAs || continued.has(next)) {
      throw row.fault('an earlier row joins one of these trips here.');
    }
    trip.continuesAs = next.id;
    continued.add(next);
  }
}

/** Joins the through trains among `trips`, and returns the minutes on foot. */
export function readTransfers(folder: Folder, stops: Listing<string>, trips: Listing<FeedTrip[]>): Link[] {
  const links = new Map<string, Link>();
  const continued = new Set<FeedTrip>();
  for (const row of readOptionalTable(folder, 'transfers.txt', ['transfer_type'])) {
    const type = row.optional('transfer_type', choice(TRANSFER.usual, TRANSFER.boardAgain));
    const forAllTrains = ['from_trip_id', 'to_trip_id', 'from_route_id', 'to_route_id'].every(
      column => !row.text(column),
    );
    if (type === TRANSFER.impossible) throw row.fault('the planner cannot forbid a transfer.');
    if (type === TRANSFER.stayAboard) joinTrips(row, trips, continued);
    else if (forAllTrains && (type === TRANSFER.onFoot || row.text('min_transfer_time'))) {
      const [fromId, toId] = ['from_stop_id', 'to_stop_id'].map(column => row.read(column, stops.find));
      const way = `${fromId} to ${toId}`;
      if (links.has(way)) throw row.fault(`${way} is listed twice.`);
      links.set(way, { fromId, toId, minutes: Math.ceil(row.read('min_transfer_time', readCount) / 60) });
    }
  }
  return [...links.values()];
}
