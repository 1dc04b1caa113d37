import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildLocalDataset } from '../../pipeline/dataset/localDataset';
import { RECORDED_FEED, RECORDS } from '../../pipeline/paths';
import { openDataset } from '../../src/transit/dataset/open';
import { hasRecords, NEEDS_RECORDS } from './records';

/** Jest's `describe`, for tests that read ../shared/records. Read nothing outside a test or a hook. */
export const describeWithRecords = (title, tests) =>
  (hasRecords ? describe : describe.skip)(`${NEEDS_RECORDS} ${title}`, tests);

let dataset;
/** The dataset of ../shared/records/gtfs, the feed of 2026-12-28. */
export const recordedDataset = () => (dataset ??= openDataset(buildLocalDataset(RECORDED_FEED).file));

/** The rows of a file in ../shared/records/facts. */
export const recordedFacts = name =>
  parse(readFileSync(join(RECORDS, 'facts', `${name}.csv`)), { columns: true });
