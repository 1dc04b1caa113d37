import type { DatasetFile, Pattern } from '../dataset/format';
import type { DayType } from '../model';
import { findBranches, findStretches } from './branches';
import { MODE_BITS, type Node, type Stop, type TrainGroup } from './graph';

/** The trains of one day type. Times are minutes since the service day's midnight. */
export interface Schedule {
  dayType: DayType;
  stops: Stop[];
  groups: TrainGroup[];
  /** By train: when it reaches its terminus. */
  ends: Uint16Array;
  /** By train: where its timing starts in `minutesLeft`. */
  timings: Int32Array;
  /** By train: 1 if a later train from one of its nodes gets past it. */
  overtaken: Uint8Array;
  /** Timing after timing, each by slot: minutes to the terminus, so [0, 3, 7, …]. */
  minutesLeft: Uint16Array;
}

function link(a: Stop, b: Stop) {
  if (a.neighbours.includes(b)) return;
  a.neighbours.push(b);
  b.neighbours.push(a);
}

function buildStops(file: DatasetFile): Stop[] {
  const stops = file.stations.map(({ id, change }, index): Stop => ({
    id,
    index,
    changeMinutes: change,
    walks: [],
    nodes: [],
    neighbours: [],
    hub: false,
    turnback: false,
    stretch: 0,
    branch: undefined,
    labels: undefined,
  }));
  file.hubs.forEach(station => (stops[station].hub = true));
  file.turnbacks.forEach(station => (stops[station].turnback = true));
  file.walks.forEach(({ from, to, minutes }) => {
    stops[from].walks.push({ to: stops[to], minutes });
    link(stops[from], stops[to]);
  });
  return stops;
}

function createNode(
  stop: Stop,
  line: number,
  modeBit: number,
  arrivalSlot: number,
  next: Node | undefined,
): Node {
  const hubIsNext = !next || next.stop.hub;
  const node: Node = {
    stop,
    line,
    modeBit,
    next,
    nextHub: hubIsNext ? next : next.nextHub,
    beforeHub: hubIsNext ? stop : next.beforeHub,
    stopsLeft: next ? next.stopsLeft + 1 : 0,
    arrivalSlot,
    departureSlot: next ? next.arrivalSlot + 1 : 0,
    feeders: [],
    branch: undefined,
    starting: [],
    departures: undefined,
  };
  if (next) {
    stop.nodes.push(node);
    link(stop, next.stop);
  }
  return node;
}

/** Threads a pattern through the nodes from its terminus backwards, and returns its first. */
function addNodes(file: DatasetFile, pattern: Pattern, stops: Stop[], termini: Node[][]): Node {
  let node: Node | undefined;
  for (let s = pattern.sections.length - 1; s >= 0; s--) {
    const { line, stations } = pattern.sections[s];
    // The station where two sections meet is one node, which belongs to the later one.
    for (let i = stations.length - (node ? 2 : 1); i >= 0; i--) {
      const stop = stops[stations[i]];
      const slot: number = node ? node.arrivalSlot + (i === 0 && s > 0 ? 2 : 1) : 0;
      const known: Node[] = node ? node.feeders : (termini[stop.index] ??= []);
      let k = 0;
      while (
        k < known.length &&
        (known[k].stop !== stop || known[k].line !== line || known[k].arrivalSlot !== slot)
      ) {
        k++;
      }
      node = known[k] ??= createNode(stop, line, MODE_BITS[file.lines[line].mode], slot, node);
    }
  }
  return node as Node;
}

export function buildSchedule(file: DatasetFile, dayType: DayType): Schedule {
  const stops = buildStops(file);
  const patterns = file.patterns.filter(pattern => pattern[dayType].gaps.length > 0);
  const trainCount = patterns.reduce((count, pattern) => count + pattern[dayType].gaps.length, 0);
  const slotCount = patterns.reduce(
    (count, { timings }) => count + timings.length * (timings[0].length + 1),
    0,
  );
  const ends = new Uint16Array(trainCount);
  const timings = new Int32Array(trainCount);
  const overtaken = new Uint8Array(trainCount);
  const minutesLeft = new Uint16Array(slotCount);

  const groups: TrainGroup[] = [];
  const termini: Node[][] = [];
  for (let p = 0, first = 0, base = 0; p < patterns.length; p++) {
    const pattern = patterns[p];
    const hops = pattern.timings[0].length;
    for (let t = 0; t < pattern.timings.length; t++) {
      const timing = pattern.timings[t];
      const offset = base + t * (hops + 1);
      for (let slot = 1, left = 0; slot <= hops; slot++) {
        minutesLeft[offset + slot] = left += timing[hops - slot];
      }
    }
    const trains = pattern[dayType];
    const count = trains.gaps.length;
    for (let i = 0, start = 0; i < count; i++) {
      const offset = base + trains.timings[i] * (hops + 1);
      timings[first + i] = offset;
      ends[first + i] = (start += trains.gaps[i]) + minutesLeft[offset + hops];
    }
    for (let i = 0; i < trains.overtaken.length; i++) overtaken[first + trains.overtaken[i]] = 1;
    groups[p] = { pattern, start: addNodes(file, pattern, stops, termini), first, count };
    groups[p].start.starting.push(groups[p]);
    first += count;
    base += pattern.timings.length * (hops + 1);
  }
  findBranches(stops);
  findStretches(stops);
  return { dayType, stops, groups, ends, timings, overtaken, minutesLeft };
}
