import { Image } from 'react-native';
import { services } from '../../services';
import type { DatasetHost } from '../../services/datasetHost';
import { oneAtATime } from '../../services/oneAtATime';
import { mapFileName } from '../../transit/dataset/manifest';
import { isNewer } from '../../transit/dataset/version';
import { findStoredMap, noteHostedMap, storeMap, useMapCache, useStoredMap, type MapCache } from './cache';

const RETRY_AFTER_MS = [2000, 4000, 8000];
/** A cheap phone cannot draw a larger image. */
const MAX_SIDE_PX = 4096;

const measure = (uri: string) =>
  new Promise<number[]>((resolve, reject) => Image.getSize(uri, (...sides) => resolve(sides), reject));

async function fetchMap(host: DatasetHost) {
  const { map } = await host.manifest();
  const { version, sha256, fileSize } = map;
  await noteHostedMap(version);

  async function install(localPath: string) {
    const [width, height] = await measure(await services().files.uriOf(localPath));
    if (Math.max(width, height) > MAX_SIDE_PX) throw new Error(`The map is over ${MAX_SIDE_PX} px a side.`);
    await storeMap({ localPath, bytes: fileSize, version, sha256, aspect: width / height });
  }
  await host.fetchFile(mapFileName(version), map, install, share =>
    useMapCache.setState({ percent: Math.floor(100 * share) }),
  );
}

async function fetchWithRetries(host: DatasetHost, waits = RETRY_AFTER_MS): Promise<MapCache['download']> {
  if (!(await services().connectivity.isOnline())) return 'offline';
  useMapCache.setState({ download: 'downloading', percent: 0 });
  try {
    await fetchMap(host);
    return 'none';
  } catch {
    if (waits.length === 0) return 'failed';
    await new Promise(resolve => setTimeout(resolve, waits[0]));
    return fetchWithRetries(host, waits.slice(1));
  }
}

/** Downloads the host's map, whatever is stored. `useMapCache` tells how it went. */
export const downloadMap = oneAtATime(async () => {
  const { datasetHost } = services();
  if (datasetHost) useMapCache.setState({ download: await fetchWithRetries(datasetHost) });
});

/** Downloads the map if it is missing, or if the host is known to have a newer one. */
export async function syncMap({ evenIfCleared = false } = {}) {
  await findStoredMap();
  const { cached } = useMapCache.getState();
  const { hostedVersion, cleared } = useStoredMap.getState();
  const wanted = cached ? hostedVersion && isNewer(hostedVersion, cached.version) : evenIfCleared || !cleared;
  if (wanted) await downloadMap();
}
