import { dateOf, fromStamp, type Minute } from '../../src/transit/clock';
import { EXTRAS, MODES, type Extra, type Mode } from '../../src/transit/model';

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

export function readNoonOf(date: string): Minute {
  const noon = fromStamp(`${date.trim()}T12:00`);
  if (noon === undefined) {
    throw new Error(`Malformed day ${JSON.stringify(date)}. Write it as in 2027-01-12.`);
  }
  return noon;
}

export function readExtra(text: string): Extra {
  const extra = EXTRAS.find(known => String(known) === text.trim().replace(/^\+/, ''));
  if (extra === undefined) {
    throw new Error(`Unknown extra time ${JSON.stringify(text)}. The minutes are ${EXTRAS.join(', ')}.`);
  }
  return extra;
}
