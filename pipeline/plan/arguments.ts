import type { Wording } from '../../src/i18n/wording';
import { dateOf, fromStamp, type Minute } from '../../src/transit/clock';
import { MODES, type Mode } from '../../src/transit/model';
import { createStationSearch } from '../../src/transit/stationSearch';

const CHOICES_LISTED = 6;

/** The id of the one station that an id or a name means. */
export function readStation(wording: Wording, text: string): string {
  const byId = wording.dataset.findStation(text.trim().toLowerCase());
  if (byId) return byId.id;
  const matches = createStationSearch(wording.dataset)(text);
  if (matches.length === 0) throw new Error(`Unknown station ${JSON.stringify(text)}.`);
  const best = matches.filter(match => match.score === matches[0].score);
  const choices = best.map(({ station }) => `${wording.withMode(station)} (${station.id})`);
  const listed =
    choices.slice(0, CHOICES_LISTED).join(' or ') + (choices.length > CHOICES_LISTED ? ' or others' : '');
  if (best[0].insteadOf) throw new Error(`No KRL train stops at ${best[0].insteadOf}. Use ${listed}.`);
  if (best.length > 1) throw new Error(`${JSON.stringify(text)} could be ${listed}.`);
  return best[0].station.id;
}

/** Jakarta time: a date and a time, or a time alone for today. */
export function readTime(text: string, now: Minute): Minute {
  const [, date = dateOf(now), hour = '', minute] =
    /^(?:(\d{4}-\d\d-\d\d)[T ])?(\d\d?)[:.](\d\d)(?::[0-5]\d)?$/i.exec(text.trim()) ?? [];
  const at = fromStamp(`${date}T${hour.padStart(2, '0')}:${minute}`);
  if (at === undefined) {
    throw new Error(`Malformed time ${JSON.stringify(text)}. Write Jakarta time, as in 2027-01-12T07:00.`);
  }
  return at;
}

export function readModes(names: string[]): Mode[] {
  return names.map(name => {
    const mode = MODES.find(known => known === name.toUpperCase());
    if (!mode) throw new Error(`Unknown mode ${JSON.stringify(name)}. The modes are ${MODES.join(', ')}.`);
    return mode;
  });
}
