import { stationCodes } from '../../data/operators';
import { stationsOn, type Line, type Mode } from '../../src/transit/model';
import { network } from '../network';
import { NetworkChange } from './source';

const FILES = 'data/stations.ts, data/lines.ts and data/mapLayout.ts';

export const linesOf = (mode: Mode): Line[] => network.lines.filter(line => line.mode === mode);
export const codesOf = (stationId: string): string[] =>
  stationCodes[stationId] ?? [stationId.replace(/^.*-/, '').toUpperCase()];

export const newStation = (mode: Mode, name: string) =>
  new NetworkChange(
    `New ${mode} station: ${name}. Add it to ${FILES}. If it is a known one, add its new code to data/operators.ts or its new name to data/stations.ts.`,
  );

/** One operator's stations, by the codes that its sources use. */
export function stationsOf(mode: Mode) {
  const ids = [...new Set(linesOf(mode).flatMap(stationsOn))];
  const byCode = new Map(ids.flatMap(id => codesOf(id).map(code => [code, id])));
  return {
    ids,
    idOf(code: string, name?: string): string {
      const id = byCode.get(code);
      if (!id) throw newStation(mode, name ? `${name.trim()} (${code})` : code);
      return id;
    },
    requireAll(listed: Iterable<string>) {
      const present = new Set(listed);
      const gone = ids.filter(id => !present.has(id));
      // Stations close one or two at a time. A list that lacks most of them is a broken answer.
      if (gone.length > ids.length / 2) {
        throw new Error(`It lists only ${present.size} of ${ids.length} stations.`);
      }
      if (gone.length > 0) {
        throw new NetworkChange(
          `Vanished ${mode} station: ${gone.join(', ')}. If it has closed, take it out of ${FILES}. If its code has changed, edit data/operators.ts.`,
        );
      }
    },
  };
}
