import type { Device, Haptics } from './device';
import type { Locator } from './location';
import type { Storage } from './storage';

/** Everything outside the app. An entry point hands in one of each before anything runs. */
export interface Services {
  /** Milliseconds since the epoch. */
  now(): number;
  storage: Storage;
  device: Device;
  haptics: Haptics;
  locator: Locator;
}

let provided: Services | undefined;

export function provideServices(adapters: Services) {
  provided = adapters;
}

export function services(): Services {
  if (!provided) throw new Error('The entry point has not called provideServices.');
  return provided;
}
