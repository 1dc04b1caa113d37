import { existsSync } from 'node:fs';
import { relative } from 'node:path';
import type { DatasetFile } from '../../src/transit/dataset/format';
import { ESTIMATED_VERSION, versionOf } from '../../src/transit/dataset/version';
import { DAY_TYPES, type Trip } from '../../src/transit/model';
import { calendarFaults } from '../checks/dates';
import { estimateFeed } from '../estimates/estimate';
import { openFolder } from '../gtfs/folder';
import { dateAt } from '../gtfs/times';
import { network } from '../network';
import { RECORDED_FEED, REFRESHED_FEED } from '../paths';
import { confirmedOnOf } from '../refresh/parts';
import { readStoredFeed } from '../refresh/storedFeed';
import { datasetOf } from './feedDataset';

/** The feed named by the setting, else the pipeline's last, else the recorded one. */
export const findFeed = (): string | undefined =>
  process.env.SAMBUNG_GTFS || [REFRESHED_FEED, RECORDED_FEED].find(existsSync);

function unserved(trips: Trip[]): string[] {
  return DAY_TYPES.flatMap(dayType => {
    const calls = trips.flatMap(trip => (trip.dayType === dayType ? trip.stops : []));
    const served = new Set(calls.map(call => call.stationId));
    const ids = network.stations.map(({ id }) => id).filter(id => !served.has(id));
    return ids.length > 0 ? `No ${dayType} train stops at ${ids.join(', ')}.` : [];
  });
}

/** Builds from a feed if there is one, and never falls back from a broken one. `source` says what was used. */
export function buildLocalDataset(folder = findFeed()): { file: DatasetFile; source: string } {
  if (folder === undefined) {
    return {
      file: datasetOf(estimateFeed(), ESTIMATED_VERSION),
      source:
        'ESTIMATED times from data/service.csv, as there is no feed. `npm run data:refresh` gets exact ones.',
    };
  }
  const feed = readStoredFeed(openFolder(folder));
  const differing = feed.links.filter(
    link =>
      !network.links.some(
        ours => ours.fromId === link.fromId && ours.toId === link.toId && ours.minutes === link.minutes,
      ),
  );
  const caveats = [...feed.caveats, ...calendarFaults(feed, dateAt(Date.now())), ...unserved(feed.trips)];
  if (differing.length > 0) {
    caveats.push(`Its transfers.txt overrides ${differing.length} of the times in data/interchanges.ts.`);
  }
  return {
    // The app takes a bundled dataset's age from its version.
    file: datasetOf(feed, versionOf(confirmedOnOf(feed.origins), 0)),
    source: [`Exact times from ${relative('.', folder)}.`, ...caveats].join(' '),
  };
}
