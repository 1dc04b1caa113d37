import type { DatasetHost } from './datasetHost';
import type { Device, Haptics } from './device';
import type { FeedbackEndpoint } from './feedbackEndpoint';
import type { Files } from './files';
import type { Locator } from './location';
import type { Background, Connectivity } from './network';
import type { Storage } from './storage';

/** Everything outside the app. An entry point hands in one of each before anything runs. */
export interface Services {
  /** Milliseconds since the epoch. */
  now(): number;
  storage: Storage;
  device: Device;
  haptics: Haptics;
  locator: Locator;
  files: Files;
  connectivity: Connectivity;
  background: Background;
  // Each is missing in a build that has no address for it.
  datasetHost?: DatasetHost;
  feedbackEndpoint?: FeedbackEndpoint;
}

let provided: Services | undefined;

export function provideServices(adapters: Services) {
  provided = adapters;
}

export function services(): Services {
  if (!provided) throw new Error('The entry point has not called provideServices.');
  return provided;
}

export const timestamp = (): string => new Date(services().now()).toISOString();
