import * as v from 'valibot';
import { toServiceTime } from '../../src/transit/clock';
import { datasetSchema, type Pattern } from '../../src/transit/dataset/format';
import { DAY_TYPES, type DayType, type Trip } from '../../src/transit/model';
import { readJsonFile } from '../sources/shape';

const timetableSchema = v.pick(datasetSchema, ['stations', 'lines', 'patterns']);

function unpack(
  { stations, lines }: v.InferOutput<typeof timetableSchema>,
  pattern: Pattern,
  dayType: DayType,
  name: string,
): Trip[] {
  const { gaps, timings, numbers } = pattern[dayType];
  const trainNos = numbers.map(list => list.split(','));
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
export function publishedTrips(path: string): Trip[] {
  const file = readJsonFile(timetableSchema, path);
  if (!file) return [];
  return file.patterns.flatMap((pattern, i) =>
    DAY_TYPES.flatMap(dayType => unpack(file, pattern, dayType, `${i}/${dayType}`)),
  );
}
