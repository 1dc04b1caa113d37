import { DAY_MINUTES, SERVICE_DAY_START } from '../clock';
import { DAY_TYPES, stationsOn, type DayType } from '../model';
import type { DatasetFile, Pattern } from './format';
import { unpackTiming } from './timing';

/** About 70 times today's weekday. It bounds the planner's memory. */
const MAX_CALLS_A_DAY = 2_000_000;
/** Keeps the checks and the signs, which read along a train, in step with the file's size. */
const MAX_CALLS_A_TRAIN = 250;
/** About 30 times today's. Each can become a node of the search's graph. */
const MAX_PATTERN_CALLS = 40_000;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const callsOf = (pattern: Pattern) => sum(pattern.sections.map(section => section.stations.length));

function faultOfIds(file: DatasetFile): string | undefined {
  const stationIds = new Set(file.stations.map(station => station.id));
  const lineIds = new Set(file.lines.map(line => line.id));
  if (stationIds.size < file.stations.length || lineIds.size < file.lines.length) {
    return 'an id is used twice';
  }

  const matches = file.guides
    .flatMap(guide => guide.steps.flatMap(step => step.when ?? []))
    .flatMap(({ off, on }) => [off ?? {}, on ?? {}]);
  const named = [
    ...file.lines.flatMap(line => [
      line.stationIds,
      ...line.branches,
      ...(line.oneWay ?? []).map(call => [call.stationId, call.towardsId]),
      line.viaIds ?? [],
      ...(line.headings ?? []).flatMap(heading => [
        heading.along,
        heading.ifCallingAt ?? [],
        [heading.towardsId],
      ]),
    ]),
    ...file.places.map(place => place.stationIds),
    ...file.guides.flatMap(guide => guide.between),
    ...matches.flatMap(match => [match.towards ?? [], match.from ?? []]),
  ].flat();
  const unknown =
    named.find(id => !stationIds.has(id)) ??
    matches.find(({ lineId }) => lineId && !lineIds.has(lineId))?.lineId;
  if (unknown) return `"${unknown}" is no station or line`;

  const indexed = [...file.hubs, ...file.walks.flatMap(walk => [walk.from, walk.to])];
  if (indexed.some(station => station >= file.stations.length)) return 'a walk or a hub names no station';
  const hubs = new Set(file.hubs);
  if (file.walks.some(walk => !hubs.has(walk.from))) return 'a walk starts where no change is tried';
  if (file.walks.some(walk => walk.from === walk.to)) return 'a walk ends where it starts';
}

function faultOfPattern(
  file: DatasetFile,
  pattern: Pattern,
  stationsOfLine: Set<string>[],
): string | undefined {
  for (const [i, { line, stations }] of pattern.sections.entries()) {
    const stranger = stations.find(station => !stationsOfLine[line]?.has(file.stations[station]?.id));
    if (stranger !== undefined) {
      return `a train stops at ${file.stations[stranger]?.id}, which is not on its line`;
    }
    if (i > 0 && pattern.sections[i - 1].stations.slice(-1)[0] !== stations[0]) {
      return 'a through train jumps';
    }
  }
  const calls = callsOf(pattern);
  if (calls > MAX_CALLS_A_TRAIN) return `a train has over ${MAX_CALLS_A_TRAIN} calls`;
  if (pattern.timings.some(timing => timing.length !== calls - 1)) return 'a timing does not fit its stops';

  const durations = pattern.timings.map(timing => sum(unpackTiming(timing)));
  for (const dayType of DAY_TYPES) {
    const { gaps, timings, numbers, overtaken } = pattern[dayType];
    const fits =
      timings.length === gaps.length &&
      timings.every(timing => timing < durations.length) &&
      overtaken.every(train => train < gaps.length) &&
      numbers.length === pattern.sections.length &&
      numbers.every(list => list === '' || list.split(',').length === gaps.length);
    if (!fits) return 'the lists of a pattern’s trains do not agree';
    let start = 0;
    for (const [train, gap] of gaps.entries()) {
      start += gap;
      if (start < SERVICE_DAY_START || start + durations[timings[train]] >= SERVICE_DAY_START + DAY_MINUTES) {
        return 'a train runs outside its service day';
      }
    }
  }
}

/** One can get from any station that has trains to any other. A new or suspended one may have none. */
function faultOfService(file: DatasetFile, dayType: DayType): string | undefined {
  const patterns = file.patterns.filter(pattern => pattern[dayType].gaps.length > 0);
  if (sum(patterns.map(pattern => callsOf(pattern) * pattern[dayType].gaps.length)) > MAX_CALLS_A_DAY) {
    return `a ${dayType} has over ${MAX_CALLS_A_DAY} calls`;
  }
  const rides = patterns.flatMap(pattern =>
    pattern.sections.flatMap(({ stations }) => stations.slice(1).map((to, i) => ({ from: stations[i], to }))),
  );
  const served = [...new Set(rides.flatMap(ride => [ride.from, ride.to]))].sort((a, b) => a - b);
  if (served.length === 0) return `no train runs on a ${dayType}`;

  for (const [near, far] of [
    ['from', 'to'],
    ['to', 'from'],
  ] as const) {
    const neighbours = file.stations.map((): number[] => []);
    for (const hop of [...rides, ...file.walks]) neighbours[hop[near]].push(hop[far]);
    const reached = new Set([served[0]]);
    reached.forEach(station => neighbours[station].forEach(neighbour => reached.add(neighbour)));
    const cutOff = file.stations[served.find(station => !reached.has(station)) ?? -1];
    if (cutOff) {
      return `on a ${dayType}, ${cutOff.name} (${cutOff.id}) is cut off from ${file.stations[served[0]].name}`;
    }
  }
}

/** What a schema cannot see: the first reason that this file is unsafe to plan on, if any. */
export function faultOf(file: DatasetFile): string | undefined {
  if (sum(file.patterns.map(callsOf)) > MAX_PATTERN_CALLS) {
    return `its patterns have over ${MAX_PATTERN_CALLS} calls`;
  }
  const stationsOfLine = file.lines.map(line => new Set(stationsOn(line)));
  return (
    faultOfIds(file) ??
    file.patterns.map(pattern => faultOfPattern(file, pattern, stationsOfLine)).find(Boolean) ??
    DAY_TYPES.map(dayType => faultOfService(file, dayType)).find(Boolean)
  );
}
