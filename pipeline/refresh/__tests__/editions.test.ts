import fc from 'fast-check';
import {
  boards,
  copy,
  FRIDAY,
  january,
  MONDAY,
  movedIn,
  runOn,
  runs,
  SATURDAY,
  SUNDAY,
  TUESDAY,
  USUAL,
} from './days';

test.each([
  ['weekday boards replace only weekday trains', [[FRIDAY, 5]], [5, 0], 0],
  ['weekend boards replace only weekend trains', [[SUNDAY, 5]], [0, 5], 0],
  ['boards that keep under 95% are held', [[FRIDAY, 6]], [0, 0], 1],
  [
    'another weekday does not release them',
    [
      [MONDAY, 50],
      [TUESDAY, 50],
    ],
    [0, 0],
    1,
  ],
  [
    'both day types go in together',
    [
      [FRIDAY, 50],
      [SATURDAY, 51],
    ],
    [50, 51],
    0,
  ],
  [
    'two new editions are not joined',
    [
      [FRIDAY, 50],
      [SATURDAY, 90],
    ],
    [0, 0],
    2,
  ],
  [
    'the later of two new editions goes in',
    [
      [FRIDAY, 50],
      [SATURDAY, 90],
      [MONDAY, 90],
    ],
    [90, 90],
    0,
  ],
  [
    'one odd day is forgotten',
    [
      [FRIDAY, 50],
      [SATURDAY, 0],
      [MONDAY, 0],
    ],
    [0, 0],
    0,
  ],
  [
    'an edition may change weekdays alone',
    [
      [FRIDAY, 50],
      [SATURDAY, 0],
      [MONDAY, 50],
    ],
    [50, 0],
    0,
  ],
])('%s', async (_, days, expected, held) => {
  const result = await runs(...days.map(([date, moved]) => ({ krlBoards: boards(date, { moved }) })));
  expect(movedIn(result)).toEqual(expected);
  expect(result.feed.held).toHaveLength(held);
});

test('the report says what is held', async () => {
  const { notes } = await runs({ krlBoards: boards(FRIDAY, { moved: 6 }) });
  expect(notes).toEqual([expect.stringMatching(/weekday boards of 2027-01-08 .* 94% .* held until both/)]);
});

test('a revision letter makes no other train, but new numbers make another edition', async () => {
  const heldWith = async numberOf => (await runs({ krlBoards: boards(FRIDAY, { numberOf }) })).feed.held;
  expect(await heldWith(i => `${i}A`)).toHaveLength(0);
  expect(await heldWith(i => `${i + 100}`)).toHaveLength(1);
});

test('held boards outlast a refusal, but not an open copy that has caught up', async () => {
  const friday = { krlBoards: boards(FRIDAY, { moved: 50 }) };
  expect(movedIn(await runs(friday, {}, { krlBoards: boards(SUNDAY, { moved: 50 }) }))).toEqual([50, 50]);
  expect((await runs(friday, { krlCopy: copy(FRIDAY, { moved: 50 }) })).feed.held).toEqual([]);
  expect((await runs(friday, { krlCopy: copy(SUNDAY, { moved: 90 }) })).feed.held).toEqual([]);
});

test('no month of new editions and refusals mixes two', () => {
  const days = fc.array(fc.record({ changes: fc.boolean(), refuses: fc.boolean(), copied: fc.boolean() }), {
    minLength: 9,
    maxLength: 9,
  });
  return fc.assert(
    fc.asyncProperty(days, async events => {
      let [last, moved, krlCopy] = [await runs(), 0, USUAL.krlCopy];
      for (const [i, { changes, refuses, copied }] of events.entries()) {
        const date = january(4 + 3 * i);
        if (changes) moved += 10;
        if (copied) krlCopy = copy(date, { moved });
        last = await runOn(last, {
          krlCopy,
          krlBoards: refuses ? USUAL.krlBoards : boards(date, { moved }),
        });
        expect(movedIn(last)[0]).toBe(movedIn(last)[1]);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
