import { services, timestamp } from '../../services';
import { attempt } from '../../services/attempt';
import type { DatasetHost } from '../../services/datasetHost';
import { DAY_MS, waitLeft } from '../../services/waits';
import { keepIfRoom } from '../../store/keepIfRoom';
import { findStoredMap, removeMap, useMapCache, useStoredMap } from './cache';
import { fetchMap } from './fetchMap';

const RETRY_AFTER_MS = [2000, 4000, 8000];

type Ending = 'downloaded' | 'offline' | 'failed' | 'cancelled';

/** The download under way. */
let current: { ending: Promise<Ending>; canceller: AbortController } | undefined;

const pause = (ms: number, cancelled: AbortSignal) =>
  new Promise(resolve => {
    setTimeout(resolve, ms);
    cancelled.addEventListener('abort', resolve);
  });

async function fetchWithRetries(
  host: DatasetHost,
  cancelled: AbortSignal,
  waits = RETRY_AFTER_MS,
): Promise<Ending> {
  const ending = await attempt(deadline => {
    const isFirstTry = waits === RETRY_AFTER_MS;
    useMapCache.setState({ download: isFirstTry ? 'downloading' : 'retrying', percent: 0 });
    return fetchMap(host, deadline);
  }, cancelled);
  if (cancelled.aborted) return 'cancelled';
  if (ending === 'failed' && waits.length > 0) {
    useMapCache.setState({ download: 'retrying' });
    await pause(waits[0], cancelled);
    return fetchWithRetries(host, cancelled, waits.slice(1));
  }
  if (ending === 'failed') keepIfRoom(useStoredMap, { failedAt: timestamp() });
  useMapCache.setState({ download: ending === 'downloaded' ? 'none' : ending });
  return ending;
}

async function cancelDownload() {
  current?.canceller.abort();
  await current?.ending;
}

/** Downloads the host's map at once, whatever is stored or under way. `useMapCache` tells how it is going. */
export function downloadMap(host: DatasetHost): Promise<Ending> {
  const canceller = new AbortController();
  async function run() {
    await cancelDownload();
    if (useStoredMap.getState().cleared) await keepIfRoom(useStoredMap, { cleared: false });
    const ending = await fetchWithRetries(host, canceller.signal);
    if (current?.canceller === canceller) current = undefined;
    return ending;
  }
  current = { ending: run(), canceller };
  return current.ending;
}

export const clearMap = () => cancelDownload().then(removeMap);

function isWanted(evenIfCleared: boolean): boolean {
  const { cached, download } = useMapCache.getState();
  const { hostedVersion, failedAt, cleared } = useStoredMap.getState();
  if (!cached) return evenIfCleared || !cleared;
  const waitsForNetwork = download === 'offline';
  // The stored map will do, so a new one that fails is not worth the rider's data at each reconnection.
  return waitsForNetwork || (hostedVersion !== cached.version && waitLeft(failedAt, DAY_MS) === 0);
}

/** Downloads the map if it is missing, or if the host is known to have another. */
export async function syncMap({ evenIfCleared = false } = {}) {
  await findStoredMap();
  const { datasetHost } = services();
  if (datasetHost && isWanted(evenIfCleared)) await (current?.ending ?? downloadMap(datasetHost));
}
