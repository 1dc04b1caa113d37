import type { Line } from '../../src/transit/model';
import type { Network } from '../network';
import { checkLayout } from './checkLayout';
import { headingsAt, move, parallel, type Point } from './geometry';
import { pathBetween, positionOf, type Layout, type Side } from './layout';
import { SIZES } from './style';

/** A line's main run, or one of its branches. */
interface Run {
  line: Line;
  stationIds: string[];
}

interface Stroke extends Run {
  path: Point[];
  /** How far to the right of the layout's positions it runs, to make room for another line. */
  shift: number;
  fewTrains: boolean;
  calls: Crossing[];
}

/** Where a stroke passes a station, and each way on from there with the stations that lie along it. */
interface Crossing {
  stationId: string;
  line: Line;
  at: Point;
  ways: { heading: Point; stationIds: string[] }[];
}

export interface Stop {
  id: string;
  name: string;
  at: Point;
  side: Side;
  calls: Crossing[];
  lines: Line[];
  /** Lines meet or part here, or a walk starts. */
  isInterchange: boolean;
  hasNamesake: boolean;
  /** Where the track ends, the heading that it would have gone on in. */
  beyond?: Point;
  oneWay?: { heading: Point; towards: string };
}

interface Diagram {
  strokes: Stroke[];
  stops: Stop[];
  walks: Point[][];
}

/** 1 where two runs share track in the same direction, -1 in opposite ones, and 0 where they share none. */
function sharing(one: Run, other: Run): number {
  const places = one.stationIds.map(id => other.stationIds.indexOf(id));
  const steps = places.map((place, i) => (place >= 0 && places[i - 1] >= 0 ? place - places[i - 1] : 0));
  return steps.find(step => Math.abs(step) === 1) ?? 0;
}

function strokeOf(run: Run, runs: Run[], layout: Layout): Stroke {
  const { line, stationIds } = run;
  const bundle = runs.filter(other => sharing(run, other));
  const shift = (bundle.indexOf(run) - (bundle.length - 1) / 2) * SIZES.lane * sharing(run, bundle[0]);

  const middle = [positionOf(layout, stationIds[0])];
  const indexes = stationIds.map((id, i) => {
    if (i > 0) middle.push(...pathBetween(layout, 'bends', stationIds[i - 1], id).slice(1));
    return middle.length - 1;
  });
  const path = parallel(middle, shift);

  const calls = stationIds.map((stationId, i) => {
    const [into, onward] = headingsAt(path, indexes[i]);
    const ways = [
      { heading: move([0, 0], into, -1), stationIds: stationIds.slice(0, i).reverse() },
      { heading: onward, stationIds: stationIds.slice(i + 1) },
    ];
    return { stationId, line, at: path[indexes[i]], ways: ways.filter(way => way.stationIds.length > 0) };
  });
  return { ...run, path, shift, calls, fewTrains: stationIds.join(' ') in layout.fewTrains };
}

function oneWayOf({ stationId, line, ways }: Crossing, { stations }: Network): Stop['oneWay'] {
  const rule = line.oneWay?.find(each => each.stationId === stationId);
  const towards = stations.find(({ id }) => id === rule?.towardsId);
  const way = towards && ways.find(({ stationIds }) => stationIds.includes(towards.id));
  return way && { heading: way.heading, towards: towards.name };
}

function stopOf(
  { id, name }: Network['stations'][number],
  strokes: Stroke[],
  network: Network,
  layout: Layout,
): Stop {
  const calls = strokes.flatMap(stroke => stroke.calls.filter(call => call.stationId === id));
  const neighbours = new Set(calls.flatMap(call => call.ways.map(way => way.stationIds[0])));
  const hasWalk = network.links.some(link => link.fromId === id && link.toId !== id);
  return {
    id,
    name,
    at: calls.length === 1 ? calls[0].at : positionOf(layout, id),
    side: layout.stations[id][2],
    calls,
    lines: [...new Set(calls.map(call => call.line))],
    isInterchange: hasWalk || calls.some(call => call.ways.length < neighbours.size),
    hasNamesake: network.stations.some(other => other.name === name && other.id !== id),
    beyond: neighbours.size === 1 ? move([0, 0], calls[0].ways[0].heading, -1) : undefined,
    oneWay: calls.map(call => oneWayOf(call, network)).find(Boolean),
  };
}

/** Puts the network where the layout says, or throws an error that says what to edit. */
export function buildDiagram(network: Network, layout: Layout): Diagram {
  checkLayout(network, layout);
  const runs = network.lines.flatMap(line =>
    [line.stationIds, ...line.branches].map(stationIds => ({ line, stationIds })),
  );
  const strokes = runs.map(run => strokeOf(run, runs, layout));
  return {
    strokes,
    stops: network.stations.map(station => stopOf(station, strokes, network, layout)),
    walks: network.links
      .filter(({ fromId, toId }) => fromId < toId)
      .map(({ fromId, toId }) => pathBetween(layout, 'walkBends', fromId, toId)),
  };
}
