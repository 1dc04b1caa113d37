import type { Node, TrainGroup } from './graph';
import type { Schedule } from './schedule';

export const TRAIN_BITS = 20;
export const TRAIN_MASK = (1 << TRAIN_BITS) - 1;

export const timeAt = (schedule: Schedule, train: number, slot: number): number =>
  schedule.ends[train] - schedule.minutesLeft[schedule.timings[train] + slot];

/** The patterns that run through a node. */
function groupsThrough(node: Node, groups: TrainGroup[] = []): TrainGroup[] {
  for (let i = 0; i < node.starting.length; i++) groups.push(node.starting[i]);
  for (let i = 0; i < node.feeders.length; i++) groupsThrough(node.feeders[i], groups);
  return groups;
}

/** A node's trains in order of departure, each as `time << TRAIN_BITS | train`. Built on first use. */
export function departuresOf(schedule: Schedule, node: Node): number[] {
  if (node.departures) return node.departures;
  const { ends, timings, minutesLeft } = schedule;
  const slot = node.departureSlot;
  const groups = groupsThrough(node);
  const departures = new Int32Array(groups.reduce((count, group) => count + group.count, 0));
  for (let g = 0, filled = 0; g < groups.length; g++) {
    const { first, count } = groups[g];
    for (let train = first; train < first + count; train++) {
      departures[filled++] = ((ends[train] - minutesLeft[timings[train] + slot]) << TRAIN_BITS) | train;
    }
  }
  // Hermes sorts a typed array faster, and reads a plain one faster.
  return (node.departures = Array.prototype.slice.call(departures.sort()));
}

/** The place in `departures` of the first train at or after `time`, or their length. */
export function firstFrom(departures: number[], time: number): number {
  const wanted = time * (TRAIN_MASK + 1);
  let low = 0;
  let high = departures.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (departures[middle] < wanted) low = middle + 1;
    else high = middle;
  }
  return low;
}
