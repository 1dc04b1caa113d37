import type { Edge, Link } from '../../src/transit/model';

/**
 * The stations where leaving and coming back can beat staying: where that is quicker than the
 * change time, or where it joins two walks, which may not be chained.
 */
export function findTurnbacks(links: Link[], edges: Edge[]): string[] {
  const changes = new Map(
    links.filter(link => link.fromId === link.toId).map(link => [link.fromId, link.minutes]),
  );
  const walks = links.filter(link => link.fromId !== link.toId);
  const quickestLink = Math.min(...links.map(link => link.minutes));
  const quickestRide = new Map<string, number>();
  for (const { fromId, toId, minutes } of edges) {
    for (const id of [fromId, toId]) {
      quickestRide.set(id, Math.min(minutes, quickestRide.get(id) ?? Infinity));
    }
  }
  const beatsChange = (walk: Link) =>
    [walk.fromId, walk.toId].some(id => walk.minutes < (changes.get(id) ?? 0));

  return [...changes]
    .filter(([id, minutes]) => {
      const own = walks.filter(walk => walk.fromId === id || walk.toId === id);
      const neighbours = new Set(own.map(walk => (walk.fromId === id ? walk.toId : walk.fromId)));
      return (
        neighbours.size > 1 ||
        own.some(beatsChange) ||
        2 * (quickestRide.get(id) ?? 0) + quickestLink < minutes
      );
    })
    .map(([id]) => id);
}
