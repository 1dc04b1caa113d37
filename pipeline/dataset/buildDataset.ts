import { checkDataset } from '../../src/transit/dataset/check';
import { FORMAT, type DatasetFile } from '../../src/transit/dataset/format';
import { openDataset } from '../../src/transit/dataset/open';
import { ESTIMATED_VERSION } from '../../src/transit/dataset/version';
import { edgesOf, type Feed } from '../feed';
import type { Network } from '../network';
import { findHubs } from './hubs';
import { markOvertaken } from './overtaking';
import { groupRuns, packPattern } from './patterns';
import { findTurnbacks } from './turnbacks';

function indexer(items: { id: string }[], where: string) {
  const indexes = new Map(items.map((item, index) => [item.id, index]));
  return (id: string) => {
    const index = indexes.get(id);
    if (index === undefined) throw new Error(`The timetable names "${id}", which ${where} does not have.`);
    return index;
  };
}

/** The same input gives the same file. Where the feed gives minutes on foot, they replace the network's. */
export function buildDataset(
  network: Network,
  feed: Pick<Feed, 'trips' | 'holidays' | 'links'>,
  version: string,
): DatasetFile {
  const stationOf = indexer(network.stations, 'data/stations.ts');
  const lineOf = indexer(network.lines, 'data/lines.ts');
  const links = new Map([...network.links, ...feed.links].map(link => [`${link.fromId} ${link.toId}`, link]));
  const walks = [...links.values()]
    .filter(link => link.fromId !== link.toId)
    .map(({ fromId, toId, minutes }) => ({ from: stationOf(fromId), to: stationOf(toId), minutes }));

  const file = checkDataset({
    format: FORMAT,
    version,
    estimated: version === ESTIMATED_VERSION,
    credit: network.credit,
    holidays: [...new Set([...network.holidays, ...feed.holidays])].sort(),
    fixedHolidays: network.fixedHolidays,
    collectiveLeave: network.collectiveLeave,
    stations: network.stations.map(({ aliases, ...station }) => ({
      ...station,
      change: links.get(`${station.id} ${station.id}`)?.minutes,
      ...(aliases.length > 0 && { aliases }),
    })),
    places: network.places,
    lines: network.lines,
    walks,
    guides: network.guides,
    tracks: network.tracks,
    tariffs: network.tariffs,
    patterns: groupRuns(feed.trips).map(runs => packPattern(runs, lineOf, stationOf)),
    hubs: walks.map(walk => walk.from),
  });

  const schedules = (['weekday', 'weekend', 'collectiveLeave'] as const).map(openDataset(file).scheduleOf);
  schedules.forEach(markOvertaken);
  const turnbacks = findTurnbacks([...links.values()], edgesOf(feed.trips)).map(stationOf);
  return { ...file, hubs: findHubs(schedules, file.hubs, turnbacks) };
}
