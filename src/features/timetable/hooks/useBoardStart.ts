import { useState } from 'react';
import type { Minute, When } from '../../../transit/clock';

/**
 * The minute that a board's rows start at. "Now" stays the minute when the board was asked for, so that no row
 * moves as trains leave. It catches up with the clock for a new `subject`, and on `catchUp`.
 */
export function useBoardStart(subject: string, when: When, now: Minute) {
  const [held, setHeld] = useState({ subject, since: now });
  const isOutdated = held.subject !== subject || held.since > now;
  if (isOutdated) setHeld({ subject, since: now });
  const since = isOutdated ? now : held.since;

  function catchUp() {
    if (since !== now) setHeld({ subject, since: now });
  }
  return { from: when === 'now' ? since : when, catchUp };
}
