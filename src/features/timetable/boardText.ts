import { dayNote, trainText } from '../../i18n/journey';
import { dotted, type Wording } from '../../i18n/wording';
import type { BoardRow } from '../../transit/board';
import type { DayKind } from '../../transit/calendar';
import { dayOf, type Day, type Minute } from '../../transit/clock';

const COUNTED_MINUTES = 30;

/** Counts from the clock, whatever time the board starts at. */
export function countdownText(wording: Wording, at: Minute, now: Minute): string | undefined {
  if (Math.abs(at - now) > COUNTED_MINUTES) return undefined;
  if (at >= now) return wording.countdown(at - now);
  return wording.t('timetable.ago', { duration: wording.roughly + wording.duration(now - at) });
}

/** A row leads with its direction, unless the chosen chip above it already says that. */
export function rowText(wording: Wording, row: BoardRow, isDirectionChosen: boolean) {
  const direction = wording.towards(row.direction);
  const train = trainText(wording, row, row.trainNo);
  const spoken = dotted(wording.line(row.lineId), direction, train);
  if (!isDirectionChosen) return { title: direction, detail: train, spoken };
  const detail = row.trainNo ? wording.t('common.trainNo', { number: row.trainNo }) : undefined;
  return { title: wording.sign(row), detail, spoken };
}

/** Which day's trains begin with this row, and which timetable they keep. */
export function dayText(wording: Wording, kind: DayKind, { at, serviceDay }: BoardRow, today: Day) {
  const { t } = wording;
  const note = dayNote(wording, kind, serviceDay);
  const isPastMidnight = dayOf(at) > serviceDay;
  const day = isPastMidnight
    ? t('timetable.nightOf', { date: wording.date(serviceDay) })
    : wording.relativeDate(serviceDay, today);
  return { note, caption: dotted(day, !note && t(`journey.${kind}`)) };
}
