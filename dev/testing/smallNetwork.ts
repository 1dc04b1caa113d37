import { buildDataset } from '../../pipeline/dataset/buildDataset';
import { fromStamp } from '../../src/transit/clock';
import { openDataset } from '../../src/transit/dataset/open';
import { DAY_TYPES, MODES } from '../../src/transit/model';

/** A time on Tuesday 2027-01-12, or a whole "YYYY-MM-DDTHH:MM". */
export const at = time => fromStamp(time.length === 5 ? `2027-01-12T${time}` : time);

export const route = (originId, destinationId, modes = MODES) => ({ originId, destinationId, modes });

/** To leave at a time, with every mode and no extra time, unless `more` says otherwise. */
export const query = (originId, destinationId, time, more) => ({
  ...route(originId, destinationId),
  kind: 'depart',
  at: typeof time === 'string' ? at(time) : time,
  extra: 0,
  ...more,
});

/**
 * A network and its feed from trains such as "red: a 07:00, b 07:05". " > " joins the trips of a through
 * train. A line named "mrt" has that mode. Trains run daily, or on the day type that they start with.
 */
export function smallWorld(trains, { walks = [], changes = {}, holidays = [], collectiveLeave = [] } = {}) {
  const trips = trains.flatMap((train, number) =>
    DAY_TYPES.filter(dayType => !/^week/.test(train) || train.startsWith(dayType)).flatMap(dayType =>
      train
        .replace(/^week\w+ /, '')
        .split(' > ')
        .map((trip, section, all) => {
          const [lineId, calls] = trip.split(': ');
          return {
            id: `${dayType}-${number}-${section}`,
            continuesAs: section + 1 < all.length ? `${dayType}-${number}-${section + 1}` : undefined,
            trainNo: `${number + 1}${'ABC'[section]}`,
            lineId,
            dayType,
            stops: calls
              .split(', ')
              .map(call => ({ stationId: call.split(' ')[0], time: call.split(' ')[1] })),
          };
        }),
    ),
  );
  const stationsOf = some =>
    [...new Set(some.flatMap(trip => trip.stops.map(stop => stop.stationId)))].sort();
  const network = {
    credit: [],
    places: [],
    guides: [],
    tracks: [],
    tariffs: [],
    holidays,
    fixedHolidays: [],
    collectiveLeave,
    stations: stationsOf(trips).map(id => ({ id, name: id.toUpperCase(), lat: 0, lon: 0, aliases: [] })),
    lines: [...new Set(trips.map(trip => trip.lineId))].sort().map(id => ({
      id,
      mode: id === 'mrt' ? 'MRT' : 'KRL',
      code: id,
      name: id,
      colour: '#000000',
      stationIds: stationsOf(trips.filter(trip => trip.lineId === id)),
      branches: [],
    })),
    links: [
      ...stationsOf(trips).map(id => ({ fromId: id, toId: id, minutes: changes[id] ?? 3 })),
      ...walks.flatMap(([a, b, minutes]) =>
        [
          [a, b],
          [b, a],
        ].map(([fromId, toId]) => ({ fromId, toId, minutes })),
      ),
    ],
  };
  return { network, feed: { trips, holidays: [], links: [] } };
}

export function smallDataset(trains, options) {
  const { network, feed } = smallWorld(trains, options);
  return openDataset(buildDataset(network, feed, '2027.1.1.0'));
}
