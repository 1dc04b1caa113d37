import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { createDatasetHost } from '../../src/services/datasetHost';
import { createFeedbackEndpoint } from '../../src/services/feedbackEndpoint';
import { epochOf, fromStamp } from '../../src/transit/clock';
import { useConditions } from './conditions';
import { phoneEffects } from './effects';
import { files } from './files';
import { locator } from './locator';
import { background, connectivity } from './network';
import { storage } from './storage';

function now() {
  const minute = fromStamp(useConditions.getState().now);
  return minute === undefined ? Date.now() : epochOf(minute);
}

/** The app's real clients, with the stand-in server's address. */
function clients() {
  const address = window.standInAddress;
  if (!address || !useConditions.getState().addresses) return {};
  return {
    datasetHost: createDatasetHost(address),
    feedbackEndpoint: createFeedbackEndpoint(`${address}/feedback`),
  };
}

export const createStandIns = (): Services => ({
  now,
  storage,
  locator,
  files,
  connectivity,
  background,
  ...clients(),
  device: {
    appVersion: version,
    locale: () => navigator.language,
    applyTheme: theme =>
      (document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme),
  },
  haptics: { tick: () => phoneEffects.push('tick'), tap: () => phoneEffects.push('tap') },
});
