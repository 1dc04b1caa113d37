import * as v from 'valibot';
import { toServiceTime } from '../../src/transit/clock';
import { unpackTiming } from '../../src/transit/dataset/timing';
import { DAY_TYPES, type DayType, type Trip } from '../../src/transit/model';
import { withoutClosedStations } from '../feed';
import type { Folder } from '../gtfs/folder';
import { readJsonFile } from '../sources/shape';

const list = v.array(v.number());
const named = v.array(v.object({ id: v.string() }));
const trains = v.object({ gaps: list, timings: list, numbers: v.array(v.string()) });
const patternSchema = v.object({
  sections: v.array(v.object({ line: v.number(), stations: list })),
  // Format 1 has lists of numbers.
  timings: v.array(v.union([list, v.pipe(v.string(), v.transform(unpackTiming))])),
  weekday: trains,
  weekend: trains,
});
/** What every format of the dataset has in common, since riders may still have an earlier one. */
const timetableSchema = v.object({ stations: named, lines: named, patterns: v.array(patternSchema) });

function unpack(
  { stations, lines }: v.InferOutput<typeof timetableSchema>,
  pattern: v.InferOutput<typeof patternSchema>,
  dayType: DayType,
  name: string,
): Trip[] {
  const { gaps, timings, numbers } = pattern[dayType];
  const trainNos = numbers.map(joined => joined.split(','));
  let start = 0;
  return gaps.flatMap((gap, train) => {
    const hops = [0, ...pattern.timings[timings[train]]];
    let [time, call] = [(start += gap), 0];
    return pattern.sections.map((section, s) => ({
      id: `${name}/${train}/${s}`,
      trainNo: trainNos[s][train] ?? '',
      lineId: lines[section.line].id,
      dayType,
      stops: section.stations.map(at => ({
        stationId: stations[at].id,
        time: toServiceTime((time += hops[call++])),
      })),
      continuesAs: s + 1 < pattern.sections.length ? `${name}/${train}/${s + 1}` : undefined,
    }));
  });
}

/** The trips of a dataset file, or none if there is no such file. */
export function publishedTrips(folder: Folder, name: string): Trip[] {
  const file = readJsonFile(timetableSchema, folder, name);
  if (!file) return [];
  return withoutClosedStations(
    file.patterns.flatMap((pattern, i) =>
      DAY_TYPES.flatMap(dayType => unpack(file, pattern, dayType, `${i}/${dayType}`)),
    ),
  );
}
