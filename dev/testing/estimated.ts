import { buildDataset } from '../../pipeline/dataset/buildDataset';
import { estimateFeed } from '../../pipeline/estimates/estimate';
import { network } from '../../pipeline/network';
import { openDataset } from '../../src/transit/dataset/open';
import { ESTIMATED_VERSION } from '../../src/transit/dataset/version';

let dataset;
/** The whole network with estimated times, which needs no records. */
export const estimatedDataset = () =>
  (dataset ??= openDataset(buildDataset(network, estimateFeed(), ESTIMATED_VERSION)));
