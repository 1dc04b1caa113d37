import fc from 'fast-check';
import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords, recordedDataset } from '../../../dev/testing/recorded';
import { at, query, smallWorld } from '../../../dev/testing/smallNetwork';
import { plan } from '../../../src/transit/planner';
import { readFeed } from '../../gtfs/readFeed';
import { RECORDED_FEED } from '../../paths';
import { estimateFeed } from '../estimate';
import { summarise } from '../summarise';

it('is marked as estimated, and has no train numbers', () => {
  expect(estimatedDataset()).toMatchObject({ estimated: true, version: '0.0.0.0' });
  expect(estimateFeed().trips.filter(trip => trip.trainNo)).toEqual([]);
});

it('moves a quick last train earlier, so that at the usual pace it is late nowhere', () => {
  const { feed } = smallWorld([
    'weekday red: a 07:00, b 07:20',
    'weekday red: a 07:30, b 07:50',
    'weekday red: a 08:04, b 08:20',
  ]);
  expect(summarise(feed)).toMatchObject([
    { first: '07:00', last: '08:00', morning: '30', midday: '', calls: 'a 20 b' },
  ]);
});

describeWithRecords('beside the feed of 2026-12-28', () => {
  it('arrives within 4 minutes at the median, and 18 at the 90th percentile', () => {
    const station = fc.constantFrom(...recordedDataset().stations.map(({ id }) => id));
    const search = fc
      .tuple(station, station, fc.integer({ min: 0, max: 7 * 1440 - 1 }))
      .filter(([from, to]) => from !== to);
    const errors = fc
      .sample(search, { seed: 1, numRuns: 5000, unbiased: true })
      .map(([from, to, minute]) =>
        [recordedDataset(), estimatedDataset()].map(
          dataset => plan(dataset, query(from, to, at('00:00') + minute))[0].arrive,
        ),
      )
      .map(([exact, estimate]) => Math.abs(exact - estimate))
      .sort((a, b) => a - b);
    expect(errors[2500]).toBeLessThanOrEqual(4);
    expect(errors[4500]).toBeLessThanOrEqual(18);
  });

  it('has no last train, from any station to any other, later than the real one', () => {
    function lastTrains({ trips }) {
      const last = new Map();
      for (const { stops, dayType } of trips) {
        stops.forEach(({ stationId, time }, i) => {
          for (const key of stops.slice(i + 1).map(to => `${dayType} ${stationId} ${to.stationId}`)) {
            if (time > (last.get(key) ?? '')) last.set(key, time);
          }
        });
      }
      return last;
    }
    const real = lastTrains(readFeed(RECORDED_FEED));
    expect([...lastTrains(estimateFeed())].filter(([key, time]) => !(time <= real.get(key)))).toEqual([]);
  });
});
