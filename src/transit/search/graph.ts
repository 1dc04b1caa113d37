import type { Pattern } from '../dataset/format';
import type { DayType, Mode } from '../model';
import type { Vertex } from '../shortest';

/** A station, as the search sees it. Nothing in the graph belongs to one query. */
export interface Stop extends Vertex {
  id: string;
  modeBits: number;
  changeMinutes: number;
  /** The first of the ways to leave on foot, and by train. The others follow through `sibling`. */
  walks: Walk | undefined;
  leaving: Node | undefined;
  /** Those that leave, and those where trains end. */
  nodes: Node[];
  /** Whether a change of train is tried here. */
  hub: boolean;
}

export interface Walk {
  to: Stop;
  minutes: number;
  /** To another station of the same operator, which between two trains would cost a second fare. */
  endsOnly: boolean;
  sibling: Walk | undefined;
}

/**
 * A station on a line, with the stops that lie ahead. Patterns that end alike share their nodes, so
 * one lookup finds the next train among all of them.
 */
export interface Node {
  index: number;
  stop: Stop;
  lineId: string;
  modeBit: number;
  next: Node | undefined;
  /** The first node ahead that is at a hub. */
  nextHub: Node | undefined;
  sibling: Node | undefined;
  stopsLeft: number;
  /** Calls counted back from the terminus. The two differ where a train waits to change number. */
  arrivalSlot: number;
  departureSlot: number;
  /** The nodes whose `next` this is. */
  feeders: Node[];
  /** The patterns that start here. */
  starting: TrainGroup[];
  /** See `departuresOf`. */
  departures: number[] | undefined;
}

/** The trains of one pattern: numbers `first` to `first + count - 1` of the schedule. */
export interface TrainGroup {
  pattern: Pattern;
  dayType: DayType;
  start: Node;
  first: number;
  count: number;
}

export const MODE_BITS: Record<Mode, number> = { KRL: 1, MRT: 2, LRT: 4 };

export function bitsOf(modes: readonly Mode[]): number {
  let bits = 0;
  for (let i = 0; i < modes.length; i++) bits |= MODE_BITS[modes[i]];
  return bits;
}
