import { timingOf, type FeedTrip } from '../feed';
import type { Part } from './parts';

const SAME_EDITION_PERCENT = 95;

/** The operator adds a letter to a train's number each time that it revises the train. */
const numberOf = (trip: FeedTrip) => trip.trainNo.replace(/[A-Z]+$/, '');

/** Of the trains that both have, how many keep their times. With none in common, none does. */
export function percentKept(one: Part, other: Part): number {
  const numbers = new Set(other.trips.map(numberOf));
  const timed = (trip: FeedTrip) => `${numberOf(trip)} ${timingOf(trip)}`;
  const timings = new Set(other.trips.map(timed));
  const common = one.trips.filter(trip => numbers.has(numberOf(trip)));
  return (100 * common.filter(trip => timings.has(timed(trip))).length) / Math.max(1, common.length);
}

export const isSameEdition = (one: Part, other: Part): boolean =>
  one.origin.digest === other.origin.digest || percentKept(one, other) >= SAME_EDITION_PERCENT;

/**
 * Boards show one day type, so a new edition arrives in two halves, and neither is used alone.
 * Returns the parts to put in the feed now, and those that wait.
 */
export function weighBoards(boards: Part, inForce: Part[], held: Part[]): { taken: Part[]; held: Part[] } {
  const isToday = (part: Part) => part.origin.dayType === boards.origin.dayType;
  const agrees = (part?: Part): part is Part => !!part && isSameEdition(boards, part);
  const otherHeld = held.filter(part => !isToday(part));

  if (otherHeld.some(agrees)) return { taken: [boards, ...otherHeld], held: [] };
  if (agrees(inForce.find(isToday))) return { taken: [boards], held: otherHeld };

  // Two day types may differ within one edition. The same boards before and after the other's prove that.
  const earlier = held.find(isToday);
  const other = otherHeld[0] ?? inForce.find(part => !isToday(part));
  if (agrees(earlier) && earlier.origin.date < other.origin.date) {
    return { taken: [boards, ...otherHeld], held: [] };
  }
  return { taken: [], held: [...otherHeld, boards] };
}
