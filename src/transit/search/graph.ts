import type { Pattern } from '../dataset/format';
import type { Mode } from '../model';

/** A station, as the search sees it. */
export interface Stop {
  id: string;
  index: number;
  changeMinutes: number;
  walks: { to: Stop; minutes: number }[];
  /** The ways to leave by train. */
  nodes: Node[];
  /** The stations one stop or one walk away, in either direction. */
  neighbours: Stop[];
  hub: boolean;
  turnback: boolean;
  /** Shared by the stations that lie between the same hubs. Zero at a hub. */
  stretch: number;
  /** Of the branches that meet here, the one nearest the first station, which itself has none. */
  branch: Branch | undefined;
  /** The unbeaten ways of getting here, during a search. */
  labels: Label | undefined;
}

/** A part of the network that can be entered from the first station's side only through its gate. */
export interface Branch {
  gate: Stop;
  /** How many branches lie between the first station and here, this one included. */
  depth: number;
  open: boolean;
}

/**
 * A station on a line, with the stops that lie ahead. Patterns that end alike share their nodes, so
 * one lookup finds the next train among all of them.
 */
export interface Node {
  stop: Stop;
  line: number;
  modeBit: number;
  next: Node | undefined;
  nextHub: Node | undefined;
  /** The last station before `nextHub`. */
  beforeHub: Stop;
  stopsLeft: number;
  /** Calls counted back from the terminus. The two differ where a train waits to change number. */
  arrivalSlot: number;
  departureSlot: number;
  /** The nodes whose `next` this is. */
  feeders: Node[];
  /** The branch of the track to `next`. */
  branch: Branch | undefined;
  /** The patterns that start here. */
  starting: TrainGroup[];
  /** See `departuresOf`. */
  departures: Int32Array | undefined;
}

/** The trains of one pattern: numbers `first` to `first + count - 1` of the schedule. */
export interface TrainGroup {
  pattern: Pattern;
  start: Node;
  first: number;
  count: number;
}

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
  /** Riding straight back to this station cannot help. */
  cameFrom: Stop | undefined;
  /** The next label at the same station. */
  rival: Label | undefined;
}

export const MODE_BITS: Record<Mode, number> = { KRL: 1, MRT: 2, LRT: 4 };
