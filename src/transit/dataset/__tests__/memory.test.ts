import { spawnSync } from 'node:child_process';
import { estimatedDataset } from '../../../../dev/testing/estimated';
import { MAX_DATASET_BYTES } from '../check';

const HEAP_MB = 64;
const INSTALL = `
  const file = require('../check').checkDataset(JSON.parse(require('node:fs').readFileSync(0, 'utf8')));
  const dataset = require('../open').openDataset(file);
  for (const kind of ['weekday', 'weekend', 'collectiveLeave']) dataset.scheduleOf(kind);`;

/** One train that shuttles among a line's stations, in an order of its own. */
function shuttle({ line, stations }, calls, seed) {
  let [at, state] = [0, seed + 1];
  function next() {
    state = (state * 48271) % 2147483647;
    at = (at + 1 + (state % (stations.length - 1))) % stations.length;
    return stations[at];
  }
  const train = { gaps: [300], timings: [0], numbers: [''], overtaken: [] };
  const sections = [{ line, stations: Array.from({ length: calls }, next) }];
  return { sections, timings: ['1'.repeat(calls - 1)], weekday: train, weekend: train };
}

/** Fills the dataset to the size limit with such trains, and installs it in a process with a small heap. */
function installLargest(calls) {
  const { file } = estimatedDataset();
  const patterns = [...file.patterns];
  for (let bytes = Buffer.byteLength(JSON.stringify(file)); bytes <= MAX_DATASET_BYTES;) {
    patterns.push(shuttle(file.patterns[0].sections[0], calls, patterns.length));
    bytes += JSON.stringify(patterns.at(-1)).length + 1;
  }
  const input = JSON.stringify({ ...file, patterns: patterns.slice(0, -1) });
  const flags = [`--max-old-space-size=${HEAP_MB}`, '--require', 'tsx/cjs', '--eval', INSTALL];
  return spawnSync(process.execPath, flags, { input, cwd: __dirname, encoding: 'utf8' });
}

test(`a dataset at the size limit is checked and laid out in a heap of ${HEAP_MB} MB`, () => {
  expect(installLargest(2)).toMatchObject({ status: 0, stderr: '' });
});

test('one of that size whose long patterns would not fit is refused', () => {
  expect(installLargest(250)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('its patterns have over'),
  });
});
