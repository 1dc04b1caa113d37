import { relative } from 'node:path';
import { parseArgs } from 'node:util';
import { readAccepted } from '../checks/acceptance';
import { REFRESHED_FEED } from '../paths';
import { readModes } from '../plan/arguments';
import { refresh } from '../refresh/refresh';
import { startFrom, startFromAny, startFromHost } from '../refresh/start';
import { LIVE_ADDRESSES, outsideAt } from '../sources';
import { run } from './run';

const USAGE =
  'Usage: npm run data:refresh -- [--from DIR_OR_ZIP] [--accept-loss LINE,LINE] [--confirm KRL,MRT,LRT]';
/** The exit code of a run that wrote a sound feed, but needs its keeper. */
const NEEDS_ATTENTION = 2;

run(async () => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { from: text, 'accept-loss': text, confirm: text, help: { type: 'boolean' } },
  });
  if (values.help) return console.log(USAGE);
  const acceptedLosses = readAccepted(values['accept-loss']);
  const confirmed = values.confirm ? readModes(values.confirm.match(/\w+/g) ?? []) : [];
  const outside = { ...outsideAt(LIVE_ADDRESSES), githubToken: process.env.SAMBUNG_GITHUB_TOKEN };
  const folder = relative('.', REFRESHED_FEED);

  function findStart() {
    if (values.from) return startFrom(values.from);
    const host = process.env.SAMBUNG_DATASET_URL;
    return host ? startFromHost(outside, host, folder) : startFromAny(folder);
  }

  const { report, alarms } = await refresh(outside, await findStart(), folder, { acceptedLosses, confirmed });
  console.log(report);
  if (alarms.length > 0) process.exitCode = NEEDS_ATTENTION;
  outside.progress(
    `Wrote ${folder}. Development and phone builds now bundle it, unless SAMBUNG_GTFS is set.`,
  );
});
