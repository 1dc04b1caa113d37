import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import {
  datasetFileName,
  MANIFEST_FILE,
  manifestSchema,
  mapFileName,
  type HostedFile,
  type Manifest,
} from '../../src/transit/dataset/manifest';
import { isNewer, versionOf } from '../../src/transit/dataset/version';
import { checkFeed } from '../checks/checkFeed';
import { checkLosses } from '../checks/losses';
import { reportOn } from '../checks/report';
import { dateAt } from '../gtfs/times';
import { network } from '../network';
import { readStoredFeed, writeStoredFeed } from '../refresh/storedFeed';
import { readJsonFile } from '../sources/shape';
import { describeFile } from './hostedFile';
import { publishedTrips } from './publishedTrips';
import { replaceFile } from './replace';

export const FEED_FOLDER = 'gtfs';
const CREDIT_FILE = 'CREDIT.md';

export interface Publication {
  /** The GTFS folder to publish. */
  gtfs: string;
  /** The folder that the app fetches from. */
  out: string;
  map: Uint8Array;
  epochMs: number;
  acceptedLosses?: string[];
}

/** The last entry if the bytes are the same. Else today's next version, which is newer even if the clock is behind. */
function entryFor(bytesAs: (version: string) => Uint8Array, today: string, last?: HostedFile): HostedFile {
  const entryAs = (version: string) => describeFile(version, bytesAs(version));
  const first = versionOf(today, 1);
  if (!last) return entryAs(first);
  const same = entryAs(last.version);
  if (same.sha256 === last.sha256) return same;
  return entryAs(
    isNewer(first, last.version) ? first : last.version.replace(/\d+$/, n => String(Number(n) + 1)),
  );
}

const creditText = () =>
  `# Credit\n\n${network.credit.map(line => `- ${line.en}\n`).join('')}\nLicence: https://opendatacommons.org/licenses/odbl/1-0/\n`;

/** Checks a feed, and only then lays it out as the app fetches it. No earlier version's file is removed. */
export function publish({ gtfs, out, map, epochMs, acceptedLosses = [] }: Publication) {
  const at = (name: string) => join(out, name);
  const feed = readStoredFeed(gtfs);
  const lastFeed = existsSync(at(FEED_FOLDER)) ? readStoredFeed(at(FEED_FOLDER)) : undefined;
  if (lastFeed && feed.date < lastFeed.date) {
    throw new Error(
      `This feed (${feed.date}) is older than the published one (${lastFeed.date}). Start from ${at(FEED_FOLDER)}.`,
    );
  }
  const file = checkFeed(feed);
  const last = readJsonFile(manifestSchema, at(MANIFEST_FILE));
  // Against the dataset that riders have, since the published feed may have been edited in place.
  const inUse = last ? publishedTrips(at(datasetFileName(last.version))) : [];
  checkLosses(inUse, feed.trips, acceptedLosses);

  const datasetAs = (version: string) => Buffer.from(JSON.stringify({ ...file, version }));
  const dataset = entryFor(datasetAs, dateAt(epochMs), last);
  const manifest: Manifest = {
    ...dataset,
    format: file.format,
    publishedAt: dataset.version === last?.version ? last.publishedAt : new Date(epochMs).toISOString(),
    map: entryFor(() => map, dateAt(epochMs), last?.map),
  };

  mkdirSync(out, { recursive: true });
  replaceFile(at(datasetFileName(dataset.version)), datasetAs(dataset.version));
  replaceFile(at(mapFileName(manifest.map.version)), map);
  replaceFile(at(CREDIT_FILE), creditText());
  writeStoredFeed(at(FEED_FOLDER), feed);
  // Last, so that it never names a file that is not there yet.
  replaceFile(at(MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);

  const state = (now: HostedFile, before?: HostedFile) =>
    `${now.version} is ${now.version === before?.version ? 'unchanged' : 'new'}`;
  const outcome = `Dataset ${state(dataset, last)}. Map ${state(manifest.map, last?.map)}.`;
  return { manifest, outcome, report: reportOn(feed, inUse, [outcome], epochMs) };
}
