import { DAY_TYPES, type Trip } from '../../src/transit/model';
import { timingOf } from '../feed';
import { network } from '../network';
import type { StoredFeed } from '../refresh/storedFeed';
import { tripsOn } from './losses';

/** Markdown, padded so that it also reads in a terminal. */
function table([header, ...rows]: string[][]): string {
  const widths = header.map((_, i) => Math.max(...[header, ...rows].map(row => row[i].length)));
  return [header, widths.map(width => '-'.repeat(width)), ...rows]
    .map(row => `| ${row.map((cell, i) => cell.padEnd(widths[i])).join(' | ')} |`)
    .join('\n');
}

/** A train with no number is known by its first departure. */
const nameOf = (trip: Trip) => trip.trainNo || `${trip.stops[0].time} to ${trip.stops[1].stationId}`;
const nameAndTimes = (trip: Trip) => `${nameOf(trip)} ${timingOf(trip)}`;

function notAmong(others: Trip[], trips: Trip[], keyOf: (trip: Trip) => string): Trip[] {
  const keys = new Set(others.map(keyOf));
  return trips.filter(trip => !keys.has(keyOf(trip)));
}

export function describeChange(before: Trip[], after: Trip[]): string {
  const [gone, fresh] = [notAmong(after, before, nameAndTimes), notAmong(before, after, nameAndTimes)];
  const added = notAmong(gone, fresh, nameOf).length;
  const counts = { added, removed: notAmong(fresh, gone, nameOf).length, changed: fresh.length - added };
  const changes = Object.entries(counts).flatMap(([kind, count]) => (count > 0 ? `${count} ${kind}` : []));
  const [wasThrough, through] = [before, after].map(trips => trips.filter(trip => trip.continuesAs).length);
  if (through !== wasThrough) changes.push(`${through} through (was ${wasThrough})`);
  return `${after.length}: ${changes.join(', ') || 'unchanged'}`;
}

/** What happened in a run, the date of each source, and what changed on each line. */
export function reportOn(feed: StoredFeed, before: Trip[], notes: string[]): string {
  const changesOn = (lineId: string) =>
    DAY_TYPES.map(dayType =>
      describeChange(tripsOn(before, lineId, dayType), tripsOn(feed.trips, lineId, dayType)),
    );
  return [
    notes.map(note => `- ${note}`).join('\n'),
    table([
      ['Records', 'Source', 'Date', 'Confirmed'],
      ...feed.origins.map(({ mode, dayType, source, date, confirmedOn }) => [
        `${mode} ${dayType}`,
        source,
        date,
        confirmedOn,
      ]),
    ]),
    table([
      ['Line', 'Weekday trains', 'Weekend trains'],
      ...network.lines.map(({ id, mode, name }) => [`${mode} ${name}`, ...changesOn(id)]),
    ]),
  ].join('\n\n');
}
