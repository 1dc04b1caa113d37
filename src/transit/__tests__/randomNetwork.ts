import fc from 'fast-check';
import { toServiceTime } from '../clock';

const NAMES = 'abcdefghij';
const small = max => fc.integer({ min: 0, max });

/** Down every branch of the tree and back, so that each station is served and reachable. */
const tour = (parents, station = 0) => [
  station,
  ...parents.flatMap((parent, child) =>
    child > 0 && parent === station ? [...tour(parents, child), station] : [],
  ),
];

/**
 * A tree with a few more tracks and walks. Its trains loop, turn back, skip stops, overtake, share a
 * minute between stations and change number.
 */
export const randomNetwork = fc
  .record({
    tree: fc.array(small(2), { minLength: 4, maxLength: NAMES.length, size: 'max' }),
    extraTracks: fc.array(fc.tuple(small(9), small(9)), { maxLength: 1 }),
    walks: fc.array(fc.tuple(small(9), small(9), small(12)), { maxLength: 2 }),
    changes: fc.array(fc.constantFrom(0, 3, 3, 3, 5, 12), {
      minLength: NAMES.length,
      maxLength: NAMES.length,
    }),
    patterns: fc.array(
      fc.record({
        from: small(9),
        line: fc.constantFrom('red', 'red', 'mrt'),
        turns: fc.array(small(11), { minLength: 1, maxLength: 7, size: 'max' }),
        skip: small(25),
        split: small(12),
        trains: fc.array(fc.tuple(small(70), fc.array(small(6), { minLength: 10, maxLength: 10 })), {
          minLength: 1,
          maxLength: 3,
        }),
      }),
      { minLength: 3, maxLength: 10, size: 'max' },
    ),
  })
  .map(({ tree, extraTracks, walks, changes, patterns }) => {
    const count = tree.length;
    const parents = tree.map((back, station) => Math.max(0, station - 1 - back * (back - 1)));
    const pairs = list =>
      list.map(([a, b, ...rest]) => [a % count, b % count, ...rest]).filter(([a, b]) => a !== b);
    const tracks = pairs([...parents.entries(), ...extraTracks]);
    const neighboursOf = station =>
      tracks.flatMap(([a, b]) => (a === station ? [b] : b === station ? [a] : []));

    const trains = patterns.flatMap(({ from, line, turns, skip, split, trains: runs }) => {
      const path = [from % count];
      for (const turn of turns) {
        const ahead = neighboursOf(path.at(-1)).filter(station => turn === 0 || station !== path.at(-2));
        if (ahead.length > 0) path.push(ahead[turn % ahead.length]);
      }
      if (path[skip + 2] !== undefined && path[skip] !== path[skip + 2]) path.splice(skip + 1, 1);
      const sections =
        split > 0 && split < path.length - 1 ? [path.slice(0, split + 1), path.slice(split)] : [path];
      return runs.map(([start, hops]) => {
        let [time, hop] = [420 + start, 0];
        const call = (station, i) =>
          `${NAMES[station]} ${toServiceTime((time += hops[hop++] + Number(i === 1)))}`;
        return sections.map(section => `${line}: ${section.map(call).join(', ')}`).join(' > ');
      });
    });
    const dawn = `red: ${tour(parents)
      .map((station, i) => `${NAMES[station]} ${toServiceTime(200 + 5 * i)}`)
      .join(', ')}`;
    return {
      trains: [dawn, ...trains],
      walks: pairs(walks).map(([a, b, minutes]) => [NAMES[a], NAMES[b], minutes]),
      changes: Object.fromEntries(changes.map((minutes, station) => [NAMES[station], minutes])),
    };
  });
