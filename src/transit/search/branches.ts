import type { Stop } from './graph';

const depthOf = (stop: Stop) => (stop.branch ? stop.branch.depth : 0);

/**
 * Cuts the network into branches at each station that is the only way from one side to the other
 * (its biconnected components). A turnback is not cut at, since a detour from there can pay.
 */
export function findBranches(stops: Stop[]) {
  const visits: { stop: Stop; parent: Stop; lowest: number }[] = [];
  const order = new Int32Array(stops.length).fill(-1);

  /** Returns the earliest visit that anything beyond this station is linked to. */
  function explore(stop: Stop, parent: Stop): number {
    const visit = { stop, parent, lowest: visits.length };
    order[stop.index] = visits.push(visit) - 1;
    for (let i = 0; i < stop.neighbours.length; i++) {
      const seen = order[stop.neighbours[i].index];
      visit.lowest = Math.min(visit.lowest, seen < 0 ? explore(stop.neighbours[i], stop) : seen);
    }
    return visit.lowest;
  }
  explore(stops[0], stops[0]);

  const aroundFirst = { gate: stops[0], depth: 1, open: false };
  visits.slice(1).forEach(({ stop, parent, lowest }) => {
    const cut = lowest >= order[parent.index] && !parent.turnback;
    stop.branch = cut
      ? { gate: parent, depth: depthOf(parent) + 1, open: false }
      : (parent.branch ?? aroundFirst);
  });
  stops.forEach(stop =>
    stop.nodes.forEach(node => {
      const ahead = node.next?.stop ?? stop;
      node.branch = (order[ahead.index] > order[stop.index] ? ahead : stop).branch;
    }),
  );
}

/** Opens or closes the branches between two stations, and returns the gate of the outermost. */
export function setBranchesBetween(a: Stop, b: Stop, open: boolean): Stop {
  if (depthOf(a) < depthOf(b)) return setBranchesBetween(b, a, open);
  if (a === b || !a.branch) return a;
  a.branch.open = open;
  return setBranchesBetween(a.branch.gate, b, open);
}

/** Numbers the runs of stations between hubs, so that a ride can leap all but the destination's. */
export function findStretches(stops: Stop[]) {
  function spread(stop: Stop, stretch: number) {
    if (stop.hub || stop.stretch) return;
    stop.stretch = stretch;
    for (let i = 0; i < stop.neighbours.length; i++) spread(stop.neighbours[i], stretch);
  }
  stops.forEach(stop => spread(stop, stop.index + 1));
}
