import { readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { startServer } from '..';
import { BUNDLED_DATASET } from '../../../pipeline/paths';
import { versionOfRelease } from '../hosted';

let server;
beforeEach(async () => (server = await startServer()));
afterEach(() => server.close());
const ask = (name, body) =>
  fetch(`${server.address}/${name}`, body && { method: 'POST', body: JSON.stringify(body) });

test('the dev page can publish a newer version and set a fault, but not name a folder', async () => {
  await ask('control', { datasetRelease: 2, feedback: 'error', folder: __dirname });
  expect(await (await ask('manifest.json')).json()).toMatchObject({ version: versionOfRelease(2) });
  expect((await ask('feedback', { id: 'one' })).status).toBe(500);
});

test('given a folder, it serves that folder’s files and no others', async () => {
  server.set({ folder: dirname(BUNDLED_DATASET) });
  expect(await (await ask('dataset.json')).text()).toBe(readFileSync(BUNDLED_DATASET, 'utf8'));
  expect((await ask('manifest.json')).status).toBe(404);
});
