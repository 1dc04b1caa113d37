import { relative } from 'node:path';
import { parseArgs } from 'node:util';
import { readLineIds } from '../checks/losses';
import { REFRESHED_FEED } from '../paths';
import { refresh } from '../refresh/refresh';
import { startFrom, startFromAny, startFromHost } from '../refresh/start';
import { LIVE_ADDRESSES, outsideAt } from '../sources';
import { run } from './run';

const USAGE = 'Usage: npm run data:refresh -- [--from GTFS_DIR] [--accept-loss LINE,LINE]';

run(async () => {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, 'accept-loss': { type: 'string' }, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const accepted = readLineIds(values['accept-loss']);
  const outside = { ...outsideAt(LIVE_ADDRESSES), githubToken: process.env.SAMBUNG_GITHUB_TOKEN };
  const folder = relative('.', REFRESHED_FEED);

  function findStart() {
    if (values.from) return startFrom(values.from);
    const host = process.env.SAMBUNG_DATASET_URL;
    return host ? startFromHost(outside, host, folder) : startFromAny(folder);
  }

  console.log(await refresh(outside, await findStart(), folder, accepted));
  outside.progress(
    `Wrote ${folder}. Development and phone builds now bundle it, unless SAMBUNG_GTFS is set.`,
  );
});
