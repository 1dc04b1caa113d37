import type { Label } from './graph';
import { partsOf, withoutLegs } from './rank';

const TRANSFER_PENALTY = 10;
/** What the fastest way must gain on the lead to be shown. */
const GAIN_WORTH_SHOWING = 3;
/** How much later than the fastest a way with fewer transfers may arrive. */
const DELAY_WORTH_SHOWING = 60;

export type OptionKind = 'lead' | 'fastest' | 'fewerTransfers';

const byRank = (a: Label, b: Label) =>
  withoutLegs(a.rank) - withoutLegs(b.rank) || a.time - b.time || a.rank - b.rank;

/** Which of a search's arrivals a rider is offered, the lead first. */
export function chooseOptions(arrivals: Label[]): { kind: OptionKind; arrival: Label }[] {
  if (arrivals.length === 0) return [];
  const ranked = arrivals.sort(byRank);
  const fastest = ranked.reduce((best, arrival) => (arrival.time < best.time ? arrival : best));
  const delayOf = (arrival: Label) => arrival.time - fastest.time;
  const transfersSaved = (arrival: Label) => partsOf(fastest.rank) - partsOf(arrival.rank);
  const lead =
    ranked.find(arrival => delayOf(arrival) < TRANSFER_PENALTY * Math.max(1, transfersSaved(arrival))) ??
    fastest;
  const simplest = ranked.find(arrival => delayOf(arrival) <= DELAY_WORTH_SHOWING) ?? fastest;

  const options: ReturnType<typeof chooseOptions> = [{ kind: 'lead', arrival: lead }];
  if (delayOf(lead) >= GAIN_WORTH_SHOWING) options.push({ kind: 'fastest', arrival: fastest });
  if (partsOf(simplest.rank) < partsOf(lead.rank)) {
    options.push({ kind: 'fewerTransfers', arrival: simplest });
  }
  return options;
}
