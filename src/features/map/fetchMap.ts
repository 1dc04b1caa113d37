import { Image } from 'react-native';
import { services } from '../../services';
import type { Deadline } from '../../services/attempt';
import type { DatasetHost } from '../../services/datasetHost';
import { mapFileName } from '../../transit/dataset/manifest';
import { noteHostedMap, storeMap, useMapCache } from './cache';

const MAX_MAP_BYTES = 20 * 1024 * 1024;
/** A cheap phone cannot draw a larger image. */
const MAX_SIDE_PX = 4096;

const measure = (uri: string) =>
  new Promise<number[]>((resolve, reject) => Image.getSize(uri, (...sides) => resolve(sides), reject));

const tenthsIn = (percent: number) => Math.floor(percent / 10);

/** One try at the host's map. Each tenth of it renews the deadline, so a weak signal will do and a trickle will not. */
export async function fetchMap(host: DatasetHost, { signal, renew }: Deadline): Promise<'downloaded'> {
  const { map } = await host.manifest(signal);
  const { version, sha256, fileSize } = map;
  await noteHostedMap(version);

  function onProgress(share: number) {
    const percent = Math.floor(100 * share);
    if (tenthsIn(percent) > tenthsIn(useMapCache.getState().percent)) renew();
    if (percent > 0) useMapCache.setState({ download: 'downloading', percent });
  }
  async function install(localPath: string) {
    const [width, height] = await measure(await services().files.uriOf(localPath));
    if (Math.max(width, height) > MAX_SIDE_PX) throw new Error(`The map is over ${MAX_SIDE_PX} px a side.`);
    await storeMap({ localPath, bytes: fileSize, version, sha256, aspect: width / height });
  }
  const hostedName = mapFileName(version);
  await host.fetchFile({ hostedName, expected: map, maxBytes: MAX_MAP_BYTES, signal, onProgress }, install);
  return 'downloaded';
}
