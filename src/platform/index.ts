import type { Services } from '../services';
import { createDatasetHost } from '../services/datasetHost';
import { createFeedbackEndpoint } from '../services/feedbackEndpoint';
import { datasetAddress, feedbackAddress } from './addresses';
import { background } from './background';
import { createConnectivity } from './connectivity';
import { createDevice, haptics } from './device';
import { files } from './files';
import { createLocator } from './location';
import { createStorage } from './storage';

export { registerHeadlessTask } from './background';

export const createPhoneServices = (): Services => ({
  now: () => Date.now(),
  storage: createStorage(),
  device: createDevice(),
  haptics,
  locator: createLocator(),
  files,
  connectivity: createConnectivity(),
  background,
  datasetHost: datasetAddress ? createDatasetHost(datasetAddress) : undefined,
  feedbackEndpoint: feedbackAddress ? createFeedbackEndpoint(feedbackAddress) : undefined,
});
