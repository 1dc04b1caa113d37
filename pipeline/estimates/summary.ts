import { resolve } from 'node:path';

export const SUMMARY_FILE = resolve(__dirname, '../../data/service.csv');

/** The parts of the day, by the hours in which a train starts. */
export const DAY_PARTS = {
  early: [3, 7],
  morning: [7, 10],
  midday: [10, 14],
  afternoon: [14, 19],
  evening: [19, 27],
};
export type DayPart = keyof typeof DAY_PARTS;

/** A row of the summary: one stopping pattern on one day type, with its interval in each part of the day. */
export interface SummaryRow extends Record<DayPart, string> {
  line: string;
  day: string;
  first: string;
  last: string;
  /** Station ids with the minutes between them. A station named twice is where the train changes number. */
  calls: string;
}

/** The span of each part of the day that lies between a first and a last train, in minutes. */
export const partsBetween = (first: number, last: number) =>
  Object.entries(DAY_PARTS).map(([part, [from, until]]) => ({
    part: part as DayPart,
    from: Math.max(first, from * 60),
    until: Math.min(last, until * 60),
  }));
