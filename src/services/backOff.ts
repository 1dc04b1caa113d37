import * as v from 'valibot';
import { services, timestamp } from '.';
import { DAY_MS, HOUR_MS, MINUTE_MS, timestampSchema, waitLeft } from './waits';

/** After the first, second and third failure in a row. After any more it is a day. */
const BACK_OFF_MS = [15 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS];

/** A download's failures in a row, with the time of the last and the app that made them. */
export const failuresSchema = v.optional(
  v.object({ count: v.number(), at: timestampSchema, appVersion: v.string() }),
);
type Failures = v.InferOutput<typeof failuresSchema>;

/** An earlier app's failures do not count: this one may read what that one could not. */
export const countOf = (failures: Failures): number =>
  failures?.appVersion === services().device.appVersion ? failures.count : 0;

export const oneMore = (failures: Failures): Failures => ({
  count: countOf(failures) + 1,
  at: timestamp(),
  appVersion: services().device.appVersion,
});

/** Whether it is too soon to spend the rider's data on it again unasked. */
export function isBackingOff(failures: Failures): boolean {
  const count = countOf(failures);
  return count > 0 && waitLeft(failures?.at, BACK_OFF_MS[count - 1] ?? DAY_MS) > 0;
}
