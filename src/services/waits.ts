import * as v from 'valibot';
import { services } from '.';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** What is left of a wait that began at a timestamp. Nothing, if it never began or the clock has gone back since. */
export function waitLeft(since: string | undefined, waitMs: number): number {
  const elapsed = since ? services().now() - Date.parse(since) : Infinity;
  return elapsed < 0 ? 0 : Math.max(0, waitMs - elapsed);
}
