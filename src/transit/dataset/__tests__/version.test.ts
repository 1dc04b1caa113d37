import { ESTIMATED_VERSION, isNewer } from '../version';

it.each([
  ['2027.1.10.1', '2027.1.9.2'],
  ['2027.1.9.10', '2027.1.9.2'],
  ['2027.1.1.0', '2026.12.28.9'],
  ['2020.1.1.1', ESTIMATED_VERSION],
])('takes %s as newer than %s', (newer, older) => {
  expect([isNewer(newer, older), isNewer(older, newer), isNewer(newer, newer)]).toEqual([true, false, false]);
});
