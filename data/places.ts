import type { Place } from '../src/transit/dataset/places';

/** Stations that riders ask for but none of our trains stops at, and where to go instead. */
export const places: Place[] = [
  { name: 'Karet', stationIds: ['krl-sudb'] },
  { name: 'Gambir', stationIds: ['krl-gdd', 'krl-jua'] },
];
