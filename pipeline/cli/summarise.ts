import { stringify } from 'csv-stringify/sync';
import { writeFileSync } from 'node:fs';
import { findFeed } from '../dataset/localDataset';
import { summarise } from '../estimates/summarise';
import { SUMMARY_FILE } from '../estimates/summary';
import { readFeed } from '../gtfs/readFeed';
import { run } from './run';

run(() => {
  const folder = findFeed();
  if (!folder) throw new Error('There is no feed to summarise. Run `npm run data:refresh` first.');
  const rows = summarise(readFeed(folder));
  writeFileSync(SUMMARY_FILE, stringify(rows, { header: true }));
  console.log(`Wrote ${rows.length} rows to data/service.csv.`);
});
