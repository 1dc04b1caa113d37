import { NetworkChange } from '../../sources/source';
import {
  boards,
  copy,
  failing,
  FRIDAY,
  january,
  lrt,
  MONDAY,
  movedIn,
  mrt,
  runOn,
  runs,
  SUNDAY,
  USUAL,
} from './days';

test('the open copy is read when the operator refuses', async () => {
  const { feed, notes } = await runs();
  expect(feed.trips).toHaveLength(600);
  expect(feed.date).toBe('2027-01-03');
  expect(feed.origins[0]).toMatchObject({ source: 'KRL open copy', date: '2027-01-02' });
  expect(notes).toEqual(['The KRL operator could not be used. HTTP 403.']);
});

test('the open copy is not read when the operator answers', async () => {
  const krlCopy = copy(FRIDAY);
  await runs({ krlBoards: boards(FRIDAY), krlCopy });
  expect(krlCopy.open).not.toHaveBeenCalled();
});

test('a first run takes the other day type from the open copy', async () => {
  expect(
    movedIn(
      await runOn(undefined, {
        krlBoards: boards(FRIDAY, { moved: 3 }),
        krlCopy: copy(january(2), { moved: 1 }),
      }),
    ),
  ).toEqual([3, 1]);
});

test.each([
  ['fails', failing(mrt(MONDAY)), 'The MRT operator could not be used. HTTP 403.'],
  [
    'is older',
    mrt(january(7), { moved: 9 }),
    'The MRT operator (2027-01-07) is older than the last feed’s records (2027-01-08).',
  ],
])('one that %s keeps its records, while the others move on', async (_, today, note) => {
  const result = await runs(
    { mrt: mrt(FRIDAY, { moved: 2 }) },
    { mrt: today, lrt: lrt(january(4), { moved: 50 }) },
  );
  expect([movedIn(result, 'MRT'), movedIn(result, 'LRT')]).toEqual([
    [2, 2],
    [50, 50],
  ]);
  expect(result.notes.slice(1)).toEqual([note, 'MRT keeps its records from the last feed.']);
});

test('an open copy older than either day type’s boards replaces neither', async () => {
  expect(
    movedIn(
      await runs({ krlBoards: boards(MONDAY, { moved: 1 }) }, { krlCopy: copy(SUNDAY, { moved: 50 }) }),
    ),
  ).toEqual([1, 0]);
});

test('with no records to keep, the run stops', () =>
  expect(runOn(undefined, { lrt: failing(USUAL.lrt) })).rejects.toThrow(
    /no LRT records, and no earlier feed.*HTTP 403/,
  ));

test('a change of the network stops the run, even with records to keep', () =>
  expect(runs({ mrt: failing(USUAL.mrt, new NetworkChange('New MRT station')) })).rejects.toThrow(
    'New MRT station',
  ));

test('a correction lasts until its source changes', async () => {
  const first = await runs();
  first.feed.trips.at(-1).stops[0].time = '07:00';
  const second = await runOn(first, { lrt: lrt(FRIDAY) });
  expect(movedIn(second, 'LRT')).toEqual([0, 1]);
  const third = await runOn(second, { lrt: lrt(MONDAY, { moved: 4 }) });
  expect(movedIn(third, 'LRT')).toEqual([4, 4]);
  expect(third.notes.slice(1)).toEqual([
    'The LRT open copy has changed, and replaces the corrected weekend records.',
  ]);
});
