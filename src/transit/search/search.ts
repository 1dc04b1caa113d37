import { setBranchesBetween } from './branches';
import type { Label, Node, Stop } from './graph';
import { LEG, PART, STOP } from './rank';
import type { Schedule } from './schedule';
import { departuresOf, firstFrom, timeAt, TRAIN_BITS, TRAIN_MASK } from './trains';

/** Later than any train. A beaten label is given this time. */
const NEVER = 1 << 20;

/**
 * The breadth-first search. Each level boards one more train from the labels of the level before.
 * Returns the arrivals that no other beats on both rank and time.
 */
export function search(schedule: Schedule, from: Stop, to: Stop, start: number, modeBits: number): Label[] {
  const { ends, timings, minutesLeft, overtaken } = schedule;
  const queue: Label[] = [];
  const gate = setBranchesBetween(from, to, true);
  const lastStretch = to.stretch || -1;

  /** Of two equal ways, the one that changes sooner, and then the one that leaves first. */
  function winsTie(rival: Label, previous: Label, boarded: Node, train: number) {
    if (rival.previous !== previous) {
      return rival.previous !== undefined && previous.time < rival.previous.time;
    }
    return (
      timeAt(schedule, train, boarded.departureSlot) <
      timeAt(schedule, rival.train, (rival.boarded as Node).departureSlot)
    );
  }

  /** Whether each train still to leave with the same stops ahead stays behind the rider's own. */
  const stayingAboardWins = ({ train, time }: Label, node: Node) =>
    !overtaken[train] && time > timeAt(schedule, train, node.departureSlot);

  function reach(
    stop: Stop,
    time: number,
    rank: number,
    previous?: Label,
    boarded?: Node,
    alighted?: Node,
    train?: number,
    cameFrom?: Stop,
  ) {
    for (let rival = stop.labels; rival; rival = rival.rival) {
      if (rival.time <= time && rival.rank <= rank) {
        if (
          rival.time < time ||
          rival.rank < rank ||
          !winsTie(rival, previous as Label, boarded as Node, train as number)
        ) {
          return;
        }
      }
      if (time <= rival.time && rank <= rival.rank) rival.time = NEVER;
    }
    queue[queue.length] = stop.labels = {
      stop,
      time,
      rank,
      previous,
      boarded,
      alighted,
      train: train ?? -1,
      cameFrom,
      rival: stop.labels,
    };
  }

  function ride(label: Label, boarded: Node, train: number, limit: number) {
    const end = ends[train];
    const timing = timings[train];
    for (let node = boarded; node.next;) {
      const { beforeHub } = node;
      const ahead = node.next.stop.stretch === lastStretch ? node.next : node.nextHub;
      if (!ahead) return;
      node = ahead;
      const { stop } = node;
      if (stop !== to && !(stop.hub && (stop === gate || stop.branch?.open))) continue;
      const time = end - minutesLeft[timing + node.arrivalSlot];
      if (time >= limit) return;
      const rank = label.rank + PART + (boarded.stopsLeft - node.stopsLeft) * STOP + LEG;
      if (stop === to) return reach(to, time, rank, label, boarded, node, train);
      reach(
        stop,
        time + stop.changeMinutes,
        rank,
        label,
        boarded,
        node,
        train,
        beforeHub.turnback ? undefined : beforeHub,
      );
      for (let i = 0; i < stop.walks.length; i++) {
        const walk = stop.walks[i];
        reach(walk.to, time + walk.minutes, walk.to === to ? rank + PART : rank, label, boarded, node, train);
      }
    }
  }

  reach(from, start, 0);
  from.walks.forEach(walk => reach(walk.to, start + walk.minutes, PART));

  for (let head = 0; head < queue.length; head++) {
    const label = queue[head];
    let limit = NEVER;
    for (let arrival = to.labels; arrival; arrival = arrival.rival) {
      if (arrival.time < limit && arrival.rank <= label.rank + PART + STOP) limit = arrival.time;
    }
    if (label.stop === to || label.time >= limit) continue;
    const { nodes } = label.stop;
    for (let n = 0; n < nodes.length; n++) {
      const node = nodes[n];
      if (!node.branch?.open || !(node.modeBit & modeBits) || node.next?.stop === label.cameFrom) continue;
      if (node === label.alighted && stayingAboardWins(label, node)) continue;
      const departures = departuresOf(schedule, node);
      for (
        let i = firstFrom(departures, label.time);
        i < departures.length && departures[i] >> TRAIN_BITS < limit;
        i++
      ) {
        const train = departures[i] & TRAIN_MASK;
        ride(label, node, train, limit);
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
