import type { Wording } from '../../i18n/wording';
import { clockText, dayOf, sinceMidnight, type Minute, type When } from '../../transit/clock';

export const PRESETS = [
  { name: 'peakAm', minutes: 7 * 60 },
  { name: 'midday', minutes: 12 * 60 },
  { name: 'peakPm', minutes: 17 * 60 + 30 },
  { name: 'night', minutes: 20 * 60 },
] as const;

export const presetAt = (when: When) =>
  when === 'now' ? undefined : PRESETS.find(preset => preset.minutes === sinceMidnight(when))?.name;

/** A time that was set on an earlier date, in an app left open, becomes now. */
export const stillCurrent = (when: When, now: Minute): When =>
  when !== 'now' && dayOf(when) >= dayOf(now) ? when : 'now';

export const whenText = (wording: Wording, when: When, now: Minute): string =>
  when === 'now'
    ? `${wording.t('time.now')}, ${clockText(now)} WIB`
    : `${wording.relativeDate(dayOf(when), dayOf(now))}, ${clockText(when)} WIB`;
