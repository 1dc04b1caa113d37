import { dayOfDate, dayTypeOf, twoDigits } from '../../../src/transit/clock';
import { DAY_TYPES } from '../../../src/transit/model';
import { callAt } from '../../gtfs/times';
import { linesOf } from '../../sources/stations';
import { collect } from '../collect';
import { tripsIn } from '../parts';

export const january = day => `2027-01-${twoDigits(day)}`;
export const [FRIDAY, SATURDAY, SUNDAY, MONDAY, TUESDAY] = [8, 9, 10, 11, 12].map(january);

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
export const [copy, mrt, lrt] = [
  source('KRL open copy', 'KRL'),
  source('MRT operator', 'MRT'),
  source('LRT open copy', 'LRT'),
];
export const boards = (date, options) =>
  source('KRL operator', 'KRL')(date, { ...options, dayTypes: [dayTypeOf(dayOfDate(date), new Set())] });
export const failing = (working, error = new Error('HTTP 403.')) => ({
  ...working,
  open: () => Promise.reject(error),
});

export const USUAL = {
  krlBoards: failing(boards(FRIDAY)),
  krlCopy: copy(january(2)),
  mrt: mrt(january(3)),
  lrt: lrt(january(1)),
};
export const runOn = (last, sources) => collect({ ...USUAL, ...sources }, last?.feed, () => {});

/** A first run with the usual sources, then one for each change to them. */
export async function runs(...changes) {
  let last = await runOn();
  for (const sources of changes) last = await runOn(last, sources);
  return last;
}

/** How many trains run late in the feed, on weekdays and at weekends. */
export const movedIn = ({ feed }, mode = 'KRL') =>
  DAY_TYPES.map(
    dayType => tripsIn({ mode, dayType }, feed.trips).filter(trip => trip.stops[0].time === '07:00').length,
  );
