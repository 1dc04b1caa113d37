import { at, query } from '../../../../dev/testing/smallNetwork';
import { provideServices } from '../../../services';
import { clockText, dayOf, epochOf } from '../../../transit/clock';
import { forgetEnded, keep, useKept } from '../useKept';

let now;
beforeEach(async () => {
  const texts = new Map();
  const storage = {
    read: async key => texts.get(key) ?? null,
    write: async (key, text) => texts.set(key, text),
  };
  provideServices({ storage, now: () => epochOf(at(now)) });
  await useKept.load();
});

/** At one time, opens a journey of an hour that leaves at another. */
function open(time, [originId, destinationId], leaves) {
  now = time;
  const times = { depart: at(leaves), arrive: at(leaves) + 60 };
  const leg = {
    ...times,
    fromId: originId,
    toId: destinationId,
    lineId: 'red',
    ready: times.depart,
    stops: 1,
  };
  const journey = { ...times, originId, destinationId, serviceDay: dayOf(times.depart), legs: [leg] };
  return keep({ query: query(originId, destinationId, time), journey });
}

async function afterRestart() {
  await useKept.load();
  return useKept
    .getState()
    .journeys.map(
      ({ journey }) => `${journey.originId}${journey.destinationId} ${clockText(journey.depart)}`,
    );
}

it('keeps only the one last opened while none is under way', async () => {
  await open('06:50', 'ab', '07:00');
  await open('06:55', 'cd', '07:10');
  expect(await afterRestart()).toEqual(['cd 07:10']);
});

it('keeps the one that the rider is on through any number of other lookups', async () => {
  await open('06:50', 'ab', '07:00');
  await open('07:05', 'cd', '07:06');
  await open('07:10', 'ef', '07:20');
  expect(await afterRestart()).toEqual(['ab 07:00', 'ef 07:20']);
});

it('replaces a departure on the same route, and leaves the other route alone', async () => {
  await open('06:50', 'ab', '07:00');
  await open('07:05', 'cd', '17:00');
  await open('07:06', 'ab', '07:10');
  expect(await afterRestart()).toEqual(['ab 07:10', 'cd 17:00']);
});

it('loses nothing to a look at a journey that ended long ago', async () => {
  await open('12:00', 'ab', '17:00');
  await open('12:01', 'ab', '07:00');
  expect(await afterRestart()).toEqual(['ab 17:00']);
});

it('deletes it two hours after it arrives', async () => {
  await open('06:50', 'ab', '07:00');
  await forgetEnded(at('09:59'));
  expect(await afterRestart()).toHaveLength(1);
  await forgetEnded(at('10:00'));
  expect(await afterRestart()).toEqual([]);
});
