import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describeWithRecords } from '../../../dev/testing/recorded';
import { RECORDS } from '../../paths';

describeWithRecords('beside the reference planner', () => {
  it.each([
    ['check-planner.mjs', ['planner']],
    ['check-journeys.mjs', ['searches', 'lists', 'arrivals', 'fares']],
  ])('the command line passes a short run of %s', (tool, parts) => {
    const { stdout, status } = spawnSync('node', [join(RECORDS, '../tools', tool), '--count', '300'], {
      encoding: 'utf8',
    });
    expect(stdout.trim().split('\n')).toEqual(
      parts.map(part => expect.stringMatching(`^${part}: \\d+ passed, 0 failed$`)),
    );
    expect(status).toBe(0);
  });
});
