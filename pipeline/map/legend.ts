import { MODES, type Bilingual, type Line } from '../../src/transit/model';
import { move, type Point } from './geometry';
import { bilingualRows, stack, textRow } from './rows';
import { COLOURS, TYPES } from './style';
import { element } from './svg';
import { chip, interchangeMarker, oneWayMarker, stopMarker, track, walk } from './symbols';
import { lineName, SYSTEMS, WORDS } from './words';

type Entry = [words: Bilingual, symbol: (at: Point) => string];
type Section = [heading: string, entries: Entry[]];

const [WIDTH, HEIGHT] = [52, 35];
const PADDING = 2.5;
const COLUMN = 22;
const PITCH = 3;
const SAMPLE = 4;

const across = (at: Point) => [move(at, [-SAMPLE / 2, 0]), move(at, [SAMPLE / 2, 0])];

const SYMBOLS: Entry[] = [
  [WORDS.station, at => track({ path: across(at) }, COLOURS.quiet) + stopMarker(at, COLOURS.quiet)],
  [WORDS.interchange, at => track({ path: across(at) }, COLOURS.quiet) + interchangeMarker(at)],
  [WORDS.oneWay, at => track({ path: across(at) }, COLOURS.quiet) + oneWayMarker(at, [1, 0], COLOURS.quiet)],
  [WORDS.fewTrains, at => track({ path: across(at), fewTrains: true }, COLOURS.quiet)],
  [WORDS.walk, at => walk(across(at))],
];

const lineEntry = (line: Line): Entry => [
  lineName(line),
  at => track({ path: across(at) }, line.colour) + chip(at, line),
];

export function legend(lines: Line[], [x, y]: Point) {
  const systems = MODES.map((mode): Section => [
    SYSTEMS[mode],
    lines.filter(line => line.mode === mode).map(lineEntry),
  ]);
  const columns: Section[][] = [systems, [[`${WORDS.legend.id} · ${WORDS.legend.en}`, SYMBOLS]]];
  const artwork: string[] = [];
  const labels: string[][] = [];
  columns.forEach((sections, column) => {
    let at: Point = [x + PADDING + column * COLUMN, y + PADDING];
    for (const [heading, entries] of sections) {
      labels.push(stack([textRow(heading, TYPES.major)], at, 'e'));
      for (const [words, symbol] of entries) {
        at = move(at, [0, PITCH]);
        artwork.push(symbol(move(at, [SAMPLE / 2 + 0.35, 0])));
        labels.push(stack(bilingualRows(words, TYPES.name), move(at, [SAMPLE + 1.7, -0.5]), 'e'));
      }
      at = move(at, [0, PITCH]);
    }
  });
  return {
    panel: element('rect', { x, y, width: WIDTH, height: HEIGHT, rx: 1.5, fill: COLOURS.panel }),
    artwork,
    labels,
  };
}
