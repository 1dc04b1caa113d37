import { dayOf, dayOfDate, minuteAt } from '../../src/transit/clock';
import { DAY_TYPES, type Trip } from '../../src/transit/model';
import { timingOf, type Feed } from '../feed';
import { network } from '../network';
import type { StoredFeed } from '../refresh/storedFeed';
import { tripsOn } from './losses';

const HOLIDAY_NOTICE_DAYS = 60;

/** Markdown, padded so that it also reads in a terminal. */
function table([header, ...rows]: string[][]): string {
  const widths = header.map((_, i) => Math.max(...[header, ...rows].map(row => row[i].length)));
  return [header, widths.map(width => '-'.repeat(width)), ...rows]
    .map(row => `| ${row.map((cell, i) => cell.padEnd(widths[i])).join(' | ')} |`)
    .join('\n');
}

/** A train with no number is known by its first departure. */
const timingsByTrain = (trips: Trip[]) =>
  new Map(
    trips.map(trip => [
      trip.trainNo || `${trip.stops[0].time} to ${trip.stops[1].stationId}`,
      timingOf(trip),
    ]),
  );

export function describeChange(before: Trip[], after: Trip[]): string {
  const [old, current] = [before, after].map(timingsByTrain);
  const counts = {
    added: [...current.keys()].filter(train => !old.has(train)).length,
    removed: [...old.keys()].filter(train => !current.has(train)).length,
    changed: [...current].filter(([train, timing]) => (old.get(train) ?? timing) !== timing).length,
  };
  const changes = Object.entries(counts).flatMap(([kind, count]) => (count > 0 ? `${count} ${kind}` : []));
  const [wasThrough, through] = [before, after].map(trips => trips.filter(trip => trip.continuesAs).length);
  if (through !== wasThrough) changes.push(`${through} through (was ${wasThrough})`);
  return `${after.length}: ${changes.join(', ') || 'unchanged'}`;
}

export function holidayWarnings(holidays: string[], epochMs: number): string[] {
  const daysLeft = Math.max(0, ...holidays.map(date => dayOfDate(date) - dayOf(minuteAt(epochMs))));
  return daysLeft < HOLIDAY_NOTICE_DAYS
    ? [
        `WARNING: the holiday list has ${daysLeft} days left. Add the next decree’s dates to data/holidays.ts.`,
      ]
    : [];
}

/** What happened in a run, the date of each source, and what changed on each line. */
export function reportOn(feed: StoredFeed, last: Feed | undefined, notes: string[], epochMs: number): string {
  const changesOn = (lineId: string) =>
    DAY_TYPES.map(dayType =>
      describeChange(tripsOn(last?.trips ?? [], lineId, dayType), tripsOn(feed.trips, lineId, dayType)),
    );
  return [
    [...notes, ...holidayWarnings(network.holidays, epochMs)].map(note => `- ${note}`).join('\n'),
    table([
      ['Records', 'Source', 'Date'],
      ...feed.origins.map(({ mode, dayType, source, date }) => [`${mode} ${dayType}`, source, date]),
    ]),
    table([
      ['Line', 'Weekday trains', 'Weekend trains'],
      ...network.lines.map(({ id, mode, name }) => [`${mode} ${name}`, ...changesOn(id)]),
    ]),
  ].join('\n\n');
}
