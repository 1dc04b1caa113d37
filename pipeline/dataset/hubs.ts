import type { Node, Stop } from '../../src/transit/search/graph';
import type { Schedule } from '../../src/transit/search/schedule';
import { departuresOf, firstFrom, timeAt, TRAIN_MASK } from '../../src/transit/search/trains';

/** A train at the `at`th of its nodes. */
interface Call {
  schedule: Schedule;
  train: number;
  nodes: Node[];
  at: number;
}

const stopOf = (call: Call, shift: number): Stop | undefined => call.nodes[call.at + shift]?.stop;
const arrives = (call: Call, shift: number) =>
  timeAt(call.schedule, call.train, call.nodes[call.at + shift].arrivalSlot);
const leaves = (call: Call, shift: number) =>
  timeAt(call.schedule, call.train, call.nodes[call.at + shift].departureSlot);

/**
 * The stations where a change between two trains could as well be made: here, and along the track
 * that they share while the second runs behind. Empty if the change asks for no new hub: one is among
 * them already, or nobody needs it.
 */
function placesFor(hubs: Set<number>, off: Call, on: Call): Stop[] {
  if (stopOf(on, 1) === stopOf(off, -1) && !stopOf(on, 1)?.turnback) return [];
  const places = [off.nodes[off.at].stop];
  for (const step of [1, -1]) {
    const passes = step > 0 ? arrives : leaves;
    for (let shift = step; ; shift += step) {
      const stop = stopOf(off, shift);
      if (!stop || stop !== stopOf(on, shift) || passes(on, shift) < passes(off, shift)) break;
      // If the second ends here, staying aboard does as well. If the first starts here, so does waiting.
      if (!stopOf(step > 0 ? on : off, shift + step)) return [];
      if (arrives(off, shift) + stop.changeMinutes > leaves(on, shift)) continue;
      if (hubs.has(stop.index)) return [];
      places.push(stop);
    }
  }
  return places;
}

/** For each train at each station that is no hub yet, the places for each change onto a next train. */
function* changesIn(schedule: Schedule, hubs: Set<number>): Generator<number[]> {
  const nodesOf = schedule.groups.flatMap(({ start, count }) => {
    const nodes = [start];
    for (const node of nodes) if (node.next) nodes.push(node.next);
    return Array<Node[]>(count).fill(nodes);
  });
  for (const [train, nodes] of nodesOf.entries()) {
    for (const [at, { stop, arrivalSlot }] of nodes.entries()) {
      if (at === 0 || hubs.has(stop.index)) continue;
      const ready = timeAt(schedule, train, arrivalSlot) + stop.changeMinutes;
      for (const node of stop.nodes) {
        const departures = departuresOf(schedule, node);
        for (let i = firstFrom(departures, ready); i < departures.length; i++) {
          const next = departures[i] & TRAIN_MASK;
          const on = {
            schedule,
            train: next,
            nodes: nodesOf[next],
            at: nodesOf[next].length - 1 - node.stopsLeft,
          };
          const places = placesFor(hubs, { schedule, train, nodes, at }, on);
          if (places.length > 0) yield places.map(place => place.index);
          if (!schedule.overtaken[next]) break;
        }
      }
    }
  }
}

/** A small set of stations, beyond those given, with a place for every change that can matter. */
export function findHubs(schedules: Schedule[], given: number[]): number[] {
  const hubs = new Set(given);
  const choices = new Map<string, number[]>();
  for (const schedule of schedules) {
    for (const places of changesIn(schedule, hubs)) {
      if (places.length === 1) hubs.add(places[0]);
      else choices.set(places.sort((a, b) => a - b).join(), places);
    }
  }
  for (;;) {
    const votes = new Map<number, number>();
    for (const places of choices.values()) {
      if (!places.some(place => hubs.has(place))) {
        places.forEach(place => votes.set(place, (votes.get(place) ?? 0) + 1));
      }
    }
    if (votes.size === 0) return [...hubs].sort((a, b) => a - b);
    hubs.add([...votes].reduce((best, entry) => (entry[1] > best[1] ? entry : best))[0]);
  }
}
