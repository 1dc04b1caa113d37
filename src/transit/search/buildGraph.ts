import type { DatasetFile, Pattern } from '../dataset/format';
import type { Line, Station } from '../model';
import { bitsOf, MODE_BITS, type Node, type Stop } from './graph';

export function buildStops(file: DatasetFile, stations: Station[]): Stop[] {
  const stops = file.stations.map(({ id, change }, index): Stop => ({
    id,
    index,
    modeBits: bitsOf(stations[index].modes),
    changeMinutes: change,
    walks: undefined,
    leaving: undefined,
    nodes: [],
    approaches: [],
    hub: false,
  }));
  file.hubs.forEach(station => (stops[station].hub = true));
  file.walks.forEach(({ from, to, minutes }) => {
    const endsOnly = stops[from].modeBits === stops[to].modeBits;
    stops[from].walks = { to: stops[to], minutes, endsOnly, sibling: stops[from].walks };
    stops[to].approaches.push({ from: stops[from], length: minutes });
  });
  return stops;
}

/** The node at a station from which a line's trains go on to `next`. It is made if no pattern has yet. */
function nodeAt(nodes: Node[], stop: Stop, line: Line, arrivalSlot: number, next: Node | undefined): Node {
  const known = next ? next.feeders : stop.nodes;
  for (let i = 0; i < known.length; i++) {
    const node = known[i];
    if (node.stop === stop && node.lineId === line.id && node.arrivalSlot === arrivalSlot) return node;
  }
  const node: Node = {
    index: nodes.length,
    stop,
    lineId: line.id,
    modeBit: MODE_BITS[line.mode],
    next,
    nextHub: !next || next.stop.hub ? next : next.nextHub,
    sibling: stop.leaving,
    stopsLeft: next ? next.stopsLeft + 1 : 0,
    arrivalSlot,
    departureSlot: next ? next.arrivalSlot + 1 : 0,
    feeders: [],
    starting: [],
    departures: undefined,
  };
  nodes.push(node);
  stop.nodes.push(node);
  if (next) {
    stop.leaving = node;
    next.feeders.push(node);
  }
  return node;
}

/** Threads a pattern through the nodes from its terminus backwards, and returns its first. */
export function addNodes(file: DatasetFile, pattern: Pattern, stops: Stop[], nodes: Node[]): Node {
  let node: Node | undefined;
  for (let s = pattern.sections.length - 1; s >= 0; s--) {
    const { line, stations } = pattern.sections[s];
    // The station where two sections meet is one node, which belongs to the later one.
    for (let i = stations.length - (node ? 2 : 1); i >= 0; i--) {
      const slot: number = node ? node.arrivalSlot + (i === 0 && s > 0 ? 2 : 1) : 0;
      node = nodeAt(nodes, stops[stations[i]], file.lines[line], slot, node);
    }
  }
  return node as Node;
}

function approachOf({ approaches }: Stop, from: Stop) {
  let known = 0;
  while (known < approaches.length && approaches[known].from !== from) known++;
  return (approaches[known] ??= { from, length: Infinity });
}

/** Notes, at each station of a pattern, its quickest run from the station before. */
export function addApproaches(start: Node, quickestByHop: number[]) {
  for (let node = start; node.next; node = node.next) {
    const approach = approachOf(node.next.stop, node.stop);
    const minutes = quickestByHop[start.departureSlot - node.departureSlot];
    if (minutes < approach.length) approach.length = minutes;
  }
}
