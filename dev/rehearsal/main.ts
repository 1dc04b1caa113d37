import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { run } from '../../pipeline/cli/run';
import { folderAt } from '../../pipeline/gtfs/folder';
import { drawMap } from '../../pipeline/map/drawMap';
import { RECORDED_SOURCES } from '../../pipeline/paths';
import { outsideAt } from '../../pipeline/sources';
import { readJsonFile } from '../../pipeline/sources/shape';
import { MANIFEST_FILE, manifestSchema } from '../../src/transit/dataset/manifest';
import { dailyRun } from './dailyRun';
import { recordedAnswers } from './recordings';
import { serveSources } from './sourceServer';

const USAGE = 'Usage: npm run data:rehearse -- --out DIR';
const AFTER_THE_RECORDINGS = Date.parse('2026-12-29T05:23:00+07:00');

/** The daily run, with a loopback server of the recordings in place of the sources, and a clock that stands still. */
run(async () => {
  const { out, help } = parseArgs({ options: { out: { type: 'string' }, help: { type: 'boolean' } } }).values;
  if (help) return console.log(USAGE);
  if (!out) throw new Error(USAGE);
  if (!existsSync(RECORDED_SOURCES)) {
    throw new Error('A rehearsal needs the recordings in ../shared/records/raw.');
  }

  const last = readJsonFile(manifestSchema, folderAt(out), MANIFEST_FILE);
  const now = () => Math.max(AFTER_THE_RECORDINGS, last ? Date.parse(last.publishedAt) : 0);
  const map = drawMap();
  const server = await serveSources(recordedAnswers());
  try {
    const { report, outcome } = await dailyRun({ ...outsideAt(server.addresses), now }, out, map);
    console.log(`${report}\n\n${outcome}`);
  } finally {
    server.close();
  }
});
