import { network } from '../../../pipeline/network';
import { dayTypeOf, openCalendar } from '../calendar';
import { dayOfDate } from '../clock';
import { MODES } from '../model';

it.each([
  ['2027-01-15', 'weekday', 'weekday weekday weekday'],
  ['2027-01-16', 'weekend', 'weekend weekend weekend'],
  ['2027-01-17', 'weekend', 'weekend weekend weekend'],
  ['2027-01-18', 'weekday', 'weekday weekday weekday'],
  ['2027-02-05', 'collectiveLeave', 'weekday weekend weekend'],
  ['2027-02-06', 'weekend', 'weekend weekend weekend'],
  ['2027-03-08', 'holiday', 'weekend weekend weekend'],
  ['2028-08-17', 'holiday', 'weekend weekend weekend'],
])('takes %s for a %s, on which KRL, MRT and LRT run: %s', (date, kind, dayTypes) => {
  const found = openCalendar(network).kindOf(dayOfDate(date));
  expect([found, MODES.map(mode => dayTypeOf(found, mode)).join(' ')]).toEqual([kind, dayTypes]);
});

it('does not take a year for listed by its fixed holidays alone', () => {
  const { lastListedDay } = openCalendar({ ...network, holidays: ['2028-01-01', '2027-03-08'] });
  expect(lastListedDay).toBe(dayOfDate('2027-12-31'));
});
