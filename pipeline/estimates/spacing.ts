/** An estimated train. It may be moved, but not outside its pattern's first and last. */
export interface EstimatedTrain {
  start: number;
  earliest: number;
  latest: number;
  /** Each hop from a station to the next, and how long after its start the train begins it. */
  hops: Map<string, number>;
}

/**
 * Patterns are summarised one by one, so their trains would bunch on a track that they share, where
 * real ones take turns. This evens each train out with its neighbours on the busiest hop that it runs.
 */
export function evenOut(trains: EstimatedTrain[]) {
  const tracks = new Map<string, { train: EstimatedTrain; offset: number }[]>();
  for (const train of trains) {
    train.hops.forEach(
      (offset, hop) => tracks.get(hop)?.push({ train, offset }) ?? tracks.set(hop, [{ train, offset }]),
    );
  }
  const settled = new Set<EstimatedTrain>();
  for (const track of [...tracks.values()].sort((a, b) => b.length - a.length)) {
    const timeOf = ({ train, offset }: (typeof track)[number]) => train.start + offset;
    track.sort((a, b) => timeOf(a) - timeOf(b));
    track.slice(1, -1).forEach(({ train, offset }, before) => {
      if (settled.has(train)) return;
      const midway = (timeOf(track[before]) + timeOf(track[before + 2])) / 2 - offset;
      train.start = Math.min(train.latest, Math.max(train.earliest, midway));
    });
    for (const { train } of track) {
      train.start = Math.round(train.start);
      settled.add(train);
    }
  }
}
