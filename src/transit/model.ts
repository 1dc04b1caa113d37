import type * as v from 'valibot';
import type { lineSchema } from './dataset/format';
import type { bilingual } from './dataset/values';

export const MODES = ['KRL', 'MRT', 'LRT'] as const;
export type Mode = (typeof MODES)[number];

export const inModeOrder = (modes: readonly Mode[]): Mode[] => MODES.filter(mode => modes.includes(mode));

/** The minutes that a rider may add to every change and walk. */
export const EXTRAS = [0, 3, 6] as const;
export type Extra = (typeof EXTRAS)[number];

/** Whether a rider's time is the earliest to depart or the latest to arrive. */
export const TIME_KINDS = ['depart', 'arrive'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

export const DAY_TYPES = ['weekday', 'weekend'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** "HH:MM" of a service day, so the 00:22 after midnight is "24:22". */
export type ServiceTime = string;

export type Bilingual = v.InferOutput<typeof bilingual>;
export type Line = v.InferOutput<typeof lineSchema>;

/** Each of a line's stations once: the main run, then the branches. */
export const stationsOn = (line: Line): string[] => [...new Set(line.stationIds.concat(...line.branches))];

export interface Position {
  lat: number;
  lon: number;
}

export interface Station extends Position {
  id: string;
  name: string;
  aliases: string[];
  modes: Mode[];
  lineIds: string[];
  /** The stations that are a walk away. */
  linkedIds: string[];
}

export interface Trip {
  id: string;
  /** Empty where the operator publishes none. */
  trainNo: string;
  lineId: string;
  dayType: DayType;
  stops: { stationId: string; time: ServiceTime }[];
  /** The id of the trip that this train goes on as, with its riders aboard. */
  continuesAs?: string;
}

/** Two stations that some train serves one after the other, and its shortest run between them. */
export interface Edge {
  fromId: string;
  toId: string;
  lineId: string;
  minutes: number;
}

/** The minutes on foot between two trains: a change where both ids are equal, else a walk. */
export interface Link {
  fromId: string;
  toId: string;
  minutes: number;
}

/** What the front of a train and the platform signs say. */
export interface TrainSign {
  lineId: string;
  trainNo: string;
  /** The id of the station that the platform signs name for this way. */
  direction: string;
  destinationId: string;
  /** A station still ahead that tells which way round it goes, and whether it runs through without stopping. */
  viaId?: string;
  skipsVia: boolean;
}

export interface Departure extends TrainSign {
  stationId: string;
  time: ServiceTime;
  dayType: DayType;
}

/** A line id is missing at an end of the journey, where there is no train on that side. */
export interface Transfer {
  stationId: string;
  toStationId: string;
  fromLineId?: string;
  toLineId?: string;
  walkMinutes: number;
  /** The steps in Indonesian. Both lists are empty where the dataset has no guidance. */
  stepsId: string[];
  stepsEn: string[];
}
