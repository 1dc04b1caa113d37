import { i18n, type Language } from '.';
import { calendarOf, clockText, dayOf, type Day, type Minute } from '../transit/clock';
import type { Dataset } from '../transit/dataset/open';
import type { Mode, Station, TrainSign } from '../transit/model';

/** LRT Jakarta is another system, so ours always goes by its full name. */
const SYSTEM_NAMES: Record<Mode, string> = { KRL: 'KRL', MRT: 'MRT', LRT: 'LRT Jabodebek' };

export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** How the screens and the command line name a dataset's things in one language. */
export function createWording(language: Language, dataset: Dataset) {
  const t = i18n.getFixedT(language);
  const namesakeOf = (station: Station) =>
    dataset.stations.find(other => other !== station && other.name === station.name);
  const withMode = (station: Station) => `${station.modes.join('/')} ${station.name}`;
  // i18next's own plurals need Intl.PluralRules, which Hermes lacks.
  const counted = (
    key: 'route.transfers' | 'route.fewer' | 'route.stops' | 'time.dayShift',
    number: number,
  ) => t(`${key}_${number === 1 ? 'one' : 'other'}`, { number });
  const roughly = dataset.estimated ? '≈' : '';

  return {
    t,
    /** Goes before any figure that comes from the timetable. */
    roughly,
    counted,
    language,
    namesakeOf,
    withMode,

    /** With its mode where two stations share the name. */
    station(id: string): string {
      const station = dataset.station(id);
      return namesakeOf(station) ? withMode(station) : station.name;
    },

    /** For a station that is served one way only, the name of that direction. */
    onlyTowards(id: string): string | undefined {
      const call = dataset.lines.flatMap(line => line.oneWay ?? []).find(({ stationId }) => stationId === id);
      return call && dataset.station(call.towardsId).name;
    },

    shortLine(id: string): string {
      const { name, nameId = name } = dataset.line(id);
      return language === 'id' ? nameId : name;
    },

    line(id: string): string {
      return t('common.line', { system: SYSTEM_NAMES[dataset.line(id).mode], name: this.shortLine(id) });
    },

    directionAndNumber: ({ direction, trainNo }: TrainSign): string =>
      dotted(
        t('common.towards', { station: dataset.station(direction).name }),
        trainNo && t('common.trainNo', { number: trainNo }),
      ),

    time: (minute: Minute): string => roughly + clockText(minute),

    /** "+1 day" for a time on the date after the one asked for. */
    dayShift(minute: Minute, askedDay: Day): string | undefined {
      const days = dayOf(minute) - askedDay;
      return days === 0 ? undefined : (days > 0 ? '+' : '−') + counted('time.dayShift', Math.abs(days));
    },

    duration(total: number): string {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      return [
        hours > 0 && t('time.hours', { hours }),
        (minutes > 0 || hours === 0) && t('time.minutes', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },

    distance(metres: number): string {
      const rounded = Math.round(metres / 10) * 10;
      return rounded < 1000
        ? `${rounded} m`
        : `${(metres / 1000).toFixed(1).replace('.', t('nearest.decimalMark'))} km`;
    },

    date(day: Day): string {
      const { weekday, date, month } = calendarOf(day);
      return `${t('time.weekdays').split(' ')[weekday]} ${date} ${t('time.months').split(' ')[month]}`;
    },

    relativeDate(day: Day, today: Day): string {
      return [t('time.today'), t('time.tomorrow')][day - today] ?? this.date(day);
    },
  };
}

export type Wording = ReturnType<typeof createWording>;
