import { at } from '../../../../dev/testing/smallNetwork';
import { createWording } from '../../../i18n/wording';
import { bundledDataset } from '../../../store/useDataset';
import { boardFrom } from '../../../transit/board';
import { dayOf, serviceDayOf } from '../../../transit/clock';
import { countdownText, dayText, rowText } from '../boardText';

const dataset = { ...bundledDataset, estimated: false };
const wording = createWording('en', dataset);
const train = (direction, destinationId, more) => ({
  lineId: 'krl-cikarang',
  trainNo: '5047',
  direction,
  destinationId,
  ...more,
});

it.each([
  [train('krl-thb', 'krl-ak'), 'Towards Tanah Abang', 'Train 5047 to Angke', 'Angke'],
  [train('krl-bks', 'krl-bks'), 'Towards Bekasi', 'Train 5047', 'Bekasi'],
  [
    train('krl-mri', 'krl-ckr', { viaId: 'krl-mri' }),
    'Towards Manggarai',
    'Train 5047 to Cikarang',
    'Cikarang via Manggarai',
  ],
])(
  'leads with the direction, or with the sign once a direction is chosen (%#)',
  (row, title, detail, sign) => {
    expect(rowText(wording, row, false)).toMatchObject({ title, detail });
    expect(rowText(wording, row, true)).toEqual({
      title: sign,
      detail: 'Train 5047',
      spoken: `KRL Cikarang Loop Line · ${title} · ${detail}`,
    });
  },
);

it('tells where every train of a day ends and what it skips, whatever the filter', () => {
  const unclear = dataset.stations
    .flatMap(({ id }) => boardFrom(dataset, id, at('09:00')))
    .filter(row =>
      [true, false].some(isChosen => {
        const { title, detail } = rowText(wording, row, isChosen);
        const shown = `${title} ${detail}`;
        return !shown.includes(wording.name(row.destinationId)) || shown.includes('no stop') !== row.skipsVia;
      }),
    );
  expect(unclear).toEqual([]);
});

it('counts half an hour each way from the clock', () => {
  const times = ['07:29', '07:58', '08:00', '08:04', '08:30', '08:31', '2027-01-13T08:04'];
  expect(times.map(time => countdownText(wording, at(time), at('08:00')))).toEqual([
    undefined,
    '2 min ago',
    'now',
    'in 4 min',
    'in 30 min',
    undefined,
    undefined,
  ]);
});

it.each([
  ['2027-01-12T08:00', 'Today · weekday timetable', undefined],
  ['2027-01-13T04:00', 'Tomorrow · weekday timetable', undefined],
  ['2027-01-16T00:22', 'Night of Fri 15 Jan · weekday timetable', undefined],
  ['2027-01-16T08:00', 'Sat 16 Jan · weekend timetable', undefined],
  ['2027-08-17T08:00', 'Tue 17 Aug', expect.stringContaining('national holiday')],
  ['2027-02-05T08:00', 'Fri 5 Feb', expect.stringContaining('collective leave')],
])('heads the trains from %s with their day and timetable', (time, caption, note) => {
  const row = { at: at(time), serviceDay: serviceDayOf(at(time)) };
  const kind = dataset.calendar.kindOf(row.serviceDay);
  expect(dayText(wording, kind, row, dayOf(at('08:00')))).toEqual({ caption, note });
});
