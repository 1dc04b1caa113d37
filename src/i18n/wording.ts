import type { TFunction } from 'i18next';
import { i18n, type Language } from '.';
import { calendarOf, clockText, dayOf, type Day, type Minute } from '../transit/clock';
import type { Dataset } from '../transit/dataset/open';
import type { Mode, Station, TrainSign } from '../transit/model';
import type { Ends } from '../transit/query';

/** LRT Jakarta is another system, so ours always goes by its full name. */
const SYSTEM_NAMES: Record<Mode, string> = { KRL: 'KRL', MRT: 'MRT', LRT: 'LRT Jabodebek' };
const SHORT_PART = 14;

export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** Lets a dotted text wrap only at its dots and within its longer parts, so that "1 h 4 min" stays on one line. */
export const wrappingAtDots = (text: string): string =>
  text
    .split(' · ')
    .map(part => (part.length <= SHORT_PART ? part.replace(/ /g, '\u00a0') : part))
    .join('\u00a0· ');

/**
 * On Hermes one phrase costs i18next about as much as a search. So each string is looked up once, and kept
 * cut at its blanks: the even pieces are its words, and the odd ones name values.
 */
function withStringsKept(language: Language): TFunction {
  const strings = new Map<string, string[]>();
  return ((key: string, values: Record<string, unknown> = {}) => {
    let pieces = strings.get(key);
    if (!pieces) {
      const text: string = i18n.getResource(language, 'translation', key);
      strings.set(key, (pieces = text.split(/\{\{(\w+)\}\}/)));
    }
    let phrase = pieces[0];
    for (let i = 1; i < pieces.length; i += 2) phrase += `${values[pieces[i]]}${pieces[i + 1]}`;
    return phrase;
  }) as TFunction;
}

/** How the screens and the command line name a dataset's things in one language. */
export function createWording(language: Language, dataset: Dataset) {
  const t = withStringsKept(language);
  const byName = new Map<string, Station[]>();
  dataset.stations.forEach(each => byName.set(each.name, (byName.get(each.name) ?? []).concat(each)));
  const namesakeOf = (one: Station) => byName.get(one.name)?.find(other => other !== one);
  const withMode = (one: Station) => `${one.modes.join('/')} ${one.name}`;
  const name = (id: string) => dataset.station(id).name;
  // i18next's own plurals need Intl.PluralRules, which Hermes lacks.
  const counted = (key: 'journey.transfers' | 'journey.stops' | 'time.dayShift', number: number) =>
    t(`${key}_${number === 1 ? 'one' : 'other'}`, { number });
  const oneWayCalls = dataset.lines.flatMap(line => line.oneWay ?? []);
  const roughly = dataset.estimated ? '≈' : '';

  function station(id: string): string {
    const found = dataset.station(id);
    return namesakeOf(found) ? withMode(found) : found.name;
  }

  function shortLine(id: string): string {
    const line = dataset.line(id);
    return (language === 'id' && line.nameId) || line.name;
  }

  function duration(total: number): string {
    const minutes = t('time.minutes', { minutes: total % 60 });
    if (total < 60) return minutes;
    return t('time.hours', { hours: Math.floor(total / 60) }) + (total % 60 > 0 ? ` ${minutes}` : '');
  }

  const monthName = (month: number) => t('time.months').split(' ')[month];

  function date(day: Day): string {
    const parts = calendarOf(day);
    return `${t('time.weekdays').split(' ')[parts.weekday]} ${parts.date} ${monthName(parts.month)}`;
  }

  return {
    t,
    /** Goes before any figure that comes from the timetable. Empty unless its times are estimated. */
    roughly,
    counted,
    language,
    namesakeOf,
    withMode,
    /** As a sign has it. */
    name,
    /** With its mode where two stations share the name. */
    station,
    shortLine,
    duration,
    date,

    ends: ({ originId, destinationId }: Ends): string => `${station(originId)} → ${station(destinationId)}`,

    /** For a station that is served one way only, the name of that direction. */
    onlyTowards(id: string): string | undefined {
      const call = oneWayCalls.find(({ stationId }) => stationId === id);
      return call && name(call.towardsId);
    },

    system: (mode: Mode): string => SYSTEM_NAMES[mode],

    line: (id: string): string =>
      t('common.line', { system: SYSTEM_NAMES[dataset.line(id).mode], name: shortLine(id) }),

    towards: (direction: string): string => t('common.towards', { station: name(direction) }),

    /** Where a train ends, and which way round it goes: "Bekasi via Pasar Senen (no stop there)". */
    sign: ({ destinationId, viaId, skipsVia }: Omit<TrainSign, 'trainNo'>): string =>
      name(destinationId) +
      (viaId ? ` via ${name(viaId)}` : '') +
      (skipsVia ? ` (${t('journey.noStop')})` : ''),

    time: (minute: Minute): string => roughly + clockText(minute),

    /** "+1 day" for a time on the date after the one asked for. */
    dayShift(minute: Minute, askedDay: Day): string | undefined {
      const days = dayOf(minute) - askedDay;
      return days === 0 ? undefined : (days > 0 ? '+' : '−') + counted('time.dayShift', Math.abs(days));
    },

    /** "in 4 min", or "now". */
    countdown: (minutes: number): string =>
      minutes > 0 ? t('journey.in', { duration: roughly + duration(minutes) }) : t('journey.now'),

    distance(metres: number): string {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000
        ? `${rounded} m`
        : `${(metres / 1000).toFixed(1).replace('.', t('nearest.decimalMark'))} km`;
    },

    rupiah: (amount: number): string =>
      `Rp${String(amount).replace(/\B(?=(\d{3})+$)/g, t('journey.thousands'))}`,

    /** Takes "YYYY-MM". */
    month: (month: string): string => `${monthName(Number(month.slice(5)) - 1)} ${month.slice(0, 4)}`,

    relativeDate: (day: Day, today: Day): string =>
      [t('time.today'), t('time.tomorrow')][day - today] ?? date(day),
  };
}

export type Wording = ReturnType<typeof createWording>;
