import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { readAccepted } from '../checks/acceptance';
import { drawMap } from '../map/drawMap';
import { REFRESHED_FEED } from '../paths';
import { publish } from '../publish/publish';
import { run } from './run';

const USAGE = 'Usage: npm run data:publish -- --out DIR [--gtfs DIR_OR_ZIP] [--accept-loss LINE,LINE]';

run(() => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { out: text, gtfs: text, 'accept-loss': text, help: { type: 'boolean' } },
  });
  const { out, gtfs = REFRESHED_FEED } = values;
  if (values.help) return console.log(USAGE);
  if (!out) throw new Error(USAGE);
  if (gtfs === REFRESHED_FEED && !existsSync(gtfs)) {
    throw new Error(
      'There is no feed to publish. Run `npm run data:refresh` first, or name one with --gtfs.',
    );
  }
  const acceptedLosses = readAccepted(values['accept-loss']);
  console.log(publish({ gtfs, out, map: drawMap(), epochMs: Date.now(), acceptedLosses }).report);
});
