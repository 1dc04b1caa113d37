import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/i18n';
import { createWording } from '../../src/i18n/wording';
import { minuteAt } from '../../src/transit/clock';
import { openDataset } from '../../src/transit/dataset/open';
import { MODES } from '../../src/transit/model';
import { buildLocalDataset } from '../dataset/localDataset';
import { readModes, readTime } from '../plan/arguments';
import { answerLine } from '../plan/batch';
import { directions } from '../plan/directions';
import { readStation } from '../plan/readStation';
import { run } from './run';

const USAGE =
  'Usage: npm run plan -- (<from> <to> [--at 2027-01-12T07:00] [--modes KRL,MRT] [--lang en|id] | --batch) [--gtfs DIR]. Quote a name that has spaces.';

run(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      at: { type: 'string' },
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
  const at = values.at === undefined ? now : readTime(values.at, now);
  const modes = readModes(values.modes.split(/[,;\s]+/).filter(Boolean));

  const { file, source } = buildLocalDataset(values.gtfs);
  const dataset = openDataset(file);
  const wording = createWording(language, dataset);
  if (!values.batch) {
    const [originId, destinationId] = positionals.map(text => readStation(dataset, wording, text));
    if (originId === destinationId) throw new Error(wording.t('plan.sameStation'));
    return console.log(directions(dataset, wording, { originId, destinationId, modes }, at));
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
