import type { Link, Mode } from '../../src/transit/model';
import { refuseLosses } from '../checks/acceptance';
import { checkFeed } from '../checks/checkFeed';
import { overdue } from '../checks/dates';
import { firstLossesOf } from '../checks/losses';
import { reportOn } from '../checks/report';
import { isDecreed } from '../dataset/feedDataset';
import type { Feed } from '../feed';
import { dateAt } from '../gtfs/times';
import { network } from '../network';
import type { Outside } from '../sources/source';
import { collect } from './collect';
import { Collection } from './collection';
import type { Start } from './start';
import { writeStoredFeed } from './storedFeed';

/** What a keeper has checked with the operators. */
export interface ByHand {
  acceptedLosses?: string[];
  confirmed?: Mode[];
}

/** A correction to a feed's days off or minutes on foot does not last. */
function overruled(last: Feed): string[] {
  const describe = (link: Link) => `${link.minutes} min from ${link.fromId} to ${link.toId}`;
  const [ours, theirs] = [network, last].map(({ holidays, collectiveLeave, links }) => [
    ...holidays.filter(isDecreed),
    ...collectiveLeave.map(date => `leave on ${date}`),
    ...links.map(describe),
  ]);
  const others = theirs.filter(fact => !ours.includes(fact));
  return others.length > 0
    ? [
        `Dropped from the last feed, since data/holidays.ts and data/interchanges.ts decide: ${others.join(', ')}.`,
      ]
    : [];
}

/** Collects and checks a feed, and only then writes it to `folder`. With `alarms`, it is sound but needs a keeper. */
export async function refresh(
  outside: Outside,
  { last, notes }: Start,
  folder: string,
  { acceptedLosses = [], confirmed = [] }: ByHand = {},
): Promise<{ report: string; alarms: string[] }> {
  const today = dateAt(outside.now());
  const collection = new Collection(last, today);
  await collect(outside, collection);
  outside.progress('Checking the feed');
  collection.settle(acceptedLosses);
  collection.confirmByHand(confirmed);
  const feed = collection.feed();
  checkFeed(feed);
  if (!last) refuseLosses(firstLossesOf(feed.trips), acceptedLosses);
  writeStoredFeed(folder, feed, today);

  const alarms = [...collection.alarms, ...overdue(feed.origins, today)];
  const remarks = [
    ...alarms.map(alarm => `**Needs attention.** ${alarm}`),
    ...notes,
    ...collection.notes,
    ...(last ? overruled(last) : []),
  ];
  return { report: reportOn(feed, last?.trips ?? [], remarks), alarms };
}
