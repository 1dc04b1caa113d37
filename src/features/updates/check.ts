import { create } from 'zustand';
import { showToast } from '../../components/common';
import { i18n } from '../../i18n';
import { services, timestamp } from '../../services';
import type { DatasetHost } from '../../services/datasetHost';
import { oneAtATime } from '../../services/oneAtATime';
import { useDataset } from '../../store/useDataset';
import { useSettings } from '../../store/useSettings';
import { NewerFormatError } from '../../transit/dataset/check';
import { shortVersion } from '../../transit/dataset/version';
import { noteHostedMap, syncMap } from '../map';
import { install, isUpgrade, useDatasetMeta } from './install';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export type Outcome = 'current' | 'updated' | 'offline' | 'failed' | 'needsApp';

/** How the latest check of this run stands. */
export const useCheck = create<{ status?: 'checking' | Outcome }>(() => ({}));

async function check(host: DatasetHost): Promise<Outcome> {
  if (!(await services().connectivity.isOnline())) return 'offline';
  const manifest = await host.manifest();
  await noteHostedMap(manifest.map.version);
  if (isUpgrade(manifest)) {
    await install(host, manifest);
    return 'updated';
  }
  await useDatasetMeta.commit(() => ({ lastCheckedAt: timestamp() }));
  return 'current';
}

export const checkForUpdates = oneAtATime(async (host: DatasetHost): Promise<Outcome> => {
  useCheck.setState({ status: 'checking' });
  const status = await check(host).catch((error): Outcome =>
    error instanceof NewerFormatError ? 'needsApp' : 'failed',
  );
  useCheck.setState({ status });
  syncMap();
  return status;
});

export const succeeded = (outcome: Outcome) => outcome === 'current' || outcome === 'updated';

export function outcomeText(outcome: Outcome): string {
  const version = shortVersion(useDataset.getState().version);
  const text = i18n.t(`updates.${outcome}`, { version });
  return succeeded(outcome) ? text : `${i18n.t('updates.kept', { version })}. ${text}`;
}

function isDue(): boolean {
  const { installed, lastCheckedAt } = useDatasetMeta.getState();
  // A newer download that is not in use was found damaged.
  if (!lastCheckedAt || (installed && isUpgrade(installed))) return true;
  const elapsed = services().now() - Date.parse(lastCheckedAt);
  // Below zero, the clock was wrong then or is wrong now.
  return elapsed >= WEEK_MS || elapsed < 0;
}

/** The weekly check. It interrupts the rider only with news: a failure waits in Settings. */
export async function checkIfDue() {
  const { datasetHost, connectivity } = services();
  const wanted = useSettings.getState().autoUpdate && useCheck.getState().status !== 'needsApp';
  if (!datasetHost || !wanted || !isDue() || !(await connectivity.isOnline())) return;
  const outcome = await checkForUpdates(datasetHost);
  if (outcome === 'updated' || outcome === 'needsApp') {
    showToast({ text: outcomeText(outcome), tone: succeeded(outcome) ? 'good' : 'error' });
  }
}
