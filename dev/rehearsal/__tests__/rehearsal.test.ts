import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { readFeed } from '../../../pipeline/gtfs/readFeed';
import { writeTime } from '../../../pipeline/gtfs/times';
import { RECORDED_FEED } from '../../../pipeline/paths';
import { describeWithRecords } from '../../testing/recorded';
import { scratchFolder } from '../../testing/scratch';

describeWithRecords('npm run data:rehearse', () => {
  let report, rehearsed, recorded;
  beforeAll(() => {
    const out = scratchFolder();
    report = execFileSync('npm', ['run', '-s', 'data:rehearse', '--', '--out', out], {
      encoding: 'utf8',
      stdio: 'pipe',
    });
    [rehearsed, recorded] = [join(out, 'gtfs'), RECORDED_FEED].map(readFeed);
  }, 180_000);

  const callsOf = (feed, end) =>
    feed.trips.flatMap(({ lineId, dayType, trainNo, continuesAs, stops }) =>
      stops
        .slice(0, end)
        .map(call =>
          [
            lineId,
            dayType,
            trainNo,
            continuesAs,
            stops[0].time,
            stops.at(-1).stationId,
            call.stationId,
            writeTime(call),
          ].join(),
        ),
    );
  function missingFrom(calls, wanted) {
    const present = new Set(calls);
    return wanted.filter(call => !present.has(call));
  }

  test('reads the open copy after the operator’s 403, and publishes', () => {
    expect(report).toMatch(/KRL operator could not be used.*HTTP 403/);
    expect(report).toMatch(/KRL weekday +\| KRL open copy +\| 2026-12-28/);
    expect(report).toMatch(/Dataset [\d.]+\.1 is new/);
  });

  test('gives every recorded departure to the second, on the same train, and no other', () => {
    const [ours, theirs] = [callsOf(rehearsed, -1), callsOf(recorded, -1)];
    expect(missingFrom(ours, theirs)).toEqual([]);
    expect(ours).toHaveLength(theirs.length);
  });

  test('has at least 99.5% of the recorded calls and under 0.5% others, estimated arrivals included', () => {
    const [ours, theirs] = [callsOf(rehearsed), callsOf(recorded)];
    expect(missingFrom(ours, theirs).length / theirs.length).toBeLessThanOrEqual(0.005);
    expect(missingFrom(theirs, ours).length / ours.length).toBeLessThan(0.005);
  });
});
