import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_DATASET_BYTES } from '../../src/transit/dataset/check';
import {
  datasetFileName,
  MANIFEST_FILE,
  manifestSchema,
  mapFileName,
  type HostedFile,
  type Manifest,
} from '../../src/transit/dataset/manifest';
import type { Trip } from '../../src/transit/model';
import { digestOfLosses, refuseLosses } from '../checks/acceptance';
import { checkFeed } from '../checks/checkFeed';
import { calendarFaults } from '../checks/dates';
import { firstLossesOf, lossesOf, type Loss } from '../checks/losses';
import { reportOn } from '../checks/report';
import { folderAt, openFolder } from '../gtfs/folder';
import type { GtfsFeed } from '../gtfs/readFeed';
import { dateAt } from '../gtfs/times';
import { network } from '../network';
import { confirmedOnOf, distrustFuture, isFromFuture, isOlder, isSameSlot } from '../refresh/parts';
import { readOrigins, readStoredFeed, writeStoredFeed, type StoredFeed } from '../refresh/storedFeed';
import { readJsonFile } from '../sources/shape';
import { publishedTrips } from './publishedTrips';
import { replaceFile } from './replace';
import { entryFor } from './versions';

export const FEED_FOLDER = 'gtfs';
const CREDIT_FILE = 'CREDIT.md';

export interface Publication {
  /** The GTFS folder or zip file to publish. */
  gtfs: string;
  /** The folder that the app fetches from. */
  out: string;
  map: Uint8Array;
  epochMs: number;
  acceptedLosses?: string[];
}

function checkDates(feed: StoredFeed & GtfsFeed, published: string, today: string) {
  const [fault] = calendarFaults(feed, today);
  if (fault) throw new Error(`${fault} Only trains that run today are published.`);
  const inUse = readOrigins(folderAt(published)).map(origin => distrustFuture(origin, today));
  for (const origin of feed.origins) {
    if (isFromFuture(origin, today)) {
      throw new Error(`The feed’s ${origin.mode} records are dated after today, ${today}. Refresh it first.`);
    }
    const newer = inUse.find(other => isOlder(origin, other));
    if (newer) {
      throw new Error(
        `This feed (${origin.mode}, ${origin.date}) is older than the published one (${newer.date}). Start from ${published}.`,
      );
    }
  }
}

/** What riders would lose, but for the losses that a refresh has let in. */
function newLosses(inUse: Trip[], { trips, origins }: StoredFeed): Loss[] {
  const losses = inUse.length > 0 ? lossesOf(inUse, trips) : firstLossesOf(trips);
  return origins.flatMap(origin => {
    const own = losses.filter(loss => isSameSlot(loss, origin));
    return digestOfLosses(own) === origin.settledLosses ? [] : own;
  });
}

const creditText = () =>
  `# Credit\n\n${network.credit.map(line => `- ${line.en}\n`).join('')}\nLicence: https://opendatacommons.org/licenses/odbl/1-0/\n`;

/** Checks a feed, and only then lays it out as the app fetches it. No earlier version's file is removed. */
export function publish({ gtfs, out, map, epochMs, acceptedLosses = [] }: Publication) {
  const at = (name: string) => join(out, name);
  const [host, today] = [folderAt(out), dateAt(epochMs)];
  const feed = readStoredFeed(openFolder(gtfs));
  checkDates(feed, at(FEED_FOLDER), today);
  const file = checkFeed(feed);
  const last = readJsonFile(manifestSchema, host, MANIFEST_FILE);
  // Against the dataset that riders have, since the published feed may have been edited in place.
  const inUse = last ? publishedTrips(host, datasetFileName(last.version)) : [];
  refuseLosses(newLosses(inUse, feed), acceptedLosses);

  const datasetAs = (version: string) => Buffer.from(JSON.stringify({ ...file, version }));
  const dataset = entryFor({ nameAs: datasetFileName, bytesAs: datasetAs }, host, today, last);
  if (dataset.fileSize > MAX_DATASET_BYTES) {
    throw new Error(
      `The dataset has ${dataset.fileSize} bytes, and the app takes ${MAX_DATASET_BYTES} at most.`,
    );
  }
  const manifest: Manifest = {
    ...dataset,
    format: file.format,
    publishedAt: dataset.version === last?.version ? last.publishedAt : new Date(epochMs).toISOString(),
    confirmedOn: confirmedOnOf(feed.origins),
    map: entryFor({ nameAs: mapFileName, bytesAs: () => map }, host, today, last?.map),
  };

  mkdirSync(out, { recursive: true });
  replaceFile(at(datasetFileName(dataset.version)), datasetAs(dataset.version));
  replaceFile(at(mapFileName(manifest.map.version)), map);
  replaceFile(at(CREDIT_FILE), creditText());
  writeStoredFeed(at(FEED_FOLDER), feed, today);
  // Last, so that it never names a file that is not there yet.
  replaceFile(at(MANIFEST_FILE), `${JSON.stringify(manifest, null, 2)}\n`);

  const state = (now: HostedFile, before?: HostedFile) =>
    `${now.version} is ${now.version === before?.version ? 'unchanged' : 'new'}`;
  const outcome = `Dataset ${state(dataset, last)}. Map ${state(manifest.map, last?.map)}.`;
  return { manifest, outcome, report: reportOn(feed, inUse, [outcome, ...feed.caveats]) };
}
