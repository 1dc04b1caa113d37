import { MODES, type Bilingual, type Line } from '../../src/transit/model';
import { move, type Point } from './geometry';
import { bilingualRows, stack, textRow } from './rows';
import { COLOURS, SIZES, TYPES } from './style';
import { element } from './svg';
import { chip, interchangeMarker, oneWayMarker, stopMarker, track, walk } from './symbols';
import { lineName, SYSTEMS, WORDS } from './words';

/** Draws one row from the middle of its left edge. */
type Entry = (at: Point) => { label: string[]; artwork: string[] };

const PADDING = 2.5;
const COLUMN = 24;
const PITCH = 3;
const SECTION_GAP = 1;
const SAMPLE = 4;
const GREY = COLOURS.quiet;

function heading(words: string): Entry {
  return at => ({ label: stack([textRow(words, TYPES.major)], at, 'e'), artwork: [] });
}

function sample(words: Bilingual, draw: (path: Point[], middle: Point) => string[]): Entry {
  return at => {
    const along = (share: number) => move(at, [SIZES.track / 2 + share * SAMPLE, 0]);
    return {
      label: stack(bilingualRows(words, TYPES.name), move(along(1), [1.3, -0.5]), 'e'),
      artwork: draw([along(0), along(1)], along(0.5)),
    };
  };
}

const MARKERS = [
  sample(WORDS.station, (path, at) => [track({ path }, GREY), stopMarker(at, GREY)]),
  sample(WORDS.interchange, (path, at) => [track({ path }, GREY), interchangeMarker(at)]),
  sample(WORDS.oneWay, (path, at) => [track({ path }, GREY), oneWayMarker(at, [1, 0], GREY)]),
];
const LINKS = [
  sample(WORDS.walk, path => [walk(path)]),
  sample(WORDS.fewTrains, path => [track({ path, fewTrains: true }, GREY)]),
];

const heightOf = (sections: Entry[][]) => sections.flat().length * PITCH + sections.length * SECTION_GAP;

/** A panel of two columns: each system's lines, and under them the symbols. */
export function legend(lines: Line[], [x, y]: Point) {
  const [left, ...right] = MODES.map(mode => [
    heading(SYSTEMS[mode]),
    ...lines
      .filter(line => line.mode === mode)
      .map(line => sample(lineName(line), (path, at) => [track({ path }, line.colour), chip(at, line)])),
  ]);
  const symbolsTop = Math.max(heightOf([left]), heightOf(right));
  const column = (entries: Entry[], index: number, top: number) =>
    entries.map((entry, row) => entry([x + PADDING + index * COLUMN, y + PADDING + top + row * PITCH]));

  const rows = [
    ...column(left, 0, 0),
    ...right.flatMap((section, i) => column(section, 1, heightOf(right.slice(0, i)))),
    ...column([heading(`${WORDS.legend.id} · ${WORDS.legend.en}`), ...MARKERS], 0, symbolsTop),
    ...column(LINKS, 1, symbolsTop + PITCH),
  ];
  const [width, height] = [2 * (PADDING + COLUMN), 2 * PADDING + symbolsTop + heightOf([MARKERS])];
  return {
    panel: element('rect', { x, y, width, height, rx: 1.5, fill: COLOURS.panel }),
    artwork: rows.flatMap(row => row.artwork),
    labels: rows.map(row => row.label),
  };
}
