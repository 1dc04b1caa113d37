import { dayOfDate } from '../../src/transit/clock';
import type { HostedFile } from '../../src/transit/dataset/manifest';
import { dayOfVersion, isNewer, versionOf } from '../../src/transit/dataset/version';
import type { Folder } from '../gtfs/folder';
import { describeFile } from './hostedFile';

/** The dataset or the map, as it would be under any version. */
export interface Versioned {
  nameAs(version: string): string;
  bytesAs(version: string): Uint8Array;
}

const nextOf = (version: string) => version.replace(/\d+$/, number => String(Number(number) + 1));

/**
 * The last entry if the bytes are the same, and else the first unused version after it. Two clocks may
 * differ around midnight, but a version dated after tomorrow is a mistake, and counting starts again from today.
 */
export function entryFor(file: Versioned, host: Folder, today: string, last?: HostedFile): HostedFile {
  const entryAs = (version: string) => describeFile(version, file.bytesAs(version));
  let version = versionOf(today, 1);
  if (last && dayOfVersion(last.version) <= dayOfDate(today) + 1) {
    const same = entryAs(last.version);
    if (same.sha256 === last.sha256) return same;
    if (!isNewer(version, last.version)) version = nextOf(last.version);
  }
  while (host.read(file.nameAs(version))) version = nextOf(version);
  return entryAs(version);
}
