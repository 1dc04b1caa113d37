import { createHash } from 'node:crypto';
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';
import { contentsOf, scratchFolder } from '../../../dev/testing/scratch';
import { fromServiceTime, toServiceTime } from '../../../src/transit/clock';
import { checkDataset, MAX_DATASET_BYTES } from '../../../src/transit/dataset/check';
import { FORMAT } from '../../../src/transit/dataset/format';
import { manifestSchema } from '../../../src/transit/dataset/manifest';
import { folderOf, soundFeed } from '../../checks/__tests__/soundFeed';
import { readFeed } from '../../gtfs/readFeed';
import { network } from '../../network';
import { writeStoredFeed } from '../../refresh/storedFeed';
import { inJakarta } from '../../sources/__tests__/support';
import { publish } from '../publish';
import { replaceFiles } from '../replace';

function renumbered(number) {
  const feed = soundFeed();
  feed.trips[0].trainNo = String(number);
  return feed;
}
const halfTheMrt = () => ({
  ...soundFeed(),
  trips: soundFeed().trips.filter((trip, i) => trip.lineId !== 'mrt-north-south' || i % 2),
});

let out, first, afterFirst;
const publishOn = (date, feed, options) =>
  publish({
    gtfs: feed && folderOf(feed),
    out,
    map: Buffer.from('a map'),
    epochMs: inJakarta(`${date}T05:30`),
    ...options,
  });

beforeAll(() => {
  out = afterFirst = join(scratchFolder(), 'new', 'folder');
  first = publishOn('2027-01-09', soundFeed(), { acceptedLosses: network.lines.map(line => line.id) });
});

beforeEach(() => cpSync(afterFirst, (out = scratchFolder()), { recursive: true }));

test('lays the folder out as the app fetches it, dated in Jakarta', () => {
  const files = contentsOf(out);
  const entryOf = name => ({
    version: '2027.1.9.1',
    sha256: createHash('sha256').update(files[name]).digest('hex'),
    fileSize: Buffer.byteLength(files[name]),
  });
  expect(readdirSync(out)).toEqual([
    'CREDIT.md',
    'dataset-2027.1.9.1.json',
    'gtfs',
    'manifest.json',
    'map-2027.1.9.1.png',
  ]);
  expect(v.parse(manifestSchema, JSON.parse(files['manifest.json']))).toEqual({
    ...entryOf('dataset-2027.1.9.1.json'),
    format: FORMAT,
    publishedAt: '2027-01-08T22:30:00.000Z',
    confirmedOn: '2027-01-04',
    map: entryOf('map-2027.1.9.1.png'),
  });
  expect(checkDataset(JSON.parse(files['dataset-2027.1.9.1.json']))).toMatchObject({
    version: '2027.1.9.1',
    estimated: false,
  });
  expect(files['CREDIT.md']).toMatch(/Shiori Labs.*OpenStreetMap.*ODbL/s);
  expect(first.report).toContain('Dataset 2027.1.9.1 is new.');
});

test('the published GTFS feed reads back as it went in', () => {
  const byId = ({ date, holidays, collectiveLeave, links, trips }) => ({
    date,
    holidays,
    collectiveLeave,
    links,
    trips: Object.fromEntries(trips.map(trip => [trip.id, trip])),
  });
  expect(byId(readFeed(join(out, 'gtfs')))).toEqual(byId(soundFeed()));
});

test('its calendar keeps the KRL’s weekday on collective leave, and has each year’s fixed holidays', () => {
  publishOn('2027-12-20', soundFeed());
  const { manifest } = publishOn('2028-01-03', undefined, { gtfs: join(out, 'gtfs') });
  const rowsOn = date => contentsOf(out)['gtfs/calendar_dates.txt'].match(new RegExp(`.*${date}.*`, 'g'));
  const swapsOn = (date, ...modes) =>
    modes.flatMap(mode => [`${mode}-weekday,${date},2`, `${mode}-weekend,${date},1`]);
  expect(rowsOn('20270309')).toEqual(swapsOn('20270309', 'mrt', 'lrt'));
  expect(rowsOn('20280817')).toEqual(swapsOn('20280817', 'krl', 'mrt', 'lrt'));
  expect(manifest).toEqual(first.manifest);
});

test('a host of the first format guards against a loss, and moves on to this format', () => {
  const { version, sha256, fileSize, publishedAt, map } = first.manifest;
  const { stations, lines, patterns } = JSON.parse(contentsOf(out)[`dataset-${version}.json`]);
  const origins = JSON.parse(contentsOf(out)['gtfs/sources.json']);
  const files = {
    'manifest.json': { version, sha256: [...sha256].reverse().join(''), fileSize, publishedAt, map },
    [`dataset-${version}.json`]: { format: 1, stations, lines, patterns },
    'gtfs/sources.json': origins.map(origin => ({ ...origin, confirmedOn: undefined })),
  };
  Object.entries(files).forEach(([name, content]) => writeFileSync(join(out, name), JSON.stringify(content)));
  expect(() => publishOn('2027-01-10', halfTheMrt())).toThrow('--accept-loss mrt-north-south');
  expect(publishOn('2027-01-10', undefined, { gtfs: join(out, 'gtfs') }).manifest).toMatchObject({
    version: '2027.1.10.1',
    format: FORMAT,
    confirmedOn: '2027-01-04',
  });
});

