import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];
afterAll(() => folders.forEach(folder => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that lasts until the test file ends. */
export function scratchFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'sambung-')));
  return folders.at(-1);
}

/** The text of every file under a folder, by its path there. */
export const contentsOf = folder =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter(name => statSync(join(folder, name)).isFile())
      .map(name => [name, readFileSync(join(folder, name), 'utf8')]),
  );
