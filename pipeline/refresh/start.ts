import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FEED_FOLDER } from '../publish/publish';
import { getText } from '../sources/http';
import type { Outside } from '../sources/source';
import { readStoredFeed, STORED_FILES, type StoredFeed } from './storedFeed';

/** The feed that a run starts from, if any, and what the report says of it. */
export interface Start {
  last?: StoredFeed;
  notes: string[];
}

export const startFrom = (folder: string, name = folder): Start => ({
  last: readStoredFeed(folder),
  notes: [`The run started from ${name}.`],
});

export const startFromAny = (folder: string): Start =>
  existsSync(folder) ? startFrom(folder) : { notes: ['There is no earlier feed to start from.'] };

/** From the dataset host's feed, or from `otherwise` if that cannot be had. */
export async function startFromHost(outside: Outside, datasetUrl: string, otherwise: string): Promise<Start> {
  const url = `${datasetUrl.replace(/\/+$/, '')}/${FEED_FOLDER}`;
  const download = mkdtempSync(join(tmpdir(), 'sambung-'));
  try {
    outside.progress('Reading the last published feed');
    for (const name of STORED_FILES) {
      writeFileSync(join(download, name), await getText(outside, `${url}/${name}`));
    }
    return startFrom(download, url);
  } catch (error) {
    const { last, notes } = startFromAny(otherwise);
    return {
      last,
      notes: [`The last published feed could not be read. ${(error as Error).message}`, ...notes],
    };
  } finally {
    rmSync(download, { recursive: true });
  }
}
