import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildLocalDataset } from '../../../pipeline/dataset/localDataset';
import { MINUTES_A_SOURCE } from '../../../pipeline/sources/source';
import { contentsOf, scratchFolder } from '../../testing/scratch';
import { asOnSunday, delayed, only, without } from './trains';
import { dateOn, FRIDAY, listed, MONDAY, refusing, SATURDAY, SUNDAY, TUESDAY, World } from './world';

const operatorRefuses = { instead: refusing('/krl') };
const EARLY_TRAIN = { lineId: 'krl-tangerang', start: '06:00' };

let published, world, usual;
beforeAll(async () => {
  published = scratchFolder();
  usual = await new World(published).start();
});
beforeEach(() => {
  world = new World(scratchFolder());
  cpSync(published, world.host, { recursive: true });
  // A copy that is behind is not read, which saves each run 97 requests.
  world.write('LRT', -1);
});

function expectRun({ riders, alarms }, ...expected) {
  expect(riders).toEqual(listed(world.truth));
  expect(alarms).toEqual(expected.map(alarm => expect.stringMatching(alarm)));
}

function edit(name, text, replacement) {
  const path = join(world.host, 'gtfs', name);
  writeFileSync(path, readFileSync(path, 'utf8').replaceAll(text, replacement));
}
const correctATime = () => edit('stop_times.txt', '06:00:00,06:00:00,mrt-lbb', '05:59:00,05:59:00,mrt-lbb');

describe('a first run', () => {
  test('publishes the real trains', () => {
    expectRun(usual);
    expect(usual.manifest).toMatchObject({ version: '2027.1.10.1', confirmedOn: '2027-01-10' });
  });

  test.each([
    ['There are no MRT records', refusing('/mrt')],
    ['none leaves between 06:20 and 17:30', refusing('/krl')],
  ])('publishes nothing, and says: %s', async (message, instead) => {
    world = new World(scratchFolder());
    await expect(world.run(0, { instead })).rejects.toThrow(message);
    expect(contentsOf(world.host)).toEqual({});
  });
});

describe('riders keep their trains when', () => {
  test.each([
    [
      'mrt-blm',
      '12:00',
      /by hand.*mrt-blm towards mrt-ssm has 2 departures for 4, and the last is at 06:30/s,
    ],
    ['mrt-lbb', '21:00', /by hand.*mrt-lbb towards mrt-ftm has 3 departures for 4/s],
  ])('the northbound list of %s ends at %s', async (stationId, time, alarm) => {
    world.write('MRT', MONDAY, without({ stationId, terminusId: 'mrt-bhi', dayType: 'weekday' }, time));
    expectRun(await world.run(MONDAY, operatorRefuses), alarm);
  });

  test.each([
    ['Tangerang’s board is halved', without({ stationId: 'krl-tng' }, '12:00'), /krl-tng towards krl-thi/],
    ['every board ends at 21:00', without({}, '21:00'), /the last is at 17:30, not 22:00/],
    ['Manggarai’s board ends at 14:00', without({ stationId: 'krl-mri' }, '14:00'), /krl-mri towards/],
  ])('%s on a Friday and a Saturday', async (_, boards, alarm) => {
    expectRun(await world.run(FRIDAY, { boards }), alarm);
    expectRun(await world.run(SATURDAY, { boards }), /until they are accepted by hand/);
  });

  test('Manggarai’s board ends at 14:00 in the open copy', async () => {
    world.write('KRL', MONDAY, without({ stationId: 'krl-mri' }, '14:00'));
    const run = await world.run(MONDAY, operatorRefuses);
    expectRun(run, /open copy’s weekday.*krl-mri/s, /open copy’s weekend.*krl-mri/s);
  });

  test('one Sunday has engineering works', async () => {
    expectRun(await world.run(SUNDAY, { boards: without({ lineId: 'krl-bogor', start: '06:20' }) }), /bogor/);
    expectRun(await world.run(SUNDAY + MONDAY));
    expect((await world.run(SUNDAY + SATURDAY)).report).not.toContain('held');
  });

  test('one Sunday’s trains all run later', async () => {
    expectRun(await world.run(SUNDAY, { boards: delayed({}, 5) }));
    expectRun(await world.run(SUNDAY, { boards: delayed({}, 5) }));
  });

  test('an unlisted holiday shows Sunday’s boards for two days', async () => {
    await world.run(MONDAY, { boards: asOnSunday });
    expectRun(await world.run(TUESDAY, { boards: asOnSunday }), /seen on 6 days \(so far 2\)/);
  });

  test('the MRT goes back to an older timetable', async () => {
    world.write('MRT', -30, delayed({}, 3));
    expectRun(await world.run(MONDAY, operatorRefuses));
  });

  test('the host’s feed has been edited to start in June', async () => {
    correctATime();
    edit('calendar.txt', '20270110', '20270601');
    expectRun(await world.run(MONDAY, operatorRefuses));
  });

  test('an open copy is dated in June', async () => {
    world.write('KRL', 150, delayed({}, 3));
    expectRun(await world.run(MONDAY, operatorRefuses), /2027-06-09, is in the future/);
  });
});

