import { at } from '../../../dev/testing/smallNetwork';
import { dayOf, fromStamp, minuteAt, serviceDayOf, toStamp } from '../clock';

it('reads 08:00:59 in Bali as 07:00 in Jakarta', () => {
  expect(toStamp(minuteAt(Date.parse('2027-01-12T08:00:59+08:00')))).toBe('2027-01-12T07:00');
});

it('starts a service day at 03:00', () => {
  expect(['02:59', '03:00'].map(time => serviceDayOf(at(time)) - dayOf(at(time)))).toEqual([-1, 0]);
});

it.each(['2027-02-30T07:00', '2027-01-12T24:00', '2027-01-12', 'noon', ''])('refuses "%s"', stamp => {
  expect(fromStamp(stamp)).toBeUndefined();
});
