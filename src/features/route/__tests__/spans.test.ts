import { query } from '../../../../dev/testing/smallNetwork';
import { network } from '../../../transit/__tests__/support';
import { itineraryOf } from '../../../transit/itinerary';
import { plan } from '../../../transit/planner';
import { spansOf } from '../spans';

it.each([
  ['07:14', 'ride 10, tight 4, ride 76'],
  ['07:20', 'ride 10, walk 10, ride 70'],
  ['08:13', 'ride 10, walk 3, wait 60, ride 17'],
])('draws a change onto the %s as: %s', (time, expected) => {
  const dataset = network(['red: a 07:00, b 07:10', `blue: b ${time}, c 08:30`]);
  const asked = query('a', 'c', '07:00');
  const spans = spansOf(itineraryOf(dataset, asked, plan(dataset, asked)[0]));
  expect(spans.map(({ kind, minutes }) => `${kind} ${minutes}`).join(', ')).toBe(expected);
});
