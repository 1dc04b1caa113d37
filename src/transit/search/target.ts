import { shortestTo } from '../shortest';
import type { Node, Stop } from './graph';
import type { Schedule } from './schedule';

/** Room for every destination of today's network. In a far larger one they share places. */
const NODES_KEPT = 1 << 18;

/** What the graph says of one destination, whatever the origin, time, modes or pace. */
export interface Target {
  stop: Stop;
  /** By station: the least that the rest can take, on the quickest trains and with no wait or change. */
  leastMinutes: Int32Array;
  /** By node: the node at which its trains next call at the destination, or -1. */
  exits: Int32Array;
}

function exitsTo({ nodes }: Schedule, to: Stop): Int32Array {
  const exits = new Int32Array(nodes.length).fill(-1);
  function markBefore({ feeders }: Node, exit: Node) {
    for (let i = 0; i < feeders.length; i++) {
      exits[feeders[i].index] = exit.index;
      if (feeders[i].stop !== to) markBefore(feeders[i], exit);
    }
  }
  to.nodes.forEach(exit => markBefore(exit, exit));
  return exits;
}

/** Built when a destination is first asked for. */
export function targetOf(schedule: Schedule, stop: Stop): Target {
  const place = stop.index % Math.ceil(NODES_KEPT / schedule.nodes.length);
  const kept = schedule.targets[place];
  if (kept?.stop === stop) return kept;
  const target = {
    stop,
    leastMinutes: shortestTo(stop, schedule.stops.length),
    exits: exitsTo(schedule, stop),
  };
  return (schedule.targets[place] = target);
}
