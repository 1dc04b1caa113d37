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

test('the report names a holiday or a walk of the last feed that data/ overrules', async () => {
  const last = {
    ...soundFeed(),
    holidays: ['2027-03-09'],
    links: [{ fromId: 'krl-cw', toId: 'lrt-ckk', minutes: 1 }],
  };
  const folder = scratchFolder();
  const { report } = await refresh(await allDown(), startFrom(folderOf(last)), folder);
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
  test('are held for the trains that they lack, and make a valid feed once accepted', async () => {
    const folder = scratchFolder();
    const krlIn = ({ last }) =>
      ['weekday', 'weekend'].map(dayType => tripsIn({ mode: 'KRL', dayType }, last.trips).length);

    const sunday = await outsideWith(recordedAnswers('2026-10-11-sunday'), '2027-01-10T06:00');
    const { alarms } = await refresh(sunday, startFrom(RECORDED_FEED), folder);
    expect(alarms).toEqual([expect.stringContaining('--accept-loss krl-bogor:weekend')]);
    const afterSunday = startFrom(folder);
    expect(krlIn(afterSunday)).toEqual([1172, 1144]);

    const monday = await outsideWith(recordedAnswers('2026-10-12-monday'), '2027-01-11T06:00');
    const acceptedLosses = network.lines.map(line => line.id);
    expect((await refresh(monday, afterSunday, folder, { acceptedLosses })).report).toMatch(
      /KRL weekday +\| KRL operator +\| 2027-01-11.*\n.*KRL weekend +\| KRL operator +\| 2027-01-10/,
    );
    // All the numbers on the boards, less the regional trains and the empty ones.
    expect(krlIn(startFrom(folder))).toEqual([1162 - 21 - 12, 1133 - 21 - 11]);
  });
});
