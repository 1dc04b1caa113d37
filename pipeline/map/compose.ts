import { MODES } from '../../src/transit/model';
import type { Network } from '../network';
import { buildDiagram, type Stop } from './diagram';
import { rounded } from './geometry';
import { stationLabel } from './labels';
import type { Layout } from './layout';
import { legend } from './legend';
import { bilingualRows, stack, textRow } from './rows';
import { COLOURS, SIZES, TYPES } from './style';
import { element } from './svg';
import { casing, interchangeMarker, oneWayMarker, stopMarker, track, walk } from './symbols';
import { SOURCES, WORDS } from './words';

/** The map's three layers, as SVG. */
interface Picture {
  ground: string[];
  artwork: string[];
  /** The rows of each label. */
  labels: string[][];
}

function marker({ at, calls, lines, isInterchange, oneWay }: Stop): string {
  if (isInterchange) return interchangeMarker(at);
  if (oneWay) return oneWayMarker(at, oneWay.heading, lines[0].colour);
  return calls.map(call => stopMarker(call.at, call.line.colour)).join('');
}

const landAndSea = ({ size: [width, height], coast }: Layout) => [
  element('rect', { width, height, fill: COLOURS.ground }),
  element('path', { d: `${rounded(coast, SIZES.corner)} V0 H0 Z`, fill: COLOURS.sea }),
];

const captions = ({ title, bay, credit, fewTrains }: Layout) => [
  stack(
    [textRow('Sambung', TYPES.brand), ...bilingualRows(WORDS.title, TYPES.title, TYPES.subtitle)],
    title,
    'se',
  ),
  stack(bilingualRows(WORDS.bay, TYPES.sea, TYPES.sea), bay, 's'),
  stack([...bilingualRows(WORDS.scale), textRow(SOURCES, TYPES.note)], credit, 'nw'),
  ...Object.values(fewTrains).map(([x, y, side]) =>
    stack(bilingualRows(WORDS.fewTrains), [x, y], side, SIZES.labelGap),
  ),
];

export function compose(network: Network, layout: Layout): Picture {
  const { strokes, stops, walks } = buildDiagram(network, layout);
  const key = legend(network.lines, layout.legend);
  const tracks = MODES.flatMap(mode => {
    const own = strokes.filter(stroke => stroke.line.mode === mode);
    return [...own.map(casing), ...own.map(stroke => track(stroke, stroke.line.colour))];
  });
  return {
    ground: [...landAndSea(layout), key.panel],
    artwork: [...tracks, ...walks.map(walk), ...stops.map(marker), ...key.artwork],
    labels: [...stops.map(stationLabel), ...captions(layout), ...key.labels],
  };
}
