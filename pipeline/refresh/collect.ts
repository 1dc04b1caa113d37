import type { Mode } from '../../src/transit/model';
import { network } from '../network';
import type { Sources } from '../sources';
import { NetworkChange, type Source } from '../sources/source';
import { isSameEdition, percentKept, weighBoards } from './editions';
import { digestOf, newestDate, partOf, tripsIn, type Part } from './parts';
import type { StoredFeed } from './storedFeed';

/** The feed as a run builds it, starting from the last one. */
class Collection {
  readonly parts: Part[];
  readonly notes: string[] = [];
  held: Part[];

  constructor(
    last: StoredFeed | undefined,
    private readonly progress: (message: string) => void,
  ) {
    this.parts = last?.origins.map(origin => ({ origin, trips: tripsIn(origin, last.trips) })) ?? [];
    this.held = last?.held ?? [];
  }

  partsOf = (mode: Mode) => this.parts.filter(part => part.origin.mode === mode);

  note(message: string) {
    this.notes.push(message);
    this.progress(`  ${message}`);
  }

  /** Gives no parts if the source fails, or is older than the records in hand. */
  async read({ name, mode, open }: Source): Promise<Part[]> {
    this.progress(`Reading the ${name}`);
    try {
      const { date, dayTypes, readTrips } = await open();
      const inHand = newestDate(this.partsOf(mode));
      if (date >= inHand) {
        const trips = await readTrips();
        return dayTypes.map(dayType => partOf({ mode, dayType, source: name, date }, trips));
      }
      this.note(`The ${name} (${date}) is older than the last feed’s records (${inHand}).`);
    } catch (error) {
      if (error instanceof NetworkChange) throw error;
      this.note(`The ${name} could not be used. ${(error as Error).message}`);
    }
    return [];
  }

  /** Where the source still says what it said before, the records in hand stay, with any correction. */
  take({ origin, trips }: Part) {
    const old = this.partsOf(origin.mode).find(part => part.origin.dayType === origin.dayType);
    if (!old) {
      this.parts.push({ origin, trips });
      return;
    }
    if (old.origin.digest !== origin.digest) {
      if (![old.origin.digest, origin.digest].includes(digestOf(old.trips))) {
        this.note(`The ${origin.source} has changed, and replaces the corrected ${origin.dayType} records.`);
      }
      old.trips = trips;
    }
    old.origin = origin;
  }

  async takeWhole(source: Source) {
    const parts = await this.read(source);
    parts.forEach(part => this.take(part));
    if (this.partsOf(source.mode).length === 0) {
      throw new Error(
        `There are no ${source.mode} records, and no earlier feed to keep them from. ${this.notes.at(-1)} Try again later, or name a feed with --from.`,
      );
    }
    if (parts.length === 0) this.note(`${source.mode} keeps its records from the last feed.`);
  }
}

async function collectKrl(collection: Collection, { krlBoards, krlCopy }: Sources) {
  const [boards] = await collection.read(krlBoards);
  // On a first run the open copy also gives the day type that the boards do not show.
  if (!boards || collection.partsOf('KRL').length === 0) await collection.takeWhole(krlCopy);
  const inForce = collection.partsOf('KRL');
  const rivalOf = (part: Part) => inForce.filter(({ origin }) => origin.dayType === part.origin.dayType)[0];
  collection.held = collection.held.filter(
    part => part.origin.date >= rivalOf(part).origin.date && !isSameEdition(part, rivalOf(part)),
  );

  if (boards) {
    const { taken, held } = weighBoards(boards, inForce, collection.held);
    taken.forEach(part => collection.take(part));
    collection.held = held;
  }
  for (const part of collection.held) {
    const { dayType, date } = part.origin;
    collection.note(
      `The KRL ${dayType} boards of ${date} are another edition: ${Math.floor(percentKept(part, rivalOf(part)))}% of the trains in common keep their times. They are held until both day types are in.`,
    );
  }
}

/** All three operators in one feed. `notes` says what was not taken as it came, and why. */
export async function collect(
  sources: Sources,
  last: StoredFeed | undefined,
  progress: (message: string) => void,
): Promise<{ feed: StoredFeed; notes: string[] }> {
  const collection = new Collection(last, progress);
  await collectKrl(collection, sources);
  await collection.takeWhole(sources.mrt);
  await collection.takeWhole(sources.lrt);

  const { parts, held, notes } = collection;
  const feed = {
    date: newestDate(parts),
    trips: parts.flatMap(part => part.trips),
    holidays: network.holidays,
    links: network.links,
    origins: parts.map(part => part.origin),
    held,
  };
  return { feed, notes };
}
