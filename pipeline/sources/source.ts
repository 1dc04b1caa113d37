import type { DayType, Mode } from '../../src/transit/model';
import type { FeedTrip } from '../feed';

/** Four sources at their slowest still fit in the workflow's time. */
export const MINUTES_A_SOURCE = 8;

/** All that the sources use of the world outside. */
export interface Outside {
  addresses: { krl: string; mrt: string; openCopyApi: string; openCopyFiles: string };
  /** Raises the rate limit of GitHub's API. */
  githubToken?: string;
  /** The wait doubles with each retry. */
  firstRetryMs: number;
  now(): number;
  sleep(ms: number): Promise<void>;
  progress(message: string): void;
}

/** The reading of one source, which ends at its deadline. */
export interface Visit extends Outside {
  deadline: AbortSignal;
}

export const visitFrom = (outside: Outside): Visit => ({
  ...outside,
  deadline: AbortSignal.timeout(MINUTES_A_SOURCE * 60_000),
});

/** What a source has now. */
export interface Offer {
  /** When the source last wrote these trains down, as "YYYY-MM-DD". */
  date: string;
  dayTypes: readonly DayType[];
  readTrips(): Promise<FeedTrip[]>;
}

export interface Source {
  name: string;
  mode: Mode;
  /** An operator vouches for its trains today. A copy vouches for them only on its own date. */
  isCopy: boolean;
  open(visit: Visit): Promise<Offer>;
}

/** A source has nothing to say today. Unlike a wrong answer, that is no matter while another has. */
export class Unavailable extends Error {}