describe('a real change', () => {
  test('that starts on a Monday goes in on Tuesday', async () => {
    world.change(delayed({ mode: 'KRL', dayType: 'weekday' }, 4));
    expect((await world.run(MONDAY)).riders).toEqual(usual.riders);
    expectRun(await world.run(TUESDAY));
  });

  test('that starts on a Sunday is in by Tuesday, for both day types', async () => {
    world.change(delayed({ mode: 'KRL' }, 4));
    await world.run(SUNDAY);
    await world.run(SUNDAY + MONDAY);
    expectRun(await world.run(SUNDAY + TUESDAY));
  });

  test('that starts on a Friday does not carry in one line’s works on Saturday', async () => {
    world.change(delayed({ mode: 'KRL' }, 4));
    await world.run(FRIDAY);
    const { riders } = await world.run(SATURDAY, { boards: delayed({ lineId: 'krl-tangerang' }, 5) });
    expect(riders).toEqual(usual.riders);
  });

  test('that loses a train goes in on the sixth day that the operator shows it', async () => {
    world.change(without({ mode: 'MRT', start: '06:00' }));
    world.write('MRT', MONDAY);
    for (let day = MONDAY; day <= FRIDAY; day++) {
      expect((await world.run(day, operatorRefuses)).riders).toEqual(usual.riders);
    }
    expectRun(await world.run(SATURDAY, operatorRefuses));
  });

  test('is not confirmed by reading one copy again, but goes in when it is accepted', async () => {
    world.change(without(EARLY_TRAIN));
    world.write('KRL', MONDAY);
    await world.run(MONDAY, operatorRefuses);
    const { alarms } = await world.run(TUESDAY, operatorRefuses);
    expect(alarms).toEqual([expect.stringMatching(/so far 1.*--accept-loss krl-tangerang:weekday\n/)]);
    expectRun(await world.run(TUESDAY, { ...operatorRefuses, acceptedLosses: ['krl-tangerang:weekday'] }));
  });

  test('that is accepted lets in no other loss in its place', async () => {
    await world.run(MONDAY, { boards: without(EARLY_TRAIN) });
    const boards = without({ stationId: 'krl-tng' }, '12:00');
    expectRun(await world.run(MONDAY, { boards, acceptedLosses: ['krl-tangerang'] }), /krl-tng/);
  });

  test('replaces a correction, which has lasted until then', async () => {
    correctATime();
    expect((await world.run(MONDAY, operatorRefuses)).riders.join()).toContain('mrt-lbb 05:59');
    world.change(delayed({ mode: 'MRT' }, 2));
    world.write('MRT', TUESDAY);
    const run = await world.run(TUESDAY, operatorRefuses);
    expectRun(run);
    expect(run.report).toMatch(/weekday trains of 2027-01-12 go in, and replace a correction/);
  });
});

