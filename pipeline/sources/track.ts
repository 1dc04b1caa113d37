import { stationsOn, type Line } from '../../src/transit/model';
import { network } from '../network';

function stopsFrom(line: Line, origin: string): Map<string, number> {
  const stops = new Map([[origin, 0]]);
  for (const [id, count] of stops) {
    for (const path of [line.stationIds, ...line.branches].filter(ids => ids.includes(id))) {
      for (const next of [path[path.indexOf(id) - 1], path[path.indexOf(id) + 1]]) {
        if (next && !stops.has(next)) stops.set(next, count + 1);
      }
    }
  }
  return stops;
}

const tracks = new Map(
  network.lines.map(line => [line.id, new Map(stationsOn(line).map(id => [id, stopsFrom(line, id)]))]),
);

/** The fewest stops along a line between two of its stations. */
export const stopsBetween = (
  lineId: string,
  from: { stationId: string },
  to: { stationId: string },
): number => tracks.get(lineId)?.get(from.stationId)?.get(to.stationId) ?? Infinity;

/** The first station on the way from one call to the next, whether or not the train stops there. */
export function stationAfter(lineId: string, from: { stationId: string }, to: { stationId: string }): string {
  const stops = stopsBetween(lineId, from, to);
  for (const [stationId, count] of tracks.get(lineId)?.get(from.stationId) ?? []) {
    if (count === 1 && stopsBetween(lineId, { stationId }, to) < stops) return stationId;
  }
  return to.stationId;
}
