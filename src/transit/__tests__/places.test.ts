import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import { estimatedDataset } from '../../../dev/testing/estimated';
import { describeWithRecords } from '../../../dev/testing/recorded';
import { RECORDS } from '../../../pipeline/paths';
import { exitFor } from '../places';
import { createStationSearch } from '../stationSearch';

const dataset = estimatedDataset();

it.each([
  ['Taman Mini Indonesia Indah', 'lrt-tmi', 'A'],
  ['Tebet Eco Park', 'lrt-ckk', 'C–F'],
  ['Tebet Eco Park', 'krl-cw', undefined],
  ['Monas', 'krl-jua', undefined],
  ['A place that an update removed', 'lrt-tmi', undefined],
])('gives the exit for %s at %s as %s', (placeName, stationId, exit) => {
  expect(exitFor(dataset, placeName, stationId)).toBe(exit);
});

it('names each place once', () => {
  const names = dataset.file.places.map(place => place.name);
  expect([...new Set(names)]).toEqual(names);
});

describeWithRecords('the places', () => {
  it('have the recorded stations and exits, under each recorded name', () => {
    const rows = parse(readFileSync(`${RECORDS}/facts/places.csv`), { columns: true });
    expect(rows.length).toBeGreaterThan(50);
    for (const row of rows) {
      const exit = row.exit.replace(/\W.*\W|\W/, '–') || undefined;
      for (const name of [row.name.replace(/ \(.*/, ''), ...row.other_names.split('|')].filter(Boolean)) {
        const sure = createStationSearch(dataset)(name).filter(match => !match.guess);
        const { stations, place } = sure.find(match => match.place) ?? sure[0];
        expect([name, stations.map(({ id }) => id).join('|'), place?.exit]).toEqual([
          name,
          row.stations,
          exit,
        ]);
      }
    }
  });
});
