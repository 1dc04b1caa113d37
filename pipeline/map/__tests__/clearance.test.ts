import { mapLayout } from '../../../data/mapLayout';
import { network } from '../../network';
import { compose } from '../compose';
import { buildDiagram } from '../diagram';
import { distance } from '../geometry';
import { legend } from '../legend';
import { SIZES, TYPES } from '../style';
import { text } from '../svg';
import { track } from '../symbols';
import { around, boxOf, grown, inkOf, layoutWith, overlap, wordsOf } from './ink';

/** In cells: 4 dp from a line and 8 dp from another label, at full zoom on a 360 dp phone. */
const [FROM_ARTWORK, FROM_LABELS] = [0.25, 0.5];
const FROM_EDGE = 2;

function faultsOf(layout) {
  const { artwork, labels } = compose(network, layout);
  const inkIn = inkOf(artwork);
  const [width, height] = layout.size;
  const measured = labels.map(label => ({ words: wordsOf(label), boxes: label.map(boxOf) }));
  return measured.flatMap(({ words, boxes }, i) => {
    const within = (margin, test) => boxes.some(box => test(grown(box, margin)));
    const touched = measured
      .slice(i + 1)
      .filter(other => within(FROM_LABELS, box => other.boxes.some(each => overlap(box, each))))
      .map(other => other.words);
    if (within(FROM_ARTWORK, box => inkIn(box) > 0)) touched.push('a line or a marker');
    if (within(FROM_EDGE, box => box.left < 0 || box.top < 0 || box.right > width || box.bottom > height)) {
      touched.push('the edge');
    }
    return touched.map(thing => `${words} touches ${thing}`);
  });
}

test('no label touches another label, a line, a marker or the edge', () => {
  expect(faultsOf(mapLayout)).toEqual([]);
});

test('the check finds each kind of clash', () => {
  const spoilt = layoutWith('stations', {
    'krl-teb': mapLayout.stations['krl-teb'].with(2, 'n'),
    'krl-psm': mapLayout.stations['krl-tnt'].with(1, mapLayout.stations['krl-tnt'][1] - 1),
  });
  expect(faultsOf({ ...spoilt, bay: [mapLayout.size[0], 4] })).toEqual([
    'Tebet touches a line or a marker',
    'Pasar Minggu touches Tanjung Barat',
    'Teluk Jakarta Jakarta Bay touches the edge',
  ]);
});

test('a label is measured by its glyphs', () => {
  const [narrow, wide, low] = ['iii', 'WWW', 'ggg'].map(words =>
    boxOf(text(words, [10, 10], TYPES.name, 'start')),
  );
  expect(wide.right - wide.left).toBeGreaterThan(3 * (narrow.right - narrow.left));
  expect(low.bottom).toBeGreaterThan(wide.bottom);
  expect((wide.top + wide.bottom) / 2).toBeCloseTo(10, 1);
});

test.each(network.lines)('line $code runs through its own stations and clear of all others', line => {
  const { strokes, stops } = buildDiagram(network, mapLayout);
  const own = strokes.filter(stroke => stroke.line === line);
  const inkIn = inkOf(own.map(stroke => track({ ...stroke, fewTrains: false }, line.colour)));

  const missed = own
    .flatMap(stroke => stroke.calls)
    .filter(call => inkIn(around(call.at, SIZES.track / 3)) < 1);
  const brushed = stops.filter(
    stop => !stop.lines.includes(line) && inkIn(around(stop.at, SIZES.interchange)) > 0,
  );
  expect(missed.map(call => call.stationId)).toEqual([]);
  expect(brushed.map(stop => stop.id)).toEqual([]);
});

test('no two stations share a spot', () => {
  const { stops } = buildDiagram(network, mapLayout);
  const crowded = stops.filter(a =>
    stops.some(b => a !== b && distance(a.at, b.at) <= 2 * SIZES.interchange),
  );
  expect(crowded.map(stop => stop.id)).toEqual([]);
});

test("the legend's panel holds all of the legend and no other label", () => {
  const { panel, artwork, labels } = legend(network.lines, mapLayout.legend);
  const frame = boxOf(panel);
  const inside = compose(network, mapLayout).labels.filter(label => overlap(frame, boxOf(label.join(''))));
  expect(boxOf([panel, ...artwork, ...labels.flat()].join(''))).toEqual(frame);
  expect(inside.map(wordsOf)).toEqual(labels.map(wordsOf));
});
