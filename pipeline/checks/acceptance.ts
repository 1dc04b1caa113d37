import { DAY_TYPES } from '../../src/transit/model';
import { hashOf } from '../feed';
import { network } from '../network';
import type { Loss } from './losses';

const scopeOf = ({ lineId, dayType }: Loss) => `${lineId}:${dayType}`;

/** Reads the value of --accept-loss: lines, each on both day types or on one, as in "krl-bogor:weekend". */
export function readAccepted(text = ''): string[] {
  const lineIds = network.lines.map(line => line.id);
  const known = lineIds.flatMap(id => [id, ...DAY_TYPES.map(dayType => `${id}:${dayType}`)]);
  const names = text.toLowerCase().match(/[^,;\s]+/g) ?? [];
  const unknown = names.find(name => !known.includes(name));
  if (unknown) {
    throw new Error(
      `Unknown line "${unknown}". The lines are ${lineIds.join(', ')}. Each may end in :weekday or :weekend.`,
    );
  }
  return names;
}

export const notAccepted = (losses: Loss[], accepted: string[]): Loss[] =>
  losses.filter(loss => !accepted.includes(loss.lineId) && !accepted.includes(scopeOf(loss)));

export const digestOfLosses = (losses: Loss[]): string =>
  hashOf(losses.map(loss => `${scopeOf(loss)} ${loss.text}`));

/** One loss on each line and day type, and the option that accepts them. */
export function describeLosses(losses: Loss[]): string {
  const scopes = [...new Set(losses.map(scopeOf))];
  const lines = scopes.map(scope => {
    const all = losses.filter(loss => scopeOf(loss) === scope);
    const { text } = all.find(loss => loss.grave) ?? all[0];
    return `\n  - ${scope}: ${text}${all.length > 1 ? ` (1 of ${all.length} losses)` : ''}.`;
  });
  return `Riders would lose trains. If that is right, run again with --accept-loss ${scopes.join()}${lines.join('')}`;
}

export function refuseLosses(losses: Loss[], accepted: string[]) {
  const refused = notAccepted(losses, accepted);
  if (refused.length > 0) throw new Error(describeLosses(refused));
}
