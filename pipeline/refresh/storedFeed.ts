import { resolve } from 'node:path';
import * as v from 'valibot';
import { DAY_TYPES, MODES } from '../../src/transit/model';
import { withoutClosedStations, type Feed } from '../feed';
import type { Folder } from '../gtfs/folder';
import { GTFS_FILES, gtfsFiles } from '../gtfs/gtfsFiles';
import { readFeedIn, type GtfsFeed } from '../gtfs/readFeed';
import { replaceFiles } from '../publish/replace';
import { readJsonFile } from '../sources/shape';
import { isSameSlot, originSchema, partOf, type HeldPart, type Origin } from './parts';

/** A feed with what the next run needs to know, which is stored beside its GTFS files. */
export interface StoredFeed extends Feed {
  origins: Origin[];
  held: HeldPart[];
}

const [ORIGINS_FILE, HELD_FILE] = ['sources.json', 'held.json'];
export const STORED_FILES = [...GTFS_FILES, ORIGINS_FILE, HELD_FILE];

const text = v.string();
const tripSchema = v.object({
  id: text,
  trainNo: text,
  lineId: text,
  dayType: v.picklist(DAY_TYPES),
  stops: v.array(v.object({ stationId: text, time: text, seconds: v.number(), exact: v.boolean() })),
  continuesAs: v.optional(text),
});
const heldSchema = v.array(
  v.object({ origin: originSchema, daysSeen: v.optional(v.number(), 1), trips: v.array(tripSchema) }),
);

export const readOrigins = (folder: Folder): Origin[] =>
  readJsonFile(v.array(originSchema), folder, ORIGINS_FILE) ?? [];

/** All that plain GTFS tells of its records' age is the day from which they run. */
export function readStoredFeed(folder: Folder): StoredFeed & GtfsFeed {
  const [feed, known] = [readFeedIn(folder), readOrigins(folder)];
  const plain = { source: 'GTFS feed', date: feed.date, confirmedOn: feed.date };
  const origins = MODES.flatMap(mode => DAY_TYPES.map(dayType => ({ mode, dayType }))).map(
    slot =>
      known.find(origin => isSameSlot(origin, slot)) ?? partOf({ ...slot, ...plain }, feed.trips).origin,
  );
  const held = (readJsonFile(heldSchema, folder, HELD_FILE) ?? []).map(part => ({
    ...part,
    trips: withoutClosedStations(part.trips),
  }));
  return { ...feed, origins, held };
}

export const writeStoredFeed = (folder: string, feed: StoredFeed, today: string) =>
  replaceFiles(resolve(folder), {
    ...gtfsFiles(feed, today),
    [ORIGINS_FILE]: `${JSON.stringify(feed.origins, null, 2)}\n`,
    [HELD_FILE]: `${JSON.stringify(feed.held)}\n`,
  });
