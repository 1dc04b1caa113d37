import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { releasedFile } from '../../dev/server/hosted';
import { describeFile } from '../../pipeline/publish/hostedFile';
import { datasetFileName, MANIFEST_FILE, mapFileName } from '../../src/transit/dataset/manifest';
import { MODES } from '../../src/transit/model';
import { expect, test } from './test';

/** A time on Tuesday 2027-01-12, or a whole "YYYY-MM-DDTHH:MM". */
export const stamp = time => (time.length === 5 ? `2027-01-12T${time}` : time);

/** Opens the app offline with the form filled in, and the result. */
export async function search(app, originId, destinationId, time, enabledModes = MODES) {
  const settings = { theme: 'system', autoUpdate: true, enabledModes };
  await app.open({
    now: stamp(time),
    online: false,
    stored: { plan: { originId, destinationId }, settings },
  });
  await app.tap('Find route');
}

export const shows = (app, depart, arrive = '') =>
  expect(app.role('group', new RegExp(`^Leave at ${depart}\\S* and arrive at ${arrive}`))).toBeVisible();

/** Has the host serve the next release of the bundled dataset, as `alter` leaves it. */
export function release(server, alter) {
  const folder = test.info().outputPath('host');
  const hosted = name => releasedFile(name, { datasetRelease: 1, mapRelease: 0 });
  const manifest = JSON.parse(hosted(MANIFEST_FILE));
  const [datasetName, mapName] = [datasetFileName(manifest.version), mapFileName(manifest.map.version)];
  const file = JSON.parse(hosted(datasetName));
  alter(file);
  const bytes = Buffer.from(JSON.stringify(file));
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, datasetName), bytes);
  writeFileSync(join(folder, mapName), hosted(mapName));
  writeFileSync(
    join(folder, MANIFEST_FILE),
    JSON.stringify({ ...manifest, ...describeFile(manifest.version, bytes) }),
  );
  server.set({ folder });
}
