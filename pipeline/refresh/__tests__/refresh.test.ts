import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { recordedAnswers } from '../../../dev/rehearsal/recordings';
import { describeWithRecords } from '../../../dev/testing/recorded';
import { contentsOf, scratchFolder } from '../../../dev/testing/scratch';
import { folderOf, soundFeed } from '../../checks/__tests__/soundFeed';
import { network } from '../../network';
import { RECORDED_FEED } from '../../paths';
import { outsideWith } from '../../sources/__tests__/support';
import { tripsIn } from '../parts';
import { refresh } from '../refresh';
import { startFrom, startFromAny, startFromHost } from '../start';

const allDown = () => outsideWith(() => ({ status: 503 }));

test('with every source down, the last feed is kept and the report says so', async () => {
  const [start, folder] = [
    startFrom(folderOf({ ...soundFeed(), holidays: network.holidays })),
    scratchFolder(),
  ];
  const report = await refresh(await allDown(), start, folder);
  expect(startFrom(folder).last).toEqual(start.last);
  expect(report.match(/\w+(?= keeps its records from the last feed)/g)).toEqual(['KRL', 'MRT', 'LRT']);
  expect(report).toMatch(/LRT weekend +\| GTFS feed +\| 2027-01-04/);
  expect(report).toMatch(/KRL Bogor +\| \d+: unchanged/);
});

test('the report names a holiday or a walk of the last feed that data/ overrules', async () => {
  const last = {
    ...soundFeed(),
    holidays: ['2027-03-09'],
    links: [{ fromId: 'krl-cw', toId: 'lrt-ckk', minutes: 1 }],
  };
  const folder = scratchFolder();
  const report = await refresh(await allDown(), startFrom(folderOf(last)), folder);
  expect(report).toContain('decide: 2027-03-09, 1 min from krl-cw to lrt-ckk.');
  expect(startFrom(folder).last.links).toEqual(network.links);
});

test('writes nothing with no feed to keep, or one that fails a check', async () => {
  const folder = join(scratchFolder(), 'gtfs');
  await expect(refresh(await allDown(), startFromAny(folder), folder)).rejects.toThrow(
    'There are no KRL records',
  );
  const slow = soundFeed();
  slow.trips[0].stops.at(-1).time = '20:00';
  await expect(refresh(await allDown(), startFrom(folderOf(slow)), folder)).rejects.toThrow(
    'Implausible runs: 1',
  );
  expect(existsSync(folder)).toBe(false);
});

test('starts from the dataset host’s feed, or from the local one if the host has none', async () => {
  const hosted = contentsOf(folderOf({ ...soundFeed(), date: '2027-01-07' }));
  const outside = await outsideWith(({ pathname }) =>
    pathname.startsWith('/data/gtfs/') ? { body: hosted[pathname.split('/').at(-1)] } : undefined,
  );
  const local = folderOf(soundFeed());
  expect((await startFromHost(outside, `${outside.origin}/data/`, local)).last.date).toBe('2027-01-07');
  const { last, notes } = await startFromHost(outside, `${outside.origin}/empty`, local);
  expect(last.date).toBe('2027-01-04');
  expect(notes[0]).toMatch(/last published feed could not be read.*HTTP 404/);
});

describeWithRecords('the operator’s October boards', () => {
  test('are held as another edition, and make a valid feed once both days are in', async () => {
    const folder = scratchFolder();
    const krlIn = ({ last }) =>
      ['weekday', 'weekend'].map(dayType => tripsIn({ mode: 'KRL', dayType }, last.trips).length);

    const sunday = await outsideWith(recordedAnswers('2026-10-11-sunday'), '2027-01-10T06:00');
    expect(await refresh(sunday, startFrom(RECORDED_FEED), folder)).toContain(
      'held until both day types are in',
    );
    const afterSunday = startFrom(folder);
    expect(krlIn(afterSunday)).toEqual([1172, 1144]);

    const monday = await outsideWith(recordedAnswers('2026-10-12-monday'), '2027-01-11T06:00');
    const report = await refresh(monday, afterSunday, folder);
    expect(report).toMatch(
      /KRL weekday +\| KRL operator +\| 2027-01-11.*\n.*KRL weekend +\| KRL operator +\| 2027-01-10/,
    );
    // All the numbers on the boards, less the regional trains and the empty ones.
    expect(krlIn(startFrom(folder))).toEqual([1162 - 21 - 12, 1133 - 21 - 11]);
  }, 180_000);
});

describeWithRecords('an LRT copy that is cut short', () => {
  test('stops the run, and writes nothing', async () => {
    const recorded = recordedAnswers();
    const outside = await outsideWith(url =>
      /_CB_.*csv$/.test(url.pathname)
        ? { body: recorded(url).body.split('\n', 60).join('\n') }
        : recorded(url),
    );
    const start = startFrom(RECORDED_FEED);
    start.last.origins.forEach(origin => origin.mode === 'LRT' && (origin.date = '2026-11-01'));
    const folder = scratchFolder();
    await expect(refresh(outside, start, folder)).rejects.toThrow(
      'lrt-cibubur has 120 of its 228 weekday trains',
    );
    expect(contentsOf(folder)).toEqual({});
  });
});
