import AdmZip from 'adm-zip';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from '../../../dev/testing/scratch';
import { readFeed } from '../readFeed';
import { SAMPLE, sampleWith } from './sample';

/** A zip file with the sample's files under each prefix. */
function zipOf(prefixes, damage = () => {}) {
  const zip = new AdmZip();
  for (const [name, text] of Object.entries(SAMPLE)) {
    prefixes.forEach(prefix => zip.addFile(prefix + name, Buffer.from(text)));
  }
  const [path, bytes] = [join(scratchFolder(), 'gtfs.zip'), zip.toBuffer()];
  damage(bytes);
  writeFileSync(path, bytes);
  return path;
}

test.each([
  ['the files', ['']],
  ['their folder, made on a Mac', ['gtfs/', '__MACOSX/gtfs/._']],
])('a zip of %s reads as the folder does', (_, prefixes) => {
  expect(readFeed(zipOf(prefixes))).toEqual(readFeed(sampleWith()));
});

test('a zip of two feeds is refused', () => {
  expect(() => readFeed(zipOf(['old/', 'new/']))).toThrow('it holds two feeds');
});

const UNPACKED_SIZE_AT = 24;

test.each([
  ['has lost its end', bytes => bytes.fill(0, 500), 'nor a sound zip file'],
  ['has a wrong byte', bytes => bytes[100]++, 'nor a sound zip file'],
  [
    'holds a huge file',
    bytes => bytes.writeUInt32LE(61e6, bytes.indexOf('PK\x01\x02') + UNPACKED_SIZE_AT),
    'the file is over 60 MB.',
  ],
])('a zip that %s is refused', (_, damage, message) => {
  expect(() => readFeed(zipOf([''], damage))).toThrow(message);
});
