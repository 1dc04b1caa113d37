import { transformFileSync } from '@babel/core';
import { readFileSync } from 'node:fs';
import { runInNewContext } from 'node:vm';
import { BUNDLED_DATASET } from '../../pipeline/paths';
import type { DatasetFile } from '../../src/transit/dataset/format';

type Addresses = Partial<typeof import('../../src/platform/addresses')>;

/** Compiles the app's own module, as Metro will: react-native-dotenv reads more files than `.env`. */
function releasedAddresses(): Addresses {
  process.env.NODE_ENV = process.env.BABEL_ENV = 'production';
  const exports: Addresses = {};
  runInNewContext(transformFileSync('src/platform/addresses.ts')?.code ?? '', { exports });
  return exports;
}

const noAddress = (name: string) =>
  `${name} is not set to an HTTPS address. Set it in .env: see .env.example.`;

/** Why the app may not be released as it stands, in a sentence or two each. */
export function releaseFaults(): string[] {
  const { estimated }: DatasetFile = JSON.parse(readFileSync(BUNDLED_DATASET, 'utf8'));
  const { datasetAddress, feedbackAddress } = releasedAddresses();
  const faults = [];
  if (estimated) {
    faults.push(
      'Its times are estimated. Run `npm run data:refresh`, or name a GTFS folder in SAMBUNG_GTFS.',
    );
  }
  if (!datasetAddress) faults.push(noAddress('SAMBUNG_DATASET_URL'));
  if (!feedbackAddress) faults.push(noAddress('SAMBUNG_FEEDBACK_URL'));
  return faults;
}
