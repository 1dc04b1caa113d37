import { readFileSync } from 'node:fs';
import { hasRecords, NEEDS_RECORDS } from '../../dev/testing/records';
import { BUNDLED_DATASET } from '../../pipeline/paths';
import { test } from './test';

const isBundled = hasRecords && JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8')).version === '2026.12.28.0';

/** Groups tests that expect the exact times of ../shared/records/gtfs, and so need the app built from it. */
export const onRecordedFeed = tests =>
  test.describe(`${NEEDS_RECORDS} with the feed of 2026-12-28 from ../shared/records`, () => {
    test.skip(!isBundled && !process.env.SAMBUNG_REQUIRE_RECORDS, 'The app is not built from that feed.');
    tests();
  });
