import { KRL_BOARDS, KRL_COPY, LRT_COPY, MRT_FEED } from '../sources';
import { Unavailable, visitFrom, type Outside, type Source } from '../sources/source';
import type { Collection } from './collection';
import { partOf } from './parts';

async function read({ name, mode, isCopy, open }: Source, outside: Outside, collection: Collection) {
  const { date, dayTypes, readTrips } = await open(visitFrom(outside));
  if (date > collection.today) throw new Error(`Its date, ${date}, is in the future.`);
  const inHand = collection.dateInHand(mode);
  if (isCopy && date < inHand) {
    collection.notes.push(`The ${name} (${date}) is older than the records in hand (${inHand}).`);
    return;
  }
  const trips = await readTrips();
  const confirmedOn = isCopy ? date : collection.today;
  for (const dayType of dayTypes) {
    collection.see(partOf({ mode, dayType, source: name, date, confirmedOn }, trips));
  }
}

/** Reads the first of an operator's sources that works. */
async function readAny(sources: Source[], outside: Outside, collection: Collection) {
  for (const source of sources) {
    outside.progress(`Reading the ${source.name}`);
    try {
      return await read(source, outside, collection);
    } catch (error) {
      const message = `The ${source.name} could not be used. ${(error as Error).message}`;
      if (!collection.dateInHand(source.mode)) {
        throw new Error(
          `There are no ${source.mode} records, and no earlier feed to keep them from. ${message} Try again later, or name a feed with --from.`,
        );
      }
      const hasStandBy = error instanceof Unavailable && source === KRL_BOARDS;
      (hasStandBy ? collection.notes : collection.alarms).push(message);
      outside.progress(`  ${message}`);
    }
  }
}

/** Shows the collection what each operator has today. One that fails does not keep the others waiting. */
export async function collect(outside: Outside, collection: Collection) {
  // Boards show one day type, so a first run starts from the open copy.
  const krl = collection.dateInHand('KRL') ? [[KRL_BOARDS, KRL_COPY]] : [[KRL_COPY], [KRL_BOARDS]];
  for (const sources of [...krl, [MRT_FEED], [LRT_COPY]]) await readAny(sources, outside, collection);
}
