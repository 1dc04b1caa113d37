import { dotted, type Wording } from '../../i18n/wording';
import type { Dataset } from '../../transit/dataset/open';
import { stationsOn, type Line, type Station } from '../../transit/model';

export interface HeadingItem {
  title: string;
  line?: Line;
}

export interface StationItem {
  station: Station;
  insteadOf?: string;
}

export type PickerItem = HeadingItem | StationItem;

/** The list before anything is typed: recent stations, then each line's in order. */
export function browsingItems(dataset: Dataset, wording: Wording, recentIds: string[]): PickerItem[] {
  function group(heading: HeadingItem, ids: string[]): PickerItem[] {
    const stations = [...new Set(ids)].flatMap(id => dataset.findStation(id) ?? []);
    return stations.length === 0 ? [] : [heading, ...stations.map(station => ({ station }))];
  }
  return [
    ...group({ title: wording.t('stations.recent') }, recentIds),
    ...dataset.lines.flatMap(line => group({ title: wording.line(line.id), line }, stationsOn(line))),
  ];
}

/** What could send a rider to the wrong place: the mode, a namesake, a one-way stop, a linked station. */
export function stationNote(dataset: Dataset, wording: Wording, { station, insteadOf }: StationItem): string {
  const { t } = wording;
  if (insteadOf) return t('stations.insteadOf', { name: insteadOf });
  const namesake = wording.namesakeOf(station);
  const onlyTowards = wording.onlyTowards(station.id);
  const linked = dataset.file.walks
    .filter(walk => dataset.stations[walk.from] === station)
    .map(walk => dataset.stations[walk.to]);
  return dotted(
    station.modes.join('/'),
    namesake && !linked.includes(namesake) && t('stations.notThe', { mode: namesake.modes.join('/') }),
    onlyTowards && t('stations.oneWay', { station: onlyTowards }),
    linked.length > 0 && t('stations.walkTo', { stations: linked.map(wording.withMode).join(', ') }),
  );
}
