import type { Network } from '../network';
import { layoutError, type Layout } from './layout';

const hopsOf = (ids: string[]) => ids.slice(1).flatMap((id, i) => [`${ids[i]} ${id}`, `${id} ${ids[i]}`]);

/** Throws where the layout has fallen behind the network. */
export function checkLayout({ stations, lines, links }: Network, layout: Layout) {
  const missing = stations.find(({ id }) => !(id in layout.stations));
  if (missing) {
    throw layoutError(`${missing.name} has no place. Add '${missing.id}': [x, y, side] to "stations".`);
  }

  const branches = lines.flatMap(line => line.branches);
  const runs = [...lines.map(line => line.stationIds), ...branches];
  const stray = stations.find(({ id }) => !runs.some(run => run.includes(id)));
  if (stray) throw new Error(`Edit data/lines.ts: no line has '${stray.id}'.`);

  const tables = [
    ['stations', 'station', stations.map(({ id }) => id)],
    ['bends', 'pair of neighbours', runs.flatMap(hopsOf)],
    ['walkBends', 'walk', links.map(({ fromId, toId }) => `${fromId} ${toId}`)],
    ['fewTrains', 'branch', branches.map(ids => ids.join(' '))],
  ] as const;
  for (const [table, thing, known] of tables) {
    const stale = Object.keys(layout[table]).find(key => !known.includes(key));
    if (stale) {
      throw layoutError(`the network has no ${thing} '${stale}'. Correct or remove it in "${table}".`);
    }
  }
}
