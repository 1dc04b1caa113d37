import type { Wording } from '../../src/i18n/wording';
import type { Dataset } from '../../src/transit/dataset/open';
import { createStationSearch } from '../../src/transit/stationSearch';

const CHOICES_LISTED = 6;

/** The id of the one station that an id or a name means. */
export function readStation(dataset: Dataset, wording: Wording, text: string): string {
  const byId = dataset.findStation(text.trim().toLowerCase());
  if (byId) return byId.id;
  const matches = createStationSearch(dataset)(text);
  if (matches.length === 0) throw new Error(`Unknown station ${JSON.stringify(text)}.`);
  const best = matches.filter(match => match.score === matches[0].score);
  const choices = best.map(({ station }) => `${wording.withMode(station)} (${station.id})`);
  const listed =
    choices.slice(0, CHOICES_LISTED).join(' or ') + (choices.length > CHOICES_LISTED ? ' or others' : '');
  if (best[0].insteadOf) throw new Error(`No KRL train stops at ${best[0].insteadOf}. Use ${listed}.`);
  if (best.length > 1) throw new Error(`${JSON.stringify(text)} could be ${listed}.`);
  return best[0].station.id;
}
