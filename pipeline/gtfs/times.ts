import {
  dateOf,
  DAY_MINUTES,
  fromServiceTime,
  minuteAt,
  SERVICE_DAY_START,
  toServiceTime,
  twoDigits,
} from '../../src/transit/clock';
import type { StopTime } from '../feed';

// Indonesians write 05.07, but 0.25 is a spreadsheet's share of a day.
const TIME = /^(?!0\.\d+$)(\d\d?)[:.]([0-5]\d)(?:[:.]([0-5]\d))?(?:\s*([ap])m)?$/i;

/** Seconds since the midnight before the service day, so both 00:22 and 24:22 come after 23:59. */
export function readSeconds(text: string): number {
  const [, hour, minute, second = 0, half] = TIME.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  const minutes = hours * 60 + Number(minute);
  if (!hour || minutes >= SERVICE_DAY_START + DAY_MINUTES || (half && Number(hour) > 12)) {
    throw new Error(`${JSON.stringify(text)} is not a time from 00:00:00 to 26:59:59.`);
  }
  return (minutes < SERVICE_DAY_START ? minutes + DAY_MINUTES : minutes) * 60 + Number(second);
}

export const callAt = (stationId: string, seconds: number, exact = true): StopTime => ({
  stationId,
  time: toServiceTime(Math.floor(seconds / 60)),
  seconds: seconds % 60,
  exact,
});

export const secondsOf = ({ time, seconds = 0 }: StopTime): number => fromServiceTime(time) * 60 + seconds;

/** Jakarta's date at that moment, as "YYYY-MM-DD". */
export const dateAt = (epochMs: number): string => dateOf(minuteAt(epochMs));

/** Of some dates. Empty where there are none. */
export const earliest = (dates: string[]): string => [...dates].sort().at(0) ?? '';
export const latest = (dates: string[]): string => [...dates].sort().at(-1) ?? '';

export const writeTime = ({ time, seconds = 0 }: StopTime): string => `${time}:${twoDigits(seconds)}`;
