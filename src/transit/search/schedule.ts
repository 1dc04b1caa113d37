import { dayTypeOf, type DayKind } from '../calendar';
import type { DatasetFile } from '../dataset/format';
import type { Station } from '../model';
import { addApproaches, addNodes, buildStops } from './buildGraph';
import type { Node, Stop, TrainGroup } from './graph';
import type { Target } from './target';

/** The trains of one kind of day. Times are minutes since the service day's midnight. */
export interface Schedule {
  stops: Stop[];
  nodes: Node[];
  groups: TrainGroup[];
  /** By train: when it reaches its terminus. */
  ends: Uint16Array;
  /** By train: where its timing starts in `minutesLeft`. */
  timings: Int32Array;
  /** By train: 1 if a later train from one of its nodes gets past it. */
  overtaken: Uint8Array;
  /** By train: its place in `groups`. */
  groupOf: Int32Array;
  /** Timing after timing, each by slot: minutes to the terminus, so [0, 3, 7, …]. */
  minutesLeft: Uint16Array;
  /** See `targetOf`. */
  targets: (Target | undefined)[];
}

/** Writes a group's timings into `minutesLeft` from `base` on, and returns where they end. */
function addTrains(schedule: Schedule, { pattern, dayType, first, count }: TrainGroup, base: number): number {
  const { ends, timings, overtaken, minutesLeft } = schedule;
  const hops = pattern.timings[0].length;
  let offset = base;
  for (let t = 0; t < pattern.timings.length; t++, offset++) {
    const timing = pattern.timings[t];
    for (let hop = hops - 1, left = 0; hop >= 0; hop--) minutesLeft[++offset] = left += timing[hop];
  }
  const trains = pattern[dayType];
  for (let i = 0, start = 0; i < count; i++) {
    const timing = base + trains.timings[i] * (hops + 1);
    timings[first + i] = timing;
    ends[first + i] = (start += trains.gaps[i]) + minutesLeft[timing + hops];
  }
  for (let i = 0; i < trains.overtaken.length; i++) overtaken[first + trains.overtaken[i]] = 1;
  return offset;
}

/** Each operator brings the trains of the timetable that it runs on this kind of day. */
export function buildSchedule(file: DatasetFile, stations: Station[], kind: DayKind): Schedule {
  const stops = buildStops(file, stations);
  const nodes: Node[] = [];
  const groups: TrainGroup[] = [];
  let trainCount = 0;
  let slotCount = 0;
  file.patterns.forEach(pattern => {
    const dayType = dayTypeOf(kind, file.lines[pattern.sections[0].line].mode);
    const count = pattern[dayType].gaps.length;
    if (count === 0) return;
    const start = addNodes(file, pattern, stops, nodes);
    const group = { pattern, dayType, start, first: trainCount, count };
    addApproaches(pattern, start);
    start.starting.push(group);
    groups.push(group);
    trainCount += count;
    slotCount += pattern.timings.length * (start.arrivalSlot + 1);
  });

  const schedule: Schedule = {
    stops,
    nodes,
    groups,
    ends: new Uint16Array(trainCount),
    timings: new Int32Array(trainCount),
    overtaken: new Uint8Array(trainCount),
    groupOf: new Int32Array(trainCount),
    minutesLeft: new Uint16Array(slotCount),
    targets: [],
  };
  groups.reduce((base, group) => addTrains(schedule, group, base), 0);
  groups.forEach(({ first, count }, index) => schedule.groupOf.fill(index, first, first + count));
  return schedule;
}
