import type { Wording } from '../../src/i18n/wording';
import type { Dataset } from '../../src/transit/dataset/open';
import type { Station } from '../../src/transit/model';
import { createStationSearch, type Match } from '../../src/transit/stationSearch';

const CHOICES_LISTED = 6;

/** One end of a route. `placeName` is there if the text named a place near the station. */
export interface End {
  stationId: string;
  placeName?: string;
}

const kindOf = ({ place, line }: Match) => (place && 'place') ?? (line && 'line') ?? 'station';
const areAsLikely = (a: Match, b: Match) =>
  a.score === b.score && a.guess === b.guess && kindOf(a) === kindOf(b);

const either = (choices: string[]) =>
  choices.slice(0, CHOICES_LISTED).join(' or ') + (choices.length > CHOICES_LISTED ? ' or others' : '');

/** The one station that an id, a name or a place means. For any but a whole name, stderr says which. */
export function readEnd(dataset: Dataset, wording: Wording, text: string): End {
  const byId = dataset.findStation(text.trim().toLowerCase());
  if (byId) return { stationId: byId.id };

  const quoted = JSON.stringify(text);
  const label = (station: Station) => `${wording.withMode(station)} (${station.id})`;
  const describe = ({ place, line, stations }: Match) =>
    place?.name ?? (line ? `the ${wording.line(line.id)}` : label(stations[0]));

  const matches = createStationSearch(dataset)(text);
  if (matches.length === 0) throw new Error(`Unknown station ${quoted}.`);
  const [{ stations, place, line, guess, isWhole }] = matches;
  if (guess === 'word') {
    throw new Error(`Unknown station ${quoted}. Did you mean ${either(matches.map(describe))}?`);
  }
  // "Ancor" is part of Pancoran, but as likely a slip for Ancol.
  const isRivalSlip = (match: Match) => !guess && match.guess === 'slip' && kindOf(match) === 'station';
  const best = matches.filter(match => areAsLikely(match, matches[0]) || isRivalSlip(match));
  if (best.length > 1) throw new Error(`${quoted} could be ${either(best.map(describe))}.`);

  const labels = stations.map(label);
  if (line) throw new Error(`Name a station of ${describe(best[0])}: ${labels.join(', ')}.`);
  if (place?.note) throw new Error(`${place.note.en} Use ${either(labels)}.`);
  if (place) {
    const others = labels.length > 1 ? ` You could also use ${either(labels.slice(1))}.` : '';
    console.error(`Took ${quoted} for ${labels[0]}, near ${place.name}.${others}`);
  } else if (!isWhole) {
    console.error(`Took ${quoted} for ${labels[0]}.`);
  }
  return { stationId: stations[0].id, placeName: place?.name };
}

export const readStation = (dataset: Dataset, wording: Wording, text: string): string =>
  readEnd(dataset, wording, text).stationId;
