import { existsSync } from 'node:fs';
import { RECORDS } from '../../pipeline/paths';

export const hasRecords = existsSync(RECORDS);

if (!hasRecords && process.env.SAMBUNG_REQUIRE_RECORDS) {
  throw new Error('SAMBUNG_REQUIRE_RECORDS is set, but ../shared/records is missing.');
}

/** Starts the title of each test that reads the operators' records, and is skipped without them. */
export const NEEDS_RECORDS = '[records]';
