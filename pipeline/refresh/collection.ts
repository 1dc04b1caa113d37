import type { Mode } from '../../src/transit/model';
import { digestOfLosses } from '../checks/acceptance';
import { checkFeed } from '../checks/checkFeed';
import { lossesOf } from '../checks/losses';
import { digestOf, type FeedTrip } from '../feed';
import { latest } from '../gtfs/times';
import { network } from '../network';
import {
  distrustFuture,
  isFromFuture,
  isOlder,
  isSameSlot,
  tripsIn,
  type HeldPart,
  type Origin,
  type Part,
} from './parts';
import { reasonToHold, type Change } from './proof';
import type { StoredFeed } from './storedFeed';

const nameOf = ({ source, dayType, date }: Origin) => `The ${source}’s ${dayType} trains of ${date}`;
const rivalsOf = <P extends Part>({ origin }: Part, parts: P[]) =>
  parts.filter(part => isSameSlot(part.origin, origin));

/** The feed as a run builds it, starting from the last one. */
export class Collection {
  readonly notes: string[] = [];
  /** What a person must look at. */
  readonly alarms: string[] = [];
  private readonly inForce: Part[];
  private held: HeldPart[];
  private date: string;
  private readonly seenToday = new Set<HeldPart>();
  /** Those that took another's place today. It was that other one that a keeper meant to accept. */
  private readonly unreviewed = new Set<HeldPart>();

  constructor(
    last: StoredFeed | undefined,
    readonly today: string,
  ) {
    const hasStarted = last !== undefined && last.date <= today;
    this.inForce =
      last?.origins.map(origin => {
        const trips = tripsIn(origin, last.trips);
        // An edit to a feed that has yet to start is no correction, so the source's own trains replace it.
        const digest = hasStarted ? origin.digest : digestOf(trips);
        return { origin: distrustFuture({ ...origin, digest }, today), trips };
      }) ?? [];
    this.held = last?.held.filter(part => !isFromFuture(part.origin, today)) ?? [];
    this.date = hasStarted ? last.date : today;
  }

  /** The date of an operator's newest records, in force or held. Empty if it has none. */
  dateInHand = (mode: Mode): string =>
    latest(
      [...this.inForce, ...this.held].flatMap(({ origin }) => (origin.mode === mode ? origin.date : [])),
    );

  /** The trains in force are confirmed, and keep any correction. Other trains are held until `settle`. */
  see(part: Part) {
    const { origin } = part;
    const [[old], [earlier]] = [rivalsOf(part, this.inForce), rivalsOf(part, this.held)];
    if (!old) {
      this.inForce.push(part);
    } else if (isOlder(origin, old.origin)) {
      this.notes.push(`${nameOf(origin)} are older than those in force (${old.origin.date}).`);
    } else if (origin.digest === old.origin.digest) {
      const confirmedOn = latest([old.origin.confirmedOn, origin.confirmedOn]);
      old.origin = { ...old.origin, ...origin, confirmedOn };
      this.release(earlier);
    } else {
      const held = { ...part, daysSeen: 1 };
      if (earlier?.origin.digest === origin.digest) {
        held.daysSeen = earlier.daysSeen + Number(origin.confirmedOn > earlier.origin.confirmedOn);
      } else if (earlier) this.unreviewed.add(held);
      this.release(earlier);
      this.held.push(held);
      this.seenToday.add(held);
    }
  }

  /** Puts in force each held part that is proven or accepted, and sound. */
  settle(acceptedLosses: string[]) {
    const changes = this.held.flatMap(to =>
      rivalsOf(to, this.inForce).map(from => ({ from, to, losses: lossesOf(from.trips, to.trips) })),
    );
    const reasons = changes.map(change =>
      reasonToHold(
        change,
        changes.filter(other => other !== change),
        this.unreviewed.has(change.to) ? [] : acceptedLosses,
      ),
    );
    changes.forEach((change, i) => {
      if (!reasons[i]) return this.take(change);
      const isNews = change.losses.length > 0 && this.seenToday.has(change.to);
      (isNews ? this.alarms : this.notes).push(`${nameOf(change.to.origin)} are held ${reasons[i]}`);
    });
  }

  confirmByHand(modes: Mode[]) {
    for (const part of this.inForce.filter(({ origin }) => modes.includes(origin.mode))) {
      part.origin = { ...part.origin, confirmedOn: this.today };
    }
  }

  /** Days off and minutes on foot always come from data/. */
  feed(trips: FeedTrip[] = this.inForce.flatMap(part => part.trips)): StoredFeed {
    const { holidays, collectiveLeave, links } = network;
    const origins = this.inForce.map(part => part.origin);
    return { date: this.date, trips, holidays, collectiveLeave, links, origins, held: this.held };
  }

  private release(held?: HeldPart) {
    this.held = this.held.filter(part => part !== held);
  }

  private take({ from, to, losses }: Change) {
    try {
      checkFeed(this.feed(this.inForce.flatMap(part => (part === from ? to : part).trips)));
    } catch (error) {
      this.alarms.push(`${nameOf(to.origin)} fail a check. ${(error as Error).message}`);
      return;
    }
    const wasCorrected = ![from.origin.digest, to.origin.digest].includes(digestOf(from.trips));
    this.notes.push(`${nameOf(to.origin)} go in${wasCorrected ? ', and replace a correction' : ''}.`);
    from.trips = to.trips;
    from.origin = { ...to.origin, ...(losses.length > 0 && { settledLosses: digestOfLosses(losses) }) };
    this.release(to);
    this.date = this.today;
  }
}
