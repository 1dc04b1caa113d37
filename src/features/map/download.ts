import { services } from '../../services';
import { attempt } from '../../services/attempt';
import { countOf, isBackingOff, oneMore } from '../../services/backOff';
import type { DatasetHost } from '../../services/datasetHost';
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
  if (ending === 'failed') keepIfRoom(useStoredMap, { failures: oneMore(useStoredMap.getState().failures) });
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

function isWanted(onScreen: boolean): boolean {
  const { cached, download } = useMapCache.getState();
  const { hostedVersion, failures, cleared } = useStoredMap.getState();
  const waitsForNetwork = download === 'offline';
  if (waitsForNetwork) return true;
  // A first failure may have been a tunnel.
  const mayTry = countOf(failures) < 2 || !isBackingOff(failures);
  return cached ? mayTry && hostedVersion !== cached.version : onScreen || (mayTry && !cleared);
}

/** Downloads the map if it is missing, or if the host is known to have another. */
export async function syncMap({ onScreen = false } = {}) {
  await findStoredMap();
  const { datasetHost } = services();
  if (datasetHost && isWanted(onScreen)) await (current?.ending ?? downloadMap(datasetHost));
}