describe('the MRT’s change goes in despite', () => {
  beforeEach(() => {
    world.change(delayed({ mode: 'MRT' }, 3));
    world.write('MRT', MONDAY);
  });

  test.each([
    ['an empty board', without({ stationId: 'krl-teb' })],
    ['a suspended line', without({ lineId: 'krl-tanjung-priok' })],
  ])('%s', async (_, boards) => expectRun(await world.run(MONDAY, { boards }), /no train is left/));

  test('a KRL station that is new', async () => {
    world.krlCodes.push('NEW');
    expectRun(await world.run(MONDAY), /New KRL station: A NAME \(NEW\).*docs\/pipeline\.md/);
  });

  test('an implausible KRL train', async () => {
    const [row] = only({ stationId: 'krl-boo' })(world.truth);
    world.write('KRL', MONDAY, rows => [...rows, { ...row, trainNo: '1', time: '09:00', arrival: '09:05' }]);
    expectRun(await world.run(MONDAY, operatorRefuses), /fail a check. Implausible runs: 1/);
  });

  test('a row dated 2072, and so does the next one', async () => {
    world.written.MRT.dates = { 'mrt-blm': '2072-01-11' };
    expectRun(await world.run(MONDAY, operatorRefuses));
    world.change(delayed({ mode: 'MRT' }, 3));
    world.write('MRT', TUESDAY);
    expectRun(await world.run(TUESDAY, operatorRefuses));
    expect(JSON.stringify(contentsOf(world.host))).not.toMatch(/2072-?01/);
  });

  test('a host whose feed and version are dated 2072', async () => {
    const [ahead, day] = [new World(world.host), 45 * 366];
    ahead.write('MRT', day, delayed({}, 1));
    expect((await ahead.run(day, operatorRefuses)).manifest.version).toMatch(/^2072/);
    const run = await world.run(MONDAY, operatorRefuses);
    expectRun(run);
    expect(run.manifest).toMatchObject({ version: '2027.1.11.1', confirmedOn: dateOn(0) });
  });

  test('a 429 with Retry-After: 60 on each board', async () => {
    const timeIsUp = new AbortController();
    const timeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeIsUp.signal);
    const slowDown = refusing('/krl/schedules', 429, { 'retry-after': '60' });
    const instead = url => slowDown(url) && setTimeout(() => timeIsUp.abort(), 50) && slowDown(url);
    const run = await world.run(MONDAY, { instead });
    expectRun(run);
    expect(run.report).toMatch(/KRL operator could not be used.*has used up its 8 minutes/);

    expect(timeout.mock.calls).toEqual(Array(4).fill([MINUTES_A_SOURCE * 60_000]));
    const [, minutes] = /timeout-minutes: (\d+)/.exec(readFileSync('.github/workflows/data.yml', 'utf8'));
    expect(4 * MINUTES_A_SOURCE).toBeLessThan(minutes - 10);
  });
});

test('a suspended line that is accepted leaves its stations without trains, until it is back', async () => {
  const lineId = 'krl-tanjung-priok';
  world.write('KRL', MONDAY, without({ lineId }));
  const { riders } = await world.run(MONDAY, { ...operatorRefuses, acceptedLosses: [lineId] });
  expect(riders).toEqual(listed(without({ lineId })(world.truth)));
  expect(buildLocalDataset(join(world.host, 'gtfs')).source).toMatch(
    /No weekday train stops at [^.]*krl-tpk/,
  );
  world.write('KRL', TUESDAY);
  expectRun(await world.run(TUESDAY, operatorRefuses));
});

test('one 5xx among the LRT’s files costs only a retry', async () => {
  world.change(delayed({ mode: 'LRT' }, 3));
  world.write('LRT', MONDAY);
  let files = 0;
  const instead = url => url.pathname.endsWith('.csv') && ++files === 50 && { status: 502 };
  expectRun(await world.run(MONDAY, { instead }));
  expect(files).toBe(97);
});

describe('old times do not pass for new', () => {
  test('when every source fails', async () => {
    const run = await world.run(MONDAY, { instead: refusing('/', 503) });
    expectRun(run, /KRL open copy.*HTTP 503/, /MRT operator.*HTTP 503/, /LRT open copy.*HTTP 503/);
    expect(run.manifest).toEqual(usual.manifest);
  });

  test('when the KRL’s records are eight months old, on the host or in a local build', async () => {
    world.change(delayed({ mode: 'MRT' }, 3));
    world.write('MRT', 240);
    const run = await world.run(240, { ...operatorRefuses, confirmed: ['LRT'] });
    expectRun(run, /KRL’s times were last confirmed on 2027-01-10/);
    expect(run.manifest).toMatchObject({ version: '2027.9.7.1', confirmedOn: '2027-01-10' });
    expect(buildLocalDataset(join(world.host, 'gtfs')).file.version).toBe('2027.1.10.0');
  });

  test('and a confirmation changes the manifest’s date alone', async () => {
    world.write('KRL', 50);
    const run = await world.run(52, { ...operatorRefuses, confirmed: ['LRT'] });
    expectRun(run);
    expect(run.manifest).toEqual({ ...usual.manifest, confirmedOn: dateOn(50) });
  });
});
