import { departuresOf, firstFrom, timeAt, TRAIN_BITS, TRAIN_MASK } from './departures';
import type { Node, Stop } from './graph';
import {
  addLabel,
  earliestAt,
  NEVER,
  takeFresh,
  unbeatenAt,
  waitsBetterAt,
  type Boarding,
  type Label,
  type Labels,
} from './labels';
import { LEG, PART, STOP } from './rank';
import type { Schedule } from './schedule';
import { targetOf, type Target } from './target';

/** A query in the schedule's own terms. */
export interface Request {
  from: Stop;
  to: Stop;
  start: number;
  modeBits: number;
  extra: number;
  /** Whether the journey may begin with a walk. */
  mayWalkFirst: boolean;
}

interface State {
  schedule: Schedule;
  request: Request;
  target: Target;
  labels: Labels;
  /** The earliest arrival with fewer parts than the ways being tried, and so the time that they must beat. */
  limit: number;
}

/**
 * The breadth-first search. Each level boards one more train from the labels of the level before.
 * Returns the arrivals that no other beats on both rank and time.
 */
export function search(schedule: Schedule, request: Request): Label[] {
  const { from, to, start, extra } = request;
  const labels: Labels = { at: new Array(schedule.stops.length), fresh: [] };
  const state: State = { schedule, request, target: targetOf(schedule, to), labels, limit: NEVER };

  addLabel(labels, from, start, 0);
  let level = takeFresh(labels);
  for (let walk = from.walks; walk && request.mayWalkFirst; walk = walk.sibling) {
    addLabel(labels, walk.to, start + walk.minutes + extra, PART);
  }
  while (level.length > 0) {
    goOnFrom(state, level, boardForDestination);
    state.limit = earliestAt(labels, to);
    goOnFrom(state, level, boardForHubs);
    level = takeFresh(labels);
  }
  return unbeatenAt(labels, to);
}

/** Boards from each label of a level, unless even the quickest trains from there could not beat the limit. */
function goOnFrom(state: State, level: Label[], board: typeof boardForHubs) {
  const { limit, target } = state;
  for (let i = 0, count = level.length; i < count; i++) {
    const label = level[i];
    const tooLate = limit - target.leastMinutes[label.stop.index];
    if (label.time < tooLate && label.stop !== target.stop) board(state, label, tooLate);
  }
}

function boardForDestination(state: State, label: Label, tooLate: number) {
  const { exits } = state.target;
  for (let node = label.stop.leaving; node; node = node.sibling) {
    if (exits[node.index] >= 0) boardNextTrain(state, label, node, tooLate, rideToDestination);
  }
}

function boardForHubs(state: State, label: Label, tooLate: number) {
  for (let node = label.stop.leaving; node; node = node.sibling) {
    const hub = node.nextHub;
    if (!hub) continue;
    const rankThere = label.rank + (node.stopsLeft - hub.stopsLeft) * STOP;
    if (waitsBetterAt(state.labels, hub.stop, label.time, rankThere)) continue;
    boardNextTrain(state, label, node, tooLate, rideToHubs);
  }
}

/** The first train that can be caught, and the one after it for as long as that may get past. */
function boardNextTrain(state: State, from: Label, node: Node, tooLate: number, ride: typeof rideToHubs) {
  if (!(node.modeBit & state.request.modeBits)) return;
  const departures = departuresOf(state.schedule, node);
  for (let i = firstFrom(departures, from.time); i < departures.length; i++) {
    const departure = departures[i];
    const time = departure >> TRAIN_BITS;
    if (time >= tooLate) return;
    const train = departure & TRAIN_MASK;
    ride(state, { from, node, train, time });
    if (!state.schedule.overtaken[train]) return;
  }
}

/** The rank of a rider who stays aboard to the end of the line. Each stop short of that takes `STOP` off. */
const rankAtEnd = ({ from, node }: Boarding) => from.rank + PART + node.stopsLeft * STOP + LEG;

function rideToDestination({ schedule, target, labels }: State, boarding: Boarding) {
  const exit = schedule.nodes[target.exits[boarding.node.index]];
  const time = timeAt(schedule, boarding.train, exit.arrivalSlot);
  addLabel(labels, exit.stop, time, rankAtEnd(boarding) - exit.stopsLeft * STOP, boarding, exit);
}

/** Gets off at each hub ahead, to change there or to walk on, for as long as that could beat the limit. */
function rideToHubs({ schedule, request, target, labels, limit }: State, boarding: Boarding) {
  const { leastMinutes } = target;
  const fullRank = rankAtEnd(boarding);
  for (let node = boarding.node.nextHub; node && node.stop !== request.to; node = node.nextHub) {
    const { stop } = node;
    const time = timeAt(schedule, boarding.train, node.arrivalSlot) + request.extra;
    const tooLate = limit - leastMinutes[stop.index];
    if (time >= tooLate) return;
    const rank = fullRank - node.stopsLeft * STOP;
    const changed = time + stop.changeMinutes;
    if (changed < tooLate) addLabel(labels, stop, changed, rank, boarding, node);
    for (let walk = stop.walks; walk; walk = walk.sibling) {
      const walked = time + walk.minutes;
      if (walked >= limit - leastMinutes[walk.to.index]) continue;
      if (walk.to === request.to) addLabel(labels, walk.to, walked, rank + PART, boarding, node);
      else if (!walk.endsOnly) addLabel(labels, walk.to, walked, rank, boarding, node);
    }
  }
}
