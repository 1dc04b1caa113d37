import { services, timestamp } from '../../services';
import { attempt } from '../../services/attempt';
import { isBackingOff, oneMore } from '../../services/backOff';
import type { DatasetHost } from '../../services/datasetHost';
import { oneAtATime } from '../../services/oneAtATime';
import { DAY_MS, waitLeft } from '../../services/waits';
import { keepIfRoom } from '../../store/keepIfRoom';
import { useDataset } from '../../store/useDataset';
import { currentMinute } from '../../store/useNow';
import { useSettings } from '../../store/useSettings';
import { dayOf } from '../../transit/clock';
import { FORMAT } from '../../transit/dataset/format';
import { noteHostedMap, syncMap } from '../map';
import { staleSince } from './freshness';
import { dropUnusedDownload, install, unusedDownload } from './install';
import { useDatasetMeta } from './meta';
import { succeeded, tellOutcome, useChecks, type Outcome } from './outcome';
import { isUpgrade } from './ranking';

const CHECK_EVERY_MS = 7 * DAY_MS;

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
  if (!succeeded(outcome) && outcome !== 'offline') {
    await keepIfRoom(useDatasetMeta, { failures: oneMore(useDatasetMeta.getState().failures) });
  }
  useChecks.setState({ checking: false, latest: { outcome, at: currentMinute() } });
  syncMap();
  return outcome;
});

function isDue(): boolean {
  const { lastCheckedAt, failures } = useDatasetMeta.getState();
  const weekHasPassed = waitLeft(lastCheckedAt, CHECK_EVERY_MS) === 0;
  return (weekHasPassed || unusedDownload() !== undefined) && !isBackingOff(failures);
}

/** The weekly check. It interrupts the rider only with news: a failure waits in Settings. */
export async function checkIfDue() {
  const { datasetHost, connectivity } = services();
  if (!datasetHost || !(await connectivity.isOnline())) return;
  const { checking, latest } = useChecks.getState();
  if (latest?.outcome === 'offline') useChecks.setState({ latest: undefined });
  if (!useSettings.getState().autoUpdate || !isDue()) return;
  const outcome = await checkForUpdates(datasetHost);
  const isNews = outcome === 'updated' || (outcome === 'needsApp' && latest?.outcome !== outcome);
  // Whoever started a check tells how it ended.
  if (isNews && !checking) tellOutcome(outcome);
}