test('a version dated in the future gives way to today’s first unused one', () => {
  const map = Buffer.from('redrawn');
  publishOn('2027-12-01', renumbered(1), { map });
  expect(publishOn('2027-01-09', renumbered(1), { map }).manifest).toMatchObject({
    version: '2027.1.9.2',
    publishedAt: first.manifest.publishedAt,
    map: { version: '2027.1.9.2' },
  });
});

test('unchanged data changes no file, and a later date alone makes no version', () => {
  const before = contentsOf(out);
  publishOn('2027-01-10', { ...soundFeed(), trips: soundFeed().trips.reverse() });
  expect(contentsOf(out)).toEqual(before);
  expect(publishOn('2027-01-11', { ...soundFeed(), date: '2027-01-11' }).manifest).toEqual({
    ...first.manifest,
    confirmedOn: '2027-01-11',
  });
});

test('each change gets a newer version, and earlier files stay', () => {
  const before = contentsOf(out)['dataset-2027.1.9.1.json'];
  const manifests = ['2027-01-09', '2027-01-10', '2027-01-09'].map(
    (date, i) => publishOn(date, renumbered(i + 1)).manifest,
  );
  expect(manifests.map(manifest => manifest.version)).toEqual(['2027.1.9.2', '2027.1.10.1', '2027.1.10.2']);
  expect(manifests[2].map).toEqual(first.manifest.map);
  expect(contentsOf(out)['dataset-2027.1.9.1.json']).toBe(before);
});

test('the map has a version of its own', () => {
  const { manifest } = publishOn('2027-01-10', soundFeed(), { map: Buffer.from('redrawn') });
  expect(manifest).toMatchObject({ version: '2027.1.9.1', map: { version: '2027.1.10.1' } });
  expect(contentsOf(out)).toMatchObject({ 'map-2027.1.9.1.png': 'a map', 'map-2027.1.10.1.png': 'redrawn' });
});

function misprinted() {
  const gtfs = folderOf(soundFeed());
  const path = join(gtfs, 'stop_times.txt');
  writeFileSync(path, readFileSync(path, 'utf8').replace(/:30,(?=\D)/, ':3O,'));
  return gtfs;
}

test.each([
  ['stop_times.txt, line 2: departure_time', misprinted],
  ['is older than the published one', () => folderOf({ ...renumbered(1), date: '2027-01-03' })],
  ['calendar starts only on 2027-06-01', () => folderOf({ ...soundFeed(), date: '2027-06-01' })],
  ['calendar ended on 2020-12-31', () => folderOf({ ...soundFeed(), date: '2020-01-06', holidays: [] })],
  [
    'MRT records are dated after today',
    () =>
      folderOf({
        ...soundFeed(),
        origins: [{ mode: 'MRT', dayType: 'weekday', source: '', date: '2072-01-04', digest: '' }],
      }),
  ],
  ['and the app takes', () => folderOf(renumbered('9'.repeat(MAX_DATASET_BYTES)))],
  ['--accept-loss mrt-north-south', () => folderOf(halfTheMrt())],
  [
    'Estimated times are never published',
    () => folderOf(JSON.parse(JSON.stringify(soundFeed()).replaceAll('"exact":true', '"exact":false'))),
  ],
])('writes nothing, and says: %s', (message, gtfs) => {
  const before = contentsOf(out);
  expect(() => publishOn('2027-01-10', undefined, { gtfs: gtfs() })).toThrow(message);
  expect(contentsOf(out)).toEqual(before);
});

test('the report shows a time that was corrected in place, and no other change', () => {
  const feed = soundFeed();
  const [call] = feed.trips
    .find(trip => trip.lineId === 'lrt-bekasi' && trip.dayType === 'weekend')
    .stops.slice(-1);
  call.time = toServiceTime(fromServiceTime(call.time) + 1);
  writeStoredFeed(join(out, 'gtfs'), feed, feed.date);
  const { report } = publishOn('2027-01-10', undefined, { gtfs: join(out, 'gtfs') });
  expect(report).toMatch(/LRT Bekasi +\| \d+: unchanged +\| \d+: 1 changed /);
  expect(report.match(/: unchanged/g)).toHaveLength(15);
});

test('a loss in a feed that was edited in place must be accepted too', () => {
  const gtfs = join(out, 'gtfs');
  writeStoredFeed(gtfs, halfTheMrt(), '2027-01-10');
  writeFileSync(join(gtfs, 'notes.ods'), 'mine');
  expect(() => publishOn('2027-01-10', undefined, { gtfs })).toThrow('Riders would lose trains');
  expect(
    publishOn('2027-01-10', undefined, { gtfs, acceptedLosses: ['mrt-north-south'] }).manifest.version,
  ).toBe('2027.1.10.1');
  expect(contentsOf(gtfs)['notes.ods']).toBe('mine');
});

test('a write that fails half-way leaves the folder as it was', () => {
  mkdirSync(join(out, 'gtfs', 'blocked'));
  const before = contentsOf(out);
  expect(() => replaceFiles(join(out, 'gtfs'), { 'trips.txt': '', blocked: '' })).toThrow('EISDIR');
  expect(contentsOf(out)).toEqual(before);
});
