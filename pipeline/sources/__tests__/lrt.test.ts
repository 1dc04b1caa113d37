import { timingOf } from '../../feed';
import { openLrtCopy, readWay } from '../lrt';
import { codesOf, stationsOf } from '../stations';
import { json, outsideWith } from './support';

const WAY = {
  line: { id: 'lrt-cibubur', code: 'CB' },
  dayType: 'weekend',
  stationIds: ['lrt-kam', 'lrt-crc'],
  terminusId: 'lrt-har',
};
const withCiracas = text =>
  readWay(WAY, async name => ({ 'KAM_CB_HAR_WE.csv': '06:00\n23:58\n', 'CRC_CB_HAR_WE.csv': text })[name]);

test('row n of each file is one train', async () => {
  expect((await withCiracas('6:03\r\n\n00:01\n')).map(timingOf)).toEqual([
    'lrt-kam 06:00, lrt-crc 06:03, lrt-har 06:10',
    'lrt-kam 23:58, lrt-crc 24:01, lrt-har 24:08',
  ]);
});

test.each([
  ['00:01\n', 'CRC_CB_HAR_WE.csv has 1 trains, and the stations before it have 2.'],
  ['', 'CRC_CB_HAR_WE.csv: the file is empty.'],
  ['06:03\n-\n', 'CRC_CB_HAR_WE.csv: "-" is not a time'],
])('fails on %j', (text, message) => expect(withCiracas(text)).rejects.toThrow(message));

describe('the folder on GitHub', () => {
  const OURS = stationsOf('LRT').ids.flatMap(codesOf);
  const copyOf = codes =>
    outsideWith(({ pathname }) => {
      if (pathname === '/api/commits') {
        return json([{ sha: 'abc', commit: { committer: { date: '2026-12-01T20:00:00Z' } } }]);
      }
      if (pathname.startsWith('/api/contents')) {
        return json(['README.md', ...codes.map(code => `${code}_BK_DKA_WD.csv`)].map(name => ({ name })));
      }
    });

  test('is dated by its last commit and read at it, and only the API sees the token', async () => {
    const outside = { ...(await copyOf(OURS)), githubToken: 'token' };
    const offer = await openLrtCopy(outside);
    expect(offer.date).toBe('2026-12-02');
    await expect(offer.readTrips()).rejects.toThrow(/files\/abc\/.*DKA_BK_JTM_WD\.csv: HTTP 404/);
    expect(outside.requests.map(request => request.headers.authorization)).toEqual([
      'Bearer token',
      'Bearer token',
      undefined,
    ]);
  });

  test('shows a new station', async () => {
    const offer = await openLrtCopy(await copyOf([...OURS, 'BGR']));
    await expect(offer.readTrips()).rejects.toThrow('New LRT station: BGR');
  });
});
