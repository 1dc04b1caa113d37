import type { Node, Stop } from './graph';

/** Later than any train. A beaten label is given this time. */
export const NEVER = 1 << 20;

export interface Boarding {
  from: Label;
  node: Node;
  train: number;
  time: number;
}

/** One way of being ready to board at a station, or of having arrived. */
export interface Label {
  stop: Stop;
  time: number;
  /** Lower ranks first: see `rank.ts`. */
  rank: number;
  /** The last ride. Missing before the first. */
  boarding: Boarding | undefined;
  alighted: Node | undefined;
  /** The next label at the same station. */
  rival: Label | undefined;
}

/** All that one search has found. */
export interface Labels {
  /** By station: the first of its labels. */
  at: (Label | undefined)[];
  /** Those that the next level will go on from. */
  fresh: Label[];
}

/**
 * Of two equal ways, the one that changes sooner wins, and then the one that leaves first. The order
 * in which they were found plays no part, which lets the day's list skip minutes.
 */
function winsTie({ from, time }: Boarding, other: Boarding): boolean {
  return (from.time - other.from.time || from.stop.index - other.from.stop.index || time - other.time) < 0;
}

/** Keeps a way to a station unless another is as good in both time and rank, and drops those that it beats. */
export function addLabel(
  labels: Labels,
  stop: Stop,
  time: number,
  rank: number,
  boarding?: Boarding,
  alighted?: Node,
) {
  const first = labels.at[stop.index];
  for (let rival = first; rival; rival = rival.rival) {
    if (rival.time <= time && rival.rank <= rank) {
      const isTie = rival.time === time && rival.rank === rank;
      if (!(isTie && boarding && rival.boarding && winsTie(boarding, rival.boarding))) return;
    }
    if (time <= rival.time && rank <= rival.rank) rival.time = NEVER;
  }
  const label = { stop, time, rank, boarding, alighted, rival: first };
  labels.at[stop.index] = labels.fresh[labels.fresh.length] = label;
}

/**
 * Whether a way of better rank already waits at a station by this time. It could board any train that comes
 * through, so nobody need ride one there. A way that came on foot does not count, since it may not walk on.
 */
export function waitsBetterAt(labels: Labels, stop: Stop, time: number, rank: number): boolean {
  for (let label = labels.at[stop.index]; label; label = label.rival) {
    if (label.time > time || label.rank >= rank) continue;
    const cameOnFoot = label.rank > 0 && label.alighted?.stop !== stop;
    if (!cameOnFoot) return true;
  }
  return false;
}

export function takeFresh(labels: Labels): Label[] {
  const level = labels.fresh;
  labels.fresh = [];
  return level;
}

export function unbeatenAt(labels: Labels, stop: Stop): Label[] {
  const unbeaten: Label[] = [];
  for (let label = labels.at[stop.index]; label; label = label.rival) {
    if (label.time < NEVER) unbeaten.push(label);
  }
  return unbeaten;
}

export function earliestAt(labels: Labels, stop: Stop): number {
  let earliest = NEVER;
  for (let label = labels.at[stop.index]; label; label = label.rival) {
    if (label.time < earliest) earliest = label.time;
  }
  return earliest;
}
