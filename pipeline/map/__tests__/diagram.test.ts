import { mapLayout } from '../../../data/mapLayout';
import { network } from '../../network';
import { buildDiagram } from '../diagram';
import { distance } from '../geometry';
import { SIZES } from '../style';
import { layoutWith } from './ink';

const { strokes, stops, walks } = buildDiagram(network, mapLayout);
const stop = id => stops.find(each => each.id === id);

/** Each leg's compass bearing, to a thousandth of a degree. */
const bearingsOf = path =>
  path
    .slice(1)
    .map(
      ([x, y], i) =>
        Number(((Math.atan2(x - path[i][0], path[i][1] - y) * 180) / Math.PI + 360).toFixed(3)) % 360,
    );

test('lines, walks and the coast run only level, upright or at 45°', () => {
  const paths = [...strokes.map(stroke => stroke.path), ...walks, mapLayout.coast];
  expect(new Set(paths.flatMap(bearingsOf).map(bearing => bearing % 45))).toEqual(new Set([0]));
});

test.each(network.lines)('line $code passes its stations in order and never doubles back', line => {
  const own = strokes.filter(stroke => stroke.line === line);
  const passed = own.map(({ path, calls }) =>
    path.flatMap(point => calls.filter(call => distance(call.at, point) === 0).map(call => call.stationId)),
  );
  expect(passed).toEqual([line.stationIds, ...line.branches]);

  const hairpins = own.flatMap(({ path }) => {
    const bearings = bearingsOf(path);
    return path.filter((_, i) => [135, 180, 225].includes(Math.abs(bearings[i] - bearings[i - 1])));
  });
  expect(hairpins).toEqual([]);
});

test('lines that share track run side by side, whichever way each is listed', () => {
  for (const id of ['lrt-dka', 'lrt-pan', 'lrt-cwg', 'krl-jakk', 'krl-kpb']) {
    const [one, other] = stop(id).calls.slice(-2);
    expect(distance(one.at, other.at)).toBeCloseTo(SIZES.lane);
  }
});

test('an interchange is where lines meet or part, or a walk starts', () => {
  expect(
    stops
      .filter(each => each.isInterchange)
      .map(each => each.id)
      .sort()
      .join(' '),
  ).toBe(
    'krl-cta krl-cw krl-du krl-jakk krl-jng krl-kpb krl-mri krl-sud krl-sudb krl-thb lrt-ckk lrt-cwg lrt-dka mrt-dka',
  );
});

test('each of the six walks is drawn once', () => {
  const idAt = point => stops.find(each => distance(each.at, point) === 0).id;
  expect(walks.map(path => `${idAt(path[0])} ${idAt(path.at(-1))}`).sort()).toEqual([
    'krl-cw lrt-ckk',
    'krl-sud krl-sudb',
    'krl-sud lrt-dka',
    'krl-sud mrt-dka',
    'krl-sudb mrt-dka',
    'lrt-dka mrt-dka',
  ]);
});

test('the arrow points north at Pasar Senen, and west to Kota at the stadium', () => {
  const arrows = stops
    .filter(each => each.oneWay)
    .map(({ id, oneWay }) => [id, ...bearingsOf([[0, 0], oneWay.heading])]);
  expect(Object.fromEntries(arrows)).toEqual({ 'krl-pse': 0, 'krl-jis': 270 });
});

test("only the Cikarang line's branch to Jakarta Kota has few trains", () => {
  const hollow = strokes.filter(stroke => stroke.fewTrains);
  expect(hollow.map(({ line, stationIds }) => [line.code, ...stationIds])).toEqual([
    ['C', 'krl-kpb', 'krl-jakk'],
  ]);
});

test('seen from Manggarai, each end of a line lies within 45° of its true bearing', () => {
  const onEarth = id =>
    network.stations.filter(each => each.id === id).flatMap(({ lon, lat }) => [lon, -lat]);
  const ends = strokes.flatMap(({ stationIds }) => [stationIds[0], stationIds.at(-1)]);
  const astray = ends.filter(id => {
    const [drawn] = bearingsOf([stop('krl-mri').at, stop(id).at]);
    const [real] = bearingsOf([onEarth('krl-mri'), onEarth(id)]);
    return Math.abs(((drawn - real + 540) % 360) - 180) > 45;
  });
  expect(astray).toEqual([]);
});

describe('an error says what to edit', () => {
  const stations = [...network.stations, { id: 'krl-kat', name: 'Karet' }];

  test('when no line has a station', () => {
    expect(() =>
      buildDiagram({ ...network, stations }, layoutWith('stations', { 'krl-kat': [40, 57, 'e'] })),
    ).toThrow("Edit data/lines.ts: no line has 'krl-kat'.");
  });

  test('when the layout lacks a station', () => {
    expect(() => buildDiagram({ ...network, stations }, mapLayout)).toThrow(
      `Edit data/mapLayout.ts: Karet has no place. Add 'krl-kat': [x, y, side] to "stations".`,
    );
  });

  test.each([
    ['stations', 'krl-gmr'],
    ['bends', 'krl-mri krl-cw'],
    ['walkBends', 'krl-cw lrt-cwg'],
    ['fewTrains', 'krl-jakk krl-jay'],
  ])('when "%s" has a key that the network lacks', (table, key) => {
    expect(() => buildDiagram(network, layoutWith(table, { [key]: [] }))).toThrow(
      `'${key}'. Correct or remove it in "${table}".`,
    );
  });

  test.each([
    ['bends', 'krl-mri krl-teb'],
    ['walkBends', 'krl-cw lrt-ckk'],
  ])('when a leg in "%s" runs at another angle', (table, key) => {
    expect(() => buildDiagram(network, layoutWith(table, { [key]: [[1.1, 2.3]] }))).toThrow(
      `to [1.1,2.3] is not level, upright or at 45°. Move a station, or set '${key}' in "${table}".`,
    );
  });
});
