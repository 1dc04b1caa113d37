import { metresBetween } from './distance';
import type { Position, Station } from './model';

const SHOWN = 3;
/** Further than this from every station is outside the network. */
export const NETWORK_REACH_METRES = 50_000;

export interface Nearby {
  stationId: string;
  metres: number;
}

/** The nearest KRL station and the next two. */
export const nearestStations = (stations: Station[], position: Position): Nearby[] =>
  stations
    .filter(station => station.modes.includes('KRL'))
    .map(station => ({ stationId: station.id, metres: metresBetween(position, station) }))
    .sort((a, b) => a.metres - b.metres)
    .slice(0, SHOWN);
