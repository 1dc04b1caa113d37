import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/i18n';
import { createWording } from '../../src/i18n/wording';
import { minuteAt } from '../../src/transit/clock';
import { openDataset } from '../../src/transit/dataset/open';
import { MODES } from '../../src/transit/model';
import { buildLocalDataset } from '../dataset/localDataset';
import { readExtra, readModes, readTime } from '../plan/arguments';
import { answerLine } from '../plan/batch';
import { allJourneys, directions } from '../plan/directions';
import { readEnd, readStation } from '../plan/readStation';
import { run } from './run';

const USAGE =
  'Usage: npm run plan -- (<from> <to> [--at 2027-01-12T07:00 | --by 2027-01-12T08:30] [--all] [--extra 3|6] [--modes KRL,MRT] [--lang en|id] | --batch) [--gtfs DIR]. Quote a name that has spaces.';

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string' },
      by: { type: 'string' },
      all: { type: 'boolean' },
      extra: { type: 'string', default: '0' },
      modes: { type: 'string', default: MODES.join() },
      lang: { type: 'string', default: 'en' },
      gtfs: { type: 'string' },
      batch: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length !== (values.batch ? 0 : 2)) throw new Error(USAGE);
  const language = LANGUAGES.find(known => known === values.lang.toLowerCase());
  if (!language) {
    throw new Error(`Unknown language "${values.lang}". The languages are ${LANGUAGES.join(', ')}.`);
  }
  const now = minuteAt(Date.now());
  if (values.at !== undefined && values.by !== undefined) throw new Error('Give --at or --by, not both.');
  const time = values.by ?? values.at;
  const at = time === undefined ? now : readTime(time, now);
  const kind = values.by === undefined ? 'depart' : 'arrive';
  const extra = readExtra(values.extra);
  const modes = readModes(values.modes.split(/[,;\s]+/).filter(Boolean));

  const { file, source } = buildLocalDataset(values.gtfs);
  const dataset = openDataset(file);
  const wording = createWording(language, dataset);
  if (!values.batch) {
    const originId = readStation(dataset, wording, positionals[0]);
    const { stationId: destinationId, placeName } = readEnd(dataset, wording, positionals[1]);
    if (originId === destinationId) throw new Error(wording.t('plan.sameStation'));
    const query = { originId, destinationId, modes, kind, at, extra } as const;
    return console.log(
      values.all ? allJourneys(dataset, wording, query) : directions(dataset, wording, query, placeName),
    );
  }

  console.error(source);
  let number = 0;
  for await (const line of createInterface({ input: process.stdin })) {
    number++;
    try {
      if (line.trim()) console.log(answerLine(dataset, wording, line.trim(), now));
    } catch (error) {
      // A bad line still gets an answer, so that the lines after it stay in step.
      const { message } = error as Error;
      console.error(`Line ${number}: ${message}`);
      console.log(JSON.stringify({ error: message }));
      process.exitCode = 1;
    }
  }
});
