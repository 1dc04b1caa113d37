import { EXTRAS } from '../../src/transit/model';
import { departuresOf, firstFrom, timeAt, TRAIN_MASK } from '../../src/transit/search/departures';
import type { Node, Stop } from '../../src/transit/search/graph';
import type { Schedule } from '../../src/transit/search/schedule';

const MOST_EXTRA = Math.max(...EXTRAS);

/** A train at the `at`th of its nodes. */
interface TrainAt {
  schedule: Schedule;
  train: number;
  nodes: Node[];
  at: number;
}

const stopOf = ({ nodes, at }: TrainAt, shift: number): Stop | undefined =>
  at + shift >= 0 ? nodes[at + shift]?.stop : undefined;
const arrives = ({ schedule, train, nodes, at }: TrainAt, shift: number) =>
  timeAt(schedule, train, nodes[at + shift].arrivalSlot);
const leaves = ({ schedule, train, nodes, at }: TrainAt, shift: number) =>
  timeAt(schedule, train, nodes[at + shift].departureSlot);

/** The most extra time that a rider can ask for and still make the change. Below zero, nobody makes it. */
const extraAllowed = (off: TrainAt, on: TrainAt, shift: number) =>
  Math.min(
    MOST_EXTRA,
    leaves(on, shift) - arrives(off, shift) - off.nodes[off.at + shift].stop.changeMinutes,
  );

/**
 * The stations where a change between two trains could as well be made: here, and along the track that
 * they share while the second runs behind. Empty if the change asks for no new hub: one is among them
 * already, or nobody needs it.
 */
function stationsFor(hubs: Set<number>, off: TrainAt, on: TrainAt): number[] {
  const extra = extraAllowed(off, on, 0);
  const stations = [off.nodes[off.at].stop.index];
  for (const step of [1, -1]) {
    const passes = step > 0 ? arrives : leaves;
    for (let shift = step; ; shift += step) {
      const stop = stopOf(off, shift);
      if (!stop || stop !== stopOf(on, shift)) break;
      const hasGotPast = passes(on, shift) < passes(off, shift);
      if (hasGotPast) break;
      // If the second ends here, staying aboard does as well. If the first starts here, so does waiting.
      if (!stopOf(step > 0 ? on : off, shift + step)) return [];
      const suitsSameRiders = extraAllowed(off, on, shift) >= extra;
      if (!suitsSameRiders) continue;
      if (hubs.has(stop.index)) return [];
      stations.push(stop.index);
    }
  }
  return stations;
}

/** Calls `visit` with each change onto a train that is the next for some rider, at a station that is no hub yet. */
function eachChange(
  schedule: Schedule,
  hubs: Set<number>,
  turnbacks: Set<number>,
  visit: (off: TrainAt, on: TrainAt) => void,
) {
  const paths = schedule.groups.map(({ start }) => {
    const nodes = [start];
    for (const node of nodes) if (node.next) nodes.push(node.next);
    return nodes;
  });
  function trainAt(train: number, node: Node): TrainAt {
    const nodes = paths[schedule.groupOf[train]];
    return { schedule, train, nodes, at: nodes.length - 1 - node.stopsLeft };
  }
  function changeAt(off: TrainAt, node: Node) {
    const departures = departuresOf(schedule, node);
    let i = firstFrom(departures, arrives(off, 0) + node.stop.changeMinutes);
    while (i < departures.length) {
      const on = trainAt(departures[i] & TRAIN_MASK, node);
      visit(off, on);
      const suitsEveryRider = extraAllowed(off, on, 0) === MOST_EXTRA;
      if (schedule.overtaken[on.train]) i++;
      else if (suitsEveryRider) return;
      else i = firstFrom(departures, leaves(on, 0) + 1);
    }
  }
  schedule.groupOf.forEach((group, train) => {
    for (const arrival of paths[group].slice(1)) {
      if (hubs.has(arrival.stop.index)) continue;
      const off = trainAt(train, arrival);
      const before = off.nodes[off.at - 1].stop;
      for (let node = arrival.stop.leaving; node; node = node.sibling) {
        const goesBackInVain = node.next?.stop === before && !turnbacks.has(before.index);
        if (!goesBackInVain) changeAt(off, node);
      }
    }
  });
}

/** A small set of stations, beyond those given, with a place for every change that can matter to any rider. */
export function findHubs(schedules: Schedule[], given: number[], turnbacks: number[]): number[] {
  const hubs = new Set(given);
  const choices = new Map<string, number[]>();
  for (const schedule of schedules) {
    eachChange(schedule, hubs, new Set(turnbacks), (off, on) => {
      const stations = stationsFor(hubs, off, on);
      if (stations.length === 1) hubs.add(stations[0]);
      if (stations.length > 1) choices.set(stations.sort((a, b) => a - b).join(), stations);
    });
  }
  for (;;) {
    const votes = new Map<number, number>();
    for (const stations of choices.values()) {
      if (!stations.some(station => hubs.has(station))) {
        stations.forEach(station => votes.set(station, (votes.get(station) ?? 0) + 1));
      }
    }
    if (votes.size === 0) return [...hubs].sort((a, b) => a - b);
    hubs.add([...votes].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0]);
  }
}
