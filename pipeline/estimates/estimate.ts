import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { fromServiceTime, toServiceTime } from '../../src/transit/clock';
import { DAY_TYPES, type Trip } from '../../src/transit/model';
import { withoutClosedStations, type Feed } from '../feed';
import { evenOut, type EstimatedTrain } from './spacing';
import { partsBetween, SUMMARY_FILE, type SummaryRow } from './summary';

interface StopOffset {
  stationId: string;
  offset: number;
}

/** The calls under each number that the train runs as. */
function sectionsOf(row: SummaryRow): StopOffset[][] {
  const words = row.calls.split(/\s+/);
  const sections: StopOffset[][] = [];
  for (let i = 0, offset = 0; i < words.length; offset += Number(words[i + 1]), i += 2) {
    if (i === 0 || words[i] === words[i - 2]) sections.push([]);
    sections[sections.length - 1].push({ stationId: words[i], offset });
  }
  return sections;
}

function trainsOf(row: SummaryRow, sections: StopOffset[][]): EstimatedTrain[] {
  const [first, last] = [row.first, row.last].map(fromServiceTime);
  const calls = sections.flat();
  const hops = new Map(
    calls.slice(1).map((call, i) => [`${row.day} ${calls[i].stationId} ${call.stationId}`, calls[i].offset]),
  );
  const between: number[] = [];
  // The share of an interval that is still to wait carries over from one part of the day to the next.
  let wait = 1;
  for (const { part, from, until } of partsBetween(first, last).filter(span => Number(row[span.part]) > 0)) {
    const interval = Number(row[part]);
    let start = from + wait * interval;
    for (; start < until; start += interval) {
      if (start + interval / 2 < last || until < last) between.push(start);
    }
    wait = (start - until) / interval;
  }
  const fixed = (start: number) => ({ start, earliest: start, latest: start, hops });
  return [
    fixed(first),
    ...between.map(start => ({ start, earliest: first + 1, latest: last - 1, hops })),
    ...(last > first ? [fixed(last)] : []),
  ];
}

/** Evenly spaced trains, from the summary of the service. */
export function estimateFeed(): Omit<Feed, 'date'> {
  const patterns = parse<SummaryRow>(readFileSync(SUMMARY_FILE), {
    columns: true,
    trim: true,
    bom: true,
    skip_empty_lines: true,
  }).map(row => {
    const sections = sectionsOf(row);
    return { row, sections, trains: trainsOf(row, sections) };
  });
  evenOut(patterns.flatMap(pattern => pattern.trains));

  const trips = patterns.flatMap(({ row, sections, trains }, rowIndex) =>
    trains.flatMap(({ start }, train) => {
      const idOf = (section: number) => `service.csv:${rowIndex + 2}/${train}/${section}`;
      return sections.map((calls, section): Trip => ({
        id: idOf(section),
        trainNo: '',
        lineId: row.line,
        dayType: v.parse(v.picklist(DAY_TYPES), row.day),
        stops: calls.map(({ stationId, offset }) => ({ stationId, time: toServiceTime(start + offset) })),
        continuesAs: section + 1 < sections.length ? idOf(section + 1) : undefined,
      }));
    }),
  );
  return { trips: withoutClosedStations(trips), holidays: [], collectiveLeave: [], links: [] };
}
