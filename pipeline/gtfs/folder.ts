import AdmZip from 'adm-zip';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join, win32 } from 'node:path';

/** About 20 times today's largest file. */
const MAX_MEGABYTES = 60;

/** Some files, wherever they lie. `read` gives nothing for a file that is not there. */
export interface Folder {
  path: string;
  read(file: string): Buffer | undefined;
}

function checkSize(path: string, bytes: number) {
  if (bytes > MAX_MEGABYTES * 1e6) throw new Error(`${path}: the file is over ${MAX_MEGABYTES} MB.`);
}

function readFile(path: string): Buffer | undefined {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) return undefined;
  checkSize(path, stats.size);
  return readFileSync(path);
}

/** People often zip the folder rather than its files, so a file is found at any depth. */
function openZip(path: string, zip: Buffer): Folder {
  function unzipping<T>(step: () => T): T {
    try {
      return step();
    } catch (error) {
      throw new Error(`${path}: it is neither a folder nor a sound zip file (${(error as Error).message}).`);
    }
  }
  const entries = unzipping(() => new AdmZip(zip).getEntries());
  return {
    path,
    read(file) {
      const [entry, rival] = entries.filter(({ entryName }) => win32.basename(entryName) === file);
      if (!entry) return undefined;
      if (rival) {
        throw new Error(`${path}: it holds two feeds, with ${entry.entryName} and ${rival.entryName}.`);
      }
      checkSize(join(path, file), entry.header.size);
      return unzipping(() => entry.getData());
    },
  };
}

/** A folder on disk, which need not exist yet. */
export const folderAt = (path: string): Folder => ({ path, read: file => readFile(join(path, file)) });

export function openFolder(path: string): Folder {
  if (!existsSync(path)) throw new Error(`${path}: there is no such folder or zip file.`);
  const zip = readFile(path);
  return zip ? openZip(path, zip) : folderAt(path);
}
