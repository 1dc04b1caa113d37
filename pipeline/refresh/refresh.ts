import type { Link } from '../../src/transit/model';
import { checkFeed } from '../checks/checkFeed';
import { checkLosses } from '../checks/losses';
import { reportOn } from '../checks/report';
import type { Feed } from '../feed';
import { network } from '../network';
import { sourcesOf } from '../sources';
import type { Outside } from '../sources/source';
import { collect } from './collect';
import type { Start } from './start';
import { writeStoredFeed } from './storedFeed';

/** Holidays and minutes on foot always come from data/, so a correction to them in a feed does not last. */
function overruled({ holidays, links }: Feed): string[] {
  const describe = (link: Link) => `${link.minutes} min from ${link.fromId} to ${link.toId}`;
  const ours = new Set([...network.holidays, ...network.links.map(describe)]);
  const others = [...holidays, ...links.map(describe)].filter(fact => !ours.has(fact));
  return others.length > 0
    ? [
        `Dropped from the last feed, since data/holidays.ts and data/interchanges.ts decide: ${others.join(', ')}.`,
      ]
    : [];
}

/** Collects and checks a feed, and only then writes it to `folder`. Returns the report. */
export async function refresh(
  outside: Outside,
  start: Start,
  folder: string,
  acceptedLosses: string[] = [],
): Promise<string> {
  const { feed, notes } = await collect(sourcesOf(outside), start.last, outside.progress);
  if (start.last) notes.push(...overruled(start.last));
  outside.progress('Checking the feed');
  checkFeed(feed);
  const before = start.last?.trips ?? [];
  checkLosses(before, feed.trips, acceptedLosses);
  writeStoredFeed(folder, feed);
  return reportOn(feed, before, [...start.notes, ...notes], outside.now());
}
