import { closedStations, stationCodes } from '../../data/operators';
import { stationsOn, type Line, type Mode } from '../../src/transit/model';
import { network } from '../network';

export const linesOf = (mode: Mode): Line[] => network.lines.filter(line => line.mode === mode);
export const codesOf = (stationId: string): string[] =>
  stationCodes[stationId] ?? [stationId.replace(/^.*-/, '').toUpperCase()];

export const newStation = (mode: Mode, name: string) =>
  new Error(`New ${mode} station: ${name}. Follow “A station opens” in docs/pipeline.md.`);

/** One operator's open stations. `idOf` also knows its closed ones, which a source may still list. */
export function stationsOf(mode: Mode) {
  const ids = [...new Set(linesOf(mode).flatMap(stationsOn))];
  const closed = closedStations.filter(id => id.startsWith(mode.toLowerCase()));
  const byCode = new Map([...closed, ...ids].flatMap(id => codesOf(id).map(code => [code, id])));
  return {
    ids,
    idOf(code: string, name?: string): string {
      const id = byCode.get(code);
      if (!id) throw newStation(mode, name ? `${name.trim()} (${code})` : code);
      return id;
    },
  };
}
