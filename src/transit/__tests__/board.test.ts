import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, smallDataset } from '../../../dev/testing/smallNetwork';
import { boardEnd, boardFrom, filterBoard } from '../board';
import { dayOf, toStamp } from '../clock';
import { trainsFrom } from '../trains';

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

it('ends all lines together, however late each opens', () => {
  const twoLines = smallDataset([
    'red: a 04:00, b 04:10',
    'blue: a 06:00, c 06:10',
    'red: a 08:30, b 08:40',
    'blue: a 09:00, c 09:10',
    'red: a 09:01, b 09:11',
    'red: b 10:00, a 10:10',
    'blue: c 10:00, a 10:10',
  ]);
  expect(boardFrom(twoLines, 'a', at('23:30')).map(row => row.time)).toEqual([
    '04:00',
    '06:00',
    '08:30',
    '09:00',
  ]);
});

describe('a filter', () => {
  const RED = ['red: a 09:50, b 10:00, c 10:10', 'red: c 09:55, b 10:05, a 10:15'];
  const BLUE = ['blue: b 10:10, d 10:20', 'blue: d 10:30, b 10:40'];
  function filtered(asked, trains = [...RED, ...BLUE]) {
    const junction = smallDataset(trains);
    const { rows, filter, directions } = filterBoard(junction, boardFrom(junction, 'b', at('10:00')), asked);
    return { times: rows.map(row => row.time).join(' '), filter, directions };
  }

  it.each([
    [{}, '10:00 10:05 10:10', ['d', 'a', 'c']],
    [{ lineId: 'red' }, '10:00 10:05', ['a', 'c']],
    [{ direction: 'd' }, '10:10', ['d', 'a', 'c']],
    [{ lineId: 'red', direction: 'a' }, '10:05', ['a', 'c']],
  ])('%j leaves %s, and offers the directions of its line', (filter, times, directions) => {
    expect(filtered(filter)).toEqual({ times, filter, directions });
  });

  it('does not outlive its line', () => {
    expect(filtered({ lineId: 'blue', direction: 'd' }, RED)).toEqual({
      times: '10:00 10:05',
      filter: {},
      directions: ['a', 'c'],
    });
  });

  it('keeps its line where its direction has no train, as at a terminus', () => {
    expect(filtered({ lineId: 'blue', direction: 'b' })).toEqual({
      times: '10:10',
      filter: { lineId: 'blue' },
      directions: ['d'],
    });
  });

  it('offers no direction where all trains go one way', () => {
    expect(filtered({ lineId: 'blue', direction: 'd' }, BLUE)).toEqual({
      times: '10:10',
      filter: {},
      directions: [],
    });
  });
});

describeWithRecords('on the feed of 2026-12-28', () => {
  it('Duri at 23:30 has both its lines to the end', () => {
    const lastRows = boardFrom(recordedDataset(), 'krl-du', at('23:30')).slice(-5);
    expect(new Set(lastRows.map(row => row.lineId))).toEqual(new Set(['krl-cikarang', 'krl-tangerang']));
  });

  it('no station’s board leaves out a train before its end', () => {
    const from = at('23:30');
    for (const { id } of recordedDataset().stations) {
      const times = [0, 1]
        .flatMap(days => trainsFrom(recordedDataset(), id, dayOf(from) + days))
        .map(train => train.at);
      expect(boardFrom(recordedDataset(), id, from).map(row => row.at)).toEqual(
        times.filter(time => time >= from && time <= boardEnd(from)),
      );
    }
  });

  it.each([
    ['krl-tpk', '2027-01-12T21:05', '2027-01-13T05:30', 'weekday'],
    ['krl-mri', '2027-01-16T00:10', '2027-01-16T00:22', 'weekday'],
  ])('%s at %s starts with %s, a %s train', (stationId, time, first, dayType) => {
    expect(boardFrom(recordedDataset(), stationId, at(time))[0]).toMatchObject({ at: at(first), dayType });
  });
});
