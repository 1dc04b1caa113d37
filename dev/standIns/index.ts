import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { epochOf, fromStamp } from '../../src/transit/clock';
import { useConditions } from './conditions';
import { phoneEffects } from './effects';
import { locator } from './locator';
import { storage } from './storage';

function now() {
  const minute = fromStamp(useConditions.getState().now);
  return minute === undefined ? Date.now() : epochOf(minute);
}

export const createStandIns = (): Services => ({
  now,
  storage,
  locator,
  device: { appVersion: version, locale: () => navigator.language },
  haptics: { tick: () => phoneEffects.push('tick'), tap: () => phoneEffects.push('tap') },
});
