import type { Label } from './labels';
import { partsIn, withoutLegs } from './rank';

export const TRANSFER_PENALTY = 10;
/** What the fastest way must gain on the lead to be shown. */
const GAIN_WORTH_SHOWING = 3;
/** How much later than the fastest a way with fewer transfers may arrive. */
const DELAY_WORTH_SHOWING = 60;

const byRank = (a: Label, b: Label) =>
  withoutLegs(a.rank) - withoutLegs(b.rank) || a.time - b.time || a.rank - b.rank;

/** Which of a search's arrivals a rider is offered: the lead, and then any faster and any simpler one. */
export function chooseOptions(arrivals: Label[]): Label[] {
  if (arrivals.length < 2) return arrivals;
  const ranked = arrivals.sort(byRank);
  const fastest = ranked.reduce((best, arrival) => (arrival.time < best.time ? arrival : best));
  const delayOf = (arrival: Label) => arrival.time - fastest.time;
  const transfersSaved = (arrival: Label) => partsIn(fastest.rank) - partsIn(arrival.rank);
  const lead =
    ranked.find(arrival => delayOf(arrival) < TRANSFER_PENALTY * Math.max(1, transfersSaved(arrival))) ??
    fastest;
  const simplest = ranked.find(arrival => delayOf(arrival) <= DELAY_WORTH_SHOWING) ?? fastest;

  const options = [lead];
  if (delayOf(lead) >= GAIN_WORTH_SHOWING) options.push(fastest);
  if (partsIn(simplest.rank) < partsIn(lead.rank)) options.push(simplest);
  return options;
}
