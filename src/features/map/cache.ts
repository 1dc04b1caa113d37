import * as v from 'valibot';
import { create } from 'zustand';
import { services } from '../../services';
import { failuresSchema } from '../../services/backOff';
import { discard, isIntact } from '../../services/downloads';
import { keepIfRoom } from '../../store/keepIfRoom';
import { storedStore } from '../../store/storedStore';
import { versionSchema } from '../../transit/dataset/format';

const mapSchema = v.object({
  localPath: v.string(),
  bytes: v.number(),
  version: versionSchema,
  sha256: v.string(),
  /** Width over height. */
  aspect: v.pipe(v.number(), v.gtValue(0)),
});
type MapFile = v.InferOutput<typeof mapSchema>;

const recordSchema = v.object({
  map: v.optional(mapSchema),
  /** What the host had when last asked. */
  hostedVersion: v.optional(versionSchema),
  /** Of downloads that used up their retries. */
  failures: failuresSchema,
  /** The rider removed the map, so it comes back only when they ask for it. */
  cleared: v.boolean(),
});

export const useStoredMap = storedStore<v.InferOutput<typeof recordSchema>>({
  key: 'map',
  version: 1,
  schema: recordSchema,
  initial: { cleared: false },
});

export interface MapCache {
  /** The stored map once its file is found whole, null if it is not, and unset until it is looked for. */
  cached?: (MapFile & { uri: string }) | null;
  /**
   * Kept apart from `cached`, because a stored map stays in use while another downloads or fails to.
   * It is `retrying` from a failed try until a later one receives something.
   */
  download: 'none' | 'downloading' | 'retrying' | 'offline' | 'failed';
  percent: number;
}

export const useMapCache = create<MapCache>(() => ({ download: 'none', percent: 0 }));

/** Looks for the file that the record names, since the system or a restored backup may have dropped it. */
export async function findStoredMap(): Promise<void> {
  const { map } = useStoredMap.getState();
  const whole = map && (await isIntact(map.localPath, map.sha256));
  const cached = whole ? { ...map, uri: await services().files.uriOf(map.localPath) } : null;
  if (useStoredMap.getState().map !== map) return findStoredMap();
  useMapCache.setState({ cached });
}

/** Switches to another map. The old file goes only once the record no longer names it. */
export async function storeMap(map: MapFile) {
  const replaced = useStoredMap.getState().map;
  await useStoredMap.commit(() => ({ map, failures: undefined }));
  await findStoredMap();
  if (replaced) await discard(replaced.localPath);
}

/** The file goes first, since a full disk may have no room for the record until it has. */
export async function removeMap() {
  const { map } = useStoredMap.getState();
  if (map) await discard(map.localPath);
  await keepIfRoom(useStoredMap, { map: undefined, cleared: true });
  useMapCache.setState({ cached: null, download: 'none' });
}

export const noteHostedMap = (hostedVersion: string) => keepIfRoom(useStoredMap, { hostedVersion });
