import { existsSync } from 'node:fs';
import { openFolder, type Folder } from '../gtfs/folder';
import { FEED_FOLDER } from '../publish/publish';
import { getText } from '../sources/http';
import { visitFrom, type Outside } from '../sources/source';
import { readStoredFeed, STORED_FILES, type StoredFeed } from './storedFeed';

/** The feed that a run starts from, if any, and what the report says of it. */
export interface Start {
  last?: StoredFeed;
  notes: string[];
}

function startIn(folder: Folder): Start {
  const last = readStoredFeed(folder);
  return { last, notes: [`The run started from ${folder.path}.`, ...last.caveats] };
}

export const startFrom = (path: string): Start => startIn(openFolder(path));

export const startFromAny = (path: string): Start =>
  existsSync(path) ? startFrom(path) : { notes: ['There is no earlier feed to start from.'] };

/** From the dataset host's feed, or from `otherwise` if that cannot be had. */
export async function startFromHost(outside: Outside, datasetUrl: string, otherwise: string): Promise<Start> {
  const url = `${datasetUrl.replace(/\/+$/, '')}/${FEED_FOLDER}`;
  try {
    outside.progress('Reading the last published feed');
    const visit = visitFrom(outside);
    const files = new Map<string, Buffer>();
    for (const name of STORED_FILES) files.set(name, Buffer.from(await getText(visit, `${url}/${name}`)));
    return startIn({ path: url, read: name => files.get(name) });
  } catch (error) {
    const { last, notes } = startFromAny(otherwise);
    return {
      last,
      notes: [`The last published feed could not be read. ${(error as Error).message}`, ...notes],
    };
  }
}
