import { mapLayout } from '../../../data/mapLayout';
import { contrast } from '../../../src/theme/contrast';
import { network } from '../../network';
import { compose } from '../compose';
import { drawMap } from '../drawMap';
import { COLOURS, TYPES } from '../style';
import { boxOf, wordsOf } from './ink';

const { artwork, labels } = compose(network, mapLayout);
const said = labels.map(wordsOf);

test('the map is a PNG that a cheap phone can fetch and decode, the same each time', () => {
  const png = drawMap();
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect(width).toBeGreaterThanOrEqual(6 * 360);
  expect(Math.max(width, height)).toBeLessThanOrEqual(4096);
  expect(png.length).toBeLessThan(1_000_000);
  expect(drawMap().equals(png)).toBe(true);
});

test('every station is named once', () => {
  const names = network.stations.map(station => station.name);
  const inInk = labels.map(label => wordsOf(label.filter(row => row.includes(COLOURS.ink))));
  expect(inInk.filter(words => names.includes(words))).toEqual(names);
});

test.each([
  [
    'stations that share a name',
    [
      'Cawang KRL Commuterline B',
      'BK CB Cawang LRT Jabodebek',
      'Setiabudi MRT Jakarta',
      'Setiabudi LRT Jabodebek',
      'M Dukuh Atas MRT Jakarta',
      'Dukuh Atas LRT Jabodebek BK CB',
    ],
  ],
  [
    'one-way stops',
    [
      'Pasar Senen Berhenti hanya arah Kampung Bandan Stops only towards Kampung Bandan',
      'Jakarta International Stadium Berhenti hanya arah Jakarta Kota Stops only towards Jakarta Kota',
    ],
  ],
  [
    'lines and symbols in both languages',
    ['LRT Jabodebek', 'Lin Lingkar Cikarang Cikarang Loop line', 'Stasiun transit Interchange'],
  ],
])('it explains %s', (_, expected) => {
  expect(said).toEqual(expect.arrayContaining(expected));
});

test.each(network.lines)('each end of line $code carries its letters', ({ code, stationIds, branches }) => {
  for (const id of [stationIds[0], ...[stationIds, ...branches].map(run => run.at(-1))]) {
    expect(said[network.stations.findIndex(station => station.id === id)].split(' ')).toContain(code);
  }
});

test('at 6× on a 360 dp phone, no type is under 12 dp', () => {
  const sizes = [...[...artwork, ...labels.flat()].join('').matchAll(/font-size="(.+?)"/g)].map(match =>
    Number(match[1]),
  );
  expect(sizes.length).toBeGreaterThan(network.stations.length);
  expect((Math.min(...sizes) * 6 * 360) / mapLayout.size[0]).toBeGreaterThanOrEqual(12);
});

test('every ink keeps 4.5:1 on every ground', () => {
  for (const ground of [COLOURS.ground, COLOURS.sea, COLOURS.panel]) {
    expect(Object.values(TYPES).filter(type => contrast(type.colour, ground) < 4.5)).toEqual([]);
  }
});

test('a name may hold the characters of markup', () => {
  const [first, ...rest] = network.stations;
  const renamed = compose(
    { ...network, stations: [{ ...first, name: `${first.name} & <Beos>` }, ...rest] },
    mapLayout,
  );
  const [before, after] = [labels, renamed.labels].map(([label]) => boxOf(label.join('')));
  expect(after.right - after.left).toBeGreaterThan(before.right - before.left);
});
