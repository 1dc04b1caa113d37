import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { fromServiceTime, toServiceTime } from '../../src/transit/clock';
import { DAY_TYPES, type Trip } from '../../src/transit/model';
import type { Feed } from '../feed';
import { partsBetween, SUMMARY_FILE, type SummaryRow } from './summary';

const ROUNDING = 1e-9;

function startsOf(row: SummaryRow): number[] {
  const [first, last] = [row.first, row.last].map(fromServiceTime);
  const starts = [first];
  // The share of an interval that has passed carries over from one part of the day to the next.
  let due = 0;
  for (const { part, from, until } of partsBetween(first, last)) {
    for (let minute = from + 1; minute <= until && Number(row[part]) > 0; minute++) {
      due += 1 / Number(row[part]);
      if (due + ROUNDING >= starts.length) starts.push(minute);
    }
  }
  return [...starts.slice(0, Math.max(1, Math.round(due))).filter(start => start < last), last];
}

function tripsOf(row: SummaryRow, rowNumber: number): Trip[] {
  const words = row.calls.split(/\s+/);
  const sections: { stationId: string; offset: number }[][] = [];
  for (let i = 0, offset = 0; i < words.length; offset += Number(words[i + 1]), i += 2) {
    if (i === 0 || words[i] === words[i - 2]) sections.push([]);
    sections[sections.length - 1].push({ stationId: words[i], offset });
  }
  return startsOf(row).flatMap(start => {
    const idOf = (section: number) => `service.csv:${rowNumber}/${toServiceTime(start)}/${section}`;
    return sections.map((calls, section) => ({
      id: idOf(section),
      trainNo: '',
      lineId: row.line,
      dayType: v.parse(v.picklist(DAY_TYPES), row.day),
      stops: calls.map(({ stationId, offset }) => ({ stationId, time: toServiceTime(start + offset) })),
      continuesAs: section + 1 < sections.length ? idOf(section + 1) : undefined,
    }));
  });
}

/** Evenly spaced trains, from the summary of the service. */
export function estimateFeed(): Omit<Feed, 'date'> {
  const rows = parse<SummaryRow>(readFileSync(SUMMARY_FILE), { columns: true, trim: true });
  return { trips: rows.flatMap((row, i) => tripsOf(row, i + 2)), holidays: [], links: [] };
}
