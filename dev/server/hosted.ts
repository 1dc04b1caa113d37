import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawMap } from '../../pipeline/map/drawMap';
import { BUNDLED_DATASET } from '../../pipeline/paths';
import { describeFile } from '../../pipeline/publish/hostedFile';
import type { DatasetFile } from '../../src/transit/dataset/format';
import {
  datasetFileName,
  MANIFEST_FILE,
  mapFileName,
  type Manifest,
} from '../../src/transit/dataset/manifest';
import type { Behaviour } from './behaviour';

const readBundled = (): DatasetFile => JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8'));

/** Release 0 is the bundled dataset's version. */
export const versionOfRelease = (release: number): string =>
  readBundled().version.replace(/\d+$/, number => String(Number(number) + release));

let map: Buffer | undefined;

/** A file of a host that has the bundled dataset and the map, under the versions asked for. */
export function releasedFile(name: string, behaviour: Behaviour): Buffer | undefined {
  const bundled = readBundled();
  const version = versionOfRelease(behaviour.datasetRelease);
  const format = bundled.format + (behaviour.newerFormat ? 1 : 0);
  const dataset = Buffer.from(JSON.stringify({ ...bundled, version, format }));
  map ??= drawMap();
  const manifest: Manifest = {
    ...describeFile(version, dataset),
    format,
    confirmedOn: behaviour.confirmedOn || undefined,
    publishedAt: new Date().toISOString(),
    map: describeFile(versionOfRelease(behaviour.mapRelease), map),
  };
  return new Map<string, Buffer>([
    [MANIFEST_FILE, Buffer.from(JSON.stringify(manifest))],
    [datasetFileName(version), dataset],
    [mapFileName(manifest.map.version), map],
  ]).get(name);
}

export const folderFile = (name: string, folder: string): Buffer | undefined =>
  readdirSync(folder).includes(name) ? readFileSync(join(folder, name)) : undefined;
