import { services, timestamp } from '../../services';
import { attempt } from '../../services/attempt';
import type { DatasetHost } from '../../services/datasetHost';
import { oneAtATime } from '../../services/oneAtATime';
import { keepIfRoom } from '../../store/keepIfRoom';
import { useDataset } from '../../store/useDataset';
import { currentMinute } from '../../store/useNow';
import { useSettings } from '../../store/useSettings';
import { dayOf } from '../../transit/clock';
import { FORMAT } from '../../transit/dataset/format';
import { noteHostedMap, syncMap } from '../map';
import { isCheckDue, noteFailure } from './due';
import { staleSince } from './freshness';
import { dropUnusedDownload, install } from './install';
import { useDatasetMeta } from './meta';
import { succeeded, tellOutcome, useChecks, type Outcome } from './outcome';
import { isUpgrade } from './ranking';

async function check(host: DatasetHost, signal: AbortSignal): Promise<Outcome> {
  const manifest = await host.manifest(signal);
  const { version, format, confirmedOn } = manifest;
  await noteHostedMap(manifest.map.version);
  const upgrade = isUpgrade(manifest);
  if (upgrade && format !== FORMAT) return format > FORMAT ? 'needsApp' : 'hostBehind';
  if (upgrade) await install(host, manifest, signal);

  await keepIfRoom(useDatasetMeta, {
    lastCheckedAt: timestamp(),
    hosted: { version, confirmedOn },
    failures: undefined,
  });
  await dropUnusedDownload();
  if (upgrade) return 'updated';
  const stale = staleSince(useDataset.getState(), useDatasetMeta.getState(), dayOf(currentMinute()));
  return stale === undefined ? 'current' : 'unconfirmed';
}

/** The manifest and the dataset share one deadline. */
export const checkForUpdates = oneAtATime(async (host: DatasetHost): Promise<Outcome> => {
  useChecks.setState({ checking: true });
  const outcome = await attempt(({ signal }) => check(host, signal));
  if (!succeeded(outcome) && outcome !== 'offline') await noteFailure();
  useChecks.setState({ checking: false, latest: { outcome, at: currentMinute() } });
  syncMap();
  return outcome;
});

/** The weekly check. It interrupts the rider only with news: a failure waits in Settings. */
export async function checkIfDue() {
  const { datasetHost, connectivity } = services();
  if (!datasetHost || !(await connectivity.isOnline())) return;
  const { checking, latest } = useChecks.getState();
  if (latest?.outcome === 'offline') useChecks.setState({ latest: undefined });
  if (!useSettings.getState().autoUpdate || !isCheckDue()) return;
  const outcome = await checkForUpdates(datasetHost);
  // Whoever started a check tells how it ended.
  if (!checking && (outcome === 'updated' || outcome === 'needsApp')) tellOutcome(outcome);
}
