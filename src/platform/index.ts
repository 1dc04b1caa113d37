import type { Services } from '../services';
import { createDevice, haptics } from './device';
import { createLocator } from './location';
import { createStorage } from './storage';

export const createPhoneServices = (): Services => ({
  now: () => Date.now(),
  storage: createStorage(),
  device: createDevice(),
  haptics,
  locator: createLocator(),
});
