import { dayTypeOf, type DayKind } from '../calendar';
import type { DatasetFile, Pattern } from '../dataset/format';
import { ZERO } from '../dataset/timing';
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

/** Writes a group's timings into `minutesLeft` from `base` on, and returns the quickest run of each hop. */
function addTimings({ minutesLeft }: Schedule, { timings }: Pattern, base: number): number[] {
  const quickest: number[] = new Array(timings[0].length).fill(Infinity);
  for (let t = 0, offset = base; t < timings.length; t++, offset++) {
    const timing = timings[t];
    for (let hop = timing.length - 1, left = 0; hop >= 0; hop--) {
      const minutes = timing.charCodeAt(hop) - ZERO;
      minutesLeft[++offset] = left += minutes;
      if (minutes < quickest[hop]) quickest[hop] = minutes;
    }
  }
  return quickest;
}

/** `base` is where the group's timings start in `minutesLeft`. */
function addTrains(schedule: Schedule, { pattern, dayType, first, count }: TrainGroup, base: number) {
  const { ends, timings, overtaken, minutesLeft } = schedule;
  const hops = pattern.timings[0].length;
  const trains = pattern[dayType];
  for (let i = 0, start = 0; i < count; i++) {
    const timing = base + trains.timings[i] * (hops + 1);
    timings[first + i] = timing;
    ends[first + i] = (start += trains.gaps[i]) + minutesLeft[timing + hops];
  }
  for (let i = 0; i < trains.overtaken.length; i++) overtaken[first + trains.overtaken[i]] = 1;
}

const slotsOf = ({ timings }: Pattern) => timings.length * (timings[0].length + 1);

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
    start.starting.push(group);
    groups.push(group);
    trainCount += count;
    slotCount += slotsOf(pattern);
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
  let base = 0;
  groups.forEach((group, index) => {
    addApproaches(group.start, addTimings(schedule, group.pattern, base));
    addTrains(schedule, group, base);
    schedule.groupOf.fill(index, group.first, group.first + group.count);
    base += slotsOf(group.pattern);
  });
  return schedule;
}
