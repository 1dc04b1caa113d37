import { resolve } from 'node:path';

const fromRoot = (path: string) => resolve(__dirname, '..', path);

/** The operators' records: other people's data, read in place and never committed. */
export const RECORDS = fromRoot('../shared/records');
export const RECORDED_FEED = resolve(RECORDS, 'gtfs');
export const RECORDED_SOURCES = resolve(RECORDS, 'raw');
/** Where `npm run data:refresh` leaves its feed. */
export const REFRESHED_FEED = fromRoot('generated/gtfs');
export const BUNDLED_DATASET = fromRoot('generated/dataset.json');
export const SETTINGS_FILE = fromRoot('.env');
