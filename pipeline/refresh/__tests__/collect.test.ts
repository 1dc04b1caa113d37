import fc from 'fast-check';
import { dayOfDate, dayTypeOf, twoDigits } from '../../../src/transit/clock';
import { DAY_TYPES } from '../../../src/transit/model';
import { callAt } from '../../gtfs/times';
import { NetworkChange } from '../../sources/source';
import { linesOf } from '../../sources/stations';
import { collect } from '../collect';
import { tripsIn } from '../parts';

const january = day => `2027-01-${twoDigits(day)}`;
const [FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = [8, 9, 10, 11, 12].map(january);

/** 100 trains a day, of which `moved` run an hour later. */
const source =
  (name, mode) =>
  (date, { moved = 0, dayTypes = DAY_TYPES, numberOf = String } = {}) => {
    const tripsOn = dayType =>
      Array.from({ length: 100 }, (_, i) => ({
        trainNo: numberOf(i),
        lineId: linesOf(mode)[0].id,
        dayType,
        stops: [callAt('a', (i < moved ? 7 : 6) * 3600)],
      }));
    return {
      name,
      mode,
      open: jest.fn(async () => ({ date, dayTypes, readTrips: async () => dayTypes.flatMap(tripsOn) })),
    };
  };
const [copy, mrt, lrt] = [
  source('KRL open copy', 'KRL'),
  source('MRT operator', 'MRT'),
  source('LRT open copy', 'LRT'),
];
const boards = (date, options) =>
  source('KRL operator', 'KRL')(date, { ...options, dayTypes: [dayTypeOf(dayOfDate(date), new Set())] });
const failing = (working, error = new Error('HTTP 403.')) => ({
  ...working,
  open: () => Promise.reject(error),
});

const USUAL = {
  krlBoards: failing(boards(FRIDAY)),
  krlCopy: copy(january(2)),
  mrt: mrt(january(3)),
  lrt: lrt(january(1)),
};
const runOn = (last, sources) => collect({ ...USUAL, ...sources }, last?.feed, () => {});

/** A first run with the usual sources, then one for each change to them. */
async function runs(...changes) {
  let last = await runOn();
  for (const sources of changes) last = await runOn(last, sources);
  return last;
}

/** How many trains run late in the feed, on weekdays and at weekends. */
const movedIn = ({ feed }, mode = 'KRL') =>
  DAY_TYPES.map(
    dayType => tripsIn({ mode, dayType }, feed.trips).filter(trip => trip.stops[0].time === '07:00').length,
  );

describe('sources', () => {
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
});

describe('editions', () => {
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
});
