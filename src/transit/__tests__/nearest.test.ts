import { estimatedDataset } from '../../../dev/testing/estimated';
import { metresBetween } from '../distance';
import { nearestStations } from '../nearest';

it('measures on a sphere of 6,371 km', () => {
  expect(metresBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 })).toBeCloseTo(111_194.93, 1);
  expect(metresBetween({ lat: 60, lon: 0 }, { lat: 60, lon: 180 })).toBeCloseTo(6_671_695.6, 0);
});

it('gives the three nearest KRL stations, even on top of an MRT one', () => {
  const dataset = estimatedDataset();
  expect(nearestStations(dataset.stations, dataset.station('mrt-dka')).map(near => near.stationId)).toEqual([
    'krl-sud',
    'krl-sudb',
    'krl-gdd',
  ]);
});
