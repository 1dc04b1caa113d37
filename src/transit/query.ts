import type { Minute } from './clock';
import type { Extra, Mode, TimeKind } from './model';

export interface Ends {
  originId: string;
  destinationId: string;
}

/** What a rider saves: where from, where to and by which modes, on any day. */
export interface Route extends Ends {
  modes: readonly Mode[];
}

/** All that the planner is asked. */
export interface Query extends Route {
  kind: TimeKind;
  at: Minute;
  extra: Extra;
}

export const sameEnds = (a: Ends, b: Ends): boolean =>
  a.originId === b.originId && a.destinationId === b.destinationId;

/** The same rider's query, to leave at another time, and perhaps from another station. */
export const leavingAt = (query: Query, at: Minute, originId = query.originId): Query => ({
  originId,
  destinationId: query.destinationId,
  modes: query.modes,
  kind: 'depart',
  at,
  extra: query.extra,
});
