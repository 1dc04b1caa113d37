import type { DayType, Mode } from '../../src/transit/model';
import type { FeedTrip } from '../feed';

/** All that the sources use of the world outside. */
export interface Outside {
  addresses: { krl: string; mrt: string; openCopyApi: string; openCopyFiles: string };
  /** Raises the rate limit of GitHub's API. */
  githubToken?: string;
  now(): number;
  sleep(ms: number): Promise<void>;
  progress(message: string): void;
}

/** What a source has now. Its trips are read only if its date is recent enough. */
export interface Offer {
  /** "YYYY-MM-DD". */
  date: string;
  dayTypes: readonly DayType[];
  readTrips(): Promise<FeedTrip[]>;
}

export interface Source {
  name: string;
  mode: Mode;
  open(): Promise<Offer>;
}

/** The network is no longer as data/ describes it. Unlike a source's failure, this stops the run. */
export class NetworkChange extends Error {}
