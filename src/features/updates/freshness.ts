import { dayOf, dayOfDate, minuteAt, type Day } from '../../transit/clock';
import type { Dataset } from '../../transit/dataset/open';
import { dayOfVersion, isNewer } from '../../transit/dataset/version';
import type { DatasetMeta } from './meta';

const STALE_AFTER_DAYS = 60;

/** A dataset that was bundled between the host's publishing its times and confirming them has those same times. */
function hostsConfirmationOf(version: string, hosted: DatasetMeta['hosted']): Day | undefined {
  if (!hosted?.confirmedOn) return undefined;
  const confirmed = dayOfDate(hosted.confirmedOn);
  const builtMeanwhile = isNewer(version, hosted.version) && dayOfVersion(version) <= confirmed;
  return version === hosted.version || builtMeanwhile ? confirmed : undefined;
}

/** The last day on which these times were known to be current. Merely reaching the host confirms nothing. */
function confirmedDay({ version }: Dataset, { hosted, installed }: DatasetMeta, today: Day): Day {
  const claimed = hostsConfirmationOf(version, hosted) ?? dayOfVersion(version);
  // A date that has not come confirms nothing, so such a download ages from its arrival.
  const agesFromArrival = claimed > today && installed?.version === version;
  return agesFromArrival ? dayOf(minuteAt(Date.parse(installed.installedAt))) : claimed;
}

/** The day of the last confirmation, if that was too long ago. Estimated times were never the operators'. */
export function staleSince(dataset: Dataset, meta: DatasetMeta, today: Day): Day | undefined {
  const confirmed = confirmedDay(dataset, meta, today);
  return !dataset.estimated && today - confirmed >= STALE_AFTER_DAYS ? confirmed : undefined;
}
