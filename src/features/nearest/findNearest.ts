import { services } from '../../services';
import { FIX_TIMEOUT_MS, type LocationFailure } from '../../services/location';
import type { Station } from '../../transit/model';
import { nearestStations, type Nearby } from '../../transit/nearest';

/** The rider's position lives in this function alone. Only station ids and distances leave it. */
export async function findNearest(stations: Station[]): Promise<Nearby[] | LocationFailure> {
  const { locator } = services();
  const permission = await locator.askPermission();
  if (permission !== 'granted') return permission;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise<LocationFailure>(
    resolve => (timer = setTimeout(() => resolve('noFix'), FIX_TIMEOUT_MS)),
  );
  const position = await Promise.race([locator.locate(), deadline]).finally(() => clearTimeout(timer));
  return typeof position === 'string' ? position : nearestStations(stations, position);
}
