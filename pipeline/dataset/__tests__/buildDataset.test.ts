import { smallDataset, smallWorld } from '../../../dev/testing/smallNetwork';
import { network as ours } from '../../network';
import { buildDataset } from '../buildDataset';
import { buildLocalDataset } from '../localDataset';

const SHUTTLE = ['red: a 07:00, b 07:05, c 07:10', 'red: c 08:00, b 08:05, a 08:10'];

it('describes 115 stations and 8 lines', () => {
  expect([ours.stations.length, ours.lines.length]).toEqual([115, 8]);
});

it('gives the same bytes whatever the order of the trips', () => {
  const { network, feed } = smallWorld([
    ...SHUTTLE,
    'red: a 07:00, b 07:06, c 07:10',
    'blue: b 09:00, d 09:05 > blue: d 09:06, b 09:10',
  ]);
  const bytes = trips => JSON.stringify(buildDataset(network, { ...feed, trips }, '2027.1.1.0'));
  expect(bytes(feed.trips.toReversed())).toBe(bytes(feed.trips));
});

it('tries changes only where one can matter', () => {
  const { file } = smallDataset([
    ...SHUTTLE,
    'blue: a 07:30, b 07:35, d 07:40',
    'blue: d 06:00, b 06:05, a 06:10',
  ]);
  expect(file.hubs.map(hub => file.stations[hub].id)).toEqual(['b']);
});

it.each([
  ['a time that falls', 'red: a 09:00, b 08:59, c 09:10', 'Times must rise'],
  ['a train that takes no time', 'red: a 09:00, b 09:00', 'Times must rise'],
  [
    'a through train that leaves before it arrives',
    'red: a 09:00, b 09:05 > red: b 09:04, c 09:10',
    'Times must rise',
  ],
  ['a through train that jumps', 'red: a 09:00, b 09:05 > red: c 09:06, b 09:10', 'cannot go on as'],
  ['a station with no way back', 'red: c 09:00, d 09:05', 'D (d) is cut off'],
  ['a train that runs into the next service day', 'red: a 26:50, b 27:00', 'outside its service day'],
])('refuses %s', (_, train, message) => {
  expect(() => smallDataset([...SHUTTLE, train])).toThrow(message);
});

it('does not fall back to estimates from a feed that it cannot read', () => {
  expect(() => buildLocalDataset(__dirname)).toThrow(/\.txt/);
});
