import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { run } from '../../pipeline/cli/run';
import { drawMap } from '../../pipeline/map/drawMap';
import { RECORDED_SOURCES } from '../../pipeline/paths';
import { FEED_FOLDER, publish } from '../../pipeline/publish/publish';
import { refresh } from '../../pipeline/refresh/refresh';
import { startFromAny } from '../../pipeline/refresh/start';
import { outsideAt } from '../../pipeline/sources';
import { recordedAnswers } from './recordings';
import { serveSources } from './sourceServer';

const USAGE = 'Usage: npm run data:rehearse -- --out DIR';

/** The daily run, with a loopback server of the recordings in place of the sources. */
run(async () => {
  const { out, help } = parseArgs({ options: { out: { type: 'string' }, help: { type: 'boolean' } } }).values;
  if (help) return console.log(USAGE);
  if (!out) throw new Error(USAGE);
  if (!existsSync(RECORDED_SOURCES)) {
    throw new Error('A rehearsal needs the recordings in ../shared/records/raw.');
  }

  const server = await serveSources(recordedAnswers());
  const gtfs = mkdtempSync(join(tmpdir(), 'sambung-'));
  try {
    const report = await refresh(outsideAt(server.addresses), startFromAny(join(out, FEED_FOLDER)), gtfs);
    const { outcome } = publish({ gtfs, out, map: drawMap(), epochMs: Date.now() });
    console.log(`${report}\n\n${outcome}`);
  } finally {
    server.close();
    rmSync(gtfs, { recursive: true });
  }
});
