import { setBranchesBetween } from './branches';
import type { Boarding, Label, Node, Stop } from './graph';
import { LEG, PART, STOP } from './rank';
import type { Schedule } from './schedule';
import { departuresOf, firstFrom, timeAt, TRAIN_BITS, TRAIN_MASK } from './trains';

/** Later than any train. A beaten label is given this time. */
const NEVER = 1 << 20;

/** Of two equal ways, the one that changes sooner wins, and then the one that leaves first. */
const winsTie = (ours?: Boarding, theirs?: Boarding) =>
  ours && theirs && (ours.from === theirs.from ? ours.time < theirs.time : ours.from.time < theirs.from.time);

/** Whether each train still to leave with the same stops ahead stays behind the rider's own. */
const stayingAboardWins = (schedule: Schedule, { boarding, time }: Label, node: Node) =>
  boarding &&
  !schedule.overtaken[boarding.train] &&
  time > timeAt(schedule, boarding.train, node.departureSlot);

/**
 * The breadth-first search. Each level boards one more train from the labels of the level before.
 * Returns the arrivals that no other beats on both rank and time.
 */
export function search(schedule: Schedule, from: Stop, to: Stop, start: number, modeBits: number): Label[] {
  const { ends, timings, minutesLeft, overtaken } = schedule;
  const queue: Label[] = [];
  const gate = setBranchesBetween(from, to, true);
  const lastStretch = to.stretch || -1;

  function reach(
    stop: Stop,
    time: number,
    rank: number,
    boarding?: Boarding,
    alighted?: Node,
    cameFrom?: Stop,
  ) {
    for (let rival = stop.labels; rival; rival = rival.rival) {
      const asGood = rival.time <= time && rival.rank <= rank;
      if (asGood && (rival.time < time || rival.rank < rank || !winsTie(boarding, rival.boarding))) return;
      if (time <= rival.time && rank <= rival.rank) rival.time = NEVER;
    }
    stop.labels = { stop, time, rank, boarding, alighted, cameFrom, rival: stop.labels };
    queue[queue.length] = stop.labels;
  }

  /** Gets off at each hub on the way, and at the destination, until `limit`. */
  function ride(boarding: Boarding, limit: number) {
    const end = ends[boarding.train];
    const timing = timings[boarding.train];
    for (let node = boarding.node; node.next;) {
      const cameFrom = node.beforeHub.turnback ? undefined : node.beforeHub;
      const ahead = node.next.stop.stretch === lastStretch ? node.next : node.nextHub;
      if (!ahead) return;
      node = ahead;
      const { stop } = node;
      if (stop !== to && !(stop.hub && (stop === gate || stop.branch?.open))) continue;
      const time = end - minutesLeft[timing + node.arrivalSlot];
      if (time >= limit) return;
      const rank = boarding.from.rank + PART + (boarding.node.stopsLeft - node.stopsLeft) * STOP + LEG;
      if (stop === to) return reach(to, time, rank, boarding, node);
      reach(stop, time + stop.changeMinutes, rank, boarding, node, cameFrom);
      for (let i = 0; i < stop.walks.length; i++) {
        const walk = stop.walks[i];
        reach(walk.to, time + walk.minutes, walk.to === to ? rank + PART : rank, boarding, node);
      }
    }
  }

  reach(from, start, 0);
  from.walks.forEach(walk => reach(walk.to, start + walk.minutes, PART));

  for (let head = 0; head < queue.length; head++) {
    const label = queue[head];
    // Going on is worth it only to beat each arrival that would rank higher.
    let limit = NEVER;
    for (let arrival = to.labels; arrival; arrival = arrival.rival) {
      if (arrival.time < limit && arrival.rank <= label.rank + PART + STOP) limit = arrival.time;
    }
    if (label.stop === to || label.time >= limit) continue;
    const { nodes } = label.stop;
    for (let n = 0; n < nodes.length; n++) {
      const node = nodes[n];
      if (!node.branch?.open || !(node.modeBit & modeBits) || node.next?.stop === label.cameFrom) continue;
      if (node === label.alighted && stayingAboardWins(schedule, label, node)) continue;
      const departures = departuresOf(schedule, node);
      for (let i = firstFrom(departures, label.time); i < departures.length; i++) {
        const time = departures[i] >> TRAIN_BITS;
        const train = departures[i] & TRAIN_MASK;
        if (time < limit) ride({ from: label, node, train, time }, limit);
        if (!overtaken[train]) break;
      }
    }
  }

  const arrivals: Label[] = [];
  for (let arrival = to.labels; arrival; arrival = arrival.rival) {
    if (arrival.time < NEVER) arrivals.push(arrival);
  }
  for (let i = 0; i < queue.length; i++) queue[i].stop.labels = undefined;
  setBranchesBetween(from, to, false);
  return arrivals;
}
