import { parseArgs } from 'node:util';
import { contentsOf, scratchFolder } from '../../../dev/testing/scratch';
import { folderOf, soundFeed } from '../../checks/__tests__/soundFeed';
import { outsideWith } from '../../sources/__tests__/support';

test('with every source failing, the command writes the last feed and exits with 2', async () => {
  const [outside, folder] = [await outsideWith(() => ({ status: 403 })), scratchFolder()];
  const run = jest.fn();
  jest.doMock('../run', () => ({ run }));
  jest.doMock('../../paths', () => ({ REFRESHED_FEED: folder }));
  jest.doMock('../../sources', () => ({ ...jest.requireActual('../../sources'), outsideAt: () => outside }));
  const args = ['--from', folderOf(soundFeed()), '--accept-loss=', '--confirm=lrt'];
  jest.doMock('node:util', () => ({ parseArgs: config => parseArgs({ ...config, args }) }));
  const log = jest.spyOn(console, 'log').mockImplementation();
  require('../refresh');

  await run.mock.calls[0][0]();
  const { exitCode } = process;
  process.exitCode = undefined;
  expect(exitCode).toBe(2);
  expect(log.mock.calls[0][0]).toMatch(
    /Needs attention.*LRT weekend +\| GTFS feed +\| 2027-01-04 +\| 2027-01-12/s,
  );
  expect(contentsOf(folder)['trips.txt']).toContain('krl-bogor');
});
