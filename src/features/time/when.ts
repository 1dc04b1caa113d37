import type { Wording } from '../../i18n/wording';
import { clockText, dayOf, sinceMidnight, type Minute, type When } from '../../transit/clock';
import type { TimeKind } from '../../transit/model';
import { isTonight } from './draft';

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

export function whenText(wording: Wording, when: When, now: Minute): string {
  if (when === 'now') return `${wording.t('time.now')}, ${clockText(now)} WIB`;
  const day = isTonight(when, now)
    ? wording.t('time.tonight')
    : wording.relativeDate(dayOf(when), dayOf(now));
  return `${day}, ${clockText(when)} WIB`;
}

/** What the sheet's button will set, as a sentence. */
export function confirmText(wording: Wording, when: When, kind: TimeKind, now: Minute): string {
  if (when === 'now') return wording.t('time.confirmNow');
  const day = isTonight(when, now)
    ? 'Tonight'
    : ((['Today', 'Tomorrow'] as const)[dayOf(when) - dayOf(now)] ?? 'On');
  return wording.t(`time.${kind === 'depart' ? 'confirm' : 'arrive'}${day}`, {
    date: wording.date(dayOf(when)),
    time: clockText(when),
  });
}
