import { dotted, type Wording } from '../../i18n/wording';
import type { Dataset } from '../../transit/dataset/open';
import type { Place } from '../../transit/dataset/places';
import { stationsOn, type Line, type Station } from '../../transit/model';
import { exitFor } from '../../transit/places';
import { createStationSearch, type Match } from '../../transit/stationSearch';

export interface HeadingItem {
  kind: 'recent' | 'line' | 'place' | 'guesses';
  title: string;
  line?: Line;
  note?: string;
}

export interface StationItem {
  kind: 'station';
  station: Station;
  /** Under a line's heading, which names the mode. */
  isOnLine?: boolean;
  placeName?: string;
  /** The other name or the code that it was found by. */
  alias?: string;
}

export type PickerItem = HeadingItem | StationItem;

const rowsOf = (stations: Station[], rest?: Partial<StationItem>): StationItem[] =>
  stations.map(station => ({ kind: 'station', station, ...rest }));

const lineItems = (wording: Wording, line: Line, stations: Station[]): PickerItem[] => [
  { kind: 'line', title: wording.line(line.id), line },
  ...rowsOf(stations, { isOnLine: true }),
];

function placeItems({ t, language }: Wording, place: Place, { stations, alias }: Match): PickerItem[] {
  const name = (language === 'id' && place.nameId) || place.name;
  const advice = t(stations.length > 1 ? 'stations.useThese' : 'stations.useThis');
  const heading = place.note
    ? { title: name, note: `${place.note[language]} ${advice}` }
    : { title: t('stations.near', { place: alias ? `${name} (${alias})` : name }) };
  return [{ kind: 'place', ...heading }, ...rowsOf(stations, { placeName: place.name })];
}

/** The list before anything is typed: recent stations, then each line's in order. */
export function browsingItems(dataset: Dataset, wording: Wording, recentIds: string[]): PickerItem[] {
  const recent: PickerItem[] = rowsOf([...new Set(recentIds)].flatMap(id => dataset.findStation(id) ?? []));
  if (recent.length > 0) recent.unshift({ kind: 'recent', title: wording.t('stations.recent') });
  return recent.concat(
    ...dataset.lines.map(line => lineItems(wording, line, stationsOn(line).map(dataset.station))),
  );
}

/** The list for what was typed. Guesses come last, under a heading that says what they are. */
export function matchingItems(dataset: Dataset, wording: Wording, query: string): PickerItem[] {
  const matches = createStationSearch(dataset)(query);
  const firstGuess = matches.find(match => match.guess);
  return matches.flatMap(match => {
    const { place, line, stations, alias } = match;
    const items =
      (place && placeItems(wording, place, match)) ??
      (line ? lineItems(wording, line, stations) : rowsOf(stations, { alias }));
    return match === firstGuess
      ? [{ kind: 'guesses', title: wording.t('stations.guesses') }, ...items]
      : items;
  });
}

/** What could send a rider to the wrong place: the mode, a namesake, a one-way stop, a linked station. */
export function stationNote(dataset: Dataset, wording: Wording, item: StationItem): string {
  const { t } = wording;
  const { station } = item;
  const exit = item.placeName && exitFor(dataset, item.placeName, station.id);
  const namesake = wording.namesakeOf(station);
  const onlyTowards = wording.onlyTowards(station.id);
  const linked = station.linkedIds.map(dataset.station);
  const note = dotted(
    !item.isOnLine && station.modes.join('/'),
    item.alias,
    exit && t('stations.exit', { exit }),
    namesake && !linked.includes(namesake) && t('stations.notThe', { mode: namesake.modes.join('/') }),
    onlyTowards && t('stations.oneWay', { station: onlyTowards }),
    linked.length > 0 && t('stations.walkTo', { stations: linked.map(wording.withMode).join(', ') }),
  );
  return note.charAt(0).toUpperCase() + note.slice(1);
}
