import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildLocalDataset } from '../dataset/localDataset';
import { BUNDLED_DATASET } from '../paths';
import { run } from './run';

run(() => {
  const { file, source } = buildLocalDataset();
  const bytes = Buffer.from(JSON.stringify(file));
  mkdirSync(dirname(BUNDLED_DATASET), { recursive: true });
  writeFileSync(BUNDLED_DATASET, bytes);
  console.log(`Dataset ${file.version}, ${bytes.length} bytes. ${source}`);
});
