import dayjs from 'dayjs';
import 'dayjs/locale/id';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

const DATE_FORMATS = [
  'YYYYMMDD',
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D MMM YY',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

/** A spreadsheet may show a whole number with decimals. */
export const withoutDecimals = (text: string): string => text.replace(/^(\d+)[.,]00?$/, '$1');

/** Any spelling that can mean only one date, as "YYYY-MM-DD". */
export function readDate(text: string): string {
  const words = withoutDecimals(text)
    .replace(/^(\d\d)\D(\d{3})\D(\d{3})$/, '$1$2$3')
    .replace(/[T ]0?0:00(:00)?$/, '')
    .toLowerCase()
    .split(/[\s,./-]+/)
    .map(word => word.replace(/^0/, '').replace(/^[a-z]/, letter => letter.toUpperCase()));
  const [date, other] = new Set(
    DATE_FORMATS.filter(format => format.split(' ').length === words.length)
      .flatMap(format => ['en', 'id'].map(locale => dayjs(words.join(' '), format, locale, true)))
      .filter(reading => reading.isValid())
      .map(reading => reading.format('YYYY-MM-DD')),
  );
  if (date && !other) return date;
  const fault = date ? `could be ${date} or ${other}` : 'is not a date';
  throw new Error(`${JSON.stringify(text)} ${fault}. Write it as YYYYMMDD.`);
}

export function readCount(text: string): number {
  if (!/^\d+$/.test(withoutDecimals(text))) throw new Error(`${JSON.stringify(text)} is not a whole number.`);
  return parseInt(text, 10);
}

/** Reads one of GTFS's numbered choices. */
export const choice = (least: number, most: number) => (text: string) => {
  const value = readCount(text);
  if (value < least || value > most) throw new Error(`${text} is not from ${least} to ${most}.`);
  return value;
};

/** What one file lists and others refer to, in any letter case. */
export class Listing<T> {
  readonly items = new Map<string, T>();
  private readonly folded = new Map<string, T>();

  constructor(private readonly file: string) {}

  add(id: string, item: T) {
    if (this.items.has(id)) throw new Error(`${JSON.stringify(id)} is listed twice.`);
    this.items.set(id, item);
    this.folded.set(id.toLowerCase(), item);
  }

  find = (id: string): T => {
    const item = this.items.get(id) ?? this.folded.get(id.toLowerCase());
    if (item === undefined) throw new Error(`${JSON.stringify(id)} is not in ${this.file}.`);
    return item;
  };
}
