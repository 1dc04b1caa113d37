import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, smallDataset } from '../../../dev/testing/smallNetwork';
import { boardFrom } from '../board';
import { toStamp } from '../clock';

const dataset = smallDataset([
  'red: a 05:00, b 05:10, c 05:20',
  'red: c 09:00, b 09:10',
  'red: c 10:00, b 10:10 > red: b 10:12, a 10:20',
  'weekday red: b 24:22, c 24:30',
]);
const board = time =>
  boardFrom(dataset, 'b', at(time)).map(
    row => `${toStamp(row.at).slice(8)} ${row.trainNo} ${row.destinationId}`,
  );

it('lists no train that ends here, and runs past midnight into tomorrow’s first trains', () => {
  expect(board('05:10')).toEqual(['12T05:10 1A c', '12T10:12 3B a', '13T00:22 4A c', '13T05:10 1A c']);
});

it('starts with last night’s trains in the small hours', () => {
  expect(board('2027-01-16T00:10')).toEqual([
    '16T00:22 4A c',
    '16T05:10 1A c',
    '16T10:12 3B a',
    '17T05:10 1A c',
  ]);
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it.each([
    ['krl-tpk', '2027-01-12T21:05', '2027-01-13T05:30', 'weekday'],
    ['krl-mri', '2027-01-16T00:10', '2027-01-16T00:22', 'weekday'],
  ])('%s at %s starts with %s, a %s train', (stationId, time, first, dayType) => {
    expect(boardFrom(recordedDataset(), stationId, at(time))[0]).toMatchObject({ at: at(first), dayType });
  });
});
