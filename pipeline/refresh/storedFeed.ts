import { join, resolve } from 'node:path';
import * as v from 'valibot';
import { DAY_TYPES, MODES } from '../../src/transit/model';
import type { Feed } from '../feed';
import { GTFS_FILES, gtfsFiles } from '../gtfs/gtfsFiles';
import { readFeed } from '../gtfs/readFeed';
import { replaceFiles } from '../publish/replace';
import { readJsonFile } from '../sources/shape';
import { originSchema, partOf, type Origin, type Part } from './parts';

/** A feed with what the next run needs to know, which is stored beside its GTFS files. */
export interface StoredFeed extends Feed {
  origins: Origin[];
  /** KRL boards of a new edition that wait for the other day type's. */
  held: Part[];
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
const heldSchema = v.array(v.object({ origin: originSchema, trips: v.array(tripSchema) }));

/** In a plain GTFS folder, every operator's records have the feed's own date. */
export function readStoredFeed(folder: string): StoredFeed {
  const feed = readFeed(folder);
  const known = readJsonFile(v.array(originSchema), join(folder, ORIGINS_FILE));
  const origins = MODES.flatMap(mode =>
    DAY_TYPES.map(
      dayType =>
        known?.find(origin => origin.mode === mode && origin.dayType === dayType) ??
        partOf({ mode, dayType, source: 'GTFS feed', date: feed.date }, feed.trips).origin,
    ),
  );
  return { ...feed, origins, held: readJsonFile(heldSchema, join(folder, HELD_FILE)) ?? [] };
}

export const writeStoredFeed = (folder: string, feed: StoredFeed) =>
  replaceFiles(resolve(folder), {
    ...gtfsFiles(feed),
    [ORIGINS_FILE]: `${JSON.stringify(feed.origins, null, 2)}\n`,
    [HELD_FILE]: `${JSON.stringify(feed.held)}\n`,
  });
